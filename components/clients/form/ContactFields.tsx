import { useState } from 'react';
import { MethodSelect } from '@/components/payments/MethodSelect';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Columns } from '@/components/ui/Layout';
import { Caption, SwitchRow } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import type { ClientForm } from './useClientForm';

export function ContactFields({ state }: { state: ClientForm }) {
  const { t, refusal } = useLocale();
  const { form, values, choose, reading } = state;
  const [showsMore, setShowsMore] = useState(values.method + values.taxNumber + values.notes !== '');
  return (
    <>
      <Caption text={t('form.contact')} />
      <FormField form={form} name="phone" testID="client-phone" label={t('form.phone')} inputMode="tel" />
      <FormField
        form={form}
        name="email"
        testID="client-email"
        label={t('form.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField form={form} name="address" testID="client-address" label={t('form.address')} />
      {showsMore ? (
        <>
          <Columns>
            <MethodSelect
              label={t('form.method')}
              value={values.method}
              onChange={(method) => choose({ method })}
              error={reading.problems.method && refusal(reading.problems.method)}
            />
            <FormField
              form={form}
              name="taxNumber"
              testID="client-taxNumber"
              label={t('business.taxNumber')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Columns>
          <FormField form={form} name="notes" testID="client-notes" label={t('form.notes')} multiline />
        </>
      ) : (
        <Button
          testID="client-more"
          kind="quiet"
          icon="chevron-down"
          label={t('form.more')}
          onPress={() => setShowsMore(true)}
        />
      )}
      <SwitchRow
        testID="client-active"
        label={t('form.active')}
        value={values.active}
        onChange={(active) => choose({ active })}
      />
    </>
  );
}
