import { addDays, type Day, dayOf, timeOn } from './days';
import type { NotificationKind, Profile } from './entities';

export const MAX_NOTIFICATIONS = 60;
/** More than this at one time become one summary. */
export const MOST_TOGETHER = 3;
export const NOTIFICATION_KINDS: readonly NotificationKind[] = ['reminder', 'overdue'];

type Timing = Pick<Profile, 'reminderHour' | 'reminderDaysBefore'>;

const daysAfterDue = (kind: NotificationKind, timing: Timing) =>
  kind === 'overdue' ? 1 : -timing.reminderDaysBefore;

export function fireTime(kind: NotificationKind, dueDate: Day, timing: Timing): Date {
  return timeOn(addDays(dueDate, daysAfterDue(kind, timing)), timing.reminderHour);
}

/** The first due date whose notification of this kind is still ahead. */
export function firstDueToNotify(kind: NotificationKind, timing: Timing, now: Date): Day {
  const firingToday = addDays(dayOf(now), -daysAfterDue(kind, timing));
  return fireTime(kind, firingToday, timing) > now ? firingToday : addDays(firingToday, 1);
}
