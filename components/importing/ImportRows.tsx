import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Initials } from '@/components/clients/Initials';
import { pick } from '@/components/sheets/Picker';
import { Badge } from '@/components/ui/Badge';
import { useCardStyle } from '@/components/ui/Card';
import { layout } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Caption, LinkRow } from '@/components/ui/Rows';
import { useLocale, useToday } from '@/hooks/useLocale';
import { importedText, problemsText, rowTitle, stoppedText } from '@/lib/i18n/importText';
import { joined } from '@/lib/i18n/phrases';
import { byDay } from '@/lib/rules/days';
import type { ImportedClient, ImportPlan } from '@/lib/rules/importing/plan';
import type { ReadRow } from '@/lib/rules/importing/reading';

const GROUPS = ['needHelp', 'leftOut', 'clients', 'alreadyHere'] as const;
type Group = (typeof GROUPS)[number];

type Item = { id: string; group: Group } & (
  { count: number } | { row: ReadRow } | { client: ImportedClient }
);

interface ImportRowsProps {
  header: ReactNode;
  preview: ImportPlan;
  onRow: (row: ReadRow) => unknown;
}

const ICONS = {
  needHelp: 'alert-circle',
  leftOut: 'slash',
  clients: undefined,
  alreadyHere: 'user-check',
} as const;

function itemsOf(preview: ImportPlan, group: Group): Item[] {
  const items: Item[] =
    group === 'clients'
      ? preview.clients.map((client) => ({ id: `${client.rows[0]?.text.number}`, group, client }))
      : preview[group].map((row) => ({ id: `${row.text.number}`, group, row }));
  return items.length === 0 ? [] : [{ id: group, group, count: items.length }, ...items];
}

/** Every row of the file, under what will become of it. */
export function ImportRows({ header, preview, onRow }: ImportRowsProps) {
  const locale = useLocale();
  const { t, number, nearDate } = locale;
  const today = useToday();
  const card = [useCardStyle(), layout.spaced, styles.card];
  const items = useMemo(() => GROUPS.flatMap((group) => itemsOf(preview, group)), [preview]);

  function openClient({ rows, contact }: ImportedClient) {
    const options = rows.map((row) => ({
      value: row,
      id: `${row.text.number}`,
      label: joined(rowTitle(locale, row), row.text.service),
    }));
    return rows.length === 1 && rows[0]
      ? onRow(rows[0])
      : pick<ReadRow | null>({ title: contact.name, options, value: null }, (row) => row && onRow(row));
  }

  function renderItem({ item }: { item: Item }) {
    const { group } = item;
    if ('count' in item)
      return (
        <View style={layout.spaced}>
          <Caption text={t(`importing.groups.${group}`)} aside={number(item.count)} />
        </View>
      );
    if ('row' in item)
      return (
        <LinkRow
          testID={`import-${group}`}
          icon={ICONS[group]}
          title={rowTitle(locale, item.row)}
          detail={
            group === 'needHelp'
              ? problemsText(locale, item.row)
              : joined(item.row.text.service, item.row.contact.address)
          }
          detailTone={group === 'needHelp' ? 'overdue' : undefined}
          onPress={() => onRow(item.row)}
          style={card}
        />
      );
    const { contact, services } = item.client;
    const [next] = services.flatMap(({ stopped, next: day }) => (stopped ? [] : day)).sort(byDay);
    const badge = next ? (
      <Badge tone="collected" label={nearDate(next, today)} />
    ) : (
      <Badge tone="muted" label={stoppedText(locale, services[0]?.stopped ?? 'ended')} />
    );
    return (
      <LinkRow
        testID="import-ready"
        leading={<Initials name={contact.name} />}
        title={contact.name}
        detail={importedText(locale, item.client, today)}
        badge={badge}
        onPress={() => openClient(item.client)}
        style={card}
      />
    );
  }

  return (
    <List
      header={header}
      data={items}
      renderItem={renderItem}
      getItemType={(item) => ('count' in item ? 'caption' : item.group)}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, gap: 10 },
});
