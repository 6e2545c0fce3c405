import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Line } from '@/components/ui/PriceLines';
import { Card } from '@/components/ui/Card';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { capitalised } from '@/lib/i18n/phrases';
import type { Day } from '@/lib/rules/days';

const BAR_HEIGHT = 12;

/** The bars lie on their side, so each has room for its full amount at any text size. */
export function IncomeChart({ months }: { months: readonly { from: Day; total: number }[] }) {
  const { date, money } = useLocale();
  const colors = useColors();
  const best = Math.max(1, ...months.map((month) => month.total));
  return (
    <Card testID="income-chart">
      {months.map(({ from, total }, index) => (
        <View key={from} accessible>
          <Line label={capitalised(date(from, 'month'))} value={money(total)} />
          <Svg width="100%" height={BAR_HEIGHT + 6} aria-hidden>
            <Rect y={2} width="100%" height={BAR_HEIGHT} rx={4} fill={colors.well} />
            <Rect
              y={2}
              width={`${(100 * Math.max(0, total)) / best}%`}
              height={BAR_HEIGHT}
              rx={4}
              fill={index === months.length - 1 ? colors.go : colors.ink}
            />
          </Svg>
        </View>
      ))}
    </Card>
  );
}
