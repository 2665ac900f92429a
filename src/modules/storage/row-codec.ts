import type * as z from 'zod';

import { Problem } from '@/models/problem';

import type { SqlRow, SqlValue } from './driver';

export interface RowCodec<Row> {
  columns: string[];
  toValues(record: Row): SqlValue[];
  fromRow(row: SqlRow): Row;
}

function typeOf(field: z.ZodType): string {
  return field.def.type === 'nullable'
    ? typeOf((field as z.ZodNullable<z.ZodType>).unwrap())
    : field.def.type;
}

export function toSql(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

/** A column for each field; lists and maps are JSON. Records are validated in both directions. */
export function rowCodec<Row>(table: string, schema: z.ZodObject): RowCodec<Row> {
  const columns = Object.keys(schema.shape);
  const ofType = (...types: string[]): string[] =>
    columns.filter((column) => types.includes(typeOf(schema.shape[column])));
  const flags = ofType('boolean');
  const json = ofType('array', 'object', 'record');

  return {
    columns,
    toValues(record) {
      const { data, error } = schema.safeParse(record);
      if (error) throw new Problem(`That could not be saved. ${error.issues[0]?.message}`);
      return columns.map((column) => toSql(data[column]));
    },
    fromRow(row) {
      const record: Record<string, unknown> = row;
      try {
        for (const column of flags) record[column] = row[column] === 1;
        for (const column of json) record[column] = JSON.parse(String(row[column]));
        return schema.parse(record) as Row;
      } catch {
        throw new Problem(
          `A stored record (${table}) is damaged and cannot be read. It has been left untouched.`,
        );
      }
    },
  };
}
