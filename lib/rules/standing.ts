import { calendar, type Day } from './days';
import type { Schedule } from './entities';
import { covers } from './scheduling/terms';

export type Standing = 'overdue' | 'paidAhead' | 'upToDate' | 'paused' | 'inactive';

/** The pause that a service is in, or goes into for good tomorrow. */
export const currentPause = ({ pauses }: Schedule, today: Day) =>
  pauses.find((pause) => pause.through === null && covers(pause, calendar(today).next)) ??
  pauses.find((pause) => covers(pause, today));

/** An inactive client who still owes shows as overdue: the debt matters more. */
export function standingOf(
  { isLate, isAhead }: { isLate: boolean; isAhead: boolean },
  schedules: readonly Schedule[],
  today: Day,
): Standing {
  if (isLate) return 'overdue';
  const pauses = schedules.map((schedule) => currentPause(schedule, today));
  if (pauses.every((pause) => pause?.ends)) return 'inactive';
  if (pauses.every(Boolean)) return 'paused';
  return isAhead ? 'paidAhead' : 'upToDate';
}
