import type { Sql } from '@/lib/db/database';
import { openChargesOf } from '@/lib/db/queries/scheduling';
import { clients } from '@/lib/db/tables';
import { changeOf, collected, isOpen, requireOpen } from '@/lib/rules/charges';
import { type Day, LAST_DAY, timeOn } from '@/lib/rules/days';
import { readNote, readPaidDay } from '@/lib/rules/inputs';
import { MAX_PAYMENT, MAX_TOTAL } from '@/lib/rules/money';
import { payPartOf, planPayment } from '@/lib/rules/payments';
import { found, Refusal } from '@/lib/rules/refusal';
import { fillWindow } from '@/lib/rules/schedule';
import { checkAmount } from '@/lib/rules/typedNumbers';
import { act } from './action';
import type { Entry } from './adjusting';
import { type App, todayOf } from './app';
import { changeCharges, storeChange, withIds } from './chargeAction';
import { loadSchedules } from './schedules';

const paidAt = (app: App, day: Day, today: Day) =>
  readPaidDay(day, today) === today ? app.now() : timeOn(day);

export function payPart(app: App, id: string, { amount, day }: Pick<Entry, 'amount' | 'day'>) {
  return changeCharges(app, withIds([id]), ([charge], today) =>
    payPartOf(requireOpen(charge), checkAmount(amount, MAX_TOTAL), paidAt(app, day, today), app.newId),
  );
}

export async function correctDatePaid(app: App, id: string, day: Day): Promise<void> {
  await changeCharges(app, withIds([id]), ([loaded], today) => {
    const charge = found(loaded);
    if (charge.status !== 'collected') throw new Refusal('notCollected');
    return changeOf({ updated: [collected(charge, paidAt(app, day, today))] });
  });
}

async function planFor(app: App, sql: Sql, today: Day, clientId: string, entry: Entry) {
  const [scheduled] = await loadSchedules(sql, [found(await clients.get(sql, clientId))], fillWindow);
  const { schedule, charges: nearby } = found(scheduled);
  const open = await openChargesOf(sql, clientId, today, LAST_DAY);
  const plan = planPayment({
    clientId,
    schedule,
    charges: [...open, ...nearby.filter((charge) => !isOpen(charge))],
    amount: checkAmount(entry.amount, MAX_PAYMENT),
    at: paidAt(app, entry.day, today),
    note: readNote(entry.note).trim(),
    today,
    newId: app.newId,
  });
  return { open, ...plan };
}

export const previewPayment = (app: App, clientId: string, entry: Entry) =>
  app.db.read((sql) => planFor(app, sql, todayOf(app), clientId, entry));

export function recordPayment(app: App, clientId: string, entry: Entry) {
  return act(app, async (sql, today) => {
    const { open, change } = await planFor(app, sql, today, clientId, entry);
    return storeChange(sql, open, change);
  });
}
