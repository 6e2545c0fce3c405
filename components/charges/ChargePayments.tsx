import { useOpenReceipt } from '@/components/receipts/BusinessDetails';
import { askForDay } from '@/components/sheets/DaySheet';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { bringBack, undoCollection } from '@/flows/deletingPayments';
import { mindingReceipt } from '@/flows/undoing';
import { useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { joined } from '@/lib/i18n/phrases';
import { dayPaid } from '@/lib/rules/charges';
import type { Day } from '@/lib/rules/days';
import type { Payment } from '@/lib/rules/entities';
import { isPaid, isUnpaid } from '@/lib/rules/ledger/bills';
import { editPayment } from '@/lib/services/payments';
import type { ChargeDetail } from '@/lib/services/reads/charges';
import { useSession } from '@/stores/session';

/** The payments on a charge, and those that were taken off it. */
export function ChargePayments(detail: ChargeDetail) {
  const { t, date, money } = useLocale();
  const navigator = useNavigator();
  const openReceipt = useOpenReceipt();
  const premium = useSession((session) => session.premium);
  const { bill, payments, deleted } = detail;
  const last = payments.at(-1);
  // Collected again after an undo, it can go back to the day that it was first paid on.
  const earlier =
    last &&
    isPaid(bill) &&
    deleted
      .map(({ payment }) => dayPaid(payment))
      .filter((day) => day < dayPaid(last))
      .sort()[0];
  const waiting = isUnpaid(bill) ? deleted : [];
  if (!last && waiting.length === 0) return null;

  const label = t('columns.datePaid');
  const redate = (payment: Payment, share: number, initial: Day) =>
    askForDay({
      title: label,
      message: share < payment.amount ? t('payments.datesAll', { amount: money(payment.amount) }) : undefined,
      label,
      initial,
      paid: true,
      save: (app, day) => mindingReceipt((mayVoid) => editPayment(app, payment.id, { day }, { mayVoid })),
    });

  return (
    <RowGroup>
      {payments.map((payment) => (
        <LinkRow
          key={payment.id}
          testID="charge-payment"
          icon="check-circle"
          title={t('payments.of', { amount: money(payment.amount) })}
          detail={joined(
            date(dayPaid(payment)),
            payment.method,
            payment.share < payment.amount && t('payments.share', { amount: money(payment.share) }),
          )}
          onPress={() => navigator.navigate('Payment', { id: payment.id }, { pop: true })}
        />
      ))}
      {last && (
        <LinkRow
          testID="charge-receipt"
          icon="file-text"
          title={t('charges.receipt')}
          detail={
            last.receiptNumber
              ? t('documents.receiptTitle', { number: last.receiptNumber })
              : premium
                ? undefined
                : t('paywall.title')
          }
          endIcon={premium ? 'chevron-right' : 'lock'}
          onPress={() => openReceipt(last.id)}
        />
      )}
      {last && (
        <LinkRow
          icon="calendar"
          title={label}
          detail={date(dayPaid(last), 'full')}
          onPress={() => redate(last, last.share, dayPaid(last))}
        />
      )}
      {last && earlier && (
        <LinkRow
          icon="rotate-ccw"
          title={t('payments.backTo', { date: date(earlier) })}
          detail={t('payments.backToHint')}
          onPress={() => redate(last, last.share, earlier)}
        />
      )}
      {last && !isPaid(bill) && (
        <LinkRow
          icon="rotate-ccw"
          title={t('charges.undoCollection')}
          detail={money(last.share)}
          onPress={() => undoCollection(detail)}
        />
      )}
      {waiting.map((record) => (
        <LinkRow
          key={record.id}
          testID="payment-bring-back"
          icon="corner-up-left"
          title={t('payments.bringBack')}
          detail={joined(money(record.payment.amount), date(dayPaid(record.payment)), record.payment.method)}
          onPress={() => bringBack(record)}
        />
      ))}
    </RowGroup>
  );
}
