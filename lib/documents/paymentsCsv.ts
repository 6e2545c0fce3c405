import type { Locale } from '@/lib/i18n/locale';
import type { OnProgress } from '@/lib/pace';
import { dayPaid } from '@/lib/rules/charges';
import { byDay } from '@/lib/rules/days';
import type { Book, Charge, Payment } from '@/lib/rules/entities';
import { byId, groupedBy } from '@/lib/rules/lists';
import { type Column, csvOf } from './csv';

interface Entry {
  record: Payment;
  rows: Charge[];
  sign: 1 | -1;
}

const sumOf = (amountOf: (row: Charge) => number) => (entry: Entry) =>
  entry.rows.reduce((sum, row) => sum + entry.sign * amountOf(row), 0);

/** One row a payment, and one with negative amounts for each refund. */
export function paymentsCsv(
  book: Pick<Book, 'clients' | 'charges' | 'payments' | 'refunds'>,
  locale: Locale,
  onProgress?: OnProgress,
): AsyncGenerator<string> {
  const clients = byId(book.clients);
  function entriesOf(
    records: readonly Payment[],
    link: 'paymentId' | 'refundId',
    sign: Entry['sign'],
  ): Entry[] {
    if (records.length === 0) return [];
    const rows = groupedBy(book.charges, (charge) => charge[link]);
    return records.map((record) => ({ record, sign, rows: rows.get(record.id) ?? [] }));
  }
  const kinds = { 1: locale.t('payments.title'), [-1]: locale.t('refunds.title') };
  const columns: Column<Entry>[] = [
    { header: 'columns.client', typed: ({ record }) => clients.get(record.clientId)?.name },
    { header: 'columns.datePaid', plain: ({ record }) => dayPaid(record) },
    { header: 'columns.kind', plain: ({ sign }) => kinds[sign] },
    { header: 'columns.method', typed: ({ record }) => record.method },
    { header: 'columns.subtotal', amount: sumOf(({ subtotal }) => subtotal) },
    {
      header: 'columns.taxName',
      typed: ({ rows }) => [...new Set(rows.map(({ taxName }) => taxName))].filter(Boolean).join(' + '),
    },
    { header: 'columns.tax', amount: sumOf(({ taxAmount }) => taxAmount) },
    { header: 'columns.total', amount: sumOf(({ total }) => total) },
    { header: 'columns.tip', amount: sumOf(({ kind, total }) => (kind === 'tip' ? total : 0)) },
    { header: 'columns.currency', plain: () => locale.currency },
    {
      header: 'columns.receiptNumber',
      plain: ({ rows, sign }) => (sign > 0 ? rows[0]?.receiptNumber : null),
    },
    { header: 'columns.note', typed: ({ record }) => record.note },
  ];
  const entries = [...entriesOf(book.payments, 'paymentId', 1), ...entriesOf(book.refunds, 'refundId', -1)];
  return csvOf(
    columns,
    entries.sort((a, b) => byDay(a.record.paidAt, b.record.paidAt)),
    locale,
    onProgress,
  );
}
