import { Columns } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import type { Form } from '@/hooks/useReviewedForm';
import type { Locale } from '@/lib/i18n/locale';
import { parseName } from '@/lib/rules/inputs';
import type { Tax } from '@/lib/rules/money';
import { standardTax } from '@/lib/rules/regions';
import { asItIs, reviewed, type Review } from '@/lib/rules/review';
import { TEXT_LIMITS } from '@/lib/rules/text';
import { parsePercent } from '@/lib/rules/typedNumbers';
import { FormField } from '../ui/FormField';

interface TypedTax {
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

export const reviewTax = (typed: TypedTax): Review<Tax> =>
  reviewed(typed, {
    name: (name) => parseName(name, TEXT_LIMITS.label),
    percent: parsePercent,
    inclusive: asItIs,
  });

export function TaxFields<Typed extends TypedTax>({ form }: { form: Form<Typed> }) {
  const { t } = useLocale();
  return (
    <>
      <Columns>
        <FormField form={form} name="name" label={t('columns.taxName')} placeholder={t('taxes.example')} />
        <FormField
          form={form}
          name="percent"
          label={t('taxes.percent')}
          placeholder="%"
          inputMode="decimal"
        />
      </Columns>
      <SwitchRow label={t('taxes.inclusive')} {...form.bind('inclusive')} />
    </>
  );
}
