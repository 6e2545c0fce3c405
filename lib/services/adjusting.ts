import { clients, taxRates } from '@/lib/db/tables';
import { changeOf, isOpen, moved, newCharge, requireOpen } from '@/lib/rules/charges';
import type { Day } from '@/lib/rules/days';
import { readDay, readNote } from '@/lib/rules/inputs';
import { priceOf } from '@/lib/rules/money';
import { withAmount } from '@/lib/rules/payments';
import { found } from '@/lib/rules/refusal';
import { checkAmount } from '@/lib/rules/typedNumbers';
import { act } from './action';
import type { App } from './app';
import { changeCharges, storeChange, withChosen, withIds } from './chargeAction';

export function adjustCharge(app: App, id: string, { amount, dueDate }: { amount: number; dueDate: Day }) {
  return changeCharges(app, withIds([id]), ([loaded], today) => {
    const charge = requireOpen(loaded);
    const priced = withAmount(charge, checkAmount(amount));
    const adjusted = dueDate === charge.dueDate ? priced : moved(priced, readDay(dueDate, today), today);
    return changeOf({ updated: adjusted === charge ? [] : [adjusted] });
  });
}

export function moveCharges(app: App, ids: readonly string[], dueDate: Day) {
  return changeCharges(app, withChosen(app, ids), (loaded, today) => {
    readDay(dueDate, today);
    const movable = loaded.filter((charge) => isOpen(charge) && charge.dueDate !== dueDate);
    return changeOf({ updated: movable.map((charge) => moved(charge, dueDate, today)) });
  });
}

/** An amount, a day and a note: a one-off charge, or a payment received. */
export interface Entry {
  amount: number;
  day: Day;
  note: string;
}

export function addOneOff(app: App, clientId: string, { amount, day, note }: Entry) {
  return act(app, async (sql, today) => {
    const client = found(await clients.get(sql, clientId));
    const price = priceOf(checkAmount(amount), await taxRates.get(sql, client.taxRateId));
    const charge = newCharge(
      { id: app.newId(), clientId, dueDate: readDay(day, today), price, frequency: null },
      today,
    );
    return storeChange(sql, [], changeOf({ added: [{ ...charge, note: readNote(note) }] }));
  });
}
