import { type ReactNode, useState } from 'react';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { AmountField, Field } from '@/components/ui/Field';
import { Columns } from '@/components/ui/Layout';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useShortForm } from '@/hooks/useShortForm';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { parseLabel } from '@/lib/rules/clientInput';
import { parseNote, parsePaidDay } from '@/lib/rules/inputs';
import { MAX_PAYMENT } from '@/lib/rules/money';
import { parseAmount } from '@/lib/rules/typedNumbers';
import type { App } from '@/lib/services/app';
import type { PaymentInput } from '@/lib/services/payments';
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
  const [amount, setAmount] = useState(initial.amount ? typedAmount(initial.amount) : '');
  const [day, setDay] = useState(initial.day ?? today);
  const [method, setMethod] = useState(initial.method ?? '');
  const [note, setNote] = useState(initial.note ?? '');
  const { values, errors, submit } = useShortForm<PaymentInput>({
    amount: () => parseAmount(amount, decimals, MAX_PAYMENT),
    day: () => (day === initial.day ? day : parsePaidDay(day, today)),
    method: () => parseLabel(method),
    note: () => parseNote(note),
  });

  return (
    <SheetBody title={title} message={message} onCancel={close}>
      <Columns>
        <AmountField testID="payment-amount" value={amount} onChangeText={setAmount} error={errors.amount} />
        <DateField
          label={dayLabel ?? t('columns.datePaid')}
          value={day}
          onChange={setDay}
          max={today}
          error={errors.day}
        />
      </Columns>
      <Columns>
        <MethodSelect value={method} onChange={setMethod} error={errors.method} />
        {!withoutNote && (
          <Field
            testID="payment-note"
            label={t('payments.note')}
            value={note}
            onChangeText={setNote}
            error={errors.note}
          />
        )}
      </Columns>
      {values && preview?.(values)}
      <Button
        testID="payment-save"
        label={t('common.save')}
        onPress={submit(async (app, input) => (await save(app, input)) !== null && close())}
      />
    </SheetBody>
  );
}

/** An amount, a day, a method and a note: the shape of every payment and refund. */
export const askForPayment = (request: PaymentRequest) =>
  showSheet((close) => <PaymentSheet {...request} close={close} />, { holdsTyping: true });
