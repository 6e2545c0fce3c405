import { calendar, type Day } from './days';
import type { Schedule } from './entities';
import { covers } from './scheduling/terms';

/** What a client's charges alone say. */
export type Balance = 'overdue' | 'paidAhead' | 'upToDate';
export type Standing = Balance | 'paused' | 'inactive';

/** The pause that a service is in, or goes into for good tomorrow. */
export const currentPause = ({ pauses }: Schedule, today: Day) =>
  pauses.find((pause) => pause.through === null && covers(pause, calendar(today).next)) ??
  pauses.find((pause) => covers(pause, today));

/** An inactive client who still owes shows as overdue: the debt matters more. */
export function standingOf(balance: Balance, schedules: readonly Schedule[], today: Day): Standing {
  if (balance === 'overdue') return balance;
  const pauses = schedules.map((schedule) => currentPause(schedule, today));
  if (pauses.every((pause) => pause?.ends)) return 'inactive';
  return pauses.every(Boolean) ? 'paused' : balance;
}
