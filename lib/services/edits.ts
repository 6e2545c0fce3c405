import type { Sql } from '@/lib/db/database';
import { schedulesOf } from '@/lib/db/queries/scheduling';
import { charges, clientDrafts, clients, schedules } from '@/lib/db/tables';
import { calendar, type Day, FIRST_DAY } from '@/lib/rules/days';
import type { Schedule } from '@/lib/rules/entities';
import { parseDay, parseLastDay, parseLaterDay } from '@/lib/rules/inputs';
import { hasMoney } from '@/lib/rules/ledger/bills';
import { MAX_AMOUNT } from '@/lib/rules/money';
import { found, Refusal } from '@/lib/rules/refusal';
import { withLaterVisitsMoved } from '@/lib/rules/scheduling/newDays';
import { resumed, withPause } from '@/lib/rules/scheduling/pausing';
import { raised, type Rise, withPrices } from '@/lib/rules/scheduling/priceRise';
import type { Revision } from '@/lib/rules/scheduling/revision';
import { type Pause, stoppedOn } from '@/lib/rules/scheduling/terms';
import { draftKey } from './drafts';
import type { Edit, Proposal } from './revising';

// Changes of terms that are not made on a form. Each can be previewed and saved.

/** Some services, or those of some clients, and then perhaps only those of one type. */
export type Services =
  { scheduleIds: readonly string[] } | { clientIds: readonly string[]; serviceTypeId?: string | null };

async function load(sql: Sql, services: Services): Promise<Schedule[]> {
  if ('scheduleIds' in services) return schedules.getMany(sql, services.scheduleIds);
  const { clientIds, serviceTypeId } = services;
  return (await schedulesOf(sql, clientIds)).filter(
    (own) => serviceTypeId === undefined || own.serviceTypeId === serviceTypeId,
  );
}

export const forEach = (
  all: readonly Schedule[],
  change: (schedule: Schedule) => Omit<Revision, 'before'>,
): Proposal => ({
  schedules: all,
  revise: () => all.map((before) => ({ before, ...change(before) })),
});

export function pauseEdit(services: Services, { from, through, ends }: Omit<Pause, 'setOn'>): Edit {
  return async (_, sql, today) => {
    parseDay(from, today);
    if (through !== null) parseLastDay(through, from, today);
    const running = (await load(sql, services)).filter((schedule) => !stoppedOn(schedule, from)?.ends);
    return forEach(running, (schedule) => ({
      after: withPause(schedule, { from, through, ends, setOn: today }),
    }));
  };
}

export const endEdit =
  (services: Services, lastDay: Day): Edit =>
  async (app, sql, today) =>
    pauseEdit(services, { from: calendar(parseDay(lastDay, today)).next, through: null, ends: true })(
      app,
      sql,
      today,
    );

export function resumeEdit(scheduleId: string, day: Day): Edit {
  return async (_, sql, today) => {
    const schedule = found(await schedules.get(sql, scheduleId));
    const revision = resumed(schedule, parseDay(day, today), today);
    const { method } = found(await clients.get(sql, schedule.clientId));
    return { schedules: [schedule], reach: revision.past?.from, method, revise: () => [revision] };
  };
}

/** Takes back a change of terms, or a pause, that is still to come. */
export function withdrawEdit(scheduleId: string, list: 'changes' | 'pauses', from: Day): Edit {
  return async (_, sql, today) => {
    const schedule = found(await schedules.get(sql, scheduleId));
    if (from <= today) throw new Refusal('changedMeanwhile');
    const after = { ...schedule, [list]: schedule[list].filter((entry) => entry.from !== from) };
    return forEach([schedule], () => ({ after }));
  };
}

export function priceRiseEdit(services: Services, rise: Rise, from: Day): Edit {
  return async (_, sql, today) => {
    parseLaterDay(from, today);
    const running = (await load(sql, services)).filter((schedule) => !stoppedOn(schedule, from)?.ends);
    const revisions = running.map((before) => ({
      before,
      after: withPrices(before, (amount) => raised(amount, rise), from, today),
    }));
    const tooDear = revisions.find(({ after }) =>
      [after.opening, ...after.changes].some(({ amount = 0 }) => amount > MAX_AMOUNT),
    );
    if (tooDear) {
      const { name } = found(await clients.get(sql, tooDear.after.clientId));
      throw new Refusal('riseTooLarge', { name, amount: MAX_AMOUNT });
    }
    return { schedules: running, revise: () => revisions };
  };
}

/** For future charges that were made before their tax rate was edited. */
export const repriceEdit =
  (services: Services): Edit =>
  async (_, sql) =>
    forEach(await load(sql, services), (after) => ({ after, reprices: true }));

export function moveLaterVisitsEdit(chargeId: string, day: Day): Edit {
  return async (_, sql, today) => {
    const schedule = found(await schedules.get(sql, found(await charges.get(sql, chargeId)).scheduleId));
    parseDay(day, today);
    return {
      schedules: [schedule],
      reach: FIRST_DAY,
      revise(situationOf) {
        const { bills } = situationOf(schedule);
        return [
          withLaterVisitsMoved(schedule, found(bills.find(({ id }) => id === chargeId)), bills, day, today),
        ];
      },
    };
  };
}

/** For a service that was added by mistake. One that has been paid for can only end. */
export function removeServiceEdit(scheduleId: string): Edit {
  return async (_, sql) => {
    const schedule = found(await schedules.get(sql, scheduleId));
    const { clientId } = schedule;
    if ((await schedulesOf(sql, [clientId])).length === 1) throw new Refusal('onlyService');
    return {
      schedules: [schedule],
      reach: FIRST_DAY,
      revise(situationOf) {
        if (situationOf(schedule).bills.some(hasMoney)) throw new Refusal('serviceWasPaid');
        return [{ before: schedule, after: schedule, removes: true }];
      },
      storeLast: () => clientDrafts.remove(sql, [draftKey({ clientId, scheduleId })]),
    };
  };
}
