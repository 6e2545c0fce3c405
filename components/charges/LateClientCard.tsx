import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { lateText } from '@/components/charges/rowText';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/Rows';
import { useNavigator } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import type { LateClient } from '@/lib/db/queries/clientRows';
import { remindedText } from '@/lib/i18n/messageText';
import { joined } from '@/lib/i18n/phrases';

export const LateClientCard = memo(function LateClientCard({
  id,
  name,
  count,
  total,
  since,
  remindedAt,
  onCollect,
}: LateClient & { onCollect?: (id: string) => unknown }) {
  const locale = useLocale();
  const { t } = locale;
  const navigator = useNavigator();
  const today = useToday();
  const debt = joined(t('counts.charges', { count }), lateText(locale, since, today));
  const detail = `${debt}\n${remindedText(locale, remindedAt, since, today)}`.trim();
  return (
    <Card testID="late-client" style={[layout.spaced, styles.card]}>
      <LinkRow
        title={name}
        detail={detail}
        badge={<Amount value={total} size={22} share={0.45} tone="overdue" />}
        onPress={() => navigator.navigate('Client', { id })}
      />
      {onCollect && (
        <View style={layout.spaced}>
          <Button
            // The list recycles rows. A press that began on one client must not end on another.
            key={id}
            compact
            kind="second"
            icon="check"
            label={t('clients.collectAll')}
            spokenLabel={`${t('clients.collectAll')}: ${name}`}
            onPress={() => onCollect(id)}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
});
