import { Problem } from '@/models/problem';

type Causes = [RegExp, string][];

const ANY_TIME: Causes = [
  [
    /disk is full|SQLITE_FULL|quota|no space/i,
    'This device’s storage is full, so nothing was saved. Free some space, then try again.',
  ],
  [
    /malformed|not a database/i,
    'The file that holds your records cannot be read. It has been left untouched.',
  ],
];

const BY_ACTIVITY = {
  opening: [[/^/, 'Your records could not be opened. They have been left untouched.']],
  reading: [
    [/^/, 'Your records could not be read just now. Nothing was changed. Please try again.'],
  ],
  writing: [
    // This is all that a browser says when it is out of room.
    [
      /disk I\/O error/i,
      'That could not be saved, most likely because this device’s storage is full. Your earlier records are unchanged. Free some space, then try again.',
    ],
    [/^/, 'That could not be saved. Your earlier records are unchanged. Please try again.'],
  ],
} satisfies Record<string, Causes>;

export type Activity = keyof typeof BY_ACTIVITY;

/** SQLite's own text stays out of the message: it may quote a record. */
export function storageProblem(cause: unknown, activity: Activity): Problem {
  if (cause instanceof Problem) return cause;
  const [, message] = [...ANY_TIME, ...BY_ACTIVITY[activity]].find(([pattern]) =>
    pattern.test(String(cause)),
  )!;
  return new Problem(message, { cause });
}
