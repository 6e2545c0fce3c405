import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SelectButton } from '@/components/charges/SelectButton';
import { useSelection } from '@/components/charges/useSelection';
import { ClientCard } from '@/components/clients/ClientCard';
import { ClientsBar } from '@/components/clients/ClientsBar';
import { FirstClientPrompt } from '@/components/clients/FirstClientPrompt';
import { pick, Select } from '@/components/sheets/Picker';
import { Button, IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { type TabRoutes, useAddClient, useNavigator } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { useServiceFilter } from '@/hooks/useServiceFilter';
import { joined } from '@/lib/i18n/phrases';
import { CLIENT_ORDERS, type ClientOrder, searchFor } from '@/lib/rules/searching';
import { readClientIds, readClients } from '@/lib/services/reads/clientList';
import { attempt } from '@/stores/attempt';

const MOST_CHIPS = 8;

export function ClientsScreen({ route }: BottomTabScreenProps<TabRoutes, 'clients'>) {
  const { t, decimals } = useLocale();
  const navigator = useNavigator();
  const [order, setOrder] = useState<ClientOrder>('name');
  const colors = useColors();
  const addClient = useAddClient();
  const [search, setSearch] = useState('');
  const { serviceTypeId, choose, options } = useServiceFilter();
  const wanted = useMemo(
    () => ({ ...searchFor(search, decimals), serviceTypeId }),
    [search, decimals, serviceTypeId],
  );
  const { data, loadMore } = usePagedRead(
    useCallback((app, limit) => readClients(app, wanted, limit, order), [wanted, order]),
  );
  // Under a type, only that type's services change, so the selection goes with the type.
  const selection = useSelection(serviceTypeId);
  const { chosen, toggleAll } = selection;
  const toggle = useCallback((id: string) => toggleAll([{ id, total: 0 }]), [toggleAll]);
  const selectAll = () =>
    attempt(
      async (app) => toggleAll((await readClientIds(app, wanted)).map((id) => ({ id, total: 0 }))),
      'read',
    );
  if (!data) return <Frame aboveTabs />;

  const { all, late } = data.counts;
  const filter = { options, value: serviceTypeId, onChange: choose };
  const searchAt = route.params?.searchAt;
  const orders = CLIENT_ORDERS.map((value) => ({ value, label: t(`clients.orders.${value}`) }));
  const pickOrder = () => pick({ title: t('clients.sortBy'), options: orders, value: order }, setOrder);
  const header = (
    <>
      <PageTitle
        caption={
          chosen
            ? t('clients.selected', { count: chosen.size })
            : joined(t('counts.clients', { count: all }), late > 0 && t('clients.late', { count: late }))
        }
        action={
          <>
            {!chosen && (
              <IconButton
                testID="client-import"
                icon="download"
                label={t('importing.title')}
                onPress={() => navigator.navigate('Import')}
              />
            )}
            <SelectButton selection={selection} selectable={all > 1} label={t('clients.select')} />
          </>
        }
        title={t('tabs.clients')}
      />
      {all > 0 && (
        <Row gap={4}>
          <View style={layout.fill}>
            <SearchField
              key={searchAt}
              autoFocus={searchAt !== undefined}
              selectTextOnFocus
              label={t('clients.search')}
              value={search}
              onChangeText={setSearch}
            />
          </View>
          <IconButton
            testID="client-sort"
            icon="sliders"
            label={`${t('clients.sortBy')}: ${t(`clients.orders.${order}`)}`}
            onPress={pickOrder}
          />
        </Row>
      )}
      {options.length > MOST_CHIPS ? (
        <Select bare testID="service-filter" title={t('form.serviceType')} {...filter} />
      ) : (
        options.length > 0 && <Chips scrolls label={t('form.serviceType')} {...filter} />
      )}
      {chosen && <Button compact kind="second" label={t('lists.selectGroup')} onPress={selectAll} />}
    </>
  );
  return (
    <Frame
      holdsList
      aboveTabs
      clearance={SIZE.button + SPACE.margin}
      footer={
        chosen && (
          <ClientsBar services={{ clientIds: [...chosen.keys()], serviceTypeId }} onDone={selection.stop} />
        )
      }
    >
      <List
        header={header}
        data={data.rows}
        renderItem={({ item }) => <ClientCard {...item} selected={chosen?.has(item.id)} onToggle={toggle} />}
        empty={
          all === 0 ? (
            <FirstClientPrompt />
          ) : (
            <EmptyState icon="search" title={t('common.noMatch')} hint={t('lists.noMatchHint')} />
          )
        }
        onEndReached={() => loadMore(data.rows.length)}
      />
      {!chosen && (
        <Touchable
          testID="client-add"
          aria-label={t('clients.add')}
          onPress={addClient}
          style={[
            layout.center,
            styles.add,
            { backgroundColor: colors.ink, boxShadow: `0 4px 12px ${colors.shadow}` },
          ]}
        >
          <Icon name="plus" size={24} tone="onInk" />
        </Touchable>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  add: {
    position: 'absolute',
    right: SPACE.margin,
    bottom: SPACE.margin,
    width: SIZE.button,
    height: SIZE.button,
    borderRadius: RADIUS.card,
  },
});
