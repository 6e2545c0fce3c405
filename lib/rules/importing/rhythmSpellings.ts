import { anyOf, wordsOf } from './words';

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

/** Each turns some words into the few that a rhythm is read from: `2 weeks`, `1 months`, `3 th`, `d4` for Thursday. */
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
  // "Mon-Fri" is a range. "Tue-Thu" may be two days, so its dash stays and is asked about.
  ['d1 dash (?=d[5-7])', 'd1 to '],
  ['(?<!d\\d )dash|dash(?! d\\d)', ''],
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
  // A letter alone may be Wednesday or Monday.
  ['(?<=\\d )w|wks?|wkly|week(?:ly)?|sem|semanas?', 'weeks'],
  ['(?<=\\d )(?:m|mos?)|mths?|mthly|month(?:ly)?|mes(?:es)?', 'months'],
  ['semanal(?:mente)?', 'every weeks'],
  ['mensual(?:mente)?', 'every months'],
  ['every (\\d+) th (?=weeks|months)', '$1 '],
].map(([words = '', plain = '']) => [anyOf(words, 'g'), plain]);

const DASH_BEFORE_WEEKDAY = /\s*[-–]\s*(?=tue|wed|thu|fri|sat|sun|mar|mi[eé]|jue|vie|s[aá]b|dom)/gi;

export const inPlainWords = (text: string) =>
  SPELLINGS.reduce(
    (words, [from, to]) => words.replace(from, to).replace(/ +/g, ' '),
    wordsOf(text.replace(DASH_BEFORE_WEEKDAY, ' dash ')),
  );
