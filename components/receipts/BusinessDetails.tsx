import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { useNavigator, usePremiumGate } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import type { BusinessDetails } from '@/lib/rules/entities';
import { found } from '@/lib/rules/refusal';
import { reviewed } from '@/lib/rules/review';
import { BUSINESS_RULES, saveBusinessDetails } from '@/lib/services/profile';
import { needsBusinessDetails } from '@/lib/services/receipts';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';
import { FormField } from '../ui/FormField';

export const BUSINESS_FIELDS = [
  { field: 'name', label: 'settings.businessName', inputMode: 'text' },
  { field: 'taxNumber', label: 'business.taxNumber', inputMode: 'text' },
  { field: 'address', label: 'form.address', inputMode: 'text' },
  { field: 'phone', label: 'form.phone', inputMode: 'tel' },
] as const;

function DetailsSheet({ saved, close }: { saved: BusinessDetails; close: Close<boolean> }) {
  const { t } = useLocale();
  const { howToPay: _, ...rules } = BUSINESS_RULES;
  const form = useReviewedForm(saved, (typed) => reviewed(typed, rules));
  return (
    <SheetBody title={t('business.title')} message={t('business.beforeFirst')} onCancel={close}>
      {BUSINESS_FIELDS.filter(({ field }) => saved[field] === '').map(({ field, label, inputMode }) => (
        <FormField
          key={field}
          label={t(label)}
          aside={t('common.optional')}
          inputMode={inputMode}
          form={form}
          name={field}
        />
      ))}
      <Button
        testID="confirm"
        label={t('common.continue')}
        onPress={form.submit((app, details) => saveBusinessDetails(app, details).then(() => close(true)))}
      />
    </SheetBody>
  );
}

/** Gives a function that opens a payment's receipt, or the Paywall. Before the first, it asks for what is missing. */
export function useOpenReceipt() {
  const navigator = useNavigator();
  const gate = usePremiumGate();
  return (paymentId: string) =>
    gate(() =>
      attempt(async (app) => {
        const saved = found(useSession.getState().profile);
        const ask = () =>
          showSheet<boolean>((close) => <DetailsSheet saved={saved} close={close} />, { holdsTyping: true });
        if (!(await needsBusinessDetails(app)) || (await ask())) navigator.navigate('Receipt', { paymentId });
      }, 'read'),
    );
}
