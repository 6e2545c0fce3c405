import { lateClients } from '@/lib/db/queries/clientRows';
import { countClientsIn, idsInSlice, pendingDueDate } from '@/lib/db/queries/slices';
import { type ClientFilter, groupsOf, type ListKind, type Slice, slicesOf } from '@/lib/rules/chargeLists';
import type { Day } from '@/lib/rules/days';
import { sumTallies } from '@/lib/rules/money';
import { type App, todayOf } from '../app';
import { requirePremium } from '../premium';
import { readGroups } from './chargeGroups';
import { readProjection } from './figures';

export interface ListQuery {
  kind: ListKind;
  /** Any day of the week or month to show. */
  day: Day;
  filter: ClientFilter;
  byClient?: boolean;
}

export function readChargeList(app: App, query: ListQuery, limit: number) {
  const { kind, day, filter, byClient = false } = query;
  return app.db.read(async (sql) => {
    if (kind === 'month') await requirePremium(app, sql);
    const today = todayOf(app);
    const slices = slicesOf(kind, day);
    const lastDue = kind === 'pending' ? pendingDueDate(sql, 'max') : Promise.resolve(null);
    const cuts = lastDue.then((last) => groupsOf(kind, day, today, last ?? today));
    const [groups, clientCount, late, projection] = await Promise.all([
      readGroups(sql, slices, cuts, filter, byClient ? 0 : limit),
      countClientsIn(sql, slices, filter),
      byClient ? lateClients(sql, filter, limit) : [],
      kind === 'month' ? readProjection(sql, day, filter) : 0,
    ]);
    return { query, groups, ...sumTallies(groups), clientCount, lateClients: late, projection };
  });
}

export type ChargeListData = Awaited<ReturnType<typeof readChargeList>>;

/** The whole of a group, including rows that have not been loaded. */
export const readGroupMembers = (app: App, group: Slice, filter: ClientFilter) =>
  app.db.read((sql) => idsInSlice(sql, group, filter));
