import type { Source } from '@/lib/backup/format';
import { auditBackup } from '@/lib/backup/audit';
import { salvageBackup } from '@/lib/backup/reader';
import { textOf } from '@/lib/backup/source';
import type { Content, StoredFile } from '@/lib/device/ports';
import type { OnProgress, Pause } from '@/lib/pace';
import { keepRefusal } from '@/lib/rules/refusal';
import type { Phone } from './app';

/** Writes a draft for `finish` to check and move. One that is not moved is removed, so no half file stays. */
export async function withDraft<Result>(
  { files, newId }: Phone,
  content: Content,
  finish: (draft: StoredFile) => Promise<Result>,
): Promise<Result> {
  const draft: StoredFile = { folder: 'drafts', name: newId() };
  try {
    await files.write(draft, content);
    return await finish(draft);
  } finally {
    await files.remove(draft).catch(() => undefined);
  }
}

export const writeWhole = (app: Phone, file: StoredFile, content: Content) =>
  withDraft(app, content, (draft) => app.files.move(draft, file));

export class UnreadableFile extends Error {}

function asUnreadable(error: unknown): never {
  const refusal = keepRefusal(error);
  const isSound = refusal.code === 'backupTooLarge' || refusal.code === 'backupNewer';
  // The other refusals tell the user to pick another file, and this one was not picked.
  throw isSound ? refusal : new UnreadableFile(`The file did not read back: ${refusal.code}`);
}

/** Reads a backup that the app wrote into a book, with the same checks as Restore. */
export const readBack = async ({ files }: Phone, file: StoredFile, onProgress?: OnProgress) =>
  salvageBackup(textOf(await files.open(file), onProgress)).catch(asUnreadable);

/** The same checks, where the book itself is not needed. */
export const auditFile = async (
  { files }: Phone,
  file: StoredFile,
  { pause, onProgress }: { pause?: Pause; onProgress?: OnProgress } = {},
) => auditBackup(textOf(await files.open(file), onProgress), pause).catch(asUnreadable);

/** What a killed app was writing. */
export async function clearDrafts({ files }: Phone): Promise<void> {
  for (const draft of await files.list('drafts')) await files.remove(draft);
}

export async function bytesOf(source: Source, onProgress: OnProgress): Promise<Uint8Array> {
  const bytes = new Uint8Array(source.size);
  let offset = 0;
  for await (const chunk of source.chunks()) {
    bytes.set(chunk, offset);
    onProgress((offset += chunk.length) / source.size);
  }
  return bytes;
}
