import { type ContactInput, parseLabel, reviewContact } from '../clientInput';
import { calendar, type Day } from '../days';
import type { ServiceType } from '../entities';
import { parseDay } from '../inputs';
import { priceOf, type Tax } from '../money';
import { orRefusal, Refusal } from '../refusal';
import { remembering } from '../remembering';
import type { WantedTerms } from '../scheduling/newTerms';
import { anchoredAt, daysOf, type Rhythm } from '../scheduling/rhythm';
import { duplicateKey } from '../text';
import { parseAmount } from '../typedNumbers';
import { type KnownTaxes, parseBalance, parseDueWords, parseStopped, parseTax, type Stopped } from './cells';
import { type DateOrder, parseDate } from './dates';
import { parseRhythmWords } from './rhythmWords';
import type { RowField, RowText } from './rowTexts';
import { meaningKey, type Meanings, rhythmSaid, timingOf } from './timing';

export interface ImportedService extends Omit<WantedTerms, 'taxRateId'> {
  /** Empty for none. */
  typeName: string;
  label: string;
  tax: Tax | null;
  stopped: Stopped | null;
  next: Day;
  /** What its visits before today come to, where they are billed. */
  pastTotal: number;
}

/** What holds for every row of a file. */
export interface Reading extends KnownTaxes {
  today: Day;
  decimals: number;
  order: DateOrder;
  meanings: Meanings;
  serviceTypes: readonly ServiceType[];
  methods: readonly string[];
  /** For rows that have none, and whose service type has no usual one. */
  amount: number | null;
  rhythm: Rhythm;
  /** Undefined where the file has a column for tax, in which an empty cell means none. */
  tax: Tax | null | undefined;
  /** Undefined bills the past visits of a next due date, and not those of a start date. */
  billsPast: boolean | undefined;
}

export interface ReadRow {
  text: RowText;
  contact: ContactInput;
  /** Null while the row has a problem. */
  service: ImportedService | null;
  balance: number;
  problems: Partial<Record<RowField, Refusal>>;
  /** Which of the file's own answers it leans on. */
  uses: Record<'amount' | 'rhythm' | 'past', boolean>;
}

/** Gives a function that spells a name as the book does, or else as the file first did. */
function oneSpelling(known: readonly string[]) {
  const keyOf = (name: string) => duplicateKey(name.normalize('NFKC')).replace(/\.$/, '');
  const spellings = new Map([...known].reverse().map((name) => [keyOf(name), name]));
  return remembering((typed: string) => {
    const key = keyOf(typed);
    spellings.set(key, spellings.get(key) ?? typed);
    return spellings.get(key) ?? typed;
  });
}

/** Gives a function that reads a row by the rules of the form. */
export function rowReader(reading: Reading) {
  const { today, decimals, meanings } = reading;
  const types = new Map(reading.serviceTypes.map((type) => [type.name, type]));
  const [methodNamed, typeSpelt] = [
    oneSpelling(reading.methods),
    oneSpelling(reading.serviceTypes.map(({ name }) => name)),
  ];
  const rhythmOf = remembering(parseRhythmWords);
  const dateOf = remembering((text: string) =>
    text === '' ? null : orRefusal(() => parseDate(text, reading.order, today)),
  );
  const taxOf = remembering((text: string) =>
    orRefusal(() => parseTax(meanings[meaningKey('tax', text)] ?? text, reading)),
  );
  const stoppedOf = remembering(parseStopped);

  return (text: RowText): ReadRow => {
    const { input: contact, problems: ofContact } = reviewContact({
      ...text,
      method: methodNamed(text.method),
    });
    const problems: ReadRow['problems'] = ofContact;
    function checked<Value>(field: RowField, rule: () => Value | Refusal): Value | undefined {
      const result = orRefusal(rule);
      if (!(result instanceof Refusal)) return result;
      problems[field] = result;
      return undefined;
    }

    const type = types.get(typeSpelt(text.service));
    const typeName = checked('service', () => parseLabel(typeSpelt(text.service))) ?? '';
    const label = checked('label', () => parseLabel(text.label)) ?? '';
    const usualAmount =
      text.price === '' ? (type?.usualAmount ?? reading.amount ?? new Refusal('noPrice')) : null;
    const amount = checked('price', () => usualAmount ?? parseAmount(text.price, decimals)) ?? 0;
    const tax = checked('tax', () => (text.tax === '' ? reading.tax : taxOf(text.tax))) ?? null;
    const said = checked('frequency', () =>
      rhythmSaid(text, type?.usualRhythm ?? reading.rhythm, meanings, rhythmOf),
    );
    const due = checked('due', () => parseDueWords(text.due)) ?? 0;
    const [start, next, last] = (['start', 'next', 'last'] as const).map(
      (field) => checked(field, () => dateOf(text[field])) ?? null,
    );
    const balance = checked('balance', () => parseBalance(text.balance, decimals)) ?? 0;
    const stopped = stoppedOf(text.status);

    // A client since 2019 who was last seen in December goes on from December.
    const from = next ?? (start && !(last && last >= start) ? start : null);
    const timing = said && timingOf(said, from ?? null, last ?? null, today);
    const hasPast = timing !== undefined && timing.first < today && !stopped;
    const billsPast = hasPast && (reading.billsPast ?? Boolean(next));
    const startDate =
      timing &&
      checked(next ? 'next' : from ? 'start' : 'last', () =>
        parseDay(billsPast ? timing.first : timing.next, today),
      );
    const uses = {
      amount: text.price === '' && !type?.usualAmount,
      rhythm: text.frequency === '' && !type?.usualRhythm,
      past: hasPast,
    };
    if (!timing || !startDate || Object.keys(problems).length > 0)
      return { text, contact, service: null, balance, problems, uses };

    const { rhythm } = timing;
    const past = billsPast
      ? daysOf(anchoredAt(rhythm, startDate), { from: startDate, to: calendar(today).previous })
      : [];
    const pastTotal = past.length && past.length * priceOf(amount, tax).total;
    const service = {
      typeName,
      label,
      amount,
      tax,
      rhythm,
      due,
      startDate,
      stopped,
      next: timing.next,
      pastTotal,
    };
    return { text, contact, service, balance, problems, uses };
  };
}
