import { useLocale } from '@/hooks/useLocale';
import type { PeriodChoice } from '@/hooks/usePeriod';
import { NEW_YEAR, periodAround, type YearStart } from '@/lib/rules/periods';
import { usualYearStart } from '@/lib/rules/regions';
import type { App } from '@/lib/services/app';
import { updateProfile } from '@/lib/services/profile';
import { attempt } from '@/stores/attempt';
import { askForDay } from '../sheets/DaySheet';
import { pick } from '../sheets/Picker';
import { Button } from '../ui/Button';

const A_LEAP_YEAR = '2000';

/** Opens the choice of the day that years, and so quarters, count from. */
export function YearStartRow({ period, yearStart }: PeriodChoice) {
  const { t, date, region } = useLocale();
  const title = t('periods.yearStart');
  const dayText = (start: YearStart) => date(`${A_LEAP_YEAR}-${start}`, 'dayAndMonth');
  const save = (app: App, start: YearStart) => updateProfile(app, { yearStart: start });
  const options = [
    ...[...new Set([NEW_YEAR, usualYearStart(region), yearStart])].map((value) => ({
      value,
      label: dayText(value),
    })),
    { value: 'other', label: t('periods.otherDay') },
  ];
  const askForOther = () =>
    askForDay({
      title,
      label: t('periods.from'),
      initial: periodAround(period.from, 'year', yearStart).from,
      save: (app, day) => save(app, day.slice(5)),
    });
  const choose = (start: string) => (start === 'other' ? askForOther() : attempt((app) => save(app, start)));
  return (
    <Button
      testID="year-start"
      kind="quiet"
      icon="calendar"
      label={t('periods.yearStartsOn', { date: dayText(yearStart) })}
      onPress={() => pick({ title, options, value: yearStart }, choose)}
    />
  );
}
