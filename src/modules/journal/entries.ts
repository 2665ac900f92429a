import { type Day, localDay } from '@/models/day';
import { type EntryAnswers, type JournalEntry, NO_DETAILS } from '@/models/journal/entry';
import { Problem } from '@/models/problem';
import type { Services } from '@/models/services';
import type { Tables } from '@/models/store';
import { fileReport, type WarningSign } from '@/models/warning-signs';

type Needs = Pick<Services, 'store' | 'now' | 'newId'>;

export interface Saved {
  before: JournalEntry | null;
  after: JournalEntry;
}

async function write(
  tables: Tables,
  { now, newId }: Needs,
  date: Day,
  answers: Partial<EntryAnswers> & { pain: number },
): Promise<Saved> {
  const before = await tables.journalEntries.get({ date });
  // After a flight west, an entry that exists may be dated tomorrow. It stays editable.
  if (!before && date > localDay(now()))
    throw new Problem('An entry cannot be dated in the future.');
  const after = {
    ...(before ?? { ...NO_DETAILS, id: newId(), date }),
    ...answers,
    updatedAt: now().toISOString(),
  };
  await tables.journalEntries.put(after);
  return { before, after };
}

/** Drops the day's draft, and leaves `signs` as what its nerve symptoms report. */
async function closeDraft(tables: Tables, date: Day, signs: WarningSign[]): Promise<void> {
  await tables.entryDrafts.remove({ date });
  await fileReport(tables, { date, source: 'journal', signs });
}

/** Stores the day's pain and changes nothing else. */
export function logPain(services: Needs, date: Day, pain: number): Promise<Saved> {
  return services.store.transaction((tables) => write(tables, services, date, { pain }));
}

export function undoLog({ store }: Needs, { before, after }: Saved): Promise<void> {
  return before ? store.journalEntries.put(before) : store.journalEntries.remove(after);
}

/** `signs` are those that follow from the entry's new or worse symptoms. */
export function saveEntry(
  services: Needs,
  date: Day,
  answers: EntryAnswers,
  signs: WarningSign[],
): Promise<void> {
  return services.store.transaction(async (tables) => {
    await write(tables, services, date, answers);
    await closeDraft(tables, date, signs);
  });
}

/** `signs` are those of the saved entry, which the day goes back to. */
export function discardDraft({ store }: Needs, date: Day, signs: WarningSign[]): Promise<void> {
  return store.transaction((tables) => closeDraft(tables, date, signs));
}

/** The day's warning-sign check is a record of its own, and stays. */
export function deleteEntry({ store }: Needs, date: Day): Promise<void> {
  return store.transaction(async (tables) => {
    await tables.journalEntries.remove({ date });
    await closeDraft(tables, date, []);
  });
}
