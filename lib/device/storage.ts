import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '@/lib/db/database';
import { openDatabase } from '@/lib/db/open';
import { currentGeneration, readDatabaseFile, startGeneration } from './databaseFiles';
import { databaseName, SAFETY_COPY } from './databaseNames';
import { files } from './files';
import { preparedConnection } from './preparedConnection';

export async function openStorage(): Promise<Database> {
  const connection = await openDatabaseAsync(databaseName(currentGeneration()));
  return openDatabase(preparedConnection(connection), {
    async makeSafetyCopy() {
      const copy = await openDatabaseAsync(SAFETY_COPY);
      try {
        await backupDatabaseAsync({ sourceDatabase: connection, destDatabase: copy });
      } finally {
        await copy.closeAsync();
      }
    },
  });
}

/** Leaves the unreadable file as it is and opens an empty database beside it. */
export function openFreshStorage(): Promise<Database> {
  startGeneration(currentGeneration() + 1);
  return openStorage();
}

export async function shareDatabaseFile(): Promise<void> {
  const generation = currentGeneration();
  const copy = { folder: 'documents', name: databaseName(generation) } as const;
  await files.write(copy, [await readDatabaseFile(generation)]);
  await files.share(copy);
}
