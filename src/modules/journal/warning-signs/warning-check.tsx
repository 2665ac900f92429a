import { Fragment, type ReactNode, useState } from 'react';

import { AdviceNotice } from '@/components/advice-notice';
import { OptionRow } from '@/components/chip';
import { Disclosure } from '@/components/disclosure';
import { Labelled } from '@/components/labelled';
import { Loaded } from '@/components/loaded';
import { Failure } from '@/components/notice';
import { Hint } from '@/components/text';
import { WARNING_SIGNS } from '@/constants/warning-signs';
import { useServices } from '@/hooks/contexts';
import { useAction } from '@/hooks/use-action';
import { useRecords } from '@/hooks/use-records';
import type { Day } from '@/models/day';
import { idsOf, toggled } from '@/models/labels';
import type { WarningSign } from '@/models/warning-signs';

const GROUPS = {
  anyone: 'Is any of this new, or getting worse?',
  afterSurgery: 'If you have had surgery',
};

function signsIn(group: keyof typeof GROUPS): WarningSign[] {
  return idsOf(WARNING_SIGNS).filter((sign) => {
    const details = WARNING_SIGNS[sign];
    return 'group' in details && details.group === group;
  });
}

/** Null is "not answered"; an empty list is "None of these". */
type Answer = WarningSign[] | null;

function Checklist({ date, stored }: { date: Day; stored: Answer }): ReactNode {
  const { store } = useServices();
  // The advice shows from here, so it does not wait for the write or depend on it.
  const [signs, setSigns] = useState(stored);
  const answer = useAction(
    (next: Answer) => {
      setSigns(next);
      const key = { date, source: 'check' } as const;
      return next
        ? store.warningReports.put({ ...key, signs: next })
        : store.warningReports.remove(key);
    },
    { everyTap: true },
  );
  const [lastTapped, setLastTapped] = useState<WarningSign>();
  const tick = (sign: WarningSign): void => {
    setLastTapped(sign);
    const next = toggled(signs ?? [], sign);
    void answer.run(next.length > 0 ? next : null);
  };
  const none = signs?.length === 0;

  return (
    <>
      <Hint>Your answer is stored with its date as soon as you tick.</Hint>
      {idsOf(GROUPS).map((group) => (
        <Labelled key={group} label={GROUPS[group]}>
          {signsIn(group).map((sign) => (
            <Fragment key={sign}>
              <OptionRow
                text={WARNING_SIGNS[sign].text}
                role="checkbox"
                on={!!signs?.includes(sign)}
                onPress={() => tick(sign)}
              />
              {signs?.includes(sign) && (
                <>
                  <AdviceNotice signs={signs} answersTap={sign === lastTapped} />
                  <Failure error={answer.error} />
                </>
              )}
            </Fragment>
          ))}
        </Labelled>
      ))}
      <OptionRow
        text="None of these"
        role="checkbox"
        on={none}
        disabled={!!signs?.length}
        onPress={() => answer.run(none ? null : [])}
      />
      {!signs?.length && <Failure error={answer.error} />}
      {none && (
        <Hint>This list cannot rule anything out. If you are worried, contact your care team.</Hint>
      )}
    </>
  );
}

export function WarningCheck({ date }: { date: Day }): ReactNode {
  const report = useRecords(['check', date], (tables) =>
    tables.warningReports.get({ date, source: 'check' }),
  );
  return (
    <Loaded from={report}>
      {(stored) => (
        <Disclosure
          title="Check for warning signs"
          detail={stored ? 'Answered' : 'Not answered'}
          startOpen={!!stored?.signs.length}
        >
          <Checklist key={date} date={date} stored={stored?.signs ?? null} />
        </Disclosure>
      )}
    </Loaded>
  );
}
