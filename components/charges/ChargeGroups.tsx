import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { LateClientCard } from './LateClientCard';
import { runCollect } from '@/components/payments/announcing';
import { PaymentCard, type RowContext } from '@/components/payments/PaymentCard';
import { Button } from '@/components/ui/Button';
import { layout, Spread } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Caption } from '@/components/ui/Rows';
import { useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { type ChargeRow, membersOf } from '@/lib/db/queries/chargeRows';
import type { LateClient } from '@/lib/db/queries/clientRows';
import type { ListRow } from '@/lib/db/queries/slices';
import { isOpen, isSpare } from '@/lib/rules/charges';
import { collectFromClient, type PaidAs } from '@/lib/services/collecting';
import { ChargeRowCard } from './ChargeRowCard';
import { useCollectRow } from './useCollectRow';
import type { Selection } from './useSelection';

export interface ShownGroup {
  title: string;
  total?: number;
  rows: ListRow[];
  context: RowContext;
  onSelectAll?: () => unknown;
}

interface ChargeGroupsProps {
  groups: ShownGroup[];
  /** The overdue list's other view: a card for each client, in place of the groups. */
  clients?: LateClient[];
  header: ReactNode;
  empty?: ReactElement | null;
  rowsInView?: number;
  loadMore: (rowsShown: number) => void;
  selection?: Selection;
  paidAs?: PaidAs;
  /** What the list is narrowed to, so that a client's card collects only what it shows. */
  serviceTypeId?: string | null;
}

type Item = { id: string; group: ShownGroup; row?: ListRow } | LateClient;

function typeOf(item: Item) {
  if (!('group' in item)) return 'client';
  return item.row ? ('paidAt' in item.row ? 'payment' : 'charge') : 'caption';
}

function itemsOf(group: ShownGroup): Item[] {
  const rows = group.rows.map((row) => ({
    id: ('paidAt' in row ? 'payment' : group.context) + row.id,
    group,
    row,
  }));
  return rows.length === 0 ? [] : [{ id: `group:${group.title}`, group }, ...rows];
}

export function ChargeGroups({
  groups,
  clients,
  loadMore,
  selection,
  paidAs,
  serviceTypeId,
  ...list
}: ChargeGroupsProps) {
  const { t, money } = useLocale();
  const navigator = useNavigator();
  const items = useMemo(() => [...groups.flatMap(itemsOf), ...(clients ?? [])], [groups, clients]);
  const { shown, leavingIds, onCollect } = useCollectRow(items, paidAs);
  const open = useCallback(
    (row: ChargeRow) => {
      if (isSpare(row) && row.paymentId) navigator.navigate('Payment', { id: row.paymentId });
      else if (row.count > 1) navigator.navigate('Client', { id: row.clientId });
      else navigator.navigate('Charge', { id: row.splitFromId ?? row.id });
    },
    [navigator],
  );
  const { chosen, toggleAll } = selection ?? {};
  const toggle = useCallback((row: ChargeRow) => toggleAll?.(membersOf(row)), [toggleAll]);
  const collectLate = useCallback(
    (id: string) => runCollect((app) => collectFromClient(app, id, { overdueOf: serviceTypeId }, paidAs)),
    [serviceTypeId, paidAs],
  );
  // Stable, so that new figures in the header redraw no cell.
  const renderItem = useCallback(
    ({ item }: { item: Item }) => {
      if (!('group' in item)) return <LateClientCard onCollect={collectLate} {...item} />;
      const { group, row } = item;
      if (row && 'paidAt' in row) return <PaymentCard {...row} context={group.context} />;
      if (row) {
        const selected = chosen && isOpen(row) ? membersOf(row).every(({ id }) => chosen.has(id)) : undefined;
        const onPress = selected !== undefined ? toggle : open;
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
      const caption = (
        <Caption text={group.title} aside={group.total === undefined ? '' : money(group.total)} />
      );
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
    [chosen, toggle, leavingIds, open, onCollect, collectLate, t, money],
  );

  return (
    <List
      data={shown}
      renderItem={renderItem}
      getItemType={typeOf}
      {...list}
      onEndReached={() => loadMore(items.filter((item) => typeOf(item) !== 'caption').length)}
    />
  );
}
