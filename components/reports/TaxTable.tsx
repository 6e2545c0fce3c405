import { StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useRoom } from '@/hooks/useRoom';
import { rateText } from '@/lib/i18n/reportText';
import { rateKeyOf } from '@/lib/rules/money';
import type { PeriodReport } from '@/lib/services/reads/reports';
import { Card } from '../ui/Card';
import { layout, Row } from '../ui/Layout';
import { Line } from '../ui/PriceLines';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { income, useOpenRows } from './useOpenRows';

/** Of one character, in the type that figures have. */
const FIGURE_WIDTH = 9.1;

export function TaxTable({ period, rates }: PeriodReport) {
  const locale = useLocale();
  const { t, money } = locale;
  const open = useOpenRows(period);
  const { width, textScale } = useRoom();
  // Columns as wide as their longest figure, or else a line for each figure.
  const [base = 0, tax = 0] = (['subtotal', 'taxAmount'] as const).map(
    (column) => FIGURE_WIDTH * textScale * Math.max(7, ...rates.map((rate) => money(rate[column]).length)),
  );
  const isTable = width - base - tax > 150 * textScale;
  const cells = (variant: 'tag' | 'figure', label: string, values: string[]) => (
    <Row>
      <Text variant="small" style={layout.fill}>
        {label}
      </Text>
      {[base, tax].map((minWidth, column) => (
        <Text key={column} variant={variant} style={[styles.cell, { minWidth }]}>
          {values[column]}
        </Text>
      ))}
    </Row>
  );
  const headings = [t('reports.base'), t('columns.tax')] as const;
  return (
    <Card testID="report-taxes" style={rates.length > 0 && styles.table}>
      {rates.length === 0 ? (
        <Text variant="small">{t('reports.nothing')}</Text>
      ) : (
        isTable && cells('tag', '', [...headings])
      )}
      {rates.map((rate) => {
        const { taxName, taxPercent } = rate;
        const [label, subtotal, taxAmount] = [
          rateText(locale, rate),
          money(rate.subtotal),
          money(rate.taxAmount),
        ];
        return (
          <Touchable
            key={rateKeyOf(rate)}
            aria-label={`${label}: ${headings[0]} ${subtotal}, ${headings[1]} ${taxAmount}`}
            style={styles.line}
            onPress={() => open(label, income({ taxName, taxPercent }))}
          >
            {isTable ? (
              cells('figure', label, [subtotal, taxName || taxPercent ? taxAmount : ''])
            ) : (
              <>
                <Text>{label}</Text>
                <Line label={headings[0]} value={subtotal} />
                <Line label={headings[1]} value={taxAmount} />
              </>
            )}
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingBottom: 4 },
  line: { justifyContent: 'center', paddingVertical: 4 },
  cell: { textAlign: 'right', flexShrink: 0 },
});
