import { addMonths, calendar, type Day, type DayRange, earlier, isWithin, later } from '../days';
import type { Schedule } from '../entities';
import { type Bill, hasMoney, isLive, isUnpaid, newBill } from '../ledger/bills';
import { agreedAmountOf, priceOf, taxOf } from '../money';
import { type CutMonth, withCuts } from './cutMonths';
import { type Billing, billFor, fill } from './filling';
import { dropped, follow, type Following, followsTerms, type Held, isFuture } from './following';
import { type Pairing, pairUp, wholeCycles } from './pairing';
import type { Answers, Revision } from './revision';
import { type Cut, dueDateOf } from './terms';
import { amountOf, type Visit, visitsOf } from './visits';

export interface Planning extends Billing {
  today: Day;
  held: ReadonlySet<string>;
  answers: Answers;
}

export const OFFERS = ['addPast', 'removeEarlier', 'useMoney', 'keepCurrent', 'remake'] as const;
export type Offer = (typeof OFFERS)[number];

export interface Replanned {
  schedule: Schedule;
  /** The schedule's charges as the revision leaves them. Their money has yet to follow. */
  bills: Bill[];
  /** The charges that each answer decides about. */
  offers: [Offer, Bill][];
  cut: { months: CutMonth[]; chosen: Cut };
}

const NO_PAIRS: Pairing = { visitOf: new Map(), unheld: [] };

/** These days, stretched to the last charge or filled day, and then to whole cycles of each schedule. */
function rangeFor(schedules: readonly Schedule[], bills: readonly Bill[], days: DayRange): DayRange {
  const to = [
    ...bills.map(({ scheduledFor }) => scheduledFor),
    ...schedules.map(({ filledThrough }) => filledThrough),
  ];
  const range = { from: days.from, to: to.reduce(later, days.to) };
  return schedules
    .map((schedule) => wholeCycles(schedule, range))
    .reduce((a, b) => ({ from: earlier(a.from, b.from), to: later(a.to, b.to) }));
}

/** The nth visit from the one that is moved becomes the nth of the new cycle. */
function shifted(
  bills: readonly Bill[],
  { billId, day }: NonNullable<Revision['shift']>,
  following: Following,
): Bill[] {
  const from = bills.find(({ id }) => id === billId)?.scheduledFor ?? day;
  const range = rangeFor([following.before], bills, { from, to: from });
  const { visitOf } = pairUp(following.before, range, bills);
  const first = visitOf.get(billId)?.day ?? from;
  const oldDays = visitsOf(following.before, { ...range, from: first }).map((visit) => visit.day);
  const visits = visitsOf(following.after, { from: day, to: addMonths(day, 13 * oldDays.length) });
  return bills.map((bill) => {
    const visit = visits[bill.id === billId ? 0 : oldDays.indexOf(visitOf.get(bill.id)?.day ?? '')];
    if (!visit) return bill.scheduledFor > from && bill.cadence ? { ...bill, cadence: null } : bill;
    const moves = bill.id === billId || (!bill.fixed && !following.held.has(bill.id));
    const dates = moves && { visitDate: visit.day, dueDate: dueDateOf(visit.terms.due, visit.day) };
    return { ...bill, ...dates, scheduledFor: visit.day };
  });
}

/** A month that was billed by the days, and is past changing, gets a charge for the days that a resume gives back. */
function topUp(bill: Bill, { was, visit }: Held, following: Following, newId: () => string): Bill[] {
  const { before, after, today } = following;
  if (!was?.worked || !visit?.worked || visit.paused || visit.worked.days <= was.worked.days) return [];
  const billed = amountOf(before, was.terms, was);
  const more = amountOf(after, was.terms, visit) - billed;
  if (more <= 0 || !isLive(bill) || isFuture(bill, following) || agreedAmountOf(bill) !== billed) return [];
  return [
    newBill(
      { ...bill, id: newId(), cadence: null, visitDate: today, dueDate: today },
      priceOf(more, taxOf(bill)),
    ),
  ];
}

/**
 * The one place that decides what a revision does to a schedule's charges. It pairs them with the visits of the old
 * terms and of the new, and acts only where the two differ. With Mondays changed to Thursdays, next Monday's charge
 * holds that Monday before and that Thursday after, so it moves. A skipped one pairs up too, so its week stays unbilled.
 */
export function replan(revision: Revision, existing: readonly Bill[], planning: Planning): Replanned {
  const { today, answers, horizons } = planning;
  const { past, shift } = revision;
  const before = revision.before ?? revision.after;
  const chosen = answers.cut ?? revision.defaultCut ?? 'days';
  const offers: Replanned['offers'] = [];
  if (revision.removes) return { schedule: before, bills: [], offers, cut: { months: [], chosen } };

  // 1. Settle how a month that a pause cuts short is billed, and which past days may still get a charge.
  const firstDay = earlier(today, past?.from ?? today);
  const canChange = (bill: Bill) =>
    bill.cancelReason === 'paused' || (isLive(bill) && isFuture(bill, planning));
  const { schedule: after, months } = withCuts(before, revision.after, chosen, {
    bills: existing,
    canChange,
    firstDay,
  });

  const isAskedFor = (day: Day) => past !== undefined && isWithin(day, past);
  const { month } = calendar(today);
  const resumesMonth =
    revision.before !== null &&
    before.pauses.length > 0 &&
    visitsOf(before, month).some(({ worked, paused }) => worked && paused);
  const following: Following = {
    ...planning,
    ...revision,
    before,
    after,
    billedOn({ day, worked }) {
      if (day >= today || (isAskedFor(day) && (!past?.asks || answers.addPast))) return day;
      // A month that is resumed after its billing day is billed today.
      return worked && resumesMonth && day >= month.from ? today : null;
    },
    offer: (answer, bill) => offers.push([answer, bill]),
  };

  // 2. Past charges are owed, so they go or are made again only if the user says so.
  const isBeforeStart = (bill: Bill) =>
    after.startDate > before.startDate &&
    bill.kind === 'scheduled' &&
    bill.visitDate < after.startDate &&
    bill.scheduledFor <= today;
  const remaining = existing.flatMap((bill) => {
    if (revision.mayRemake && isUnpaid(bill) && !bill.fixed && !isFuture(bill, planning))
      offers.push(['remake', bill]);
    if (!isBeforeStart(bill) || !isUnpaid(bill) || hasMoney(bill) || followsTerms(bill, following))
      return bill;
    offers.push(['removeEarlier', bill]);
    return answers.removeEarlier ? (dropped(bill) ?? []) : bill;
  });
  const bills = shift ? shifted(remaining, shift, following) : remaining;

  // 3. Each charge follows its visit from the old terms to the new.
  const from = revision.remakes ? earlier(before.startDate, firstDay) : firstDay;
  const range = rangeFor([before, after], bills, { from, to: horizons.others });
  const old = revision.before ? pairUp(before, range, existing) : NO_PAIRS;
  const now = pairUp(after, range, bills);
  const followed = bills.flatMap((bill) => {
    const held = { was: old.visitOf.get(bill.id), visit: now.visitOf.get(bill.id) };
    const [next, more] = [follow(bill, held, following), topUp(bill, held, following, planning.newId)];
    return next ? [next, ...more] : more;
  });

  // 4. Bill the visits that no charge holds. One that the old terms had too, and that was left unbilled, stays so.
  const leftUnbilled = new Set(
    old.unheld.filter(({ paused }) => !paused).map(({ day, cadence }) => day + cadence),
  );
  const isNew = ({ day, cadence, paused }: Visit) =>
    !paused && (day > after.filledThrough || revision.remakes || !leftUnbilled.has(day + cadence));
  const unbilled = now.unheld.filter(isNew);
  if (past?.asks)
    for (const visit of unbilled.filter(({ day }) => isAskedFor(day)))
      offers.push(['addPast', billFor(after, visit, planning)]);

  const filled = fill(after, unbilled.filter(following.billedOn), planning);
  const added = filled.bills.map((bill) => {
    const isLate = bill.visitDate < today && !following.billedOn({ day: bill.visitDate });
    return isLate ? { ...bill, visitDate: today, dueDate: later(bill.dueDate, today) } : bill;
  });
  return {
    schedule: { ...after, filledThrough: filled.filledThrough },
    bills: [...followed, ...added],
    offers,
    cut: { months, chosen },
  };
}
