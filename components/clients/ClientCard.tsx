import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { useCardStyle } from '@/components/ui/Card';
import { layout } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/Rows';
import { useNavigator } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import { joined } from '@/lib/i18n/phrases';
import { howOften } from '@/lib/i18n/termsText';
import type { ClientRow } from '@/lib/services/reads/clientList';
import { Initials } from './Initials';

const TONES = {
  overdue: 'overdue',
  paidAhead: 'collected',
  upToDate: 'collected',
  paused: 'muted',
  inactive: 'muted',
} as const;

export function StandingBadge({ standing }: Pick<ClientRow, 'standing'>) {
  return <Badge tone={TONES[standing]} label={useLocale().t(`standing.${standing}`)} />;
}

interface ClientCardProps extends ClientRow {
  /** Undefined unless the list is selecting. */
  selected?: boolean;
  onToggle?: (id: string) => void;
}

export const ClientCard = memo(function ClientCard({
  id,
  name,
  address,
  owed,
  nextVisit,
  serviceName,
  serviceCount,
  unit,
  every,
  standing,
  selected,
  onToggle,
}: ClientCardProps) {
  const locale = useLocale();
  const selecting = selected !== undefined;
  const navigator = useNavigator();
  const today = useToday();
  const rhythm =
    unit && every ? howOften(locale, { unit, every }) : locale.t('counts.services', { count: serviceCount });
  const next = nextVisit && locale.t('clients.nextOn', { date: locale.nearDate(nextVisit, today) });
  const badge = (
    <View style={styles.standing}>
      {owed > 0 && <Amount testID="client-row-owed" value={owed} size={22} share={0.38} />}
      <StandingBadge standing={standing} />
    </View>
  );
  return (
    <LinkRow
      testID="client-row"
      leading={<Initials name={name} />}
      title={name}
      detail={[joined(serviceName, rhythm), joined(next, address)].filter(Boolean).join('\n')}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      endIcon={selected ? 'check-square' : 'square'}
      badge={!selecting && badge}
      onPress={() => (selecting ? onToggle?.(id) : navigator.navigate('Client', { id }))}
      style={[useCardStyle(), layout.spaced, styles.card]}
    />
  );
});

export const renderClient = ({ item }: { item: ClientRow }) => <ClientCard {...item} />;

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, gap: 10 },
  standing: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
});
