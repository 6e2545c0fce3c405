import { useState } from 'react';
import { MethodSelect } from '@/components/payments/MethodSelect';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Layout';
import { Caption, SwitchRow } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import { FormField } from './FormField';
import type { ClientForm } from './useClientForm';

export function ContactFields({ state }: { state: ClientForm }) {
  const { t, refusal } = useLocale();
  const { values, choose, reading } = state;
  const [showsMore, setShowsMore] = useState(values.method + values.taxNumber + values.notes !== '');
  return (
    <>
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
              state={state}
              name="taxNumber"
              label={t('business.taxNumber')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Columns>
          <FormField state={state} name="notes" label={t('form.notes')} multiline />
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
