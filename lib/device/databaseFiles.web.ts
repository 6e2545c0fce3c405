import type { Source } from '@/lib/backup/format';
import { INCOMING_FILE, type Place, releasedAmong } from './databasePlaces';
import { sourceOf } from './files.web';

// expo-sqlite keeps each database in a pool file, behind a header that starts with its path.
const POOL_HEADER_BYTES = 4096;
const RELOAD_GRACE_MS = 800;

export const placeOf = (name: string): Place => ({ name });

async function readPool(): Promise<Map<string, Blob>> {
  const pool = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('expo-sqlite', { create: true });
  const slots: string[] = [];
  for await (const slot of pool.keys()) slots.push(slot);
  // Side by side, because every launch waits for this.
  const named = slots.map(async (slot): Promise<[string, Blob][]> => {
    const file = await (await pool.getFileHandle(slot)).getFile();
    const [, name] = /^\/([^\0]+)\0/.exec(await file.slice(0, 512).text()) ?? [];
    return name ? [[name, file.slice(POOL_HEADER_BYTES)]] : [];
  });
  return new Map((await Promise.all(named)).flat());
}

/** The database files that exist, in the order in which they were begun. */
export async function listDatabases(): Promise<Place[]> {
  const names = [...(await readPool()).keys()];
  return [...releasedAmong(names), ...names.filter((name) => name === INCOMING_FILE)].map(placeOf);
}

export async function databaseBytes({ name }: Place): Promise<Source | null> {
  const file = (await readPool()).get(name);
  return file ? sourceOf(file) : null;
}

let claim: Promise<void> | undefined;

/** Only one tab can open the database. This waits for any other to close, then holds it until this one does. */
export function claimDatabase(onWaiting: () => void): Promise<void> {
  claim ??= new Promise((claimed, failed) => {
    const notice = setTimeout(onWaiting, RELOAD_GRACE_MS);
    navigator.locks
      .request('database', () => {
        clearTimeout(notice);
        claimed();
        return new Promise(() => undefined);
      })
      .catch(failed);
  });
  return claim;
}
