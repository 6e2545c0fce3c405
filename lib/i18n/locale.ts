import { decimalsOf } from '@/lib/rules/currencies';
import { addDays, type Day, timeOn } from '@/lib/rules/days';
import type { Language } from '@/lib/rules/entities';
import { wallClockAt } from '@/lib/rules/localTime';
import { plainAmount, type Tax } from '@/lib/rules/money';
import type { Refusal } from '@/lib/rules/refusal';
import { remembering } from '@/lib/rules/remembering';
import { flawText } from './flawText';
import { capitalised } from './phrases';
import { translatorFor } from './translator';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  heading: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  monthAlone: { month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const A_SUNDAY: Day = '2000-12-31';

export interface LocaleChoice {
  language: Language;
  region: string | null;
  currency: string;
}

function build({ language, region, currency }: LocaleChoice) {
  const tag = region ? `${language}-${region}` : language;
  const t = translatorFor(language);
  const decimals = decimalsOf(currency);
  const moneyFormat = new Intl.NumberFormat(tag, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  const numberFormat = new Intl.NumberFormat(tag, { minimumFractionDigits: 0, maximumFractionDigits: 3 });
  const decimalMark = numberFormat.format(1.5).includes(',') ? ',' : '.';

  // Formatted as UTC, because a formatter keeps the time zone that it was made in.
  const formatOf = remembering(
    (style: DateStyle) => new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const clock = (local: Date, style: DateStyle) => formatOf(style).format(wallClockAt(local));
  const datesIn = remembering((style: DateStyle) => remembering((day: Day) => clock(timeOn(day), style)));
  const date = (day: Day, style: DateStyle = 'medium') => datesIn(style)(day);
  const money = (minor: number) => moneyFormat.format(minor / 10 ** decimals);
  const number = (value: number) => numberFormat.format(value);

  return {
    language,
    region,
    tag,
    currency,
    decimals,
    decimalMark,
    t,
    money,
    number,
    date,
    /** Leaves out the year when it is this one. */
    nearDate: (day: Day, today: Day) => date(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'),
    time: (instant: Date) => clock(instant, 'time'),
    weekday: (weekday: number, style: 'weekday' | 'weekdayShort' = 'weekday') =>
      date(addDays(A_SUNDAY, weekday), style),
    /** An amount as it would be typed. */
    typedAmount: (minor: number) => plainAmount(minor, decimals, decimalMark),
    taxLabel: ({ name, percent }: Pick<Tax, 'name' | 'percent'>) => `${name} ${number(percent)}%`.trim(),
    refusal({ code, details }: Refusal): string {
      const { amount, max, flaw, name, day } = details;
      return t(`refusals.${code}`, {
        name,
        amount: amount === undefined ? undefined : money(amount),
        max: max === undefined ? undefined : number(max),
        date: day && date(day),
        flaw: flaw && flawText(t, date, flaw),
      });
    },
  };
}

export type Locale = ReturnType<typeof build>;

// Formatters are slow to make on Hermes, and a stable object lets screens skip redraws.
const built = new Map<string, Locale>();

export function localeFor(choice: LocaleChoice): Locale {
  const key = [choice.language, choice.region, choice.currency].join();
  const locale = built.get(key) ?? build(choice);
  built.set(key, locale);
  return locale;
}

/** "US dollars". Hermes has no Intl.DisplayNames, so the name is cut out of a formatted amount. */
export function currencyName(tag: string, currency: string): string {
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const format = new Intl.NumberFormat(tag, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    ...digits,
  });
  return capitalised(format.format(2).replace('2', '').trim());
}
