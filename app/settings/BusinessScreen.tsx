import { BUSINESS_FIELDS } from '@/components/receipts/BusinessDetails';
import { AutosavedField } from '@/components/ui/AutosavedField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { BUSINESS_RULES, updateProfile } from '@/lib/services/profile';
import { useSession } from '@/stores/session';

const FIELDS = [
  ...BUSINESS_FIELDS,
  { field: 'footer', label: 'business.footer', inputMode: 'text' },
  { field: 'howToPay', label: 'business.howToPay', inputMode: 'text' },
] as const;

export function BusinessScreen() {
  const { t } = useLocale();
  const profile = useSession((session) => session.profile);
  return (
    <Screen title={t('business.title')}>
      <Text variant="small">{t('business.hint')}</Text>
      {FIELDS.map(({ field, label, inputMode }) => (
        <AutosavedField
          key={field}
          testID={`business-${field}`}
          label={t(label)}
          inputMode={inputMode}
          multiline={field === 'footer' || field === 'howToPay'}
          placeholder={field === 'howToPay' ? t('business.howToPayExample') : undefined}
          stored={profile?.[field] ?? ''}
          rule={BUSINESS_RULES[field]}
          save={(app, text) => updateProfile(app, { [field]: text })}
        />
      ))}
    </Screen>
  );
}
