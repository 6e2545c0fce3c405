import { getLocales } from 'expo-localization';
import type { LocaleChoice } from '@/lib/i18n/locale';
import { CURRENCIES } from '@/lib/rules/currencies';
import { LANGUAGES } from '@/lib/rules/entities';
import { usualCurrency } from '@/lib/rules/regions';

export function deviceRegion(): string | null {
  const { regionCode } = getLocales()[0];
  // Anything else would make every formatter throw.
  return /^(?:[A-Z]{2}|\d{3})$/.test(regionCode ?? '') ? regionCode : null;
}

export function deviceLocale(): LocaleChoice {
  const locales = getLocales();
  const region = deviceRegion();
  const [language = 'en'] = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  return {
    language,
    region,
    currency: CURRENCIES.find((code) => code === locales[0].currencyCode) ?? usualCurrency(region),
  };
}
