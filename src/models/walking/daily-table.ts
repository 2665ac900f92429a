import Papa from 'papaparse';

import type { Day, Period } from '../day';
import { dayField } from '../fields';
import { Problem } from '../problem';
import { isPossible, type Metric, METRICS, type Reading } from './metrics';

export interface DailyTable {
  /** From its first row to its last. */
  period: Period;
  readings: Reading[];
}

const plain = (heading: string): string => heading.toLowerCase().replace(/\(.*\)|[^a-z]/g, '');
const isDayHeading = (cell: string): boolean => ['day', 'date'].includes(plain(cell));
const metricOf = (heading: string): Metric | undefined =>
  METRICS.find((metric) => plain(metric) === plain(heading));
const quoted = (cell: string): string => `“${cell.length > 30 ? `${cell.slice(0, 30)}…` : cell}”`;

const HEADER = new RegExp(
  `^(?=.*\\b(day|date)\\b)(?=.*\\b(${METRICS.map((metric) => metric.replace(/[A-Z]/, '.?$&')).join('|')})\\b).*[,;\\t|].*$`,
  'gim',
);
const MISSING = /^(|-|na|n\/a|nan|null)$/i;

/** Rows from the header on. A title above it would mislead the delimiter detection. */
function parseFromHeader(text: string): { rows: string[][]; headerRow: number } {
  for (const { index } of text.matchAll(HEADER)) {
    const [line = ''] = text.slice(index).split(/[\r\n]/, 1);
    const {
      data: [header = []],
      meta,
    } = Papa.parse<string[]>(line);
    if (!header.some(isDayHeading) || !header.some(metricOf)) continue;
    const headerRow = text.slice(0, index).split(/\r\n|\r|\n/).length;
    const {
      data,
      errors: [error],
    } = Papa.parse<string[]>(text.slice(index).replace(/\r\n?/g, '\n'), {
      delimiter: meta.delimiter,
    });
    if (error)
      throw new Problem(
        `Row ${headerRow + (error.row ?? 0)}: a quotation mark is not closed properly.`,
      );
    return { rows: data, headerRow };
  }
  throw new Problem(
    `No header row was found. It needs “day” and at least one of ${METRICS.join(', ')}, saved as CSV in UTF-8.`,
  );
}

function readDay(cell: string): Day {
  const [, year, month, date] =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[T ]00:00(?::00)?)?$/.exec(cell) ?? [];
  const day = `${year}-${month?.padStart(2, '0')}-${date?.padStart(2, '0')}`;
  if (dayField.safeParse(day).success) return day;
  if (cell === '') throw new Problem('the day is missing.');
  const cause = /^\d\d?[-/.]\d\d?[-/.]\d+$/.test(cell)
    ? 'is ambiguous: day or month could come first'
    : 'is not a date';
  throw new Problem(`the day ${quoted(cell)} ${cause}. Write it as YYYY-MM-DD.`);
}

function readNumber(cell: string, metric: Metric): number {
  // Steps are whole, so "6,500" and "6.500" can only be thousands.
  if (metric === 'steps' && /^[1-9]\d{0,2}([,.\s'’]\d{3})+$/.test(cell))
    return Number(cell.replace(/\D/g, ''));
  const text = cell.replace(',', '.').replace('−', '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(text))
    throw new Problem(`${metric} ${quoted(cell)} is not a number.`);
  return Number(text);
}

function readColumns(header: string[]): { dayColumn: number; columns: (Metric | undefined)[] } {
  const columns = header.map(metricOf);
  const names = header.map((cell, index) => (isDayHeading(cell) ? 'day' : columns[index]));
  const repeated = names.find((name, index) => name && names.indexOf(name) < index);
  if (repeated) throw new Problem(`there are two columns for ${repeated}.`);
  return { dayColumn: names.indexOf('day'), columns };
}

function atRow<Result>(row: number, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof Problem ? new Problem(`Row ${row}: ${error.message}`) : error;
  }
}

/** Reads the whole table or throws a Problem naming the row. Days after `today` are refused. */
export function readDailyTable(text: string, today?: Day): DailyTable {
  const {
    rows: [header = [], ...rows],
    headerRow,
  } = parseFromHeader(text);
  const { dayColumn, columns } = atRow(headerRow, () => readColumns(header));
  const rowOfDay = new Map<Day, number>();
  const readings: Reading[] = [];

  rows.forEach((rawCells, index) => {
    const row = headerRow + 1 + index;
    const cells = rawCells.map((cell) => cell.trim());
    if (cells.every((cell) => cell === '')) return;
    atRow(row, () => {
      if (cells.slice(header.length).some(Boolean)) {
        throw new Problem(
          'there are more cells than headings. With decimal commas, separate cells with semicolons.',
        );
      }
      const day = readDay(cells[dayColumn] ?? '');
      if (today && day > today) throw new Problem(`${day} is in the future.`);
      if (rowOfDay.has(day)) throw new Problem(`${day} is repeated from row ${rowOfDay.get(day)}.`);
      rowOfDay.set(day, row);
      columns.forEach((metric, column) => {
        const cell = cells[column] ?? '';
        if (!metric || MISSING.test(cell)) return;
        const value = readNumber(cell, metric);
        if (isPossible(metric, value)) readings.push({ metric, day, value });
      });
    });
  });

  const days = [...rowOfDay.keys()].sort();
  if (days.length === 0) throw new Problem('The table has a header but no days.');
  return { period: { from: days[0]!, to: days.at(-1)! }, readings };
}
