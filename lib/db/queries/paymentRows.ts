import type { Day } from '@/lib/rules/days';
import type { Payment, Receipt } from '@/lib/rules/entities';
import type { Tally } from '@/lib/rules/money';
import type { Sql } from '../database';
import { deletedPayments, receipts, refunds } from '../tables';
import { SERVICE_NAME } from './chargeRows';

/** What a list shows of a payment. */
export interface PaymentRow extends Omit<Payment, 'amount'> {
  /** Under a filter on service type, only what it paid for that. */
  total: number;
  clientName: string;
  /** How many charges it paid, and the first one's day and service. */
  count: number;
  firstDay: Day | null;
  serviceName: string | null;
  receiptNumber: number | null;
}

export const ROWS_OF_PAYMENT = 'charges c INDEXED BY charges_by_payment WHERE c.paymentId = p.id';

/** Describes the payments that `page` selects with a `total`, in its order. */
export const describedPayments = (page: string, moreColumns = '') => `
  WITH p AS MATERIALIZED (${page})
  SELECT ${moreColumns} p.id, p.clientId, p.paidAt, p.method, p.note, p.total, k.name AS clientName,
    (SELECT count(c.scheduleId) FROM ${ROWS_OF_PAYMENT}) AS count,
    (SELECT min(c.visitDate) FROM ${ROWS_OF_PAYMENT} AND c.scheduleId IS NOT NULL) AS firstDay,
    (SELECT group_concat(name, ', ' ORDER BY name) FROM (SELECT DISTINCT ${SERVICE_NAME} AS name FROM ${ROWS_OF_PAYMENT})) AS serviceName,
    (SELECT c.receiptNumber FROM ${ROWS_OF_PAYMENT}) AS receiptNumber
  FROM p CROSS JOIN clients k ON k.id = p.clientId`;

export const paymentRowsOf = (sql: Sql, clientId: string, limit: number) =>
  sql.all<PaymentRow>(
    describedPayments(
      'SELECT *, amount AS total FROM payments WHERE clientId = ? ORDER BY paidAt DESC, rowid DESC LIMIT ?',
    ),
    [clientId, limit],
  );

export const tallyPaymentsOf = (sql: Sql, clientId: string) =>
  sql.one<Tally>(
    'SELECT count(*) AS count, coalesce(sum(amount), 0) AS total FROM payments WHERE clientId = ?',
    [clientId],
  );

export const refundsOf = (sql: Sql, clientId: string) =>
  refunds.where(sql, 'clientId = ? ORDER BY paidAt DESC', [clientId]);

export const deletedPaymentsOf = (sql: Sql, clientId: string) =>
  deletedPayments.where(sql, 'clientId = ? ORDER BY rowid DESC', [clientId]);

export const receiptsOfClient = (sql: Sql, clientId: string) =>
  receipts.where(sql, 'clientId = ? ORDER BY number', [clientId]);

export const receiptsOfPayments = (sql: Sql, ids: readonly string[]) =>
  receipts.where(sql, 'paymentId IN (SELECT value FROM json_each(?)) ORDER BY number', [JSON.stringify(ids)]);

export const newestReceipts = (sql: Sql, limit: number): Promise<Receipt[]> =>
  receipts.where(sql, 'true ORDER BY number DESC LIMIT ?', [limit]);

export const setReceiptNumber = (sql: Sql, paymentId: string, number: number | null) =>
  sql.run('UPDATE charges SET receiptNumber = ? WHERE paymentId = ?', [number, paymentId]);

export const voidReceiptsOfClient = (sql: Sql, clientId: string, at: string) =>
  sql.run('UPDATE receipts SET paymentId = NULL, voidedAt = coalesce(voidedAt, ?) WHERE clientId = ?', [
    at,
    clientId,
  ]);

const METHODS_LOOKED_AT = 300;

/** The user's own words, the most used first. */
export async function methodsInUse(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ method: string }>(
    `SELECT method FROM (
       SELECT method FROM clients UNION ALL SELECT * FROM (SELECT method FROM payments ORDER BY rowid DESC LIMIT ${METHODS_LOOKED_AT}))
     WHERE method <> '' GROUP BY method ORDER BY count(*) DESC, method`,
  );
  return rows.map(({ method }) => method);
}
