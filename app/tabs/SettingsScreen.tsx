import { BusinessSettings } from '@/components/settings/BusinessSettings';
import { LANGUAGE_OPTIONS } from '@/components/settings/choices';
import { PermissionBanner, ReminderSettings } from '@/components/settings/ReminderSettings';
import { restorePurchases } from '@/flows/restoringPurchases';
import { pick } from '@/components/sheets/Picker';
import { Caption, LinkRow, RowGroup } from '@/components/ui/Rows';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { FREE_CLIENT_LIMIT } from '@/lib/rules/premium';
import { updateProfile } from '@/lib/services/profile';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

export function SettingsScreen() {
  const { t, language: current } = useLocale();
  const navigator = useNavigator();
  const profile = useSession((session) => session.profile);
  const premium = useSession((session) => session.premium);
  if (!profile) return null;

  const chooseLanguage = () =>
    pick({ title: t('settings.language'), options: LANGUAGE_OPTIONS, value: current }, (language) =>
      attempt((app) => updateProfile(app, { language })),
    );
  return (
    <Frame aboveTabs>
      <PageTitle caption={t('settings.caption')} title={t('tabs.settings')} />
      <PermissionBanner />
      <BusinessSettings profile={profile} />
      <Caption text={t('settings.app')} />
      <RowGroup>
        <LinkRow
          testID="settings-data"
          icon="archive"
          title={t('data.title')}
          detail={t('settings.dataHint')}
          onPress={() => navigator.navigate('YourData')}
        />
        <LinkRow
          icon="globe"
          title={t('settings.language')}
          detail={LANGUAGE_OPTIONS.find(({ value }) => value === current)?.label}
          onPress={chooseLanguage}
        />
      </RowGroup>
      <Caption text={t('settings.reminders')} />
      <ReminderSettings profile={profile} />
      <Caption text={t('settings.plan')} />
      <RowGroup>
        <LinkRow
          icon="star"
          title={t('paywall.title')}
          detail={premium ? t('paywall.active') : t('paywall.free', { max: FREE_CLIENT_LIMIT })}
          onPress={() => navigator.navigate('Paywall')}
        />
        <LinkRow
          icon="refresh-cw"
          title={t('paywall.restore')}
          endIcon={null}
          onPress={() => attempt(restorePurchases)}
        />
      </RowGroup>
    </Frame>
  );
}
