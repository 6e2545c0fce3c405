import { useMemo, useState } from 'react';
import { KNOWN_DAYS, type Day, type DayRange } from '@/lib/rules/days';
import { NEW_YEAR, periodAround, stepped, type Period, type PeriodUnit } from '@/lib/rules/periods';
import { useSession } from '@/stores/session';
import { useToday } from './useLocale';

type Chosen = { unit: Exclude<PeriodUnit, 'custom'>; day?: Day } | { range: DayRange };

/** A month, quarter, year or range that the user steps through. Until they leave the present, it follows today. */
export function usePeriod() {
  const today = useToday();
  const yearStart = useSession((session) => session.profile?.yearStart ?? NEW_YEAR);
  const [chosen, setChosen] = useState<Chosen>({ unit: 'month' });
  const period = useMemo(
    (): Period =>
      'range' in chosen
        ? { ...chosen.range, unit: 'custom' }
        : periodAround(chosen.day ?? today, chosen.unit, yearStart),
    [chosen, today, yearStart],
  );

  /** A month, quarter or year is the one that the range ends in. */
  function show({ unit, ...range }: Period) {
    setChosen(unit === 'custom' ? { range } : { unit, day: range.to < today ? range.to : undefined });
  }

  return {
    period,
    yearStart,
    show,
    step(direction: 1 | -1) {
      if (direction > 0 || period.from > KNOWN_DAYS.from) show(stepped(period, direction, yearStart));
    },
  };
}

export type PeriodChoice = ReturnType<typeof usePeriod>;
