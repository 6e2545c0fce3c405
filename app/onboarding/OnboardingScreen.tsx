import { currencyChoice, LANGUAGE_OPTIONS } from '@/components/settings/choices';
import { pick } from '@/components/sheets/Picker';
import { reviewTax, TaxFields, typedTax } from '@/components/taxes/TaxFields';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { FieldButton, Labelled } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { restoreFromFile } from '@/flows/restoring';
import { useLocale } from '@/hooks/useLocale';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { currencyName, type LocaleChoice, localeFor } from '@/lib/i18n/locale';
import { parseLine } from '@/lib/rules/inputs';
import { standardTax } from '@/lib/rules/regions';
import { reviewed } from '@/lib/rules/review';
import { TEXT_LIMITS } from '@/lib/rules/text';
import { completeOnboarding } from '@/lib/services/profile';
import { useSession } from '@/stores/session';

export function OnboardingScreen() {
  const locale = useLocale();
  const { t, language, currency } = locale;
  const regional = standardTax(locale.region);
  const adopt = (choice: Partial<LocaleChoice>) =>
    useSession.setState({ locale: localeFor({ ...locale, ...choice }) });

  // Many sole traders charge no tax, and a tax that nobody chose would make every total wrong.
  const form = useReviewedForm({ business: '', taxed: false, ...typedTax(locale) }, (typed) => {
    const own = reviewed(typed, { business: (name) => parseLine(name, TEXT_LIMITS.name) });
    const tax = typed.taxed ? reviewTax(typed) : null;
    return {
      input: { name: own.input.business, tax: tax?.input ?? null },
      problems: { ...own.problems, ...tax?.problems },
    };
  });
  const { taxed } = form.typed;
  const finish = form.submit((app, input) => completeOnboarding(app, { ...input, language, currency }));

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
      <FormField
        form={form}
        name="business"
        label={t('settings.businessName')}
        aside={t('common.optional')}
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
          {...form.bind('taxed')}
        />
      </Labelled>
      {taxed && <TaxFields form={form} />}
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
