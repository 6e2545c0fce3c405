import { View } from 'react-native';
import { Select } from '@/components/sheets/Picker';
import { Chip, Chips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Labelled } from '@/components/ui/Field';
import { Columns, layout } from '@/components/ui/Layout';
import { useLocale } from '@/hooks/useLocale';
import { capitalised } from '@/lib/i18n/phrases';
import { EVERY_WEEKDAY, FREQUENCIES } from '@/lib/rules/entities';
import { lastCollectionDay } from '@/lib/rules/inputs';
import type { ClientForm } from './useClientForm';

export function ScheduleFields({ state }: { state: ClientForm }) {
  const { t, weekday, refusal } = useLocale();
  const {
    values: { frequency, collectionDay, workDays, startDate },
    reading: { problems },
    choose,
  } = state;
  const monthly = frequency === 'monthly';
  const days = Array.from({ length: lastCollectionDay(frequency) }, (_, index) => index + 1);
  const toggle = (day: number) =>
    choose({ workDays: EVERY_WEEKDAY.filter((other) => workDays.includes(other) !== (other === day)) });

  return (
    <>
      <Labelled label={t('form.frequency')}>
        <Chips
          label={t('form.frequency')}
          testIDPrefix="frequency"
          options={FREQUENCIES.map((value) => ({ value, label: t(`frequency.${value}`) }))}
          value={frequency}
          onChange={state.chooseFrequency}
        />
      </Labelled>
      {(frequency === 'daily' || problems.workDays) && (
        <Labelled label={t('form.workDays')} error={problems.workDays && refusal(problems.workDays)}>
          <View style={layout.wrap}>
            {EVERY_WEEKDAY.map((day) => (
              <Chip
                key={day}
                role="checkbox"
                aria-label={weekday(day)}
                label={capitalised(weekday(day, 'weekdayShort'))}
                selected={workDays.includes(day)}
                onPress={() => toggle(day)}
              />
            ))}
          </View>
        </Labelled>
      )}
      <Columns>
        {frequency !== 'daily' && (
          <Select
            testID="client-day"
            title={t('form.collectionDay')}
            grid={monthly}
            options={days.map((value) => ({
              value,
              label: monthly ? String(value) : capitalised(weekday(value)),
            }))}
            value={collectionDay}
            onChange={(day) => choose({ collectionDay: day })}
          />
        )}
        <DateField
          testID="client-start"
          label={t('form.startDate')}
          value={startDate}
          onChange={state.chooseStart}
          error={problems.startDate && refusal(problems.startDate)}
        />
      </Columns>
    </>
  );
}
