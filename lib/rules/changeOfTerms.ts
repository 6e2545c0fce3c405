import { cancelled, moved, reopened } from './charges';
import { addDays, calendar, type Day, earlier, isWithin, later } from './days';
import type { Charge } from './entities';
import { priceOf, sameTax } from './money';
import { freeAround, isScheduled, occupies, periodHeldBy, periodKey, type Scheduled } from './occupancy';
import { billingDays, firstWeekFrom, isInOwnWeeks, type Schedule, type Terms } from './schedule';

export const changesPrice = (before: Terms, terms: Terms) =>
  before.amount !== terms.amount || !sameTax(before.tax, terms.tax);

function changesDates(before: Terms, terms: Terms): boolean {
  const dayChanged =
    terms.frequency === 'daily'
      ? before.workDays.join() !== terms.workDays.join()
      : before.collectionDay !== terms.collectionDay;
  return (
    dayChanged ||
    before.frequency !== terms.frequency ||
    before.startDate !== terms.startDate ||
    before.active !== terms.active
  );
}

/** Progress comes from the stored schedule alone, whatever else the caller's object carries. */
function withTerms({ billFrom, anchorWeek, filledThrough }: Schedule, terms: Terms): Schedule {
  return { ...terms, billFrom, anchorWeek, filledThrough };
}

const isFuturePending = (charge: Charge, today: Day) => charge.status === 'pending' && charge.dueDate > today;

export const followsTerms = (charge: Charge, today: Day): charge is Scheduled =>
  isScheduled(charge) && !charge.fixed && isFuturePending(charge, today);

export function dayAfterPeriods(charges: readonly Scheduled[], today: Day): Day {
  return calendar(charges.reduce((last, charge) => later(last, periodHeldBy(charge).to), today)).next;
}

function firstBillableDay(before: Schedule, terms: Terms, charges: readonly Charge[], today: Day): Day {
  const held = charges.filter(occupies);
  const paid = held.filter((charge) => charge.status === 'collected');
  if (before.frequency !== terms.frequency) return dayAfterPeriods(paid, today);
  // A change of frequency holds billing back for later edits too. A later floor than its charges can
  // explain was set under a wrong clock, and keeping it would leave periods unbilled.
  const fromOtherTerms = held.filter((charge) => charge.scheduledFrequency !== terms.frequency);
  return later(today, earlier(before.billFrom, dayAfterPeriods([...paid, ...fromOtherTerms], today)));
}

/** Where a future pending charge belongs under new dates, or null when they have no place for it. */
function placeFor(
  charge: Scheduled,
  before: Terms,
  schedule: Schedule,
  others: readonly Charge[],
): Day | null {
  if (before.frequency !== schedule.frequency) return null;
  const kept = charge.dueDate >= schedule.startDate ? charge.dueDate : null;
  if (charge.scheduledFrequency !== schedule.frequency) return kept;
  if (schedule.frequency === 'biweekly' && !isInOwnWeeks(schedule, calendar(charge.scheduledFor)))
    return null;
  const [day] = billingDays(schedule, periodHeldBy(charge));
  if (!day || day < schedule.startDate) return null;
  const canMove = day >= schedule.billFrom && freeAround(others)(calendar(day), schedule.frequency);
  return canMove ? day : kept;
}

function reopenFixed(charges: readonly Charge[], today: Day): Charge[] {
  const taken = new Set(charges.filter(occupies).map(periodKey));
  return charges.map((charge) => {
    if (charge.cancelReason !== 'deactivated' || !charge.fixed || charge.dueDate < today) return charge;
    if (isScheduled(charge)) {
      if (taken.has(periodKey(charge))) return charge;
      taken.add(periodKey(charge));
    }
    return reopened(charge, today);
  });
}

export interface Revision {
  schedule: Schedule;
  /** The charges that remain. One that the change leaves alone is the same object. */
  charges: Charge[];
  /** Charges that the change would take away although the work may be done: the form names them first. */
  atRisk: Charge[];
}

function reviseDates(
  before: Schedule,
  terms: Terms,
  existing: readonly Charge[],
  today: Day,
  keepAtRisk: boolean,
): Revision {
  const billFrom = firstBillableDay(before, terms, existing, today);
  const schedule: Schedule = { ...withTerms(before, terms), billFrom, filledThrough: addDays(today, -1) };
  const startChanged = before.startDate !== terms.startDate;
  if (startChanged) schedule.anchorWeek = firstWeekFrom(schedule, terms.startDate);

  const deactivating = before.active && !terms.active;
  const current = !before.active && terms.active ? reopenFixed(existing, today) : existing;
  const others = current.filter((charge) => charge.scheduledFrequency !== terms.frequency);
  const atRisk: Charge[] = [];
  const charges = current.flatMap((charge): Charge | Charge[] => {
    if (!isFuturePending(charge, today)) return charge;
    if (!deactivating) {
      if (!followsTerms(charge, today)) return charge;
      const day = placeFor(charge, before, schedule, others);
      if (day) return day === charge.dueDate ? charge : { ...charge, dueDate: day, scheduledFor: day };
    }
    if (charge.fixed || (isScheduled(charge) && isWithin(today, periodHeldBy(charge)))) {
      atRisk.push(charge);
      if (keepAtRisk) return moved(charge, today, today);
    }
    if (deactivating) return cancelled(charge, 'deactivated');
    return charge.note === '' ? [] : cancelled(charge, 'termsChanged');
  });

  if (!startChanged && terms.frequency === 'biweekly' && before.frequency !== 'biweekly') {
    schedule.anchorWeek = firstWeekFrom(schedule, later(billFrom, terms.startDate), freeAround(charges));
  }
  return { schedule, charges, atRisk };
}

/** Applies new terms to the charges that exist. Filling the periods that this frees is the caller's job. */
export function reviseCharges(
  before: Schedule,
  terms: Terms,
  existing: readonly Charge[],
  today: Day,
  keepAtRisk: boolean,
): Revision {
  const revision = changesDates(before, terms)
    ? reviseDates(before, terms, existing, today, keepAtRisk)
    : { schedule: withTerms(before, terms), charges: [...existing], atRisk: [] };
  if (!changesPrice(before, terms)) return revision;

  const price = priceOf(terms.amount, terms.tax);
  // Judged before the move, so that a charge which a new day brings forward to today gets the new price.
  const future = existing.filter(
    (charge) => followsTerms(charge, today) && charge.scheduledFrequency === terms.frequency,
  );
  const wasFuture = new Set(future.map((charge) => charge.id));
  const charges = revision.charges.map((charge) =>
    wasFuture.has(charge.id) && charge.status === 'pending' && !charge.fixed
      ? { ...charge, ...price }
      : charge,
  );
  return { ...revision, charges };
}
