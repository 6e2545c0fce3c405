import type { ClientFilter } from '@/lib/rules/chargeLists';
import type { Day } from '@/lib/rules/days';
import type { Schedule } from '@/lib/rules/entities';
import { byId } from '@/lib/rules/lists';
import type { Holder } from '@/lib/rules/scheduling/pairing';
import type { Sql } from '../database';
import { schedules, taxRates } from '../tables';
import { rowsMatching } from './clientFilter';

export const getRates = async (sql: Sql) => byId(await taxRates.list(sql));

/** Each client's first service comes first. */
export const schedulesOf = (sql: Sql, clientIds: readonly string[]) =>
  schedules.where(sql, 'clientId IN (SELECT value FROM json_each(?)) ORDER BY rowid', [
    JSON.stringify(clientIds),
  ]);

export const schedulesOfType = (sql: Sql, serviceTypeId: string) =>
  schedules.where(sql, 'serviceTypeId = ? ORDER BY rowid', [serviceTypeId]);

export function schedulesNotFilledThrough(
  sql: Sql,
  day: Day,
  filter: ClientFilter = {},
): Promise<Schedule[]> {
  const { text, params } = rowsMatching(filter, 't');
  return schedules.where(sql, `filledThrough < ? AND ${text}`, [day, ...params]);
}

/** For each schedule, the charges that hold a visit from its day on. */
export async function holdersFrom(
  sql: Sql,
  windows: readonly [scheduleId: string, from: Day][],
): Promise<Holder[]> {
  if (windows.length === 0) return [];
  return sql.all<Holder>(
    `SELECT CAST(c.rowid AS TEXT) AS id, c.scheduleId, c.scheduledFor, c.cadence
     FROM json_each(?) w CROSS JOIN charges c INDEXED BY one_charge_per_visit
       ON c.scheduleId = w.value ->> 0 AND c.scheduledFor >= w.value ->> 1
     WHERE c.cadence IS NOT NULL`,
    [JSON.stringify(windows)],
  );
}

/** Both ways, so that a clock set wrong and put right leaves nothing falsely overdue. */
export async function alignStatuses(sql: Sql, today: Day): Promise<void> {
  const update =
    'UPDATE charges INDEXED BY unpaid_by_due_date SET status = ? WHERE collectedAt IS NULL AND status = ?';
  await sql.run(`${update} AND dueDate < ?`, ['overdue', 'pending', today]);
  await sql.run(`${update} AND dueDate >= ?`, ['pending', 'overdue', today]);
}

/** A service that had no type takes its first one for all that it has billed. */
export const nameUntypedCharges = (sql: Sql, { id, serviceTypeId }: Schedule) =>
  sql.run('UPDATE charges SET serviceTypeId = ? WHERE scheduleId = ? AND serviceTypeId IS NULL', [
    serviceTypeId,
    id,
  ]);

export async function replaceServiceType(sql: Sql, id: string, replacementId: string | null): Promise<void> {
  for (const table of ['schedules', 'charges'])
    await sql.run(`UPDATE ${table} SET serviceTypeId = ? WHERE serviceTypeId = ?`, [replacementId, id]);
}

/** So that a form which was left open follows a merged service type, or a replaced tax rate. */
export const replaceInDrafts = (
  sql: Sql,
  field: 'serviceTypeId' | 'taxRateId',
  id: string,
  replacementId: string | null,
) =>
  sql.run(
    `UPDATE client_drafts SET fields = json_set(fields, '$.${field}', ?) WHERE fields ->> '${field}' = ?`,
    [replacementId, id],
  );
