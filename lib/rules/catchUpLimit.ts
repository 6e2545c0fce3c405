import { type Day, daysBetween, earlier, later } from './days';
import type { Client, Schedule } from './entities';
import { Refusal } from './refusal';
import { firstUnfilledDay, horizonsOf } from './scheduling/filling';
import { stretchesOf } from './scheduling/terms';

const MOST_CHARGES = 250_000;
const MOST_YEARS = 25;

/** Roughly how many charges each schedule lacks. Arithmetic alone, so a century costs no more than a day. */
export function backlogOf(schedules: readonly Schedule[], today: Day) {
  const { others } = horizonsOf(today);
  return schedules.map((schedule) => {
    const first = firstUnfilledDay(schedule);
    const last = earlier(others, schedule.pauses.find(({ through }) => through === null)?.from ?? others);
    let [days, charges] = [0, 0];
    for (const { from, to, terms } of stretchesOf(schedule)) {
      const { unit, every, days: inCycle } = terms.rhythm;
      const [start, end] = [later(first, from), earlier(last, to)];
      const length = start < end ? daysBetween(start, end) : 0;
      days += length;
      charges += (length * inCycle.length) / (every * (unit === 'month' ? 30 : 7));
    }
    return { schedule, days, charges };
  });
}

/** For a new date or a restored file, before any of the work is done. */
export function checkBacklog(
  book: { schedules: readonly Schedule[]; clients: readonly Client[] },
  today: Day,
): void {
  const backlog = backlogOf(book.schedules, today);
  if (backlog.reduce((sum, { charges }) => sum + charges, 0) > MOST_CHARGES)
    throw new Refusal('catchUpTooMany', { max: MOST_CHARGES });
  const behind = backlog.find(({ days }) => days > MOST_YEARS * 366)?.schedule;
  const name = behind && book.clients.find(({ id }) => id === behind.clientId)?.name;
  if (behind) throw new Refusal('catchUpTooLong', { max: MOST_YEARS, name });
}
