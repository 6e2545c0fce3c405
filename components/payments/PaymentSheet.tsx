import type { ReactNode } from 'react';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Columns } from '@/components/ui/Layout';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { parseLabel } from '@/lib/rules/clientInput';
import { parseNote, parsePaidDay } from '@/lib/rules/inputs';
import { MAX_PAYMENT } from '@/lib/rules/money';
import { reviewed } from '@/lib/rules/review';
import { parseAmount } from '@/lib/rules/typedNumbers';
import type { App } from '@/lib/services/app';
import type { PaymentInput } from '@/lib/services/payments';
import { AmountField, FormField } from '../ui/FormField';
import { MethodSelect } from './MethodSelect';

interface PaymentRequest {
  title: string;
  message?: string;
  dayLabel?: string;
  initial: Partial<PaymentInput>;
  withoutNote?: boolean;
  /** Shows what was understood, before Save. */
  preview?: (input: PaymentInput) => ReactNode;
  /** The sheet stays open if this gives null. */
  save: (app: App, input: PaymentInput) => Promise<unknown>;
}

function PaymentSheet({
  title,
  message,
  dayLabel,
  initial,
  withoutNote,
  preview,
  save,
  close,
}: PaymentRequest & { close: Close<void> }) {
  const { t, decimals, typedAmount } = useLocale();
  const today = useToday();
  const form = useReviewedForm(
    {
      day: today,
      method: '',
      note: '',
      ...initial,
      amount: initial.amount ? typedAmount(initial.amount) : '',
    },
    (typed) =>
      reviewed(typed, {
        amount: (text) => parseAmount(text, decimals, MAX_PAYMENT),
        day: (day) => (day === initial.day ? day : parsePaidDay(day, today)),
        method: parseLabel,
        note: parseNote,
      }),
  );
  return (
    <SheetBody title={title} message={message} onCancel={close}>
      <Columns>
        <AmountField form={form} name="amount" testID="payment-amount" />
        <DateField label={dayLabel ?? t('columns.datePaid')} {...form.bind('day')} max={today} />
      </Columns>
      <Columns>
        <MethodSelect {...form.bind('method')} />
        {!withoutNote && (
          <FormField form={form} name="note" testID="payment-note" label={t('payments.note')} />
        )}
      </Columns>
      {form.input && preview?.(form.input)}
      <Button
        testID="payment-save"
        label={t('common.save')}
        onPress={form.submit(async (app, input) => (await save(app, input)) !== null && close())}
      />
    </SheetBody>
  );
}

/** An amount, a day, a method and a note: the shape of every payment and refund. */
export const askForPayment = (request: PaymentRequest) =>
  showSheet((close) => <PaymentSheet {...request} close={close} />, { holdsTyping: true });
