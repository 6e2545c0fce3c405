import { ReplaceSheet } from '@/components/sheets/ReplaceSheet';
import { SheetBody } from '@/components/sheets/SheetBody';
import { saveAfterReview } from '@/components/terms/ChangesSheet';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/useLocale';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { ask, type Close, confirm, showSheet } from '@/lib/feedback/sheets';
import type { TaxRate } from '@/lib/rules/entities';
import { sameTax, type Tax } from '@/lib/rules/money';
import type { App } from '@/lib/services/app';
import {
  countTaxRateUsers,
  deleteTaxRateEdit,
  listTaxRates,
  saveTaxRate,
  taxRateEdit,
} from '@/lib/services/taxRates';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';
import { reviewTax, TaxFields, typedTax } from './TaxFields';
import { taxOptions } from './taxOptions';

async function removeRate(app: App, rate: TaxRate): Promise<boolean | undefined> {
  const { locale, profile } = useSession.getState();
  const { t } = locale;
  const name = locale.taxLabel(rate);
  const count = await countTaxRateUsers(app, rate.id);
  if (count === 0 && profile?.defaultTaxId !== rate.id) {
    const sure = await confirm({
      title: t('common.deleteNamed', { name }),
      label: t('common.delete'),
      destructive: true,
    });
    if (sure) await saveAfterReview(app, deleteTaxRateEdit(rate.id, null));
    return sure;
  }
  const others = (await listTaxRates(app)).filter(({ id }) => id !== rate.id);
  return showSheet<boolean>((close) => (
    <ReplaceSheet
      name={name}
      message={count > 0 ? t('taxes.inUse', { count }) : t('taxes.isDefault')}
      label={t('taxes.replaceWith')}
      options={taxOptions(locale, others)}
      remove={(current, replacementId) => saveAfterReview(current, deleteTaxRateEdit(rate.id, replacementId))}
      close={close}
    />
  ));
}

function TaxRateSheet({ saved, close }: { saved?: TaxRate; close: Close<TaxRate> }) {
  const locale = useLocale();
  const { t } = locale;
  const form = useReviewedForm(typedTax(locale, saved), reviewTax);

  async function save(app: App, tax: Tax) {
    const count = saved && !sameTax(saved, tax) ? await countTaxRateUsers(app, saved.id) : 0;
    const answer =
      count === 0
        ? 'keep'
        : await ask({
            title: t('taxes.applyTitle'),
            message: t('taxes.applyHint', { count }),
            answers: [
              { value: 'apply', label: t('taxes.apply') },
              { value: 'keep', label: t('taxes.onlyNewCharges') },
            ],
          });
    if (answer === 'keep') close(await saveTaxRate(app, saved?.id ?? null, tax));
    if (answer === 'apply' && saved && (await saveAfterReview(app, taxRateEdit(saved.id, tax))))
      close({ ...saved, ...tax });
  }

  return (
    <SheetBody title={t(saved ? 'taxes.edit' : 'taxes.new')} onCancel={close}>
      <TaxFields form={form} />
      <Button testID="tax-save" label={t('common.save')} onPress={form.submit(save)} />
      {saved && (
        <Button
          kind="second"
          icon="trash-2"
          label={t('common.delete')}
          onPress={() => attempt(async (app) => (await removeRate(app, saved)) && close())}
        />
      )}
    </SheetBody>
  );
}

export const editTaxRate = (saved?: TaxRate) =>
  showSheet<TaxRate>((close) => <TaxRateSheet saved={saved} close={close} />, { holdsTyping: true });
