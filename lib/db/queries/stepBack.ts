import type { Day } from '@/lib/rules/days';
import type { Horizons } from '@/lib/rules/scheduling/filling';
import type { Sql } from '../database';
import { payments } from '../tables';

// What a date that is turned back does to the book. These run once in a long while, so they may scan.

/** Visits that the user never skipped, wrote off, adjusted, moved or wrote on. */
const UNTOUCHED_BEYOND = `
  kind = 'scheduled' AND scheduledFor > iif(cadence LIKE 'day/%', ?1, ?2) AND NOT fixed AND note = ''
  AND coalesce(cancelReason, 'paused') = 'paused'`;

/** Those with no money on them. */
export const removeUntouchedBeyond = (sql: Sql, { daily, others }: Horizons) =>
  sql.run(`DELETE FROM charges WHERE ${UNTOUCHED_BEYOND} AND paymentId IS NULL AND price IS NULL`, [
    daily,
    others,
  ]);

/**
 * Those that only credit has paid, which is money received before `instant`. A charge that release 1.0.0 made for
 * a payment ahead has that payment's id, and was not made by a leap.
 */
export async function paidByCreditBeyond(
  sql: Sql,
  { daily, others }: Horizons,
  instant: string,
): Promise<string[]> {
  const isUsersOwn = 'm.collectedAt >= ?3 OR m.paymentId = m.id';
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM charges c WHERE ${UNTOUCHED_BEYOND}
     AND NOT EXISTS (SELECT 1 FROM charges m WHERE (m.id = c.id OR m.splitFromId = c.id) AND (${isUsersOwn}))`,
    [daily, others, instant],
  );
  return rows.map(({ id }) => id);
}

export const rewindSchedules = (sql: Sql, through: Day) =>
  sql.run('UPDATE schedules SET filledThrough = min(filledThrough, ?)', [through]);

/** Notes the visits that had been made and would now count as future, so that no change of terms reaches them. */
export function holdOwed(sql: Sql, today: Day, lastUsedOn: Day): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO owed_charges
     SELECT id FROM charges WHERE status <> 'cancelled' AND min(visitDate, scheduledFor) > ? AND min(visitDate, scheduledFor) <= ?`,
    [today, lastUsedOn],
  );
}

export async function heldAsOwed(sql: Sql): Promise<Set<string>> {
  return new Set((await sql.all<{ id: string }>('SELECT id FROM owed_charges')).map(({ id }) => id));
}

/** For days that the date has turned out not to have reached. */
export const releaseOwedAfter = (sql: Sql, day: Day) =>
  sql.run(
    'DELETE FROM owed_charges WHERE id NOT IN (SELECT id FROM charges WHERE min(visitDate, scheduledFor) <= ?)',
    [day],
  );

export const paidFrom = (sql: Sql, instant: string, table = payments) =>
  table.where(sql, 'paidAt >= ? ORDER BY paidAt', [instant]);
