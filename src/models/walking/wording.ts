import { MEASURES } from '@/constants/walking';

import { type Day, formatDayMonth } from '../day';
import type { Alert, Change } from './records';
import { LONGEST_RUN } from './rules';
import { formatDifference, formatNumber, formatValue, type Units } from './units';

/** In the past tense, with its date, once the change is older than `asOf`. */
export function describeChange(
  { metric, rule, day, days, value, usual }: Change,
  units: Units,
  asOf: Day = day,
): string {
  const { label } = MEASURES[metric];
  const plural = metric === 'steps';
  const difference = `${formatDifference(metric, value, usual)} your usual`;
  const figures = `(${formatValue(metric, value, units)}, usual ${formatNumber(metric, usual, units)})`;
  const past = day < asOf;
  const until = past ? ` up to ${formatDayMonth(day)}` : '';

  if (metric === 'steadiness')
    return `${label} was ${difference} on ${formatDayMonth(day)} ${figures}.`;
  if (rule === 'drift' || rule === 'better')
    return `${label} averaged ${difference} over ${days} days${until} ${figures}.`;
  const verb = past ? (plural ? 'were' : 'was') : plural ? 'have been' : 'has been';
  if (days <= 3) return `${label} ${verb} ${difference} for ${days} days${until} ${figures}.`;
  const length = days >= LONGEST_RUN ? 'at least 4 weeks' : `${days} days`;
  return `${label} ${verb} worse than usual for ${length}${until}, lately ${difference} ${figures}.`;
}

export function alertTitle({ metric, direction }: Pick<Alert, 'metric' | 'direction'>): string {
  if (direction === 'better') return 'You are walking faster';
  return `${MEASURES[metric].label} ${metric === 'steps' ? 'have' : 'has'} changed`;
}

export function alertMessage(
  { direction, changes }: Pick<Alert, 'direction' | 'changes'>,
  units: Units,
  asOf?: Day,
): string {
  const advice =
    direction === 'worse'
      ? 'Please contact your clinician to talk about this change.'
      : 'If this is your new usual, you can reset your baseline.';
  return [...changes.map((change) => describeChange(change, units, asOf)), advice].join(' ');
}
