import { useState } from 'react';
import { currencyChoice, LANGUAGE_OPTIONS } from '@/components/settings/choices';
import { pick } from '@/components/sheets/Picker';
import { useShortForm } from '@/hooks/useShortForm';
import { TaxFields, taxRules, typedTax } from '@/components/taxes/TaxFields';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Field, FieldButton, Labelled } from '@/components/ui/Field';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { restoreFromFile } from '@/flows/restoring';
import { useLocale } from '@/hooks/useLocale';
import { currencyName, type LocaleChoice, localeFor } from '@/lib/i18n/locale';
import { parseLine } from '@/lib/rules/inputs';
import type { Tax } from '@/lib/rules/money';
import { standardTax } from '@/lib/rules/regions';
import { TEXT_LIMITS } from '@/lib/rules/text';
import { completeOnboarding } from '@/lib/services/profile';
import { useSession } from '@/stores/session';

export function OnboardingScreen() {
  const locale = useLocale();
  const { t, language, currency } = locale;
  const [name, setName] = useState('');
  // Many sole traders charge no tax, and a tax that nobody chose would make every total wrong.
  const [taxed, setTaxed] = useState(false);
  const [typed, setTyped] = useState(() => typedTax(locale));
  const regional = standardTax(locale.region);
  const adopt = (choice: Partial<LocaleChoice>) =>
    useSession.setState({ locale: localeFor({ ...locale, ...choice }) });

  const { errors, submit } = useShortForm<Partial<Tax> & { business: string }>({
    business: () => parseLine(name, TEXT_LIMITS.name),
    ...(taxed && taxRules(typed)),
  });
  const finish = submit((app, { business, ...tax }) =>
    completeOnboarding(app, { name: business, language, currency, tax: taxed ? (tax as Tax) : null }),
  );

  return (
    <Frame footer={<Button testID="onboarding-finish" label={t('onboarding.finish')} onPress={finish} />}>
      <PageTitle caption={t('onboarding.caption')} title={t('onboarding.title')} />
      <Block>
        <Text>{t('onboarding.pitch')}</Text>
        <Text variant="small">{t('onboarding.privacy')}</Text>
      </Block>
      <Labelled label={t('settings.language')}>
        <Chips
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(next) => adopt({ language: next })}
        />
      </Labelled>
      <Field
        label={t('settings.businessName')}
        aside={t('common.optional')}
        value={name}
        onChangeText={setName}
        error={errors.business}
      />
      <Labelled label={t('settings.currency')}>
        <FieldButton
          label={t('settings.currency')}
          text={`${currency} · ${currencyName(locale.tag, currency)}`}
          icon="chevron-down"
          onPress={async () => pick(await currencyChoice(locale), (next) => adopt({ currency: next }))}
        />
      </Labelled>
      <Labelled label={t('settings.defaultTax')}>
        <Chips
          label={t('settings.defaultTax')}
          options={[
            { value: false, label: t('taxes.none') },
            {
              value: true,
              label: regional && !taxed ? locale.taxLabel(regional) : t('onboarding.chargeTax'),
            },
          ]}
          value={taxed}
          onChange={setTaxed}
        />
      </Labelled>
      {taxed && <TaxFields typed={typed} errors={errors} onChange={setTyped} />}
      <Button
        testID="onboarding-restore"
        kind="quiet"
        icon="download"
        label={t('data.restore')}
        onPress={restoreFromFile}
      />
    </Frame>
  );
}
