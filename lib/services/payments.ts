import type { Sql } from '@/lib/db/database';
import { lastChargeOf } from '@/lib/db/queries/accounts';
import { receiptsOfPayments } from '@/lib/db/queries/paymentRows';
import { getRates, schedulesOf } from '@/lib/db/queries/scheduling';
import { clients, payments } from '@/lib/db/tables';
import { dayPaid } from '@/lib/rules/charges';
import { parseLabel } from '@/lib/rules/clientInput';
import { type Day, earlier } from '@/lib/rules/days';
import type { Payment } from '@/lib/rules/entities';
import { parseNote } from '@/lib/rules/inputs';
import { restOf } from '@/lib/rules/ledger/bills';
import { nextTaxOf, paidAheadOf } from '@/lib/rules/ledger/paidAhead';
import { debtsOf, lower, receive, restamp, sourceOf } from '@/lib/rules/ledger/payments';
import { afterChangeOf, itemsOf, liveNumberOf } from '@/lib/rules/ledger/receipts';
import { MAX_PAYMENT, taxOf, totalOf } from '@/lib/rules/money';
import { found } from '@/lib/rules/refusal';
import { fillWindow } from '@/lib/rules/scheduling/filling';
import { checkAmount } from '@/lib/rules/typedNumbers';
import { act } from './transaction';
import { type App, todayOf } from './app';
import { type Collected, instantPaid } from './collecting';
import { openLedger } from './ledger';

export interface PaymentInput {
  amount: number;
  day: Day;
  method: string;
  note: string;
}

export interface NewPayment extends PaymentInput {
  /** The one charge that it is for. Otherwise it is for all that is owed. */
  chargeId?: string;
  /** What it leaves over is a tip, and is not paid ahead. */
  asTip?: boolean;
}

export function checkedPayment(app: App, { amount, day, method, note }: PaymentInput, today: Day) {
  return {
    paidAt: instantPaid(app, day, today),
    amount: checkAmount(amount, MAX_PAYMENT),
    method: parseLabel(method),
    note: parseNote(note).trim(),
  };
}

/** All that money coming in may go to, and the tax that it takes if it stays as credit. */
export async function openForMoney(
  app: App,
  sql: Sql,
  today: Day,
  clientId: string,
  paymentIds: string[] = [],
) {
  const schedules = await schedulesOf(sql, [clientId]);
  const rates = await getRates(sql);
  const from = schedules.map(fillWindow).reduce(earlier, today);
  const ledger = await openLedger(app, sql, today, { paymentIds, windows: [[clientId, from]] });
  const account = ledger.of(clientId);
  async function creditTax() {
    const next = nextTaxOf(account, schedules, rates);
    if (next !== undefined) return next;
    const last = await lastChargeOf(sql, clientId);
    return last ? taxOf(last.price ?? last) : null;
  }
  return { ledger, account, schedules, rates, creditTax };
}

async function plan(app: App, sql: Sql, today: Day, clientId: string, input: NewPayment) {
  const client = found(await clients.get(sql, clientId));
  const payment: Payment = { id: app.newId(), clientId, ...checkedPayment(app, input, today) };
  const opened = await openForMoney(app, sql, today, clientId);
  const receiving = {
    source: sourceOf(payment),
    amount: payment.amount,
    billId: input.chargeId,
    asTip: input.asTip,
    creditTax: await opened.creditTax(),
    today,
  };
  const after = receive(opened.account, receiving);
  const debt = totalOf(debtsOf(opened.account, receiving).map(restOf));
  return { ...opened, client, payment, after, debt, ...itemsOf(after, payment, () => '') };
}

/** What a payment would pay, by the same plan that records it. */
export function previewPayment(app: App, clientId: string, input: NewPayment) {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const { after, schedules, rates, lines, debt } = await plan(app, sql, today, clientId, input);
    return {
      lines,
      beyondDebt: Math.max(0, input.amount - debt),
      ahead: paidAheadOf(after, schedules, rates, today),
    };
  });
}

export function recordPayment(app: App, clientId: string, input: NewPayment): Promise<Collected> {
  return act(app, async (sql, today) => {
    const { ledger, client, payment, after, lines } = await plan(app, sql, today, clientId, input);
    await ledger.store([after], { before: {}, after: { payments: [payment] } });
    return {
      payments: [{ ...payment, clientName: client.name }],
      chargeCount: lines.filter(({ chargeId }) => chargeId).length,
    };
  });
}

/** Without `mayVoid`, a change that would void a shared receipt is refused, so that the user can be asked. */
export function editPayment(
  app: App,
  id: string,
  changes: Partial<PaymentInput>,
  { mayVoid = false } = {},
): Promise<void> {
  return act(app, async (sql, today) => {
    const saved = found(await payments.get(sql, id));
    const paidOn = dayPaid(saved);
    const { amount = saved.amount, day = paidOn, method = saved.method, note = saved.note } = changes;
    const payment = {
      ...saved,
      paidAt: day === paidOn ? saved.paidAt : instantPaid(app, day, today),
      amount: amount === saved.amount ? amount : checkAmount(amount, MAX_PAYMENT),
      method: parseLabel(method),
      note: parseNote(note),
    };
    const receipts = await receiptsOfPayments(sql, [id]);
    const after = {
      payments: [payment],
      receipts: afterChangeOf(saved, payment, receipts, { mayVoid, now: app.now() }),
    };

    const { ledger, account, creditTax } = await openForMoney(app, sql, today, saved.clientId, [id]);
    const source = sourceOf(payment, liveNumberOf(after.receipts));
    const more = amount - saved.amount;
    let next = restamp(account, source);
    if (more < 0) next = lower(next, id, -more);
    if (more > 0) {
      const asTip = account.spare.some(({ kind, paymentId }) => kind === 'tip' && paymentId === id);
      next = receive(next, { source, amount: more, asTip, creditTax: await creditTax(), today });
    }
    await ledger.store([next], { before: { payments: [saved], receipts }, after });
  });
}

export function setUsualMethod(app: App, clientId: string, method: string): Promise<void> {
  return act(app, async (sql) =>
    clients.save(sql, [{ ...found(await clients.get(sql, clientId)), method: parseLabel(method) }]),
  );
}
