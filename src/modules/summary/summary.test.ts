import { daysAgo, entryOf, recordsOf, TODAY } from '@test/records';
import { servicesWith } from '@test/services';

import { lastDays } from '@/models/day';
import { EMPTY_HISTORY } from '@/models/history';
import { reportHtml } from '@/models/report/html';
import { paginate } from '@/models/report/paginate';
import { samplePatient } from '@/models/sample/patient';
import { DEFAULT_SECTIONS, periodOf } from '@/models/summary/options';
import { visitSummary } from '@/models/summary/visit-summary';
import { resetBaseline } from '@/modules/walking/record';

import { loadSummary } from './load-summary';

async function reportOf(services, { sections = DEFAULT_SECTIONS, days = 30, today = TODAY } = {}) {
  return visitSummary(
    await loadSummary(services.store, { period: lastDays(days, today), today, isSample: false }),
    sections,
  );
}
const words = (report) =>
  reportHtml(report, 'a4')
    .replace(/<style.*<\/style>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
const textOf = async (records, options) =>
  words(await reportOf(await servicesWith(records), options));

test('page one is in a surgeon’s order, and the sample fits two pages with nothing carried over', async () => {
  const report = await reportOf(await servicesWith(samplePatient(TODAY)));
  for (const paper of ['a4', 'letter']) {
    const pages = paginate(report, paper);
    expect(pages).toHaveLength(2);
    expect(pages[0].map(({ title }) => title)).toEqual([
      'Warning signs',
      'Complaint',
      'Pain, 0–10',
      'Nerves, walking tolerance',
      'Questionnaires',
      'Walking',
      'Timeline',
      'Before any procedure',
      'Patient’s questions',
    ]);
    expect(pages[1][0].title).toBe('History');
  }
});

test('today left out, two pains, gaps: this morning counts, regions are apart, days are stated', async () => {
  const journalEntries = [
    entryOf(daysAgo(8), 4),
    entryOf(daysAgo(6), 8, {
      regions: ['lowerBack', 'rightLeg'],
      regionPain: { lowerBack: 2, rightLeg: 8 },
    }),
    entryOf(TODAY, 9),
  ];
  const text = await textOf(recordsOf({ journalEntries }), { days: 7 });
  expect(text).toContain('Mean 8.5, range 8–9, 2 of 7 days logged. Latest 9 on 6 Jan 2027.');
  expect(text).toContain('lower back 2.0 (1 day); right leg 8.0 (1 day)');
  expect(text).toContain('+4.5* from a mean of 4.0 (1 of 7 days logged)');
});

test.each([null, EMPTY_HISTORY])('unanswered never prints as none, no or 0', async (history) => {
  const text = await textOf(recordsOf({ history, journalEntries: [entryOf(TODAY, 5)] }));
  expect(text).toMatch(/Blood thinners: Not answered. Allergies: Not answered./);
  expect(text).not.toMatch(/\bnone\b|: No\.|undefined|null|NaN/i);
});

test.each(
  Object.entries({
    warningSigns: /Warning signs|Growing numbness/,
    history: /Complaint|stenosis|Physical therapy|garden\./,
    journal: /Mean|Pain trend|Pain, 0–10|Triggers|Could walk|of pain/,
    questionnaires: /ODI/,
    walking: /m\/s|baseline|walking score|walking alert|measured by phone/i,
    events: /Surgery \d|medicine change|planned/,
    medicines: /Apixaban|Penicillin|Paracetamol/,
    imaging: /Narrowing/,
    questions: /new MRI/,
  }),
)('%s switched off appears nowhere', async (section, trace) => {
  const services = await servicesWith(samplePatient(TODAY));
  expect(words(await reportOf(services))).toMatch(trace);
  expect(
    words(await reportOf(services, { sections: DEFAULT_SECTIONS.filter((id) => id !== section) })),
  ).not.toMatch(trace);
});

test('notes print only with the day-by-day log', async () => {
  const records = recordsOf({
    journalEntries: [entryOf(TODAY, 5, { note: 'Private', triggerNote: 'Secret' })],
  });
  expect(await textOf(records)).not.toMatch(/Private|Secret/);
  expect(await textOf(records, { sections: [...DEFAULT_SECTIONS, 'dailyLog'] })).toMatch(
    /Secret.*Private/,
  );
});

test('a reset is printed with the baseline before it', async () => {
  const services = await servicesWith(samplePatient(TODAY));
  const [, usual] = /Walking speed (\d\.\d\d) m\/s/.exec(words(await reportOf(services)));
  await resetBaseline(services, 'last14');
  expect(words(await reportOf(services))).toContain(
    `Baseline reset, 6 Jan 2027: by the patient. Before it: ${usual} m/s`,
  );
});

test('walking that stopped before the period is reported with its last trend and alert', async () => {
  const text = await textOf(samplePatient(TODAY), { today: daysAgo(-60) });
  expect(text).toMatch(
    /No walking speed data since \d Jan 2027. The status then was (Changed|Watch)/,
  );
  expect(text).toMatch(/Alert, \d+ Dec 2026/);
  expect(text).toContain('Last recorded walking');
});

test('ranges start at the last visit before today, or at surgery', () => {
  const events = [
    ['surgery', 50],
    ['visit', 20],
    ['visit', 0],
    ['surgery', -9],
  ].map(([type, days]) => ({ type, date: daysAgo(days) }));
  expect(
    ['visit', 'surgery', 'days90'].map((range) => periodOf(range, TODAY, events).from),
  ).toEqual([daysAgo(20), daysAgo(50), daysAgo(89)]);
  expect(periodOf('visit', TODAY, [])).toBeNull();
});
