// The rows behind the figures of a report.
import { byClockOffset, type DayRange } from '@/lib/rules/days';
import type { Amounts } from '@/lib/rules/money';
import type { Entry, IncomeFilter } from '@/lib/rules/reports';
import type { Sql } from '../database';
import { receipts } from '../tables';
import { SINGLE_COLUMNS, WITH_CLIENT, type ChargeRow } from './chargeRows';
import { boundsOfDays, COLLECTED, DAYS_LATE, REFUNDED, USE } from './income';
import { describedPayments, ROWS_OF_PAYMENT, type PaymentRow } from './paymentRows';

/** A payment, or the part of it that a filter picks out. A refund has negative amounts. */
export interface IncomeRow extends PaymentRow {
  taxAmount: number;
}

/** Each takes its value from the filter, which is bound as ?3. */
const TESTS = {
  method: 'p.method',
  clientId: 'p.clientId',
  taxName: 'c.taxName',
  taxPercent: 'c.taxPercent',
  use: USE,
  serviceTypeId: 'c.serviceTypeId',
};

const matching = (filter: IncomeFilter) =>
  Object.entries(TESTS)
    .filter(([field]) => field in filter)
    .map(([field, column]) => `${column} IS ?3 ->> '${field}'`)
    .join(' AND ') || '?3 IS NOT NULL';

const RECEIVED = `payments p INDEXED BY payments_by_date
  CROSS JOIN charges c INDEXED BY charges_by_payment ON c.paymentId = p.id AND p.paidAt >= ?1 AND p.paidAt < ?2`;

/** The newest first. */
export function paymentsMatching(sql: Sql, range: DayRange, filter: IncomeFilter, limit: number) {
  const sum = (column: string) =>
    `(SELECT sum(c.${column}) FROM ${ROWS_OF_PAYMENT} AND ${matching(filter)}) AS ${column}`;
  return sql.all<IncomeRow>(
    describedPayments(
      `SELECT p.*, ${sum('total')}, ${sum('taxAmount')} FROM payments p INDEXED BY payments_by_date
       WHERE p.paidAt >= ?1 AND p.paidAt < ?2 AND total IS NOT NULL ORDER BY p.paidAt DESC, p.rowid DESC LIMIT ?4`,
      'p.taxAmount,',
    ),
    [...boundsOfDays(range), JSON.stringify(filter), limit],
  );
}

export const refundsMatching = (sql: Sql, range: DayRange, filter: IncomeFilter) =>
  sql.all<IncomeRow>(
    describedPayments(
      `SELECT p.*, -sum(c.total) AS total, -sum(c.taxAmount) AS taxAmount FROM ${REFUNDED}
       WHERE ${matching(filter)} GROUP BY p.rowid ORDER BY p.paidAt DESC`,
      'p.taxAmount,',
    ),
    [...boundsOfDays(range), JSON.stringify(filter)],
  );

/** Of all the payments that match, loaded or not. Their tax is summed only for a filter on the rows. */
export function sumMatching(sql: Sql, range: DayRange, filter: IncomeFilter) {
  const source =
    filter.use || filter.taxName !== undefined
      ? `total(c.total) AS total, total(c.taxAmount) AS taxAmount FROM ${COLLECTED} WHERE`
      : 'total(amount) AS total, 0 AS taxAmount FROM payments p WHERE paidAt >= ?1 AND paidAt < ?2 AND';
  return sql.one<Pick<Amounts, 'total' | 'taxAmount'>>(`SELECT ${source} ${matching(filter)}`, [
    ...boundsOfDays(range),
    JSON.stringify(filter),
  ]);
}

export const writtenOffRows = (sql: Sql, { from, to }: DayRange) =>
  sql.all<ChargeRow>(
    `SELECT ${SINGLE_COLUMNS} FROM charges c INDEXED BY written_off_by_day ${WITH_CLIENT}
     WHERE c.writtenOffOn BETWEEN ? AND ? ORDER BY c.writtenOffOn DESC, c.dueDate`,
    [from, to],
  );

/** The latest payers first. */
export async function rowsPaidLate(sql: Sql, range: DayRange, limit: number): Promise<ChargeRow[]> {
  const pieces = await Promise.all(
    byClockOffset(range).map(({ from, before, offset }) =>
      sql.all<ChargeRow & { daysLate: number }>(
        `SELECT page.daysLate, ${SINGLE_COLUMNS}
         FROM (SELECT c.rowid AS position, ${DAYS_LATE} AS daysLate FROM ${COLLECTED} WHERE daysLate > 0 ORDER BY 2 DESC, 1 LIMIT ?4) page
         CROSS JOIN charges c ON c.rowid = page.position ${WITH_CLIENT}`,
        [from, before, offset, limit],
      ),
    ),
  );
  return pieces
    .flat()
    .sort((a, b) => b.daysLate - a.daysLate)
    .slice(0, limit);
}

/** Oldest first. */
export function entriesByRate(sql: Sql, range: DayRange): Promise<Entry[]> {
  const entries = (source: string, sign: string, receiptNumber: string) => `
    SELECT p.paidAt, p.rowid AS position, (SELECT name FROM clients WHERE id = p.clientId) AS clientName, p.method,
           c.taxName, c.taxPercent, ${sign}sum(c.total) AS total, ${sign}sum(c.taxAmount) AS taxAmount,
           sum(iif(c.kind = 'tip', c.total, 0)) AS tip, ${receiptNumber} AS receiptNumber
    FROM ${source} GROUP BY p.paidAt, p.rowid, c.taxName, c.taxPercent`;
  return sql.all(
    `${entries(RECEIVED, '', 'c.receiptNumber')} UNION ALL ${entries(REFUNDED, '-', 'NULL')} ORDER BY 1, 2`,
    boundsOfDays(range),
  );
}

/** By the day paid or the day of issue, so that a gap in the numbers is explained on either count. */
export const voidReceiptsIn = (sql: Sql, { from, to }: DayRange) =>
  receipts.where(
    sql,
    `voidedAt IS NOT NULL AND (facts ->> 'paidOn' BETWEEN ?1 AND ?2 OR facts ->> 'issuedOn' BETWEEN ?1 AND ?2) ORDER BY number`,
    [from, to],
  );
