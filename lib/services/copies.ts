import type { Source } from '@/lib/backup/format';
import { storedBookText, within } from '@/lib/db/asBackup';
import { countBook } from '@/lib/db/book';
import type { Sql } from '@/lib/db/database';
import { charges } from '@/lib/db/tables';
import type { Content, StoredFile } from '@/lib/device/ports';
import type { OnProgress, Pause } from '@/lib/pace';
import {
  copiesToDrop,
  type CopyLabel,
  copyName,
  type CopyReason,
  labelOf,
  MANY_CHARGES,
} from '@/lib/rules/copies';
import type { Phone } from './app';
import { auditFile, UnreadableFile, withDraft } from './storedFiles';

export interface Copy extends CopyLabel {
  file: StoredFile;
  size: number;
}

// With fewer charges, a copy is written and read back before a progress card could be read.
const LARGE_BOOK = 2000;

/** Newest first. */
export async function listCopies({ files }: Phone): Promise<Copy[]> {
  const copies = (await files.list('copies')).flatMap(({ size, ...file }) => {
    const label = labelOf(file.name);
    return label ? [{ ...label, file, size }] : [];
  });
  return copies.sort((a, b) => b.number - a.number);
}

const moveTo = ({ files }: Phone, file: StoredFile, label: CopyLabel) =>
  files.move(file, { folder: 'copies', name: copyName(label) });

export const relabel = (phone: Phone, copy: Copy, changes: Partial<CopyLabel>) =>
  moveTo(phone, copy.file, { ...copy, ...changes });

type Verdict = Pick<CopyLabel, 'state' | 'counts'>;

export async function verdictOn(...file: Parameters<typeof auditFile>): Promise<Verdict> {
  const { isWhole, counts } = await auditFile(...file);
  return { state: isWhole ? 'whole' : 'flawed', counts };
}

/** Writes a copy, which gets its name only once `judge` has passed it. */
export function addCopy(
  phone: Phone,
  label: Pick<CopyLabel, 'at' | 'reason'>,
  content: Content,
  judge: (draft: StoredFile) => Promise<Verdict>,
): Promise<void> {
  return withDraft(phone, content, async (draft) => {
    const verdict = await judge(draft);
    const [newest] = await listCopies(phone);
    await moveTo(phone, draft, { ...label, ...verdict, number: (newest?.number ?? 0) + 1 });
  });
}

/**
 * Copies the book inside the transaction that is about to change it, and gives the copy's date. It is read back
 * at once, unless that would keep the user waiting for a change to part of the book: then `tidyCopies` does it.
 */
export async function copyBefore(
  phone: Phone,
  sql: Sql,
  reason: CopyReason,
  date = phone.now(),
): Promise<string> {
  const chargeCount = await charges.count(sql);
  // "Undo restore" finds its copy by date, so no two may share one.
  const taken = new Set((await listCopies(phone)).map((copy) => Date.parse(copy.at)));
  let instant = date.getTime();
  while (taken.has(instant)) instant += 1;
  const at = new Date(instant).toISOString();

  const isLarge = chargeCount >= LARGE_BOOK;
  const canWait = isLarge && ['delete', 'bulk', 'import', 'clock'].includes(reason);
  const take = (onProgress?: OnProgress) =>
    addCopy(
      phone,
      { at, reason },
      storedBookText(within(sql), { exportedAt: at, chargeCount, onProgress }),
      async (draft) =>
        canWait
          ? { state: 'unchecked', counts: await countBook(sql) }
          : verdictOn(phone, draft, { onProgress }),
    );
  await (isLarge ? phone.showProgress('copying', take) : take());
  return at;
}

/** A toast's Undo lasts only seconds, so a change to many charges at once gets a copy. */
export async function copyIfMany(phone: Phone, sql: Sql, chargeCount: number): Promise<void> {
  if (chargeCount >= MANY_CHARGES) await copyBefore(phone, sql, 'bulk');
}

/** Keeps a database file that is being replaced, byte for byte. */
export function copyDatabaseFile(phone: Phone, source: Source): Promise<void> {
  const label = { at: phone.now().toISOString(), reason: 'oldFile' } as const;
  return addCopy(phone, label, source.chunks(), async (draft) => {
    if ((await phone.files.open(draft)).size !== source.size)
      throw new UnreadableFile('The file was cut short');
    return { state: 'raw', counts: { clients: 0, charges: 0, payments: 0 } };
  });
}

/** Reads back every copy that has not been, and only then drops older ones. Says whether anything changed. */
export async function tidyCopies(phone: Phone, pause?: Pause): Promise<boolean> {
  const unchecked = (await listCopies(phone)).filter(({ state }) => state === 'unchecked');
  for (const copy of unchecked) {
    try {
      await relabel(phone, copy, await verdictOn(phone, copy.file, { pause }));
    } catch (error) {
      if (!(error instanceof UnreadableFile)) throw error;
      await phone.files.remove(copy.file);
    }
  }
  const dropped = copiesToDrop(await listCopies(phone));
  for (const { file } of dropped) await phone.files.remove(file);
  return unchecked.length + dropped.length > 0;
}
