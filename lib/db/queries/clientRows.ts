import type { ClientFilter } from '@/lib/rules/chargeLists';
import type { Day } from '@/lib/rules/days';
import type { Client, ServiceType } from '@/lib/rules/entities';
import type { Tally } from '@/lib/rules/money';
import type { ClientOrder } from '@/lib/rules/searching';
import type { Balance } from '@/lib/rules/standing';
import type { Sql } from '../database';
import { serviceTypes } from '../tables';
import { hasOverdue, overdueOf } from './chargeRows';
import { clientsMatching, rowsMatching } from './clientFilter';

/** As a limit. */
export const EVERY_ROW = -1;

export interface ListedClient extends Pick<Client, 'id' | 'name' | 'address'> {
  owed: number;
  balance: Balance;
  /** Among their charges. Null unless the list is in that order. */
  nextVisit: Day | null;
}

const ORDERS: Record<ClientOrder, string> = {
  name: '',
  owed: 'owed DESC,',
  nextVisit: '',
  address: `k.addressKey = '', k.addressKey,`,
};

const NEXT_VISIT = `(SELECT min(visitDate) FROM charges INDEXED BY charges_by_client
  WHERE clientId = k.id AND dueDate >= ?1 AND visitDate >= ?1 AND kind IN ('scheduled', 'oneOff') AND status <> 'cancelled')`;

/** Of the client aliased `k`, on the day `?1`. */
const BALANCE = `CASE
  WHEN ${hasOverdue('k.id')} THEN 'overdue'
  WHEN EXISTS (SELECT 1 FROM charges INDEXED BY credit_by_client WHERE clientId = k.id AND kind = 'credit')
    OR EXISTS (SELECT 1 FROM charges INDEXED BY charges_by_client
      WHERE clientId = k.id AND dueDate > ?1 AND visitDate > ?1 AND paymentId IS NOT NULL) THEN 'paidAhead'
  ELSE 'upToDate' END`;

export async function balanceOf(sql: Sql, clientId: string, today: Day): Promise<Balance | undefined> {
  const query = `SELECT ${BALANCE} AS balance FROM clients k WHERE k.id = ?2`;
  return (await sql.first<{ balance: Balance }>(query, [today, clientId]))?.balance;
}

export function clientsListed(sql: Sql, filter: ClientFilter, order: ClientOrder, today: Day, limit: number) {
  const { text, params } = clientsMatching(filter);
  return sql.all<ListedClient>(
    `SELECT k.id, k.name, k.address, ${BALANCE} AS balance, ${order === 'nextVisit' ? NEXT_VISIT : 'NULL'} AS nextVisit,
       ${overdueOf('k.id')} + (SELECT total(total) FROM charges INDEXED BY charges_by_client
         WHERE clientId = k.id AND dueDate = ?1 AND status = 'pending') AS owed
    FROM clients k WHERE ${text} ORDER BY ${ORDERS[order]} k.searchKey, k.id LIMIT ?`,
    [today, ...params, limit],
  );
}

export async function clientIdsMatching(sql: Sql, filter: ClientFilter): Promise<string[]> {
  const { text, params } = clientsMatching(filter);
  return (await sql.all<{ id: string }>(`SELECT k.id FROM clients k WHERE ${text}`, params)).map(
    ({ id }) => id,
  );
}

export function countClients(sql: Sql): Promise<{ all: number; late: number }> {
  return sql.one(`SELECT count(*) AS "all", coalesce(sum(${hasOverdue('k.id')}), 0) AS late FROM clients k`);
}

export interface LateClient extends Tally {
  id: string;
  name: string;
  since: Day;
  remindedAt: string | null;
}

const OVERDUE = `charges c INDEXED BY overdue_by_client WHERE c.status = 'overdue'`;

/** Ranked by amount overdue. */
export function lateClients(sql: Sql, filter: ClientFilter, limit: number): Promise<LateClient[]> {
  const { text, params } = rowsMatching(filter, 'c');
  return sql.all<LateClient>(
    `SELECT k.id, k.name, k.remindedAt, o.count, o.total, o.since
     FROM (SELECT c.clientId, count(*) AS count, sum(c.total) AS total, min(c.dueDate) AS since
       FROM ${OVERDUE} AND ${text} GROUP BY c.clientId) o
     CROSS JOIN clients k ON k.id = o.clientId ORDER BY o.total DESC, k.searchKey LIMIT ?`,
    [...params, limit],
  );
}

export interface RunningOut extends Pick<Client, 'id' | 'name'> {
  visitsLeft: number;
  paidTo: Day;
}

/** Clients who paid for several visits at once, have one left at most, by `through`, and go on after it. */
export function clientsRunningOut(sql: Sql, today: Day, through: Day): Promise<RunningOut[]> {
  return sql.all<RunningOut>(
    `SELECT k.id, k.name, a.visitsLeft, a.paidTo FROM (
       SELECT clientId, paymentId, sum(visitDate > ?1) AS visitsLeft, max(visitDate) AS paidTo
       FROM charges INDEXED BY paid_before_visit WHERE visitDate > collectedAt AND visitDate >= ?1 AND kind = 'scheduled'
       GROUP BY +clientId HAVING visitsLeft <= 1 AND paidTo <= ?2) a
     CROSS JOIN clients k ON k.id = a.clientId
     WHERE (SELECT count(*) FROM charges INDEXED BY charges_by_payment WHERE paymentId = a.paymentId AND kind = 'scheduled') > 1
       AND EXISTS (SELECT 1 FROM charges INDEXED BY charges_by_client WHERE clientId = k.id AND dueDate > a.paidTo AND status = 'pending')
     ORDER BY a.paidTo, k.searchKey`,
    [today, through],
  );
}

export interface ServiceTypeRow extends ServiceType {
  clientCount: number;
  overdue: number;
}

export function serviceTypeRows(sql: Sql): Promise<ServiceTypeRow[]> {
  return serviceTypes.query(
    sql,
    `SELECT ${serviceTypes.columnList}, coalesce(o.total, 0) AS overdue,
       (SELECT count(DISTINCT clientId) FROM schedules WHERE serviceTypeId = t.id) AS clientCount
     FROM service_types t
     LEFT JOIN (SELECT c.serviceTypeId, sum(c.total) AS total FROM ${OVERDUE} GROUP BY 1) o ON o.serviceTypeId = t.id
     ORDER BY t.searchKey, t.id`,
  ) as Promise<ServiceTypeRow[]>;
}

/** It scans, and is asked only before a type is deleted. */
export const isTypeOnCharges = async (sql: Sql, id: string) =>
  (await sql.first('SELECT 1 FROM charges WHERE serviceTypeId = ? LIMIT 1', [id])) !== null;
