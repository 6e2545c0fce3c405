import { Field } from '@/components/ui/Field';
import { Columns } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/lib/i18n/locale';
import { parseName } from '@/lib/rules/inputs';
import type { Tax } from '@/lib/rules/money';
import { standardTax } from '@/lib/rules/regions';
import { TEXT_LIMITS } from '@/lib/rules/text';
import { parsePercent } from '@/lib/rules/typedNumbers';

export interface TypedTax {
  name: string;
  percent: string;
  inclusive: boolean;
}

/** A saved rate as it would be typed, or else the usual one where the phone is. */
export function typedTax({ number, region }: Locale, saved?: Tax): TypedTax {
  const tax = saved ?? standardTax(region);
  return {
    name: tax?.name ?? '',
    percent: tax ? number(tax.percent) : '',
    inclusive: saved?.inclusive ?? false,
  };
}

export const taxRules = (typed: TypedTax) => ({
  name: () => parseName(typed.name, TEXT_LIMITS.label),
  percent: () => parsePercent(typed.percent),
  inclusive: () => typed.inclusive,
});

interface TaxFieldsProps {
  typed: TypedTax;
  errors: { name?: string; percent?: string };
  onChange: (typed: TypedTax) => void;
}

export function TaxFields({ typed, errors, onChange }: TaxFieldsProps) {
  const { t } = useLocale();
  return (
    <>
      <Columns>
        <Field
          label={t('columns.taxName')}
          placeholder={t('taxes.example')}
          value={typed.name}
          onChangeText={(name) => onChange({ ...typed, name })}
          error={errors.name}
        />
        <Field
          label={t('taxes.percent')}
          placeholder="%"
          inputMode="decimal"
          value={typed.percent}
          onChangeText={(percent) => onChange({ ...typed, percent })}
          error={errors.percent}
        />
      </Columns>
      <SwitchRow
        label={t('taxes.inclusive')}
        value={typed.inclusive}
        onChange={(inclusive) => onChange({ ...typed, inclusive })}
      />
    </>
  );
}
