import { Select } from '@/components/sheets/Picker';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Columns } from '@/components/ui/Layout';
import { PriceLines } from '@/components/ui/PriceLines';
import { Text } from '@/components/ui/Text';
import { offerUndo } from '@/flows/undoing';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { showSheet } from '@/lib/feedback/sheets';
import { partPaidText } from '@/lib/i18n/chargeText';
import { serviceTitle } from '@/lib/i18n/termsText';
import type { Day } from '@/lib/rules/days';
import { parseDay, parseNote } from '@/lib/rules/inputs';
import { type Bill, hasMoney } from '@/lib/rules/ledger/bills';
import { agreedAmountOf, priceOf, taxOf, totalOf } from '@/lib/rules/money';
import { reviewed } from '@/lib/rules/review';
import { latestTerms } from '@/lib/rules/scheduling/terms';
import { parseAmount } from '@/lib/rules/typedNumbers';
import { addOneOff, adjustCharge } from '@/lib/services/adjusting';
import type { ClientDetail } from '@/lib/services/reads/clients';
import { AmountField, FormField } from '../ui/FormField';

function AdjustSheet({ bill, close }: { bill: Bill; close: () => void }) {
  const locale = useLocale();
  const { t, money, decimals, typedAmount } = locale;
  const today = useToday();
  const unlessSame = (saved: Day) => (day: Day) => (day === saved ? day : parseDay(day, today));
  const { dueDate, visitDate } = bill;
  const isApart = visitDate !== dueDate;
  const form = useReviewedForm({ amount: typedAmount(agreedAmountOf(bill)), dueDate, visitDate }, (typed) =>
    reviewed(typed, {
      amount: (text) => parseAmount(text, decimals),
      dueDate: unlessSame(dueDate),
      visitDate: (day) => (isApart ? unlessSame(visitDate)(day) : undefined),
    }),
  );
  const { input } = form;
  const price = input && (input.amount === agreedAmountOf(bill) ? bill : priceOf(input.amount, taxOf(bill)));
  const paid = totalOf(bill.paid);

  return (
    <SheetBody title={t('charges.adjust')} message={t('charges.adjustHint')} onCancel={close}>
      <Columns>
        <AmountField form={form} name="amount" testID="charge-amount" />
        <DateField label={t('columns.dueDate')} {...form.bind('dueDate')} />
      </Columns>
      {isApart && <DateField label={t('columns.visitDate')} {...form.bind('visitDate')} />}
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
        onPress={form.submit(async (app, adjustment) => {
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
  const form = useReviewedForm(
    { amount: '', day: today, note: '', scheduleId: services[0]?.schedule.id },
    (typed) =>
      reviewed(typed, {
        amount: (text) => parseAmount(text, decimals),
        day: (day) => parseDay(day, today),
        note: parseNote,
      }),
  );
  const schedule = services.find((service) => service.schedule.id === form.typed.scheduleId)?.schedule;
  const tax = (schedule && rates.get(latestTerms(schedule, today).taxRateId)) ?? null;

  return (
    <SheetBody title={t('charges.add')} onCancel={close}>
      <Columns>
        <AmountField form={form} name="amount" testID="charge-amount" />
        <DateField label={t('columns.dueDate')} {...form.bind('day')} />
      </Columns>
      {services.length > 1 && (
        <Select
          title={t('columns.service')}
          options={services.map((service) => ({
            value: service.schedule.id,
            label: serviceTitle(locale, service),
          }))}
          {...form.bind('scheduleId')}
        />
      )}
      <FormField form={form} name="note" label={t('columns.note')} />
      {form.input && <PriceLines price={priceOf(form.input.amount, tax)} />}
      <Button
        testID="charge-save"
        label={t('common.save')}
        onPress={form.submit(async (app, oneOff) => {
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
