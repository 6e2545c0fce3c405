import type { ClientFilter, Slice } from '@/lib/rules/chargeLists';
import { type Day, instantsOf } from '@/lib/rules/days';
import type { Tally } from '@/lib/rules/money';
import type { Sql } from '../database';
import { CHARGE_ROW_COLUMNS, type ChargeRow, WITH_CLIENT } from './chargeRows';
import { chargesMatching } from './clientFilter';

const PAID = 'charges c INDEXED BY paid_by_date';
const UNPAID = 'charges c INDEXED BY unpaid_by_due_date';
const paidWithin = (from: string, before: string) => `c.collectedAt >= ${from} AND c.collectedAt < ${before}`;
const dueWithin = (from: string, to: string, status: string) =>
  `c.collectedAt IS NULL AND c.dueDate BETWEEN ${from} AND ${to} AND c.status = ${status}`;

function boundsOf(slice: Slice): string[] {
  if (slice.status !== 'collected') return [slice.from, slice.to, slice.status];
  const { from, before } = instantsOf(slice);
  return [from, before];
}

function select(slice: Slice, filter: ClientFilter) {
  const clients = chargesMatching(filter);
  const paid = slice.status === 'collected';
  return {
    table: paid ? PAID : UNPAID,
    where: `${paid ? paidWithin('?', '?') : dueWithin('?', '?', '?')} AND ${clients.text}`,
    order: paid ? 'c.collectedAt DESC' : 'c.dueDate',
    params: [...boundsOf(slice), ...clients.params],
  };
}

/** Each slice with its count and amount, from the indexes alone and in one statement. */
export async function tallySlices<S extends Slice>(
  sql: Sql,
  slices: readonly S[],
  filter: ClientFilter = {},
): Promise<(S & Tally)[]> {
  const clients = chargesMatching(filter);
  const tally = `SELECT json_array(count(*), coalesce(sum(c.total), 0))`;
  const rows = await sql.all<{ tally: string }>(
    `WITH bounds AS MATERIALIZED (
       SELECT key, value ->> 0 AS low, value ->> 1 AS high, value ->> 2 AS status FROM json_each(?))
     SELECT iif(b.status IS NULL,
       (${tally} FROM ${PAID} WHERE ${paidWithin('b.low', 'b.high')} AND ${clients.text}),
       (${tally} FROM ${UNPAID} WHERE ${dueWithin('b.low', 'b.high', 'b.status')} AND ${clients.text})) AS tally
     FROM bounds b ORDER BY b.key`,
    [JSON.stringify(slices.map(boundsOf)), ...clients.params, ...clients.params],
  );
  return slices.map((slice, index) => {
    const [count, total] = JSON.parse(rows[index]?.tally ?? '[0,0]') as [number, number];
    return { ...slice, count, total };
  });
}

export async function countClientsIn(
  sql: Sql,
  slices: readonly Slice[],
  filter: ClientFilter,
): Promise<number> {
  const parts = slices.map((slice) => select(slice, filter));
  const union = parts
    .map(({ table, where }) => `SELECT c.clientId FROM ${table} WHERE ${where}`)
    .join(' UNION ALL ');
  const params = parts.flatMap((part) => part.params);
  return (
    await sql.one<{ count: number }>(`SELECT count(DISTINCT clientId) AS count FROM (${union})`, params)
  ).count;
}

export function rowsInSlice(
  sql: Sql,
  slice: Slice,
  filter: ClientFilter,
  limit: number,
): Promise<ChargeRow[]> {
  const { table, where, order, params } = select(slice, filter);
  return sql.all<ChargeRow>(
    `SELECT ${CHARGE_ROW_COLUMNS} FROM ${table} ${WITH_CLIENT} WHERE ${where}
     ORDER BY ${order}, k.searchKey, c.rowid LIMIT ?`,
    [...params, limit],
  );
}

export function idsInSlice(
  sql: Sql,
  slice: Slice,
  filter: ClientFilter,
): Promise<{ id: string; total: number }[]> {
  const { table, where, params } = select(slice, filter);
  return sql.all(`SELECT c.id, c.total FROM ${table} WHERE ${where}`, params);
}

export async function pendingDueDate(sql: Sql, end: 'min' | 'max'): Promise<Day | null> {
  const query = `SELECT ${end}(c.dueDate) AS day FROM ${UNPAID} WHERE c.collectedAt IS NULL AND c.status = 'pending'`;
  return (await sql.one<{ day: Day | null }>(query)).day;
}

export function taxByName(sql: Sql, slice: Slice): Promise<{ name: string; total: number }[]> {
  const { table, where, params } = select(slice, {});
  return sql.all(
    `SELECT c.taxName AS name, sum(c.taxAmount) AS total FROM ${table} WHERE ${where} AND c.taxAmount > 0
     GROUP BY c.taxName ORDER BY 2 DESC`,
    params,
  );
}
