import type { Records } from '@/lib/rules/entities';
import { byId } from '@/lib/rules/lists';
import type { Sql } from './database';
import type { Repository } from './repository';
import { charges, deletedPayments, payments, receipts, refunds, schedules } from './tables';

/** Some records as they were, and as they are to be. One that is only in `before` is deleted. */
export interface Change {
  before: Partial<Records>;
  after: Partial<Records>;
}

type Kind = keyof Records;
type Entity = { id: string };

const TABLES = { schedules, payments, refunds, deletedPayments, receipts, charges };

/** Each before those that point at it. */
export const RECORD_KINDS = Object.keys(TABLES) as Kind[];

export const tableOf = (kind: Kind) => TABLES[kind] as unknown as Repository<Entity>;

function differences({ before, after }: Change, kind: Kind) {
  const gone = byId<Entity>(before[kind] ?? []);
  const added: Entity[] = [];
  const pairs: [Entity, Entity][] = [];
  for (const entity of after[kind] ?? []) {
    const was = gone.get(entity.id);
    if (was) pairs.push([was, entity]);
    else added.push(entity);
    gone.delete(entity.id);
  }
  return { added, pairs, removed: [...gone.values()].map(({ id }) => id) };
}

/** SQLite checks a unique index row by row, so charges that trade visits let go of their old ones first. */
async function withVisitsReleased(sql: Sql, { before, after }: Change): Promise<Change> {
  const next = byId(after.charges ?? []);
  const released = (before.charges ?? []).map((was) => {
    const { scheduledFor, cadence } = next.get(was.id) ?? was;
    return scheduledFor === was.scheduledFor && cadence === was.cadence ? was : { ...was, cadence: null };
  });
  await charges.update(
    sql,
    (before.charges ?? []).map((was, index) => [was, released[index] ?? was]),
  );
  return { before: { ...before, charges: released }, after };
}

/** Writes only the rows and the columns that differ. */
export async function storeChange(sql: Sql, wanted: Change): Promise<void> {
  const change = await withVisitsReleased(sql, wanted);
  const steps = RECORD_KINDS.map((kind) => ({ kind, table: tableOf(kind), ...differences(change, kind) }));
  for (const { kind, table, added, pairs, removed } of steps) {
    if (kind === 'charges') await table.remove(sql, removed);
    await table.update(sql, pairs);
    await table.save(sql, added);
  }
  for (const { kind, table, removed } of steps.reverse())
    if (kind !== 'charges') await table.remove(sql, removed);
}
