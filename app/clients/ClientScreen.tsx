import { useCallback } from 'react';
import { ChargeGroups, type ShownGroup } from '@/components/charges/ChargeGroups';
import { ClientOptions } from '@/components/clients/ClientOptions';
import { ClientServices } from '@/components/clients/ClientServices';
import { ClientSummary } from '@/components/clients/ClientSummary';
import { OtherMoney } from '@/components/clients/OtherMoney';
import { IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { GoneScreen } from '@/components/ui/GoneScreen';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { type ClientView, readClient } from '@/lib/services/reads/clients';

export function ClientScreen({ route, navigation }: ScreenProps<'Client'>) {
  // In the route, so that a link to this screen can switch it while it is open.
  const { id, view = 'charges' } = route.params;
  const setView = (next: ClientView) => navigation.setParams({ view: next });
  const { t } = useLocale();
  const { data, loadMore } = usePagedRead(
    useCallback((app, limit) => readClient(app, id, limit, view), [id, view]),
  );
  const title = t('columns.client');
  if (!data) return <GoneScreen title={title} record={data} />;

  const edit = (
    <IconButton
      testID="client-edit"
      icon="edit-2"
      label={t('clients.edit')}
      onPress={() => navigation.navigate('ClientForm', { clientId: id })}
    />
  );
  const groups: ShownGroup[] = data.money
    ? [{ ...data.money, title: t('groups.received'), context: 'ofClient' }]
    : data.groups.map((group) => ({ ...group, title: t(`groups.${group.part}`), context: 'ofClient' }));
  const views: ClientView[] = view === 'dropped' ? ['charges', 'payments', view] : ['charges', 'payments'];
  const header = (
    <>
      <ClientSummary {...data} />
      <ClientOptions {...data} />
      <ClientServices detail={data} onShowDropped={() => setView('dropped')} />
      <Chips
        label={t('lists.show')}
        testIDPrefix="client"
        options={views.map((value) => ({
          value,
          label: t(value === 'dropped' ? 'groups.dropped' : `data.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {data.money && <OtherMoney {...data.money} />}
    </>
  );
  const empty = data.money ? 'noPayments' : 'noCharges';
  return (
    <Screen holdsList title={title} action={edit}>
      <ChargeGroups
        header={header}
        groups={groups}
        rowsInView={3}
        empty={<EmptyState icon="inbox" title={t(`clients.${empty}`)} hint={t(`clients.${empty}Hint`)} />}
        loadMore={loadMore}
      />
    </Screen>
  );
}
