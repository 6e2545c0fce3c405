import { getRates, schedulesOf } from '@/lib/db/queries/scheduling';
import { charges } from '@/lib/db/tables';
import type { Day } from '@/lib/rules/days';
import { parseDay, parseNote } from '@/lib/rules/inputs';
import { rebill, settle, withBills } from '@/lib/rules/ledger/account';
import { isLive, isUnpaid, movedTo, newBill } from '@/lib/rules/ledger/bills';
import { agreedAmountOf, priceOf, taxOf } from '@/lib/rules/money';
import { found, Refusal } from '@/lib/rules/refusal';
import { latestTerms } from '@/lib/rules/scheduling/terms';
import { checkAmount } from '@/lib/rules/typedNumbers';
import { act } from './transaction';
import type { App } from './app';
import { copyIfMany } from './copies';
import { billIn, openAccounts, openLedger } from './ledger';
import type { Undoable } from './undo';

export interface Adjustment {
  /** The whole price, whatever has been paid of it. */
  amount: number;
  dueDate: Day;
  visitDate?: Day;
}

export function adjustCharge(
  app: App,
  id: string,
  { amount, dueDate, visitDate }: Adjustment,
): Promise<Undoable> {
  return act(app, async (sql, today) => {
    const ledger = await openAccounts(app, sql, today, { chargeIds: [id] });
    const { account, bill } = billIn(ledger, id);
    if (!isLive(bill)) throw new Refusal('notOpen');
    let next = bill;
    if (amount !== agreedAmountOf(bill))
      next = { ...next, ...priceOf(checkAmount(amount), taxOf(bill)), fixed: true };
    const days = [dueDate, visitDate ?? dueDate].filter(
      (day, index) => day !== (index && visitDate ? bill.visitDate : bill.dueDate),
    );
    for (const day of days) parseDay(day, today);
    if (days.length > 0) next = movedTo(next, dueDate, visitDate);
    return ledger.store([
      rebill(
        account,
        account.bills.map((other) => (other === bill ? next : other)),
      ).account,
    ]);
  });
}

export function moveCharges(
  app: App,
  chargeIds: readonly string[],
  dueDate: Day,
): Promise<Undoable & { count: number }> {
  return act(app, async (sql, today) => {
    parseDay(dueDate, today);
    await copyIfMany(app, sql, chargeIds.length);
    const ledger = await openLedger(app, sql, today, { chargeIds });
    let count = 0;
    const accounts = ledger.accounts.map((account) => {
      const movable = account.bills.filter((bill) => isUnpaid(bill) && bill.dueDate !== dueDate);
      count += movable.length;
      return withBills(
        account,
        movable.map((bill) => movedTo(bill, dueDate)),
      );
    });
    return { ...(await ledger.store(accounts)), count };
  });
}

export interface OneOff {
  amount: number;
  day: Day;
  note: string;
  /** The service whose tax and name it takes. The client's first, if not given. */
  scheduleId?: string;
}

export function addOneOff(
  app: App,
  clientId: string,
  { amount, day, note, scheduleId }: OneOff,
): Promise<Undoable> {
  return act(app, async (sql, today) => {
    const schedule = found((await schedulesOf(sql, [clientId])).find(({ id }) => id === (scheduleId ?? id)));
    const tax = (await getRates(sql)).get(latestTerms(schedule, today).taxRateId) ?? null;
    const { serviceTypeId } = schedule;
    const fields = { id: app.newId(), clientId, scheduleId: schedule.id, serviceTypeId, cadence: null };
    const dates = { visitDate: parseDay(day, today), dueDate: day };
    const bill = {
      ...newBill({ ...fields, ...dates }, priceOf(checkAmount(amount), tax)),
      note: parseNote(note),
    };
    const ledger = await openLedger(app, sql, today, { windows: [[clientId, today]] });
    const account = ledger.of(clientId);
    return ledger.store([settle({ ...account, bills: [...account.bills, bill] }, [bill])]);
  });
}

export function saveNote(app: App, id: string, typed: string): Promise<void> {
  return act(app, async (sql) => {
    const charge = found(await charges.get(sql, id));
    await charges.update(sql, [[charge, { ...charge, note: parseNote(typed) }]]);
  });
}
