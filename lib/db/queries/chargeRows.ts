import type { Day } from '@/lib/rules/days';
import type { Charge } from '@/lib/rules/entities';
import type { Tally } from '@/lib/rules/money';
import type { Sql } from '../database';

/** What a list shows of a charge. */
export interface ChargeRow extends Pick<
  Charge,
  | 'id'
  | 'clientId'
  | 'dueDate'
  | 'total'
  | 'status'
  | 'collectedAt'
  | 'kind'
  | 'scheduledFrequency'
  | 'cancelReason'
  | 'note'
> {
  clientName: string;
  serviceName: string | null;
  /** 1 when the charge is pending and its client has another that is overdue. */
  clientIsLate: number;
}

export const hasOverdue = (clientId: string) =>
  `EXISTS (SELECT 1 FROM charges o INDEXED BY overdue_by_client WHERE o.clientId = ${clientId} AND o.status = 'overdue')`;

export const SERVICE_NAME = '(SELECT name FROM service_types WHERE id = k.serviceTypeId) AS serviceName';

export const CHARGE_ROW_COLUMNS = `
  c.id, c.clientId, c.dueDate, c.total, c.status, c.collectedAt, c.kind, c.scheduledFrequency, c.cancelReason, c.note,
  k.name AS clientName, ${SERVICE_NAME}, c.status = 'pending' AND ${hasOverdue('c.clientId')} AS clientIsLate`;

export const WITH_CLIENT = 'CROSS JOIN clients k ON k.id = c.clientId';

export const HISTORY_PARTS = ['owed', 'upcoming', 'past'] as const;

const PART_INDEX = `CASE WHEN c.status IN ('collected', 'cancelled') THEN 2 WHEN c.dueDate > ?2 THEN 1 ELSE 0 END`;

/** For each of `HISTORY_PARTS`: its rows, and their amount without the cancelled ones. */
export async function tallyHistory(sql: Sql, clientId: string, today: Day) {
  const rows = await sql.all<Tally & { part: number; payments: number }>(
    `SELECT ${PART_INDEX} AS part, count(*) AS count, sum(iif(c.status = 'cancelled', 0, c.total)) AS total,
       count(c.collectedAt) AS payments
     FROM charges c INDEXED BY charges_by_client WHERE c.clientId = ?1 GROUP BY 1`,
    [clientId, today],
  );
  const part = (index: number) => {
    const { count = 0, total = 0, payments = 0 } = rows.find((row) => row.part === index) ?? {};
    return { count, total, payments };
  };
  return { owed: part(0), upcoming: part(1), past: part(2) };
}

/** Open charges oldest first, then the rest newest first. */
export function historyRows(sql: Sql, clientId: string, today: Day, limit: number): Promise<ChargeRow[]> {
  return sql.all<ChargeRow>(
    `SELECT ${CHARGE_ROW_COLUMNS} FROM charges c INDEXED BY charges_by_client ${WITH_CLIENT} WHERE c.clientId = ?1
     ORDER BY ${PART_INDEX}, iif(${PART_INDEX} = 2, '', c.dueDate), c.dueDate DESC, c.rowid LIMIT ?3`,
    [clientId, today, limit],
  );
}
