import type { Option } from '@/components/ui/Chips';
import type { Locale } from '@/lib/i18n/locale';
import type { TaxRate } from '@/lib/rules/entities';

export const taxMode = ({ t }: Locale, rate: TaxRate) => t(rate.inclusive ? 'taxes.included' : 'taxes.onTop');

export function taxOptions(locale: Locale, rates: readonly TaxRate[]): Option<string | null>[] {
  return [
    { value: null, label: locale.t('taxes.none') },
    ...rates.map((rate) => ({ value: rate.id, label: locale.taxLabel(rate), detail: taxMode(locale, rate) })),
  ];
}
