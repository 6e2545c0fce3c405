import * as z from 'zod/mini';
import type { Book } from '@/lib/rules/entities';
import { Refusal } from '@/lib/rules/refusal';
import { checkBook, checkRecords, recordName } from './backupChecks';
import { completeBook } from './backupDefaults';
import { fileCharge, fileHead } from './backupFile';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupWriter';
import { mapBatches } from './batches';

const MAX_MEGABYTES = 100;

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface Backup {
  exportedAt: string;
  book: Book;
}

function parseJson(bytes: Uint8Array): unknown {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('backupNotText');
  }
  try {
    return JSON.parse(text);
  } catch {
    const start = text.slice(0, 1000).trim();
    if (start === '') throw new Refusal('backupEmpty');
    if (start.startsWith('{')) throw new Refusal('backupCutOff');
    throw new Refusal(/^(?:[^,;\n]*[,;]){5}/.test(start) ? 'backupIsCsv' : 'backupForeign');
  }
}

const label = z.object({ format: z.literal(BACKUP_FORMAT), version: z.optional(z.unknown()) });

function checkLabel(json: unknown) {
  const { data } = label.safeParse(json);
  if (!data) throw new Refusal('backupForeign');
  if (typeof data.version === 'number' && data.version > BACKUP_VERSION) throw new Refusal('backupNewer');
  if (data.version !== BACKUP_VERSION) throw new Refusal('backupBadSection', { field: 'version' });
}

function badValue(json: unknown, [section = '', ...path]: PropertyKey[]): Refusal {
  const [index, field] = path;
  if (typeof index !== 'number')
    return new Refusal('backupBadSection', { field: [section, ...path].join('.') });
  const record = (json as Record<PropertyKey, { id?: unknown }[]>)[section]?.[index];
  return new Refusal('backupBadField', {
    record: recordName(String(section), index, record),
    field: String(field ?? 'id'),
  });
}

const chargeBatch = z.array(fileCharge);

/** Checks a whole file and turns it into a book, or refuses it with the cause and the record. */
export async function readBackup(picked: PickedFile): Promise<Backup> {
  if (picked.size > MAX_MEGABYTES * 1024 * 1024) throw new Refusal('backupTooLarge', { max: MAX_MEGABYTES });
  const json = parseJson(await picked.bytes());
  checkLabel(json);

  const head = fileHead.safeParse(json);
  if (!head.success) throw badValue(json, head.error.issues[0]?.path ?? []);
  const batches = await mapBatches(head.data.charges, (batch, start) => {
    const parsed = chargeBatch.safeParse(batch);
    if (parsed.success) return parsed.data;
    const [index, ...path] = parsed.error.issues[0]?.path ?? [];
    throw badValue(json, ['charges', start + Number(index), ...path]);
  });

  const file = { ...head.data, charges: batches.flat() };
  checkRecords(file);
  const book = completeBook(file);
  checkBook(book);
  return { exportedAt: file.exportedAt, book };
}
