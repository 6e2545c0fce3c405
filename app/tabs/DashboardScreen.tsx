import { ChargeGroups, type ShownGroup } from '@/components/charges/ChargeGroups';
import { groupTitle } from '@/components/charges/rowText';
import { FirstClientPrompt } from '@/components/clients/FirstClientPrompt';
import { DateBanner } from '@/components/clock/DateBanner';
import { FigureCards, WithFigures } from '@/components/dashboard/FigureCards';
import { RunningOutBanner } from '@/components/dashboard/RunningOutBanner';
import { DataBanners } from '@/components/data/DataBanners';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { useAddClient, useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { totalOf } from '@/lib/rules/money';
import { readDashboard } from '@/lib/services/reads/dashboard';
import { useSession } from '@/stores/session';

export function DashboardScreen() {
  const locale = useLocale();
  const { t, date } = locale;
  const addClient = useAddClient();
  const navigator = useNavigator();
  const search = () =>
    navigator.navigate('Tabs', { screen: 'clients', params: { searchAt: performance.now() } });
  const businessName = useSession((session) => session.profile?.name);
  const { data, loadMore } = usePagedRead(readDashboard);
  if (!data)
    return (
      <WithFigures>
        <Frame aboveTabs />
      </WithFigures>
    );

  const header = (
    <>
      <PageTitle
        caption={date(data.today, 'heading')}
        title={businessName || t('tabs.dashboard')}
        action={
          <>
            {data.hasClients && (
              <IconButton
                testID="dashboard-search"
                icon="search"
                label={t('common.search')}
                onPress={search}
              />
            )}
            <IconButton testID="client-add" icon="user-plus" label={t('clients.add')} onPress={addClient} />
          </>
        }
      />
      <DateBanner misdated={data.notices?.misdated ?? false} />
      {data.hasDraft && <Banner icon="edit-3" text={t('dashboard.draft')} onPress={addClient} />}
      <FigureCards {...data} />
      <RunningOutBanner clients={data.runningOut} />
      {data.notices && <DataBanners {...data.notices} />}
    </>
  );
  const groups = data.upcoming.map((group): ShownGroup => ({
    ...group,
    title: groupTitle(group, locale, data.today),
    context: 'byDay',
  }));
  const { dueLater: rows } = data;
  // Under today's charges, and apart from them, so that each total goes by the due date.
  groups.splice(Number(data.upcoming[0]?.to === data.today), 0, {
    title: t('groups.dueLater'),
    rows,
    total: totalOf(rows),
    context: 'dueLater',
  });
  const nextHint = data.nextDue
    ? t('dashboard.nextDue', { date: date(data.nextDue, 'heading') })
    : t('dashboard.nothingAhead');
  return (
    <WithFigures>
      <Frame holdsList aboveTabs>
        <ChargeGroups
          header={header}
          groups={groups}
          rowsInView={6}
          empty={
            data.hasClients ? (
              <EmptyState icon="coffee" title={t('dashboard.quietWeek')} hint={nextHint} />
            ) : (
              <FirstClientPrompt />
            )
          }
          loadMore={loadMore}
        />
      </Frame>
    </WithFigures>
  );
}
