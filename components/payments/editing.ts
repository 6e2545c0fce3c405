import { mindingReceipt, offerUndo } from '@/flows/undoing';
import { dayPaid } from '@/lib/rules/charges';
import type { Client, Payment } from '@/lib/rules/entities';
import { refundCredit } from '@/lib/services/credit';
import { editPayment } from '@/lib/services/payments';
import { useSession } from '@/stores/session';
import { askForPayment } from './PaymentSheet';

export function askToEdit({ id, amount, method, paidAt }: Payment) {
  const { t } = useSession.getState().locale;
  return askForPayment({
    title: t('payments.edit'),
    message: t('payments.editHint'),
    initial: { amount, method, day: dayPaid({ paidAt }) },
    withoutNote: true,
    save: (app, { note: _note, ...changes }) =>
      mindingReceipt((mayVoid) => editPayment(app, id, changes, { mayVoid })),
  });
}

export function askToRefund(client: Client, credit: number) {
  const { t, money } = useSession.getState().locale;
  return askForPayment({
    title: t('refunds.make'),
    message: t('refunds.hint', { amount: money(credit) }),
    dayLabel: t('documents.date'),
    initial: { amount: credit, method: client.method },
    save: async (app, input) =>
      offerUndo(
        await refundCredit(app, client.id, input),
        t('refunds.made', { amount: money(input.amount), name: client.name }),
      ),
  });
}
