// Sums of the money received in some days. Unlike the cards, they take a refund and its tax off on its own day.
import { byClockOffset, instantsOf, type DayRange } from '@/lib/rules/days';
import { groupedBy } from '@/lib/rules/lists';
import { rateKeyOf } from '@/lib/rules/money';
import { found } from '@/lib/rules/refusal';
import type { Breakdown, IncomeFilter, IncomeLine, Lateness, RateIncome } from '@/lib/rules/reports';
import type { Sql } from '../database';
import { SECONDS_LATE } from '../migrations/version2Schema';

/** The rows of refunds `p` made from instant ?1 until ?2, as `c`. */
export const REFUNDED = `refunds p INDEXED BY refunds_by_date
  CROSS JOIN charges c INDEXED BY charges_by_refund ON c.refundId = p.id AND p.paidAt >= ?1 AND p.paidAt < ?2`;

export const USE = `CASE c.kind WHEN 'tip' THEN 'tip' WHEN 'credit' THEN 'credit' WHEN 'refunded' THEN 'credit' ELSE 'service' END`;

export const boundsOfDays = (range: DayRange) => Object.values(instantsOf(range));

/**
 * A row for each value of an index's first columns, found by stepping from one value to the next. Summing each
 * one's stretch of the index needs no sorting, which is most of what grouping a year's rows would cost.
 */
function oneOfEach(table: string, index: string, columns: string[], condition = 'true'): string {
  const first = (more: string) =>
    `(SELECT rowid FROM ${table} INDEXED BY ${index} WHERE ${condition} AND ${more} ORDER BY ${columns} LIMIT 1)`;
  const next = columns
    .map((column, at) => [
      ...columns.slice(0, at).map((same) => `${same} IS x.${same}`),
      `${column} > coalesce(x.${column}, '')`,
    ])
    .map((tests) => first(tests.join(' AND ')))
    .reverse();
  return `(WITH RECURSIVE steps (position) AS (
      SELECT ${first('true')} UNION ALL
      SELECT coalesce(${next}, NULL) FROM steps CROSS JOIN ${table} x ON x.rowid = position)
    SELECT ${columns} FROM steps CROSS JOIN ${table} x ON x.rowid = position)`;
}

const EACH_RATE_AND_TYPE = oneOfEach(
  'charges',
  'income_by_rate',
  ['taxName', 'taxPercent', 'serviceTypeId'],
  'collectedAt IS NOT NULL',
);
const OF_RATE_AND_TYPE = `c.taxName = r.taxName AND c.taxPercent = r.taxPercent AND c.serviceTypeId IS r.serviceTypeId
  AND c.collectedAt >= ?1 AND c.collectedAt < ?2`;

/** The rows collected from instant ?1 until ?2, as `c`. */
export const COLLECTED = `${EACH_RATE_AND_TYPE} r CROSS JOIN charges c INDEXED BY income_by_rate ON ${OF_RATE_AND_TYPE}`;

/** Where the clock is ?3 seconds ahead of UTC. */
export const DAYS_LATE = `(${SECONDS_LATE} + CAST(?3 AS INTEGER)) / 86400`;

/** Base and tax for each name and rate, the highest first, and how late charges were paid. One pass gives both. */
export async function ratesAndLateness(sql: Sql, range: DayRange) {
  const pieces = await Promise.all(
    byClockOffset(range).map(({ from, before, offset }) =>
      sql.all<{ taxName: string; taxPercent: number; sums: string }>(
        `SELECT r.taxName, r.taxPercent,
                (SELECT json_array(sum(total), sum(taxAmount), count(${SECONDS_LATE}),
                          sum(${DAYS_LATE}) FILTER (WHERE ${SECONDS_LATE} >= 86400 - ?3))
                 FROM charges c INDEXED BY income_by_rate WHERE ${OF_RATE_AND_TYPE}) AS sums
         FROM ${EACH_RATE_AND_TYPE} r
         UNION ALL SELECT taxName, taxPercent, json_array(-total, -taxAmount) FROM ${REFUNDED}`,
        [from, before, offset],
      ),
    ),
  );
  const rows = pieces.flat().map((row) => ({ ...row, sums: JSON.parse(row.sums) as (number | null)[] }));
  const sumAt = (index: number, some = rows) => some.reduce((sum, { sums }) => sum + (sums[index] ?? 0), 0);
  const used = groupedBy(
    rows.filter(({ sums }) => sums[0] !== null),
    rateKeyOf,
  );
  const rates = [...used.values()].map((same): RateIncome => {
    const [{ taxName, taxPercent }, total, taxAmount] = [found(same[0]), sumAt(0, same), sumAt(1, same)];
    return { taxName, taxPercent, subtotal: total - taxAmount, taxAmount, total };
  });
  return {
    rates: rates.sort((a, b) => b.taxPercent - a.taxPercent || b.taxName.length - a.taxName.length),
    lateness: { paid: sumAt(2), days: sumAt(3) } satisfies Lateness,
  };
}

const PAID_IN_RANGE = 'paidAt >= ?1 AND paidAt < ?2';

/** Beside `name` and `total`, each selects the fields of its filter. */
const BREAKDOWN_QUERIES: Record<Breakdown, string> = {
  method: `
    SELECT method, method AS name, sum(total) AS total FROM (
      SELECT method, (SELECT sum(amount) FROM payments INDEXED BY payments_by_method WHERE method = m.method AND ${PAID_IN_RANGE}) AS total
      FROM ${oneOfEach('payments', 'payments_by_method', ['method'])} m
      UNION ALL SELECT method, -amount FROM refunds WHERE ${PAID_IN_RANGE})
    GROUP BY 1`,
  service: `
    SELECT use, serviceTypeId, coalesce((SELECT name FROM service_types WHERE id = serviceTypeId), '') AS name, sum(total) AS total FROM (
      SELECT u.value AS use, r.serviceTypeId,
             (SELECT sum(total) FROM charges c INDEXED BY income_by_rate WHERE ${OF_RATE_AND_TYPE} AND ${USE} = u.value) AS total
      FROM ${EACH_RATE_AND_TYPE} r CROSS JOIN json_each('["service", "credit", "tip"]') u
      WHERE u.value = 'service' OR r.serviceTypeId IS NULL
      UNION ALL SELECT ${USE}, c.serviceTypeId, -c.total FROM ${REFUNDED})
    GROUP BY 1, 2`,
  client: `
    SELECT clientId, (SELECT name FROM clients WHERE id = clientId) AS name, sum(amount) AS total FROM (
      SELECT k.id AS clientId, (SELECT sum(amount) FROM payments INDEXED BY payments_by_client WHERE clientId = k.id AND ${PAID_IN_RANGE}) AS amount
      FROM clients k
      UNION ALL SELECT clientId, -amount FROM refunds WHERE ${PAID_IN_RANGE})
    GROUP BY 1`,
};

/** The largest first. */
export async function incomeBy(sql: Sql, breakdown: Breakdown, range: DayRange): Promise<IncomeLine[]> {
  const rows = await sql.all<IncomeFilter & { name: string; total: number | null }>(
    `${BREAKDOWN_QUERIES[breakdown]} ORDER BY total DESC, name`,
    boundsOfDays(range),
  );
  return rows.flatMap(({ name, total, ...filter }) => (total === null ? [] : { name, total, filter }));
}

export const refundsIn = (sql: Sql, range: DayRange) =>
  sql.all<{ paidAt: string; total: number }>(
    `SELECT paidAt, amount AS total FROM refunds WHERE ${PAID_IN_RANGE}`,
    boundsOfDays(range),
  );

export const tipsAndWriteOffs = (sql: Sql, range: DayRange) =>
  sql.one<{ tips: number; writtenOff: number }>(
    `SELECT (SELECT total(total) FROM charges INDEXED BY tips_by_date WHERE kind = 'tip' AND collectedAt >= ? AND collectedAt < ?) AS tips,
            (SELECT total(total) FROM charges INDEXED BY written_off_by_day WHERE writtenOffOn BETWEEN ? AND ?) AS writtenOff`,
    [...boundsOfDays(range), range.from, range.to],
  );
