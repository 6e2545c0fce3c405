import { useNavigator } from '@/hooks/navigation';
import type { DayRange } from '@/lib/rules/days';
import type { IncomeFilter, Subject } from '@/lib/rules/reports';

/** Gives a function that opens the rows behind one of a period's figures. */
export function useOpenRows({ from, to }: DayRange) {
  const navigator = useNavigator();
  return (title: string, subject: Subject) =>
    navigator.navigate('ReportRows', { title, range: { from, to }, subject });
}

export const income = (filter: IncomeFilter = {}): Subject => ({ of: 'income', filter });
