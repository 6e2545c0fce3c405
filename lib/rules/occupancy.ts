import { calendar, type CalendarDay, type Day, type DayRange } from './days';
import type { Charge, Frequency } from './entities';

function periodOf(day: Day, frequency: Frequency): DayRange {
  if (frequency === 'daily') return { from: day, to: day };
  return frequency === 'monthly' ? calendar(day).month : calendar(day).week;
}

export type Scheduled = Charge & { scheduledFor: Day; scheduledFrequency: Frequency };

export const isScheduled = (charge: Charge): charge is Scheduled =>
  charge.scheduledFor !== null && charge.scheduledFrequency !== null;

/** Open, collected, skipped and moved charges hold their period. Those the app cancelled let it go. */
export const occupies = (charge: Charge): charge is Scheduled =>
  isScheduled(charge) && (charge.status !== 'cancelled' || charge.cancelReason === 'skipped');

export const periodHeldBy = (charge: Scheduled) => periodOf(charge.scheduledFor, charge.scheduledFrequency);

/** Equal for two charges of one client that would bill the same period twice. */
export function periodKey(charge: Scheduled): string {
  const { from, to } = periodHeldBy(charge);
  return from + to + charge.clientId;
}

export type IsFree = (day: CalendarDay, frequency: Frequency) => boolean;

/** Tells where one client's charges leave room for a new one. */
export function freeAround(charges: readonly Charge[]): IsFree {
  const days = new Set<Day>();
  const weeks = new Set<number>();
  const biweeklyWeeks = new Set<number>();
  const months = new Set<Day>();
  for (const { scheduledFor, scheduledFrequency } of charges.filter(occupies)) {
    const { weekNumber, month } = calendar(scheduledFor);
    days.add(scheduledFor);
    if (scheduledFrequency === 'monthly') months.add(month.from);
    else if (scheduledFrequency !== 'daily') weeks.add(weekNumber);
    if (scheduledFrequency === 'biweekly') biweeklyWeeks.add(weekNumber);
  }
  return ({ day, weekNumber, month }, frequency) => {
    if (days.has(day) || months.has(month.from)) return false;
    if (frequency === 'monthly') return true;
    if (weeks.has(weekNumber)) return false;
    return (
      frequency !== 'biweekly' || !(biweeklyWeeks.has(weekNumber - 1) || biweeklyWeeks.has(weekNumber + 1))
    );
  };
}
