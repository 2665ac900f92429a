import type { Metric } from './metrics';

/** One measure, one slot a calendar day. NaN is a missing day. */
export type Series = Float64Array;

/** The mean of the values in the `days` days ending at `end`, or NaN with fewer than `needed`. */
export function windowMean(series: Series, end: number, days: number, needed: number): number {
  let sum = 0;
  let count = 0;
  for (let index = end < days ? 0 : end - days + 1; index <= end; index++) {
    const value = series[index]!;
    // Only NaN differs from itself; a call to isNaN here doubles the time without a JIT.
    if (value === value) {
      sum += value;
      count++;
    }
  }
  return count >= needed ? sum / count : NaN;
}

export function hasValue(series: Series, end: number, days: number): boolean {
  return !Number.isNaN(latestValue(series, end, days));
}

function latestValue(series: Series, end: number, days: number): number {
  for (let index = end; index >= 0 && index > end - days; index--) {
    if (!Number.isNaN(series[index])) return series[index]!;
  }
  return NaN;
}

export function weekValue(metric: Metric, series: Series, end: number): number {
  return metric === 'steadiness' ? latestValue(series, end, 14) : windowMean(series, end, 7, 3);
}
