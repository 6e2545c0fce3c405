import { byDueDate, isSpare } from '../charges';
import { byDay, type Day, dayOf } from '../days';
import type { Charge } from '../entities';
import { byId, groupedBy } from '../lists';
import { totalOf } from '../money';
import {
  type Bill,
  billOf,
  hasMoney,
  isLive,
  isUnpaid,
  moneyIn,
  newBill,
  restOf,
  rowOf,
  rowsOf,
} from './bills';
import { joined, type Money, type Spare, spareOf, take, takeLatest } from './money';

/** As much of one client's book as an action needs. Rules give a new one, and keep the bills that they leave alone. */
export interface Account {
  clientId: string;
  bills: Bill[];
  /** Money that pays no charge: credit, tips and what was refunded. Oldest first. */
  spare: Spare[];
}

const byDayPaid = (a: Money, b: Money) => byDay(a.collectedAt, b.collectedAt);

export const isCredit = ({ kind }: Spare) => kind === 'credit';
export const creditOf = ({ spare }: Account) => totalOf(spare.filter(isCredit));

/** `rows` must hold every part of each charge among them. */
export function accountOf(clientId: string, rows: readonly Charge[]): Account {
  const parts = groupedBy(rows, (row) => row.splitFromId);
  const unsplit = parts.get(null) ?? [];
  const spare = unsplit.filter(isSpare).flatMap((row) =>
    moneyIn(row).map((money) => ({
      ...spareOf(money, row.kind as Spare['kind'], row.refundId),
      id: row.id,
    })),
  );
  const bills = unsplit.filter((row) => !isSpare(row)).map((row) => billOf(row, parts.get(row.id)));
  return { clientId, bills, spare: spare.sort(byDayPaid) };
}

function spareRow(clientId: string, spare: Spare, id: string): Charge {
  const day = dayOf(new Date(spare.collectedAt));
  const fields = {
    id,
    clientId,
    scheduleId: null,
    serviceTypeId: null,
    visitDate: day,
    dueDate: day,
    cadence: null,
  };
  return { ...rowOf(newBill(fields, spare), spare, spare, day), kind: spare.kind, refundId: spare.refundId };
}

/** The rows of what differs between two states of an account, and the ids of the bills and spare money they replace. */
export function rowsChanged(before: Account, after: Account, today: Day, newId: () => string) {
  // By identity: a rule gives back the same object for what it leaves alone.
  const [had, has] = [before, after].map(({ bills, spare }) => new Set<object>([...bills, ...spare]));
  const isNew = (item: object) => !had?.has(item);
  return {
    replaced: [...before.bills, ...before.spare].filter((item) => !has?.has(item)).map(({ id }) => id),
    rows: [
      ...after.bills.filter(isNew).flatMap((bill) => rowsOf(bill, today, newId)),
      ...after.spare.filter(isNew).map((spare) => spareRow(after.clientId, spare, spare.id ?? newId())),
    ],
  };
}

export const withMoney = (bill: Bill, money: readonly Money[]): Bill =>
  money.length === 0 ? bill : { ...bill, paid: joined([...bill.paid, ...money]).sort(byDayPaid) };

export const withSpare = (account: Account, added: readonly Spare[]): Account =>
  added.length === 0 ? account : { ...account, spare: joined([...account.spare, ...added]).sort(byDayPaid) };

export const withCredit = (account: Account, money: readonly Money[]) =>
  withSpare(
    account,
    money.map((share) => spareOf(share, 'credit')),
  );

/** Puts each of `changed` in the place of the bill with its id. */
export function withBills(account: Account, changed: readonly Bill[]): Account {
  const newer = byId(changed);
  return { ...account, bills: account.bills.map((bill) => newer.get(bill.id) ?? bill) };
}

export const oldestUnpaid = ({ bills }: Account) => bills.filter(isUnpaid).sort(byDueDate);

/** Pays bills out of the credit, in their order. */
export function settle(account: Account, bills = oldestUnpaid(account)): Account {
  let { spare } = account;
  const paid: Bill[] = [];
  for (const bill of bills) {
    if (!spare.some(isCredit)) break;
    const { taken, left } = take(spare, restOf(bill).total, isCredit);
    paid.push(withMoney(bill, taken));
    spare = left;
  }
  return paid.length === 0 ? account : withBills({ ...account, spare }, paid);
}

/** Takes up to `amount` of one payment: out of its spare money of these kinds, then off these bills, latest first. */
export function withdraw(
  account: Account,
  paymentId: string,
  amount: number,
  from: { kinds: readonly Spare['kind'][]; bills: readonly Bill[] },
): { account: Account; taken: Money[] } {
  const isOfPayment = (money: Money) => money.paymentId === paymentId;
  const taken: Money[] = [];
  function takeFrom<Share extends Money>(shares: Share[], wanted: (share: Share) => boolean): Share[] {
    const result = take(shares, amount - totalOf(taken), wanted);
    taken.push(...result.taken);
    return result.taken.length > 0 ? result.left : shares;
  }
  const spare = from.kinds.reduce(
    (left, kind) => takeFrom(left, (share) => isOfPayment(share) && share.kind === kind),
    account.spare,
  );
  const lighter = [...from.bills]
    .sort((a, b) => byDueDate(b, a))
    .flatMap((bill) => {
      const paid = takeFrom(bill.paid, isOfPayment);
      return paid === bill.paid ? [] : { ...bill, paid };
    });
  return { account: withBills({ ...account, spare }, lighter), taken };
}

/** A reopened bill takes back what it passed on, from the credit or the last visits that it went to. */
function reclaim(account: Account, reopened: Bill): Account {
  let [result, bill]: [Account, Bill] = [account, { ...reopened, passedOn: null }];
  for (const { paymentId, total } of reopened.passedOn ?? []) {
    const bills = result.bills.filter((other) => isLive(other) && byDueDate(other, bill) > 0);
    const taking = withdraw(result, paymentId, Math.min(total, restOf(bill).total), {
      kinds: ['credit'],
      bills,
    });
    [result, bill] = [taking.account, withMoney(bill, taking.taken)];
  }
  return withBills(result, [bill]);
}

/**
 * Gives the account these bills in place of its own, and loses no money in doing so. A bill that is gone or was
 * called off gives up all that was paid on it, and one that now costs less gives up the excess. That is credit.
 */
export function rebill(account: Account, bills: readonly Bill[]): { account: Account; freed: number } {
  const [before, after] = [byId(account.bills), byId(bills)];
  const freed = account.bills.filter(({ id }) => !after.has(id)).flatMap(({ paid }) => paid);
  const balanced = bills.map((bill): Bill => {
    const was = before.get(bill.id);
    if (!was || bill === was || !hasMoney(bill)) return bill;
    if (isLive(was) && !isLive(bill) && bill.cancelReason !== 'writtenOff') {
      // `passedOn` is how `reclaim` finds this money if the bill is opened again.
      freed.push(...bill.paid);
      return { ...bill, paid: [], passedOn: bill.paid.map(({ paymentId, total }) => ({ paymentId, total })) };
    }
    const { taken, left } = takeLatest(bill.paid, Math.max(0, totalOf(bill.paid) - bill.total), () => true);
    freed.push(...taken);
    return { ...bill, paid: left };
  });
  const reopened = balanced.filter((bill) => isLive(bill) && bill.passedOn).sort(byDueDate);
  return {
    account: reopened.reduce(reclaim, withCredit({ ...account, bills: balanced }, freed)),
    freed: totalOf(freed),
  };
}
