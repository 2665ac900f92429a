import { MEASURES, STATUS_LABELS } from '@/constants/walking';

import { type Average, averageOf } from '../average';
import { type Day, daysBetween, formatDay, isWithin, lastDays, type Period } from '../day';
import type { Tables } from '../store';
import { lowerFirst } from '../words';
import { baselineOn, isUsable } from './baseline';
import type { Metric } from './metrics';
import type { Baseline, BaselineReset, GaitSample, WalkingScore, WalkingStatus } from './records';

export interface WalkingOverview {
  asOf: Day;
  /** Each measure's latest sample. Empty when there has never been any. */
  latest: GaitSample[];
  score: WalkingScore | null;
  baselines: Baseline[];
  resets: BaselineReset[];
  /** Set when the phone gives steps alone. */
  stepsOnly: { week: RecentAverage | null } | null;
  /** Set when the leading measure has a baseline but no value for 7 days. */
  stopped: { metric: Metric; lastDay: Day; status: WalkingStatus } | null;
}

export interface RecentAverage extends Average {
  period: Period;
  /** Whether it has the values that a week needs before it is compared with anything. */
  isWeek: boolean;
}

/** The mean of the 7 days that end with the measure's last completed day in `samples`. */
export function recentAverage(samples: GaitSample[], metric: Metric): RecentAverage | null {
  const complete = samples.filter((sample) => sample.metric === metric && !sample.partial);
  const last = complete.at(-1);
  if (!last) return null;
  const period = lastDays(metric === 'steadiness' ? 1 : 7, last.day);
  const average = averageOf(
    complete.filter(({ day }) => isWithin(day, period)).map(({ value }) => value),
  );
  return average && { ...average, period, isWeek: metric === 'steadiness' || average.count >= 3 };
}

export function usualOf(
  overview: Pick<WalkingOverview, 'asOf' | 'baselines' | 'resets'>,
  metric: Metric,
): Baseline | null {
  const baseline = baselineOn(overview.asOf, metric, overview);
  return baseline && isUsable(baseline) ? baseline : null;
}

export function lastDataDay({ latest }: Pick<WalkingOverview, 'latest'>): Day | undefined {
  return latest
    .map(({ day }) => day)
    .sort()
    .at(-1);
}

/** Charts end today, or with the last data once that is over a week old. */
export function chartEnd(overview: WalkingOverview): Day {
  const last = lastDataDay(overview);
  return last && daysBetween(last, overview.asOf) > 7 ? last : overview.asOf;
}

/**
 * The last sample of the measure whose silence is news: speed, or else steps. A reset does not
 * hide that silence, unless steps have since been given a baseline of their own.
 */
function leadingSample(
  known: Pick<WalkingOverview, 'asOf' | 'latest' | 'baselines' | 'resets'>,
): GaitSample | undefined {
  const hadBaseline = (metric: Metric): GaitSample | undefined =>
    known.latest.find(
      (sample) => sample.metric === metric && usualOf({ ...known, asOf: sample.day }, metric),
    );
  const movedOnToSteps = !usualOf(known, 'speed') && usualOf(known, 'steps');
  return (movedOnToSteps ? undefined : hadBaseline('speed')) ?? hadBaseline('steps');
}

/** Where walking stood on `asOf`. The screens and the PDF both start from this. */
export async function readOverview(tables: Tables, asOf: Day): Promise<WalkingOverview> {
  const [latest, score, baselines, resets] = await Promise.all([
    tables.gaitSamples.latest(asOf),
    tables.walkingScores.last({ to: asOf }),
    tables.baselines.list(),
    tables.baselineResets.list(),
  ]);
  const known = { asOf, latest, score, baselines, resets };

  const leading = leadingSample(known);
  const stopped =
    leading && daysBetween(leading.day, asOf) > 7
      ? {
          metric: leading.metric,
          lastDay: leading.day,
          status: (await tables.walkingScores.last({ to: leading.day }))?.status ?? 'noData',
        }
      : null;

  const lastDay = lastDataDay(known);
  const arriving = latest.filter(({ day }) => daysBetween(day, lastDay!) <= 14);
  const stepsOnly =
    arriving.length === 1 && arriving[0]?.metric === 'steps'
      ? { week: recentAverage(await tables.gaitSamples.list(lastDays(8, asOf)), 'steps') }
      : null;
  return { ...known, stopped, stepsOnly };
}

export function stoppedNotice({ stopped, stepsOnly }: WalkingOverview): string | null {
  if (!stopped) return null;
  const then =
    stepsOnly && stopped.status === 'noData'
      ? 'There was no steps warning then.'
      : `The status then was ${STATUS_LABELS[stopped.status]}.`;
  return `No ${lowerFirst(MEASURES[stopped.metric].label)} data since ${formatDay(stopped.lastDay)}. ${then}`;
}
