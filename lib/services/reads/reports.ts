import { lateClients } from '@/lib/db/queries/clientRows';
import { tallySlices, taxByName } from '@/lib/db/queries/slices';
import type { Slice } from '@/lib/rules/chargeLists';
import { addMonths, calendar, type Day } from '@/lib/rules/days';
import { type App, todayOf } from '../app';
import { readFigures, readProjection } from './figures';

const MONTHS_IN_CHART = 6;

const collectedInMonth = (day: Day): Slice => ({ status: 'collected', ...calendar(day).month });

export function readReports(app: App, limit: number) {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const { week, month } = await readFigures(app, sql, today);
    if (!month) return { today, week, premium: null };
    const months = Array.from({ length: MONTHS_IN_CHART }, (_, index) =>
      collectedInMonth(addMonths(today, index + 1 - MONTHS_IN_CHART)),
    );
    const premium = {
      month,
      projection: await readProjection(sql, today),
      taxes: await taxByName(sql, collectedInMonth(today)),
      income: await tallySlices(sql, months),
      lateClients: await lateClients(sql, {}, limit),
    };
    return { today, week, premium };
  });
}

export type Reports = Awaited<ReturnType<typeof readReports>>;
