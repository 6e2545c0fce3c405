import type { Sql } from '@/lib/db/database';
import { type DateState, getAppState, markSaved } from '@/lib/db/singletons';
import { isInDoubt } from '@/lib/rules/clock';
import type { Day } from '@/lib/rules/days';
import { Refusal } from '@/lib/rules/refusal';
import { type App, todayOf } from './app';
import { catchUp } from './catchUp';

/** The last day of use, when the user has yet to say that today's date is right. Before there is a book, any date will do. */
export const doubtedSince = ({ firstUsedOn, refreshedOn }: DateState, today: Day): Day | null =>
  firstUsedOn !== null && refreshedOn !== null && refreshedOn !== today && isInDoubt(refreshedOn, today)
    ? refreshedOn
    : null;

export function requireTrustedDate(state: DateState, today: Day): void {
  const day = doubtedSince(state, today);
  if (day) throw new Refusal('dateInDoubt', { day });
}

/** Runs at launch, on foreground and each minute, so on a day already seen it is one read and no write. */
export async function refresh(app: App): Promise<void> {
  const seen = await app.db.read(getAppState);
  if (seen.refreshedOn === todayOf(app)) return;
  requireTrustedDate(seen, todayOf(app));
  await app.db.write(async (sql) => bringUpToDate(app, sql, await getAppState(sql)));
}

async function bringUpToDate(app: App, sql: Sql, state: DateState): Promise<Day> {
  const today = todayOf(app);
  requireTrustedDate(state, today);
  if (state.refreshedOn !== today) await catchUp(app, sql, state, today);
  return today;
}

/** One thing the user does: one transaction, on a book brought up to today first. */
export function act<T>(app: App, work: (sql: Sql, today: Day) => Promise<T>): Promise<T> {
  return app.db.write(async (sql) =>
    work(sql, await bringUpToDate(app, sql, await markSaved(sql, app.now()))),
  );
}
