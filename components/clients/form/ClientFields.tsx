import { ServiceSelect } from '@/components/services/ServiceSelect';
import { TaxSelect } from '@/components/taxes/TaxSelect';
import { Columns } from '@/components/ui/Layout';
import { Caption, SwitchRow } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import type { ClientFormData } from '@/lib/services/reads/clients';
import { FormField } from './FormField';
import { SavePreview } from './SavePreview';
import { ScheduleFields } from './ScheduleFields';
import type { ClientForm } from './useClientForm';

export function ClientFields({ state, data }: { state: ClientForm; data: ClientFormData }) {
  const { t, money } = useLocale();
  const { values, choose } = state;
  return (
    <>
      <FormField
        state={state}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ServiceSelect types={data.serviceTypes} value={values.serviceTypeId} onChange={state.chooseService} />
      <Columns>
        <FormField
          state={state}
          name="amount"
          label={t('money.amount')}
          placeholder={money(0)}
          inputMode="decimal"
        />
        <TaxSelect
          rates={data.taxRates}
          value={values.taxRateId}
          onChange={(taxRateId) => choose({ taxRateId })}
        />
      </Columns>
      <ScheduleFields state={state} />
      <SavePreview state={state} tax={data.taxRates.find((rate) => rate.id === values.taxRateId) ?? null} />
      <Caption text={t('form.contact')} />
      <FormField state={state} name="phone" label={t('form.phone')} inputMode="tel" />
      <FormField
        state={state}
        name="email"
        label={t('form.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField state={state} name="address" label={t('form.address')} />
      <SwitchRow
        testID="client-active"
        label={t('form.active')}
        value={values.active}
        onChange={(active) => choose({ active })}
      />
    </>
  );
}
