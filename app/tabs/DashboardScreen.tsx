import { ChargeGroups } from '@/components/charges/ChargeGroups';
import { groupTitle } from '@/components/charges/rowText';
import { FirstClientPrompt } from '@/components/clients/FirstClientPrompt';
import { DateBanner } from '@/components/clock/DateBanner';
import { FigureCards } from '@/components/dashboard/FigureCards';
import { DataBanners } from '@/components/data/DataBanners';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { useAddClient } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { readDashboard } from '@/lib/services/reads/dashboard';
import { useSession } from '@/stores/session';

export function DashboardScreen() {
  const locale = useLocale();
  const { t, date } = locale;
  const addClient = useAddClient();
  const businessName = useSession((session) => session.profile?.name);
  const { data, loadMore } = usePagedRead(readDashboard);
  if (!data) return <Frame aboveTabs />;

  const header = (
    <>
      <PageTitle
        caption={date(data.today, 'heading')}
        title={businessName || t('tabs.dashboard')}
        action={
          <IconButton testID="client-add" icon="user-plus" label={t('clients.add')} onPress={addClient} />
        }
      />
      <DateBanner misdated={data.notices?.misdated ?? false} />
      {data.hasDraft && <Banner icon="edit-3" text={t('dashboard.draft')} onPress={addClient} />}
      <FigureCards {...data} />
      {data.notices && <DataBanners {...data.notices} />}
    </>
  );
  const nextHint = data.nextDue
    ? t('dashboard.nextDue', { date: date(data.nextDue, 'heading') })
    : t('dashboard.nothingAhead');
  return (
    <Frame holdsList aboveTabs>
      <ChargeGroups
        header={header}
        groups={data.upcoming.map((group) => ({
          ...group,
          title: groupTitle(group, locale, data.today),
          context: 'byDay',
        }))}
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
  );
}
