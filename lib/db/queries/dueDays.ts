import type { Day } from '@/lib/rules/days';
import type { Tally } from '@/lib/rules/money';
import type { Sql } from '../database';
import { BY_CLIENT_AND_DAY, GROUPED_COLUMNS, WITH_CLIENT, type ChargeRow } from './chargeRows';

const OPEN = `c.collectedAt IS NULL AND c.status IN ('overdue', 'pending')`;

export interface DueDay extends Tally {
  dueDate: Day;
  clientCount: number;
}

/** The first days from `from` on that have open charges. A day's open charges all have one status. */
export const dueDaysFrom = (sql: Sql, from: Day, limit: number) =>
  sql.all<DueDay>(
    `SELECT dueDate, count(*) AS count, sum(total) AS total, count(DISTINCT clientId) AS clientCount
     FROM charges c INDEXED BY unpaid_by_due_date WHERE ${OPEN} AND dueDate >= ?
     GROUP BY status, dueDate ORDER BY status, dueDate LIMIT ?`,
    [from, limit],
  );

export const rowsDueOn = (sql: Sql, days: readonly Day[]) =>
  sql.all<ChargeRow>(
    `SELECT ${GROUPED_COLUMNS} FROM charges c INDEXED BY unpaid_by_due_date ${WITH_CLIENT}
     WHERE ${OPEN} AND c.dueDate IN (SELECT value FROM json_each(?)) ${BY_CLIENT_AND_DAY}`,
    [JSON.stringify(days)],
  );
