import { nice, ticks } from 'd3-array';

import { dayNumber, isWithin, type Period } from '../day';
import type { Range } from '../walking/age-norms';
import type { DailyValue } from '../walking/metrics';
import { grouped } from '../words';
import { boxPath, dotPath, type Ink, linePath, type Mark, tenths } from './drawing';

export interface Panel {
  /** Names the unit. */
  title: string;
  /** Oldest first. */
  points: DailyValue[];
  ink: Ink;
  /** Otherwise fitted to the data. */
  domain?: [number, number];
  /** Shaded: the baseline. */
  band?: Range;
  /** Dotted: the age norm. */
  norm?: Range;
  /** Points further apart than this are not joined. One day unless given. */
  joinDays?: number;
}

export interface Axis {
  left: number;
  right: number;
  x: (day: number) => number;
}

interface Point {
  day: number;
  value: number;
  /** Points in neighbouring slots are joined. */
  slot: number;
}

export function pointsOf(
  { points, joinDays = 1 }: Panel,
  period: Period,
  weekly: boolean,
): Point[] {
  const daily = points
    .filter(({ day }) => isWithin(day, period))
    .map(({ day, value }) => ({ day: dayNumber(day), value }));
  if (!weekly) return daily.map((point) => ({ ...point, slot: point.day / joinDays }));

  const last = dayNumber(period.to);
  const weeks = new Map<number, { days: number; values: number; count: number }>();
  for (const { day, value } of daily) {
    const slot = -Math.floor((last - day) / 7);
    const { days = 0, values = 0, count = 0 } = weeks.get(slot) ?? {};
    weeks.set(slot, { days: days + day, values: values + value, count: count + 1 });
  }
  return Array.from(weeks, ([slot, { days, values, count }]) => ({
    slot,
    day: days / count,
    value: values / count,
  }));
}

function domainOf({ domain, band, norm }: Panel, points: Point[]): [number, number] {
  if (domain) return domain;
  const values = [
    ...points.map(({ value }) => value),
    ...[band, norm].flatMap((range) => (range ? [range.low, range.high] : [])),
  ];
  if (values.length === 0) return [0, 1];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, (high * 0.1 || 1) - (high - low)) / 2;
  return nice(Math.max(0, low - margin), high + margin, 3);
}

const tickLabel = (value: number): string =>
  value >= 1000 && value % 100 === 0
    ? `${value / 1000}k`
    : value >= 1000
      ? grouped(value)
      : String(value);

/** One panel: its band, grid, line and dots. */
export function plot(
  panel: Panel,
  points: Point[],
  { left, right, x }: Axis,
  top: number,
  height: number,
  labelSize: number,
): Mark[] {
  const [low, high] = domainOf(panel, points);
  const y = (value: number): number =>
    top + height * (1 - (Math.max(low, value) - low) / (high - low));
  const across = (value: number): string => linePath(left, y(value), right, y(value));
  const { band, norm, ink } = panel;
  const marks: Mark[] = [];

  if (band)
    marks.push({
      kind: 'fill',
      ink: 'accentSoft',
      path: boxPath(left, y(band.high), right - left, y(band.low) - y(band.high)),
    });
  const fine = ticks(low, high, 3);
  const levels = panel.domain
    ? [low, (low + high) / 2, high]
    : fine.length * labelSize > height
      ? [low, high]
      : fine;
  marks.push({ kind: 'stroke', ink: 'line', width: 0.75, path: levels.map(across).join('') });
  for (const level of levels) {
    marks.push({
      kind: 'label',
      ink: 'muted',
      align: 'end',
      x: left - 5,
      y: y(level) + labelSize * 0.35,
      text: tickLabel(level),
    });
  }
  if (norm)
    marks.push({
      kind: 'stroke',
      ink: 'muted',
      width: 1.25,
      dash: [1.5, 3],
      path: across(norm.low) + across(norm.high),
    });

  const joins = points.map(
    (point, index) => index > 0 && point.slot - points[index - 1]!.slot <= 1 + 1e-9,
  );
  const crowded = points.length * 7 > right - left;
  const dots = points.filter((_, index) => !crowded || !(joins[index] || joins[index + 1]));
  const line = points.map(
    ({ day, value }, index) => `${joins[index] ? 'L' : 'M'}${tenths(x(day))} ${tenths(y(value))}`,
  );
  if (joins.includes(true))
    marks.push({ kind: 'stroke', ink, width: crowded ? 1.4 : 1.8, path: line.join('') });
  if (dots.length > 0)
    marks.push({
      kind: 'fill',
      ink,
      path: dots.map(({ day, value }) => dotPath(x(day), y(value), crowded ? 1.5 : 2.5)).join(''),
    });
  return marks;
}
