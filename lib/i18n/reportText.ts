import { monthNumberOf, type DayRange } from '@/lib/rules/days';
import { isWholeMonths } from '@/lib/rules/periods';
import { averageDaysLate, type IncomeLine, type Lateness, type RateIncome } from '@/lib/rules/reports';
import type { Locale } from './locale';
import { capitalised } from './phrases';

/** "January 2027", "October – December 2026", "2026" or "Apr 6 – Jul 5, 2026". */
export function rangeText({ date }: Locale, range: DayRange): string {
  const { from, to } = range;
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  if (from === to) return date(from);
  if (!isWholeMonths(range)) return `${date(from, isOneYear ? 'short' : 'medium')} – ${date(to)}`;
  const months = monthNumberOf(to) - monthNumberOf(from) + 1;
  if (isOneYear && months === 12) return from.slice(0, 4);
  const first = months > 1 ? `${date(from, isOneYear ? 'monthAlone' : 'month')} – ` : '';
  return capitalised(first + date(to, 'month'));
}

export const rateText = ({ t, taxLabel }: Locale, { taxName, taxPercent }: RateIncome) =>
  taxName || taxPercent ? taxLabel({ name: taxName, percent: taxPercent }) : t('taxes.none');

export function lineText({ t }: Locale, { name, filter: { use } }: IncomeLine): string {
  if (name !== '') return name;
  return use ? t(`reports.uses.${use}`) : t('methods.none');
}

export function latenessText({ t, number }: Locale, lateness: Lateness): string {
  const count = averageDaysLate(lateness);
  return lateness.days === 0 ? t('reports.onTime') : t('reports.daysLate', { count, days: number(count) });
}
