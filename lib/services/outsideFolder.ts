import { getAppState, updateAppState } from '@/lib/db/singletons';
import { folderCopies } from '@/lib/db/tables';
import type { OutsideFolder } from '@/lib/device/ports';
import { datedName } from '@/lib/documents/fileNames';
import { Interrupted, type Pause } from '@/lib/pace';
import { copiesToDrop } from '@/lib/rules/copies';
import type { App } from './app';
import { type Copy, listCopies } from './copies';
import { auditFile, UnreadableFile } from './storedFiles';

/** Null turns it off. The files in a folder that is given up stay there. */
export function chooseFolder(app: App, folder: string | null): Promise<void> {
  return app.db.write(async (sql) => {
    if ((await getAppState(sql)).folder !== folder) await folderCopies.clear(sql);
    await updateAppState(sql, { folder, folderFailedAt: null });
  });
}

/** Gives the new file's address, once the file has been fetched from there and has read back whole. */
async function send(app: App, outside: OutsideFolder, folder: string, copy: Copy, pause: Pause) {
  const draft = { folder: 'drafts', name: datedName(app.now().toISOString(), 'json') } as const;
  let address: string | undefined;
  try {
    await app.files.copy(copy.file, draft);
    address = await outside.add(folder, draft);
    await outside.fetch(address, draft);
    if (!(await auditFile(app, draft, { pause })).isWhole) throw new UnreadableFile('It changed on the way');
    return address;
  } catch (error) {
    if (address) await outside.remove(address).catch(() => undefined);
    throw error;
  } finally {
    await app.files.remove(draft).catch(() => undefined);
  }
}

/** Puts the newest daily copy in the folder, and thins what this install put there. Says whether anything changed. */
export async function updateFolder(app: App, pause: Pause): Promise<boolean> {
  const { outside, db } = app;
  const state = await db.readAside(getAppState);
  const folder = outside?.fixed ?? state.folder;
  if (!outside || !folder) return false;
  const sent = await db.readAside(folderCopies.list);
  const copy = (await listCopies(app)).find(({ reason, state }) => reason === 'daily' && state === 'whole');
  const unsent = copy && copy.at !== sent[0]?.at ? copy : null;

  let added: typeof sent = [];
  let failed = false;
  try {
    failed = !(await outside.exists(folder));
    if (unsent && !failed)
      added = [{ id: await send(app, outside, folder, unsent, pause), at: unsent.at, size: unsent.size }];
  } catch (error) {
    if (error instanceof Interrupted) throw error;
    failed = true;
  }
  if (added.length === 0 && failed === (state.folderFailedAt !== null)) return false;

  // A file of the same name has just been replaced.
  const kept = [...added, ...sent.filter(({ id }) => id !== added[0]?.id)];
  const dropped = failed
    ? []
    : copiesToDrop(kept.map((file) => ({ ...file, reason: 'daily', state: 'whole' }) as const)).map(
        ({ id }) => id,
      );
  // The user may have deleted one already.
  for (const address of dropped) await outside.remove(address).catch(() => undefined);
  await db.write(
    async (sql) => {
      if ((await getAppState(sql)).folder !== state.folder) return;
      await folderCopies.remove(sql, [...dropped, ...added.map(({ id }) => id)]);
      await folderCopies.save(sql, added);
      await updateAppState(sql, { folderFailedAt: failed ? app.now().toISOString() : null });
    },
    // The Dashboard cares only about a change between working and failing.
    { quiet: failed === (state.folderFailedAt !== null) },
  );
  return true;
}
