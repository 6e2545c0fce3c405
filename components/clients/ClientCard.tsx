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
import type { ClientRow } from '@/lib/db/queries/clientRows';
import { joined } from '@/lib/i18n/phrases';
import { initialsOf } from '@/lib/rules/text';

const TONES = { overdue: 'overdue', upToDate: 'collected', inactive: 'muted' } as const;

export function StandingBadge({ standing }: Pick<ClientRow, 'standing'>) {
  return <Badge tone={TONES[standing]} label={useLocale().t(`standing.${standing}`)} />;
}

const ClientCard = memo(function ClientCard({ id, name, serviceName, frequency, standing }: ClientRow) {
  const { t } = useLocale();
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
      detail={joined(serviceName, t(`frequency.${frequency}`))}
      badge={<StandingBadge standing={standing} />}
      onPress={() => navigator.navigate('Client', { id })}
      style={[useCardStyle(), layout.spaced, styles.card]}
    />
  );
});

export const renderClient = ({ item }: { item: ClientRow }) => <ClientCard {...item} />;

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, gap: 10 },
  initials: { width: 40, height: 40, borderRadius: 20 },
});
