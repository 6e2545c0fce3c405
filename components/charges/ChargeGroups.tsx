import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { LateClientCard } from '@/components/clients/LateClientCard';
import { Button } from '@/components/ui/Button';
import { layout, Spread } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Caption } from '@/components/ui/Rows';
import { useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import type { ChargeRow } from '@/lib/db/queries/chargeRows';
import type { LateClient } from '@/lib/db/queries/clientRows';
import { isOpen } from '@/lib/rules/charges';
import { ChargeRowCard } from './ChargeRowCard';
import type { RowContext } from './rowText';
import { useCollectRow } from './useCollectRow';
import type { Selection } from './useSelection';

export interface ShownGroup {
  title: string;
  total: number;
  rows: ChargeRow[];
  context: RowContext;
  onSelectAll?: () => unknown;
}

interface ChargeGroupsProps {
  groups: ShownGroup[];
  /** The overdue list's other view: a card for each client, in place of the groups. */
  clients?: LateClient[];
  header: ReactNode;
  empty?: ReactElement | null;
  loadMore: (rowsShown: number) => void;
  selection?: Selection;
}

type Item = { id: string; group: ShownGroup; row?: ChargeRow } | LateClient;

const typeOf = (item: Item) => ('group' in item ? (item.row ? 'row' : 'caption') : 'client');

function itemsOf(group: ShownGroup): Item[] {
  const rows = group.rows.map((row) => ({ id: row.id, group, row }));
  return rows.length === 0 ? [] : [{ id: `group:${group.title}`, group }, ...rows];
}

export function ChargeGroups({ groups, clients, header, empty, loadMore, selection }: ChargeGroupsProps) {
  const { t, money } = useLocale();
  const navigator = useNavigator();
  const items = useMemo(() => [...groups.flatMap(itemsOf), ...(clients ?? [])], [groups, clients]);
  const { shown, leavingIds, onCollect } = useCollectRow(items);
  const open = useCallback(({ id }: ChargeRow) => navigator.navigate('Charge', { id }), [navigator]);

  const { chosen, toggle } = selection ?? {};
  // Stable, so that new figures in the header redraw no cell.
  const renderItem = useCallback(
    ({ item }: { item: Item }) => {
      if (!('group' in item)) return <LateClientCard collectable {...item} />;
      const { group, row } = item;
      if (row) {
        const selected = chosen && isOpen(row) ? chosen.has(row.id) : undefined;
        const onPress = toggle && selected !== undefined ? toggle : open;
        return (
          <ChargeRowCard
            row={row}
            context={group.context}
            selected={selected}
            leaving={leavingIds.includes(row.id)}
            onPress={onPress}
            onCollect={onCollect}
          />
        );
      }
      const caption = <Caption text={group.title} aside={money(group.total)} />;
      if (!chosen || !group.onSelectAll) return <View style={layout.spaced}>{caption}</View>;
      return (
        <Spread style={layout.spaced}>
          <View style={layout.fill}>{caption}</View>
          <Button
            compact
            kind="second"
            label={t('lists.selectGroup')}
            spokenLabel={`${t('lists.selectGroup')}: ${group.title}`}
            onPress={group.onSelectAll}
          />
        </Spread>
      );
    },
    [chosen, toggle, leavingIds, open, onCollect, t, money],
  );

  return (
    <List
      data={shown}
      renderItem={renderItem}
      getItemType={typeOf}
      header={header}
      ListEmptyComponent={empty}
      onEndReached={() => loadMore(items.filter((item) => typeOf(item) !== 'caption').length)}
    />
  );
}
