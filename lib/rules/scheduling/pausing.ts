import { byDay, calendar, type Day, earlier, later } from '../days';
import type { Schedule } from '../entities';
import { untilYesterday } from './newTerms';
import type { Revision } from './revision';
import { covers, isActive, type Pause } from './terms';

/** A pause that lies wholly inside the new one is no longer needed. */
export function withPause(schedule: Schedule, pause: Pause): Schedule {
  const isInside = ({ from, through }: Pause) =>
    covers(pause, from) && (through === null ? pause.through === null : covers(pause, through));
  const pauses = [...schedule.pauses.filter((other) => !isInside(other)), pause];
  return { ...schedule, pauses: pauses.sort((a, b) => byDay(a.from, b.from)) };
}

/** Billing goes on from `day`. A service that was off from its start has a past to ask about. */
export function resumed(before: Schedule, day: Day, today: Day): Revision {
  const stopsIt = (pause: Pause) =>
    covers(pause, later(day, today)) || covers(pause, calendar(later(day, today)).next);
  const wasNeverOn = before.pauses.some(
    (pause) => stopsIt(pause) && pause.through === null && pause.from <= before.startDate,
  );
  const first = wasNeverOn && day <= today ? earlier(day, before.startDate) : day;
  const pauses = before.pauses.flatMap((pause) => {
    if (!stopsIt(pause)) return pause;
    const isLeftOver = pause.from < first && first > before.startDate;
    return isLeftOver ? { ...pause, through: calendar(first).previous, ends: false, setOn: today } : [];
  });
  const past = first < today ? untilYesterday(first, today, wasNeverOn) : undefined;
  return { before, after: { ...before, pauses }, past };
}

/** What the Active switch does to each of a client's services, as a step after the form's other edits. */
export function switchedTo(active: boolean, revisions: readonly Revision[], today: Day): Revision[] {
  const stoppedSince = ({ after }: Revision) =>
    after.pauses.find(({ through }) => through === null)?.from ?? '';
  if (revisions.some(({ after }) => isActive(after, today)) === active) return [...revisions];
  // A service that had ended before the client was turned off stays ended.
  const lastStop = revisions.map(stoppedSince).reduce(later);

  return revisions.map((revision) => {
    if (active) {
      if (stoppedSince(revision) !== lastStop) return revision;
      const { after, past } = resumed(revision.after, today, today);
      return { ...revision, after, past: past ?? (revision.past && { ...revision.past, asks: true }) };
    }
    if (!isActive(revision.after, today)) return revision;
    const tomorrow = calendar(today).next;
    const from = revision.before ? tomorrow : earlier(tomorrow, revision.after.startDate);
    const after = withPause(revision.after, { from, through: null, ends: true, setOn: today });
    return { ...revision, after, defaultCut: 'nothing' };
  });
}
