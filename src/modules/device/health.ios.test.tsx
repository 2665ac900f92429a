import { phone, walked } from '@test/phone-app';
import { daysAgo, TODAY } from '@test/records';

import { health } from './health';

const sample = (type, start, end, value) =>
  phone.health.samples.push({
    type,
    start: new Date(start),
    end: new Date(end),
    value,
    source: 'phone',
  });
const read = (metric) => health.readDaily(metric, daysAgo(20), TODAY);

test('nothing is queried before it was requested', async () => {
  walked('WalkingSpeed', [1.2]);
  expect([await health.access(), await read('speed')]).toEqual(['notGranted', []]);
});

test('a device without HealthKit says so', async () => {
  phone.health.installed = 'no';
  await health.requestAccess();
  expect(await health.access()).toBe('unavailable');
});

describe('once asked', () => {
  beforeEach(() => health.requestAccess());

  test('fractions become percent, a real 0 is kept, and absent days stay absent', async () => {
    walked('WalkingAsymmetryPercentage', [0.25, null, 0]);
    expect(await read('asymmetry')).toEqual([
      { day: daysAgo(3), value: 25 },
      { day: daysAgo(1), value: 0 },
    ]);
  });

  test.each([
    [4000, 4200],
    [4200, 4000],
  ])('two devices: phone %d and watch %d give the larger', async (onPhone, onWatch) => {
    walked('StepCount', [onPhone]);
    walked('StepCount', [onWatch], { source: 'watch' });
    expect(await read('steps')).toEqual([{ day: daysAgo(1), value: 4200 }]);
  });

  test('weekly steadiness is one reading, dated by its end', async () => {
    sample('AppleWalkingSteadiness', '2026-12-27T09:00', '2027-01-03T09:00', 0.75);
    expect(await read('steadiness')).toEqual([{ day: '2027-01-03', value: 75 }]);
  });

  test.each([
    ['America/New_York', '2026-10-31', '2026-11-01', '2026-11-02'],
    ['Australia/Sydney', '2026-10-03', '2026-10-04', '2026-10-05'],
  ])('days follow local midnight across a clock change in %s', async (zone, ...days) => {
    global.setTimeZone(zone);
    days.forEach((day, index) =>
      ['00:10', '23:50'].forEach((time) =>
        sample('WalkingSpeed', `${day}T${time}`, `${day}T${time}`, index + 1),
      ),
    );
    expect(await health.readDaily('speed', days[0], days[2])).toEqual(
      days.map((day, index) => ({ day, value: index + 1 })),
    );
  });

  test('a refusal reads as no data, and a locked phone as an error', async () => {
    walked('WalkingSpeed', [1.2]);
    phone.health.userAllows = false;
    expect([await health.access(), await read('speed')]).toEqual(['asked', []]);
    phone.screenLocked = true;
    await expect(read('speed')).rejects.toThrow();
  });
});
