import { type ReactNode, useState } from 'react';

import { ActionButton } from '@/components/action-button';
import { Card } from '@/components/card';
import { ChooseMany, ChooseOne } from '@/components/choices';
import { Disclosure } from '@/components/disclosure';
import { Loaded } from '@/components/loaded';
import { MomentField } from '@/components/moment-field';
import { ListScreen } from '@/components/screen';
import { useServices, useToday } from '@/hooks/contexts';
import { useAction } from '@/hooks/use-action';
import { lastDays } from '@/models/day';
import { shareReport } from '@/models/report/share';
import {
  consistentSections,
  DEFAULT_SECTIONS,
  SUMMARY_RANGES,
  SUMMARY_SECTIONS,
} from '@/models/summary/options';
import { UnsavedDrafts } from '@/modules/journal';

import { MissingParts } from './missing-parts';
import { PagePreview } from './page-preview';
import { type SummaryChoices, useSummary } from './use-summary';

export function SummaryScreen(): ReactNode {
  const services = useServices();
  const today = useToday();
  const [choices, setChoices] = useState<SummaryChoices>({
    range: 'days30',
    custom: lastDays(30, today),
    sections: DEFAULT_SECTIONS,
  });
  const choose = (changes: Partial<SummaryChoices>): void => setChoices({ ...choices, ...changes });
  const { range, custom, sections } = choices;
  const { records, document } = useSummary(choices);
  const create = useAction(async () => document && shareReport(document.report, services));

  return (
    <ListScreen
      title="Visit summary"
      footer={
        <ActionButton
          label="Create PDF"
          busyLabel="Creating PDF…"
          kind="primary"
          disabled={!document}
          action={create}
        />
      }
      list={{
        data: document?.pages,
        initialNumToRender: 1,
        keyExtractor: (_, index) => String(index),
        renderItem: ({ index }) => <PagePreview {...document!} index={index} />,
      }}
    >
      <Card>
        <ChooseOne
          label="Period"
          options={SUMMARY_RANGES}
          value={range}
          onChange={(next) => choose({ range: next })}
        />
        {range === 'custom' &&
          (['from', 'to'] as const).map((end) => (
            <MomentField
              key={end}
              label={end === 'from' ? 'First day' : 'Last day'}
              mode="date"
              value={custom[end]}
              start={today}
              max={today}
              onChange={(day) => choose({ custom: { ...custom, [end]: day } })}
            />
          ))}
      </Card>
      <Disclosure
        title="What to include"
        detail={
          sections.includes('dailyLog')
            ? 'Your daily notes are included'
            : 'Your daily notes are left out'
        }
      >
        <ChooseMany
          label="Sections"
          bare
          list
          options={SUMMARY_SECTIONS}
          value={sections}
          onChange={(next) => choose({ sections: consistentSections(sections, next) })}
        />
      </Disclosure>
      <UnsavedDrafts />
      <Loaded from={records}>{(data) => <MissingParts data={data} />}</Loaded>
    </ListScreen>
  );
}
