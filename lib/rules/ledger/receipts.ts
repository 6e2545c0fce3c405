import { byDueDate, dayPaid } from '../charges';
import type { Day } from '../days';
import type { Client, Payment, Profile, Receipt, ReceiptFacts, ReceiptLine } from '../entities';
import { groupedBy } from '../lists';
import { sumByRate, totalOf } from '../money';
import { Refusal } from '../refusal';
import type { Account } from './account';
import { type Bill, isUnpaid, restOf } from './bills';
import { sharesOf } from './payments';

/** What a payment paid, and its tax by rate. Credit that was refunded later was credit when it came in. */
export function itemsOf(
  account: Account,
  payment: Payment,
  serviceOf: (bill: Bill) => string,
): Pick<ReceiptFacts, 'lines' | 'taxes'> {
  const { placed, spare } = sharesOf(account, payment.id);
  const charges = [...groupedBy(placed, ({ bill }) => bill)]
    .sort(([a], [b]) => byDueDate(a, b))
    .map(([bill, shares]): ReceiptLine => ({
      kind: 'charge',
      chargeId: bill.id,
      day: bill.visitDate,
      service: serviceOf(bill),
      total: totalOf(shares.map(({ money }) => money)),
      whole: bill.total,
      open: isUnpaid(bill) ? restOf(bill).total : 0,
    }));
  const day = dayPaid(payment);
  const others = (['credit', 'tip'] as const).flatMap((kind): ReceiptLine[] => {
    const total = totalOf(spare.filter((share) => (share.kind === 'tip') === (kind === 'tip')));
    return total > 0 ? [{ kind, chargeId: null, day, service: '', total, whole: total, open: 0 }] : [];
  });
  return {
    lines: [...charges, ...others],
    taxes: sumByRate([...placed.map(({ money }) => money), ...spare]),
  };
}

/** The void receipts, of one client, that a new one for this payment takes the place of. */
export function replacedBy(
  paymentId: string,
  lines: readonly ReceiptLine[],
  receipts: readonly Receipt[],
): number[] {
  const named = new Set(receipts.flatMap(({ facts }) => facts.replaces));
  const paid = new Set(lines.map(({ chargeId }) => chargeId));
  const isForSameThing = (receipt: Receipt) =>
    receipt.paymentId === paymentId ||
    (receipt.paymentId === null &&
      receipt.facts.lines.some(({ chargeId }) => chargeId && paid.has(chargeId)));
  return receipts
    .filter((receipt) => receipt.voidedAt && !named.has(receipt.number) && isForSameThing(receipt))
    .map(({ number }) => number);
}

interface Issuing extends Pick<ReceiptFacts, 'lines' | 'taxes' | 'message' | 'replaces'> {
  profile: Profile;
  client: Client;
  payment: Payment;
  issuedOn: Day;
}

/** Field by field, so that nothing the user wrote for themselves can slip in. */
export const factsOf = ({ profile, client, payment, ...issuing }: Issuing): ReceiptFacts => ({
  issuedOn: issuing.issuedOn,
  paidOn: dayPaid(payment),
  method: payment.method,
  message: issuing.message,
  currency: profile.currency,
  replaces: issuing.replaces,
  business: {
    name: profile.name,
    address: profile.address,
    taxNumber: profile.taxNumber,
    phone: profile.phone,
    footer: profile.footer,
  },
  client: { name: client.name, address: client.address, taxNumber: client.taxNumber },
  lines: issuing.lines,
  taxes: issuing.taxes,
});

export const liveNumberOf = (receipts: readonly Receipt[]) =>
  receipts.find(({ voidedAt }) => !voidedAt)?.number ?? null;

/**
 * The receipts once a payment has changed, or is gone. A new date, amount or method voids one that was shared, and
 * deleting voids any. Voiding a shared one is refused until the user has agreed to it.
 */
export function afterChangeOf(
  was: Payment,
  payment: Payment | null,
  receipts: readonly Receipt[],
  { mayVoid, now }: { mayVoid: boolean; now: Date },
): Receipt[] {
  const stands =
    payment &&
    payment.amount === was.amount &&
    payment.method === was.method &&
    dayPaid(payment) === dayPaid(was);
  return receipts.map((receipt) => {
    if (receipt.paymentId !== was.id || stands || (payment && !receipt.sharedAt)) return receipt;
    if (receipt.sharedAt && !receipt.voidedAt && !mayVoid)
      throw new Refusal('receiptShared', { name: String(receipt.number) });
    return { ...receipt, paymentId: payment && was.id, voidedAt: receipt.voidedAt ?? now.toISOString() };
  });
}

/** A receipt that a deletion made void stands again once it is true again, unless another has taken its place. */
export function reinstated(
  receiptId: string | null,
  payment: Payment,
  receipts: readonly Receipt[],
): Receipt[] {
  const isTrue = ({ facts, sharedAt }: Receipt) =>
    !sharedAt ||
    (totalOf(facts.lines) === payment.amount &&
      facts.method === payment.method &&
      facts.paidOn === dayPaid(payment));
  const isReplaced = ({ number }: Receipt) =>
    receipts.some(
      (other) => other.facts.replaces.includes(number) || (other.paymentId === payment.id && !other.voidedAt),
    );
  return receipts.map((receipt) =>
    receipt.id === receiptId && isTrue(receipt) && !isReplaced(receipt)
      ? { ...receipt, paymentId: payment.id, voidedAt: null }
      : receipt,
  );
}
