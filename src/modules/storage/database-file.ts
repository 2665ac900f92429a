import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { DatabaseFile } from './database-file.types';

export const databaseFile: DatabaseFile = {
  // A phone runs one copy of the app.
  claim: async () => undefined,
  async remove(fileName) {
    const file = new File(`file://${defaultDatabaseDirectory}`, fileName);
    if (file.exists) file.delete();
  },
};
