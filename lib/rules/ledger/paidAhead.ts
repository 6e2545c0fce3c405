import { addMonths, byDay, type Day, YEARS_IN_REACH } from '../days';
import type { Schedule } from '../entities';
import { type Tax, totalOf } from '../money';
import { firstUnfilledDay, visitsToCome } from '../scheduling/filling';
import { priceOfVisit, type Rates } from '../scheduling/visits';
import { type Account, creditOf } from './account';
import { isLive, isPaid, restOf } from './bills';

export interface PaidAhead {
  /** The credit, and what is on visits after today. */
  total: number;
  credit: number;
  /** The last visit that the money reaches with none unpaid before it. */
  paidTo: Day | null;
  visitsLeft: number;
}

/** The account must hold the client's open charges, and all those from today on. */
export function paidAheadOf(
  account: Account,
  schedules: readonly Schedule[],
  rates: Rates,
  today: Day,
): PaidAhead {
  const credit = creditOf(account);
  const live = account.bills.filter(isLive);
  const placed = totalOf(live.filter(({ visitDate }) => visitDate > today).flatMap(({ paid }) => paid));
  const made = live.map((bill) => ({ day: bill.visitDate, open: isPaid(bill) ? 0 : restOf(bill).total }));

  function reach(years: number) {
    const toCome = schedules.flatMap((schedule) =>
      visitsToCome(schedule, account.bills, addMonths(today, 12 * years)).map((visit) => ({
        day: visit.day,
        open: priceOfVisit(schedule, visit, rates).total,
      })),
    );
    const visits = [...made, ...toCome].sort((a, b) => byDay(a.day, b.day));
    let left = credit;
    const firstUnpaid = visits.find(({ open }) => (left -= open) < 0);
    if (!firstUnpaid && years < YEARS_IN_REACH) return reach(YEARS_IN_REACH);
    return visits.filter(({ day }) => day > today && (!firstUnpaid || day < firstUnpaid.day));
  }

  const covered = credit + placed > 0 ? reach(1) : [];
  return { total: credit + placed, credit, paidTo: covered.at(-1)?.day ?? null, visitsLeft: covered.length };
}

/** The tax of the first visit that has no charge yet. Undefined when none is to come. */
export function nextTaxOf(
  { bills }: Account,
  schedules: readonly Schedule[],
  rates: Rates,
): Tax | null | undefined {
  const [next] = schedules
    .flatMap((schedule) =>
      visitsToCome(schedule, bills, addMonths(firstUnfilledDay(schedule), 13)).slice(0, 1),
    )
    .sort((a, b) => byDay(a.day, b.day));
  return next && (rates.get(next.terms.taxRateId) ?? null);
}
