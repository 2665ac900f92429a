export const MEASURES = {
  speed: {
    label: 'Walking speed',
    unit: 'm/s',
    meaning:
      'How fast you walk on level ground, averaged over the day. Pain, weakness and tiredness can all slow it.',
  },
  stepLength: {
    label: 'Step length',
    unit: 'm',
    meaning:
      'The distance from one foot to the other as you walk. Steps tend to shorten when walking hurts or feels unsafe.',
  },
  asymmetry: {
    label: 'Asymmetry',
    unit: '%',
    meaning:
      'How often one leg steps faster or slower than the other. A higher number can mean a limp.',
  },
  doubleSupport: {
    label: 'Double support',
    unit: '%',
    meaning:
      'The share of each walk with both feet on the ground. It rises when you walk slowly or carefully.',
  },
  steadiness: {
    label: 'Steadiness',
    unit: '%',
    meaning:
      'The phone’s estimate of your balance while walking, made about once a week. Higher is steadier.',
  },
  steps: {
    label: 'Daily steps',
    unit: 'count',
    meaning: 'The steps counted in a day. Steps taken without your phone or watch are missed.',
  },
};

export const STATUS_LABELS = {
  stable: 'Stable',
  watch: 'Watch',
  changed: 'Changed',
  building: 'Building baseline',
  noData: 'No data',
};

export const SCORE_METHOD =
  'The walking score is 100, less 10 for each standard deviation by which the last 7 days are worse than baseline, averaged over the measures.';

export const WALKING_ONLY = 'This is about walking data only. It does not mean that all is well.';
export const CHECKED_ON_OPENING =
  'Walking is checked when you open the app, not in the background.';
export const AFTER_SURGERY =
  'Slower walking is common in the weeks after surgery. Still tell your care team, above all if it is getting worse.';
