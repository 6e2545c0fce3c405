import { Image, StyleSheet } from 'react-native';
import { pick } from '@/components/sheets/Picker';
import { taxOptions } from '@/components/taxes/taxOptions';
import { AutosavedField } from '@/components/ui/AutosavedField';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { RADIUS, SIZE } from '@/constants/theme';
import { useNavigator } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { pickLogo } from '@/lib/device/logoPicker';
import { confirm } from '@/lib/feedback/sheets';
import type { Profile } from '@/lib/rules/entities';
import {
  BUSINESS_RULES,
  changeCurrency,
  checkCurrency,
  readLogo,
  saveLogo,
  updateProfile,
} from '@/lib/services/profile';
import { listTaxRates } from '@/lib/services/taxRates';
import { attempt } from '@/stores/attempt';
import { offerNewRate } from '../taxes/TaxSelect';
import { filled } from '../ui/looks';
import { currencyChoice } from './choices';

export function BusinessSettings({ profile }: { profile: Profile }) {
  const locale = useLocale();
  const { t } = locale;
  const colors = useColors();
  const navigator = useNavigator();
  const logo = useRead(readLogo);
  const taxes = taxOptions(locale, useRead(listTaxRates) ?? []);

  const chooseLogo = () =>
    attempt(async (app) => {
      const picked = await pickLogo();
      if (picked) await saveLogo(app, picked);
    }, 'logo');

  async function relabel(to: string) {
    if (to === profile.currency || !(await attempt((app) => checkCurrency(app, to), 'read'))) return;
    const codes = { from: profile.currency, to };
    if (
      await confirm({
        title: t('settings.currencyTitle', codes),
        message: t('settings.currencyHint', codes),
        label: t('settings.currencyChange'),
      })
    ) {
      await attempt((app) => changeCurrency(app, to));
    }
  }

  return (
    <>
      <AutosavedField
        label={t('settings.businessName')}
        stored={profile.name}
        rule={BUSINESS_RULES.name}
        save={(app, name) => updateProfile(app, { name })}
      />
      <RowGroup>
        <LinkRow
          icon={logo ? undefined : 'image'}
          leading={
            logo && (
              <Image
                testID="logo"
                aria-hidden
                source={{ uri: logo }}
                resizeMode="contain"
                style={[styles.logo, filled(colors.paper)]}
              />
            )
          }
          title={t(logo ? 'settings.changeLogo' : 'settings.addLogo')}
          detail={t('settings.logoHint')}
          onPress={chooseLogo}
        />
        {!!logo && (
          <LinkRow
            icon="trash-2"
            title={t('settings.removeLogo')}
            endIcon={null}
            onPress={() => attempt((app) => saveLogo(app, null))}
          />
        )}
        <LinkRow
          testID="settings-business"
          icon="briefcase"
          title={t('business.title')}
          detail={t('settings.logoHint')}
          onPress={() => navigator.navigate('Business')}
        />
        <LinkRow
          testID="settings-receipts"
          icon="file-text"
          title={t('receipts.title')}
          onPress={() => navigator.navigate('Receipts')}
        />
        <LinkRow
          icon="dollar-sign"
          title={t('settings.currency')}
          detail={profile.currency}
          onPress={async () => pick(await currencyChoice(locale), relabel)}
        />
        <LinkRow
          icon="check-square"
          title={t('settings.defaultTax')}
          detail={taxes.find((option) => option.value === profile.defaultTaxId)?.label}
          onPress={() =>
            pick(
              {
                title: t('settings.defaultTax'),
                options: taxes,
                value: profile.defaultTaxId,
                extra: offerNewRate,
              },
              (defaultTaxId) => attempt((app) => updateProfile(app, { defaultTaxId })),
            )
          }
        />
        <LinkRow icon="percent" title={t('taxes.title')} onPress={() => navigator.navigate('TaxRates')} />
        <LinkRow
          testID="settings-service-types"
          icon="tag"
          title={t('services.title')}
          onPress={() => navigator.navigate('ServiceTypes')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  logo: { width: SIZE.well, height: SIZE.well, borderRadius: RADIUS.well },
});
