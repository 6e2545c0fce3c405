import { type DayRange, instantsOf } from '@/lib/rules/days';
import type { Sql } from '../database';

// Unlike the cards, reports take a refund and its tax off on the day that it was made.

const RECEIVED = `payments p INDEXED BY payments_by_date CROSS JOIN charges c INDEXED BY charges_by_payment ON c.paymentId = p.id
  WHERE p.paidAt >= ?1 AND p.paidAt < ?2`;
const REFUNDED = `refunds p INDEXED BY refunds_by_date CROSS JOIN charges c INDEXED BY charges_by_refund ON c.refundId = p.id
  WHERE p.paidAt >= ?1 AND p.paidAt < ?2`;

export function taxByName(sql: Sql, range: DayRange): Promise<{ name: string; total: number }[]> {
  const { from, before } = instantsOf(range);
  return sql.all(
    `SELECT name, sum(tax) AS total FROM (
       SELECT c.taxName AS name, c.taxAmount AS tax FROM ${RECEIVED} UNION ALL SELECT c.taxName, -c.taxAmount FROM ${REFUNDED})
     WHERE tax <> 0 GROUP BY name ORDER BY 2 DESC`,
    [from, before],
  );
}

export const refundsIn = (sql: Sql, range: DayRange) =>
  sql.all<{ paidAt: string; total: number }>(
    'SELECT paidAt, amount AS total FROM refunds WHERE paidAt >= ? AND paidAt < ?',
    Object.values(instantsOf(range)),
  );

export async function writtenOffIn(sql: Sql, { from, to }: DayRange): Promise<number> {
  const query =
    'SELECT coalesce(sum(total), 0) AS total FROM charges INDEXED BY written_off_by_day WHERE writtenOffOn BETWEEN ? AND ?';
  return (await sql.one<{ total: number }>(query, [from, to])).total;
}
