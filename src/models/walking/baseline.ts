import { mean, sampleStandardDeviation } from 'simple-statistics';

import type { Metric } from './metrics';
import type { Baseline, BaselineReset } from './records';

/** How many values make a baseline usable, and how many freeze it. */
export function baselineSize(metric: Metric): { usable: number; frozen: number } {
  return metric === 'steadiness' ? { usable: 4, frozen: 4 } : { usable: 10, frozen: 14 };
}

export function isUsable({ metric, daysUsed }: Baseline): boolean {
  return daysUsed >= baselineSize(metric).usable;
}

export function isFrozen({ metric, daysUsed }: Baseline): boolean {
  return daysUsed >= baselineSize(metric).frozen;
}

export function spreadOf(values: number[]): { mean: number; sd: number } {
  return { mean: mean(values), sd: values.length > 1 ? sampleStandardDeviation(values) : 0 };
}

/** Keeps an unusually even fortnight from turning ordinary days into alerts. */
function floorOf({ metric, mean }: Baseline): number {
  if (metric === 'speed' || metric === 'stepLength') return 0.07 * mean;
  if (metric === 'steps') return 0.25 * mean;
  return metric === 'doubleSupport' ? 1.2 : 5;
}

export function alertSd(baseline: Baseline): number {
  return Math.max(baseline.sd, floorOf(baseline));
}

export function scoreSd(baseline: Baseline): number {
  return Math.max(baseline.sd, floorOf(baseline) / 2);
}

/** The baseline that `day` is judged against, usable yet or not. */
export function baselineOn(
  day: string,
  metric: Metric,
  { baselines, resets }: { baselines: Baseline[]; resets: BaselineReset[] },
): Baseline | undefined {
  const generation = resets.filter((reset) => reset.day <= day).length;
  return baselines.find(
    (baseline) => baseline.metric === metric && baseline.generation === generation,
  );
}
