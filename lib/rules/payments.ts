import { byDueDate, type ChargeChange, changeOf, collected, isOpen, newCharge, reopened } from './charges';
import { addMonths, type Day } from './days';
import type { Charge } from './entities';
import { agreedAmountOf, combineAmounts, priceOf, splitAmounts, taxOf } from './money';
import { Refusal } from './refusal';
import { daysToCome, type Schedule } from './schedule';
import { fitsIn, TEXT_LIMITS } from './text';

function requireFreeAmount(charge: Charge) {
  if (charge.receiptNumber !== null) throw new Refusal('hasReceipt');
}

export function withAmount(charge: Charge, amount: number): Charge {
  if (amount === agreedAmountOf(charge)) return charge;
  requireFreeAmount(charge);
  return { ...charge, ...priceOf(amount, taxOf(charge)), fixed: true };
}

/** The open rest keeps the charge's id, note and period. The part is a new charge. */
function split(charge: Charge, paid: number, partId: string): { part: Charge; rest: Charge } {
  requireFreeAmount(charge);
  const amounts = splitAmounts(charge, paid);
  const unscheduled = { kind: 'part', scheduledFor: null, scheduledFrequency: null, note: '' } as const;
  return {
    part: { ...charge, ...amounts.part, ...unscheduled, id: partId, splitFromId: charge.id, fixed: true },
    rest: { ...charge, ...amounts.rest, fixed: true },
  };
}

export function payPartOf(charge: Charge, paid: number, at: Date, newId: () => string): ChargeChange {
  if (paid > charge.total) throw new Refusal('moreThanCharge', { amount: charge.total });
  if (paid === charge.total) return changeOf({ updated: [collected(charge, at)] });
  const { part, rest } = split(charge, paid, newId());
  return changeOf({ added: [collected(part, at)], updated: [rest] });
}

/** Takes back a collection. A part joins its rest again where nothing would be lost. */
export function uncollect(charge: Charge, rest: Charge | null, today: Day): ChargeChange {
  const joinable =
    rest &&
    isOpen(rest) &&
    rest.receiptNumber === null &&
    charge.receiptNumber === null &&
    charge.note === '';
  if (!joinable) return changeOf({ updated: [reopened(charge, today)] });
  return changeOf({ updated: [{ ...rest, ...combineAmounts(rest, charge) }], removed: [charge] });
}

function withNote(charge: Charge, note: string): Charge {
  const joined = [charge.note, note].filter(Boolean).join('\n');
  if (!fitsIn(joined, TEXT_LIMITS.note)) throw new Refusal('noteDoesNotFit', { max: TEXT_LIMITS.note });
  return { ...charge, note: joined };
}

interface PaymentRequest {
  clientId: string;
  schedule: Schedule;
  /** Every open charge of the client, and any other that holds a period still to be filled. */
  charges: readonly Charge[];
  amount: number;
  at: Date;
  note: string;
  today: Day;
  newId: () => string;
}

export interface PaymentPlan {
  change: ChargeChange;
  paid: Charge[];
  /** What stays open of the last charge, when the payment covers only part of it. */
  rest: Charge | null;
}

/** Spreads a sum over a client's charges, oldest first, scheduling up to a year ahead if it needs to. */
export function planPayment({
  clientId,
  schedule,
  charges,
  amount,
  at,
  note,
  today,
  newId,
}: PaymentRequest): PaymentPlan {
  const price = priceOf(schedule.amount, schedule.tax);
  const ahead = daysToCome(schedule, charges, addMonths(today, 12)).map((dueDate) =>
    newCharge({ id: newId(), clientId, dueDate, price, frequency: schedule.frequency }, today),
  );
  const stored = new Set(charges.map((charge) => charge.id));
  const paid: Charge[] = [];
  let rest: Charge | null = null;
  let left = amount;
  for (const charge of [...charges.filter(isOpen), ...ahead].sort(byDueDate)) {
    if (left === 0) break;
    let covered = charge;
    if (left < charge.total) {
      if (charge.receiptNumber !== null) throw new Refusal('paymentSplitsReceipt', { amount: amount - left });
      ({ part: covered, rest } = split(charge, left, newId()));
    }
    paid.push(collected(withNote(covered, note), at));
    left -= covered.total;
  }
  if (left > 0) throw new Refusal('paymentTooLarge', { amount: amount - left });

  const touched = rest ? [...paid, rest] : paid;
  const change = changeOf({
    added: touched.filter((charge) => !stored.has(charge.id)),
    updated: touched.filter((charge) => stored.has(charge.id)),
  });
  return { change, paid, rest };
}
