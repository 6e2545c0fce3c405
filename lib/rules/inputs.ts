import { calendar, daysInReach, isDay, isWithin, YEARS_IN_REACH, type Day } from './days';
import { Refusal } from './refusal';
import { faultOf, MOST_BETWEEN, plainRhythm, type Rhythm } from './scheduling/rhythm';
import { type Due, MOST_DAYS_TO_PAY } from './scheduling/terms';
import { fitsIn, TEXT_LIMITS, tidyLine } from './text';

// Each rule returns the value to store or throws a Refusal. Forms and services call the same ones.

function limited(text: string, max: number): string {
  if (!fitsIn(text, max)) throw new Refusal('tooLong', { max });
  return text;
}

export const parseLine = (typed: string, max: number) => limited(tidyLine(typed), max);

export function parseName(typed: string, max: number): string {
  const name = parseLine(typed, max);
  if (name === '') throw new Refusal('nameMissing');
  return name;
}

export const parseNote = (typed: string, max: number = TEXT_LIMITS.note) =>
  limited(typed.replace(/\u0000/g, ''), max);

export function parseMessage(typed: string): string {
  if (typed.trim() === '') throw new Refusal('messageMissing');
  return parseNote(typed, TEXT_LIMITS.reminder).trim();
}

export function parseEmail(typed: string): string {
  const email = parseLine(typed, TEXT_LIMITS.email);
  if (email !== '' && !/^[^\s@,;<>]+@(?:[^\s@.,;<>]+\.)+[^\s@.,;<>]{2,}$/.test(email))
    throw new Refusal('badEmail');
  return email;
}

export function parseDay(day: Day, today: Day): Day {
  if (!isDay(day)) throw new Refusal('badDate');
  if (!isWithin(day, daysInReach(today))) throw new Refusal('dateOutOfReach', { max: YEARS_IN_REACH });
  return day;
}

export function parsePaidDay(day: Day, today: Day): Day {
  if (parseDay(day, today) > today) throw new Refusal('dateInFuture');
  return day;
}

/** A service type's rhythm may leave the days to each client. */
export function parseUsualRhythm(typed: Rhythm): Rhythm {
  const rhythm = { ...plainRhythm(typed), days: [...new Set(typed.days)].sort((a, b) => a - b) };
  const fault = faultOf(rhythm);
  if (fault) throw new Refusal(fault, { max: MOST_BETWEEN[rhythm.unit] });
  return rhythm;
}

export function parseRhythm(typed: Rhythm): Rhythm {
  if (typed.days.length === 0) throw new Refusal('noWorkDays');
  return parseUsualRhythm(typed);
}

export function parseDue(due: Due): Due {
  if (typeof due === 'number' && !(Number.isInteger(due) && due >= 0 && due <= MOST_DAYS_TO_PAY))
    throw new Refusal('badDaysToPay', { max: MOST_DAYS_TO_PAY });
  return due;
}

/** For new terms, which never reach today's visit. */
export const parseLaterDay = (day: Day, today: Day) => parseLastDay(day, calendar(today).next, today);

export function parseLastDay(day: Day, first: Day, today: Day): Day {
  if (parseDay(day, today) < first) throw new Refusal('dateTooEarly', { day: first });
  return day;
}
