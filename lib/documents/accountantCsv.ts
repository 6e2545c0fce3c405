import type { Locale } from '@/lib/i18n/locale';
import type { OnProgress } from '@/lib/pace';
import { dayPaid } from '@/lib/rules/charges';
import { byDay, type Day } from '@/lib/rules/days';
import type { Receipt } from '@/lib/rules/entities';
import type { Entry } from '@/lib/rules/reports';
import { csvOf, type Column } from './csv';

type Row = Pick<Entry, 'clientName' | 'method' | 'receiptNumber'> & { day: Day; kind: string; entry?: Entry };

/**
 * A row for each payment and refund at each of its tax rates, so that any column can be summed by rate.
 * A void receipt has a row with no amounts. It holds no notes.
 */
export function accountantCsv(
  entries: readonly Entry[],
  voidReceipts: readonly Receipt[],
  locale: Locale,
  onProgress?: OnProgress,
): AsyncGenerator<string> {
  const [payment, refund, voided] = [
    locale.t('payments.title'),
    locale.t('refunds.title'),
    locale.t('accountant.voidReceipt'),
  ];
  const rows = [
    ...entries.map((entry): Row => {
      const { clientName, method, receiptNumber, paidAt, total } = entry;
      return {
        clientName,
        method,
        receiptNumber,
        entry,
        day: dayPaid({ paidAt }),
        kind: total < 0 ? refund : payment,
      };
    }),
    ...voidReceipts.map(({ number, facts }): Row => ({
      clientName: facts.client.name,
      method: facts.method,
      receiptNumber: number,
      day: facts.paidOn,
      kind: voided,
    })),
  ];
  const columns: Column<Row>[] = [
    { header: 'columns.datePaid', plain: ({ day }) => day },
    { header: 'columns.kind', plain: ({ kind }) => kind },
    { header: 'columns.client', typed: ({ clientName }) => clientName },
    { header: 'reports.base', amount: ({ entry }) => entry && entry.total - entry.taxAmount },
    { header: 'columns.taxName', typed: ({ entry }) => entry?.taxName },
    { header: 'accountant.rate', number: ({ entry }) => entry?.taxPercent },
    { header: 'columns.tax', amount: ({ entry }) => entry?.taxAmount },
    { header: 'columns.total', amount: ({ entry }) => entry?.total },
    { header: 'columns.tip', amount: ({ entry }) => entry?.tip },
    { header: 'columns.currency', plain: () => locale.currency },
    { header: 'columns.method', typed: ({ method }) => method },
    { header: 'columns.receiptNumber', plain: ({ receiptNumber }) => receiptNumber },
  ];
  return csvOf(
    columns,
    rows.sort((a, b) => byDay(a.day, b.day)),
    locale,
    onProgress,
  );
}
