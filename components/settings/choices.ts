import { currencyName, type Locale } from '@/lib/i18n/locale';
import { CURRENCIES } from '@/lib/rules/currencies';

/** The current one first. Made when the picker opens, because each name needs a formatter. */
export function currencyChoice({ t, tag, currency }: Locale) {
  const codes = [currency, ...CURRENCIES.filter((code) => code !== currency)];
  return {
    title: t('settings.currency'),
    value: currency,
    options: codes.map((code) => ({ value: code, label: code, detail: currencyName(tag, code) })),
  };
}

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;
