import type { Day } from '@/lib/rules/days';
import type { Charge } from '@/lib/rules/entities';
import type { PaidAhead } from '@/lib/rules/ledger/paidAhead';
import { type Price, taxOf } from '@/lib/rules/money';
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
