import { daysAgo, entryOf, TODAY } from '@test/records';

import { LIGHT } from '@/constants/theme';

import { daysOf, lastDays } from '../day';
import { layOutBars } from './bar-chart';
import { describeChart, painPanel } from './panels';
import { paintSvg } from './svg';
import { dayAt, layOutTimeChart } from './time-chart';

const FRAME = { width: 326, labelSize: 13 };
const chartOf = (entries, days = 7) => ({
  period: lastDays(days, TODAY),
  panels: [painPanel(entries)],
  markers: [],
});
const painMarks = (chart, kind) =>
  layOutTimeChart(chart, FRAME, 100).marks.filter(
    (mark) => mark.ink === 'pain' && mark.kind === kind,
  );

test('gaps are gaps, and a real 0 is drawn', () => {
  const chart = chartOf([entryOf(daysAgo(6), 8), entryOf(daysAgo(1), 8), entryOf(TODAY, 0)]);
  expect(painMarks(chart, 'stroke')[0].path.replace(/[^ML]/g, '')).toBe('MML');
  expect(painMarks(chart, 'fill')[0].path.match(/M/g)).toHaveLength(3);
  expect(describeChart(chart)).toBe(
    'Chart, 31 Dec 2026 to 6 Jan 2027. Pain, 0–10: 3 values from 0 to 8, the last 0 on 6 Jan 2027.',
  );
});

test('a long period is drawn by week, and says so', () => {
  const chart = chartOf(
    daysOf(lastDays(364, TODAY)).map((day) => entryOf(day, 4)),
    364,
  );
  expect(painMarks(chart, 'stroke')[0].path.match(/[ML]/g)).toHaveLength(52);
  expect(layOutTimeChart(chart, FRAME, 100).marks[0].text).toBe('Pain, 0–10, weekly average');
});

test('a tap finds the day under it, within the period', () => {
  expect([0, 178, 326].map((x) => dayAt(chartOf([]), FRAME, x))).toEqual([
    daysAgo(6),
    daysAgo(3),
    TODAY,
  ]);
});

test('typed labels stay text in SVG', () => {
  const drawing = layOutBars(
    { bars: [{ label: '<img src=x> & "y"', value: 1 }], max: 1, ink: 'pain' },
    FRAME,
  );
  expect(paintSvg(drawing, LIGHT, 'px')).toContain('>&lt;img src=x&gt; &amp; &quot;y&quot;<');
});
