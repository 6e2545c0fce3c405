import { lateClients } from '@/lib/db/queries/clientRows';
import { refundsIn, taxByName, writtenOffIn } from '@/lib/db/queries/reports';
import { tallySlices } from '@/lib/db/queries/slices';
import type { Slice } from '@/lib/rules/chargeLists';
import { addMonths, calendar, type Day, type DayRange, dayOf, isWithin } from '@/lib/rules/days';
import { totalOf } from '@/lib/rules/money';
import { type App, todayOf } from '../app';
import { readFigures, readProjection } from './figures';

const MONTHS_IN_CHART = 6;

const collectedInMonth = (day: Day): Slice => ({ status: 'collected', ...calendar(day).month });

export function readReports(app: App, limit: number) {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const { week, month } = (await readFigures(app, sql, today)).figures;
    if (!month) return { today, week, premium: null };
    const months = Array.from({ length: MONTHS_IN_CHART }, (_, index) =>
      collectedInMonth(addMonths(today, index + 1 - MONTHS_IN_CHART)),
    );
    const thisMonth = calendar(today).month;
    const refunds = await refundsIn(sql, { from: months[0]?.from ?? today, to: thisMonth.to });
    const refundedIn = (range: DayRange) =>
      totalOf(refunds.filter(({ paidAt }) => isWithin(dayOf(new Date(paidAt)), range)));
    const premium = {
      refunded: refundedIn(thisMonth),
      writtenOff: await writtenOffIn(sql, thisMonth),
      month,
      projection: await readProjection(sql, today),
      taxes: await taxByName(sql, thisMonth),
      income: (await tallySlices(sql, months)).map((slice) => ({
        ...slice,
        total: slice.total - refundedIn(slice),
      })),
      lateClients: await lateClients(sql, {}, limit),
    };
    return { today, week, premium };
  });
}

export type Reports = Awaited<ReturnType<typeof readReports>>;
