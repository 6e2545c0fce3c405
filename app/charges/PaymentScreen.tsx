import { useCallback } from 'react';
import { askToEdit } from '@/components/payments/editing';
import { PaidItems } from '@/components/payments/PaidItems';
import { useOpenReceipt } from '@/components/receipts/BusinessDetails';
import { ReceiptRow } from '@/components/receipts/ReceiptRow';
import { Amount } from '@/components/ui/Amount';
import { AutosavedField } from '@/components/ui/AutosavedField';
import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { GoneScreen } from '@/components/ui/GoneScreen';
import { layout, Spread } from '@/components/ui/Layout';
import { Caption, LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { askToDeletePayment } from '@/flows/deletingPayments';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { dayPaid } from '@/lib/rules/charges';
import { parseNote } from '@/lib/rules/inputs';
import { editPayment } from '@/lib/services/payments';
import { readPayment } from '@/lib/services/reads/charges';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

export function PaymentScreen({ route, navigation }: ScreenProps<'Payment'>) {
  const { id } = route.params;
  const { t, date } = useLocale();
  const premium = useSession((session) => session.premium);
  const openReceipt = useOpenReceipt();
  const detail = useRead(useCallback((app) => readPayment(app, id), [id]));
  const title = t('payments.title');
  if (!detail) return <GoneScreen title={title} record={detail} />;
  const { payment, client, receipts } = detail;

  const edit = (
    <IconButton
      testID="payment-edit"
      icon="edit-2"
      label={t('payments.edit')}
      onPress={() => askToEdit(payment)}
    />
  );
  const footer = (
    <Button
      testID="payment-receipt"
      icon={premium ? 'file-text' : 'lock'}
      label={t('documents.receipt')}
      onPress={() => openReceipt(id)}
    />
  );
  return (
    <Screen title={title} action={edit} footer={footer}>
      <Block testID="payment-summary">
        <Spread>
          <Text variant="caption">{date(dayPaid(payment), 'full')}</Text>
          {payment.method !== '' && <Badge tone="collected" label={payment.method} />}
        </Spread>
        <Amount value={payment.amount} size={48} />
        <LinkRow
          title={client.name}
          style={layout.flush}
          onPress={() => navigation.navigate('Client', { id: client.id }, { pop: true })}
        />
      </Block>
      <Caption text={t('payments.itPaid')} />
      <PaidItems {...detail} />
      <AutosavedField
        testID="payment-note"
        multiline
        label={t('payments.note')}
        placeholder={t('charges.notePlaceholder')}
        stored={payment.note}
        rule={parseNote}
        save={(app, note) => editPayment(app, id, { note })}
      />
      <RowGroup>
        {receipts.map((receipt) => (
          <ReceiptRow key={receipt.id} receipt={receipt} />
        ))}
        <LinkRow
          testID="payment-delete"
          icon="trash-2"
          title={t('payments.delete')}
          detail={t('payments.deleteDetail')}
          onPress={() =>
            attempt(async (app) => (await askToDeletePayment(app, detail)) && navigation.goBack())
          }
        />
      </RowGroup>
    </Screen>
  );
}
