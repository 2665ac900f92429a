import type { Store } from '@/models/store';

import { databaseFile } from './database-file';
import { openExpoDriver } from './expo-driver';
import { openStore } from './open-store';

const FILE_NAME = 'spine.db';

export interface Databases {
  openRecords(): Promise<Store>;
  /** A separate database that lives in memory, for sample data. */
  openScratch(): Promise<Store>;
  /** Close the store first. */
  eraseRecords(): Promise<void>;
}

export const databases: Databases = {
  async openRecords() {
    await databaseFile.claim();
    return openStore(await openExpoDriver(FILE_NAME));
  },
  openScratch: async () => openStore(await openExpoDriver(':memory:')),
  async eraseRecords() {
    for (const suffix of ['', '-journal', '-wal', '-shm'])
      await databaseFile.remove(FILE_NAME + suffix);
  },
};
