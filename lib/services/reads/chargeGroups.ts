import type { Sql } from '@/lib/db/database';
import { type ListRow, rowsInSlice, tallySlices } from '@/lib/db/queries/slices';
import type { ClientFilter, Group, Slice } from '@/lib/rules/chargeLists';
import { dayPaid } from '@/lib/rules/charges';
import { isWithin } from '@/lib/rules/days';
import type { Tally } from '@/lib/rules/money';

export type Filled<G> = G & Tally & { rows: ListRow[] };

const isIn = (slice: Slice, row: ListRow) =>
  'paidAt' in row
    ? slice.status === 'collected' && isWithin(dayPaid(row), slice)
    : slice.status === row.status && isWithin(row.dueDate, slice);

/** Gives each group the rows that fall in it. Empty groups go. */
export function withRows<G extends Group & Tally>(
  groups: readonly G[],
  rows: readonly ListRow[],
): Filled<G>[] {
  return groups
    .filter(({ count }) => count > 0)
    .map((group) => ({ ...group, rows: rows.filter((row) => isIn(group, row)) }));
}

/** Every group's full count and amount, and the first `limit` rows of the list. */
export async function readGroups<G extends Group>(
  sql: Sql,
  slices: readonly Slice[],
  groups: readonly G[] | Promise<G[]>,
  filter: ClientFilter,
  limit: number,
): Promise<Filled<G>[]> {
  async function firstRows() {
    const rows: ListRow[] = [];
    for (const slice of slices)
      if (rows.length < limit) rows.push(...(await rowsInSlice(sql, slice, filter, limit - rows.length)));
    return rows;
  }
  const tallies = async () => tallySlices(sql, await groups, filter);
  return withRows(...(await Promise.all([tallies(), firstRows()])));
}
