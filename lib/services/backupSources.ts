import type { Source } from '@/lib/backup/format';
import { parseBackup, type Salvage, salvageBackup } from '@/lib/backup/reader';
import { checkSize, textOf } from '@/lib/backup/source';
import { bookText } from '@/lib/backup/writer';
import { storedBookText } from '@/lib/db/asBackup';
import { saysDamaged } from '@/lib/db/damage';
import type { Database } from '@/lib/db/database';
import { DATABASE_VERSION } from '@/lib/db/open';
import { columnsOf } from '@/lib/db/schema';
import type { Content } from '@/lib/device/ports';
import { datedName } from '@/lib/documents/fileNames';
import type { OnProgress } from '@/lib/pace';
import { instant } from '@/lib/rules/fields';
import { found, Refusal } from '@/lib/rules/refusal';
import type { Phone } from './app';
import { type Copy, listCopies } from './copies';
import { bytesOf, readBack, UnreadableFile, writeWhole } from './storedFiles';

// The three things that a book can be read from: a database, a file that the user picks, and one of the copies.

async function readDatabase(phone: Phone, db: Database): Promise<Salvage> {
  // With this, SQLite reads a file that is cut short or has a bad schema entry as far as it can.
  await db.read((sql) => sql.script('PRAGMA writable_schema = ON'));
  try {
    const { user_version } = await db.read((sql) => sql.one<{ user_version: number }>('PRAGMA user_version'));
    if (user_version > DATABASE_VERSION) throw new Refusal('backupNewer');
    if (!(await db.read((sql) => columnsOf(sql, 'charges'))).includes('dueDate'))
      throw new Refusal('nothingReadable');
    const state = await db
      .read((sql) => sql.first<{ savedAt: unknown }>('SELECT savedAt FROM app_state'))
      .catch(() => null);
    const exportedAt = instant.safeParse(state?.savedAt).data ?? phone.now().toISOString();
    const salvage = await salvageBackup(storedBookText(db.read, { exportedAt }));
    if (salvage.flaws.length > 0 && salvage.book.clients.length === 0) throw new Refusal('nothingReadable');
    return salvage;
  } finally {
    await db.read((sql) => sql.script('PRAGMA writable_schema = RESET'));
  }
}

const refuseDamage = (error: unknown): never => {
  throw saysDamaged(error) || error instanceof UnreadableFile ? new Refusal('nothingReadable') : error;
};

/** All that can be read of a database, healthy or not. It writes nothing to it. */
export const salvageDatabase = (phone: Phone, db: Database) =>
  phone.showProgress('checking', () => readDatabase(phone, db).catch(refuseDamage));

async function readDatabaseFile(phone: Phone, source: Source, onProgress: OnProgress): Promise<Salvage> {
  checkSize(source);
  return phone
    .withDatabaseFile(await bytesOf(source, onProgress), (db) => readDatabase(phone, db))
    .catch(refuseDamage);
}

async function isDatabaseFile(source: Source): Promise<boolean> {
  for await (const chunk of source.chunks())
    return String.fromCharCode(...chunk.slice(0, 15)) === 'SQLite format 3';
  return false;
}

/** A backup, or the database file that the trouble screen shares. */
export function readPickedFile(phone: Phone, source: Source): Promise<Salvage> {
  return phone.showProgress('checking', async (onProgress) =>
    (await isDatabaseFile(source))
      ? readDatabaseFile(phone, source, onProgress)
      : { ...(await parseBackup(textOf(source, onProgress))), flaws: [] },
  );
}

/** A copy is renamed when it has been read back, which can happen while a list shows it. */
const fileOf = async (phone: Phone, { number, at }: Copy) =>
  found((await listCopies(phone)).find((copy) => copy.number === number && copy.at === at)).file;

export function readCopy(phone: Phone, copy: Copy): Promise<Salvage> {
  return phone.showProgress('checking', async (onProgress) => {
    const file = await fileOf(phone, copy);
    return copy.state === 'raw'
      ? readDatabaseFile(phone, await phone.files.open(file), onProgress)
      : readBack(phone, file, onProgress).catch(refuseDamage);
  });
}

export const deleteCopy = async (phone: Phone, copy: Copy) => phone.files.remove(await fileOf(phone, copy));

async function share(phone: Phone, name: string, content: Content): Promise<void> {
  const file = { folder: 'documents', name } as const;
  await phone.showProgress('exporting', () => writeWhole(phone, file, content));
  await phone.files.share(file);
}

/** Shares a book as a backup that Restore reads. */
export const shareSalvage = (phone: Phone, salvage: Salvage) =>
  share(phone, datedName(salvage.exportedAt, 'json'), bookText(salvage));

export const shareDatabaseFile = (phone: Phone, source: Source, name: string) =>
  share(phone, name, source.chunks());

export async function shareCopy(phone: Phone, copy: Copy): Promise<void> {
  if (copy.state !== 'raw') return shareSalvage(phone, await readCopy(phone, copy));
  return shareDatabaseFile(
    phone,
    await phone.files.open(await fileOf(phone, copy)),
    datedName(copy.at, 'db'),
  );
}
