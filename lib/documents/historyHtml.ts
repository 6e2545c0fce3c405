import { kindText, partPaidText, statusText } from '@/lib/i18n/chargeText';
import type { Locale } from '@/lib/i18n/locale';
import { joined } from '@/lib/i18n/phrases';
import { serviceNamesIn } from '@/lib/i18n/termsText';
import { dayPaid, isOwed, isSpare } from '@/lib/rules/charges';
import { byDay, dayOf, FIRST_DAY, isWithin, type Day, type DayRange } from '@/lib/rules/days';
import type { Book, BusinessDetails, Charge, Client, Payment } from '@/lib/rules/entities';
import { dayCharged, statementOf } from '@/lib/rules/ledger/statement';
import { byId, groupedBy } from '@/lib/rules/lists';
import { totalOf } from '@/lib/rules/money';
import { markup } from './html';
import { figuresTable, page, totalsTable } from './page';

interface History extends Pick<
  Book,
  'logo' | 'serviceTypes' | 'schedules' | 'charges' | 'payments' | 'refunds'
> {
  business: BusinessDetails;
  client: Client;
  today: Day;
  range: DayRange;
}

/** The first two are shown even when they are nothing. */
const MOVES = ['charges', 'payments', 'tips', 'refunds', 'writtenOff'] as const;
const TEXT_COLUMNS = ['dueDate', 'status', 'datePaid', 'receiptNumber'] as const;
const AMOUNT_COLUMNS = ['subtotal', 'tax', 'total'] as const;

export function historyHtml(locale: Locale, history: History): string {
  const { t, date, money } = locale;
  const { today, range } = history;
  const charges = history.charges.filter((charge) => !isSpare(charge) && isWithin(dayCharged(charge), range));
  const [serviceOf, rows] = [serviceNamesIn(history), byId(history.charges)];
  const rowsOfPayment = groupedBy(history.charges, ({ paymentId }) => paymentId);
  const services = [...new Set(charges.map(serviceOf))].filter(Boolean);
  const dayText = (instant?: string | null) => instant && date(dayOf(new Date(instant)));

  function detailOf(charge: Charge): string {
    const { kind, total, visitDate, dueDate, collectedAt } = charge;
    const whole = (rows.get(charge.splitFromId) ?? charge).price?.total ?? total;
    return joined(
      services.length > 1 && serviceOf(charge),
      kind === 'oneOff' && kindText(locale, charge),
      visitDate !== dueDate && t('charges.visitOn', { date: date(visitDate) }),
      total < whole && partPaidText(locale, collectedAt ? total : whole - total, whole),
      charge.note,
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

  const ledger = (title: string, listed: Charge[]) =>
    listed.length > 0 &&
    markup`<h2>${title}</h2><table class="ledger"><thead><tr>
      ${TEXT_COLUMNS.map((column) => markup`<th>${t(`columns.${column}`)}</th>`)}
      ${AMOUNT_COLUMNS.map((column) => markup`<th class="amount">${t(`columns.${column}`)}</th>`)}
    </tr></thead>${listed.map(entry)}</table>`;

  function moneyTable(title: string, records: Payment[]) {
    const lines = records
      .filter((record) => isWithin(dayPaid(record), range))
      .sort((a, b) => byDay(a.paidAt, b.paidAt))
      .map((record) => {
        const own = rowsOfPayment.get(record.id) ?? [];
        const [number, tip] = [own[0]?.receiptNumber, totalOf(own.filter(({ kind }) => kind === 'tip'))];
        const detail = joined(
          record.method,
          !!number && t('documents.receiptTitle', { number }),
          tip > 0 && `${t('columns.tip')} ${money(tip)}`,
          record.note,
        );
        return [date(dayPaid(record)), detail, money(record.amount)];
      });
    const table = figuresTable([t('documents.date'), t('statement.details'), t('money.amount')], lines);
    return table && markup`<h2>${title}</h2>${table}`;
  }

  const { opening, moves, closing } = statementOf(history, range, today);
  const totals = [
    { label: t('statement.opening'), value: money(opening) },
    ...MOVES.filter((move, index) => index < 2 || moves[move] !== 0).map((move) => ({
      label: t(`statement.${move}`),
      value: money(moves[move]),
    })),
    { label: t(closing < 0 ? 'statement.closingAhead' : 'statement.closing'), value: money(closing) },
  ];
  const owed = totalOf(history.charges.filter((charge) => isOwed(charge, today)));
  const days =
    range.from === FIRST_DAY ? t('statement.untilToday') : `${date(range.from)} – ${date(range.to)}`;

  return page(locale, {
    ...history,
    title: t('documents.historyTitle'),
    subtitles: [`${t('documents.issued')} ${date(today)}`],
    facts: [
      { label: t('columns.service'), value: services.join('\n') },
      { label: t('periods.title'), value: days },
      { label: t('statement.dueToday'), value: range.to >= today ? money(owed) : '' },
    ],
    body: markup`${totalsTable(totals)}
      ${ledger(
        t('statement.charges'),
        charges.filter((charge) => dayCharged(charge) <= today),
      )}
      ${moneyTable(t('statement.payments'), history.payments)}
      ${moneyTable(t('statement.refunds'), history.refunds)}
      ${ledger(
        t('statement.toCome'),
        charges.filter((charge) => dayCharged(charge) > today),
      )}`,
  });
}
