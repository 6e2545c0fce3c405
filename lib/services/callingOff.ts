import { getRates, schedulesOf } from '@/lib/db/queries/scheduling';
import type { Day } from '@/lib/rules/days';
import { rebill, settle } from '@/lib/rules/ledger/account';
import { type Bill, isLive, isUnpaid } from '@/lib/rules/ledger/bills';
import { reopened } from '@/lib/rules/scheduling/reopening';
import { act } from './transaction';
import type { App } from './app';
import { copyIfMany } from './copies';
import { billIn, openAccounts } from './ledger';
import type { Undoable } from './undo';

export interface CalledOff extends Undoable {
  count: number;
  /** What had been paid on them, and went to the next open charges or to credit. */
  passedOn: number;
}

function callOff(
  app: App,
  chargeIds: readonly string[],
  change: (bill: Bill, today: Day) => Bill,
): Promise<CalledOff> {
  return act(app, async (sql, today) => {
    await copyIfMany(app, sql, chargeIds.length);
    const ledger = await openAccounts(app, sql, today, { chargeIds });
    const chosen = new Set(chargeIds);
    const result = { count: 0, passedOn: 0 };
    const accounts = ledger.accounts.map((before) => {
      const bills = before.bills.map((bill) => (chosen.has(bill.id) ? change(bill, today) : bill));
      const { account, freed } = rebill(before, bills);
      result.count += bills.filter((bill, index) => bill !== before.bills[index]).length;
      result.passedOn += freed;
      return freed > 0 ? settle(account) : account;
    });
    return { ...result, ...(await ledger.store(accounts)) };
  });
}

/** The visit did not take place, so it counts in no total and keeps no money. */
export const skip = (app: App, ids: readonly string[]) =>
  callOff(app, ids, (bill) => (isLive(bill) ? { ...bill, cancelReason: 'skipped' } : bill));

/** The work was done and will not be paid. What was paid of it stays. */
export const writeOff = (app: App, ids: readonly string[]) =>
  callOff(app, ids, (bill, today) =>
    isUnpaid(bill) ? { ...bill, cancelReason: 'writtenOff', writtenOffOn: today } : bill,
  );

/** For any cancelled charge. */
export function reopen(app: App, id: string): Promise<Undoable> {
  return act(app, async (sql, today) => {
    const ledger = await openAccounts(app, sql, today, { chargeIds: [id] });
    const { account, bill } = billIn(ledger, id);
    if (isLive(bill)) return ledger.store([]);
    const schedule = (await schedulesOf(sql, [account.clientId])).find((own) => own.id === bill.scheduleId);
    const open = reopened(bill, schedule, account.bills, await getRates(sql), today);
    return ledger.store([
      rebill(
        account,
        account.bills.map((other) => (other === bill ? open : other)),
      ).account,
    ]);
  });
}
