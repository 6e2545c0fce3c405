import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { useCardStyle } from '@/components/ui/Card';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNavigator } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRoom } from '@/hooks/useRoom';
import type { PaymentRow } from '@/lib/db/queries/paymentRows';
import { capitalised, joined } from '@/lib/i18n/phrases';
import { dayPaid } from '@/lib/rules/charges';

/**
 * What a row's surroundings say already. `byDay`: its caption gives the date. `dueLater`: it gives the day of the
 * visit. `ofClient`: the screen gives the client.
 */
export type RowContext = 'byDay' | 'dated' | 'dueLater' | 'ofClient' | 'paidLate';

export const PaymentCard = memo(function PaymentCard({
  context,
  ...row
}: PaymentRow & { context: RowContext; taxAmount?: number }) {
  const { t, date, nearDate, money } = useLocale();
  const today = useToday();
  const navigator = useNavigator();
  const { cramped } = useRoom();
  const paidOn = dayPaid(row);
  const isRefund = row.total < 0;
  const paidFor =
    row.count > 1
      ? t('counts.charges', { count: row.count })
      : row.firstDay && t('payments.forDay', { date: nearDate(row.firstDay, today) });
  const detail = joined(
    row.serviceName,
    paidFor,
    !!row.taxAmount && `${t('columns.tax')} ${money(row.taxAmount)}`,
    context === 'ofClient' && row.note.split('\n')[0],
  );
  const standing = joined(
    context === 'dated'
      ? t(isRefund ? 'refunds.on' : 'charges.paidOn', { date: nearDate(paidOn, today) })
      : context === 'byDay' && row.method === '' && t('status.collected'),
    row.method,
    row.receiptNumber !== null && t('documents.receiptTitle', { number: row.receiptNumber }),
  );
  const amount = <Amount value={row.total} size={22} share={cramped ? 0.75 : 0.38} />;
  return (
    <Touchable
      testID="payment-row"
      onPress={() =>
        isRefund
          ? navigator.navigate('Client', { id: row.clientId, view: 'payments' })
          : navigator.navigate('Payment', { id: row.id })
      }
      style={[useCardStyle(), layout.row, layout.spaced, styles.card]}
    >
      <View style={layout.fill}>
        <Text>{context === 'ofClient' ? capitalised(date(paidOn, 'full')) : row.clientName}</Text>
        {detail !== '' && (
          <Text variant="small" numberOfLines={3}>
            {detail}
          </Text>
        )}
        {standing !== '' && (
          <Text variant="tag" tone={isRefund ? 'pending' : 'collected'}>
            {standing}
          </Text>
        )}
        {cramped && amount}
      </View>
      {!cramped && amount}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: 64, gap: 8, paddingVertical: 10, paddingHorizontal: 14 },
});
