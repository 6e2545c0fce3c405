import { askToRecord } from '@/components/payments/recording';
import { useOpenReceipt } from '@/components/receipts/BusinessDetails';
import { askForDay } from '@/components/sheets/DaySheet';
import { saveWithUndo } from '@/components/terms/ChangesSheet';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { runSkip, runWriteOff } from '@/flows/callingOff';
import { offerUndo } from '@/flows/undoing';
import { useLocale, useToday } from '@/hooks/useLocale';
import { hasMoney, isDebt, isLive, isUnpaid } from '@/lib/rules/ledger/bills';
import { totalOf } from '@/lib/rules/money';
import { payFromCredit } from '@/lib/services/credit';
import { moveLaterVisitsEdit } from '@/lib/services/edits';
import type { ChargeDetail } from '@/lib/services/reads/charges';
import { attempt } from '@/stores/attempt';
import { showReminder } from '../chasing/ReminderSheet';
import { askToAdjust } from './ChargeSheets';

/** What stands one step behind the main button. */
export function ChargeOptions({ bill, charge, client, credit, leadsLaterVisits }: ChargeDetail) {
  const { t, money } = useLocale();
  const today = useToday();
  const openReceipt = useOpenReceipt();
  if (!isLive(bill)) return null;
  const { id } = bill;
  const isOpen = isUnpaid(bill);

  const partPayment = () =>
    askToRecord({
      title: t('charges.partPayment'),
      message: t('payments.partHint', { amount: money(charge.total) }),
      client,
      chargeId: id,
      openReceipt,
    });
  const fromCredit = () =>
    attempt(async (app) => offerUndo(await payFromCredit(app, id), t('payments.creditUsed')));
  const moveLater = () =>
    askForDay({
      title: t('charges.moveLater'),
      label: t('columns.visitDate'),
      initial: bill.visitDate,
      action: t('common.continue'),
      save: (app, day) => saveWithUndo(app, moveLaterVisitsEdit(id, day), t('charges.movedLater')),
    });

  return (
    <RowGroup>
      {isOpen && credit > 0 && (
        <LinkRow
          icon="corner-down-right"
          title={t('payments.useCredit')}
          detail={money(credit)}
          onPress={fromCredit}
        />
      )}
      {isOpen && (
        <LinkRow
          icon="pie-chart"
          title={t('charges.partPayment')}
          detail={t('charges.partPaymentHint')}
          onPress={partPayment}
        />
      )}
      {isOpen && (
        <LinkRow
          icon="message-circle"
          title={t('remind.title')}
          onPress={() => showReminder({ clientIds: [client.id], chargeId: id })}
        />
      )}
      <LinkRow icon="edit-2" title={t('charges.adjust')} onPress={() => askToAdjust(bill)} />
      {leadsLaterVisits && (
        <LinkRow icon="chevrons-right" title={t('charges.moveLater')} onPress={moveLater} />
      )}
      <LinkRow
        testID="charge-skip"
        icon="skip-forward"
        title={t('charges.skip')}
        detail={hasMoney(bill) ? t('charges.skipPaidHint', { amount: money(totalOf(bill.paid)) }) : undefined}
        onPress={() => runSkip([id])}
      />
      {isOpen && (
        <LinkRow
          testID="charge-write-off"
          icon="slash"
          title={t('charges.writeOff')}
          detail={isDebt(bill, today) ? t('charges.writeOffHint') : undefined}
          onPress={() => runWriteOff([id])}
        />
      )}
    </RowGroup>
  );
}
