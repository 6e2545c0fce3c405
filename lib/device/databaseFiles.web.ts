import { databaseName } from './databaseNames';

const GENERATION_KEY = 'databaseGeneration';
// expo-sqlite keeps each database in a pool file, behind a header that starts with its path.
const POOL_HEADER_BYTES = 4096;
const RELOAD_GRACE_MS = 800;

export const currentGeneration = () => Number(localStorage.getItem(GENERATION_KEY) ?? 1);

export function startGeneration(generation: number): void {
  localStorage.setItem(GENERATION_KEY, String(generation));
}

export async function readDatabaseFile(generation: number): Promise<Uint8Array> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const name of pool.keys()) {
    const file = await (await pool.getFileHandle(name)).getFile();
    if ((await file.slice(0, POOL_HEADER_BYTES).text()).includes(`/${databaseName(generation)}\0`)) {
      return new Uint8Array(await file.slice(POOL_HEADER_BYTES).arrayBuffer());
    }
  }
  throw new Error('The database file is not in the pool');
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
