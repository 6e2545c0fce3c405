import type { Sql } from '@/lib/db/database';
import { lateClients } from '@/lib/db/queries/clientRows';
import { incomeBy, ratesAndLateness, refundsIn, tipsAndWriteOffs } from '@/lib/db/queries/income';
import { tallySlices } from '@/lib/db/queries/slices';
import { slicesOf, type Slice } from '@/lib/rules/chargeLists';
import { dayPaid } from '@/lib/rules/charges';
import { isWithin, type DayRange } from '@/lib/rules/days';
import { sumTallies, totalOf } from '@/lib/rules/money';
import { barsOf, type Period, type YearStart } from '@/lib/rules/periods';
import type { Breakdown, PeriodFigures } from '@/lib/rules/reports';
import { todayOf, type App } from '../app';
import { isPremium } from '../premium';
import { readProjection } from './figures';

/** What the screen and the accountant's summary both show. */
export async function figuresOf(sql: Sql, period: Period, yearStart: YearStart): Promise<PeriodFigures> {
  const { from, to } = period;
  const ranges = barsOf(period, yearStart);
  const [[overdue, pending, ...received], refunds, taxes, others] = await Promise.all([
    tallySlices(sql, [
      { status: 'overdue', from, to },
      { status: 'pending', from, to },
      ...ranges.map((range): Slice => ({ status: 'collected', ...range })),
    ]),
    refundsIn(sql, { from: ranges[0]?.from ?? from, to }),
    ratesAndLateness(sql, period),
    tipsAndWriteOffs(sql, period),
  ]);
  const refundedIn = (range: DayRange) =>
    totalOf(refunds.filter(({ paidAt }) => isWithin(dayPaid({ paidAt }), range)));
  const collected = totalOf(received.filter((bar) => bar.from >= from));
  const open = { overdue: overdue?.total ?? 0, pending: pending?.total ?? 0 };
  return {
    period,
    ...taxes,
    ...others,
    ...open,
    collected,
    expected: collected + open.overdue + open.pending,
    refunded: refundedIn(period),
    income: collected - refundedIn(period),
    bars: received.map((bar) => ({ from: bar.from, to: bar.to, total: bar.total - refundedIn(bar) })),
  };
}

interface ReportQuery {
  period: Period;
  yearStart: YearStart;
  breakdown: Breakdown;
}

export function readReports(app: App, { period, yearStart, breakdown }: ReportQuery, limit: number) {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const [week, isUnlocked] = await Promise.all([
      tallySlices(sql, slicesOf('week', today)).then(sumTallies),
      isPremium(app, sql),
    ]);
    if (!isUnlocked) return { week, premium: null };
    const [figures, lines, late, projection] = await Promise.all([
      figuresOf(sql, period, yearStart),
      incomeBy(sql, breakdown, period),
      lateClients(sql, {}, limit),
      period.unit === 'month' && period.to > today ? readProjection(sql, period.from) : 0,
    ]);
    return { week, premium: { ...figures, lines, lateClients: late, projection } };
  });
}

export type PeriodReport = NonNullable<Awaited<ReturnType<typeof readReports>>['premium']>;
