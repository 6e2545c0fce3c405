import { BACKUP_VERSION } from '@/lib/backup/format';
import { backupText, LISTS, ROWS_PER_PIECE } from '@/lib/backup/writer';
import { oneAhead, type OnProgress } from '@/lib/pace';
import type { SqlValue } from './connection';
import { saysDamaged } from './damage';
import type { Sql } from './database';
import { columnsOf } from './schema';

/** Runs one read: a turn of its own in the queue, or one `within` a turn that the caller holds. */
export type Turn = <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;

export const within =
  (sql: Sql): Turn =>
  (work) =>
    work(sql);

const FLAGS = ['active', 'inclusive', 'fixed', 'taxInclusive', 'isPremium'];
const JSON_COLUMNS = [
  'usualRhythm',
  'opening',
  'changes',
  'pauses',
  'cuts',
  'payment',
  'shares',
  'facts',
  'price',
  'passedOn',
  'workDays',
  'receipt',
];
const VERSION_1_LISTS = ['serviceTypes', 'taxRates', 'clients', 'charges'];
const LAST_ROWID = 2 ** 31;

function jsonOf(column: string): string {
  const name = `"${column}"`;
  if (FLAGS.includes(column)) return `json(CASE ${name} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  return JSON_COLUMNS.includes(column)
    ? `json(iif(json_valid(${name}), ${name}, json_quote(${name})))`
    : name;
}

function unlessDamaged<Row>(turn: Turn, query: string, params?: SqlValue[]): Promise<Row | null> {
  return turn((sql) => sql.one<Row>(query, params)).catch((error) => {
    if (saysDamaged(error) || /JSON cannot hold|too big/.test(String(error))) return null;
    throw error;
  });
}

/** A table as JSON arrays that SQLite writes itself. It uses no index, and steps over damaged rows. */
async function* piecesOf(
  turn: Turn,
  table: string,
  size: number,
  onRows: (count: number | 'missed') => void,
) {
  const columns = await turn((sql) => columnsOf(sql, table));
  const fields = columns.filter((column) => /^\w+$/.test(column) && !column.endsWith('Key'));
  if (fields.length === 0) return onRows('missed');
  const query = `
    SELECT json_group_array(json_object(${fields.map((field) => `'${field}', ${jsonOf(field)}`).join(', ')})) AS json,
      count(*) AS count, json_group_array(position) ->> '$[#-1]' AS last
    FROM (SELECT rowid AS position, * FROM ${table} NOT INDEXED WHERE rowid >= ? ORDER BY rowid LIMIT ?)`;
  let [from, limit, skipped, found] = [0, size, 0, 0];
  while (from < LAST_ROWID) {
    const piece = await unlessDamaged<{ json: string; count: number; last: number }>(turn, query, [
      from,
      limit,
    ]);
    if (piece) {
      if (piece.count > 0) yield piece.json;
      onRows(piece.count);
      found += piece.count;
      if (piece.count < limit) break;
      [from, limit, skipped] = [Math.max(from, piece.last) + 1, Math.min(size, 2 * limit), 0];
    } else if (limit > 1) {
      limit = Math.floor(limit / 2);
    } else {
      onRows('missed');
      // The stride grows, because a damaged last page hides where the table ends.
      const stride = 1 + Math.floor(skipped / 64);
      [from, skipped] = [from + stride, skipped + stride];
    }
  }
  // A flipped bit in a row's number can hide the rows after it with no error.
  const stored = await unlessDamaged<{ count: number }>(
    turn,
    `SELECT count(*) AS count FROM ${table} NOT INDEXED`,
  );
  if (stored?.count !== found) onRows('missed');
}

interface Options {
  exportedAt: string;
  /** Release 1.0.0 kept the book from before a restore in tables that start with `kept_`. */
  prefix?: 'kept_' | '';
  onProgress?: OnProgress;
  /** What the progress is measured against. */
  chargeCount?: number;
  rowsPerPiece?: number;
}

/** The stored book as a backup's text. It goes by the columns that it finds, so it can run before a migration. */
export async function* storedBookText(turn: Turn, options: Options): AsyncGenerator<string> {
  const { exportedAt, prefix = '', onProgress, chargeCount = 0, rowsPerPiece = ROWS_PER_PIECE } = options;
  let missed = false;
  let done = 0;
  const list = (table: string) =>
    piecesOf(turn, prefix + table, rowsPerPiece, (count) => {
      if (count === 'missed') missed = true;
      else if (table === 'charges') onProgress?.((done += count) / Math.max(1, chargeCount));
    });
  // What a restore does not need is no loss to the book.
  const extra = (table: string) => piecesOf(turn, table, rowsPerPiece, () => undefined);
  async function firstOf<Row>(pieces: AsyncIterable<string>): Promise<Row | undefined> {
    for await (const piece of pieces) return (JSON.parse(piece) as Row[])[0];
  }

  const plan = await firstOf<object>(extra('entitlement'));
  const isCurrent = (await turn((sql) => columnsOf(sql, `${prefix}charges`))).includes('paymentId');
  const lists = (isCurrent ? LISTS : VERSION_1_LISTS).map((name) => [
    name,
    oneAhead(list(name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`))),
  ]);
  yield* backupText({
    version: isCurrent ? BACKUP_VERSION : 1,
    exportedAt,
    profile: (await firstOf<object>(list('business_profile'))) ?? {},
    logo: (await firstOf<{ dataUri: string }>(list('logo')))?.dataUri ?? null,
    nextReceiptNumber: (await firstOf<{ nextReceiptNumber: number }>(extra('app_state')))?.nextReceiptNumber,
    entitlement: plan ? { ...plan, id: undefined } : null,
    lists: {
      notificationRecords: extra('notification_records'),
      ...Object.fromEntries(lists),
    },
    missedRows: () => missed,
  });
}
