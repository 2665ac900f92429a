import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { Card } from '@/components/card';
import { FormOwnChips } from '@/components/form-fields';
import { Loaded } from '@/components/loaded';
import { RELIEFS, TRIGGERS } from '@/constants/journal';
import { useRecords } from '@/hooks/use-records';
import { chipsToOffer } from '@/models/journal/chips';
import type { EntryForm } from '@/models/journal/entry';

const KINDS = {
  triggers: {
    label: 'What made it worse',
    noun: 'trigger',
    typed: 'typedTrigger',
    suggested: TRIGGERS,
  },
  reliefs: { label: 'What helped', noun: 'relief', typed: 'typedRelief', suggested: RELIEFS },
} as const;

function ChipsField({
  control,
  name,
}: {
  control: Control<EntryForm>;
  name: keyof typeof KINDS;
}): ReactNode {
  const { label, noun, typed: typedName, suggested } = KINDS[name];

  const offered = useRecords(
    ['chips', name],
    async (tables) => chipsToOffer(await tables.journalEntries.chipCounts(name), suggested),
    { once: true },
  );
  return (
    <Loaded from={offered}>
      {(labels) => (
        <FormOwnChips
          control={control}
          name={name}
          typedName={typedName}
          label={label}
          noun={noun}
          offered={labels}
        />
      )}
    </Loaded>
  );
}

export function ChipsCard({ control }: { control: Control<EntryForm> }): ReactNode {
  return (
    <>
      <Card>
        <ChipsField control={control} name="triggers" />
      </Card>
      <Card>
        <ChipsField control={control} name="reliefs" />
      </Card>
    </>
  );
}
