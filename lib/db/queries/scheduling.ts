import type { ClientFilter } from '@/lib/rules/chargeLists';
import type { ChargeChange } from '@/lib/rules/charges';
import type { Day } from '@/lib/rules/days';
import type { Charge, Client } from '@/lib/rules/entities';
import type { Sql } from '../database';
import { charges, clients } from '../tables';
import { clientsMatching } from './clientFilter';

export const clientsNotFilledThrough = (sql: Sql, day: Day, dayWhenDaily: Day) =>
  clients.where(sql, `active AND filledThrough < iif(frequency = 'daily', ?, ?)`, [dayWhenDaily, day]);

export type Window = [clientId: string, from: Day];

// A charge that was owed before the date was turned back is overdue to a plan, which then leaves it alone.
const AS_PLANNED = charges.columnList.replace(
  't.status',
  `iif(t.status = 'pending' AND t.id IN owed_charges, 'overdue', t.status) AS status`,
);

/** For each client, the charges that are due, or hold a period, from its day on. */
export async function chargesInWindows(sql: Sql, windows: readonly Window[]): Promise<Map<string, Charge[]>> {
  const byClient = new Map<string, Charge[]>();
  if (windows.length === 0) return byClient;
  const rows = await charges.query(
    sql,
    `WITH windows AS MATERIALIZED (SELECT value ->> 0 AS clientId, value ->> 1 AS day FROM json_each(?))
     SELECT ${AS_PLANNED} FROM windows w
       CROSS JOIN charges t INDEXED BY charges_by_client ON t.clientId = w.clientId AND t.dueDate >= w.day
     UNION ALL
     SELECT ${AS_PLANNED} FROM windows w
       CROSS JOIN charges t INDEXED BY one_charge_per_period ON t.clientId = w.clientId AND t.heldThrough >= w.day
       WHERE t.dueDate < w.day`,
    [JSON.stringify(windows)],
  );
  for (const charge of rows) {
    const known = byClient.get(charge.clientId);
    if (known) known.push(charge);
    else byClient.set(charge.clientId, [charge]);
  }
  return byClient;
}

/** Overdue charges, and pending ones due by `through`, oldest first. */
export function openChargesOf(sql: Sql, clientId: string, today: Day, through: Day): Promise<Charge[]> {
  return charges.query(
    sql,
    `SELECT ${charges.columnList} FROM charges t INDEXED BY overdue_by_client WHERE clientId = ? AND status = 'overdue'
     UNION ALL
     SELECT ${charges.columnList} FROM charges t INDEXED BY charges_by_client
       WHERE clientId = ? AND dueDate BETWEEN ? AND ? AND status = 'pending'
     ORDER BY dueDate`,
    [clientId, clientId, today, through],
  );
}

/** Both ways, so that a clock set wrong and put right leaves nothing falsely overdue. */
export async function alignStatuses(sql: Sql, today: Day): Promise<void> {
  const update =
    'UPDATE charges INDEXED BY unpaid_by_due_date SET status = ? WHERE collectedAt IS NULL AND status = ?';
  await sql.run(`${update} AND dueDate < ?`, ['overdue', 'pending', today]);
  await sql.run(`${update} AND dueDate >= ?`, ['pending', 'overdue', today]);
}

export async function markFilled(sql: Sql, through: Day, throughWhenDaily: Day): Promise<void> {
  const horizon = `iif(frequency = 'daily', ?1, ?2)`;
  await sql.run(`UPDATE clients SET filledThrough = ${horizon} WHERE active AND filledThrough < ${horizon}`, [
    throughWhenDaily,
    through,
  ]);
}

export async function applyChange(sql: Sql, { added, updated, removed }: ChargeChange): Promise<void> {
  await charges.remove(
    sql,
    removed.map((charge) => charge.id),
  );
  // Cancelled ones first: they free the periods that the others may take.
  const freeing = updated.filter((charge) => charge.status === 'cancelled');
  const others = updated.filter((charge) => charge.status !== 'cancelled');
  await charges.save(sql, freeing.concat(others, added));
}

export function clientsForProjection(sql: Sql, through: Day, filter: ClientFilter): Promise<Client[]> {
  const { text, params } = clientsMatching(filter);
  return clients.where(sql, `active AND filledThrough < ? AND ${text}`, [through, ...params]);
}
