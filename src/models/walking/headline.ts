import { MEASURES, STATUS_LABELS, WALKING_ONLY } from '@/constants/walking';

import { daysBetween, formatDay } from '../day';
import { lowerFirst } from '../words';
import { baselineOn, baselineSize, isFrozen } from './baseline';
import { METRICS } from './metrics';
import { lastDataDay, type RecentAverage, usualOf, type WalkingOverview } from './overview';
import type { WalkingStatus } from './records';
import { MEASURES_FOR_SCORE } from './score';
import { formatDifference, formatNumber, formatValue, type Units } from './units';
import { describeChange } from './wording';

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
