import { withDaysFrom } from '../clientForm';
import { addDays, addMonths, calendar, type Day, later } from '../days';
import { Refusal } from '../refusal';
import { type Anchored, anchoredAt, daysOf, plainRhythm, type Rhythm } from '../scheduling/rhythm';
import { searchKey } from '../text';
import { isBareNumber, type SaidRhythm } from './rhythmWords';

/** What the user has said that some words mean, as other words. One answer serves every row that has them. */
export type Meanings = Readonly<Record<string, string>>;

export const meaningKey = (field: 'frequency' | 'tax', text: string) => `${field} ${searchKey(text)}`;

/** Reads the frequency and the day together. `usual` stands in for a frequency that is missing. */
export function rhythmSaid(
  { frequency, day }: Record<'frequency' | 'day', string>,
  usual: Rhythm,
  meanings: Meanings,
  read: (words: string) => SaidRhythm | null,
): SaidRhythm {
  if (frequency === '' && day === '') return usual;
  const both = `${frequency} ${day}`.trim();
  const said = isBareNumber(frequency) ? null : read(both);
  if (said) {
    const namesOnlyDays = frequency === '' && said.every === 1 && said.unit === usual.unit;
    return namesOnlyDays ? { ...said, every: usual.every } : said;
  }
  const isFrequencyAlone = frequency !== '' && (isBareNumber(frequency) || !read(frequency));
  const asked = isFrequencyAlone ? frequency : both;
  const meaning = meanings[meaningKey('frequency', asked)];
  const meant = meaning && ((isFrequencyAlone && read(`${meaning} ${day}`)) || read(meaning));
  if (!meant) throw new Refusal('unknownRhythm', { name: asked });
  return meant;
}

function halfAMonthApart(day: Day | null): number[] {
  const date = day ? calendar(day).dayOfMonth : 1;
  if (date === 1 || date === 15) return [1, 15];
  return date < 15 ? [date, date + 15] : date > 29 ? [15, 31] : [date - 15, date];
}

const firstFrom = (rhythm: Anchored, from: Day): Day =>
  daysOf(rhythm, { from, to: addDays(from, (rhythm.unit === 'month' ? 31 : 7) * (rhythm.every + 1)) })[0] ??
  from;

/** A visit made a little early or late was still that cycle's, so the next is looked for half a cycle on. */
function dayAfterVisit({ unit, every, days }: Rhythm, last: Day): Day {
  if (unit === 'day' || days.length > 1) return calendar(last).next;
  return unit === 'week' ? addDays(last, Math.ceil(3.5 * every)) : addDays(addMonths(last, every - 1), 15);
}

export interface Timing {
  rhythm: Rhythm;
  /** The first visit that the row allows. It may have passed. */
  first: Day;
  /** The first from today on. */
  next: Day;
}

/** `from` is the first day that can be billed. Without it the visits go on from `last`, or else begin today. */
export function timingOf(said: SaidRhythm, from: Day | null, last: Day | null, today: Day): Timing {
  const known = from ?? last;
  const rhythm = plainRhythm(
    said.twice ? { ...said, days: halfAMonthApart(known) } : withDaysFrom(said, [], known ?? today),
  );
  if (!from && last) {
    const next = firstFrom({ ...rhythm, anchor: last }, later(today, dayAfterVisit(rhythm, last)));
    return { rhythm, first: next, next };
  }
  const anchored = anchoredAt(rhythm, from ?? today);
  return { rhythm, first: anchored.anchor, next: firstFrom(anchored, later(today, anchored.anchor)) };
}
