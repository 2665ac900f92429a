import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/chip';
import { ChooseMany } from '@/components/choices';
import { Disclosure } from '@/components/disclosure';
import { FormChooseOne, FormText } from '@/components/form-fields';
import { NewOrWorseQuestion } from '@/components/new-or-worse';
import { NERVE_SYMPTOMS, WALKING_TOLERANCES } from '@/constants/journal';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EntryForm } from '@/models/journal/entry';
import { onlyFor } from '@/models/labels';
import type { Circumstances } from '@/models/warning-signs';

import type { EntryControl } from './use-entry-form';

interface Props {
  form: EntryControl;
  circumstances: Circumstances;
}

function NerveSymptoms({ form: { control }, circumstances }: Props): ReactNode {
  const { field: symptoms } = useController({ control, name: 'nerveSymptoms' });
  const { field: newOrWorse } = useController({ control, name: 'newOrWorse' });
  const none = symptoms.value?.length === 0;

  function choose(next: EntryForm['nerveSymptoms']): void {
    symptoms.onChange(next);
    newOrWorse.onChange(onlyFor(newOrWorse.value, next ?? []));
  }
  return (
    <>
      <ChooseMany
        label="Nerve symptoms"
        options={NERVE_SYMPTOMS}
        value={symptoms.value ?? []}
        onChange={(next) => choose(next.length > 0 ? next : null)}
      >
        <Chip
          text="None of these"
          label="None of these symptoms"
          role="checkbox"
          on={none}
          disabled={!!symptoms.value?.length}
          onPress={() => choose(none ? null : [])}
        />
      </ChooseMany>
      {symptoms.value?.map((symptom) => (
        <NewOrWorseQuestion
          key={symptom}
          symptom={symptom}
          name={NERVE_SYMPTOMS[symptom]}
          value={newOrWorse.value[symptom]}
          onChange={(isNew) => newOrWorse.onChange({ ...newOrWorse.value, [symptom]: isNew })}
          circumstances={circumstances}
        />
      ))}
    </>
  );
}

export function MoreDetails({ form, circumstances }: Props): ReactNode {
  const { control } = form;
  const answered = form
    .getValues(['walkingTolerance', 'nerveSymptoms', 'triggerNote', 'reliefNote'])
    .some(Boolean);
  return (
    <Disclosure title="More details" detail="Walking, numbness, weakness" startOpen={answered}>
      <FormChooseOne
        control={control}
        name="walkingTolerance"
        label="How long I could walk"
        options={WALKING_TOLERANCES}
        optional
      />
      <NerveSymptoms form={form} circumstances={circumstances} />
      <FormText
        control={control}
        name="triggerNote"
        label="More on what made it worse"
        limit={TEXT_LIMITS.line}
      />
      <FormText
        control={control}
        name="reliefNote"
        label="More on what helped"
        limit={TEXT_LIMITS.line}
      />
    </Disclosure>
  );
}
