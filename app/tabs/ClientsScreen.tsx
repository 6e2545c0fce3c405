import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SelectButton } from '@/components/charges/SelectButton';
import { useSelection } from '@/components/charges/useSelection';
import { ClientCard } from '@/components/clients/ClientCard';
import { ClientsBar } from '@/components/clients/ClientsBar';
import { FirstClientPrompt } from '@/components/clients/FirstClientPrompt';
import { Select } from '@/components/sheets/Picker';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useAddClient } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { useServiceFilter } from '@/hooks/useServiceFilter';
import { joined } from '@/lib/i18n/phrases';
import { readClientIds, readClients } from '@/lib/services/reads/clients';
import { attempt } from '@/stores/attempt';

const MOST_CHIPS = 8;

export function ClientsScreen() {
  const { t } = useLocale();
  const colors = useColors();
  const addClient = useAddClient();
  const [search, setSearch] = useState('');
  const { serviceTypeId, choose, options } = useServiceFilter();
  const { data, loadMore } = usePagedRead(
    useCallback((app, limit) => readClients(app, { search, serviceTypeId }, limit), [search, serviceTypeId]),
  );
  // Under a type, only that type's services change, so the selection goes with the type.
  const selection = useSelection(serviceTypeId);
  const { chosen, toggleAll } = selection;
  const toggle = useCallback((id: string) => toggleAll([{ id, total: 0 }]), [toggleAll]);
  const selectAll = () =>
    attempt(
      async (app) =>
        toggleAll((await readClientIds(app, { search, serviceTypeId })).map((id) => ({ id, total: 0 }))),
      'read',
    );
  if (!data) return <Frame aboveTabs />;

  const { all, late } = data.counts;
  const filter = { options, value: serviceTypeId, onChange: choose };
  const header = (
    <>
      <PageTitle
        caption={
          chosen
            ? t('clients.selected', { count: chosen.size })
            : joined(t('counts.clients', { count: all }), late > 0 && t('clients.late', { count: late }))
        }
        action={<SelectButton selection={selection} selectable={all > 1} label={t('clients.select')} />}
        title={t('tabs.clients')}
      />
      {all > 0 && <SearchField label={t('clients.search')} value={search} onChangeText={setSearch} />}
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
      clearance={SIZE.tabBar + SIZE.button + SPACE.margin}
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
        ListEmptyComponent={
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
