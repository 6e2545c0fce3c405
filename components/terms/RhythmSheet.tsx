import { useCallback } from 'react';
import { Select } from '@/components/sheets/Picker';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Columns } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { dueText, rhythmText } from '@/lib/i18n/termsText';
import { withDaysFrom } from '@/lib/rules/clientForm';
import type { Day } from '@/lib/rules/days';
import { parseDay, parseDue, parseRhythm, parseUsualRhythm } from '@/lib/rules/inputs';
import { keepRefusal, orRefusal, Refusal } from '@/lib/rules/refusal';
import { reviewed } from '@/lib/rules/review';
import { anchoredAt, fallingOn, type Rhythm, RHYTHMS } from '@/lib/rules/scheduling/rhythm';
import type { Due } from '@/lib/rules/scheduling/terms';
import { parseCount } from '@/lib/rules/typedNumbers';
import type { App } from '@/lib/services/app';
import { FormField } from '../ui/FormField';
import { MonthDays, WeekdayChips } from './RhythmFields';

export interface Timing {
  rhythm: Rhythm;
  due: Due;
  /** Null unless the user picked one. */
  firstVisit: Day | null;
}

export interface TimingOutlook {
  nextDates: Day[];
  /** Null where the rhythm goes on from visits that have been made. */
  firstVisit: Day | null;
}

interface RhythmRequest {
  initial: Omit<Timing, 'firstVisit'>;
  /** For a client's service. Without it the sheet is for a service type, whose days are optional. */
  outlook?: (app: App, timing: Timing) => Promise<TimingOutlook>;
}

const USUAL_DAYS_TO_PAY = '7';

function RhythmSheet({ initial, outlook, close }: RhythmRequest & { close: Close<Timing> }) {
  const locale = useLocale();
  const { t, nearDate, refusal } = locale;
  const today = useToday();
  const isInDays = typeof initial.due === 'number' && initial.due > 0;
  const form = useReviewedForm(
    {
      rhythm: initial.rhythm,
      every: String(initial.rhythm.every),
      dueKind: isInDays ? ('days' as const) : initial.due,
      due: isInDays ? String(initial.due) : USUAL_DAYS_TO_PAY,
      firstVisit: null as Day | null,
    },
    (typed) =>
      reviewed(typed, {
        rhythm: (days) =>
          (outlook ? parseRhythm : parseUsualRhythm)({
            ...days,
            every: days.unit === 'day' ? 1 : parseCount(typed.every),
          }),
        due: (daysToPay) => parseDue(typed.dueKind === 'days' ? parseCount(daysToPay) : typed.dueKind),
        firstVisit: (day) => (day === null ? null : parseDay(day, today)),
      }),
  );
  const { input: values, reading } = form;
  const { dueKind, firstVisit } = form.typed;
  const { value: days, onChange: setDays } = form.bind('rhythm');
  const isDaily = days.unit === 'day';
  const request = values && JSON.stringify(values);
  const seen = useRead(
    useCallback(
      async (app) => request && outlook?.(app, JSON.parse(request) as Timing).catch(keepRefusal),
      [request, outlook],
    ),
  );
  const plan = seen instanceof Refusal || !seen ? null : seen;
  const rhythm = reading.problems.rhythm ?? reading.input.rhythm;
  const problem = rhythm instanceof Refusal ? rhythm : seen instanceof Refusal && seen;

  const reference = firstVisit || plan?.firstVisit || today;
  function setUnit(unit: Rhythm['unit']) {
    const blank = { ...RHYTHMS.weekly, unit };
    setDays(outlook ? withDaysFrom(blank, [days, initial.rhythm], reference) : blank);
  }
  function pickFirstVisit(day: Day) {
    form.set({ firstVisit: day });
    const isUsable = !(orRefusal(() => parseDay(day, today)) instanceof Refusal);
    if (isUsable && days.days.length === 1 && anchoredAt(days, day).anchor !== day)
      setDays(fallingOn(days, day));
  }
  // Once a day changes, the first visit shown is the first on that day.
  const shownFirst =
    rhythm instanceof Refusal || !values?.firstVisit
      ? firstVisit
      : anchoredAt(rhythm, values.firstVisit).anchor;

  return (
    <SheetBody title={t('rhythm.title')} onCancel={close}>
      <Columns>
        {!isDaily && (
          <FormField
            form={form}
            name="every"
            testID="rhythm-every"
            label={t('rhythm.every')}
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
        <Select
          testID="rhythm-unit"
          title={t('rhythm.unit')}
          options={(['week', 'month', 'day'] as const).map((value) => ({
            value,
            label: t(`rhythm.units.${value}`),
          }))}
          value={days.unit}
          onChange={setUnit}
        />
      </Columns>
      {days.unit === 'month' ? (
        <MonthDays
          rhythm={days}
          onChange={setDays}
          onKind={(byDate) => setDays(fallingOn({ ...days, nth: byDate ? null : 1 }, reference))}
          anyDay={outlook ? undefined : t('rhythm.anyDay')}
        />
      ) : (
        <WeekdayChips
          label={t(outlook ? 'rhythm.on' : 'rhythm.onOptional')}
          rhythm={days}
          onChange={setDays}
        />
      )}
      {outlook && (
        <Columns>
          {(firstVisit !== null || plan?.firstVisit) && (
            <DateField
              testID="rhythm-first"
              label={t('rhythm.firstVisit')}
              value={shownFirst ?? plan?.firstVisit ?? ''}
              onChange={pickFirstVisit}
              error={form.errorOf('firstVisit')}
            />
          )}
          <Select<Due | 'days'>
            testID="rhythm-due"
            title={t('due.title')}
            options={([0, 'days', 'week', 'month'] as const).map((value) => ({
              value,
              label: value === 'days' ? t('due.someDays') : dueText(locale, value),
            }))}
            {...form.bind('dueKind')}
          />
        </Columns>
      )}
      {dueKind === 'days' && (
        <FormField
          form={form}
          name="due"
          testID="rhythm-days-to-pay"
          label={t('due.howMany')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <Block testID="rhythm-summary">
        {problem ? (
          <Text role="alert" tone="overdue">
            {refusal(problem)}
          </Text>
        ) : (
          !(rhythm instanceof Refusal) && <Text>{rhythmText(locale, rhythm)}</Text>
        )}
        {!problem && !!plan?.nextDates.length && (
          <Text variant="caption">
            {t('form.next', { dates: plan.nextDates.map((day) => nearDate(day, today)).join(' · ') })}
          </Text>
        )}
      </Block>
      <Button
        testID="confirm"
        label={t('common.done')}
        onPress={form.submit(async (_, timing) => !problem && close(timing))}
      />
    </SheetBody>
  );
}

export const askForRhythm = (request: RhythmRequest) =>
  showSheet<Timing>((close) => <RhythmSheet {...request} close={close} />, { holdsTyping: true });
