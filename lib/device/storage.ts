import type { Source } from '@/lib/backup/format';
import { saysDamaged } from '@/lib/db/damage';
import type { Database } from '@/lib/db/database';
import { openDatabase, type OpenOptions, UnreadableDatabase, versionOf } from '@/lib/db/open';
import { connect, copyDatabase, deleteDatabase, serializeDatabase } from './connections';
import { databaseBytes, listDatabases, placeOf } from './databaseFiles';
import { BOOK_FILE, INCOMING_FILE, type Place } from './databasePlaces';

// The book lives in one file. Any other is on its way in or out: the newest that holds something takes the
// book's place, and the rest become copies. Each step can be cut off and run again.

const isBookFile = ({ name, directory }: Place) =>
  name === BOOK_FILE && directory === placeOf(name).directory;

/** False for a file that was begun and never filled. One that cannot be read may hold anything. */
async function holdsSomething(place: Place): Promise<boolean> {
  const db = await connect(place);
  try {
    if ((await versionOf(db)) === 0) return false;
    return (await db.read((sql) => sql.first('SELECT 1 FROM app_state WHERE savedAt IS NOT NULL'))) !== null;
  } catch (error) {
    if (error instanceof UnreadableDatabase || saysDamaged(error)) return true;
    throw error;
  }
}

async function filled(places: readonly Place[]): Promise<Place[]> {
  const kept: Place[] = [];
  for (const place of places) if (await holdsSomething(place)) kept.push(place);
  return kept;
}

async function bytesOf(place: Place): Promise<Source> {
  const source = await databaseBytes(place);
  if (source) return source;
  const bytes = await serializeDatabase(place);
  return {
    size: bytes.length,
    async *chunks() {
      yield bytes;
    },
  };
}

interface StorageOptions extends OpenOptions {
  setAside: (file: Source) => Promise<void>;
}

async function settleFiles(places: readonly Place[], setAside: StorageOptions['setAside']): Promise<void> {
  const inUse = await filled(places);
  const newest = inUse.at(-1);
  // Throws while the file is damaged or too new, so that it stays where it is.
  if (newest) await versionOf(await connect(newest));

  for (const place of places.filter((other) => other !== newest)) {
    try {
      if (inUse.includes(place)) await setAside(await bytesOf(place));
      if (newest || !isBookFile(place)) await deleteDatabase(place);
    } catch (error) {
      // Any other file can stay where it is for now.
      if (isBookFile(place)) throw error;
    }
  }
  if (!newest || isBookFile(newest)) return;
  await copyDatabase(newest, placeOf(BOOK_FILE));
  if (!(await holdsSomething(placeOf(BOOK_FILE)))) throw new Error('The book was not moved');
  await deleteDatabase(newest);
}

export async function openStorage({ setAside, ...options }: StorageOptions): Promise<Database> {
  const places = await listDatabases();
  if (!places.every(isBookFile)) await settleFiles(places, setAside);
  return openDatabase(await connect(placeOf(BOOK_FILE)), options);
}

/** The file that would not open. */
export async function troubledFile() {
  const place = (await filled(await listDatabases())).at(-1) ?? placeOf(BOOK_FILE);
  return { name: place.name, db: await connect(place), bytes: () => bytesOf(place) };
}

/** Builds a book beside the file in use, which is not touched. The next `openStorage` puts it in place. */
export async function buildIncoming(fill: (db: Database) => Promise<void>): Promise<void> {
  const place = placeOf(INCOMING_FILE);
  await deleteDatabase(place);
  try {
    await fill(await openDatabase(await connect(place), { beforeMigrating: async () => undefined }));
  } catch (error) {
    // If this fails too, the next launch removes the file, as one that was never filled.
    await deleteDatabase(place).catch(() => undefined);
    throw error;
  }
}
