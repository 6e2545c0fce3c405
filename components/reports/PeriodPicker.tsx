import { useLocale, useToday } from '@/hooks/useLocale';
import type { PeriodChoice } from '@/hooks/usePeriod';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { showSheet, type Close } from '@/lib/feedback/sheets';
import { rangeText } from '@/lib/i18n/reportText';
import type { DayRange } from '@/lib/rules/days';
import { parseDay, parseLastDay } from '@/lib/rules/inputs';
import { PERIOD_UNITS, type PeriodUnit } from '@/lib/rules/periods';
import { reviewed } from '@/lib/rules/review';
import { SheetBody } from '../sheets/SheetBody';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { DateField } from '../ui/DateField';
import { Columns } from '../ui/Layout';
import { Stepper } from '../ui/Stepper';

function RangeSheet({ initial, close }: { initial: DayRange; close: Close<DayRange> }) {
  const { t } = useLocale();
  const today = useToday();
  const form = useReviewedForm(initial, (typed) =>
    reviewed(typed, {
      from: (day) => parseDay(day, today),
      to: (day) => parseLastDay(day, typed.from, today),
    }),
  );
  return (
    <SheetBody title={t('periods.pickDays')} onCancel={close}>
      <Columns>
        <DateField testID="period-from" label={t('periods.from')} {...form.bind('from')} />
        <DateField testID="period-to" label={t('periods.to')} {...form.bind('to')} />
      </Columns>
      <Button
        testID="confirm"
        label={t('common.done')}
        onPress={form.submit(async (_, range) => close(range))}
      />
    </SheetBody>
  );
}

export function PeriodChips({ period, show }: PeriodChoice) {
  const { t } = useLocale();

  async function choose(unit: PeriodUnit) {
    const range =
      unit === 'custom'
        ? await showSheet<DayRange>((close) => <RangeSheet initial={period} close={close} />)
        : period;
    if (range) show({ ...range, unit });
  }

  return (
    <Chips
      label={t('periods.title')}
      testIDPrefix="period"
      options={PERIOD_UNITS.map((value) => ({ value, label: t(`periods.${value}`) }))}
      value={period.unit}
      onChange={choose}
    />
  );
}

export function PeriodStepper({ period, step }: PeriodChoice) {
  const locale = useLocale();
  return (
    <Stepper
      text={rangeText(locale, period)}
      earlier={locale.t('periods.previous')}
      later={locale.t('periods.next')}
      isLast={period.to >= useToday()}
      onStep={step}
    />
  );
}
