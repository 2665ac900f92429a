import { type Day, lastDays, type Period } from './day';

export const CHART_RANGES = { days30: '30 days', days90: '90 days', year: 'Year', all: 'All' };
export type ChartRange = keyof typeof CHART_RANGES;

/** `firstDay` is asked for only by "All", which never shows less than 30 days. */
export async function chartPeriod(
  range: ChartRange,
  to: Day,
  firstDay: () => Promise<Day | undefined>,
): Promise<Period> {
  const period = lastDays({ days30: 30, days90: 90, year: 365, all: 30 }[range], to);
  const first = range === 'all' ? await firstDay() : undefined;
  return first && first < period.from ? { from: first, to } : period;
}
