import { Line } from '@/components/ui/PriceLines';
import { LateClientCard } from '@/components/clients/LateClientCard';
import { FigureCard, LockedCard, MonthProgress } from '@/components/dashboard/FigureCard';
import { IncomeChart } from '@/components/reports/IncomeChart';
import { Amount } from '@/components/ui/Amount';
import { Block, Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Caption } from '@/components/ui/Rows';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { readReports, type Reports } from '@/lib/services/reads/reports';

const LOCKED = ['expected', 'taxes', 'income', 'late'] as const;

function PremiumReports({
  month,
  projection,
  taxes,
  income,
  lateClients,
  refunded,
  writtenOff,
}: NonNullable<Reports['premium']>) {
  const { t, money } = useLocale();
  return (
    <>
      <Block testID="report-month">
        <Text variant="caption">{t('reports.expected')}</Text>
        <MonthProgress month={month} projection={projection} />
      </Block>
      {refunded + writtenOff > 0 && (
        <Card testID="report-losses">
          {refunded > 0 && <Line label={t('reports.refunded')} value={money(refunded)} />}
          {refunded > 0 && (
            <Line label={t('reports.afterRefunds')} value={money(month.collected - refunded)} />
          )}
          {writtenOff > 0 && <Line label={t('reports.writtenOff')} value={money(writtenOff)} />}
        </Card>
      )}
      <Caption text={t('reports.taxes')} />
      <Card testID="report-taxes">
        {taxes.map(({ name, total }) => (
          <Line key={name} label={name} value={money(total)} />
        ))}
        {taxes.length === 0 && <Text variant="small">{t('reports.noTax')}</Text>}
      </Card>
      <Caption text={t('reports.income')} />
      <IncomeChart months={income} />
      <Caption text={t('reports.late')} />
      {lateClients.length === 0 && (
        <Card>
          <Text variant="small">{t('dashboard.nobodyLate')}</Text>
        </Card>
      )}
    </>
  );
}

export function ReportsScreen() {
  const { t, date } = useLocale();
  const { data, loadMore } = usePagedRead(readReports);
  if (!data) return <Frame aboveTabs />;

  const late = data.premium?.lateClients ?? [];
  const header = (
    <>
      <PageTitle caption={date(data.today, 'month')} title={t('tabs.reports')} />
      <FigureCard kind="week">
        <Amount value={data.week.total} size={30} />
        <Text variant="small">{t('dashboard.collected', { count: data.week.count })}</Text>
      </FigureCard>
      {data.premium ? (
        <PremiumReports {...data.premium} />
      ) : (
        LOCKED.map((report) => <LockedCard key={report} title={t(`reports.${report}`)} />)
      )}
    </>
  );
  return (
    <Frame holdsList aboveTabs>
      <List
        header={header}
        data={late}
        renderItem={({ item }) => <LateClientCard {...item} />}
        onEndReached={() => loadMore(late.length)}
      />
    </Frame>
  );
}
