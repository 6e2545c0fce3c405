import { ServiceSelect } from '@/components/serviceTypes/ServiceSelect';
import { TaxSelect } from '@/components/taxes/TaxSelect';
import { DaySelect, FrequencyChips, WeekdayChips } from '@/components/terms/RhythmFields';
import { askForRhythm, type Timing } from '@/components/terms/RhythmSheet';
import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import { FieldButton } from '@/components/ui/Field';
import { AmountField, FormField } from '@/components/ui/FormField';
import { Columns } from '@/components/ui/Layout';
import { useLocale, useToday } from '@/hooks/useLocale';
import { joined } from '@/lib/i18n/phrases';
import { dueSaid, rhythmText } from '@/lib/i18n/termsText';
import type { ClientFormValues } from '@/lib/rules/clientForm';
import { cadenceOf, frequencyOf, RHYTHMS } from '@/lib/rules/scheduling/rhythm';
import { latestTerms } from '@/lib/rules/scheduling/terms';
import type { ClientFormData } from '@/lib/services/reads/clients';
import { SavePreview } from './SavePreview';
import type { ClientForm } from './useClientForm';

function useMoreSheet({ schedule, values, previewWith, chooseDays }: ClientForm) {
  const today = useToday();
  return async () => {
    // A first visit is the start of a service that is made anew, and otherwise the day that a new rhythm takes over.
    let startsAnew = !schedule;
    const fieldsOf = ({ firstVisit, ...timing }: Timing): Partial<ClientFormValues> => ({
      ...timing,
      ...(firstVisit && (startsAnew ? { startDate: firstVisit } : { termsFrom: firstVisit })),
    });
    const timing = await askForRhythm({
      initial: { rhythm: values.rhythm, due: values.due },
      async outlook(app, wanted) {
        const { nextDates, revisions } = await previewWith(app, fieldsOf(wanted));
        const [revision] = revisions;
        startsAnew = !schedule || revision?.remakes === true;
        const isNew =
          startsAnew ||
          (schedule && cadenceOf(latestTerms(schedule, today).rhythm) !== cadenceOf(wanted.rhythm));
        return {
          nextDates,
          firstVisit: isNew && revision ? latestTerms(revision.after, today).rhythm.anchor : null,
        };
      },
    });
    if (timing) chooseDays(fieldsOf(timing));
  };
}

export function ServiceFields({ state, data }: { state: ClientForm; data: ClientFormData }) {
  const locale = useLocale();
  const { t, refusal } = locale;
  const { form, values, choose, reading, dayWas } = state;
  const { rhythm, due } = values;
  const { problems } = reading;
  const openMore = useMoreSheet(state);
  const frequency = frequencyOf(rhythm);
  const days = { rhythm, onChange: (next: typeof rhythm) => state.chooseDays({ rhythm: next }) };
  const dayName = ({ unit, days: [day = 1] }: typeof rhythm) =>
    unit === 'month' ? day : locale.weekday(day);
  const isOneOfSeveral = data.schedules.length > (state.schedule ? 1 : 0) || !!state.schedule?.label;

  return (
    <>
      <ServiceSelect types={data.serviceTypes} value={values.serviceTypeId} onChange={state.chooseService} />
      {isOneOfSeveral && (
        <FormField
          form={form}
          name="label"
          testID="client-label"
          label={t('form.label')}
          aside={t('common.optional')}
          autoCapitalize="words"
        />
      )}
      <Columns>
        <AmountField form={form} name="amount" testID="client-amount" />
        <TaxSelect
          rates={data.taxRates}
          value={values.taxRateId}
          onChange={(taxRateId) => choose({ taxRateId })}
        />
      </Columns>
      <FrequencyChips
        label={t('form.frequency')}
        rhythm={rhythm}
        onFrequency={(next) => next !== frequency && state.chooseFrequency(RHYTHMS[next])}
        onMore={openMore}
      />
      {(!frequency || due !== 0) && (
        <FieldButton
          testID="client-rhythm"
          label={t('rhythm.title')}
          text={joined(rhythmText(locale, rhythm), due !== 0 && dueSaid(locale, due))}
          icon="edit-2"
          onPress={openMore}
        />
      )}
      {frequency === 'daily' && (
        <WeekdayChips
          label={t('form.workDays')}
          error={problems.rhythm && refusal(problems.rhythm)}
          {...days}
        />
      )}
      <Columns>
        {frequency && frequency !== 'daily' && (
          <DaySelect testID="client-day" title={t('form.collectionDay')} {...days} />
        )}
        <DateField
          testID="client-start"
          label={t('form.startDate')}
          value={values.startDate}
          onChange={state.chooseStart}
          error={problems.startDate && refusal(problems.startDate)}
        />
      </Columns>
      {dayWas && (
        <Banner
          testID="day-changed"
          icon="calendar"
          text={t('form.dayFollowed', { day: dayName(rhythm), was: dayName(dayWas) })}
          onPress={() => state.chooseDays({ rhythm: dayWas })}
        />
      )}
      <SavePreview state={state} tax={data.taxRates.find((rate) => rate.id === values.taxRateId) ?? null} />
    </>
  );
}
