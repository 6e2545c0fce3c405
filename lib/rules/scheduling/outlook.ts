import type { Day } from '../days';
import type { Schedule } from '../entities';
import { type Bill, hasMoney, isLive } from '../ledger/bills';
import { onlyPrice, priceOf, sameTax, taxOf } from '../money';
import { nextVisits } from './filling';
import { isFuture } from './following';
import { termsOn } from './terms';
import type { Rates } from './visits';

const DATES_SHOWN = 3;

/** What a service will bill next. The price is that of its charges, which an edited tax rate does not reach by itself. */
export function outlookOf(schedule: Schedule, bills: readonly Bill[], rates: Rates, today: Day) {
  const nextDates = nextVisits(schedule, bills, today, DATES_SHOWN + 1);
  const terms = termsOn(schedule, nextDates.find((day) => day > today) ?? today);
  const rateOn = (day: Day) => rates.get(termsOn(schedule, day).taxRateId) ?? null;
  const isPlain = (bill: Bill) =>
    bill.scheduleId === schedule.id &&
    isLive(bill) &&
    !bill.fixed &&
    !hasMoney(bill) &&
    isFuture(bill, { today, held: new Set() });
  const oldTax = bills.filter((bill) => isPlain(bill) && !sameTax(taxOf(bill), rateOn(bill.scheduledFor)));
  return {
    terms,
    nextDates: nextDates.slice(0, DATES_SHOWN),
    price: oldTax[0] ? onlyPrice(oldTax[0]) : priceOf(terms.amount, rates.get(terms.taxRateId) ?? null),
    withOldTax: oldTax.length,
  };
}
