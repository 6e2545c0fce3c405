import { faultOf, LAST_WEEKDAY, type Rhythm } from '../scheduling/rhythm';
import { anyOf, wordsOf } from './words';

// Reads how often, in English or Spanish. Every word must be understood, so that nothing is guessed.

/** A rhythm whose days may be left to a date. With `twice`, that date and the one half a month from it. */
export interface SaidRhythm extends Rhythm {
  twice?: boolean;
}

export const WEEKDAY_NAMES = [
  'mon(?:days?)?|lun(?:es)?',
  'tues?(?:days?)?|mar(?:tes)?',
  'weds?|wednesdays?|mier?(?:coles)?',
  'thu(?:rs?)?(?:days?)?|jue(?:ves|v)?',
  'fri(?:days?)?|vier?(?:nes)?',
  'sat(?:urdays?)?|sab(?:ados?)?',
  'sun(?:days?)?|dom(?:ingos?)?',
];

const NUMBERS =
  'one|once|una?,two|twice|dos,three|tres,four|cuatro,five|cinco,six|seis,seven|siete,eight|ocho,nine|nueve,ten|diez,eleven,twelve|doce';
const ORDINALS = 'first|primer[oa]?,second|segund[oa],third|tercer[oa]?,fourth|cuart[oa]';

/** Each turns some words into the few that `parse` knows: `2 weeks`, `1 months`, `3 th`, `d4` for Thursday. */
const SPELLINGS: [RegExp, string][] = [
  ['once', '1 times'],
  ['twice', '2 times'],
  ['vez|veces|x|days? (?=(?:a|per) week)|dias? (?=(?:a la|por) semana)', 'times '],
  ['semi ?monthly', '2 times month'],
  ['(?<=\\d )(?:st|nd|rd|o|er|ro|do|to)', 'th'],
  ...NUMBERS.split(',').map((words, index) => [words, `${index + 1}`]),
  ['quince', '15'],
  ...ORDINALS.split(',').map((words, index) => [words, `${index + 1} th`]),
  [
    '(?:last day|ultimo dia|end|fin|final(?:es)?) (?:of )?(?:the |del? )?(?:month|mes)|month end|last day|ultimo dia',
    '31 th',
  ],
  ['ultim[oa]', 'last'],
  ['cada|each|tod[oa]s l[oa]s', 'every'],
  ['(?<!\\d th )weekdays?|working days|(?:dias )?laborables|entre semana', 'd1 to d5'],
  ['weekends?|fin(?:es)? de semana', 'd6 d7'],
  ...WEEKDAY_NAMES.map((words, index) => [words, `d${index + 1}`]),
  ['quincenal(?:mente)?|quincena|15 (?:days|dias)', 'fortnightorhalf'],
  ['(?:other|alternate) months?|bimestral', '2 months'],
  [
    'fortnight(?:ly)?|bi ?weekly|eow|(?:other|alternate)(?: weeks?)?|semana si(?: y)?(?: semana| otra) no|(?:semanas )?altern[oa]s',
    '2 weeks',
  ],
  ['quarter(?:ly)?|trimestr(?:e|al(?:mente)?)', '3 months'],
  ['cuatrimestr(?:e|al)', '4 months'],
  ['half yearly|semi ?annual(?:ly)?|2 times (?:a |per |al )?(?:year|ano)|semestr(?:e|al)', '6 months'],
  ['(?:1 (?:times (?:a |per |al )?)?)?(?:year(?:ly)?|ano)|ann?ual(?:ly|mente)?', '12 months'],
  ['every (?:day|dias?)(?! \\d)|diari[oa]|diariamente|1 day', 'daily'],
  ['w|wks?|wkly|week(?:ly)?|sem|semanas?', 'weeks'],
  ['m|mos?|mths?|mthly|month(?:ly)?|mes(?:es)?', 'months'],
  ['semanal(?:mente)?', 'every weeks'],
  ['mensual(?:mente)?', 'every months'],
  ['every (\\d+) th (?=weeks|months)', '$1 '],
].map(([words = '', plain = '']) => [anyOf(words, 'g'), plain]);

const FILLERS = anyOf('every|an?|per|on|the|of|and|days?|el|la|los|las|al|del?|por|y|e|en|dias?|th', 'g');

function parse(text: string) {
  const spaced = text.replace(
    /(?<=[a-z]\.?)\s*[-–]\s*(?=(?:fri|sat|sun|thu|wed|vie|s[aá]b|dom|jue|mi[eé]))/gi,
    ' to ',
  );
  let rest = SPELLINGS.reduce(
    (words, [from, to]) => words.replace(from, to).replace(/ +/g, ' '),
    wordsOf(spaced),
  );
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
    /d(\d) (?:to|a|through|thru) d(\d)(?! to)/g,
    (_, from: string, to: string) =>
      [1, 2, 3, 4, 5, 6, 7]
        .flatMap((day) => (day >= Number(from) && day <= Number(to) ? `d${day}` : []))
        .join(' ') || '?',
  );
  const [weekdays, dates] = [takeAll(/\bd(\d)\b/g), takeAll(/\b(\d+)\b/g)];
  const unit = counted ?? bare ?? timesIn;
  // "Every 3 months, on the 5th of the month" names its unit twice.
  if (
    rest
      .replace(FILLERS, '')
      .replace(anyOf(unit ?? 'months', 'g'), '')
      .trim() !== ''
  )
    return null;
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
export function readRhythmWords(text: string): SaidRhythm | null {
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
