import { isRunningInExpoGo } from 'expo';
import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { Source } from '@/lib/backup/format';
import { BOOK_FILE, INCOMING_FILE, type Place, releasedAmong } from './databasePlaces';
import { home, sourceOf } from './files';

export const placeOf = (name: string): Place => ({ name, directory: home().uri });

// expo-sqlite gives a plain path, and File wants a URI.
const releasedFolder = () => `file://${encodeURI(defaultDatabaseDirectory)}`;

const fileOf = ({ name, directory }: Place) => new File(directory ?? releasedFolder(), name);

/** The database files that may exist, in the order in which they were begun. */
export async function listDatabases(): Promise<Place[]> {
  // Expo Go on Android shows expo-sqlite's own folder to SQLite alone, so there only opening the file can tell.
  const folder = new Directory(releasedFolder());
  const names = folder.exists
    ? folder.list().map(({ name }) => name)
    : isRunningInExpoGo()
      ? [BOOK_FILE]
      : [];
  return [
    ...releasedAmong(names).map((name) => ({ name })),
    ...[BOOK_FILE, INCOMING_FILE].map(placeOf).filter((place) => fileOf(place).exists),
  ];
}

/** Null when the file cannot be reached. */
export async function databaseBytes(place: Place): Promise<Source | null> {
  const file = fileOf(place);
  return file.exists ? sourceOf(file) : null;
}

/** A phone runs one copy of the app, so there is never anything to wait for. */
export async function claimDatabase(_onWaiting: () => void): Promise<void> {}
