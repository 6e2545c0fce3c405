import type { Day } from '@/lib/rules/days';
import type { Sql } from '../database';
import { charges, clients } from '../tables';

// What a date that is turned back does to the book. These run once in a long while, so they may scan.

interface Horizons {
  daily: Day;
  others: Day;
}

/** Scheduled charges that the user never collected, skipped, adjusted, moved or wrote on. */
export function removeUntouchedBeyond(sql: Sql, { daily, others }: Horizons): Promise<void> {
  return sql.run(
    `DELETE FROM charges WHERE scheduledFor > iif(scheduledFrequency = 'daily', ?, ?)
       AND NOT fixed AND note = '' AND collectedAt IS NULL AND receiptNumber IS NULL AND cancelReason IS NOT 'skipped'`,
    [daily, others],
  );
}

/** Notes the charges that had fallen due and would now count as future, so that no change of terms reaches them. */
export function holdOwed(sql: Sql, today: Day, lastUsedOn: Day): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO owed_charges
     SELECT id FROM charges WHERE status IN ('pending', 'overdue') AND dueDate > ? AND dueDate <= ?`,
    [today, lastUsedOn],
  );
}

/** For days that the date has turned out not to have reached. */
export const releaseOwedAfter = (sql: Sql, day: Day) =>
  sql.run('DELETE FROM owed_charges WHERE id NOT IN (SELECT id FROM charges WHERE dueDate <= ?)', [day]);

export const paidFrom = (sql: Sql, instant: string) =>
  charges.where(sql, 'collectedAt >= ? ORDER BY collectedAt', [instant]);

export const clientsChangedFrom = (sql: Sql, instant: string) =>
  clients.where(sql, 'updatedAt >= ? ORDER BY searchKey', [instant]);
