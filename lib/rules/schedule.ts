import { byDueDate, isOpen } from './charges';
import { addDays, addMonths, calendar, type CalendarDay, type Day, type DayRange, later } from './days';
import type { Charge, Client, Frequency } from './entities';
import { priceOf, type Tax } from './money';
import { freeAround, type IsFree, isScheduled } from './occupancy';

/** What the user agreed with a client. */
export interface Terms extends Pick<
  Client,
  'amount' | 'frequency' | 'collectionDay' | 'workDays' | 'startDate' | 'active'
> {
  tax: Tax | null;
}

/** How far billing has come under those terms. */
export type Progress = Pick<Client, 'billFrom' | 'anchorWeek' | 'filledThrough'>;

export type Schedule = Terms & Progress;

const DAYS_AHEAD = 60;
const DAYS_AHEAD_WHEN_DAILY = 14;

export const horizonOf = (frequency: Frequency, today: Day) =>
  addDays(today, frequency === 'daily' ? DAYS_AHEAD_WHEN_DAILY : DAYS_AHEAD);

/** A biweekly charge blocks the week after its own, so planning from a day needs the week before it too. */
export const lookBackFrom = (day: Day) => addDays(day, -7);

export function isInOwnWeeks(schedule: Pick<Schedule, 'anchorWeek'>, day: CalendarDay): boolean {
  return (day.weekNumber - calendar(schedule.anchorWeek).weekNumber) % 2 === 0;
}

function fallsOn(schedule: Schedule, day: CalendarDay): boolean {
  switch (schedule.frequency) {
    case 'daily':
      return schedule.workDays.includes(day.weekday);
    case 'weekly':
      return day.weekday === schedule.collectionDay;
    case 'biweekly':
      return day.weekday === schedule.collectionDay && isInOwnWeeks(schedule, day);
    case 'monthly':
      return (
        day.dayOfMonth === schedule.collectionDay ||
        (day.day === day.month.to && day.dayOfMonth < schedule.collectionDay)
      );
  }
}

/** The days in a range that the schedule bills and that are still free. */
export function billingDays(schedule: Schedule, range: DayRange, isFree: IsFree = () => true): Day[] {
  const days: Day[] = [];
  for (let day = calendar(range.from); day.day <= range.to; day = calendar(day.next)) {
    if (fallsOn(schedule, day) && isFree(day, schedule.frequency)) days.push(day.day);
  }
  return days;
}

export function firstUnfilledDay(schedule: Progress & Pick<Terms, 'startDate'>): Day {
  return later(calendar(schedule.filledThrough).next, later(schedule.billFrom, schedule.startDate));
}

/** The first day whose charges can stand in the way of those still to come. */
export function fillWindow(schedule: Schedule): Day {
  const first = firstUnfilledDay(schedule);
  return schedule.frequency === 'biweekly' ? lookBackFrom(first) : first;
}

/** The days, up to `to`, that will get a charge and have none yet. */
export function daysToCome(schedule: Schedule, charges: readonly Charge[], to: Day): Day[] {
  if (!schedule.active) return [];
  return billingDays(schedule, { from: firstUnfilledDay(schedule), to }, freeAround(charges));
}

/** What a client will add to a range beyond the charges that exist. */
export function projectedTotal(schedule: Schedule, charges: readonly Charge[], range: DayRange): number {
  const days = daysToCome(schedule, charges, range.to).filter((day) => day >= range.from);
  return days.length * priceOf(schedule.amount, schedule.tax).total;
}

export function nextDueDates(
  schedule: Schedule,
  charges: readonly Charge[],
  today: Day,
  count: number,
): Day[] {
  const made = charges.filter((charge) => isScheduled(charge) && isOpen(charge) && charge.dueDate >= today);
  // Clients can be paid up a year ahead, and the next dates then lie beyond that.
  const toCome = daysToCome(schedule, charges, addMonths(firstUnfilledDay(schedule), 12 + count));
  return [...made, ...toCome.map((dueDate) => ({ dueDate }))]
    .sort(byDueDate)
    .slice(0, count)
    .map((charge) => charge.dueDate);
}

/** The Monday of the first week, from `day` on, that has the collection day free. */
export function firstWeekFrom(schedule: Schedule, day: Day, isFree?: IsFree): Day {
  const everyWeek: Schedule = { ...schedule, frequency: 'weekly' };
  const freeWhenBiweekly: IsFree | undefined = isFree && ((candidate) => isFree(candidate, 'biweekly'));
  const [first = day] = billingDays(
    everyWeek,
    { from: day, to: addDays(day, isFree ? 400 : 6) },
    freeWhenBiweekly,
  );
  return calendar(first).week.from;
}

/** The schedule of a client that has no charges yet. */
export function openingSchedule(terms: Terms, today: Day): Schedule {
  const billFrom = terms.startDate < today ? terms.startDate : today;
  const schedule = { ...terms, billFrom, anchorWeek: billFrom, filledThrough: addDays(billFrom, -1) };
  return { ...schedule, anchorWeek: firstWeekFrom(schedule, terms.startDate) };
}
