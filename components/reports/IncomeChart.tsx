import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { SPACE } from '@/constants/theme';
import { useNavigator } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { useRoom } from '@/hooks/useRoom';
import { rangeText } from '@/lib/i18n/reportText';
import { daysBetween, type DayRange } from '@/lib/rules/days';
import { isWholeMonths } from '@/lib/rules/periods';
import type { PeriodFigures } from '@/lib/rules/reports';
import { Amount } from '../ui/Amount';
import { Card } from '../ui/Card';
import { layout } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const BAR = { width: 28, tallest: 72, least: 3 };

/** The bars of the period itself are green. Each opens its payments. */
export function IncomeChart({ bars, period }: Pick<PeriodFigures, 'bars' | 'period'>) {
  const locale = useLocale();
  const { t, date, money } = locale;
  const colors = useColors();
  const navigator = useNavigator();
  // More in a row would be too narrow for a thumb.
  const perRow = useRoom().cramped ? 3 : 6;
  const best = Math.max(1, ...bars.map(({ total }) => total));

  function nameOf({ from, to }: DayRange): string {
    if (daysBetween(period.from, period.to) > 366) return `${date(from, 'monthShort')} ${from.slice(0, 4)}`;
    return date(from, isWholeMonths({ from, to }) ? 'monthShort' : 'short');
  }

  return (
    <Card testID="income-chart" style={styles.chart}>
      {bars.map(({ total, ...range }) => {
        const height = Math.max(BAR.least, (BAR.tallest * total) / best);
        const standsOut = range.from >= period.from && total > 0;
        return (
          <Touchable
            key={range.from}
            aria-label={`${rangeText(locale, range)}: ${money(total)}`}
            style={[styles.bar, { width: `${99.9 / perRow}%` }]}
            onPress={() =>
              navigator.navigate('ReportRows', {
                title: t('reports.income'),
                range,
                subject: { of: 'income', filter: {} },
              })
            }
          >
            <Svg width={BAR.width} height={BAR.tallest} aria-hidden>
              <Rect
                y={BAR.tallest - height}
                width={BAR.width}
                height={height}
                rx={Math.min(6, height / 2)}
                fill={standsOut ? colors.go : colors.muted}
                opacity={standsOut ? 1 : 0.35}
              />
            </Svg>
            <Text variant="tag" style={layout.centerText}>
              {nameOf(range)}
            </Text>
            <Amount value={total} size={15} share={0.95 / perRow} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8, gap: 0, rowGap: SPACE.gap },
  bar: { alignItems: 'center', gap: 2 },
});
