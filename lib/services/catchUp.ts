import type { Sql } from '@/lib/db/database';
import { clientsWithCredit } from '@/lib/db/queries/accounts';
import { alignStatuses, getRates, holdersFrom, schedulesNotFilledThrough } from '@/lib/db/queries/scheduling';
import { type AppState, updateAppState } from '@/lib/db/singletons';
import { type OnProgress, pacer } from '@/lib/pace';
import { backlogOf } from '@/lib/rules/catchUpLimit';
import { type Leap, leapsAfter } from '@/lib/rules/clock';
import type { Day } from '@/lib/rules/days';
import type { Schedule } from '@/lib/rules/entities';
import { settle } from '@/lib/rules/ledger/account';
import { groupedBy } from '@/lib/rules/lists';
import { type Billing, fill, fillWindow, horizonsOf, visitsToCome } from '@/lib/rules/scheduling/filling';
import type { Visit } from '@/lib/rules/scheduling/visits';
import type { App } from './app';
import { openLedger } from './ledger';

const CHARGES_PER_BATCH = 5000;

export const schedulesBehind = (sql: Sql, today: Day) =>
  schedulesNotFilledThrough(sql, horizonsOf(today).others);

export const leapsOf = ({ leaps }: Pick<AppState, 'leaps'>) => JSON.parse(leaps) as Leap[];

/** Each schedule's visits up to `to` that have no charge yet. */
export async function findVisitsToCome(
  sql: Sql,
  schedules: readonly Schedule[],
  to: Day,
): Promise<[Schedule, Visit[]][]> {
  const holders = await holdersFrom(
    sql,
    schedules.map((schedule) => [schedule.id, fillWindow(schedule)]),
  );
  const bySchedule = groupedBy(holders, ({ scheduleId }) => scheduleId);
  return schedules.map((schedule) => [
    schedule,
    visitsToCome(schedule, bySchedule.get(schedule.id) ?? [], to),
  ]);
}

/** A client's services stay in one batch, so that credit pays the visits of all of them in order. */
function inBatches(behind: readonly Schedule[], today: Day): Schedule[][] {
  const batches: Schedule[][] = [];
  let room = 0;
  for (const own of groupedBy(backlogOf(behind, today), ({ schedule }) => schedule.clientId).values()) {
    if (room <= 0) {
      batches.push([]);
      room = CHARGES_PER_BATCH;
    }
    for (const { schedule, charges } of own) {
      batches.at(-1)?.push(schedule);
      room -= charges;
    }
  }
  return batches;
}

async function fillBatch(sql: Sql, batch: Schedule[], billing: Billing, today: Day): Promise<void> {
  const filled = (await findVisitsToCome(sql, batch, billing.horizons.others)).map(([schedule, visits]) => ({
    schedule,
    ...fill(schedule, visits, billing),
  }));
  const added = groupedBy(
    filled.flatMap(({ bills }) => bills),
    ({ clientId }) => clientId,
  );
  const payers = [...(await clientsWithCredit(sql))].filter((clientId) => added.has(clientId));
  const ledger = await openLedger(billing, sql, today, {
    windows: payers.map((clientId) => [clientId, today]),
  });
  const accounts = [...added].map(([clientId, bills]) => {
    const account = { ...ledger.of(clientId), bills: [...ledger.of(clientId).bills, ...bills] };
    return account.spare.length > 0 ? settle(account) : account;
  });
  await ledger.store(accounts, {
    before: { schedules: batch },
    after: { schedules: filled.map(({ schedule, filledThrough }) => ({ ...schedule, filledThrough })) },
  });
}

/** Sets statuses, adds the charges that the days since `from` call for, and pays them from any credit. */
export async function catchUp(
  app: App,
  sql: Sql,
  from: Pick<AppState, 'refreshedOn' | 'leaps'>,
  today: Day,
): Promise<void> {
  await alignStatuses(sql, today);
  const batches = inBatches(await schedulesBehind(sql, today), today);
  const billing = { horizons: horizonsOf(today), rates: await getRates(sql), newId: app.newId };

  async function fillAll(onProgress?: OnProgress) {
    const pause = pacer();
    for (const [index, batch] of batches.entries()) {
      await fillBatch(sql, batch, billing, today);
      onProgress?.((index + 1) / batches.length);
      await pause();
    }
  }

  await (batches.length > 1 ? app.showProgress('catchingUp', fillAll) : fillAll());
  const leaps = leapsAfter(leapsOf(from), from.refreshedOn ?? today, today);
  await updateAppState(sql, { refreshedOn: today, leaps: JSON.stringify(leaps) });
}
