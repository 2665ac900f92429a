import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import type { Action } from '@/models/progress';

import { useAction } from './use-action';

/** The form is typed by what it holds. The schema's output reaches `save` through `useSubmit`. */
export interface CheckedForm<Input extends FieldValues, Output> extends UseFormReturn<Input> {
  readonly output?: Output;
}

export function useCheckedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  initial: Partial<Input>,
): CheckedForm<Input, Output> {
  return useForm({
    resolver: zodResolver(schema as unknown as z.ZodType<Input, Input>),
    defaultValues: initial as DefaultValues<Input>,
  });
}

/** A failed check is repeated beside the button, since its field may be scrolled out of view. */
export function useSubmit<Input extends FieldValues, Output>(
  form: CheckedForm<Input, Output>,
  save: (values: Output) => Promise<unknown>,
): Action {
  const action = useAction(() =>
    form.handleSubmit((values) => save(values as unknown as Output))(),
  );
  const [invalid] = Object.values(form.formState.errors);
  if (!invalid) return action;
  const cause =
    typeof invalid.message === 'string' ? invalid.message : 'Please check your answers.';
  return { ...action, error: `Not saved yet. ${cause}` };
}
