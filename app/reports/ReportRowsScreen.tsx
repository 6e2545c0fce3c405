import { useCallback } from 'react';
import { ChargeGroups } from '@/components/charges/ChargeGroups';
import { Amount } from '@/components/ui/Amount';
import { Block } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Line } from '@/components/ui/PriceLines';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { latenessText, rangeText } from '@/lib/i18n/reportText';
import { readReportRows } from '@/lib/services/reads/reportRows';

/** The payments or charges that one figure of a report is the sum of. */
export function ReportRowsScreen({ route }: ScreenProps<'ReportRows'>) {
  const { title, range, subject } = route.params;
  const locale = useLocale();
  const { t, money } = locale;
  const { data, loadMore } = usePagedRead(
    useCallback((app, limit) => readReportRows(app, range, subject, limit), [range, subject]),
  );
  if (!data) return <Screen title={t('tabs.reports')} />;

  const { total, taxAmount, lateness } = data;
  const header = (
    <Block testID="list-summary">
      <Text variant="caption">{rangeText(locale, range)}</Text>
      <Text variant="strong" role="heading">
        {title}
      </Text>
      {lateness ? (
        <>
          <Text testID="list-total" variant="title">
            {latenessText(locale, lateness)}
          </Text>
          <Text variant="small">
            {t('reports.latenessSum', {
              count: lateness.days,
              charges: t('counts.charges', { count: lateness.paid }),
            })}
          </Text>
        </>
      ) : (
        <Amount testID="list-total" value={total} size={48} />
      )}
      {taxAmount !== undefined && (
        <>
          <Line label={t('reports.base')} value={money(total - taxAmount)} />
          <Line label={t('columns.tax')} value={money(taxAmount)} />
        </>
      )}
    </Block>
  );
  return (
    <Screen holdsList title={t('tabs.reports')}>
      <ChargeGroups
        header={header}
        groups={data.groups.map((group) => ({
          rows: group.rows,
          title: t(`groups.${group.title}`),
          total: lateness ? undefined : group.total,
          context: lateness ? 'paidLate' : 'dated',
        }))}
        empty={
          <EmptyState icon="inbox" title={t(lateness ? 'reports.nobodyPaidLate' : 'empty.otherPeriod')} />
        }
        loadMore={loadMore}
      />
    </Screen>
  );
}
