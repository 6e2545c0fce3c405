import { deletedPaymentsOf, methodsInUse, receiptsOfPayments } from '@/lib/db/queries/paymentRows';
import { schedulesOf } from '@/lib/db/queries/scheduling';
import { charges, clients, payments, serviceTypes } from '@/lib/db/tables';
import { serviceNamesIn } from '@/lib/i18n/termsText';
import { isOpen, isSpare } from '@/lib/rules/charges';
import { earlier } from '@/lib/rules/days';
import { creditOf } from '@/lib/rules/ledger/account';
import { isLive } from '@/lib/rules/ledger/bills';
import { itemsOf } from '@/lib/rules/ledger/receipts';
import { totalOf } from '@/lib/rules/money';
import { found } from '@/lib/rules/refusal';
import { canLeadLaterVisits } from '@/lib/rules/scheduling/newDays';
import { type App, todayOf } from '../app';
import { billIn, openLedger } from '../ledger';
import { serviceNamer } from '../serviceNames';

/** For a part, the charge that it is a part of. */
export function readCharge(app: App, id: string) {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const asked = await charges.get(sql, id);
    if (!asked || isSpare(asked)) return null;
    const { clientId } = asked;
    const [ledger, client, schedules, types, deleted] = await Promise.all([
      openLedger(app, sql, today, {
        chargeIds: [id],
        windows: [[clientId, earlier(today, asked.scheduledFor)]],
      }),
      clients.get(sql, clientId),
      schedulesOf(sql, [clientId]),
      serviceTypes.list(sql),
      deletedPaymentsOf(sql, clientId),
    ]);
    const { account, bill } = billIn(ledger, id);
    const schedule = schedules.find((each) => each.id === bill.scheduleId) ?? null;
    const own = account.bills.filter(({ scheduleId }) => scheduleId === bill.scheduleId);
    const paidBy = await payments.getMany(
      sql,
      bill.paid.map(({ paymentId }) => paymentId),
    );
    return {
      bill,
      charge: found(ledger.rows.find((row) => row.id === bill.id)),
      client: found(client),
      serviceName: serviceNamesIn({ serviceTypes: types, schedules })(bill),
      credit: creditOf(account),
      payments: paidBy
        .map((payment) => {
          const shares = bill.paid.filter(({ paymentId }) => paymentId === payment.id);
          return { ...payment, share: totalOf(shares), receiptNumber: shares[0]?.receiptNumber ?? null };
        })
        .sort((a, b) => Date.parse(a.paidAt) - Date.parse(b.paidAt)),
      deleted: deleted.filter(({ shares }) => shares.some(({ chargeId }) => chargeId === bill.id)),
      leadsLaterVisits: schedule !== null && isLive(bill) && canLeadLaterVisits(schedule, bill, own, today),
      /** Another charge of this service is for the same day. */
      hasTwin: own.some(
        (other) =>
          other !== bill && isLive(other) && other.kind === bill.kind && other.visitDate === bill.visitDate,
      ),
    };
  });
}

export type ChargeDetail = NonNullable<Awaited<ReturnType<typeof readCharge>>>;

export function readPayment(app: App, id: string) {
  return app.db.read(async (sql) => {
    const payment = await payments.get(sql, id);
    if (!payment) return null;
    const [ledger, client, serviceOf, receipts] = await Promise.all([
      openLedger(app, sql, todayOf(app), { paymentIds: [id] }),
      clients.get(sql, payment.clientId),
      serviceNamer(sql, [payment.clientId]),
      receiptsOfPayments(sql, [id]),
    ]);
    const account = ledger.of(payment.clientId);
    return {
      payment,
      client: found(client),
      ...itemsOf(account, payment, serviceOf),
      refunded: totalOf(account.spare.filter(({ kind }) => kind === 'refunded')),
      receipts,
    };
  });
}

export type PaymentDetail = NonNullable<Awaited<ReturnType<typeof readPayment>>>;

export const readMethods = (app: App) => app.db.read(methodsInUse);

/** A notification stands for all of a client's visits that are due on its day. With several, it opens the client. */
export function readNotified(app: App, chargeId: string): Promise<{ clientId: string } | null> {
  return app.db.read(async (sql) => {
    const charge = await charges.get(sql, chargeId);
    if (charge?.kind !== 'scheduled' || !isOpen(charge)) return null;
    const due = await charges.where(sql, `clientId = ? AND dueDate = ? AND kind = 'scheduled'`, [
      charge.clientId,
      charge.dueDate,
    ]);
    return due.filter(isOpen).length > 1 ? { clientId: charge.clientId } : null;
  });
}
