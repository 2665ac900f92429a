import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { Problem } from '@/models/problem';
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
  return useAction(() =>
    form.handleSubmit(
      (values) => save(values as unknown as Output),
      (errors) => {
        const [first] = Object.values(errors);
        throw new Problem(
          `Not saved yet. ${typeof first?.message === 'string' ? first.message : 'Please check your answers.'}`,
        );
      },
    )(),
  );
}
