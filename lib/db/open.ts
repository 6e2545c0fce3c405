import { isDamaged, saysDamaged } from './damage';
import { type Connection, type Database, queued } from './database';
import { MIGRATIONS } from './migrations';
import { migrate, type Migration } from './migrations/runner';

/** The file holds something that this app must not write to. */
export class UnreadableDatabase extends Error {
  constructor(readonly reason: 'damaged' | 'newer') {
    super(reason);
  }
}

interface OpenOptions {
  /** Called before the first migration of a database that already holds data. */
  makeSafetyCopy: () => Promise<void>;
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

export async function openDatabase(
  connection: Connection,
  { makeSafetyCopy, migrations = MIGRATIONS }: OpenOptions,
): Promise<Database> {
  const db = queued(connection);
  const file = await db
    .read((sql) => sql.one<{ version: number; objects: number }>(DESCRIBE_FILE))
    .catch((error) => {
      if (!saysDamaged(error)) throw error;
    });
  if (!file || file.version < 0 || (file.version === 0 && file.objects > 0))
    throw new UnreadableDatabase('damaged');
  if (file.version > migrations.length) throw new UnreadableDatabase('newer');

  await db.read((sql) => sql.script(SETTINGS));
  if (file.version === migrations.length) return db;

  if (file.version > 0) {
    if (await isDamaged(db)) throw new UnreadableDatabase('damaged');
    await makeSafetyCopy();
  }
  await migrate(db, file.version, migrations);
  return db;
}
