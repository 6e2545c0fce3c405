import type { Sql } from '@/lib/db/database';
import { getRates, schedulesNotFilledThrough } from '@/lib/db/queries/scheduling';
import { tallySlices } from '@/lib/db/queries/slices';
import { type ClientFilter, LIST_KINDS, type ListKind, type Slice, slicesOf } from '@/lib/rules/chargeLists';
import { calendar, type Day, isWithin } from '@/lib/rules/days';
import { sumTallies, type Tally, totalOf } from '@/lib/rules/money';
import { dueDateOf } from '@/lib/rules/scheduling/terms';
import { priceOfVisit } from '@/lib/rules/scheduling/visits';
import type { App } from '../app';
import { findVisitsToCome } from '../catchUp';
import { isPremium } from '../premium';

export interface MonthFigures extends Tally {
  collected: number;
}

export interface Figures extends Record<Exclude<ListKind, 'month'>, Tally> {
  /** Null on the free tier, so that no screen can leak it. */
  month: MonthFigures | null;
}

/** The four cards. `more` is tallied in the same statement. */
export async function readFigures<More extends Slice>(
  app: App,
  sql: Sql,
  today: Day,
  more: readonly More[] = [],
) {
  const premium = await isPremium(app, sql);
  const kinds = LIST_KINDS.filter((kind) => premium || kind !== 'month');
  const slices = kinds.flatMap((kind) => slicesOf(kind, today).map((slice) => ({ ...slice, kind })));
  const tallies = await tallySlices<Slice & { kind?: ListKind }>(sql, [...slices, ...more]);
  const sumOf = (kind: ListKind, status?: Slice['status']) =>
    sumTallies(tallies.filter((tally) => tally.kind === kind && (!status || tally.status === status)));
  const figures: Figures = {
    pending: sumOf('pending'),
    overdue: sumOf('overdue'),
    week: sumOf('week'),
    month: premium ? { ...sumOf('month'), collected: sumOf('month', 'collected').total } : null,
  };
  return { figures, more: tallies.slice(slices.length) as (More & Tally)[] };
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
