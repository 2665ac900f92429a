import { daysAgo, PROFILE, TODAY } from '@test/records';

import { adviceFor, circumstancesOn, signsOf } from './warning-signs';

const surgery = (days) => [{ id: 's', type: 'surgery', date: daysAgo(days), note: null }];

test('the most urgent sign decides, and no sign gives no advice', () => {
  expect(adviceFor(['numbness', 'bothLegs', 'fever']).urgency).toBe('emergency');
  expect(adviceFor([])).toBeNull();
});

test.each([
  ['bladder', {}, [], 'emergency'],
  ['weakness', {}, [], 'today'],
  ['clumsyHands', {}, [], 'days'],
  ['tingling', {}, [], 'days'],
  ['unsteady', {}, [], 'days'],
  ['unsteady', { conditions: ['myelopathy'] }, [], 'emergency'],
  ['unsteady', { region: 'both' }, [], 'emergency'],
  ['fall', {}, surgery(30), 'today'],
  ['fall', {}, surgery(100), 'days'],
  ['fall', {}, surgery(-5), 'days'],
])('new %s with %j and %j', (symptom, profile, events, urgency) => {
  const circumstances = circumstancesOn(TODAY, { ...PROFILE, ...profile }, events);
  expect(adviceFor(signsOf({ [symptom]: true }, circumstances)).urgency).toBe(urgency);
  expect(signsOf({ [symptom]: false }, circumstances)).toEqual([]);
});
