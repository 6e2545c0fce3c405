import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale, useToday } from '@/hooks/useLocale';
import type { PriceLine } from '@/lib/i18n/chargeText';
import { joined } from '@/lib/i18n/phrases';
import { latenessText, lineText } from '@/lib/i18n/reportText';
import { totalOf } from '@/lib/rules/money';
import type { Period } from '@/lib/rules/periods';
import { percentIn, type Subject } from '@/lib/rules/reports';
import { horizonsOf } from '@/lib/rules/scheduling/filling';
import type { PeriodReport } from '@/lib/services/reads/reports';
import { Amount } from '../ui/Amount';
import { Card } from '../ui/Card';
import { layout, Spread } from '../ui/Layout';
import { Line } from '../ui/PriceLines';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { income, useOpenRows } from './useOpenRows';

const LINES_AT_FIRST = 6;
const MORE_LINES = 50;

interface Figure extends PriceLine {
  subject: Subject;
}

interface FiguresProps {
  period: Period;
  figures: (Figure | false)[];
  testID: string;
  children?: ReactNode;
}

/** Each opens the rows behind it. */
function Figures({ period, figures, testID, children }: FiguresProps) {
  const open = useOpenRows(period);
  return (
    <Card testID={testID} style={styles.card}>
      {figures.map(
        (figure, index) =>
          figure && (
            <Touchable key={index} style={styles.line} onPress={() => open(figure.label, figure.subject)}>
              <Line {...figure} />
            </Touchable>
          ),
      )}
      {children}
    </Card>
  );
}

export function Headline({ period, income: total, collected, expected, refunded }: PeriodReport) {
  const { t } = useLocale();
  const open = useOpenRows(period);
  const aside = joined(
    refunded > 0 && t('reports.afterRefunds'),
    expected > 0 && t('reports.ofExpected', { percent: percentIn(collected, expected) }),
  );
  return (
    <Touchable testID="report-income" onPress={() => open(t('reports.income'), income())}>
      <Spread>
        <Amount value={total} size={48} />
        <Text variant="small">{aside}</Text>
      </Spread>
    </Touchable>
  );
}

export function IncomeLines({ period, lines }: PeriodReport) {
  const locale = useLocale();
  const { t, money } = locale;
  const [count, setCount] = useState(LINES_AT_FIRST);
  const rest = lines.slice(count);
  const figures = lines.slice(0, count).map((line) => ({
    label: lineText(locale, line),
    value: money(line.total),
    subject: income(line.filter),
  }));
  return (
    <Figures testID="report-breakdown" period={period} figures={figures}>
      {rest.length > 0 && (
        <Touchable style={styles.line} onPress={() => setCount(count + MORE_LINES)}>
          <Line label={t('reports.showMore', { count: rest.length })} value={money(totalOf(rest))} />
        </Touchable>
      )}
    </Figures>
  );
}

export function Expected({ period, collected, overdue, pending, expected, projection }: PeriodReport) {
  const { t, money } = useLocale();
  const isPartlyListed = period.to > horizonsOf(useToday()).daily && period.unit !== 'month';
  const figures: FiguresProps['figures'] = [
    { label: t('groups.collected'), value: money(collected), subject: income({ only: 'payments' }) },
    overdue > 0 && { label: t('groups.overdue'), value: money(overdue), subject: { of: 'overdue' } },
    pending > 0 && { label: t('groups.toCome'), value: money(pending), subject: { of: 'pending' } },
    { label: t('reports.expected'), value: money(expected), subject: { of: 'expected' } },
  ];
  return (
    <Figures testID="report-expected" period={period} figures={figures}>
      {(projection > 0 || isPartlyListed) && (
        <Text variant="small" style={layout.spaced}>
          {isPartlyListed
            ? t('reports.notAllListed')
            : t('dashboard.projection', { amount: money(projection) })}
        </Text>
      )}
    </Figures>
  );
}

export function OtherFigures({ period, tips, refunded, writtenOff, lateness }: PeriodReport) {
  const locale = useLocale();
  const { t, money } = locale;
  const figures: FiguresProps['figures'] = [
    tips > 0 && { label: t('reports.uses.tip'), value: money(tips), subject: income({ use: 'tip' }) },
    refunded > 0 && {
      label: t('groups.refunds'),
      value: money(-refunded),
      subject: income({ only: 'refunds' }),
    },
    writtenOff > 0 && {
      label: t('groups.writtenOff'),
      value: money(writtenOff),
      subject: { of: 'writtenOff' },
    },
    lateness.paid > 0 && {
      label: t('reports.lateness'),
      value: latenessText(locale, lateness),
      subject: { of: 'paidLate' },
    },
  ];
  return figures.some(Boolean) && <Figures testID="report-others" period={period} figures={figures} />;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  line: { justifyContent: 'center', paddingVertical: 4 },
});
