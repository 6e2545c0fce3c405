import type { Sql } from '@/lib/db/database';
import { clientsForProjection } from '@/lib/db/queries/scheduling';
import { tallySlices } from '@/lib/db/queries/slices';
import { type ClientFilter, LIST_KINDS, type ListKind, type Slice, slicesOf } from '@/lib/rules/chargeLists';
import { calendar, type Day } from '@/lib/rules/days';
import { sumTallies, type Tally, totalOf } from '@/lib/rules/money';
import { fillWindow, projectedTotal } from '@/lib/rules/schedule';
import type { App } from '../app';
import { isPremium } from '../premium';
import { loadSchedules } from '../schedules';

export interface MonthFigures extends Tally {
  collected: number;
}

export interface Figures extends Record<Exclude<ListKind, 'month'>, Tally> {
  /** Null on the free tier, so that no screen can leak it. */
  month: MonthFigures | null;
}

/** The four cards. */
export async function readFigures(app: App, sql: Sql, today: Day): Promise<Figures> {
  const premium = await isPremium(app, sql);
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
}

/** What clients will add to the month of `day` beyond the charges made so far. In this month, only daily ones can. */
export async function readProjection(sql: Sql, day: Day, filter: ClientFilter = {}): Promise<number> {
  const { month } = calendar(day);
  const unfilled = await loadSchedules(sql, await clientsForProjection(sql, month.to, filter), fillWindow);
  return totalOf(
    unfilled.map(({ schedule, charges }) => ({ total: projectedTotal(schedule, charges, month) })),
  );
}
