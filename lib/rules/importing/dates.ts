import * as z from 'zod/mini';
import { addDays, type Day, daysBetween } from '../days';
import { Refusal } from '../refusal';
import { WEEKDAY_NAMES } from './rhythmSpellings';
import { anyOf, wordsOf } from './words';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_FIRST_REGIONS = 'US PH PR GU AS VI MH FM PW BZ';

const MONTHS = [
  'jan(?:uary)?|ene(?:ro)?',
  'feb(?:ruary|rero)?',
  'mar(?:ch|zo)?',
  'apr(?:il)?|abr(?:il)?',
  'mayo?',
  'jun(?:e|io)?',
  'jul(?:y|io)?',
  'aug(?:ust)?|ago(?:sto)?',
  'sept?(?:ember|iembre)?|set(?:iembre)?',
  'oct(?:ober|ubre)?',
  'nov(?:ember|iembre)?',
  'dec(?:ember)?|dic(?:iembre)?',
].map((names) => anyOf(names));

const TIME = /[T\s,]+\d{1,2}:\d\d.*$/;
// "mar" is Tuesday only where a month follows it: "mar 12 ene", but "Mar 12".
const LEADING_WEEKDAY = new RegExp(
  `^(?:(?!mar\\b)(?:${WEEKDAY_NAMES.join('|')})|mar(?= \\d+ (?:de )?[a-z]{3}| \\d+ \\d+ \\d+)) `,
);
const FILLERS = anyOf('st|nd|rd|th|of|de|del|the|el|o', 'g');
/** Spreadsheets count days from here, and show the count in a cell that has lost its format. */
const DAY_ZERO: Day = '1899-12-30';

const partsOf = (text: string) =>
  wordsOf(text.replace(TIME, ''))
    .replace(LEADING_WEEKDAY, '')
    .replace(FILLERS, '')
    .split(' ')
    .filter(Boolean);

/** The two numbers of a date such as 03/02/2027, whose order is open. */
function openPair(text: string): [number, number] | null {
  const [, a, b] = /^(\d\d?) (\d\d?)(?: \d+)?$/.exec(partsOf(text).join(' ')) ?? [];
  return a && b ? [Number(a), Number(b)] : null;
}

/** What the dates themselves show, or else the region's habit. Null where no date depends on it. */
export function orderOf(dates: readonly string[], region: string | null) {
  const open = dates.flatMap((text) => {
    const pair = openPair(text);
    return pair ? { text, first: pair[0], second: pair[1] } : [];
  });
  const example =
    open.find(({ first, second }) => first !== second && first <= 12 && second <= 12) ?? open[0];
  if (!example) return null;
  const lead =
    open.filter(({ first }) => first > 12).length - open.filter(({ second }) => second > 12).length;
  const isMonthFirst = lead === 0 ? region !== null && MONTH_FIRST_REGIONS.includes(region) : lead < 0;
  return { order: (isMonthFirst ? 'monthFirst' : 'dayFirst') as DateOrder, example: example.text };
}

function yearMonthDate(parts: string[], order: DateOrder): (string | undefined)[] {
  const named = MONTHS.findIndex((month) => parts.some((part) => month.test(part)));
  const [a, b, c, extra] = parts.filter((part) => !MONTHS[named]?.test(part));
  const month = String(named + 1);
  if (named >= 0) return c ? [] : a?.length === 4 ? [a, month, b] : [b, month, a];
  if (extra) return [];
  if (a?.length === 8 && !b) return [a.slice(0, 4), a.slice(4, 6), a.slice(6)];
  if (a?.length === 4) return [a, b, c];
  return order === 'dayFirst' ? [c, b, a] : [c, a, b];
}

const isoDate = z.iso.date();

/** A date with no year is the one nearest to today. */
export function parseDate(text: string, order: DateOrder, today: Day): Day {
  if (/^[34]\d{4}(?:[.,]\d+)?$/.test(text)) return addDays(DAY_ZERO, parseInt(text, 10));
  const [year, month = '', date = ''] = yearMonthDate(partsOf(text), order);
  const thisYear = Number(today.slice(0, 4));
  const years = year ? [year.length === 2 ? `20${year}` : year] : [thisYear, thisYear + 1, thisYear - 1];
  const away = (day: Day) => Math.abs(daysBetween(today, day));
  const [day] = years
    .map((each) => `${each}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`)
    .filter((each) => /^(?:19|20)/.test(each) && isoDate.safeParse(each).success)
    .sort((a, b) => away(a) - away(b));
  if (!day) throw new Refusal('unknownDate', { name: text });
  return day;
}
