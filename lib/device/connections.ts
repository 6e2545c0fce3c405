import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { type Database, queued } from '@/lib/db/database';
import type { Place } from './databasePlaces';
import type { WithDatabaseFile } from './ports';
import { preparedConnection } from './preparedConnection';

interface Opened {
  native: SQLiteDatabase;
  db: Database;
}

// Android hands a second open the first one's connection, and closes it when either is collected.
const OWN_CONNECTION = { useNewConnection: true };

/** One connection and one queue for each file, for the life of the process: the screens can be mounted again. */
const opened = new Map<string, Promise<Opened>>();

const keyOf = ({ directory, name }: Place) => `${directory}/${name}`;

const wrap = (native: SQLiteDatabase): Opened => ({ native, db: queued(preparedConnection(native)) });

const close = ({ db, native }: Opened) => db.read(() => native.closeAsync());

function open(place: Place): Promise<Opened> {
  const key = keyOf(place);
  const opening =
    opened.get(key) ?? openDatabaseAsync(place.name, OWN_CONNECTION, place.directory).then(wrap);
  opened.set(key, opening);
  opening.catch(() => opened.delete(key));
  return opening;
}

/** Makes an empty file if there is none. */
export const connect = async (place: Place) => (await open(place)).db;

export async function deleteDatabase(place: Place): Promise<void> {
  await close(await open(place));
  opened.delete(keyOf(place));
  await deleteDatabaseAsync(place.name, place.directory);
}

/** Page for page, in one transaction. */
export async function copyDatabase(from: Place, to: Place): Promise<void> {
  await backupDatabaseAsync({
    sourceDatabase: (await open(from)).native,
    destDatabase: (await open(to)).native,
  });
}

export const serializeDatabase = async (place: Place) => (await open(place)).native.serializeAsync();

export const withDatabaseFile: WithDatabaseFile = async (bytes, work) => {
  const inMemory = wrap(await deserializeDatabaseAsync(bytes, OWN_CONNECTION));
  try {
    return await work(inMemory.db);
  } finally {
    await close(inMemory);
  }
};
