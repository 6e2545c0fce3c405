import { useCallback, useState } from 'react';
import { LateClientCard } from '@/components/charges/LateClientCard';
import { FigureCard, LockedCard } from '@/components/dashboard/FigureCard';
import { IncomeChart } from '@/components/reports/IncomeChart';
import { PeriodChips, PeriodStepper } from '@/components/reports/PeriodPicker';
import { Expected, Headline, IncomeLines, OtherFigures } from '@/components/reports/ReportFigures';
import { TaxTable } from '@/components/reports/TaxTable';
import { YearStartRow } from '@/components/reports/YearStartRow';
import { Amount } from '@/components/ui/Amount';
import { Button, IconButton } from '@/components/ui/Button';
import { Block, Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { List } from '@/components/ui/List';
import { Caption } from '@/components/ui/Rows';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { usePeriod } from '@/hooks/usePeriod';
import { usePagedRead } from '@/hooks/useRead';
import { BREAKDOWNS, type Breakdown } from '@/lib/rules/reports';
import { readReports } from '@/lib/services/reads/reports';

const LOCKED = ['againstExpected', 'taxes', 'chart', 'late'] as const;

export function ReportsScreen() {
  const { t } = useLocale();
  const navigator = useNavigator();
  const choice = usePeriod();
  const { period, yearStart } = choice;
  const [breakdown, setBreakdown] = useState<Breakdown>('method');
  const { data, loadMore } = usePagedRead(
    useCallback(
      (app, limit) => readReports(app, { period, yearStart, breakdown }, limit),
      [period, yearStart, breakdown],
    ),
  );
  if (!data) return <Frame aboveTabs />;

  const { week, premium: report } = data;
  const late = report?.lateClients ?? [];
  const toAccountant = {
    label: t('accountant.send'),
    onPress: () => navigator.navigate('Accountant', { period }),
  };
  const weekCard = (
    <FigureCard kind="week">
      <Amount value={week.total} size={30} />
      <Text variant="small">{t('dashboard.collected', { count: week.count })}</Text>
    </FigureCard>
  );
  const header = (
    <>
      <PageTitle
        caption={t('reports.caption')}
        title={t('tabs.reports')}
        action={report && <IconButton testID="report-accountant" icon="share" {...toAccountant} />}
      />
      {report ? (
        <>
          <PeriodChips {...choice} />
          <Block>
            <PeriodStepper {...choice} period={report.period} />
            <Headline {...report} />
          </Block>
          {(period.unit === 'quarter' || period.unit === 'year') && <YearStartRow {...choice} />}
          <IncomeChart {...report} />
          <Caption text={t('reports.taxes')} />
          <TaxTable {...report} />
          {report.lines.length > 0 && (
            <>
              <Chips
                label={t('reports.incomeBy')}
                testIDPrefix="by"
                options={BREAKDOWNS.map((value) => ({ value, label: t(`columns.${value}`) }))}
                value={breakdown}
                onChange={setBreakdown}
              />
              <IncomeLines {...report} />
            </>
          )}
          <Caption text={t('reports.againstExpected')} />
          <Expected {...report} />
          <OtherFigures {...report} />
          <Button kind="second" icon="share" {...toAccountant} />
          {weekCard}
          <Caption text={t('reports.late')} aside={t('groups.today')} />
          {late.length === 0 && (
            <Card>
              <Text variant="small">{t('dashboard.nobodyLate')}</Text>
            </Card>
          )}
        </>
      ) : (
        <>
          {weekCard}
          {LOCKED.map((name) => (
            <LockedCard key={name} title={t(`reports.${name}`)} />
          ))}
        </>
      )}
    </>
  );
  return (
    <Frame holdsList aboveTabs>
      <List
        header={header}
        data={late}
        rowsInView={0}
        renderItem={({ item }) => <LateClientCard {...item} />}
        onEndReached={() => loadMore(late.length)}
      />
    </Frame>
  );
}
