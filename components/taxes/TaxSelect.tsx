import { Select } from '@/components/sheets/Picker';
import { LinkRow } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import type { TaxRate } from '@/lib/rules/entities';
import { useSession } from '@/stores/session';
import { taxOptions } from './taxOptions';
import { editTaxRate } from './TaxRateSheet';

/** For any picker of tax rates. */
export const offerNewRate = (_: string, choose: (id: string) => void) => (
  <LinkRow
    icon="plus"
    title={useSession.getState().locale.t('taxes.new')}
    onPress={() => editTaxRate().then((rate) => rate && choose(rate.id))}
  />
);

interface TaxSelectProps {
  rates: readonly TaxRate[];
  value: string | null;
  onChange: (id: string | null) => void;
}

export function TaxSelect({ rates, value, onChange }: TaxSelectProps) {
  const locale = useLocale();
  return (
    <Select
      testID="client-tax"
      title={locale.t('columns.tax')}
      options={taxOptions(locale, rates)}
      value={value}
      onChange={onChange}
      extra={offerNewRate}
    />
  );
}
