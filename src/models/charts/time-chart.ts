import { least, nice, ticks } from 'd3-array';

import {
  type Day,
  dayNumber,
  daysOf,
  formatDay,
  formatDayMonth,
  isWithin,
  lengthOf,
  type Period,
} from '../day';
import { textWidth, wrapText } from '../text-width';
import type { Range } from '../walking/age-norms';
import type { DailyValue } from '../walking/metrics';
import { grouped } from '../words';
import {
  boxPath,
  dotPath,
  type Drawing,
  type Frame,
  type Ink,
  linePath,
  type Mark,
  tenths,
} from './drawing';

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

export interface Marker {
  day: Day;
  letter: string;
  name: string;
}

/** Panels stacked on the same dates. */
export interface TimeChart {
  period: Period;
  panels: Panel[];
  markers: Marker[];
}

const LONGEST_DAILY = 190;
const RIGHT = 6;
const SNAP = 4;

interface Axis {
  left: number;
  right: number;
  x: (day: number) => number;
}

function axisOf(period: Period, { width, labelSize }: Frame): Axis {
  const left = labelSize * 2.7;
  const right = width - RIGHT;
  const first = dayNumber(period.from);
  const step = (right - left) / lengthOf(period);
  return { left, right, x: (day) => left + (day - first + 0.5) * step };
}

interface Point {
  day: number;
  value: number;
  /** Points in neighbouring slots are joined. */
  slot: number;
}

function pointsOf({ points, joinDays = 1 }: Panel, period: Period, weekly: boolean): Point[] {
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

function plot(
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

/** Letters that would collide move to the right; any that then run out of room keep only their line. */
function markerLetters(
  markers: Marker[],
  { x, right }: Axis,
  y: number,
  labelSize: number,
): Mark[] {
  let free = -Infinity;
  return markers.flatMap(({ day, letter }): Mark[] => {
    const own = x(dayNumber(day));
    const at = Math.max(own, free);
    if (at - own > labelSize * 2 || at > right + 1) return [];
    free = at + labelSize * 0.8;
    return [{ kind: 'label', ink: 'text', align: 'middle', x: at, y, text: letter }];
  });
}

function dateLabels(
  { from, to }: Period,
  { left, right }: Axis,
  y: number,
  labelSize: number,
): Mark[] {
  const label = (text: string, x: number, align: 'start' | 'middle' | 'end'): Mark => ({
    kind: 'label',
    ink: 'muted',
    align,
    x,
    y,
    text,
  });
  if (from === to) return [label(formatDay(to), (left + right) / 2, 'middle')];
  const fits = (room: number): boolean =>
    textWidth(`${formatDay(from)}    ${formatDay(to)}`, labelSize) <= room;
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  const short = (day: Day): string =>
    sameYear ? formatDayMonth(day) : formatDay(day).replace(/^\d+ /, '');
  const format = fits(right) ? formatDay : short;
  return [
    label(format(from), fits(right - left) ? left : 0, 'start'),
    label(format(to), right, 'end'),
  ];
}

export function markersShown({ markers, period }: TimeChart): Marker[] {
  return markers
    .filter(({ day }) => isWithin(day, period))
    .sort((a, b) => dayNumber(a.day) - dayNumber(b.day));
}

export function layOutTimeChart(chart: TimeChart, frame: Frame, panelHeight: number): Drawing {
  const { width, labelSize } = frame;
  const axis = axisOf(chart.period, frame);
  const markers = markersShown(chart);
  const isLong = lengthOf(chart.period) > LONGEST_DAILY;
  const marks: Mark[] = [];
  let y = 0;

  chart.panels.forEach((panel, index) => {
    const weekly = isLong && !panel.joinDays;
    for (const text of wrapText(
      weekly ? `${panel.title}, weekly average` : panel.title,
      labelSize * 1.08,
      width,
    )) {
      y += labelSize * 1.15;
      marks.push({ kind: 'label', ink: 'text', align: 'start', x: 0, y, text });
    }
    if (index === 0 && markers.length > 0) {
      y += labelSize * 1.1;
      marks.push(...markerLetters(markers, axis, y, labelSize));
      y += labelSize * 0.3;
    } else y += labelSize * 0.8;

    marks.push(
      ...plot(panel, pointsOf(panel, chart.period, weekly), axis, y, panelHeight, labelSize),
    );
    const uprights = markers
      .map(({ day }) => axis.x(dayNumber(day)))
      .map((x) => linePath(x, y, x, y + panelHeight));
    if (uprights.length > 0)
      marks.push({
        kind: 'stroke',
        ink: 'text',
        width: 0.9,
        dash: [4, 3],
        path: uprights.join(''),
      });
    y += panelHeight + labelSize * 0.45;
  });

  y += labelSize;
  marks.push(...dateLabels(chart.period, axis, y, labelSize));
  return { width, height: Math.ceil(y + labelSize * 0.35), labelSize, marks };
}

/** The day under a tap. Where days are narrower than a finger, a close day with a value wins. */
export function dayAt({ period, panels }: TimeChart, frame: Frame, x: number): Day {
  const axis = axisOf(period, frame);
  const distance = (day: Day): number => Math.abs(axis.x(dayNumber(day)) - x);
  const withValue = least(panels[0]?.points ?? [], ({ day }) => distance(day))?.day;
  return withValue && distance(withValue) <= SNAP ? withValue : least(daysOf(period), distance)!;
}
