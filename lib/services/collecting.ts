import { openChargesOf } from '@/lib/db/queries/scheduling';
import { charges } from '@/lib/db/tables';
import { cancelled, changeOf, collected, isOpen, reopened } from '@/lib/rules/charges';
import { addDays } from '@/lib/rules/days';
import type { Charge } from '@/lib/rules/entities';
import { readNote } from '@/lib/rules/inputs';
import { uncollect } from '@/lib/rules/payments';
import { found } from '@/lib/rules/refusal';
import type { App } from './app';
import { changeCharges, withChosen, withIds } from './chargeAction';

// Charges that are no longer open are passed over, so doing any of these twice changes nothing.

const collectOpen = (app: App) => (loaded: Charge[]) =>
  changeOf({ updated: loaded.filter(isOpen).map((charge) => collected(charge, app.now())) });

export const collect = (app: App, ids: readonly string[]) =>
  changeCharges(app, withChosen(app, ids), collectOpen(app));

/** `owed` is what is overdue or due today. */
export function collectFromClient(app: App, clientId: string, which: 'owed' | 'overdue') {
  return changeCharges(
    app,
    (sql, today) => openChargesOf(sql, clientId, today, which === 'owed' ? today : addDays(today, -1)),
    collectOpen(app),
  );
}

export function skip(app: App, ids: readonly string[]) {
  return changeCharges(app, withChosen(app, ids), (loaded) =>
    changeOf({ updated: loaded.filter(isOpen).map((charge) => cancelled(charge, 'skipped')) }),
  );
}

export async function undoSkip(app: App, id: string): Promise<void> {
  await changeCharges(app, withIds([id]), (loaded, today) =>
    changeOf({
      updated: loaded
        .filter((charge) => charge.cancelReason === 'skipped')
        .map((charge) => reopened(charge, today)),
    }),
  );
}

/** Gives the id of the charge that is open again: a part's rest, when the two were joined. */
export async function undoCollection(app: App, id: string): Promise<string> {
  const { after } = await changeCharges(app, withIds([id]), async ([loaded], today, sql) => {
    const charge = found(loaded);
    if (charge.status !== 'collected') return changeOf({});
    return uncollect(charge, await charges.get(sql, charge.splitFromId), today);
  });
  return after[0]?.id ?? id;
}

export async function saveNote(app: App, id: string, typed: string): Promise<void> {
  await changeCharges(app, withIds([id]), ([charge]) =>
    changeOf({ updated: [{ ...found(charge), note: readNote(typed) }] }),
  );
}
