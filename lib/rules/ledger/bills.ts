import { openStatus } from '../charges';
import type { Day } from '../days';
import type { Charge } from '../entities';
import { combineAmounts, onlyPrice, type Price, rateKeyOf, samePrice, splitAmounts, totalOf } from '../money';
import { type Money, moneyOf } from './money';

type OfRowsAlone =
  'status' | 'collectedAt' | 'paymentId' | 'receiptNumber' | 'splitFromId' | 'refundId' | 'price';

/** A charge as the user thinks of it: its whole price, and the money that has been put on it. */
export interface Bill extends Omit<Charge, OfRowsAlone> {
  paid: Money[];
}

export const isLive = (bill: Bill) => bill.cancelReason === null;
export const hasMoney = (bill: Bill) => bill.paid.length > 0;
export const isPaid = (bill: Bill) => hasMoney(bill) && totalOf(bill.paid) >= bill.total;
export const isUnpaid = (bill: Bill) => isLive(bill) && !isPaid(bill);

/** It has fallen due, or its visit has been made. */
export const isDebt = (bill: Bill, today: Day) =>
  isUnpaid(bill) && (bill.dueDate <= today || bill.visitDate <= today);

/** What is still to pay. */
export function restOf(bill: Bill): Price {
  const rest = bill.paid.reduce(
    (left, money) => ({ ...left, ...combineAmounts(left, money, -1) }),
    onlyPrice(bill),
  );
  const addsUp =
    rest.subtotal >= 0 &&
    rest.taxAmount >= 0 &&
    bill.paid.every((money) => rateKeyOf(money) === rateKeyOf(bill));
  // Money that came in with another tax has paid its share of this one.
  return addsUp ? rest : { ...rest, ...splitAmounts(bill, bill.total - rest.total).rest };
}

type NewBill = Pick<
  Bill,
  'id' | 'clientId' | 'scheduleId' | 'serviceTypeId' | 'visitDate' | 'dueDate' | 'cadence'
>;

/** With no cadence it is a one-off. */
export const newBill = (fields: NewBill, price: Price): Bill => ({
  id: fields.id,
  clientId: fields.clientId,
  scheduleId: fields.scheduleId,
  serviceTypeId: fields.serviceTypeId,
  visitDate: fields.visitDate,
  scheduledFor: fields.visitDate,
  dueDate: fields.dueDate,
  cadence: fields.cadence,
  kind: fields.cadence ? 'scheduled' : 'oneOff',
  fixed: !fields.cadence,
  subtotal: price.subtotal,
  taxAmount: price.taxAmount,
  total: price.total,
  taxName: price.taxName,
  taxPercent: price.taxPercent,
  taxInclusive: price.taxInclusive,
  note: '',
  cancelReason: null,
  writtenOffOn: null,
  passedOn: null,
  paid: [],
});

/** A visit that is paid on its day moves with its due date. */
export const movedTo = (bill: Bill, dueDate: Day, visitDate?: Day): Bill => ({
  ...bill,
  dueDate,
  visitDate: visitDate ?? (bill.visitDate === bill.dueDate ? dueDate : bill.visitDate),
  fixed: true,
});

/** The money in a collected row. */
export function moneyIn(row: Charge): Money[] {
  const { paymentId, collectedAt, receiptNumber } = row;
  return paymentId && collectedAt ? [moneyOf(row, { paymentId, collectedAt, receiptNumber })] : [];
}

export function billOf(row: Charge, parts: readonly Charge[] = []): Bill {
  const earlier: Money[] = parts.flatMap((part) =>
    moneyIn(part).map((money) => ({ ...money, id: part.id, note: part.note })),
  );
  const { id, clientId, scheduleId, serviceTypeId, visitDate, dueDate, cadence } = row;
  return Object.assign(
    newBill({ id, clientId, scheduleId, serviceTypeId, visitDate, dueDate, cadence }, row.price ?? row),
    {
      kind: row.kind,
      scheduledFor: row.scheduledFor,
      fixed: row.fixed,
      note: row.note,
      cancelReason: row.cancelReason,
      writtenOffOn: row.writtenOffOn,
      passedOn: row.passedOn,
      paid: earlier.concat(moneyIn(row)),
    },
  );
}

/** Every field is named, because a spread of this many is several times slower, and books have many rows. */
export const rowOf = (bill: Bill, price: Price, money: Money | undefined, today: Day): Charge => ({
  id: bill.id,
  clientId: bill.clientId,
  dueDate: bill.dueDate,
  subtotal: price.subtotal,
  taxAmount: price.taxAmount,
  total: price.total,
  taxName: price.taxName,
  taxPercent: price.taxPercent,
  taxInclusive: price.taxInclusive,
  status: money ? 'collected' : bill.cancelReason ? 'cancelled' : openStatus(bill.dueDate, today),
  collectedAt: money?.collectedAt ?? null,
  note: bill.note,
  receiptNumber: money?.receiptNumber ?? null,
  paymentId: money?.paymentId ?? null,
  kind: bill.kind,
  scheduleId: bill.scheduleId,
  serviceTypeId: bill.serviceTypeId,
  visitDate: bill.visitDate,
  scheduledFor: bill.scheduledFor,
  cadence: bill.cadence,
  cancelReason: money ? null : bill.cancelReason,
  writtenOffOn: money ? null : bill.writtenOffOn,
  fixed: bill.fixed,
  splitFromId: null,
  refundId: null,
  price: null,
  passedOn: bill.passedOn,
});

/** The bill's own row is what is still open of it, or else the money that finished it. Other money is in parts. */
export function rowsOf(bill: Bill, today: Day, newId: () => string): Charge[] {
  if (!hasMoney(bill)) return [rowOf(bill, bill, undefined, today)];
  const last = isPaid(bill) ? bill.paid.at(-1) : undefined;
  const own = rowOf(bill, last ?? restOf(bill), last, today);
  if (!samePrice(own, bill)) own.price = onlyPrice(bill);
  const parts = bill.paid
    .filter((money) => money !== last)
    .map((money): Charge => ({
      ...rowOf(bill, money, money, today),
      id: money.id ?? newId(),
      kind: 'part',
      splitFromId: bill.id,
      note: money.note,
      cadence: null,
      passedOn: null,
    }));
  return [own, ...parts];
}
