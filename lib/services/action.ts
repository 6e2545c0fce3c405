import type { Sql } from '@/lib/db/database';
import { alignStatuses, applyChange, clientsNotFilledThrough, markFilled } from '@/lib/db/queries/scheduling';
import { getAppState, markSaved, updateAppState } from '@/lib/db/singletons';
import { planCharges } from '@/lib/rules/chargePlan';
import { mergeChanges } from '@/lib/rules/charges';
import type { Day } from '@/lib/rules/days';
import { fillWindow, horizonOf } from '@/lib/rules/schedule';
import { type App, todayOf } from './app';
import { loadSchedules } from './schedules';

/** Sets statuses and adds the charges that the passing days call for. It never deletes. */
export async function catchUp(app: App, sql: Sql, today: Day): Promise<void> {
  await alignStatuses(sql, today);
  const horizons = [horizonOf('monthly', today), horizonOf('daily', today)] as const;
  const behind = await loadSchedules(sql, await clientsNotFilledThrough(sql, ...horizons), fillWindow);
  const plans = behind.map(({ client, schedule, charges }) =>
    planCharges({ clientId: client.id, before: schedule, terms: schedule, charges, today, newId: app.newId }),
  );
  await applyChange(sql, mergeChanges(plans.map((plan) => plan.change)));
  await markFilled(sql, ...horizons);
  await updateAppState(sql, { refreshedOn: today });
}

/** Runs at launch, on foreground and each minute, so on a day already seen it is one read and no write. */
export async function refresh(app: App): Promise<void> {
  const { refreshedOn } = await app.db.read(getAppState);
  if (refreshedOn !== todayOf(app)) await app.db.write((sql) => catchUp(app, sql, todayOf(app)));
}

/** One thing the user does: one transaction, on a book brought up to today first. */
export function act<T>(app: App, work: (sql: Sql, today: Day) => Promise<T>): Promise<T> {
  return app.db.write(async (sql) => {
    const today = todayOf(app);
    const { refreshedOn } = await markSaved(sql, app.now());
    if (refreshedOn !== today) await catchUp(app, sql, today);
    return work(sql, today);
  });
}
