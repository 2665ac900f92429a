import { deleteDatabaseAsync } from 'expo-sqlite';

import { Problem } from '@/models/problem';

import type { DatabaseFile } from './database-file.types';

/** Long enough for a reloading page to let go. */
const WAIT_MS = 1500;

let claimed = false;

export const databaseFile: DatabaseFile = {
  async claim() {
    if (claimed) return;
    if (!window.isSecureContext)
      throw new Problem('A browser can store your records only at an https or localhost address.');
    await new Promise<void>((resolve, reject) => {
      const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
      navigator.locks
        .request('spine-database', { signal: AbortSignal.timeout(WAIT_MS) }, holdUntilClosed)
        .catch(() =>
          reject(
            new Problem('The app is already open in another tab. Close that tab, then try again.'),
          ),
        );
    });
    claimed = true;
    void navigator.storage.persist();
  },
  remove: (fileName) => deleteDatabaseAsync(fileName),
};
