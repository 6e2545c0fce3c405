import { View } from 'react-native';
import { Select } from '@/components/sheets/Picker';
import { Chip, Chips } from '@/components/ui/Chips';
import { Labelled } from '@/components/ui/Field';
import { Columns, layout } from '@/components/ui/Layout';
import { useLocale } from '@/hooks/useLocale';
import { capitalised } from '@/lib/i18n/phrases';
import { nthText } from '@/lib/i18n/termsText';
import {
  EVERY_WEEKDAY,
  FREQUENCIES,
  type Frequency,
  frequencyOf,
  LAST_WEEKDAY,
  type Rhythm,
  takesDates,
} from '@/lib/rules/scheduling/rhythm';

interface RhythmProps {
  rhythm: Rhythm;
  onChange: (rhythm: Rhythm) => void;
}

const upTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

interface FrequencyChipsProps {
  label: string;
  rhythm: Rhythm | null;
  onFrequency: (frequency: Frequency) => void;
  onMore: () => void;
  /** Offers "None" too. */
  onNone?: () => void;
}

/** The four that are one tap each, and the way to all the others. */
export function FrequencyChips({ label, rhythm, onFrequency, onMore, onNone }: FrequencyChipsProps) {
  const { t } = useLocale();
  return (
    <Labelled label={label}>
      <Chips<Frequency | 'more' | null>
        label={label}
        testIDPrefix={onNone ? 'usual' : 'frequency'}
        options={[
          ...(onNone ? [{ value: null, label: t('services.noFrequency') }] : []),
          ...FREQUENCIES.map((value) => ({ value, label: t(`frequency.${value}`) })),
          { value: 'more', label: t('rhythm.more') },
        ]}
        value={rhythm && (frequencyOf(rhythm) ?? 'more')}
        onChange={(value) => (value === 'more' ? onMore() : value ? onFrequency(value) : onNone?.())}
      />
    </Labelled>
  );
}

export function WeekdayChips({
  label,
  error,
  rhythm,
  onChange,
}: RhythmProps & { label: string; error?: string }) {
  const { weekday } = useLocale();
  const toggle = (day: number) =>
    onChange({
      ...rhythm,
      days: EVERY_WEEKDAY.filter((other) => rhythm.days.includes(other) !== (other === day)),
    });
  return (
    <Labelled label={label} error={error}>
      <View style={layout.wrap}>
        {EVERY_WEEKDAY.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            round
            aria-label={weekday(day)}
            label={capitalised(weekday(day, 'weekdayShort'))}
            selected={rhythm.days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </View>
    </Labelled>
  );
}

interface DaySelectProps extends RhythmProps {
  title: string;
  /** Which of the rhythm's days it sets. */
  index?: number;
  /** The label for leaving it out, where that is allowed. */
  none?: string;
  testID?: string;
}

export function DaySelect({ rhythm, onChange, index = 0, none, ...select }: DaySelectProps) {
  const { weekday } = useLocale();
  const byDate = takesDates(rhythm);
  const days = upTo(byDate ? 31 : 7).map((value) => ({
    value,
    label: byDate ? String(value) : capitalised(weekday(value)),
  }));
  function set(day: number) {
    const others = rhythm.days.filter((_, position) => position !== index);
    onChange({ ...rhythm, days: [...new Set([...others, day])].filter(Boolean).sort((a, b) => a - b) });
  }
  return (
    <Select
      {...select}
      grid={byDate}
      options={none ? [{ value: 0, id: 'none', label: none }, ...days] : days}
      value={rhythm.days[index] ?? 0}
      onChange={set}
    />
  );
}

/** One or two dates, or a weekday such as the second Tuesday. */
export function MonthDays({
  rhythm,
  onChange,
  onKind,
  anyDay,
}: RhythmProps & { onKind: (byDate: boolean) => void; anyDay?: string }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      <Chips
        label={t('rhythm.on')}
        testIDPrefix="by-date"
        options={[
          { value: true, label: t('rhythm.onDates') },
          { value: false, label: t('rhythm.onWeekday') },
        ]}
        value={rhythm.nth === null}
        onChange={onKind}
      />
      {rhythm.nth === null ? (
        <Columns>
          <DaySelect
            testID="rhythm-date"
            title={t('rhythm.dayOfMonth')}
            none={anyDay}
            {...{ rhythm, onChange }}
          />
          <DaySelect
            testID="rhythm-second-date"
            title={t('rhythm.secondDay')}
            index={1}
            none={t('services.noFrequency')}
            {...{ rhythm, onChange }}
          />
        </Columns>
      ) : (
        <Columns>
          <Select
            testID="rhythm-nth"
            title={t('rhythm.which')}
            options={upTo(LAST_WEEKDAY).map((value) => ({
              value,
              label: capitalised(nthText(locale, value)),
            }))}
            value={rhythm.nth}
            onChange={(nth) => onChange({ ...rhythm, nth })}
          />
          <DaySelect testID="rhythm-weekday" title={t('rhythm.weekday')} {...{ rhythm, onChange }} />
        </Columns>
      )}
    </>
  );
}
