import { byDay, calendar, type Day } from '@/lib/rules/days';
import type { Book, Charge, Schedule } from '@/lib/rules/entities';
import { byId, isSame } from '@/lib/rules/lists';
import { type Price, type Tax, taxOf } from '@/lib/rules/money';
import { type Revision, rhythmsSwitched } from '@/lib/rules/scheduling/revision';
import {
  EVERY_WEEKDAY,
  frequencyOf,
  LAST_WEEKDAY,
  type Rhythm,
  RHYTHMS,
} from '@/lib/rules/scheduling/rhythm';
import { type Due, type Pause, type Terms, type TermsChange, termsOn } from '@/lib/rules/scheduling/terms';
import type { Rates } from '@/lib/rules/scheduling/visits';
import { currentPause } from '@/lib/rules/standing';
import type { Locale } from './locale';
import { joined, uncapitalised } from './phrases';

/** Gives a function that names a charge's service, such as "Piano · Pablo". */
export function serviceNamesIn({ serviceTypes, schedules }: Pick<Book, 'serviceTypes' | 'schedules'>) {
  const [types, services] = [byId(serviceTypes), byId(schedules)];
  return ({ serviceTypeId, scheduleId }: Pick<Charge, 'serviceTypeId' | 'scheduleId'>) =>
    joined(types.get(serviceTypeId)?.name, services.get(scheduleId)?.label);
}

/** "Weekly" or "Every 4 weeks", without the days. */
export function howOften({ t }: Locale, { unit, every }: Pick<Rhythm, 'unit' | 'every'>): string {
  const frequency = frequencyOf({ ...RHYTHMS.weekly, unit, every });
  return frequency
    ? t(`frequency.${frequency}`)
    : t(unit === 'week' ? 'rhythm.weeks' : 'rhythm.months', { count: every });
}

export function cadenceText(locale: Locale, cadence: string): string {
  const [unit, every] = cadence.split('/');
  return howOften(locale, { unit: unit as Rhythm['unit'], every: Number(every) });
}

const listed = ({ t }: Locale, items: readonly string[]) =>
  items.length < 2
    ? items.join('')
    : t('rhythm.and', { first: items.slice(0, -1).join(', '), last: items.at(-1) });

function dateText({ t, language }: Locale, date: number): string {
  if (date === 31) return t('rhythm.lastDay');
  const suffix = date > 10 && date < 14 ? 'th' : (['th', 'st', 'nd', 'rd'][date % 10] ?? 'th');
  return language === 'en' ? date + suffix : t('rhythm.date', { date });
}

const NTH = ['first', 'second', 'third', 'fourth'] as const;
export const nthText = ({ t }: Locale, nth: number) =>
  t(`rhythm.${nth === LAST_WEEKDAY ? 'last' : (NTH[nth - 1] ?? 'first')}`);

/** In plain words: "Every 4 weeks on Wednesday", "Every month on the 1st and 15th". */
export function rhythmText(locale: Locale, rhythm: Rhythm): string {
  const { t, weekday } = locale;
  const { unit, every, days, nth } = rhythm;
  if (days.length === 0) return howOften(locale, rhythm);
  if (unit !== 'month' && every === 1 && days.length === EVERY_WEEKDAY.length) return t('rhythm.everyDay');
  const weekdays = () =>
    listed(
      locale,
      days.map((day) => weekday(day, days.length > 2 ? 'weekdayShort' : 'weekday')),
    );
  if (unit === 'day') return t('rhythm.daily', { days: weekdays() });
  if (unit === 'week') return t('rhythm.weekly', { count: every, days: weekdays() });
  const on = nth
    ? `${nthText(locale, nth)} ${weekdays()}`
    : listed(
        locale,
        days.map((date) => dateText(locale, date)),
      );
  return t('rhythm.monthly', { count: every, days: on });
}

export function dueText({ t }: Locale, due: Due): string {
  if (typeof due !== 'number') return t(`due.${due}`);
  return due === 0 ? t('due.onTheDay') : t('due.days', { count: due });
}

export const dueSaid = (locale: Locale, due: Due) =>
  locale.t('due.said', { due: uncapitalised(dueText(locale, due)) });

/** What a change names: "$50.00 · VAT 21%". */
export function changeText(locale: Locale, change: TermsChange, rates: Rates): string {
  const { amount, rhythm, taxRateId, due } = change;
  const tax = rates.get(taxRateId ?? null);
  return joined(
    amount !== undefined && locale.money(amount),
    rhythm && rhythmText(locale, rhythm),
    taxRateId !== undefined && (tax ? locale.taxLabel(tax) : locale.t('taxes.none')),
    due !== undefined && dueSaid(locale, due),
  );
}

export function pauseText({ t, nearDate }: Locale, { from, through, ends }: Pause, today: Day): string {
  const lastDay = calendar(from).previous;
  const dates = {
    from: nearDate(from, today),
    through: through ? nearDate(through, today) : '',
    last: nearDate(lastDay, today),
  };
  if (ends) return t(lastDay > today ? 'pauses.ends' : 'pauses.ended', dates);
  if (from > today) return t(through ? 'pauses.between' : 'pauses.from', dates);
  return t(through ? 'pauses.until' : 'pauses.since', dates);
}

/** The changes and pauses that are still to come, in order. Those that `shown` already holds are left out. */
export function comingText(locale: Locale, schedule: Schedule, rates: Rates, today: Day, shown?: Terms) {
  const isShown = (change: TermsChange) => shown && isSame(termsOn(schedule, change.from), shown);
  const changes = schedule.changes
    .filter((change) => change.from > today && !isShown(change))
    .map((change) => ({
      list: 'changes' as const,
      from: change.from,
      text: locale.t('terms.fromDay', {
        date: locale.nearDate(change.from, today),
        terms: changeText(locale, change, rates),
      }),
    }));
  const pauses = schedule.pauses
    .filter((pause) => pause.from > today && pause !== currentPause(schedule, today))
    .map((pause) => ({ list: 'pauses' as const, from: pause.from, text: pauseText(locale, pause, today) }));
  return [...changes, ...pauses].sort((a, b) => byDay(a.from, b.from));
}

/** "Weekly until Jan 31. Then: Every month on the 1st." Only for an edit that brings a new rhythm. */
export function switchText(locale: Locale, revision: Revision, today: Day): string | undefined {
  const switched = rhythmsSwitched(revision);
  if (!switched) return undefined;
  const { old, lastDay, next } = switched;
  const values = {
    old: rhythmText(locale, old),
    date: locale.nearDate(lastDay, today),
    next: uncapitalised(rhythmText(locale, next)),
  };
  return locale.t('changes.untilThen', values);
}

/** "VAT 21% (included)". Import reads it back. */
export const taxText = ({ t, taxLabel }: Locale, tax: Tax | null) =>
  tax ? t(tax.inclusive ? 'taxes.saidIncluded' : 'taxes.saidAdded', { tax: taxLabel(tax) }) : t('taxes.none');

/** "$121.00 with VAT 21%" */
export function priceText({ t, money, taxLabel }: Locale, price: Price): string {
  const tax = taxOf(price);
  return tax
    ? t('clients.priceWithTax', { amount: money(price.total), tax: taxLabel(tax) })
    : money(price.total);
}

export const serviceTitle = (
  { t }: Locale,
  { typeName, schedule }: { typeName: string | null; schedule: Schedule },
) => joined(typeName, schedule.label) || t('documents.service');
