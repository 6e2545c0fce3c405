import type { Sql } from '@/lib/db/database';
import { tallySlices } from '@/lib/db/queries/slices';
import { type AppState, getAppState } from '@/lib/db/singletons';
import type { Group } from '@/lib/rules/chargeLists';
import { sumTallies } from '@/lib/rules/money';
import type { App } from '../app';
import { readGroups } from './chargeGroups';

/** What is still open of the charges that fell due between a restored copy and its restore. */
function fellDueGroups({ fellDueFrom: from, fellDueTo: to }: AppState): Group[] {
  if (!from || !to || from > to) return [];
  return [
    { title: 'overdue', status: 'overdue', from, to },
    { title: 'day', status: 'pending', from, to },
  ];
}

export async function countFellDue(sql: Sql, state: AppState): Promise<number> {
  const groups = fellDueGroups(state);
  return groups.length === 0 ? 0 : sumTallies(await tallySlices(sql, groups)).count;
}

export function readFellDue(app: App, limit: number) {
  return app.db.read(async (sql) => {
    const state = await getAppState(sql);
    const slices = fellDueGroups(state);
    const groups = await readGroups(sql, slices, slices, {}, limit);
    return { groups, ...sumTallies(groups) };
  });
}
