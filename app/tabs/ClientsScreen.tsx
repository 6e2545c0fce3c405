import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { renderClient } from '@/components/clients/ClientCard';
import { FirstClientPrompt } from '@/components/clients/FirstClientPrompt';
import { Select } from '@/components/sheets/Picker';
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
import { readClients } from '@/lib/services/reads/clients';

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
  if (!data) return <Frame aboveTabs />;

  const { all, late } = data.counts;
  const filter = { options, value: serviceTypeId, onChange: choose };
  const header = (
    <>
      <PageTitle
        caption={joined(t('counts.clients', { count: all }), late > 0 && t('clients.late', { count: late }))}
        title={t('tabs.clients')}
      />
      {all > 0 && <SearchField label={t('clients.search')} value={search} onChangeText={setSearch} />}
      {options.length > MOST_CHIPS ? (
        <Select bare testID="service-filter" title={t('form.serviceType')} {...filter} />
      ) : (
        options.length > 0 && <Chips scrolls label={t('form.serviceType')} {...filter} />
      )}
    </>
  );
  return (
    <Frame holdsList aboveTabs clearance={SIZE.tabBar + SIZE.button + SPACE.margin}>
      <List
        header={header}
        data={data.rows}
        renderItem={renderClient}
        ListEmptyComponent={
          all === 0 ? (
            <FirstClientPrompt />
          ) : (
            <EmptyState icon="search" title={t('common.noMatch')} hint={t('lists.noMatchHint')} />
          )
        }
        onEndReached={() => loadMore(data.rows.length)}
      />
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
