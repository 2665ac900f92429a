import { MEASURES, STATUS_LABELS, WALKING_ONLY } from '@/constants/walking';

import { type Average, averageOf } from '../average';
import { type Day, daysBetween, formatDay, isWithin, lastDays, type Period } from '../day';
import type { Tables } from '../store';
import { lowerFirst } from '../words';
import { baselineOn, baselineSize, isFrozen, isUsable } from './baseline';
import { type Metric, METRICS } from './metrics';
import type { Baseline, BaselineReset, GaitSample, WalkingScore, WalkingStatus } from './records';
import { MEASURES_FOR_SCORE } from './score';
import { formatDifference, formatNumber, formatValue, type Units } from './units';
import { describeChange } from './wording';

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

export interface Headline {
  status: WalkingStatus | 'stepsOnly';
  label: string;
  reasons: string[];
}

const headline = (status: WalkingStatus, ...reasons: string[]): Headline => ({
  status,
  label: STATUS_LABELS[status],
  reasons,
});

/** Progress follows the last measure that is still needed. */
function building(overview: WalkingOverview, measuresNeeded: number): Headline {
  const { usable } = baselineSize('speed');
  const days = METRICS.filter((metric) => metric !== 'steadiness')
    .map((metric) => baselineOn(overview.asOf, metric, overview)?.daysUsed ?? 0)
    .sort((a, b) => b - a)[measuresNeeded - 1]!;
  return headline(
    'building',
    `${Math.min(days, usable)} of ${usable} days. Carry your phone when you walk, so the app can learn your usual.`,
  );
}

function stepsHeadline(overview: WalkingOverview, week: RecentAverage | null): Headline {
  const usual = usualOf(overview, 'steps');
  if (!usual) return building(overview, 1);
  if (!week?.isWeek)
    return headline(
      'noData',
      'The last week has too few days of steps to compare with your usual.',
    );
  const { mean, period } = week;
  const comparison = `${formatDifference('steps', mean, usual.mean)} your usual ${formatNumber('steps', usual.mean, 'metric')}`;
  const reasons = [
    `You averaged ${formatValue('steps', mean, 'metric')} a day in the week to ${formatDay(period.to)}, ${comparison}.`,
  ];
  if (!isFrozen(usual))
    reasons.push(`Alerts begin after ${baselineSize('steps').frozen} days of steps.`);
  return { status: 'stepsOnly', label: 'Steps only', reasons: [...reasons, WALKING_ONLY] };
}

/** The status and its reason. Null when there has never been any data. */
export function headlineOf(overview: WalkingOverview, units: Units): Headline | null {
  const { score, stepsOnly } = overview;
  const lastDay = lastDataDay(overview);
  if (!lastDay) return null;

  if (score?.status === 'watch' || score?.status === 'changed') {
    if (score.changes.length > 0) {
      return headline(
        score.status,
        ...score.changes.map((change) => describeChange(change, units, score.day)),
      );
    }
    const worst = [...METRICS].sort(
      (a, b) => (score.metricZ[a] ?? 0) - (score.metricZ[b] ?? 0),
    )[0]!;
    return headline(
      score.status,
      `The last 7 days were worse than your usual, most of all in ${lowerFirst(MEASURES[worst].label)}.`,
    );
  }
  if (daysBetween(lastDay, overview.asOf) > 7)
    return headline('noData', `The last walking data is from ${formatDay(lastDay)}.`);
  if (stepsOnly) return stepsHeadline(overview, stepsOnly.week);

  const resetSince =
    score !== null && overview.resets.some(({ day }) => day > score.day && day <= overview.asOf);
  const restarting =
    resetSince && METRICS.filter((metric) => usualOf(overview, metric)).length < MEASURES_FOR_SCORE;
  if (!score || score.status === 'building' || restarting)
    return building(overview, MEASURES_FOR_SCORE);
  if (score.status === 'stable')
    return headline('stable', 'No lasting change shows in the last 7 days.', WALKING_ONLY);
  return headline(
    'noData',
    `A score needs ${MEASURES_FOR_SCORE} measures, each on at least 3 of the last 7 days. Measures that do arrive are still checked.`,
  );
}
