import type { Day } from '../days';
import type { DeletedPayment, Payment } from '../entities';
import { byId } from '../lists';
import { onlyPrice, priceOfTotal, splitAmounts, type Tax, totalOf } from '../money';
import { Refusal } from '../refusal';
import {
  type Account,
  creditOf,
  isCredit,
  oldestUnpaid,
  withBills,
  withCredit,
  withdraw,
  withMoney,
  withSpare,
} from './account';
import { type Bill, isDebt, isUnpaid, restOf } from './bills';
import { type Money, moneyOf, type Source, spareOf, take, takeLatest } from './money';

export const sourceOf = ({ id, paidAt }: Payment, receiptNumber: number | null = null): Source => ({
  paymentId: id,
  collectedAt: paidAt,
  receiptNumber,
});

export const paidInFull = (bill: Bill, source: Source) => withMoney(bill, [moneyOf(restOf(bill), source)]);

export interface Receiving {
  source: Source;
  amount: number;
  /** The one charge that the money is for. Otherwise it is for all that is owed. */
  billId?: string;
  /** What it leaves over is a tip, and is not paid ahead. */
  asTip?: boolean;
  /** That of the client's next charge. */
  creditTax: Tax | null;
  today: Day;
}

/** What a payment is for, beyond which it is paid ahead or a tip. */
export const debtsOf = (account: Account, { billId, today }: Pick<Receiving, 'billId' | 'today'>) =>
  oldestUnpaid(account).filter((bill) => (billId ? bill.id === billId : isDebt(bill, today)));

/** Spreads a sum over the open charges, oldest first. What none of them takes is credit. */
export function receive(account: Account, receiving: Receiving): Account {
  const { source, amount, asTip, creditTax } = receiving;
  const paid: Bill[] = [];
  let left = amount;
  for (const bill of new Set([...debtsOf(account, receiving), ...(asTip ? [] : oldestUnpaid(account))])) {
    if (left === 0) break;
    const rest = restOf(bill);
    const { part } = splitAmounts(rest, Math.min(left, rest.total));
    paid.push(withMoney(bill, [moneyOf({ ...rest, ...part }, source)]));
    left -= part.total;
  }
  const price = priceOfTotal(left, asTip ? null : creditTax);
  const spare = left > 0 ? [spareOf(moneyOf(price, source), asTip ? 'tip' : 'credit')] : [];
  return withSpare(withBills(account, paid), spare);
}

/** Each share of a payment, with the bill that it is on. */
export function sharesOf({ bills, spare }: Account, paymentId: string) {
  const isOfPayment = (money: Money) => money.paymentId === paymentId;
  return {
    placed: bills.flatMap((bill) => bill.paid.filter(isOfPayment).map((money) => ({ bill, money }))),
    spare: spare.filter(isOfPayment),
  };
}

const refundedOf = (account: Account, paymentId: string) =>
  totalOf(sharesOf(account, paymentId).spare.filter(({ kind }) => kind === 'refunded'));

/** A lower amount comes off the tip, then the credit, then the latest visit. */
export function lower(account: Account, paymentId: string, by: number): Account {
  const taking = withdraw(account, paymentId, by, { kinds: ['tip', 'credit'], bills: account.bills });
  if (totalOf(taking.taken) < by)
    throw new Refusal('partlyRefunded', { amount: refundedOf(account, paymentId) });
  return taking.account;
}

/** Gives every share of a payment its date and receipt number. */
export function restamp(account: Account, source: Source): Account {
  const isOfPayment = (money: Money) => money.paymentId === source.paymentId;
  const stamped = <Share extends Money>(shares: Share[]) =>
    shares.map((share) => (isOfPayment(share) ? { ...share, ...source } : share));
  const bills = account.bills.map((bill) =>
    bill.paid.some(isOfPayment) ? { ...bill, paid: stamped(bill.paid) } : bill,
  );
  return { ...account, bills, spare: stamped(account.spare) };
}

/** Takes a payment out of the book, or only its share of one bill, and says where each share was. */
export function takeOut(
  account: Account,
  paymentId: string,
  billId?: string,
): { account: Account; shares: DeletedPayment['shares'] } {
  const refunded = billId ? 0 : refundedOf(account, paymentId);
  if (refunded > 0) throw new Refusal('partlyRefunded', { amount: refunded });
  const all = sharesOf(account, paymentId);
  const placed = all.placed.filter(({ bill }) => !billId || bill.id === billId);
  const spare = billId ? [] : all.spare;
  const reopened = placed.map(({ bill }) => ({
    ...bill,
    paid: bill.paid.filter((money) => money.paymentId !== paymentId),
  }));
  return {
    account: withBills(
      { ...account, spare: account.spare.filter((share) => !spare.includes(share)) },
      reopened,
    ),
    shares: [
      ...placed.map(({ bill, money }) => ({ ...onlyPrice(money), chargeId: bill.id, isTip: false })),
      ...spare.map((share) => ({ ...onlyPrice(share), chargeId: null, isTip: share.kind === 'tip' })),
    ],
  };
}

/** Each share goes where it was. What its charge no longer needs is credit. */
export function putBack(account: Account, shares: DeletedPayment['shares'], source: Source): Account {
  return shares.reduce((result, share) => {
    const money = moneyOf(share, source);
    if (share.isTip) return withSpare(result, [spareOf(money, 'tip')]);
    const bill = byId(result.bills).get(share.chargeId);
    if (!bill || !(isUnpaid(bill) || bill.cancelReason === 'writtenOff')) return withCredit(result, [money]);
    const { taken, left } = take([money], Math.max(1, restOf(bill).total), () => true);
    return withCredit(withBills(result, [withMoney(bill, taken)]), left);
  }, account);
}

/** The rows stay with their payment, so the day that the money came in keeps its total. */
export function refund(account: Account, refundId: string, amount: number): Account {
  if (amount > creditOf(account)) throw new Refusal('moreThanCredit', { amount: creditOf(account) });
  const { taken, left } = takeLatest(account.spare, amount, isCredit);
  return withSpare(
    { ...account, spare: left },
    taken.map((money) => spareOf(money, 'refunded', refundId)),
  );
}

export function unrefund(account: Account, refundId: string): Account {
  const spare = account.spare.filter((share) => share.refundId !== refundId);
  return withCredit(
    { ...account, spare },
    account.spare.filter((share) => share.refundId === refundId),
  );
}
