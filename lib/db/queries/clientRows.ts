import type { ClientFilter } from '@/lib/rules/chargeLists';
import type { Day } from '@/lib/rules/days';
import type { Client, ServiceType } from '@/lib/rules/entities';
import type { Tally } from '@/lib/rules/money';
import type { Sql } from '../database';
import { charges, clients, serviceTypes } from '../tables';
import { hasOverdue, SERVICE_NAME } from './chargeRows';
import { chargesMatching, clientsMatching } from './clientFilter';

export interface ClientRow extends Pick<Client, 'id' | 'name' | 'frequency'> {
  serviceName: string | null;
  standing: 'overdue' | 'upToDate' | 'inactive';
}

/** An inactive client who still owes shows as overdue: the debt matters more. */
export function clientRows(sql: Sql, filter: ClientFilter, limit: number): Promise<ClientRow[]> {
  const { text, params } = clientsMatching(filter);
  return sql.all<ClientRow>(
    `SELECT k.id, k.name, k.frequency, ${SERVICE_NAME},
       CASE WHEN ${hasOverdue('k.id')} THEN 'overdue' WHEN k.active THEN 'upToDate' ELSE 'inactive' END AS standing
     FROM clients k WHERE ${text} ORDER BY k.searchKey, k.id LIMIT ?`,
    [...params, limit],
  );
}

export function countClients(sql: Sql): Promise<{ all: number; late: number }> {
  return sql.one(`SELECT count(*) AS "all", coalesce(sum(${hasOverdue('k.id')}), 0) AS late FROM clients k`);
}

export interface LateClient extends Tally {
  id: string;
  name: string;
  since: Day;
}

const OVERDUE_BY_CLIENT = `
  SELECT c.clientId, count(*) AS count, sum(c.total) AS total, min(c.dueDate) AS since
  FROM charges c INDEXED BY overdue_by_client WHERE c.status = 'overdue'`;

/** Ranked by amount overdue. */
export function lateClients(sql: Sql, filter: ClientFilter, limit: number): Promise<LateClient[]> {
  const { text, params } = chargesMatching(filter);
  return sql.all<LateClient>(
    `SELECT k.id, k.name, o.count, o.total, o.since
     FROM (${OVERDUE_BY_CLIENT} AND ${text} GROUP BY c.clientId) o CROSS JOIN clients k ON k.id = o.clientId
     ORDER BY o.total DESC, k.searchKey LIMIT ?`,
    [...params, limit],
  );
}

export interface ServiceTypeRow extends ServiceType {
  clientCount: number;
  overdue: number;
}

export function serviceTypeRows(sql: Sql): Promise<ServiceTypeRow[]> {
  return sql.all<ServiceTypeRow>(
    `SELECT ${serviceTypes.columnList}, count(k.id) AS clientCount, coalesce(sum(o.total), 0) AS overdue
     FROM service_types t
       LEFT JOIN clients k ON k.serviceTypeId = t.id
       LEFT JOIN (${OVERDUE_BY_CLIENT} GROUP BY c.clientId) o ON o.clientId = k.id
     GROUP BY t.id ORDER BY t.searchKey, t.id`,
  );
}

export const clientsUsing = (sql: Sql, field: 'serviceTypeId' | 'taxRateId', id: string) =>
  clients.where(sql, `${field} = ? ORDER BY searchKey`, [id]);

export const allChargesOf = (sql: Sql, clientId: string) =>
  charges.where(sql, 'clientId = ? ORDER BY dueDate, rowid', [clientId]);
