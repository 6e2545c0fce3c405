import type { Charge } from '@/lib/rules/entities';
import { type Price, taxOf, totalOf } from '@/lib/rules/money';
import type { Locale } from './locale';

export function statusText(
  locale: Locale,
  { status, cancelReason }: Pick<Charge, 'status' | 'cancelReason'>,
): string {
  return locale.t(cancelReason === 'skipped' ? 'status.skipped' : `status.${status}`);
}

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
  const lines = charges
    .slice(0, DATES_IN_A_MESSAGE)
    .map((charge) => `${date(charge.dueDate)}: ${money(charge.total)}`);
  const others = charges.slice(DATES_IN_A_MESSAGE);
  if (others.length > 0)
    lines.push(t('remind.others', { count: others.length, amount: money(totalOf(others)) }));
  const opening = t('remind.opening', { name: names.client, amount: money(totalOf(charges)) });
  return [opening, ...lines, t('remind.closing'), names.business].filter(Boolean).join('\n');
}

/** "31 Jan 2027 ($40.00), 7 Feb 2027 ($40.00)" */
export function chargesNamed({ date, money }: Locale, charges: readonly Charge[]): string {
  const names = charges
    .slice(0, DATES_IN_A_MESSAGE)
    .map((charge) => `${date(charge.dueDate)} (${money(charge.total)})`);
  return names.join(', ') + (charges.length > names.length ? '…' : '');
}
