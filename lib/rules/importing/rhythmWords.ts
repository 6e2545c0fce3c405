import { faultOf, LAST_WEEKDAY, type Rhythm } from '../scheduling/rhythm';
import { inPlainWords } from './rhythmSpellings';
import { anyOf } from './words';

// Reads how often, in English or Spanish. Every word must be understood, so that nothing is guessed.

/** A rhythm whose days may be left to a date. With `twice`, that date and the one half a month from it. */
export interface SaidRhythm extends Rhythm {
  twice?: boolean;
}

const FILLERS = anyOf('every|an?|per|on|the|of|and|days?|el|la|los|las|al|del?|por|y|e|en|dias?|th', 'g');

function parse(text: string) {
  let rest = inPlainWords(text);
  function take(pattern: RegExp): string[] {
    const [, ...groups] = pattern.exec(rest) ?? [];
    rest = rest.replace(pattern, ' ');
    return groups;
  }
  const takeAll = (pattern: RegExp) => {
    const found = [...rest.matchAll(pattern)].map(([, digits]) => Number(digits));
    rest = rest.replace(pattern, ' ');
    return [...new Set(found)].sort((a, b) => a - b);
  };

  // "Every second Tuesday" is once a month to some, and every two weeks to others.
  if (/^every [2-4] th d\d$/.test(rest)) return null;
  const [times, timesIn] = take(/\b(\d) times (?:a |per |al |a la |por |every )?(weeks|months)/);
  const [count, counted] = take(/(?<!(?:\band|\by|\d) )\b(\d+) (weeks|months|days|dias)\b/);
  const [bare] = counted ? [] : take(/\b(daily|weeks|months|fortnightorhalf)\b/);
  const [nth] = take(/\b(last|[1-4] th) (?=d\d)/);
  rest = rest.replace(
    /d(\d) (?:to|a|through|thru) d(\d)/g,
    (_, from: string, to: string) =>
      [1, 2, 3, 4, 5, 6, 7]
        .flatMap((day) => (day >= Number(from) && day <= Number(to) ? `d${day}` : []))
        .join(' ') || '?',
  );
  const [weekdays, dates] = [takeAll(/\bd(\d)\b/g), takeAll(/\b(\d+)\b/g)];
  const unit = counted ?? bare ?? timesIn;
  // "Every 3 months, on the 5th of the month" names its unit twice.
  const unknown = rest.replace(FILLERS, '').replace(anyOf(unit ?? 'months', 'g'), '');
  if (unknown.trim() !== '') return null;
  const isDays = unit === 'days' || unit === 'dias';
  return {
    unit: isDays ? 'weeks' : unit,
    every: Number(count ?? 1) / (isDays ? 7 : 1),
    times: times ? Number(times) : null,
    nth: nth ? parseInt(nth, 10) || LAST_WEEKDAY : null,
    weekdays,
    dates,
  };
}

/** Null where the words are not understood, can mean two things, or name a rhythm that a service cannot have. */
export function parseRhythmWords(text: string): SaidRhythm | null {
  const said = parse(text);
  if (!said) return null;
  const { times, nth, weekdays, dates } = said;
  let { unit, every } = said;
  if (unit === 'fortnightorhalf') {
    if (weekdays.length === 0 && dates.length !== 2) return null;
    [unit, every] = dates.length > 0 ? ['months', 1] : ['weeks', 2];
  }
  unit ??= nth || dates.length > 0 ? 'months' : weekdays.length > 0 ? 'weeks' : undefined;
  const takesDates = unit === 'months' && !nth;
  const [days, others] = takesDates ? [dates, weekdays] : [weekdays, dates];
  const twice = takesDates && times === 2 && days.length === 0;
  if (!unit || others.length > 0 || (times && !twice && times !== Math.max(1, days.length))) return null;
  const rhythm = {
    unit: unit === 'daily' ? 'day' : unit === 'weeks' ? 'week' : 'month',
    every,
    days,
    nth,
  } as const;
  return faultOf(rhythm) ? null : { ...rhythm, ...(twice && { twice }) };
}

/** A number alone in a frequency column may count weeks or months. In a day column it is a date. */
export const isBareNumber = (text: string) => /^\d+$/.test(text);
