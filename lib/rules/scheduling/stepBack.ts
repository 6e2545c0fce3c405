import { addDays, addMonths, type Day, dayOf, daysBetween, earlier, later } from '../days';
import type { Schedule } from '../entities';
import { horizonsOf } from './filling';
import { openingOf, type Situation, withTerms } from './newTerms';
import type { Revision } from './revision';
import { latestTerms, type Pause } from './terms';

// Terms that were set under a date that has since been turned back.

const wasMadeAfter = ({ createdAt }: Schedule, today: Day) => dayOf(new Date(createdAt)) > today;

/** The last of the wrong dates that a schedule was made or changed under, if there is one. */
export function misdatedOn(schedule: Schedule, today: Day): Day | null {
  const { changes, pauses, createdAt } = schedule;
  const last = [...changes, ...pauses].map(({ setOn }) => setOn).reduce(later, dayOf(new Date(createdAt)));
  return last > today ? last : null;
}

/** A pause keeps its distance from the day that it was set on. */
function pulledBack(pause: Pause, today: Day): Pause[] {
  if (pause.setOn <= today) return [pause];
  const pulled = (day: Day) =>
    day > today ? later(addDays(today, -1), addDays(day, -daysBetween(today, pause.setOn))) : day;
  const [from, through] = [pulled(pause.from), pause.through && pulled(pause.through)];
  return through !== null && through < from ? [] : [{ ...pause, from, through, setOn: today }];
}

/** What the user set under the wrong date is set again, today. */
export function datedToday(before: Schedule, situation: Situation, now: Date): Revision {
  const { today } = situation;
  const isFarOff = wasMadeAfter(before, today) || before.startDate > addMonths(today, 12);
  const startDate = isFarOff ? earlier(before.startDate, today) : before.startDate;
  const wanted = { ...latestTerms(before, misdatedOn(before, today) ?? today), startDate };
  const undone = {
    ...before,
    changes: before.changes.filter(({ setOn }) => setOn <= today),
    pauses: before.pauses.flatMap((pause) => pulledBack(pause, today)),
  };
  // What was paid or adjusted far ahead under the wrong date must not hold a new rhythm back.
  const bills = situation.bills.filter(({ scheduledFor }) => scheduledFor <= horizonsOf(today).others);
  const after = wasMadeAfter(before, today)
    ? { ...undone, ...openingOf(wanted), createdAt: now.toISOString() }
    : withTerms(undone, wanted, { ...situation, bills }).after;
  return { before, after, defaultCut: 'nothing' };
}
