import { kindText, statusText } from '@/lib/i18n/chargeText';
import type { Locale } from '@/lib/i18n/locale';
import { serviceNamesIn } from '@/lib/i18n/termsText';
import type { OnProgress } from '@/lib/pace';
import { byDueDate } from '@/lib/rules/charges';
import { dayOf } from '@/lib/rules/days';
import type { Book, Charge } from '@/lib/rules/entities';
import { byId } from '@/lib/rules/lists';
import { type Column, csvOf } from './csv';

/** Translating is slow, and a book has few different words in a column. */
function once(keyOf: (charge: Charge) => string, textOf: (charge: Charge) => string) {
  const known: Record<string, string> = {};
  return (charge: Charge) => (known[keyOf(charge)] ??= textOf(charge));
}

export function chargesCsv(
  book: Pick<Book, 'clients' | 'serviceTypes' | 'schedules' | 'charges' | 'payments'>,
  locale: Locale,
  onProgress?: OnProgress,
): AsyncGenerator<string> {
  const [clients, payments] = [byId(book.clients), byId(book.payments)];
  const columns: Column<Charge>[] = [
    { header: 'columns.client', typed: ({ clientId }) => clients.get(clientId)?.name },
    { header: 'columns.service', typed: serviceNamesIn(book) },
    { header: 'columns.dueDate', plain: ({ dueDate }) => dueDate },
    {
      header: 'columns.status',
      plain: once(
        ({ cancelReason, status }) => cancelReason ?? status,
        (charge) => statusText(locale, charge),
      ),
    },
    { header: 'columns.datePaid', plain: ({ collectedAt }) => collectedAt && dayOf(new Date(collectedAt)) },
    { header: 'columns.subtotal', amount: ({ subtotal }) => subtotal },
    { header: 'columns.taxName', typed: ({ taxName }) => taxName },
    { header: 'columns.tax', amount: ({ taxAmount }) => taxAmount },
    { header: 'columns.total', amount: ({ total }) => total },
    { header: 'columns.currency', plain: () => locale.currency },
    { header: 'columns.receiptNumber', plain: ({ receiptNumber }) => receiptNumber },
    { header: 'columns.note', typed: ({ note }) => note },
    { header: 'columns.visitDate', plain: ({ visitDate }) => visitDate },
    {
      header: 'columns.kind',
      plain: once(
        ({ kind }) => kind,
        (charge) => kindText(locale, charge),
      ),
    },
    { header: 'columns.method', typed: ({ paymentId }) => payments.get(paymentId)?.method },
    { header: 'columns.paymentNote', typed: ({ paymentId }) => payments.get(paymentId)?.note },
  ];
  return csvOf(columns, [...book.charges].sort(byDueDate), locale, onProgress);
}
