import * as z from 'zod';

import {
  HISTORY_SYMPTOMS,
  IMAGING_REGIONS,
  IMAGING_TYPES,
  NICOTINE_USE,
  PAIN_PATTERNS,
  RADIATIONS,
  SIDES,
  TIMES_OF_DAY,
  TREATMENT_RESULTS,
  YES_NO,
} from '@/constants/history';
import { TEXT_LIMITS } from '@/constants/limits';

import { type Day, formatDay, formatMonth } from './day';
import { chipsField, dayField, idField, oneOf, optionalText, requiredText } from './fields';

const answer = oneOf(YES_NO).nullable();
const detail = optionalText(TEXT_LIMITS.line);

export const historySchema = z.object({
  /** As exact as the patient remembers: `YYYY`, `YYYY-MM` or a full date. */
  onsetDate: z
    .string()
    .regex(
      /^(19|2[01])\d\d(-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?)?$/,
      'Enter the year as four digits, such as 2024.',
    )
    .nullable(),
  symptoms: z.array(oneOf(HISTORY_SYMPTOMS)),
  newOrWorse: z.partialRecord(oneOf(HISTORY_SYMPTOMS), z.boolean()),
  pattern: oneOf(PAIN_PATTERNS).nullable(),
  timeOfDay: z.array(oneOf(TIMES_OF_DAY)),
  radiation: oneOf(RADIATIONS).nullable(),
  radiationSide: oneOf(SIDES).nullable(),
  worseWith: chipsField,
  betterWith: chipsField,
  bloodThinners: answer,
  bloodThinnersDetail: detail,
  allergies: answer,
  allergiesDetail: detail,
  nicotine: oneOf(NICOTINE_USE).nullable(),
  priorTreatments: chipsField,
  treatmentResults: z.record(z.string(), oneOf(TREATMENT_RESULTS)),
  earlierSurgery: answer,
  earlierSurgeryDetail: detail,
  goals: optionalText(TEXT_LIMITS.note),
  completedSteps: z.int().min(0).max(8),
});

export type History = z.infer<typeof historySchema>;

export const EMPTY_HISTORY: History = {
  onsetDate: null,
  symptoms: [],
  newOrWorse: {},
  pattern: null,
  timeOfDay: [],
  radiation: null,
  radiationSide: null,
  worseWith: [],
  betterWith: [],
  bloodThinners: null,
  bloodThinnersDetail: null,
  allergies: null,
  allergiesDetail: null,
  nicotine: null,
  priorTreatments: [],
  treatmentResults: {},
  earlierSurgery: null,
  earlierSurgeryDetail: null,
  goals: null,
  completedSteps: 0,
};

export function historyFormSchema(today: Day): typeof historySchema {
  return historySchema.refine(({ onsetDate }) => !onsetDate || onsetDate <= today, {
    path: ['onsetDate'],
    message: 'This cannot be in the future.',
  });
}

export function formatOnset(onset: string): string {
  if (onset.length === 4) return onset;
  return onset.length === 7 ? formatMonth(onset) : formatDay(onset);
}

export const medicationSchema = z.object({
  id: idField,
  name: requiredText(TEXT_LIMITS.name, 'Enter the medicine’s name.'),
  dose: optionalText(TEXT_LIMITS.name),
  frequency: optionalText(TEXT_LIMITS.name),
  since: dayField.nullable(),
  active: z.boolean(),
  labelSetId: optionalText(TEXT_LIMITS.name),
});

export type Medication = z.infer<typeof medicationSchema>;

export const imagingSchema = z.object({
  id: idField,
  type: oneOf(IMAGING_TYPES, 'Choose the kind of scan or test.'),
  date: dayField,
  region: oneOf(IMAGING_REGIONS, 'Choose the part of the body.'),
  findings: optionalText(TEXT_LIMITS.note),
});

export type Imaging = z.infer<typeof imagingSchema>;

export interface MedicationLookup {
  suggest(name: string): Promise<{ name: string; labelSetId: string }[]>;
}

/** Names are free text, and go nowhere. */
export const noMedicationLookup: MedicationLookup = { suggest: async () => [] };
