import { useMemo, useState } from 'react';
import type { Day, DayRange } from '@/lib/rules/days';
import { NEW_YEAR, periodAround, stepped, type Period, type PeriodUnit } from '@/lib/rules/periods';
import { useSession } from '@/stores/session';
import { useToday } from './useLocale';

/** A month, quarter, year or range that the user steps through. Until they leave the present, it follows today. */
export function usePeriod(initial: Exclude<PeriodUnit, 'custom'>) {
  const today = useToday();
  const yearStart = useSession((session) => session.profile?.yearStart ?? NEW_YEAR);
  const [chosen, setChosen] = useState<{ unit: typeof initial; day?: Day } | { range: DayRange }>({
    unit: initial,
  });
  const period = useMemo(
    (): Period =>
      'range' in chosen
        ? { ...chosen.range, unit: 'custom' }
        : periodAround(chosen.day ?? today, chosen.unit, yearStart),
    [chosen, today, yearStart],
  );

  function show({ unit, ...range }: Period) {
    setChosen(unit === 'custom' ? { range } : { unit, day: range.to < today ? range.to : undefined });
  }

  return {
    period,
    yearStart,
    /** Another unit shows the one that the range ends in. */
    show,
    step: (direction: 1 | -1) => show(stepped(period, direction, yearStart)),
  };
}

export type PeriodChoice = ReturnType<typeof usePeriod>;
