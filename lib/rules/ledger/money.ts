import type { Charge } from '../entities';
import { groupedBy } from '../lists';
import { combineAmounts, type Price, rateKeyOf, splitAmounts } from '../money';

/** The payment that money came in with. */
export interface Source {
  paymentId: string;
  collectedAt: string;
  receiptNumber: number | null;
}

/** A share of a payment. Wherever it is placed, it keeps the date and the tax that it was received with. */
export interface Money extends Price, Source {
  /** Of its row. Null until it has one of its own. */
  id: string | null;
  note: string;
}

export interface Spare extends Money, Pick<Charge, 'refundId'> {
  kind: 'credit' | 'tip' | 'refunded';
}

export const moneyOf = (price: Price, { paymentId, collectedAt, receiptNumber }: Source): Money => ({
  id: null,
  subtotal: price.subtotal,
  taxAmount: price.taxAmount,
  total: price.total,
  taxName: price.taxName,
  taxPercent: price.taxPercent,
  taxInclusive: price.taxInclusive,
  paymentId,
  collectedAt,
  receiptNumber,
  note: '',
});

export const spareOf = (money: Money, kind: Spare['kind'], refundId: string | null = null): Spare => ({
  ...moneyOf(money, money),
  kind,
  refundId,
});

/** Takes up to `amount` from the shares that are `wanted`, in their order. What is left keeps the last cent of tax. */
export function take<Share extends Money>(
  shares: readonly Share[],
  amount: number,
  wanted: (share: Share) => boolean,
): { taken: Money[]; left: Share[] } {
  const taken: Money[] = [];
  let needed = amount;
  const left = shares.flatMap((share) => {
    if (needed === 0 || !wanted(share)) return share;
    const { part, rest } = splitAmounts(share, Math.min(needed, share.total));
    taken.push(moneyOf({ ...share, ...part }, share));
    needed -= part.total;
    return rest.total > 0 ? { ...share, ...rest } : [];
  });
  return { taken, left };
}

export function takeLatest<Share extends Money>(...[shares, ...rest]: Parameters<typeof take<Share>>) {
  const { taken, left } = take([...shares].reverse(), ...rest);
  return { taken, left: left.reverse() };
}

/** Shares of one payment, with one tax and one use, become one. */
export function joined<Share extends Money & Partial<Spare>>(shares: readonly Share[]): Share[] {
  const groups = groupedBy(shares, (share) =>
    [share.paymentId, share.kind, share.refundId, rateKeyOf(share)].join(),
  );
  return [...groups.values()].map((group) =>
    group.reduce((sum, share) => ({ ...sum, ...combineAmounts(sum, share) })),
  );
}
