import { localDay } from '@/models/day';
import { Problem } from '@/models/problem';
import {
  type Answers,
  answersNeeded,
  QUESTIONNAIRES,
  type QuestionnaireType,
  scoreAnswers,
} from '@/models/questionnaires';
import type { Services } from '@/models/services';

export async function saveResult(
  { store, now, newId }: Pick<Services, 'store' | 'now' | 'newId'>,
  type: QuestionnaireType,
  answers: Answers,
): Promise<void> {
  const scored = scoreAnswers(type, answers);
  if (!scored)
    throw new Problem(`Answer at least ${answersNeeded(type)} questions to get a score.`);
  const takenAt = now();
  await store.assessmentResults.put({
    id: newId(),
    type,
    day: localDay(takenAt),
    takenAt: takenAt.toISOString(),
    answers,
    ...scored,
    wordingVersion: QUESTIONNAIRES[type].version,
  });
}
