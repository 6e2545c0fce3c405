import { dayPaid, isSpare } from '../charges';
import { calendar, earlier, FIRST_DAY, isWithin, later, type Day, type DayRange } from '../days';
import type { Charge, Payment, Records } from '../entities';
import { totalOf } from '../money';

type Money = Pick<Records, 'charges' | 'payments' | 'refunds'>;

/** A charge is owed from its visit, or from its due date if that is sooner. Spare money has the day it was paid. */
export const dayCharged = ({ visitDate, dueDate }: Charge) => earlier(visitDate, dueDate);

/** What moved a client's balance in some days. A tip is inside its payment, and pays for nothing. */
function movesIn({ charges, payments, refunds }: Money, range: DayRange) {
  const rows = (counts: (charge: Charge) => boolean, dayOfRow = dayCharged) =>
    totalOf(charges.filter((charge) => counts(charge) && isWithin(dayOfRow(charge), range)));
  const paid = (records: Payment[]) =>
    records.filter((record) => isWithin(dayPaid(record), range)).reduce((sum, { amount }) => sum + amount, 0);
  const isWrittenOff = ({ cancelReason }: Charge) => cancelReason === 'writtenOff';
  return {
    charges: rows((charge) => !isSpare(charge) && (charge.status !== 'cancelled' || isWrittenOff(charge))),
    payments: 0 - paid(payments),
    tips: rows(
      ({ kind }) => kind === 'tip',
      ({ collectedAt }) => dayPaid({ paidAt: collectedAt ?? '' }),
    ),
    refunds: paid(refunds),
    writtenOff: 0 - rows(isWrittenOff, (charge) => later(dayCharged(charge), charge.writtenOffOn ?? '')),
  };
}

const sumOf = (moves: Record<string, number>) => Object.values(moves).reduce((sum, move) => sum + move);

/** A client's account over a range, as far as today. A balance below zero is money paid ahead. */
export function statementOf(money: Money, { from, to }: DayRange, today: Day) {
  const opening = sumOf(
    movesIn(money, { from: '', to: from === FIRST_DAY ? '' : earlier(calendar(from).previous, today) }),
  );
  const moves = movesIn(money, { from, to: earlier(to, today) });
  return { opening, moves, closing: opening + sumOf(moves) };
}
