import type { Day } from '@/lib/rules/days';
import type { Charge } from '@/lib/rules/entities';
import type { Tally } from '@/lib/rules/money';
import type { Sql } from '../database';

type Shown =
  'id' | 'clientId' | 'dueDate' | 'visitDate' | 'total' | 'status' | 'collectedAt' | 'kind' | 'cadence';

/** What a list shows of a charge, or of several visits of one client that are due together. */
export interface ChargeRow extends Pick<
  Charge,
  Shown | 'cancelReason' | 'note' | 'paymentId' | 'splitFromId'
> {
  clientName: string;
  serviceName: string | null;
  clientAddress: string;
  remindedAt: string | null;
  /** What its client has overdue, where the charge itself is pending. */
  alsoOwed: number;
  count: number;
  /** Their whole price, which is more than `total` where the rest of it is in other rows. */
  whole: number;
  /** The id and total of each, as JSON. Text, so that rows compare by value. */
  members: string;
}

export const membersOf = (row: ChargeRow) =>
  (JSON.parse(row.members) as [string, number][]).map(([id, total]) => ({ id, total }));

export const hasOverdue = (clientId: string) =>
  `EXISTS (SELECT 1 FROM charges o INDEXED BY overdue_by_client WHERE o.clientId = ${clientId} AND o.status = 'overdue')`;

export const overdueOf = (clientId: string) =>
  `(SELECT coalesce(sum(o.total), 0) FROM charges o INDEXED BY overdue_by_client WHERE o.clientId = ${clientId} AND o.status = 'overdue')`;

/** "Piano · Pablo", for a charge aliased `c`. */
export const SERVICE_NAME = `nullif(concat_ws(' · ',
  (SELECT name FROM service_types WHERE id = c.serviceTypeId),
  (SELECT nullif(label, '') FROM schedules WHERE id = c.scheduleId)), '')`;

const WHOLE = `coalesce(c.price ->> 'total', (SELECT price ->> 'total' FROM charges WHERE id = c.splitFromId), c.total)`;

const OF_ONE = `
  c.id, c.clientId, c.dueDate, c.status, c.collectedAt, c.kind, c.cadence, c.cancelReason, c.note, c.paymentId,
  c.splitFromId, k.name AS clientName, k.address AS clientAddress, k.remindedAt`;

export const SINGLE_COLUMNS = `
  ${OF_ONE}, c.visitDate, c.total, 1 AS count, ${WHOLE} AS whole, 0 AS alsoOwed,
  json_array(json_array(c.id, c.total)) AS members, ${SERVICE_NAME} AS serviceName`;

/** For a query that groups. Its other columns are those of the first visit. */
export const GROUPED_COLUMNS = `
  ${OF_ONE}, min(c.visitDate) AS visitDate, sum(c.total) AS total, count(*) AS count, sum(${WHOLE}) AS whole,
  json_group_array(json_array(c.id, c.total)) AS members,
  (SELECT group_concat(value, ', ' ORDER BY value) FROM json_each(json_group_array(DISTINCT ${SERVICE_NAME}))) AS serviceName,
  iif(c.status = 'pending', ${overdueOf('c.clientId')}, 0) AS alsoOwed`;

/** A one-off is not a visit, and keeps a row of its own. */
export const BY_CLIENT_AND_DAY = `GROUP BY c.dueDate, c.clientId, iif(c.kind = 'oneOff', c.id, '')`;

export const WITH_CLIENT = 'CROSS JOIN clients k ON k.id = c.clientId';

/** Visits made on `day` whose payment is due later. */
export function visitsDueLater(sql: Sql, day: Day): Promise<ChargeRow[]> {
  return sql.all<ChargeRow>(
    `SELECT ${GROUPED_COLUMNS} FROM charges c INDEXED BY due_after_visit ${WITH_CLIENT}
     WHERE c.collectedAt IS NULL AND c.visitDate < c.dueDate AND c.visitDate = ? AND +c.status = 'pending'
     ${BY_CLIENT_AND_DAY} ORDER BY k.searchKey`,
    [day],
  );
}

export const HISTORY_PARTS = ['owed', 'made', 'ahead', 'upcoming', 'past', 'dropped'] as const;
export type HistoryPart = (typeof HISTORY_PARTS)[number];

const PART_INDEX = `CASE
  WHEN c.cancelReason IN ('paused', 'termsChanged') THEN 5
  WHEN c.status = 'cancelled' THEN 4
  WHEN c.status = 'collected' THEN iif(c.kind = 'credit' OR c.visitDate > ?2, 2, 4)
  WHEN c.dueDate <= ?2 THEN 0
  ELSE iif(c.visitDate <= ?2, 1, 3) END`;

/** For each of `HISTORY_PARTS`: its rows, and their amount without the cancelled ones. */
export async function tallyHistory(
  sql: Sql,
  clientId: string,
  today: Day,
): Promise<Record<HistoryPart, Tally>> {
  const rows = await sql.all<Tally & { part: number }>(
    `SELECT ${PART_INDEX} AS part, count(*) AS count, sum(iif(c.status = 'cancelled', 0, c.total)) AS total
     FROM charges c INDEXED BY charges_by_client WHERE c.clientId = ?1 GROUP BY 1`,
    [clientId, today],
  );
  const tallies = HISTORY_PARTS.map((part, index) => {
    const { count = 0, total = 0 } = rows.find((row) => row.part === index) ?? {};
    return [part, { count, total }];
  });
  return Object.fromEntries(tallies) as Record<HistoryPart, Tally>;
}

/** What is to come, oldest first, then the past newest first. Or else only the charges that the app cancelled. */
export async function historyRows(sql: Sql, clientId: string, today: Day, limit: number, dropped = false) {
  const rows = await sql.all<ChargeRow & { part: number }>(
    `WITH page AS MATERIALIZED (
       SELECT c.rowid AS position, ${PART_INDEX} AS part FROM charges c INDEXED BY charges_by_client
       WHERE c.clientId = ?1 AND (part = 5) = ?4
       ORDER BY part, iif(part >= 4, '', iif(c.kind = 'credit', 'z', c.dueDate || c.visitDate)), c.dueDate DESC, c.visitDate DESC, c.rowid
       LIMIT ?3)
     SELECT page.part, ${SINGLE_COLUMNS}
     FROM page CROSS JOIN charges c ON c.rowid = page.position ${WITH_CLIENT}`,
    [clientId, today, limit, Number(dropped)],
  );
  return rows.map((row) => ({ ...row, part: HISTORY_PARTS[row.part] }));
}
