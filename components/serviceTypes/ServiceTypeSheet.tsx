import { useState } from 'react';
import { SheetBody } from '@/components/sheets/SheetBody';
import { saveAfterReview } from '@/components/terms/ChangesSheet';
import { FrequencyChips } from '@/components/terms/RhythmFields';
import { askForRhythm } from '@/components/terms/RhythmSheet';
import { Button } from '@/components/ui/Button';
import { FieldButton } from '@/components/ui/Field';
import { useLocale } from '@/hooks/useLocale';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { notices } from '@/lib/feedback/notices';
import { ask, type Close, confirm, showSheet } from '@/lib/feedback/sheets';
import { rhythmText } from '@/lib/i18n/termsText';
import type { ServiceType } from '@/lib/rules/entities';
import { parseName } from '@/lib/rules/inputs';
import { reviewed } from '@/lib/rules/review';
import { frequencyOf, RHYTHMS } from '@/lib/rules/scheduling/rhythm';
import { duplicateKey, TEXT_LIMITS } from '@/lib/rules/text';
import { parseAmount } from '@/lib/rules/typedNumbers';
import type { App } from '@/lib/services/app';
import {
  deleteServiceType,
  reviewServiceType,
  saveServiceType,
  type ServiceTypeInput,
  usualAmountEdit,
} from '@/lib/services/serviceTypes';
import { FormField } from '../ui/FormField';

interface EditRequest {
  saved?: ServiceType;
  name?: string;
  /** Offered when the name exists. Without it, as in a picker, the offer is to use that type. */
  onOpenExisting?: (type: ServiceType) => void;
}

function ServiceTypeSheet({
  saved,
  name: typedName = '',
  onOpenExisting,
  close,
}: EditRequest & { close: Close<ServiceType> }) {
  const locale = useLocale();
  const { t, decimals, typedAmount, money, currency } = locale;
  const form = useReviewedForm(
    {
      name: saved?.name ?? typedName,
      usualAmount: saved?.usualAmount ? typedAmount(saved.usualAmount) : '',
      usualRhythm: saved?.usualRhythm ?? null,
    },
    (typed) =>
      reviewed(typed, {
        name: (name) => parseName(name, TEXT_LIMITS.label),
        usualAmount: (text) => (text.trim() === '' ? null : parseAmount(text, decimals)),
        usualRhythm: (rhythm) => rhythm,
      }),
  );
  const { value: rhythm, onChange: setRhythm } = form.bind('usualRhythm');
  const [clash, setClash] = useState<ServiceType | null>(null);
  const existing = clash && duplicateKey(clash.name) === duplicateKey(form.typed.name) ? clash : null;

  async function merge(app: App, from: ServiceType, into: ServiceType) {
    const names = { from: from.name, into: into.name };
    if (
      !(await confirm({
        title: t('services.mergeTitle', names),
        message: t('services.mergeHint', names),
        label: t('services.merge'),
      }))
    )
      return;
    await deleteServiceType(app, from.id, into.id);
    notices.done(t('services.merged', names));
    close(into);
  }

  async function save(app: App, input: ServiceTypeInput) {
    const id = saved?.id ?? null;
    const { namesake, onOldAmount } = await reviewServiceType(app, id, input);
    if (namesake && saved) return merge(app, saved, namesake);
    // In a picker, a name alone loses nothing by being the type that exists.
    const isOnlyName = input.usualAmount === null && input.usualRhythm === null;
    if (namesake) return onOpenExisting || !isOnlyName ? setClash(namesake) : close(namesake);
    const answer =
      onOldAmount.length === 0
        ? 'keep'
        : await ask({
            title: t('services.applyTitle', { amount: money(input.usualAmount ?? 0) }),
            message: t('services.applyHint', {
              count: onOldAmount.length,
              amount: money(saved?.usualAmount ?? 0),
              names: onOldAmount.map((client) => client.name).join(', '),
            }),
            answers: [
              { value: 'apply', label: t('services.apply', { count: onOldAmount.length }) },
              { value: 'keep', label: t('services.onlyNewClients') },
            ],
          });
    if (answer === 'keep') close(await saveServiceType(app, id, input));
    if (answer === 'apply' && saved && (await saveAfterReview(app, usualAmountEdit(saved.id, input))))
      close(saved);
  }

  async function openMore() {
    const timing = await askForRhythm({ initial: { rhythm: rhythm ?? RHYTHMS.weekly, due: 0 } });
    if (timing) setRhythm(timing.rhythm);
  }

  return (
    <SheetBody title={t(saved ? 'services.edit' : 'services.new')} onCancel={close}>
      <FormField
        testID="service-name"
        label={t('form.name')}
        form={form}
        name="name"
        error={existing ? t('refusals.serviceExists', { name: existing.name }) : undefined}
      />
      {existing && (
        <Button
          compact
          kind="second"
          label={t(onOpenExisting ? 'services.open' : 'services.useExisting', { name: existing.name })}
          onPress={() => {
            close(existing);
            onOpenExisting?.(existing);
          }}
        />
      )}
      <FormField
        form={form}
        name="usualAmount"
        label={t('services.usualAmount')}
        aside={form.input?.usualAmount ? money(form.input.usualAmount) : currency}
        inputMode="decimal"
      />
      <FrequencyChips
        label={t('services.usualFrequency')}
        rhythm={rhythm}
        onFrequency={(frequency) => setRhythm(RHYTHMS[frequency])}
        onNone={() => setRhythm(null)}
        onMore={openMore}
      />
      {rhythm && (!frequencyOf(rhythm) || rhythm.days.length > 0) && (
        <FieldButton
          label={t('rhythm.title')}
          text={rhythmText(locale, rhythm)}
          icon="edit-2"
          onPress={openMore}
        />
      )}
      <Button testID="service-save" label={t('common.save')} onPress={form.submit(save)} />
    </SheetBody>
  );
}

/** Resolves with the type that now has the typed name, which may be one that already existed. */
export const editServiceType = (request: EditRequest = {}) =>
  showSheet<ServiceType>((close) => <ServiceTypeSheet {...request} close={close} />, { holdsTyping: true });
