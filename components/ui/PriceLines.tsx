import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Spread } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { useRoom } from '@/hooks/useRoom';
import { type PriceLine, priceLines } from '@/lib/i18n/chargeText';
import type { Price } from '@/lib/rules/money';

/** A long label wraps beside its amount. The amount drops below only where hardly a word would fit. */
export const useLabelStyle = () => ({ flex: 1, minWidth: 90 * useRoom().textScale });

export function Line({ label, value }: PriceLine) {
  return (
    <Spread>
      <Text variant="small" style={useLabelStyle()}>
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
    </Spread>
  );
}

export function PriceLines({ price }: { price: Price }) {
  const locale = useLocale();
  return (
    <Card testID="price">
      {priceLines(locale, price).map((line) => (
        <Line key={line.label} {...line} />
      ))}
      <Spread style={[styles.total, { borderTopColor: useColors().line }]}>
        <Text variant="small" tone="ink">
          {locale.t('money.total')}
        </Text>
        <Text variant="figure">{locale.money(price.total)}</Text>
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { borderTopWidth: 1, marginTop: 4, paddingTop: 8 },
});
