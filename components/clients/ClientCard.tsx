import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { useCardStyle } from '@/components/ui/Card';
import { layout } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useNavigator } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { joined } from '@/lib/i18n/phrases';
import { howOften } from '@/lib/i18n/termsText';
import { initialsOf } from '@/lib/rules/text';
import type { ClientRow } from '@/lib/services/reads/clients';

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
  const initials = (
    <View aria-hidden style={[layout.center, styles.initials, { backgroundColor: useColors().well }]}>
      <Text variant="strong" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
  return (
    <LinkRow
      testID="client-row"
      leading={initials}
      title={name}
      detail={joined(
        serviceName,
        unit && every
          ? howOften(locale, { unit, every })
          : locale.t('counts.services', { count: serviceCount }),
      )}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      endIcon={selected ? 'check-square' : 'square'}
      badge={!selecting && <StandingBadge standing={standing} />}
      onPress={() => (selecting ? onToggle?.(id) : navigator.navigate('Client', { id }))}
      style={[useCardStyle(), layout.spaced, styles.card]}
    />
  );
});

export const renderClient = ({ item }: { item: ClientRow }) => <ClientCard {...item} />;

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, gap: 10 },
  initials: { width: 40, height: 40, borderRadius: 20 },
});
