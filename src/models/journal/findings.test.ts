import { entryOf, TODAY } from '@test/records';

import { daysOf, lastDays } from '../day';
import { seededRandom } from '../sample/random';
import { findings } from './findings';

const DAYS = daysOf(lastDays(90, TODAY));
const DIARIES = 1000;
const TOP_THIRD = 0.4307;

/** Streaky pain (0.6, sd 2) and 12 streaky chips (0.4, each on a third of days). Chip 0 adds `effect`. */
function diary(seed, effect) {
  const random = seededRandom(seed);
  const pain = random.streaky(DAYS.length, 0.6);
  const chips = Array.from({ length: 12 }, () => {
    // Repeating yesterday with this chance gives the on/off series itself that autocorrelation.
    let on = random.normal() > TOP_THIRD;
    return DAYS.map(() => (on = random.chance(0.4) ? on : random.normal() > TOP_THIRD));
  });
  return DAYS.map((date, day) => {
    const labels = chips.flatMap((chip, index) => (chip[day] ? [`Chip ${index}`] : []));
    const value = Math.max(
      0,
      Math.min(10, Math.round(4.5 + 2 * pain[day] + (chips[0][day] ? effect : 0))),
    );
    return entryOf(date, value, {
      triggers: labels.filter((label) => label < 'Chip 4'),
      reliefs: labels.filter((label) => label >= 'Chip 4'),
    });
  });
}

const share = (test) =>
  Array.from({ length: DIARIES }, (_, seed) => test(seed)).filter(Boolean).length / DIARIES;

test('at most 7% of diaries with no real link show any finding', () => {
  const rate = share((seed) => findings(diary(seed, 0)).length > 0);
  if (process.env.RATES) console.log('false findings', rate);
  expect(rate).toBeLessThanOrEqual(0.07);
});

test('at least 85% show a planted 2-point effect', () => {
  const rate = share((seed) =>
    findings(diary(seed, 2)).some((finding) => finding.includes('“Chip 0”')),
  );
  if (process.env.RATES) console.log('planted effect found', rate);
  expect(rate).toBeGreaterThanOrEqual(0.85);
});

test('a finding states plain means and days, and unanswered nights count on neither side', () => {
  const entries = DAYS.slice(0, 40).map((date, day) => {
    const sleep = [1, 4, 4, null][day % 4];
    return entryOf(date, (sleep === 1 ? 6 : sleep ? 3 : 9) + (day % 8 < 4 ? 1 : 0), { sleep });
  });
  expect(findings(entries)).toEqual([
    'Pain averaged 6.5 after poor sleep (10 nights) and 3.5 otherwise (20).',
  ]);
});

test('a few days, or pain that never varies, show nothing', () => {
  expect(findings(diary(1, 5).slice(0, 12))).toEqual([]);
  expect(findings(diary(1, 0).map((entry) => ({ ...entry, pain: 5 })))).toEqual([]);
});
