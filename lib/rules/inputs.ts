import * as z from 'zod/mini';
import { type Day, daysInReach, isWithin, YEARS_IN_REACH } from './days';
import type { Client, Frequency } from './entities';
import { Refusal } from './refusal';
import { fitsIn, TEXT_LIMITS, tidyLine } from './text';

// Each rule returns the value to store or throws a Refusal. Forms and services call the same ones.

function limited(text: string, max: number): string {
  if (!fitsIn(text, max)) throw new Refusal('tooLong', { max });
  return text;
}

export const readLine = (typed: string, max: number) => limited(tidyLine(typed), max);

export function readName(typed: string, max: number): string {
  const name = readLine(typed, max);
  if (name === '') throw new Refusal('nameMissing');
  return name;
}

export const readNote = (typed: string) => limited(typed.replace(/\u0000/g, ''), TEXT_LIMITS.note);

export function readEmail(typed: string): string {
  const email = readLine(typed, TEXT_LIMITS.email);
  if (email !== '' && !/^[^\s@,;<>]+@(?:[^\s@.,;<>]+\.)+[^\s@.,;<>]{2,}$/.test(email))
    throw new Refusal('badEmail');
  return email;
}

const isoDate = z.iso.date();

export function readDay(day: Day, today: Day): Day {
  if (!isoDate.safeParse(day).success) throw new Refusal('badDate');
  if (!isWithin(day, daysInReach(today))) throw new Refusal('dateOutOfReach', { max: YEARS_IN_REACH });
  return day;
}

export function readPaidDay(day: Day, today: Day): Day {
  if (readDay(day, today) > today) throw new Refusal('dateInFuture');
  return day;
}

export function readWorkDays(days: readonly number[]): number[] {
  if (days.length === 0) throw new Refusal('noWorkDays');
  return [...new Set(days)].sort();
}

export function isCollectionDay({ frequency, collectionDay }: Pick<Client, 'frequency' | 'collectionDay'>) {
  return frequency === 'daily' || (collectionDay >= 1 && collectionDay <= lastCollectionDay(frequency));
}

export const lastCollectionDay = (frequency: Frequency) => (frequency === 'monthly' ? 31 : 7);
