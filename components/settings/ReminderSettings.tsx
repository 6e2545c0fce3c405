import { openSettings } from 'expo-linking';
import { pick } from '@/components/sheets/Picker';
import { Banner } from '@/components/ui/Banner';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { timeOn } from '@/lib/rules/days';
import type { Profile } from '@/lib/rules/entities';
import { updateProfile } from '@/lib/services/profile';
import { attempt } from '@/stores/attempt';
import { offerReminders } from '@/stores/reminderSync';
import { useSession } from '@/stores/session';

export function PermissionBanner() {
  const { t } = useLocale();
  const permission = useSession((session) => session.reminderPermission);
  if (permission === 'undetermined')
    return <Banner icon="bell" text={t('settings.allowReminders')} onPress={() => attempt(offerReminders)} />;
  if (permission !== 'denied') return null;
  return (
    <Banner
      testID="permission-banner"
      icon="bell-off"
      text={t('settings.remindersOff')}
      onPress={() => attempt(openSettings, 'link')}
    />
  );
}

export function ReminderSettings({ profile }: { profile: Profile }) {
  const { t, time } = useLocale();
  const unavailable = useSession((session) => session.reminderPermission === 'unavailable');
  const settings = [
    {
      field: 'reminderHour',
      icon: 'clock',
      count: 24,
      labelOf: (hour: number) => time(timeOn('2001-01-15', hour)),
    },
    {
      field: 'reminderDaysBefore',
      icon: 'bell',
      count: 8,
      labelOf: (count: number) => t(count === 0 ? 'settings.onTheDay' : 'settings.daysBefore', { count }),
    },
  ] as const;
  return (
    <>
      <RowGroup>
        {settings.map(({ field, icon, count, labelOf }) => {
          const title = t(`settings.${field}`);
          const choice = () => ({
            title,
            value: profile[field],
            grid: field === 'reminderHour',
            options: Array.from({ length: count }, (_, value) => ({ value, label: labelOf(value) })),
          });
          const save = (value: number) => attempt((app) => updateProfile(app, { [field]: value }));
          return (
            <LinkRow
              key={field}
              icon={icon}
              title={title}
              detail={labelOf(profile[field])}
              onPress={() => pick(choice(), save)}
            />
          );
        })}
      </RowGroup>
      {unavailable && <Text variant="small">{t('settings.needsPhone')}</Text>}
    </>
  );
}
