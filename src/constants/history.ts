import { NERVE_SYMPTOMS } from './journal';
import { SPINE_REGIONS } from './profile';

export const HISTORY_SYMPTOMS = {
  backPain: 'Back pain',
  neckPain: 'Neck pain',
  legPain: 'Leg pain',
  armPain: 'Arm pain',
  stiffness: 'Stiffness',
  ...NERVE_SYMPTOMS,
  bladder: 'Bladder or bowel trouble',
};

export const PAIN_PATTERNS = { constant: 'Constant', intermittent: 'Comes and goes' };
export const TIMES_OF_DAY = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  night: 'Night',
};
export const RADIATIONS = { none: 'Does not spread', arm: 'Arm', leg: 'Leg', both: 'Arm and leg' };
export const SIDES = { left: 'Left', right: 'Right', both: 'Both sides' };

export const TREATMENTS = [
  'Physical therapy',
  'Pain medicine',
  'Injection',
  'Chiropractic',
  'Acupuncture',
  'Brace',
];
export const TREATMENT_RESULTS = {
  helped: 'Helped',
  partly: 'Helped a little',
  notHelped: 'Did not help',
};

export const YES_NO = { yes: 'Yes', no: 'No' };
export const NICOTINE_USE = { never: 'Never', former: 'In the past', current: 'Now' };

export const IMAGING_TYPES = {
  xray: 'X-ray',
  mri: 'MRI',
  ct: 'CT',
  emg: 'Nerve test (EMG)',
  other: 'Other',
};
export const IMAGING_REGIONS = {
  ...SPINE_REGIONS,
  other: 'Elsewhere',
};
