import { isDamaged, saysDamaged } from './damage';
import type { Database, Sql } from './database';
import { MIGRATIONS } from './migrations';
import { migrate, type Migration, UnsafeMigration } from './migrations/runner';

export const DATABASE_VERSION = MIGRATIONS.length;

/** The file holds something that this app must not write to, or nothing where a book should be. */
export class UnreadableDatabase extends Error {
  constructor(
    readonly reason: 'damaged' | 'newer' | 'missing' | 'updateFailed',
    options?: ErrorOptions,
  ) {
    super(reason, options);
  }
}

export interface OpenOptions {
  /** Called before the first migration of a database that already holds data. */
  beforeMigrating: (sql: Sql, version: number) => Promise<void>;
  /** Asked when the file is empty. */
  hadBook?: () => Promise<boolean>;
  migrations?: readonly Migration[];
}

// A rollback journal keeps every commit in the one file, so sharing that file shares all of it.
// EXTRA also flushes the journal's removal, without which a power cut can undo the last commit.
const SETTINGS = `
  PRAGMA foreign_keys = ON;
  PRAGMA synchronous = EXTRA;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;`;

const DESCRIBE_FILE = `
  SELECT user_version AS version, (SELECT count(*) FROM sqlite_schema) AS objects FROM pragma_user_version`;

/** Zero for an empty file. */
export async function versionOf(db: Database, newest = DATABASE_VERSION): Promise<number> {
  const file = await db
    .read((sql) => sql.one<{ version: number; objects: number }>(DESCRIBE_FILE))
    .catch((error) => {
      if (!saysDamaged(error)) throw error;
    });
  if (!file || file.version < 0 || (file.version === 0 && file.objects > 0))
    throw new UnreadableDatabase('damaged');
  if (file.version > newest) throw new UnreadableDatabase('newer');
  return file.version;
}

/** Checks the file and brings it up to date. */
export async function openDatabase(
  db: Database,
  { beforeMigrating, hadBook, migrations = MIGRATIONS }: OpenOptions,
): Promise<Database> {
  const version = await versionOf(db, migrations.length);
  if (version === 0 && (await hadBook?.())) throw new UnreadableDatabase('missing');
  await db.read((sql) => sql.script(SETTINGS));
  if (version === migrations.length) return db;

  if (version > 0) {
    if (await isDamaged(db)) throw new UnreadableDatabase('damaged');
    await db.read((sql) => beforeMigrating(sql, version));
  }
  await migrate(db, version, migrations).catch((error) => {
    throw error instanceof UnsafeMigration ? new UnreadableDatabase('updateFailed', { cause: error }) : error;
  });
  return db;
}
