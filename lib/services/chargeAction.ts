import type { Sql } from '@/lib/db/database';
import { applyChange } from '@/lib/db/queries/scheduling';
import { charges } from '@/lib/db/tables';
import type { ChargeChange } from '@/lib/rules/charges';
import { MANY_CHARGES } from '@/lib/rules/copies';
import type { Day } from '@/lib/rules/days';
import type { Charge } from '@/lib/rules/entities';
import { revert, type Undoable } from '@/lib/rules/undo';
import { act } from './action';
import type { App } from './app';
import { copyBefore } from './copies';

/** Loads charges, asks a rule what changes, stores that, and says how to take it back. */
export function changeCharges(
  app: App,
  load: (sql: Sql, today: Day) => Promise<Charge[]>,
  decide: (loaded: Charge[], today: Day, sql: Sql) => ChargeChange | Promise<ChargeChange>,
): Promise<Undoable> {
  return act(app, async (sql, today) => {
    const loaded = await load(sql, today);
    return storeChange(sql, loaded, await decide(loaded, today, sql));
  });
}

export async function storeChange(
  sql: Sql,
  loaded: readonly Charge[],
  change: ChargeChange,
): Promise<Undoable> {
  await applyChange(sql, change);
  const updatedIds = new Set(change.updated.map((charge) => charge.id));
  return {
    before: loaded.filter((charge) => updatedIds.has(charge.id)),
    after: [...change.updated, ...change.added],
  };
}

export const withIds = (ids: readonly string[]) => (sql: Sql) => charges.getMany(sql, ids);

/** For the charges that the user picked. Undo lasts only as long as its toast, so many at once get a copy. */
export const withChosen = (app: App, ids: readonly string[]) => async (sql: Sql) => {
  if (ids.length >= MANY_CHARGES) await copyBefore(app, sql, 'bulk');
  return charges.getMany(sql, ids);
};

export async function undo(app: App, done: Undoable): Promise<void> {
  await changeCharges(app, withIds(done.after.map((charge) => charge.id)), (current, today) =>
    revert(done, current, today),
  );
}
