import { statusText } from '@/lib/i18n/chargeText';
import type { Locale } from '@/lib/i18n/locale';
import { isOpen, isOwed } from '@/lib/rules/charges';
import { type Day, dayOf } from '@/lib/rules/days';
import type { Charge, Client } from '@/lib/rules/entities';
import { totalOf } from '@/lib/rules/money';
import { markup } from './html';
import { page } from './page';

interface History {
  businessName: string;
  logo: string | null;
  client: Client;
  serviceName: string;
  charges: readonly Charge[];
  today: Day;
}

const TEXT_COLUMNS = ['dueDate', 'status', 'datePaid', 'receiptNumber'] as const;
const AMOUNT_COLUMNS = ['subtotal', 'tax', 'total'] as const;

export function historyHtml(
  locale: Locale,
  { businessName, logo, client, serviceName, charges, today }: History,
): string {
  const { t, date, money } = locale;
  const sumOf = (counts: (charge: Charge) => boolean) => money(totalOf(charges.filter(counts)));

  // One tbody a charge keeps it on a page with its note.
  const entry = (charge: Charge) => markup`<tbody><tr>
<td>${date(charge.dueDate)}</td><td>${statusText(locale, charge)}</td>
<td>${charge.collectedAt && date(dayOf(new Date(charge.collectedAt)))}</td><td>${charge.receiptNumber}</td>
${[charge.subtotal, charge.taxAmount, charge.total].map((amount) => markup`<td class="amount">${money(amount)}</td>`)}
</tr>${charge.note !== '' && markup`<tr><td class="note" colspan="7">${charge.note}</td></tr>`}</tbody>`;

  return page(locale, {
    title: t('documents.historyTitle'),
    businessName,
    logo,
    facts: [
      { label: t('columns.client'), value: [client.name, client.address].filter(Boolean).join('\n') },
      { label: t('columns.service'), value: serviceName },
      { label: t('documents.issued'), value: date(today) },
    ],
    totals: [
      { label: t('documents.totalCollected'), value: sumOf((charge) => charge.status === 'collected') },
      {
        label: t('documents.totalToCome'),
        value: sumOf((charge) => isOpen(charge) && !isOwed(charge, today)),
      },
      { label: t('documents.totalOwed'), value: sumOf((charge) => isOwed(charge, today)) },
    ],
    body: markup`<table class="ledger"><thead><tr>
${TEXT_COLUMNS.map((column) => markup`<th>${t(`columns.${column}`)}</th>`)}
${AMOUNT_COLUMNS.map((column) => markup`<th class="amount">${t(`columns.${column}`)}</th>`)}
</tr></thead>${charges.map(entry)}</table>`,
  });
}
