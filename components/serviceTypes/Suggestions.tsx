import { View } from 'react-native';
import { Chip } from '@/components/ui/Chips';
import { layout } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import { shieldTap } from '@/lib/feedback/tapShield';
import type { ServiceType } from '@/lib/rules/entities';
import { duplicateKey } from '@/lib/rules/text';
import { saveServiceType } from '@/lib/services/serviceTypes';
import { attempt } from '@/stores/attempt';

const TRADES = [
  'gardening',
  'landscaping',
  'cleaning',
  'caregiving',
  'childcare',
  'training',
  'tutoring',
  'delivery',
] as const;

export function Suggestions({ existing }: { existing: readonly ServiceType[] }) {
  const { t } = useLocale();
  const taken = new Set(existing.map((type) => duplicateKey(type.name)));
  const names = TRADES.map((trade) => t(`trades.${trade}`)).filter((name) => !taken.has(duplicateKey(name)));
  if (names.length === 0) return null;
  return (
    <>
      <Caption text={t('services.suggestions')} />
      <View style={layout.wrap}>
        {names.map((name) => (
          <Chip
            key={name}
            icon="plus"
            label={name}
            aria-label={t('services.addNamed', { name })}
            onPress={(tap) => {
              shieldTap(tap);
              void attempt((app) =>
                saveServiceType(app, null, { name, usualAmount: null, usualRhythm: null }),
              );
            }}
          />
        ))}
      </View>
    </>
  );
}
