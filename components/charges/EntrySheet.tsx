import { type ReactNode, useState } from 'react';
import { SheetBody } from '@/components/sheets/SheetBody';
import { useShortForm } from '@/hooks/useShortForm';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Columns } from '@/components/ui/Layout';
import { useLocale, useToday } from '@/hooks/useLocale';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import type { Day } from '@/lib/rules/days';
import { readDay, readNote, readPaidDay } from '@/lib/rules/inputs';
import { readAmount } from '@/lib/rules/typedNumbers';
import type { Entry } from '@/lib/services/adjusting';
import type { App } from '@/lib/services/app';

interface EntryRequest {
  title: string;
  message?: string;
  /** Money received, or money to charge. */
  kind: 'payment' | 'charge';
  initial?: { amount: number; day: Day };
  maxAmount?: number;
  withNote?: boolean;
  /** Shows what was understood, before Save. */
  preview: (entry: Entry) => ReactNode;
  save: (app: App, entry: Entry) => Promise<void>;
}

function EntrySheet({
  title,
  message,
  kind,
  initial,
  maxAmount,
  withNote,
  preview,
  save,
  close,
}: EntryRequest & { close: Close<void> }) {
  const { t, decimals, typedAmount, money } = useLocale();
  const today = useToday();
  const [amount, setAmount] = useState(initial ? typedAmount(initial.amount) : '');
  const [day, setDay] = useState(initial?.day ?? today);
  const [note, setNote] = useState('');
  const paying = kind === 'payment';
  const { values, errors, submit } = useShortForm<Entry>({
    amount: () => readAmount(amount, decimals, maxAmount),
    day: () => (day === initial?.day ? day : (paying ? readPaidDay : readDay)(day, today)),
    note: () => readNote(note),
  });
  return (
    <SheetBody title={title} message={message} onCancel={close}>
      <Columns>
        <Field
          testID={`${kind}-amount`}
          label={t('money.amount')}
          placeholder={money(0)}
          inputMode="decimal"
          value={amount}
          onChangeText={setAmount}
          error={errors.amount}
        />
        <DateField
          label={t(paying ? 'columns.datePaid' : 'columns.dueDate')}
          value={day}
          onChange={setDay}
          max={paying ? today : undefined}
          error={errors.day}
        />
      </Columns>
      {withNote && (
        <Field label={t('columns.note')} value={note} onChangeText={setNote} error={errors.note} />
      )}
      {values && preview(values)}
      <Button
        testID={`${kind}-save`}
        label={t('common.save')}
        onPress={submit((app, entry) => save(app, entry).then(() => close()))}
      />
    </SheetBody>
  );
}

/** An amount, a day and perhaps a note: the shape of every payment and of every charge made by hand. */
export const askForEntry = (request: EntryRequest) =>
  showSheet((close) => <EntrySheet {...request} close={close} />, { holdsTyping: true });
