import { storeChange } from '@/lib/db/changes';
import type { Sql } from '@/lib/db/database';
import { receiptsOfPayments } from '@/lib/db/queries/paymentRows';
import { paidFrom } from '@/lib/db/queries/stepBack';
import { getAppState, updateAppState } from '@/lib/db/singletons';
import { clients, refunds, schedules } from '@/lib/db/tables';
import { type Day, instantsOf } from '@/lib/rules/days';
import type { Payment } from '@/lib/rules/entities';
import { restamp, sourceOf } from '@/lib/rules/ledger/payments';
import { afterChangeOf, liveNumberOf } from '@/lib/rules/ledger/receipts';
import { byId, groupedBy } from '@/lib/rules/lists';
import { datedToday, misdatedOn } from '@/lib/rules/scheduling/stepBack';
import { act } from './transaction';
import { type App, todayOf } from './app';
import { copyBefore } from './copies';
import { openLedger } from './ledger';
import { type Edit, previewIn, saveIn } from './revising';

/** Payments, refunds and terms that are dated after today. */
export async function findMisdated(sql: Sql, today: Day) {
  const tomorrow = instantsOf({ from: today, to: today }).before;
  return {
    payments: await paidFrom(sql, tomorrow),
    refunds: await paidFrom(sql, tomorrow, refunds),
    schedules: (await schedules.list(sql)).filter((schedule) => misdatedOn(schedule, today)),
  };
}

const termsFromToday: Edit = async (app, sql, today) => {
  const { schedules: misdated } = await findMisdated(sql, today);
  return {
    schedules: misdated,
    revise: (situationOf) =>
      misdated.map((schedule) => datedToday(schedule, situationOf(schedule), app.now())),
  };
};

export function readMisdated(app: App) {
  return app.db.read(async (sql) => {
    if ((await getAppState(sql)).misdatedOn === null) return null;
    const today = todayOf(app);
    const found = await findMisdated(sql, today);
    const { lines } = await previewIn(app, sql, today, termsFromToday, {});
    const names = byId(await clients.list(sql));
    const named = <Record extends { clientId: string }>(record: Record) => ({
      ...record,
      clientName: names.get(record.clientId)?.name ?? '',
    });
    const changes = groupedBy(lines, ({ clientId }) => clientId);
    const terms = [...groupedBy(found.schedules, ({ clientId }) => clientId)].map(([clientId, [first]]) =>
      named({ clientId, setOn: first && misdatedOn(first, today), lines: changes.get(clientId) ?? [] }),
    );
    const refunded = found.refunds.map((refund) => ({ ...refund, amount: -refund.amount }));
    return { terms, payments: [...found.payments, ...refunded].map(named) };
  });
}

export type Misdated = NonNullable<Awaited<ReturnType<typeof readMisdated>>>;

/** A receipt that was shared with the wrong date on it is void. */
async function datePaymentsNow(app: App, sql: Sql, today: Day, saved: Payment[]): Promise<void> {
  const paymentIds = saved.map(({ id }) => id);
  const ledger = await openLedger(app, sql, today, { paymentIds });
  const receipts = await receiptsOfPayments(sql, paymentIds);
  const now = app.now();
  const redated = saved.map((was) => {
    const payment = { ...was, paidAt: now.toISOString() };
    const own = afterChangeOf(
      was,
      payment,
      receipts.filter(({ paymentId }) => paymentId === was.id),
      { mayVoid: true, now },
    );
    return { payment, own, source: sourceOf(payment, liveNumberOf(own)) };
  });
  const accounts = [...groupedBy(redated, ({ payment }) => payment.clientId)].map(([clientId, all]) =>
    all.reduce((account, { source }) => restamp(account, source), ledger.of(clientId)),
  );
  await ledger.store(accounts, {
    before: { payments: saved, receipts },
    after: { payments: redated.map(({ payment }) => payment), receipts: redated.flatMap(({ own }) => own) },
  });
}

export function dateThemToday(app: App): Promise<void> {
  return act(app, async (sql, today) => {
    const found = await findMisdated(sql, today);
    await copyBefore(app, sql, 'clock');
    await datePaymentsNow(app, sql, today, found.payments);
    const paidAt = app.now().toISOString();
    await storeChange(sql, {
      before: { refunds: found.refunds },
      after: { refunds: found.refunds.map((refund) => ({ ...refund, paidAt })) },
    });
    await saveIn(app, sql, today, termsFromToday, {});
    await updateAppState(sql, { misdatedOn: null });
  });
}

export async function keepTheirDates(app: App): Promise<void> {
  await app.db.write((sql) => updateAppState(sql, { misdatedOn: null }));
}
