import type { Control, FieldValues } from 'react-hook-form';
import type * as z from 'zod';

import type { Action, Confirmation } from '@/models/progress';

import { useAction } from './use-action';
import { useCheckedForm, useSubmit } from './use-checked-form';
import { useLeaveGuard } from './use-leave-guard';

interface Options<Input, Output> {
  schema: z.ZodType<Output, Input>;
  initial: Partial<Input>;
  save(values: Output): Promise<unknown>;
  /** Given when the record exists and may be deleted. */
  remove?: (() => Promise<unknown>) | null;
}

export interface RecordForm<Input extends FieldValues> {
  control: Control<Input>;
  save: Action;
  remove: Action | null;
  leaving: Confirmation;
}

/** A pushed screen that edits one record, and goes back once it is saved or deleted. */
export function useRecordForm<Input extends FieldValues, Output>({
  schema,
  initial,
  save,
  remove,
}: Options<Input, Output>): RecordForm<Input> {
  const form = useCheckedForm(schema, initial);
  const leaving = useLeaveGuard(form.formState.isDirty);
  const submit = useSubmit(form, async (values) => {
    await save(values);
    leaving.leave();
  });
  const removal = useAction(async () => {
    await remove?.();
    leaving.leave();
  });
  return {
    control: form.control,
    save: submit,
    remove: remove ? removal : null,
    leaving,
  };
}
