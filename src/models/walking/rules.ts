import { atLeast } from './metrics';
import type { Change } from './records';
import { hasValue, type Series, windowMean } from './series';
import type { Track } from './track';

function change(
  track: Track,
  rule: Change['rule'],
  day: number,
  days: number,
  value: number,
): Change {
  return { metric: track.metric, rule, day: track.dateOf(day), days, value, usual: track.usual };
}

/** Whether `test` passes on `count` calendar days running, all of them after the freeze. */
function running(
  track: Track,
  day: number,
  count: number,
  test: (day: number) => boolean,
): boolean {
  if (day - count + 1 < track.rulesFrom) return false;
  for (let back = 0; back < count; back++) if (!test(day - back)) return false;
  return true;
}

/** Three values in a row, within 14 days, each at least 2 alert sd worse. One for steadiness. */
function sudden(track: Track, day: number): Change | null {
  const { series, valueDays, rulesFrom } = track;
  if (!atLeast(track.worseBy(series[day]!), 2)) return null;
  const isLow = (at: number): boolean =>
    at >= 0 && valueDays[at]! >= rulesFrom && atLeast(track.worseBy(series[valueDays[at]!]!), 2);

  let first = valueDays.length - (track.metric === 'steadiness' ? 1 : 3);
  for (let at = first; at < valueDays.length; at++) if (!isLow(at)) return null;
  if (day - valueDays[first]! > 13) return null;

  // For the wording only: how long it has lasted, up to four weeks.
  while (isLow(first - 1) && day - valueDays[first - 1]! < LONGEST_RUN) first--;
  return change(track, 'sudden', day, day - valueDays[first]! + 1, track.latest());
}

export const LONGEST_RUN = 28;

/** Speed's week at least 12% and 1 alert sd from usual: slower for `way` 1, faster for −1. */
function speedShift(track: Track, day: number, way: 1 | -1, daysRunning: number): Change | null {
  const shifted = (on: number): boolean => {
    const week = windowMean(track.series, on, 7, 4);
    return atLeast(way * (1 - week / track.usual), 0.12) && atLeast(way * track.worseBy(week), 1);
  };
  if (!running(track, day, daysRunning, shifted)) return null;
  return change(track, way === 1 ? 'drift' : 'better', day, 7, track.week);
}

/** People with stenosis often walk less, not slower. */
function stepsDrift(track: Track, day: number, speed: Series): Change | null {
  const fortnight = (on: number): number => windowMean(track.series, on, 14, 7);
  const low = (on: number): boolean =>
    atLeast(hasValue(speed, on, 14) ? 0.5 : 0.6, fortnight(on) / track.usual);
  return running(track, day, 3, low) ? change(track, 'drift', day, 14, fortnight(day)) : null;
}

function stoppedWalking(track: Track, day: number, speed: Series): Change | null {
  const still = (on: number): boolean =>
    atLeast(0.15, track.series[on]! / track.usual) && !hasValue(speed, on, 1);
  return running(track, day, 3, still) ? change(track, 'stopped', day, 3, track.latest()) : null;
}

/** The first rule for the worse that holds for this measure on this day. */
export function worsening(track: Track, day: number, speed: Series): Change | null {
  if (day < track.rulesFrom) return null;
  const found = sudden(track, day);
  if (found) return found;
  if (track.metric === 'speed') return speedShift(track, day, 1, 3);
  if (track.metric === 'steps')
    return stoppedWalking(track, day, speed) ?? stepsDrift(track, day, speed);
  return null;
}

export function improvement(speed: Track, day: number): Change | null {
  return speedShift(speed, day, -1, 7);
}
