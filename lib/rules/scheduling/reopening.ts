import type { Day } from '../days';
import type { Schedule } from '../entities';
import { type Bill, hasMoney } from '../ledger/bills';
import { isFuture, onVisit } from './following';
import { pairUp, wholeCycles } from './pairing';
import type { Rates } from './visits';

/** A future charge that is not fixed comes back under the terms now in force. Any other comes back as it was. */
export function reopened(
  bill: Bill,
  schedule: Schedule | undefined,
  bills: readonly Bill[],
  rates: Rates,
  today: Day,
): Bill {
  const open = { ...bill, cancelReason: null, writtenOffOn: null };
  if (!schedule || bill.fixed || hasMoney(bill) || !isFuture(bill, { today, held: new Set() })) return open;
  const cycle = wholeCycles(schedule, { from: bill.scheduledFor, to: bill.scheduledFor });
  const visit = pairUp(
    schedule,
    cycle,
    bills.filter(({ scheduleId }) => scheduleId === schedule.id),
  ).visitOf.get(bill.id);
  // With no visit of its own it is an extra, which no later change of terms should reprice as one.
  if (!visit) return { ...open, fixed: true };
  return onVisit(open, schedule, visit.day >= today ? visit : { ...visit, day: bill.scheduledFor }, rates);
}
