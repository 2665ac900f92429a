import { localDay } from '@/models/day';
import type { History } from '@/models/history';
import { onlyFor } from '@/models/labels';
import type { Services } from '@/models/services';
import { type Circumstances, fileReport, signsOf } from '@/models/warning-signs';

/** A symptom newly called "new or worse" is also stored as a warning sign, dated today. */
export function saveHistory(
  { store, now }: Pick<Services, 'store' | 'now'>,
  answers: History,
  circumstances: Circumstances,
): Promise<void> {
  const history = {
    ...answers,
    newOrWorse: onlyFor(answers.newOrWorse, answers.symptoms),
    treatmentResults: onlyFor(answers.treatmentResults, answers.priorTreatments),
  };
  const key = { date: localDay(now()), source: 'history' } as const;
  return store.transaction(async (tables) => {
    const before = signsOf((await tables.history.get())?.newOrWorse ?? {}, circumstances);
    const filedToday = (await tables.warningReports.get(key))?.signs ?? [];
    const signs = signsOf(history.newOrWorse, circumstances).filter(
      (sign) => filedToday.includes(sign) || !before.includes(sign),
    );
    await tables.history.put(history);
    await fileReport(tables, { ...key, signs });
  });
}
