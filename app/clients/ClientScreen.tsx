import { useCallback } from 'react';
import { ChargeGroups } from '@/components/charges/ChargeGroups';
import { ClientOptions } from '@/components/clients/ClientOptions';
import { ClientSummary } from '@/components/clients/ClientSummary';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GoneScreen } from '@/components/ui/GoneScreen';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { readClient } from '@/lib/services/reads/clients';

export function ClientScreen({ route, navigation }: ScreenProps<'Client'>) {
  const { id } = route.params;
  const { t } = useLocale();
  const { data, loadMore } = usePagedRead(useCallback((app, limit) => readClient(app, id, limit), [id]));
  const title = t('columns.client');
  if (!data) return <GoneScreen title={title} record={data} />;

  const edit = (
    <IconButton
      testID="client-edit"
      icon="edit-2"
      label={t('clients.edit')}
      onPress={() => navigation.navigate('ClientForm', { id })}
    />
  );
  return (
    <Screen holdsList title={title} action={edit}>
      <ChargeGroups
        header={
          <>
            <ClientSummary {...data} />
            <ClientOptions {...data} />
          </>
        }
        groups={data.groups.map((group) => ({
          ...group,
          title: t(`groups.${group.part}`),
          context: 'ofClient',
        }))}
        empty={<EmptyState icon="inbox" title={t('clients.noCharges')} hint={t('clients.noChargesHint')} />}
        loadMore={loadMore}
      />
    </Screen>
  );
}
