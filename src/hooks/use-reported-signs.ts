import { useRef, useState } from 'react';

import {
  type Circumstances,
  fileReport,
  type NewOrWorse,
  signsOf,
  type Symptom,
  type WarningSign,
} from '@/models/warning-signs';

import { useServices, useToday } from './contexts';
import { useAction } from './use-action';

export interface ReportedSigns {
  answers: NewOrWorse;
  /** Undefined takes an answer back. */
  answer(symptom: Symptom, isNew: boolean | undefined): void;
  circumstances: Circumstances;
  error: string | null;
}

/** "Is it new or worse?" answers, stored as dated warning signs at once. Earlier reports that day stand. */
export function useReportedSigns(
  source: 'history' | 'mjoa',
  circumstances: Circumstances,
): ReportedSigns {
  const { store } = useServices();
  const [date] = useState(useToday());
  const [answers, setAnswers] = useState<NewOrWorse>({});
  const earlier = useRef<WarningSign[]>(null);

  const { run, error } = useAction(
    (symptom: Symptom, isNew: boolean | undefined) => {
      const next = { ...answers, [symptom]: isNew };
      setAnswers(next);
      return store.transaction(async (tables) => {
        earlier.current ??= (await tables.warningReports.get({ date, source }))?.signs ?? [];
        await fileReport(tables, {
          date,
          source,
          signs: [...earlier.current, ...signsOf(next, circumstances)],
        });
      });
    },
    { everyTap: true },
  );
  return {
    answers,
    circumstances,
    error,
    answer: (symptom, isNew) => void (isNew !== answers[symptom] && run(symptom, isNew)),
  };
}
