import * as z from 'zod';

import { NERVE_SYMPTOMS } from '@/constants/journal';
import { URGENCIES, WARNING_SIGNS } from '@/constants/warning-signs';

import type { Day } from './day';
import { type CareEvent, conditionsOn } from './events';
import { dayField, oneOf } from './fields';
import { idsOf } from './labels';
import { hasNeckProblem, type Profile } from './profile';
import type { Tables } from './store';

/** A dated answer. No signs means "None of these"; no report means "not answered". */
export const warningReportSchema = z.object({
  date: dayField,
  source: z.enum(['check', 'journal', 'history', 'mjoa']),
  signs: z.array(oneOf(WARNING_SIGNS)),
});

export type WarningReport = z.infer<typeof warningReportSchema>;
export type WarningSign = keyof typeof WARNING_SIGNS;
export type Urgency = keyof typeof URGENCIES;

/** Symptoms that may be long-standing: they are signs only when new or worse. */
export type Symptom = keyof typeof NERVE_SYMPTOMS | 'bladder';
export type NewOrWorse = Partial<Record<Symptom, boolean>>;

export interface Circumstances {
  neckProblem: boolean;
  recentSurgery: boolean;
}

export function circumstancesOn(day: Day, profile: Profile, events: CareEvent[]): Circumstances {
  return {
    neckProblem: hasNeckProblem(profile),
    recentSurgery: conditionsOn(day, profile, events).includes('recentSurgery'),
  };
}

export function signsOf(
  answers: NewOrWorse,
  { neckProblem, recentSurgery }: Circumstances,
): WarningSign[] {
  const signs: Record<Symptom, WarningSign> = {
    bladder: 'bladderBowel',
    weakness: 'limbWeakness',
    unsteady: neckProblem ? 'neckWalking' : 'unsteadiness',
    fall: recentSurgery ? 'fallAfterSurgery' : 'fall',
    clumsyHands: 'clumsierHands',
    numbness: 'numbness',
    tingling: 'numbness',
  };
  return [
    ...new Set(idsOf(signs).flatMap((symptom) => (answers[symptom] ? [signs[symptom]] : []))),
  ];
}

export function mayBeSign<Id extends string>(symptom: Id): symptom is Id & Symptom {
  return symptom === 'bladder' || symptom in NERVE_SYMPTOMS;
}

/** For signs that follow from other answers. With none there is no report: that is not "None of these". */
export function fileReport({ warningReports }: Tables, report: WarningReport): Promise<void> {
  return report.signs.length > 0
    ? warningReports.put({ ...report, signs: [...new Set(report.signs)] })
    : warningReports.remove(report);
}

export function describeSigns(signs: readonly WarningSign[]): string {
  return [...new Set(signs)].map((sign) => WARNING_SIGNS[sign].text).join('; ');
}

export interface Advice {
  urgency: Urgency;
  title: string;
  action: string;
}

/** What to do about the most urgent sign. With none there is no advice, and never an all-clear. */
export function adviceFor(signs: readonly WarningSign[]): Advice | null {
  const urgency = idsOf(URGENCIES).find((level) =>
    signs.some((sign) => WARNING_SIGNS[sign].urgency === level),
  );
  return urgency ? { urgency, ...URGENCIES[urgency] } : null;
}
