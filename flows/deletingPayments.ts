import { notices } from '@/lib/feedback/notices';
import { ask, confirm } from '@/lib/feedback/sheets';
import { dayPaid } from '@/lib/rules/charges';
import type { DeletedPayment, Payment } from '@/lib/rules/entities';
import { liveNumberOf } from '@/lib/rules/ledger/receipts';
import type { App } from '@/lib/services/app';
import { deleteRefund } from '@/lib/services/credit';
import { bringBackPayment, deletePayment, forgetDeletedPayment } from '@/lib/services/deletingPayments';
import type { ChargeDetail, PaymentDetail } from '@/lib/services/reads/charges';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';
import { mindingReceipt, offerUndo } from './undoing';

const locale = () => useSession.getState().locale;

const named = ({ amount, paidAt }: Payment) => ({
  amount: locale().money(amount),
  date: locale().date(dayPaid({ paidAt })),
});

export const bringBack = ({ id, payment }: DeletedPayment) =>
  attempt(async (app) => {
    if (await mindingReceipt((mayVoid) => bringBackPayment(app, id, { mayVoid })))
      notices.done(locale().t('payments.broughtBack', named(payment)));
  });

/** "Undo collection" takes back the last payment on a charge. Of a larger one, it asks how much. */
export const undoCollection = ({ bill, payments }: ChargeDetail) =>
  attempt(async (app) => {
    const { t, money } = locale();
    const payment = payments.at(-1);
    if (!payment) return;
    const extent =
      payment.share === payment.amount
        ? 'all'
        : await ask({
            title: t('charges.undoCollection'),
            message: t('payments.partOfLarger', named(payment)),
            answers: [
              { value: 'charge', label: t('payments.onlyThisCharge', { amount: money(payment.share) }) },
              { value: 'all', label: t('payments.allOfIt', named(payment)) },
            ],
          });
    const chargeId = extent === 'charge' ? bill.id : undefined;
    const deleted =
      extent && (await mindingReceipt((mayVoid) => deletePayment(app, payment.id, { chargeId, mayVoid })));
    if (deleted) notices.done(t('charges.reopened'), () => bringBack(deleted.result));
  });

export async function askToDeletePayment(app: App, { payment, receipts }: PaymentDetail): Promise<boolean> {
  const { t } = locale();
  const number = liveNumberOf(receipts);
  const message = [t('payments.deleteHint', named(payment)), number && t('payments.deleteVoids', { number })];
  const question = {
    title: t('payments.deleteTitle'),
    message: message.filter(Boolean).join(' '),
    label: t('common.delete'),
  };
  if (!(await confirm({ ...question, destructive: true }))) return false;
  const deleted = await deletePayment(app, payment.id, { mayVoid: true });
  notices.done(t('payments.deleted'), () => bringBack(deleted));
  return true;
}

export async function openDeletedPayment(deleted: DeletedPayment): Promise<void> {
  const { t } = locale();
  const answer = await ask({
    title: t('payments.deletedOne'),
    message: t('payments.bringBackHint', named(deleted.payment)),
    answers: [
      { value: 'bringBack', label: t('payments.bringBack') },
      { value: 'forget', label: t('payments.forget') },
    ],
  });
  if (answer === 'bringBack') await bringBack(deleted);
  if (answer === 'forget') await attempt((app) => forgetDeletedPayment(app, deleted.id));
}

export const openRefund = (refund: Payment) =>
  attempt(async (app) => {
    const { t } = locale();
    const message = [t('refunds.deleteHint', named(refund)), refund.note].filter(Boolean).join('\n\n');
    if (await confirm({ title: t('refunds.title'), message, label: t('refunds.delete'), destructive: true }))
      offerUndo(await deleteRefund(app, refund.id), t('refunds.deleted'));
  });
