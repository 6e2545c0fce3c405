import { useCallback } from 'react';
import { renderClient } from '@/components/clients/ClientCard';
import { mergeServiceType, removeServiceType } from '@/components/serviceTypes/removeServiceType';
import { serviceDetail } from '@/components/serviceTypes/serviceDetail';
import { editServiceType } from '@/components/serviceTypes/ServiceTypeSheet';
import { askToPause } from '@/components/terms/PauseSheet';
import { askToRaisePrices } from '@/components/terms/PriceRiseSheet';
import { Block } from '@/components/ui/Card';
import { GoneScreen } from '@/components/ui/GoneScreen';
import { List } from '@/components/ui/List';
import { Caption, LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { usePagedRead, useRead } from '@/hooks/useRead';
import { readClientIds, readClients } from '@/lib/services/reads/clientList';
import { readServiceTypeRows } from '@/lib/services/serviceTypes';
import { attempt } from '@/stores/attempt';

export function ServiceTypeScreen({ route, navigation }: ScreenProps<'ServiceType'>) {
  const { id } = route.params;
  const locale = useLocale();
  const { t, money } = locale;
  const types = useRead(readServiceTypeRows);
  const { data, loadMore } = usePagedRead(
    useCallback((app, limit) => readClients(app, { serviceTypeId: id }, limit), [id]),
  );
  const type = types?.find((candidate) => candidate.id === id);
  const title = t('form.serviceType');
  if (!types || !type) return <GoneScreen title={title} record={types && null} />;

  const edit = async () => (await editServiceType({ saved: type })) && navigation.goBack();
  const leaveAfter = (step: typeof removeServiceType) => () =>
    attempt(async (app) => (await step(app, type, types)) && navigation.goBack());
  const forClients = (ask: typeof askToPause) => () =>
    attempt(
      async (app) => ask({ clientIds: await readClientIds(app, { serviceTypeId: id }), serviceTypeId: id }),
      'read',
    );
  const openCharges = (kind: 'overdue' | 'pending') =>
    navigation.navigate('Charges', { kind, serviceTypeId: id });
  const header = (
    <>
      <Block>
        <Text variant="strong" role="heading">
          {type.name}
        </Text>
        <Text variant="small">{serviceDetail(locale, type)}</Text>
      </Block>
      <RowGroup>
        <LinkRow
          icon="alert-circle"
          title={t('services.overdueCharges')}
          detail={money(type.overdue)}
          onPress={() => openCharges('overdue')}
        />
        <LinkRow icon="clock" title={t('services.pendingCharges')} onPress={() => openCharges('pending')} />
        {type.clientCount > 0 && (
          <LinkRow
            testID="bulk-raise"
            icon="trending-up"
            title={t('rises.title')}
            onPress={forClients(askToRaisePrices)}
          />
        )}
        {type.clientCount > 0 && (
          <LinkRow
            testID="bulk-pause"
            icon="pause"
            title={t('pauses.pauseAll')}
            onPress={forClients(askToPause)}
          />
        )}
        <LinkRow testID="service-edit" icon="edit-2" title={t('services.rename')} onPress={edit} />
        {types.length > 1 && (
          <LinkRow
            testID="service-merge"
            icon="git-merge"
            title={t('services.mergeWith')}
            onPress={leaveAfter(mergeServiceType)}
          />
        )}
        <LinkRow
          testID="service-delete"
          icon="trash-2"
          title={t('common.delete')}
          onPress={leaveAfter(removeServiceType)}
        />
      </RowGroup>
      {type.clientCount > 0 && <Caption text={t('tabs.clients')} />}
    </>
  );
  return (
    <Screen holdsList title={title}>
      <List
        header={header}
        data={data?.rows ?? []}
        renderItem={renderClient}
        onEndReached={() => loadMore(data?.rows.length ?? 0)}
      />
    </Screen>
  );
}
