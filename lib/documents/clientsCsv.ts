import type { Locale } from '@/lib/i18n/locale';
import { dueText, rhythmText, taxText } from '@/lib/i18n/termsText';
import { isOpen, isSpare } from '@/lib/rules/charges';
import { addMonths, calendar, type Day, later } from '@/lib/rules/days';
import type { Book, Charge, Schedule } from '@/lib/rules/entities';
import { byId, groupedBy } from '@/lib/rules/lists';
import { termsOn } from '@/lib/rules/scheduling/terms';
import { visitsOf } from '@/lib/rules/scheduling/visits';
import { currentPause } from '@/lib/rules/standing';
import { inNameOrder } from '@/lib/rules/text';
import { type Column, csvOf } from './csv';

/** What is open up to today, less the credit and what is paid on later visits. */
function shareOfBalance(charge: Charge, today: Day): number {
  if (isSpare(charge)) return charge.kind === 'credit' ? -charge.total : 0;
  if (charge.visitDate <= today) return isOpen(charge) ? charge.total : 0;
  return charge.status === 'collected' ? -charge.total : 0;
}

/** Today's visit is in the balance, so the next is after it. */
function nextVisit(schedule: Schedule, today: Day) {
  const from = later(calendar(today).next, schedule.startDate);
  const within = (months: number) =>
    visitsOf(schedule, { from, to: addMonths(from, months) }).find(({ paused }) => !paused);
  return within(1) ?? within(25);
}

/** A row for each service, in the words that Import reads. A client's balance is on their first row. */
export function clientsCsv(
  book: Pick<Book, 'clients' | 'serviceTypes' | 'taxRates' | 'schedules' | 'charges'>,
  locale: Locale,
  today: Day,
): AsyncGenerator<string> {
  const [types, rates] = [byId(book.serviceTypes), byId(book.taxRates)];
  const schedules = groupedBy(book.schedules, ({ clientId }) => clientId);
  const balances = new Map<string, number>();
  for (const charge of book.charges)
    balances.set(charge.clientId, (balances.get(charge.clientId) ?? 0) + shareOfBalance(charge, today));

  const rows = inNameOrder(book.clients).flatMap((client) =>
    (schedules.get(client.id) ?? []).map((schedule, index) => {
      const visit = nextVisit(schedule, today);
      const terms = visit?.terms ?? termsOn(schedule, calendar(today).next);
      const standing = visit ? null : currentPause(schedule, today)?.ends === false ? 'paused' : 'inactive';
      const balance = index === 0 ? (balances.get(client.id) ?? 0) : 0;
      return { client, schedule, terms, next: visit?.day, standing, balance } as const;
    }),
  );
  const columns: Column<(typeof rows)[number]>[] = [
    { header: 'form.name', typed: ({ client }) => client.name },
    { header: 'form.address', typed: ({ client }) => client.address },
    { header: 'form.phone', typed: ({ client }) => client.phone },
    { header: 'form.email', typed: ({ client }) => client.email },
    { header: 'columns.service', typed: ({ schedule }) => types.get(schedule.serviceTypeId)?.name },
    { header: 'fields.label', typed: ({ schedule }) => schedule.label },
    { header: 'fields.price', amount: ({ terms }) => terms.amount },
    { header: 'columns.tax', typed: ({ terms }) => taxText(locale, rates.get(terms.taxRateId) ?? null) },
    { header: 'form.frequency', typed: ({ terms }) => rhythmText(locale, terms.rhythm) },
    { header: 'fields.due', plain: ({ terms }) => dueText(locale, terms.due) },
    { header: 'fields.next', plain: ({ next }) => next },
    { header: 'fields.balance', amount: ({ balance }) => balance },
    { header: 'columns.method', typed: ({ client }) => client.method },
    { header: 'business.taxNumber', typed: ({ client }) => client.taxNumber },
    {
      header: 'columns.status',
      plain: ({ standing }) => locale.t(standing ? `standing.${standing}` : 'form.active'),
    },
    { header: 'fields.notes', typed: ({ client }) => client.notes },
  ];
  return csvOf(columns, rows, locale);
}
