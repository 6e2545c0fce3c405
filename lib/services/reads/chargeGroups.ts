import type { Sql } from '@/lib/db/database';
import type { ChargeRow } from '@/lib/db/queries/chargeRows';
import { rowsInSlice, tallySlices } from '@/lib/db/queries/slices';
import type { ClientFilter, Group, Slice } from '@/lib/rules/chargeLists';
import type { Tally } from '@/lib/rules/money';

export type Filled<G> = G & Tally & { rows: ChargeRow[] };

/** Deals rows, which come in the groups' order, out to the groups by their counts. Empty groups go. */
export function dealRows<G extends Tally>(groups: readonly G[], rows: readonly ChargeRow[]): Filled<G>[] {
  let dealt = 0;
  return groups
    .filter((group) => group.count > 0)
    .map((group) => ({ ...group, rows: rows.slice(dealt, (dealt += group.count)) }));
}

/** Every group's full count and amount, and the first `limit` rows of the list. */
export async function readGroups(
  sql: Sql,
  slices: readonly Slice[],
  groups: readonly Group[],
  filter: ClientFilter,
  limit: number,
): Promise<Filled<Group>[]> {
  const rows: ChargeRow[] = [];
  for (const slice of slices) {
    if (rows.length < limit) rows.push(...(await rowsInSlice(sql, slice, filter, limit - rows.length)));
  }
  return dealRows(await tallySlices(sql, groups, filter), rows);
}
