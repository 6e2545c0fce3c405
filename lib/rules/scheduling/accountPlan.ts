import { type Day, earlier, timeOn } from '../days';
import type { Payment, Schedule } from '../entities';
import { type Account, rebill, settle } from '../ledger/account';
import { type Bill, isLive } from '../ledger/bills';
import { paidInFull, sourceOf } from '../ledger/payments';
import { type ChangeLine, changesBetween, touchesCharges } from './changeList';
import { type Planning, replan, type Replanned } from './replan';
import type { Revision } from './revision';

export interface AccountPlan {
  account: Account;
  schedules: Schedule[];
  /** One for each visit that the user says was paid already. */
  payments: Payment[];
  lines: ChangeLine[];
  /** Money from visits that go or cost less, which pays later ones or stays as credit. */
  passedOn: number;
  replanned: Replanned[];
}

interface Paying {
  now: Date;
  /** The client's usual one. */
  method: string;
}

/** Each is dated on its visit, and never after now. */
function paidUpTo(day: Day, added: readonly Bill[], planning: Planning, { now, method }: Paying) {
  const payments: Payment[] = [];
  const bills = added.map((bill) => {
    if (bill.visitDate > day) return bill;
    const paidAt = earlier(timeOn(bill.visitDate).toISOString(), now.toISOString());
    const payment = {
      id: planning.newId(),
      clientId: bill.clientId,
      paidAt,
      amount: bill.total,
      method,
      note: '',
    };
    payments.push(payment);
    return paidInFull(bill, sourceOf(payment));
  });
  return { bills, payments };
}

/** What revisions of one client's services do to their charges and their money. The preview and Save both call it. */
export function planAccount(
  before: Account,
  revisions: readonly Revision[],
  planning: Planning,
  paying: Paying,
): AccountPlan {
  const revised = new Set<string | null>(revisions.map(({ after }) => after.id));
  const known = new Set(before.bills.map(({ id }) => id));
  const plan: AccountPlan = {
    account: before,
    schedules: [],
    payments: [],
    lines: [],
    passedOn: 0,
    replanned: [],
  };
  const bills = before.bills.filter(({ scheduleId }) => !revised.has(scheduleId));

  for (const revision of revisions) {
    const own = before.bills.filter(({ scheduleId }) => scheduleId === revision.after.id);
    const replanned = replan(revision, own, planning);
    const added = paidUpTo(
      planning.answers.paidUpTo ?? '',
      replanned.bills.filter(({ id }) => !known.has(id)),
      planning,
      paying,
    );
    const next = [...replanned.bills.filter(({ id }) => known.has(id)), ...added.bills];
    const lines = changesBetween(own, next, planning);
    if (touchesCharges(lines)) plan.lines = plan.lines.concat(lines);
    if (!revision.removes) plan.schedules.push(replanned.schedule);
    plan.payments = plan.payments.concat(added.payments);
    plan.replanned.push(replanned);
    for (const bill of next) bills.push(bill);
  }

  const { account, freed } = rebill(before, bills);
  const live = new Set(before.bills.filter(isLive).map(({ id }) => id));
  const hasNew = bills.some((bill) => isLive(bill) && !live.has(bill.id));
  return { ...plan, account: freed > 0 || hasNew ? settle(account) : account, passedOn: freed };
}
