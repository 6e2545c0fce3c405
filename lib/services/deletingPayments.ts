import { receiptsOfClient, receiptsOfPayments } from '@/lib/db/queries/paymentRows';
import { deletedPayments, payments } from '@/lib/db/tables';
import type { DeletedPayment } from '@/lib/rules/entities';
import { putBack, restamp, sourceOf, takeOut } from '@/lib/rules/ledger/payments';
import { afterChangeOf, liveNumberOf, reinstated } from '@/lib/rules/ledger/receipts';
import { totalOf } from '@/lib/rules/money';
import { found } from '@/lib/rules/refusal';
import { act } from './transaction';
import type { App } from './app';
import { openLedger } from './ledger';

interface Deleting {
  /** Takes back only what it paid of this charge. */
  chargeId?: string;
  mayVoid?: boolean;
}

/** Reopens what it paid, and keeps what it takes to bring the payment back, on any later day. */
export function deletePayment(
  app: App,
  id: string,
  { chargeId, mayVoid = false }: Deleting = {},
): Promise<DeletedPayment> {
  return act(app, async (sql, today) => {
    const saved = found(await payments.get(sql, id));
    const ledger = await openLedger(app, sql, today, { paymentIds: [id] });
    const { account, shares } = takeOut(ledger.of(saved.clientId), id, chargeId);
    found(shares[0]);
    const amount = totalOf(shares);
    const left = amount < saved.amount ? { ...saved, amount: saved.amount - amount } : null;

    const receipts = await receiptsOfPayments(sql, [id]);
    const after = afterChangeOf(saved, left, receipts, { mayVoid, now: app.now() });
    const voided = after.find(({ voidedAt }, index) => voidedAt && !receipts[index]?.voidedAt);
    const deleted = {
      id: app.newId(),
      clientId: saved.clientId,
      deletedAt: app.now().toISOString(),
      payment: { ...saved, amount },
      receiptId: voided?.id ?? null,
      shares,
    };
    await ledger.store([restamp(account, sourceOf(saved, liveNumberOf(after)))], {
      before: { payments: [saved], receipts },
      after: { payments: left ? [left] : [], receipts: after, deletedPayments: [deleted] },
    });
    return deleted;
  });
}

/** The toast's Undo: as if they had never been recorded. A receipt that was made meanwhile is void. */
export function takeBackPayments(app: App, ids: readonly string[]): Promise<void> {
  return act(app, async (sql, today) => {
    const saved = await payments.getMany(sql, ids);
    const ledger = await openLedger(app, sql, today, { paymentIds: ids });
    const receipts = await receiptsOfPayments(sql, ids);
    const voided = saved.flatMap((payment) =>
      afterChangeOf(
        payment,
        null,
        receipts.filter(({ paymentId }) => paymentId === payment.id),
        { mayVoid: true, now: app.now() },
      ),
    );
    await ledger.store(
      saved.map(({ id, clientId }) => takeOut(ledger.of(clientId), id).account),
      { before: { payments: saved, receipts }, after: { receipts: voided } },
    );
  });
}

/** With its own date. A part joins the rest of its payment, and a receipt that is true again is no longer void. */
export function bringBackPayment(app: App, deletedId: string, { mayVoid = false } = {}): Promise<void> {
  return act(app, async (sql, today) => {
    const deleted = found(await deletedPayments.get(sql, deletedId));
    const { clientId, shares } = deleted;
    const rest = await payments.get(sql, deleted.payment.id);
    const payment = rest ? { ...rest, amount: rest.amount + deleted.payment.amount } : deleted.payment;

    const receipts = await receiptsOfClient(sql, clientId);
    const changed = rest ? afterChangeOf(rest, payment, receipts, { mayVoid, now: app.now() }) : receipts;
    const after = reinstated(deleted.receiptId, payment, changed);
    const source = sourceOf(payment, liveNumberOf(after.filter(({ paymentId }) => paymentId === payment.id)));

    const chargeIds = shares.flatMap(({ chargeId }) => chargeId ?? []);
    const ledger = await openLedger(app, sql, today, { chargeIds, paymentIds: [payment.id] });
    await ledger.store([putBack(restamp(ledger.of(clientId), source), shares, source)], {
      before: { payments: rest ? [rest] : [], receipts, deletedPayments: [deleted] },
      after: { payments: [payment], receipts: after },
    });
  });
}

export const forgetDeletedPayment = (app: App, id: string) =>
  act(app, (sql) => deletedPayments.remove(sql, [id]));
