import { currencyName, type Locale } from '@/lib/i18n/locale';
import { joined } from '@/lib/i18n/phrases';
import { CURRENCIES } from '@/lib/rules/currencies';

/** The current one first. Made when the picker opens, because each name needs a formatter. */
export async function currencyChoice({ t, tag, currency }: Locale) {
  const { wordsForCurrency } = await import('@/lib/i18n/currencyWords');
  const options = [currency, ...CURRENCIES.filter((code) => code !== currency)].map((code) => {
    const { symbol, countries } = wordsForCurrency(code);
    return {
      value: code,
      label: code,
      detail: joined(currencyName(tag, code), symbol !== code && symbol),
      keywords: countries,
    };
  });
  return { title: t('settings.currency'), searchLabel: t('settings.findCurrency'), value: currency, options };
}

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;
