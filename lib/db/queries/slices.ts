import type { ClientFilter, Slice } from '@/lib/rules/chargeLists';
import { type Day, instantsOf } from '@/lib/rules/days';
import type { Tally } from '@/lib/rules/money';
import type { Sql } from '../database';
import { BY_CLIENT_AND_DAY, type ChargeRow, GROUPED_COLUMNS, WITH_CLIENT } from './chargeRows';
import { rowsMatching } from './clientFilter';
import { describedPayments, type PaymentRow } from './paymentRows';

export type ListRow = ChargeRow | PaymentRow;

/** Where each kind of slice is read from, given the SQL for its bounds. What is collected is counted in payments. */
function sourcesFor(filter: ClientFilter) {
  const byService = filter.serviceTypeId !== undefined;
  const [charges, payments] = [rowsMatching(filter, 'c'), rowsMatching(filter, byService ? 'c' : 'p')];
  const rows = byService ? 'CROSS JOIN charges c INDEXED BY charges_by_payment ON c.paymentId = p.id' : '';
  return {
    params: charges.params,
    paid: (from = '?', before = '?') =>
      `payments p INDEXED BY payments_by_date ${rows} WHERE p.paidAt >= ${from} AND p.paidAt < ${before} AND ${payments.text}`,
    paidCount: byService ? 'count(DISTINCT p.rowid)' : 'count(*)',
    paidTotal: byService ? 'sum(c.total)' : 'sum(p.amount)',
    unpaid: ({ from = '?', to = '?', status = '?', join = '' } = {}) =>
      `charges c INDEXED BY unpaid_by_due_date ${join} WHERE c.collectedAt IS NULL AND c.dueDate BETWEEN ${from} AND ${to} AND c.status = ${status} AND ${charges.text}`,
  };
}

function boundsOf(slice: Slice): string[] {
  if (slice.status !== 'collected') return [slice.from, slice.to, slice.status];
  const { from, before } = instantsOf(slice);
  return [from, before];
}

/** Each slice with its count and amount, from the indexes alone and in one statement. */
export async function tallySlices<S extends Slice>(
  sql: Sql,
  slices: readonly S[],
  filter: ClientFilter = {},
): Promise<(S & Tally)[]> {
  const { paid, paidCount, paidTotal, unpaid, params } = sourcesFor(filter);
  const rows = await sql.all<{ tally: string }>(
    `WITH bounds AS MATERIALIZED (
       SELECT key, value ->> 0 AS low, value ->> 1 AS high, value ->> 2 AS status FROM json_each(?))
     SELECT iif(b.status IS NULL,
       (SELECT json_array(${paidCount}, coalesce(${paidTotal}, 0)) FROM ${paid('b.low', 'b.high')}),
       (SELECT json_array(count(*), coalesce(sum(c.total), 0)) FROM ${unpaid({ from: 'b.low', to: 'b.high', status: 'b.status' })})) AS tally
     FROM bounds b ORDER BY b.key`,
    [JSON.stringify(slices.map(boundsOf)), ...params, ...params],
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
  const { paid, unpaid, params } = sourcesFor(filter);
  const parts = slices.map(({ status }) =>
    status === 'collected' ? `SELECT p.clientId FROM ${paid()}` : `SELECT c.clientId FROM ${unpaid()}`,
  );
  const { count } = await sql.one<{ count: number }>(
    `SELECT count(DISTINCT clientId) AS count FROM (${parts.join(' UNION ALL ')})`,
    slices.flatMap((slice) => [...boundsOf(slice), ...params]),
  );
  return count;
}

/** Due dates rising. Only the days that the page reaches are grouped and sorted. */
export function chargesInSlice(
  sql: Sql,
  slice: Slice,
  filter: ClientFilter,
  limit: number,
): Promise<ChargeRow[]> {
  const { unpaid, params } = sourcesFor(filter);
  return sql.all<ChargeRow>(
    `WITH page AS (SELECT DISTINCT c.dueDate, c.clientId FROM ${unpaid()} ORDER BY c.dueDate LIMIT ?)
     SELECT ${GROUPED_COLUMNS} FROM ${unpaid({ to: '(SELECT max(dueDate) FROM page)', join: WITH_CLIENT })}
     ${BY_CLIENT_AND_DAY} ORDER BY c.dueDate, k.searchKey, c.clientId, c.rowid LIMIT ?`,
    [...boundsOf(slice), ...params, limit, slice.from, slice.status, ...params, limit],
  );
}

/** The newest first. */
function paymentsInSlice(sql: Sql, slice: Slice, filter: ClientFilter, limit: number): Promise<PaymentRow[]> {
  const { paid, paidTotal, params } = sourcesFor(filter);
  const page =
    filter.serviceTypeId === undefined
      ? `SELECT p.*, p.amount AS total FROM ${paid()}`
      : `SELECT p.*, ${paidTotal} AS total FROM ${paid()} GROUP BY p.rowid`;
  return sql.all<PaymentRow>(describedPayments(`${page} ORDER BY p.paidAt DESC, p.rowid DESC LIMIT ?`), [
    ...boundsOf(slice),
    ...params,
    limit,
  ]);
}

export const rowsInSlice = (...query: Parameters<typeof chargesInSlice>): Promise<ListRow[]> =>
  (query[1].status === 'collected' ? paymentsInSlice : chargesInSlice)(...query);

export function idsInSlice(
  sql: Sql,
  slice: Slice,
  filter: ClientFilter,
): Promise<{ id: string; total: number }[]> {
  const { unpaid, params } = sourcesFor(filter);
  return sql.all(`SELECT c.id, c.total FROM ${unpaid()}`, [...boundsOf(slice), ...params]);
}

export async function pendingDueDate(sql: Sql, end: 'min' | 'max'): Promise<Day | null> {
  const query = `SELECT ${end}(dueDate) AS day FROM charges INDEXED BY unpaid_by_due_date WHERE collectedAt IS NULL AND status = 'pending'`;
  return (await sql.one<{ day: Day | null }>(query)).day;
}
