import type { Sql } from '../database';
import { rebuildTable } from './rebuildTable';

const BOOK_TABLES = ['business_profile', 'logo', 'tax_rates', 'service_types', 'clients', 'charges'];

const APP_STATE = `(
  id INTEGER PRIMARY KEY CHECK (id = 1),
  nextReceiptNumber INTEGER NOT NULL DEFAULT 1 CHECK (nextReceiptNumber > 0),
  refreshedOn TEXT,
  firstUsedOn TEXT,
  savedAt TEXT,
  revision INTEGER NOT NULL DEFAULT 1,
  copiedRevision INTEGER,
  exportedRevision INTEGER,
  restoredRevision INTEGER,
  exportedAt TEXT,
  safeThrough TEXT,
  safePayments INTEGER NOT NULL DEFAULT 0,
  nudgeDismissedOn TEXT,
  keptBefore TEXT CHECK (keptBefore IN ('restore', 'undo')),
  keptAt TEXT,
  fellDueFrom TEXT,
  fellDueTo TEXT,
  folder TEXT,
  folderFailedAt TEXT,
  leaps TEXT NOT NULL DEFAULT '[]',
  misdatedOn TEXT
) STRICT`;

export async function version2(sql: Sql): Promise<void> {
  // What they held became a copy before this ran.
  await sql.script(BOOK_TABLES.map((table) => `DROP TABLE IF EXISTS kept_${table};`).join(''));
  await rebuildTable(sql, 'app_state', APP_STATE);
  await sql.script(`
UPDATE app_state SET safeThrough = exportedAt,
  safePayments = (SELECT count(*) FROM charges WHERE collectedAt <= exportedAt);

-- For each book that has been on this phone, the number after the last receipt that it issued here.
CREATE TABLE receipt_marks (
  id TEXT PRIMARY KEY NOT NULL,
  next INTEGER NOT NULL
) STRICT;
INSERT INTO receipt_marks SELECT p.id, s.nextReceiptNumber FROM business_profile p, app_state s;

-- Charges that had fallen due before the date was turned back to a day that nothing explains.
CREATE TABLE owed_charges (id TEXT PRIMARY KEY NOT NULL) STRICT;

-- The files that this install wrote to the user's folder. It deletes no others.
CREATE TABLE folder_copies (
  id TEXT PRIMARY KEY NOT NULL,
  at TEXT NOT NULL,
  size INTEGER NOT NULL
) STRICT;`);
}
