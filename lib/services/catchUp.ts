import type { Sql } from '@/lib/db/database';
import { alignStatuses, applyChange, clientsNotFilledThrough, markFilled } from '@/lib/db/queries/scheduling';
import { type AppState, updateAppState } from '@/lib/db/singletons';
import { type OnProgress, pacer } from '@/lib/pace';
import { backlogOf } from '@/lib/rules/catchUpLimit';
import { planCharges } from '@/lib/rules/chargePlan';
import { mergeChanges } from '@/lib/rules/charges';
import { type Leap, leapsAfter } from '@/lib/rules/clock';
import type { Day } from '@/lib/rules/days';
import type { Client } from '@/lib/rules/entities';
import { fillWindow, horizonOf } from '@/lib/rules/schedule';
import type { App } from './app';
import { loadSchedules } from './schedules';

const CHARGES_PER_BATCH = 5000;

const horizonsOf = (today: Day) => [horizonOf('monthly', today), horizonOf('daily', today)] as const;

export const clientsBehind = (sql: Sql, today: Day) => clientsNotFilledThrough(sql, ...horizonsOf(today));

export const leapsOf = ({ leaps }: Pick<AppState, 'leaps'>) => JSON.parse(leaps) as Leap[];

function inBatches(behind: readonly Client[], today: Day): Client[][] {
  const batches: Client[][] = [];
  let room = 0;
  for (const { client, charges } of backlogOf(behind, today)) {
    if (room <= 0) {
      batches.push([]);
      room = CHARGES_PER_BATCH;
    }
    batches.at(-1)?.push(client);
    room -= charges;
  }
  return batches;
}

/** Sets statuses and adds the charges that the days since `from` call for. It never deletes. */
export async function catchUp(
  app: App,
  sql: Sql,
  from: Pick<AppState, 'refreshedOn' | 'leaps'>,
  today: Day,
): Promise<void> {
  await alignStatuses(sql, today);
  const batches = inBatches(await clientsBehind(sql, today), today);
  async function fill(onProgress?: OnProgress) {
    const pause = pacer();
    for (const [index, batch] of batches.entries()) {
      const plans = (await loadSchedules(sql, batch, fillWindow)).map(({ client, schedule, charges }) =>
        planCharges({
          clientId: client.id,
          before: schedule,
          terms: schedule,
          charges,
          today,
          newId: app.newId,
        }),
      );
      await applyChange(sql, mergeChanges(plans.map((plan) => plan.change)));
      onProgress?.((index + 1) / batches.length);
      await pause();
    }
  }
  await (batches.length > 1 ? app.showProgress('catchingUp', fill) : fill());
  await markFilled(sql, ...horizonsOf(today));
  const leaps = leapsAfter(leapsOf(from), from.refreshedOn ?? today, today);
  await updateAppState(sql, { refreshedOn: today, leaps: JSON.stringify(leaps) });
}
