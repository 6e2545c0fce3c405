import { type Day, daysBetween } from './days';
import type { Client } from './entities';
import { Refusal } from './refusal';
import { firstUnfilledDay, horizonOf } from './schedule';

const MOST_CHARGES = 250_000;
const MOST_YEARS = 25;

const DAYS_APART = { weekly: 7, biweekly: 14, monthly: 30 };

/** Roughly how many charges each client lacks. Arithmetic alone, so a century costs no more than a day. */
export function backlogOf(clients: readonly Client[], today: Day) {
  return clients.map((client) => {
    const { active, frequency, workDays } = client;
    const days = active
      ? Math.max(0, daysBetween(firstUnfilledDay(client), horizonOf(frequency, today)) + 1)
      : 0;
    return {
      client,
      days,
      charges: days / (frequency === 'daily' ? 7 / workDays.length : DAYS_APART[frequency]),
    };
  });
}

/** For a new date or a restored file, before any of the work is done. */
export function checkBacklog(clients: readonly Client[], today: Day): void {
  const backlog = backlogOf(clients, today);
  if (backlog.reduce((sum, { charges }) => sum + charges, 0) > MOST_CHARGES)
    throw new Refusal('catchUpTooMany', { max: MOST_CHARGES });
  const behind = backlog.find(({ days }) => days > MOST_YEARS * 366);
  if (behind) throw new Refusal('catchUpTooLong', { max: MOST_YEARS, name: behind.client.name });
}
