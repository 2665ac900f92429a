import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { announce } from '@/components/announce';
import { useServices } from '@/hooks/contexts';
import { useAction } from '@/hooks/use-action';
import { useCheckedForm, useSubmit } from '@/hooks/use-checked-form';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import type { Day } from '@/models/day';
import type { EntryDraft, EntryForm, JournalEntry } from '@/models/journal/entry';
import { entryFormSchema, openingForm } from '@/models/journal/entry-form';
import type { Action, Confirmation } from '@/models/progress';
import { type Circumstances, fileReport, signsOf } from '@/models/warning-signs';

import { deleteEntry, discardDraft, saveEntry } from '../entries';

export type EntryControl = Pick<UseFormReturn<EntryForm>, 'control' | 'getValues' | 'setValue'>;

export interface EntryStart {
  date: Day;
  entry: JournalEntry | null;
  draft: EntryDraft | null;
  circumstances: Circumstances;
}

interface EntryEditing {
  form: EntryControl;
  save: Action;
  remove: Action;
  discard: Action;
  draftError: string | null;
  leaving: Confirmation;
}

/** Every change goes to a draft at once, so neither Back nor a killed app loses it. */
export function useEntryForm({ date, entry, draft, circumstances }: EntryStart): EntryEditing {
  const services = useServices();
  const [initial] = useState(() => openingForm(entry, draft));
  const lastDrafted = useRef(JSON.stringify(initial));
  const finished = useRef(false);
  const reported = useRef<string | null>(String(signsOf(initial.newOrWorse, circumstances)));

  const keepDraft = useAction(
    async (values: EntryForm) => {
      const next = { date, savedPain: entry?.pain ?? null, form: values };
      const signs = signsOf(values.newOrWorse, circumstances);
      if (String(signs) === reported.current) return services.store.entryDrafts.put(next);
      // A warning sign is stored even if the entry never is. Until then, what is on file is unknown.
      reported.current = null;
      await services.store.transaction(async (tables) => {
        await tables.entryDrafts.put(next);
        await fileReport(tables, { date, source: 'journal', signs });
      });
      if (JSON.stringify(values) === lastDrafted.current) reported.current = String(signs);
    },
    { everyTap: true },
  );
  const leaving = useLeaveGuard(keepDraft.error !== null);

  async function finish(work: Promise<void>, news: string): Promise<void> {
    await work;
    finished.current = true;
    announce(news);
    leaving.leave();
  }
  const form = useCheckedForm(entryFormSchema, initial);
  const save = useSubmit(form, (answers) =>
    finish(
      saveEntry(services, date, answers, signsOf(answers.newOrWorse, circumstances)),
      'Entry saved',
    ),
  );
  const remove = useAction(() => finish(deleteEntry(services, date), 'Entry deleted'));
  const discard = useAction(() =>
    finish(
      discardDraft(services, date, signsOf(entry?.newOrWorse ?? {}, circumstances)),
      'Draft discarded',
    ),
  );

  const onChange = useEffectEvent((values: EntryForm) => {
    const text = JSON.stringify(values);
    if (!finished.current && text !== lastDrafted.current) void keepDraft.run(values);
    lastDrafted.current = text;
  });
  const { control, getValues, setValue, subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [subscribe],
  );
  const fields = useMemo(() => ({ control, getValues, setValue }), [control, getValues, setValue]);

  return { form: fields, save, remove, discard, draftError: keepDraft.error, leaving };
}
