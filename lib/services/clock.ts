import type { Sql } from '@/lib/db/database';
import {
  holdOwed,
  paidByCreditBeyond,
  releaseOwedAfter,
  removeUntouchedBeyond,
  rewindSchedules,
} from '@/lib/db/queries/stepBack';
import { getAppState, markSaved, updateAppState } from '@/lib/db/singletons';
import { clients } from '@/lib/db/tables';
import { checkBacklog } from '@/lib/rules/catchUpLimit';
import { isLong, type Leap, leapUndone } from '@/lib/rules/clock';
import { type Day, instantsOf, later, timeOn } from '@/lib/rules/days';
import { rebill } from '@/lib/rules/ledger/account';
import { horizonsOf } from '@/lib/rules/scheduling/filling';
import { doubtedSince } from './transaction';
import { type App, todayOf } from './app';
import { catchUp, leapsOf, schedulesBehind } from './catchUp';
import { copyBefore } from './copies';
import { openAccounts } from './ledger';
import { findMisdated } from './misdated';

async function undoLeap(app: App, sql: Sql, leap: Leap, today: Day): Promise<void> {
  // What was scheduled before the leap stays, even where today is a day or two earlier.
  const reach = later(today, leap.from);
  const horizons = horizonsOf(reach);
  await removeUntouchedBeyond(sql, horizons);
  const chargeIds = await paidByCreditBeyond(sql, horizons, instantsOf({ from: reach, to: reach }).before);
  const [ledger, gone] = [await openAccounts(app, sql, today, { chargeIds }), new Set(chargeIds)];
  await ledger.store(
    ledger.accounts.map(
      (account) =>
        rebill(
          account,
          account.bills.filter(({ id }) => !gone.has(id)),
        ).account,
    ),
  );
  await releaseOwedAfter(sql, reach);
  await rewindSchedules(sql, horizonsOf(today).daily);
}

/** The user says that `today` is the right date. If the phone's date has moved on since they were asked, nothing is done. */
export function confirmDate(app: App, today: Day): Promise<void> {
  return app.db.write(async (sql) => {
    const state = await getAppState(sql);
    const lastUsedOn = doubtedSince(state, today);
    if (!lastUsedOn || today !== todayOf(app)) return;
    checkBacklog({ schedules: await schedulesBehind(sql, today), clients: await clients.list(sql) }, today);
    // Dated as the book stands, not by the date that it has yet to be brought to.
    await copyBefore(app, sql, 'clock', timeOn(lastUsedOn));
    await markSaved(sql, app.now());

    const leap = leapUndone(leapsOf(state), lastUsedOn, today);
    const undoes = leap && isLong(leap);
    if (undoes) await undoLeap(app, sql, leap, today);
    // Nothing tells which of the two dates is the wrong one, so no debt may be lost under either.
    if (!leap && today < lastUsedOn) await holdOwed(sql, today, lastUsedOn);
    await catchUp(app, sql, state, today);
    if (undoes) {
      const isAny = Object.values(await findMisdated(sql, today)).some((records) => records.length > 0);
      await updateAppState(sql, { misdatedOn: isAny ? today : null });
    }
  });
}
