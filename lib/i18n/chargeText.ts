import type { Day } from '@/lib/rules/days';
import type { Charge } from '@/lib/rules/entities';
import type { PaidAhead } from '@/lib/rules/ledger/paidAhead';
import { groupedBy } from '@/lib/rules/lists';
import { type Price, taxOf, totalOf } from '@/lib/rules/money';
import { regionalMethods } from '@/lib/rules/regions';
import type { Locale } from './locale';
import { joined } from './phrases';

export function statusText(
  locale: Locale,
  { status, cancelReason }: Pick<Charge, 'status' | 'cancelReason'>,
): string {
  return locale.t(
    `status.${cancelReason === 'skipped' || cancelReason === 'writtenOff' ? cancelReason : status}`,
  );
}

export const kindText = ({ t }: Locale, { kind }: Pick<Charge, 'kind'>) => t(`kinds.${kind}`);

/** "$20.00 of $40.00 paid" */
export const partPaidText = ({ t, money }: Locale, paid: number, whole: number) =>
  t('charges.partPaid', { paid: money(paid), whole: money(whole) });

export interface PriceLine {
  label: string;
  value: string;
}

/** Subtotal and tax, which stand above the total. With no tax there is no tax row. */
export function priceLines(locale: Locale, price: Price): PriceLine[] {
  const tax = taxOf(price);
  const subtotal = { label: locale.t('money.subtotal'), value: locale.money(price.subtotal) };
  return tax ? [subtotal, { label: locale.taxLabel(tax), value: locale.money(price.taxAmount) }] : [subtotal];
}

/** "$100.00 + $21.00 VAT", or null with no tax. */
export function priceSum(locale: Locale, price: Price): string | null {
  return (
    taxOf(price) && `${locale.money(price.subtotal)} + ${locale.money(price.taxAmount)} ${price.taxName}`
  );
}

const DATES_IN_A_MESSAGE = 6;

/** A polite message naming what a client owes, for the user to send. */
export function reminderMessage(
  locale: Locale,
  names: { client: string; business: string },
  charges: readonly Charge[],
): string {
  const { t, money, date } = locale;
  // A day's visits are one line, however many services they are for.
  const days = [...groupedBy(charges, ({ dueDate }) => dueDate)];
  const lines = days.slice(0, DATES_IN_A_MESSAGE).map(([day, due]) => {
    const [total, whole] = [totalOf(due), totalOf(due.map((charge) => charge.price ?? charge))];
    return `${date(day)}: ${money(total)}${total < whole ? ` (${partPaidText(locale, whole - total, whole)})` : ''}`;
  });
  const others = days.slice(DATES_IN_A_MESSAGE).flatMap(([, due]) => due);
  if (others.length > 0)
    lines.push(t('remind.others', { count: others.length, amount: money(totalOf(others)) }));
  const opening = t('remind.opening', { name: names.client, amount: money(totalOf(charges)) });
  return [opening, ...lines, t('remind.closing'), names.business].filter(Boolean).join('\n');
}

/** "Paid to Feb 9 · 5 visits left" */
export function aheadText(
  { t, nearDate }: Locale,
  { paidTo, visitsLeft }: Pick<PaidAhead, 'paidTo' | 'visitsLeft'>,
  today: Day,
) {
  const left = visitsLeft === 0 ? t('clients.noVisitsLeft') : t('clients.visitsLeft', { count: visitsLeft });
  return joined(paidTo && t('clients.paidTo', { date: nearDate(paidTo, today) }), left);
}

export const suggestedMethods = ({ t, region }: Locale) => [
  t('methods.cash'),
  t('methods.transfer'),
  t('methods.card'),
  ...regionalMethods(region),
];
