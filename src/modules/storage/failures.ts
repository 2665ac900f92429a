import { Problem } from '@/models/problem';

const CAUSES: [RegExp, string][] = [
  [
    /disk is full|SQLITE_FULL|quota|no space/i,
    'This device’s storage is full, so nothing was saved. Free some space, then try again.',
  ],
  [
    /malformed|not a database/i,
    'The file that holds your records cannot be read. It has been left untouched.',
  ],
];

/** SQLite's own text stays out of the message: it may quote a record. */
export function storageProblem(cause: unknown, fallback: string): Problem {
  if (cause instanceof Problem) return cause;
  return new Problem(CAUSES.find(([pattern]) => pattern.test(String(cause)))?.[1] ?? fallback, {
    cause,
  });
}

export const READ_FAILED =
  'Your records could not be read just now. Nothing was changed. Please try again.';
export const WRITE_FAILED =
  'That could not be saved. Your earlier records are unchanged. Please try again.';
