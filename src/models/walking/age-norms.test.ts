import { ageNorm, placeInRange } from './age-norms';

test.each([
  ['speed', 18, 'female', 1.14, 1.54],
  ['speed', 35, 'unspecified', 1.19, 1.59],
  ['speed', 71, 'female', 0.93, 1.33],
  ['speed', 79, 'male', 1.06, 1.46],
  ['speed', 95, 'male', 0.77, 1.17],
  ['steps', 19, 'female', 3000, 5900],
  ['steps', 44, 'male', 3600, 7200],
  ['steps', 85, 'unspecified', 2300, 4600],
])('%s at %d, %s', (metric, age, sex, low, high) => {
  expect(ageNorm(metric, age, sex)).toEqual({ low, high });
});

test('there is none under 18, or for the other measures', () => {
  expect([ageNorm('speed', 17, 'male'), ageNorm('asymmetry', 50, 'male')]).toEqual([null, null]);
});

test('the ends of a range are within it', () => {
  expect([0.9, 1, 2, 2.1].map((value) => placeInRange(value, { low: 1, high: 2 }))).toEqual([
    'below',
    'within',
    'within',
    'above',
  ]);
});
