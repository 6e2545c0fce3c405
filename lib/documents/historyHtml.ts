import { kindText, partPaidText, statusText } from '@/lib/i18n/chargeText';
import type { Locale } from '@/lib/i18n/locale';
import { joined } from '@/lib/i18n/phrases';
import { serviceNamesIn } from '@/lib/i18n/termsText';
import { isOpen, isOwed } from '@/lib/rules/charges';
import { type Day, dayOf } from '@/lib/rules/days';
import type { Book, BusinessDetails, Charge, Client } from '@/lib/rules/entities';
import { byId } from '@/lib/rules/lists';
import { totalOf } from '@/lib/rules/money';
import { markup } from './html';
import { page, totalsTable } from './page';

interface History extends Pick<
  Book,
  'logo' | 'serviceTypes' | 'schedules' | 'charges' | 'payments' | 'refunds'
> {
  business: BusinessDetails;
  client: Client;
  today: Day;
}

const TEXT_COLUMNS = ['dueDate', 'status', 'datePaid', 'receiptNumber'] as const;
const AMOUNT_COLUMNS = ['subtotal', 'tax', 'total'] as const;

export function historyHtml(locale: Locale, history: History): string {
  const { t, date, money } = locale;
  const { charges, today } = history;
  const [serviceOf, rows] = [serviceNamesIn(history), byId(charges)];
  const [payments, refunds] = [byId(history.payments), byId(history.refunds)];
  const services = [...new Set(charges.map(serviceOf))].filter(Boolean);
  const dayText = (instant?: string | null) => instant && date(dayOf(new Date(instant)));

  function detailOf(charge: Charge): string {
    const { kind, total, visitDate, dueDate, collectedAt } = charge;
    const whole = (rows.get(charge.splitFromId) ?? charge).price?.total ?? total;
    const payment = payments.get(charge.paymentId);
    return joined(
      services.length > 1 && serviceOf(charge),
      kind !== 'scheduled' && kind !== 'part' && kindText(locale, charge),
      dayText(refunds.get(charge.refundId)?.paidAt),
      visitDate !== dueDate && t('charges.visitOn', { date: date(visitDate) }),
      total < whole && partPaidText(locale, collectedAt ? total : whole - total, whole),
      payment?.method,
      charge.note,
      payment?.note !== charge.note && payment?.note,
    );
  }

  // One tbody a charge keeps it on a page with its detail.
  function entry(charge: Charge) {
    const detail = detailOf(charge);
    return markup`<tbody><tr>
      <td>${date(charge.dueDate)}</td><td>${statusText(locale, charge)}</td>
      <td>${dayText(charge.collectedAt) ?? null}</td><td>${charge.receiptNumber}</td>
      ${[charge.subtotal, charge.taxAmount, charge.total].map((amount) => markup`<td class="amount">${money(amount)}</td>`)}
    </tr>${detail !== '' && markup`<tr><td class="note" colspan="7">${detail}</td></tr>`}</tbody>`;
  }

  const sum = (label: string, counts: (charge: Charge) => boolean, always = true) => {
    const total = totalOf(charges.filter(counts));
    return always || total > 0 ? [{ label, value: money(total) }] : [];
  };
  const totals = [
    ...sum(t('documents.totalCollected'), ({ status }) => status === 'collected'),
    ...sum(t('refunds.refunded'), ({ kind }) => kind === 'refunded', false),
    ...sum(t('kinds.credit'), ({ kind }) => kind === 'credit', false),
    ...sum(t('status.writtenOff'), ({ cancelReason }) => cancelReason === 'writtenOff', false),
    ...sum(t('documents.totalToCome'), (charge) => isOpen(charge) && !isOwed(charge, today)),
    ...sum(t('documents.totalOwed'), (charge) => isOwed(charge, today)),
  ];

  return page(locale, {
    ...history,
    title: t('documents.historyTitle'),
    subtitles: [`${t('documents.issued')} ${date(today)}`],
    facts: [{ label: t('columns.service'), value: services.join('\n') }],
    body: markup`${totalsTable(totals)}<table class="ledger"><thead><tr>
      ${TEXT_COLUMNS.map((column) => markup`<th>${t(`columns.${column}`)}</th>`)}
      ${AMOUNT_COLUMNS.map((column) => markup`<th class="amount">${t(`columns.${column}`)}</th>`)}
    </tr></thead>${charges.map(entry)}</table>`,
  });
}
