import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Line } from '@/components/ui/PriceLines';
import { Touchable } from '@/components/ui/Touchable';
import { useNavigator } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import { useLocale, useToday } from '@/hooks/useLocale';
import { partPaidText } from '@/lib/i18n/chargeText';
import { joined } from '@/lib/i18n/phrases';
import { taxOf } from '@/lib/rules/money';
import type { PaymentDetail } from '@/lib/services/reads/charges';

/** What a payment paid. Each charge opens. */
export function PaidItems({ lines, taxes, refunded }: PaymentDetail) {
  const locale = useLocale();
  const { t, money, nearDate, taxLabel } = locale;
  const today = useToday();
  const navigator = useNavigator();
  const colors = useColors();
  const below = [
    ...taxes.flatMap((price) => {
      const tax = taxOf(price);
      return tax
        ? { label: t('payments.includes', { tax: taxLabel(tax) }), value: money(price.taxAmount) }
        : [];
    }),
    ...(refunded > 0 ? [{ label: t('refunds.ofCredit'), value: money(refunded) }] : []),
  ];
  return (
    <Card testID="payment-items" style={styles.card}>
      {lines.map(({ kind, chargeId, day, service, total, whole }) =>
        chargeId ? (
          <Touchable
            key={chargeId}
            style={styles.line}
            onPress={() => navigator.navigate('Charge', { id: chargeId }, { pop: true })}
          >
            <Line
              label={joined(
                nearDate(day, today),
                service,
                total < whole && partPaidText(locale, total, whole),
              )}
              value={money(total)}
            />
          </Touchable>
        ) : (
          <View key={kind} style={styles.line}>
            <Line label={t(kind === 'tip' ? 'kinds.tip' : 'kinds.credit')} value={money(total)} />
          </View>
        ),
      )}
      {below.map((line, index) => (
        <View
          key={line.label}
          style={[styles.line, index === 0 && { borderTopWidth: 1, borderTopColor: colors.line }]}
        >
          <Line {...line} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  line: { minHeight: 44, justifyContent: 'center', paddingVertical: 4 },
});
