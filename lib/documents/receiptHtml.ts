import { priceLines } from '@/lib/i18n/chargeText';
import { type Locale, localeFor } from '@/lib/i18n/locale';
import { dayOf } from '@/lib/rules/days';
import type { Charge, ReceiptFacts } from '@/lib/rules/entities';
import { page } from './page';

export type ReceiptedCharge = Charge & { collectedAt: string; receiptNumber: number; receipt: ReceiptFacts };

/** In today's language, with the names and currency that the receipt was issued with. */
export function receiptHtml(current: Locale, charge: ReceiptedCharge, logo: string | null): string {
  const { receipt } = charge;
  const locale = localeFor({
    language: current.language,
    region: current.region,
    currency: receipt.currency,
  });
  const { t, date, money } = locale;
  return page(locale, {
    title: t('documents.receiptTitle', { number: charge.receiptNumber }),
    businessName: receipt.businessName,
    logo,
    facts: [
      {
        label: t('columns.client'),
        value: [receipt.clientName, receipt.clientAddress].filter(Boolean).join('\n'),
      },
      { label: t('columns.service'), value: receipt.serviceName },
      { label: t('documents.issued'), value: date(dayOf(new Date(receipt.issuedAt))) },
      { label: t('columns.dueDate'), value: date(charge.dueDate) },
      { label: t('columns.datePaid'), value: date(dayOf(new Date(charge.collectedAt))) },
      { label: t('columns.note'), value: charge.note },
    ],
    totals: [...priceLines(locale, charge), { label: t('money.total'), value: money(charge.total) }],
  });
}
