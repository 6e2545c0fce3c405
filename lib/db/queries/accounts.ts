import type { Day } from '@/lib/rules/days';
import type { Charge } from '@/lib/rules/entities';
import type { Sql } from '../database';
import { charges } from '../tables';

export type Window = [clientId: string, from: Day];

/** Which rows an action needs. Each charge comes with all of its parts. */
export interface Scope {
  chargeIds?: readonly string[];
  paymentIds?: readonly string[];
  refundIds?: readonly string[];
  /** For each client: what is overdue, the credit, and what is due or holds a visit from that day on. */
  windows?: readonly Window[];
}

const wholesOf = (column: string, index = '') => `
  SELECT iif(c.splitFromId IS NULL, c.rowid, (SELECT rowid FROM charges WHERE id = c.splitFromId))
  FROM json_each(?) j CROSS JOIN charges c ${index && `INDEXED BY ${index}`} ON c.${column} = j.value`;

const inWindows = (index: string, condition: string) =>
  `SELECT c.rowid FROM w CROSS JOIN charges c INDEXED BY ${index} ON c.clientId = w.clientId AND ${condition}`;

const SELECTS: Record<keyof Scope, string> = {
  chargeIds: wholesOf('id'),
  paymentIds: wholesOf('paymentId', 'charges_by_payment'),
  refundIds: wholesOf('refundId', 'charges_by_refund'),
  windows: `SELECT * FROM (
    WITH w AS MATERIALIZED (SELECT value ->> 0 AS clientId, value ->> 1 AS day FROM json_each(?))
    ${inWindows('charges_by_client', 'c.dueDate >= w.day')}
    UNION ALL ${inWindows('overdue_by_client', `c.status = 'overdue'`)}
    UNION ALL ${inWindows('credit_by_client', `c.kind = 'credit'`)}
    UNION ALL SELECT c.rowid FROM w CROSS JOIN schedules s ON s.clientId = w.clientId
      CROSS JOIN charges c INDEXED BY one_charge_per_visit ON c.scheduleId = s.id AND c.scheduledFor >= w.day)`,
};

export async function rowsInScope(sql: Sql, scope: Scope): Promise<Charge[]> {
  const asked = (Object.keys(SELECTS) as (keyof Scope)[]).filter((part) => scope[part]?.length);
  if (asked.length === 0) return [];
  return charges.query(
    sql,
    `WITH wholes AS MATERIALIZED (
       SELECT ${charges.columnList} FROM charges t
       WHERE t.rowid IN (${asked.map((part) => SELECTS[part]).join(' UNION ALL ')}) AND t.splitFromId IS NULL)
     SELECT * FROM wholes
     UNION ALL
     SELECT ${charges.columnList} FROM wholes CROSS JOIN charges t INDEXED BY parts_by_charge ON t.splitFromId = wholes.id`,
    asked.map((part) => JSON.stringify(scope[part])),
  );
}

export async function clientsWithCredit(sql: Sql): Promise<Set<string>> {
  const rows = await sql.all<{ clientId: string }>(
    `SELECT DISTINCT clientId FROM charges INDEXED BY credit_by_client WHERE kind = 'credit'`,
  );
  return new Set(rows.map(({ clientId }) => clientId));
}

export async function lastChargeOf(sql: Sql, clientId: string): Promise<Charge | undefined> {
  const condition = `clientId = ? AND kind IN ('scheduled', 'oneOff') ORDER BY dueDate DESC LIMIT 1`;
  return (await charges.where(sql, condition, [clientId]))[0];
}

export const allChargesOf = (sql: Sql, clientId: string) =>
  charges.where(sql, 'clientId = ? ORDER BY dueDate, visitDate, rowid', [clientId]);
