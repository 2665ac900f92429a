import { least } from 'd3-array';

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
import { type Drawing, type Frame, linePath, type Mark } from './drawing';
import { type Axis, type Panel, plot, pointsOf } from './plot';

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

function axisOf(period: Period, { width, labelSize }: Frame): Axis {
  const left = labelSize * 2.7;
  const right = width - RIGHT;
  const first = dayNumber(period.from);
  const step = (right - left) / lengthOf(period);
  return { left, right, x: (day) => left + (day - first + 0.5) * step };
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
