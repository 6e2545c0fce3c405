import type { Sql } from '@/lib/db/database';
import { holdOwed, releaseOwedAfter, removeUntouchedBeyond } from '@/lib/db/queries/stepBack';
import { getAppState, markSaved, updateAppState } from '@/lib/db/singletons';
import { clients } from '@/lib/db/tables';
import { checkBacklog } from '@/lib/rules/catchUpLimit';
import { isLong, type Leap, leapUndone } from '@/lib/rules/clock';
import { type Day, later, timeOn } from '@/lib/rules/days';
import { horizonOf, lookBackFrom } from '@/lib/rules/schedule';
import { rewound } from '@/lib/rules/stepBack';
import { doubtedSince } from './action';
import { type App, todayOf } from './app';
import { catchUp, clientsBehind, leapsOf } from './catchUp';
import { copyBefore } from './copies';
import { findMisdated } from './misdated';
import { loadSchedules } from './schedules';

async function undoLeap(sql: Sql, leap: Leap, today: Day): Promise<void> {
  // What was scheduled before the leap stays, even where today is a day or two earlier.
  const reach = later(today, leap.from);
  await removeUntouchedBeyond(sql, { daily: horizonOf('daily', reach), others: horizonOf('monthly', reach) });
  await releaseOwedAfter(sql, reach);
  const all = await loadSchedules(sql, await clients.list(sql), () => lookBackFrom(today));
  await clients.save(
    sql,
    all.map(({ client, charges }) => rewound(client, charges, today)),
  );
}

/** The user says that `today` is the right date. If the phone's date has moved on since they were asked, nothing is done. */
export function confirmDate(app: App, today: Day): Promise<void> {
  return app.db.write(async (sql) => {
    const state = await getAppState(sql);
    const lastUsedOn = doubtedSince(state, today);
    if (!lastUsedOn || today !== todayOf(app)) return;
    checkBacklog(await clientsBehind(sql, today), today);
    // Dated as the book stands, not by the date that it has yet to be brought to.
    await copyBefore(app, sql, 'clock', timeOn(lastUsedOn));
    await markSaved(sql, app.now());

    const leap = leapUndone(leapsOf(state), lastUsedOn, today);
    const undoes = leap && isLong(leap);
    if (undoes) await undoLeap(sql, leap, today);
    // Nothing tells which of the two dates is the wrong one, so no debt may be lost under either.
    if (!leap && today < lastUsedOn) await holdOwed(sql, today, lastUsedOn);
    await catchUp(app, sql, state, today);
    if (undoes) {
      const { payments, terms } = await findMisdated(app, sql, today);
      await updateAppState(sql, { misdatedOn: payments.length + terms.length > 0 ? today : null });
    }
  });
}
