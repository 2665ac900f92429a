import { type Day, localDay } from '@/models/day';
import { Problem } from '@/models/problem';
import {
  type Answers,
  answersNeeded,
  type Assessment,
  QUESTIONNAIRES,
  type QuestionnaireType,
  scoreAnswers,
} from '@/models/questionnaires';
import type { Services } from '@/models/services';
import type { Store, Tables } from '@/models/store';
import { fileReport } from '@/models/warning-signs';

/** A day carries the sign while any of its mJOA results is lower than the one before. */
async function fileMjoaFall(tables: Tables, date: Day): Promise<void> {
  const results = await tables.assessmentResults.list({ to: date, where: { type: 'mjoa' } });
  const fell = results.some(
    ({ day, score }, index) => day === date && score < (results[index - 1]?.score ?? 0),
  );
  const key = { date, source: 'mjoa' } as const;
  const others =
    (await tables.warningReports.get(key))?.signs.filter((sign) => sign !== 'mjoaFall') ?? [];
  await fileReport(tables, { ...key, signs: fell ? [...others, 'mjoaFall'] : others });
}

export async function saveResult(
  { store, now, newId }: Pick<Services, 'store' | 'now' | 'newId'>,
  type: QuestionnaireType,
  answers: Answers,
): Promise<void> {
  const scored = scoreAnswers(type, answers);
  if (!scored)
    throw new Problem(`Answer at least ${answersNeeded(type)} questions to get a score.`);
  const takenAt = now();
  const day = localDay(takenAt);
  await store.transaction(async (tables) => {
    await tables.assessmentResults.put({
      id: newId(),
      type,
      day,
      takenAt: takenAt.toISOString(),
      answers,
      ...scored,
      wordingVersion: QUESTIONNAIRES[type].version,
    });
    await fileMjoaFall(tables, day);
  });
}

/** The next result was compared with this one, so its day is looked at again too. */
export function deleteResult(store: Store, result: Assessment): Promise<void> {
  return store.transaction(async (tables) => {
    await tables.assessmentResults.remove(result);
    const later = await tables.assessmentResults.list({
      from: result.day,
      where: { type: 'mjoa' },
    });
    for (const day of new Set([result.day, ...later.map((one) => one.day)]))
      await fileMjoaFall(tables, day);
  });
}
