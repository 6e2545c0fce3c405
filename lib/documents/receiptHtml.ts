import { partPaidText } from '@/lib/i18n/chargeText';
import { type Locale, localeFor } from '@/lib/i18n/locale';
import type { Receipt, ReceiptLine } from '@/lib/rules/entities';
import { taxOf, totalOf } from '@/lib/rules/money';
import { markup } from './html';
import { page, totalsTable } from './page';

/** In today's language, with the facts and the currency that it was issued with. */
export function receiptHtml(
  { language, region }: Locale,
  { number, voidedAt, facts }: Receipt,
  logo: string | null,
): string {
  const locale = localeFor({ language, region, currency: facts.currency });
  const { t, date, money } = locale;

  function line({ kind, day, service, total, whole, open }: ReceiptLine) {
    const what = kind === 'charge' ? service || t('documents.service') : t(`kinds.${kind}`);
    const rest = open > 0 && ` ${t('documents.staysOpen', { amount: money(open) })}`;
    return markup`<tbody><tr><td class="day">${date(day)}</td>
      <td>${what}${total < whole && markup`<p class="quiet">${partPaidText(locale, total, whole)}.${rest}</p>`}</td>
      <td class="amount">${money(total)}</td></tr></tbody>`;
  }

  const taxes = facts.taxes.flatMap((price) => {
    const tax = taxOf(price);
    if (!tax) return [];
    const on =
      facts.taxes.length > 1 &&
      t('documents.taxOn', { tax: locale.taxLabel(tax), amount: money(price.subtotal) });
    return { label: on || locale.taxLabel(tax), value: money(price.taxAmount) };
  });
  const subtotal = facts.taxes.reduce((sum, price) => sum + price.subtotal, 0);

  return page(locale, {
    ...facts,
    logo,
    title: t('documents.receiptTitle', { number }),
    subtitles: [
      `${t('documents.issued')} ${date(facts.issuedOn)}`,
      facts.replaces.length > 0 ? t('documents.replaces', { numbers: facts.replaces.join(', ') }) : '',
    ],
    banner: voidedAt && t('receipts.void'),
    facts: [
      { label: t('columns.datePaid'), value: date(facts.paidOn) },
      { label: t('columns.method'), value: facts.method },
    ],
    body: markup`<table class="lines"><thead><tr>
      <th>${t('documents.date')}</th><th>${t('columns.service')}</th><th class="amount">${t('money.amount')}</th>
    </tr></thead>${facts.lines.map(line)}</table>
    ${totalsTable([
      { label: t('money.subtotal'), value: money(subtotal) },
      ...taxes,
      { label: t('money.total'), value: money(totalOf(facts.lines)) },
    ])}
    ${facts.message !== '' && markup`<p class="message">${facts.message}</p>`}`,
  });
}
