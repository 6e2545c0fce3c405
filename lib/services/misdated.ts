import type { Sql } from '@/lib/db/database';
import { applyChange } from '@/lib/db/queries/scheduling';
import { clientsChangedFrom, paidFrom } from '@/lib/db/queries/stepBack';
import { getAppState, updateAppState } from '@/lib/db/singletons';
import { charges, clients } from '@/lib/db/tables';
import { planCharges } from '@/lib/rules/chargePlan';
import { collected, mergeChanges } from '@/lib/rules/charges';
import { type Day, instantsOf } from '@/lib/rules/days';
import { lookBackFrom } from '@/lib/rules/schedule';
import { chargesOfToday, startDateFromToday, termsOfUpcoming } from '@/lib/rules/stepBack';
import { act } from './action';
import { type App, todayOf } from './app';
import { copyBefore } from './copies';
import { loadSchedules } from './schedules';

/** Payments and terms that are dated after today, with what dating the terms today would do to the charges. */
export async function findMisdated(app: App, sql: Sql, today: Day) {
  const tomorrow = instantsOf({ from: today, to: today }).before;
  const changed = await loadSchedules(sql, await clientsChangedFrom(sql, tomorrow), () =>
    lookBackFrom(today),
  );
  const terms = changed.flatMap(({ client, schedule, charges: all }) => {
    const near = chargesOfToday(all, today);
    const startDate = startDateFromToday(client, today);
    const plan = planCharges({
      clientId: client.id,
      before: termsOfUpcoming(schedule, near, today),
      terms: { ...schedule, startDate },
      charges: near,
      today,
      newId: app.newId,
    });
    const isSame =
      startDate === client.startDate && Object.values(plan.change).every((list) => list.length === 0);
    return isSame ? [] : [{ client, plan }];
  });
  return { payments: await paidFrom(sql, tomorrow), terms };
}

export function readMisdated(app: App) {
  return app.db.read(async (sql) => {
    if ((await getAppState(sql)).misdatedOn === null) return null;
    const { payments, terms } = await findMisdated(app, sql, todayOf(app));
    const payers = await clients.getMany(
      sql,
      payments.map(({ clientId }) => clientId),
    );
    const names = new Map(payers.map(({ id, name }) => [id, name]));
    return {
      terms,
      payments: payments.map((charge) => ({ ...charge, clientName: names.get(charge.clientId) ?? '' })),
    };
  });
}

export type Misdated = NonNullable<Awaited<ReturnType<typeof readMisdated>>>;

export function dateThemToday(app: App): Promise<void> {
  return act(app, async (sql, today) => {
    const { payments, terms } = await findMisdated(app, sql, today);
    await copyBefore(app, sql, 'clock');
    const now = app.now().toISOString();
    await clients.save(
      sql,
      terms.map(({ client, plan: { schedule } }) => ({
        ...client,
        ...schedule,
        createdAt: client.createdAt < now ? client.createdAt : now,
        updatedAt: now,
      })),
    );
    await applyChange(sql, mergeChanges(terms.map(({ plan }) => plan.change)));
    await charges.save(
      sql,
      payments.map((charge) => collected(charge, app.now())),
    );
    await updateAppState(sql, { misdatedOn: null });
  });
}

export async function keepTheirDates(app: App): Promise<void> {
  await app.db.write((sql) => updateAppState(sql, { misdatedOn: null }));
}
