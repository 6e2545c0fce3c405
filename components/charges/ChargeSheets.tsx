import { useState } from 'react';
import { Select } from '@/components/sheets/Picker';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { AmountField, Field } from '@/components/ui/Field';
import { Columns } from '@/components/ui/Layout';
import { PriceLines } from '@/components/ui/PriceLines';
import { Text } from '@/components/ui/Text';
import { offerUndo } from '@/flows/undoing';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useShortForm } from '@/hooks/useShortForm';
import { showSheet } from '@/lib/feedback/sheets';
import { partPaidText } from '@/lib/i18n/chargeText';
import { serviceTitle } from '@/lib/i18n/termsText';
import type { Day } from '@/lib/rules/days';
import { parseDay, parseNote } from '@/lib/rules/inputs';
import { type Bill, hasMoney } from '@/lib/rules/ledger/bills';
import { agreedAmountOf, priceOf, taxOf, totalOf } from '@/lib/rules/money';
import { latestTerms } from '@/lib/rules/scheduling/terms';
import { parseAmount } from '@/lib/rules/typedNumbers';
import { addOneOff, adjustCharge } from '@/lib/services/adjusting';
import type { ClientDetail } from '@/lib/services/reads/clients';

function AdjustSheet({ bill, close }: { bill: Bill; close: () => void }) {
  const locale = useLocale();
  const { t, money, decimals, typedAmount } = locale;
  const today = useToday();
  const [amount, setAmount] = useState(typedAmount(agreedAmountOf(bill)));
  const [dueDate, setDueDate] = useState(bill.dueDate);
  const [visitDate, setVisitDate] = useState(bill.visitDate === bill.dueDate ? undefined : bill.visitDate);
  const unlessSame = (day: Day, saved: Day) => (day === saved ? day : parseDay(day, today));
  const { values, errors, submit } = useShortForm({
    amount: () => parseAmount(amount, decimals),
    dueDate: () => unlessSame(dueDate, bill.dueDate),
    visitDate: () => (visitDate === undefined ? undefined : unlessSame(visitDate, bill.visitDate)),
  });
  const price =
    values && (values.amount === agreedAmountOf(bill) ? bill : priceOf(values.amount, taxOf(bill)));
  const paid = totalOf(bill.paid);

  return (
    <SheetBody title={t('charges.adjust')} message={t('charges.adjustHint')} onCancel={close}>
      <Columns>
        <AmountField testID="charge-amount" value={amount} onChangeText={setAmount} error={errors.amount} />
        <DateField
          label={t('columns.dueDate')}
          value={dueDate}
          onChange={setDueDate}
          error={errors.dueDate}
        />
      </Columns>
      {visitDate !== undefined && (
        <DateField
          label={t('columns.visitDate')}
          value={visitDate}
          onChange={setVisitDate}
          error={errors.visitDate}
        />
      )}
      {price && <PriceLines price={price} />}
      {price && hasMoney(bill) && (
        <Text variant="small" tone="pending">
          {paid > price.total
            ? t('charges.makesCredit', { amount: money(paid - price.total) })
            : partPaidText(locale, paid, price.total)}
        </Text>
      )}
      <Button
        testID="charge-save"
        label={t('common.save')}
        onPress={submit(async (app, adjustment) => {
          const done = await adjustCharge(app, bill.id, adjustment);
          close();
          offerUndo(done, t('charges.adjusted'));
        })}
      />
    </SheetBody>
  );
}

export const askToAdjust = (bill: Bill) =>
  showSheet((close) => <AdjustSheet bill={bill} close={close} />, { holdsTyping: true });

function OneOffSheet({ client, services, rates, close }: ClientDetail & { close: () => void }) {
  const locale = useLocale();
  const { t, decimals } = locale;
  const today = useToday();
  const [amount, setAmount] = useState('');
  const [day, setDay] = useState(today);
  const [note, setNote] = useState('');
  const [schedule, setSchedule] = useState(services[0]?.schedule);
  const { values, errors, submit } = useShortForm({
    amount: () => parseAmount(amount, decimals),
    day: () => parseDay(day, today),
    note: () => parseNote(note),
  });
  const tax = (schedule && rates.get(latestTerms(schedule, today).taxRateId)) ?? null;

  return (
    <SheetBody title={t('charges.add')} onCancel={close}>
      <Columns>
        <AmountField testID="charge-amount" value={amount} onChangeText={setAmount} error={errors.amount} />
        <DateField label={t('columns.dueDate')} value={day} onChange={setDay} error={errors.day} />
      </Columns>
      {services.length > 1 && (
        <Select
          title={t('columns.service')}
          options={services.map((service) => ({
            value: service.schedule,
            id: service.schedule.id,
            label: serviceTitle(locale, service),
          }))}
          value={schedule}
          onChange={setSchedule}
        />
      )}
      <Field label={t('columns.note')} value={note} onChangeText={setNote} error={errors.note} />
      {values && <PriceLines price={priceOf(values.amount, tax)} />}
      <Button
        testID="charge-save"
        label={t('common.save')}
        onPress={submit(async (app, oneOff) => {
          const done = await addOneOff(app, client.id, { ...oneOff, scheduleId: schedule?.id });
          close();
          offerUndo(
            done,
            t(
              done.after.charges?.some(({ paymentId }) => paymentId)
                ? 'charges.addedFromCredit'
                : 'charges.added',
            ),
          );
        })}
      />
    </SheetBody>
  );
}

export const askForOneOff = (detail: ClientDetail) =>
  showSheet((close) => <OneOffSheet {...detail} close={close} />, { holdsTyping: true });
