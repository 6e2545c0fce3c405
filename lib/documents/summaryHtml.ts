import { localeFor, type Locale } from '@/lib/i18n/locale';
import { lineText, rateText } from '@/lib/i18n/reportText';
import type { Day } from '@/lib/rules/days';
import type { BusinessDetails, Receipt } from '@/lib/rules/entities';
import { totalOf, type Amounts } from '@/lib/rules/money';
import type { IncomeLine, PeriodFigures } from '@/lib/rules/reports';
import { markup } from './html';
import { figuresTable, page, totalsTable } from './page';

interface Summary extends PeriodFigures {
  business: BusinessDetails;
  logo: string | null;
  today: Day;
  methods: IncomeLine[];
  services: IncomeLine[];
  voidReceipts: Receipt[];
}

/** A period's income and tax, for the user's accountant. */
export function summaryHtml(locale: Locale, summary: Summary): string {
  const { t, date, money } = locale;
  const { rates, income, refunded, tips, writtenOff } = summary;
  const tax = rates.reduce((sum, { taxAmount }) => sum + taxAmount, 0);
  const amounts = ({ subtotal, taxAmount, total }: Amounts) => [subtotal, taxAmount, total].map(money);
  const breakdown = (heading: string, lines: IncomeLine[]) =>
    figuresTable(
      [heading, t('money.total')],
      lines.map((line) => [lineText(locale, line), money(line.total)]),
    );
  const ifAny = (label: string, amount: number) => (amount === 0 ? [] : [{ label, value: money(amount) }]);

  return page(locale, {
    ...summary,
    title: t('accountant.title'),
    subtitles: [`${t('documents.issued')} ${date(summary.today)}`],
    facts: [
      { label: t('periods.title'), value: `${date(summary.period.from)} – ${date(summary.period.to)}` },
      ...ifAny(t('accountant.tipsIncluded'), tips),
      ...ifAny(t('groups.writtenOff'), writtenOff),
    ],
    body: markup`${totalsTable([
      { label: t('groups.collected'), value: money(summary.collected) },
      ...ifAny(t('groups.refunds'), -refunded),
      { label: t('reports.income'), value: money(income) },
    ])}
      ${figuresTable(
        [t('accountant.byRate'), t('reports.base'), t('columns.tax'), t('money.total')],
        [
          ...rates.map((rate) => [rateText(locale, rate), ...amounts(rate)]),
          [t('money.total'), ...amounts({ subtotal: income - tax, taxAmount: tax, total: income })],
        ],
        3,
      )}
      ${breakdown(t('columns.method'), summary.methods)}
      ${breakdown(t('columns.service'), summary.services)}
      ${figuresTable(
        [t('accountant.voidReceipt'), t('columns.datePaid'), t('columns.client'), t('money.amount')],
        summary.voidReceipts.map(({ number, facts }) => [
          t('documents.receiptTitle', { number }),
          date(facts.paidOn),
          facts.client.name,
          localeFor({ ...locale, currency: facts.currency }).money(totalOf(facts.lines)),
        ]),
      )}
      <p class="message quiet">${t('accountant.basis')}</p>`,
  });
}
