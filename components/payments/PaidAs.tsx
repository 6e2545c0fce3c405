import { useState } from 'react';
import { Select } from '@/components/sheets/Picker';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Columns } from '@/components/ui/Layout';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { joined } from '@/lib/i18n/phrases';
import { parseLabel } from '@/lib/rules/clientInput';
import { parsePaidDay } from '@/lib/rules/inputs';
import { reviewed } from '@/lib/rules/review';
import type { PaidAs } from '@/lib/services/collecting';
import { readMethods } from '@/lib/services/reads/charges';
import { methodChoice } from './MethodSelect';

// For ticking off a bank statement: a day and a method that every tick in a list takes.

function PaidAsSheet({ initial, close }: { initial: PaidAs | undefined; close: Close<PaidAs> }) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const form = useReviewedForm({ day: initial?.day ?? today, method: initial?.method ?? null }, (typed) =>
    reviewed(typed, {
      day: (day) => (day === today ? undefined : parsePaidDay(day, today)),
      method: (method) => (method === null ? undefined : parseLabel(method)),
    }),
  );
  const choice = methodChoice(locale, useRead(readMethods) ?? [], form.typed.method ?? undefined);
  return (
    <SheetBody title={t('paidAs.title')} message={t('paidAs.hint')} onCancel={close}>
      <Columns>
        <DateField testID="paid-on" label={t('paidAs.on')} {...form.bind('day')} max={today} />
        <Select<string | null>
          {...choice}
          testID="paid-by"
          title={t('paidAs.by')}
          options={[{ value: null, id: 'usual', label: t('paidAs.usual') }, ...choice.options]}
          {...form.bind('method')}
        />
      </Columns>
      <Button
        testID="confirm"
        label={t('common.done')}
        onPress={form.submit(async (_, paidAs) => close(paidAs))}
      />
    </SheetBody>
  );
}

/** It lasts as long as the screen that holds it. */
export function usePaidAs() {
  const [value, setValue] = useState<PaidAs>();
  async function change() {
    const chosen = await showSheet<PaidAs>((close) => <PaidAsSheet initial={value} close={close} />);
    if (chosen) setValue(chosen.day === undefined && chosen.method === undefined ? undefined : chosen);
  }
  return { value, change, clear: () => setValue(undefined) };
}

type State = ReturnType<typeof usePaidAs>;

export function PaidAsButton({ value, change }: State) {
  const { t } = useLocale();
  return (
    !value && (
      <Button
        testID="paid-as"
        compact
        kind="quiet"
        icon="calendar"
        label={t('paidAs.set')}
        onPress={change}
      />
    )
  );
}

/** Stands in the footer, so that it is in view at every tick. */
export function PaidAsBanner({ value, change, clear }: State) {
  const { t, date } = useLocale();
  if (!value) return null;
  const how = joined(
    value.day ? date(value.day, 'withWeekday') : t('data.today'),
    value.method ?? t('paidAs.usual'),
  );
  return (
    <Banner
      testID="paid-as-banner"
      icon="calendar"
      text={t('paidAs.banner', { how })}
      onPress={change}
      dismiss={{ label: t('paidAs.clear'), onPress: clear }}
    />
  );
}
