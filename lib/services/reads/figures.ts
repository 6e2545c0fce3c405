import type { Sql } from '@/lib/db/database';
import { getRates, schedulesNotFilledThrough } from '@/lib/db/queries/scheduling';
import { tallySlices } from '@/lib/db/queries/slices';
import { type ClientFilter, LIST_KINDS, type ListKind, type Slice, slicesOf } from '@/lib/rules/chargeLists';
import { calendar, type Day, isWithin } from '@/lib/rules/days';
import { sumTallies, type Tally, totalOf } from '@/lib/rules/money';
import { dueDateOf } from '@/lib/rules/scheduling/terms';
import { priceOfVisit } from '@/lib/rules/scheduling/visits';
import { todayOf, type App } from '../app';
import { findVisitsToCome } from '../catchUp';
import { isPremium } from '../premium';

export interface MonthFigures extends Tally {
  collected: number;
}

export interface Figures extends Record<Exclude<ListKind, 'month'>, Tally> {
  /** Null on the free tier, so that no screen can leak it. */
  month: MonthFigures | null;
}

/** The four cards, in one statement. */
export function readFigures(app: App): Promise<Figures> {
  return app.db.read(async (sql) => {
    const premium = await isPremium(app, sql);
    const today = todayOf(app);
    const kinds = LIST_KINDS.filter((kind) => premium || kind !== 'month');
    const tallies = await tallySlices(
      sql,
      kinds.flatMap((kind) => slicesOf(kind, today).map((slice) => ({ ...slice, kind }))),
    );
    const sumOf = (kind: ListKind, status?: Slice['status']) =>
      sumTallies(tallies.filter((tally) => tally.kind === kind && (!status || tally.status === status)));
    return {
      pending: sumOf('pending'),
      overdue: sumOf('overdue'),
      week: sumOf('week'),
      month: premium ? { ...sumOf('month'), collected: sumOf('month', 'collected').total } : null,
    };
  });
}

/** What clients will add to the month of `day` beyond the charges made so far. In this month, only daily ones can. */
export async function readProjection(sql: Sql, day: Day, filter: ClientFilter = {}): Promise<number> {
  const { month } = calendar(day);
  const [unfilled, rates] = await Promise.all([
    schedulesNotFilledThrough(sql, month.to, filter),
    getRates(sql),
  ]);
  if (unfilled.length === 0) return 0;
  return totalOf(
    (await findVisitsToCome(sql, unfilled, month.to)).flatMap(([schedule, visits]) =>
      visits
        .filter(({ terms, day: visit }) => isWithin(dueDateOf(terms.due, visit), month))
        .map((visit) => priceOfVisit(schedule, visit, rates)),
    ),
  );
}
