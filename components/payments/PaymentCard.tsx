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
import { dayOf } from '@/lib/rules/days';

/** `byDay`: the group's caption gives the date. `ofClient`: the screen gives the client. */
export type RowContext = 'byDay' | 'dated' | 'ofClient';

export const PaymentCard = memo(function PaymentCard({
  context,
  ...row
}: PaymentRow & { context: RowContext }) {
  const { t, date, nearDate } = useLocale();
  const today = useToday();
  const navigator = useNavigator();
  const { cramped } = useRoom();
  const paidOn = dayOf(new Date(row.paidAt));
  const paidFor =
    row.count > 1
      ? t('counts.charges', { count: row.count })
      : row.firstDay && t('payments.forDay', { date: nearDate(row.firstDay, today) });
  const detail = joined(row.serviceName, paidFor, context === 'ofClient' && row.note.split('\n')[0]);
  const standing = joined(
    context === 'dated'
      ? t('charges.paidOn', { date: nearDate(paidOn, today) })
      : context === 'byDay' && row.method === '' && t('status.collected'),
    row.method,
    row.receiptNumber !== null && t('documents.receiptTitle', { number: row.receiptNumber }),
  );
  const amount = <Amount value={row.total} size={22} share={cramped ? 0.75 : 0.38} />;
  return (
    <Touchable
      testID="payment-row"
      onPress={() => navigator.navigate('Payment', { id: row.id })}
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
          <Text variant="tag" tone="collected">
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
