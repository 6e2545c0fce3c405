import { addDays, addMonths, byDay, calendar, type Day, later } from '../days';
import type { Schedule } from '../entities';
import { type Bill, isLive, newBill } from '../ledger/bills';
import { type Holder, pairUp, wholeCycles } from './pairing';
import { dueDateOf } from './terms';
import { priceOfVisit, type Rates, type Visit } from './visits';

/** How far ahead charges are made. */
export interface Horizons {
  daily: Day;
  others: Day;
}

export const horizonsOf = (today: Day): Horizons => ({
  daily: addDays(today, 14),
  others: addDays(today, 60),
});

export const firstUnfilledDay = ({ filledThrough, startDate }: Schedule) =>
  later(calendar(filledThrough).next, startDate);

/** The first day whose charges can hold a visit that is still to be made. */
export function fillWindow(schedule: Schedule): Day {
  const from = firstUnfilledDay(schedule);
  return wholeCycles(schedule, { from, to: from }).from;
}

/** The visits, up to `to`, that will get a charge and have none yet. */
export function visitsToCome(schedule: Schedule, charges: readonly Holder[], to: Day): Visit[] {
  const from = firstUnfilledDay(schedule);
  if (from > to) return [];
  const own = charges.filter(({ scheduleId }) => scheduleId === schedule.id);
  const { unheld } = pairUp(schedule, wholeCycles(schedule, { from, to }), own);
  return unheld.filter(({ day, paused }) => !paused && day >= from && day <= to);
}

export interface Billing {
  horizons: Horizons;
  rates: Rates;
  newId: () => string;
}

export function billFor(schedule: Schedule, visit: Visit, { rates, newId }: Omit<Billing, 'horizons'>): Bill {
  const { id: scheduleId, clientId, serviceTypeId } = schedule;
  const { day: visitDate, cadence } = visit;
  const dueDate = dueDateOf(visit.terms.due, visitDate);
  return newBill(
    { id: newId(), clientId, scheduleId, serviceTypeId, visitDate, dueDate, cadence },
    priceOfVisit(schedule, visit, rates),
  );
}

/** Bills the visits that are within their horizon, and notes where the next refresh must start. */
export function fill(schedule: Schedule, visits: readonly Visit[], billing: Billing) {
  const { daily, others } = billing.horizons;
  const isNear = ({ day, terms }: Visit) => day <= (terms.rhythm.unit === 'day' ? daily : others);
  const reached = later(schedule.filledThrough, others);
  const waiting = visits.find((visit) => !isNear(visit) && visit.day <= reached);
  return {
    bills: visits.filter(isNear).map((visit) => billFor(schedule, visit, billing)),
    filledThrough: waiting ? calendar(waiting.day).previous : reached,
  };
}

/** The next visits from today on, whether or not they have a charge yet. */
export function nextVisits(schedule: Schedule, bills: readonly Bill[], today: Day, count: number): Day[] {
  const made = bills
    .filter(
      (bill) => bill.scheduleId === schedule.id && bill.cadence && isLive(bill) && bill.visitDate >= today,
    )
    .map(({ visitDate }) => visitDate);
  const to = addMonths(later(today, schedule.startDate), 12 * (count + 1));
  const toCome = made.length < count ? visitsToCome(schedule, bills, to).map(({ day }) => day) : [];
  return [...made, ...toCome].sort(byDay).slice(0, count);
}
