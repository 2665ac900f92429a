import { type ReactNode, useState } from 'react';

import { announce } from '@/components/announce';
import { Card } from '@/components/card';
import { ChooseOne } from '@/components/choices';
import { ConfirmButton } from '@/components/dialog';
import { Lines } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Hint, Text } from '@/components/text';
import { MEASURES } from '@/constants/walking';
import { useServices, useToday } from '@/hooks/contexts';
import { useAction } from '@/hooks/use-action';
import { useNavigator } from '@/hooks/use-navigator';
import { useRecords } from '@/hooks/use-records';
import { addDays, formatDay, formatPeriod } from '@/models/day';
import { isUsable } from '@/models/walking/baseline';
import { QUIET_DAYS } from '@/models/walking/episodes';
import { METRICS } from '@/models/walking/metrics';
import type { WalkingOverview } from '@/models/walking/overview';
import { formatValue } from '@/models/walking/units';
import { joined } from '@/models/words';

import { RESET_CHOICES, resetBaseline } from './record';
import { useOverview } from './use-health-read';

const IN_EPISODE =
  'Your walking has been worse lately. A reset makes this slower walking your new usual, so the app will stop warning about it. The alert stays in your history and your summary.';

function Baselines({ overview: { baselines, resets } }: { overview: WalkingOverview }): ReactNode {
  const { units } = useServices().locale;
  return [null, ...resets]
    .map((reset, generation) => {
      const usable = METRICS.flatMap((metric) =>
        baselines.filter(
          (baseline) =>
            baseline.metric === metric && baseline.generation === generation && isUsable(baseline),
        ),
      );
      return (
        <Card
          key={generation}
          title={generation === resets.length ? 'Your baseline now' : 'Earlier baseline'}
        >
          {reset && <Hint>{`Reset on ${formatDay(reset.day)}`}</Hint>}
          {usable.length === 0 && <Text>Too few days of walking so far.</Text>}
          {usable.map(({ metric, mean, fromDay, toDay }) => (
            <Lines key={metric}>
              <Text>{`${MEASURES[metric].label}: ${formatValue(metric, mean, units)}`}</Text>
              <Hint>{formatPeriod({ from: fromDay, to: toDay })}</Hint>
            </Lines>
          ))}
        </Card>
      );
    })
    .reverse();
}

function ResetCard({ inEpisode }: { inEpisode: boolean }): ReactNode {
  const services = useServices();
  const navigator = useNavigator();
  const [choice, setChoice] = useState<keyof typeof RESET_CHOICES>('last14');
  const reset = useAction(async () => {
    await resetBaseline(services, choice);
    announce('Baseline reset');
    navigator.goBack();
  });
  const wait = choice === 'fresh' && 'There will be no new alerts until 14 more days are recorded.';
  return (
    <Card>
      <Text>
        Your baseline is the walking that the app treats as usual for you. Reset it when your usual
        has really changed, such as after recovery.
      </Text>
      {inEpisode && <Notice tone="caution" text={IN_EPISODE} />}
      <ChooseOne
        label="New baseline"
        list
        options={RESET_CHOICES}
        value={choice}
        onChange={setChoice}
      />
      <ConfirmButton
        label="Reset baseline"
        title="Reset your baseline?"
        text={joined([inEpisode && IN_EPISODE, wait, 'Past scores keep their own baseline.'], ' ')}
        confirmLabel="Reset"
        action={reset}
      />
    </Card>
  );
}

export function BaselineScreen(): ReactNode {
  const today = useToday();
  const inEpisode = useRecords(['inEpisode', today], async (tables) => {
    const from = addDays(today, -QUIET_DAYS);
    return (await tables.walkingScores.list({ from })).some(({ changes }) =>
      changes.some(({ day }) => day >= from),
    );
  });
  return (
    <Screen title="Reset baseline">
      <Loaded from={inEpisode}>{(isOpen) => <ResetCard inEpisode={isOpen} />}</Loaded>
      <Loaded from={useOverview()}>{(overview) => <Baselines overview={overview} />}</Loaded>
    </Screen>
  );
}
