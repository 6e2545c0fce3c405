// The one place that turns instants into the phone's wall clock and back. Hermes keeps the time zone that the
// process began in, so once the phone has left it, offsets come from Intl instead of from Date.
import { remembering } from './remembering';

const DAY_MS = 86_400_000;

type OffsetAt = (instant: number) => number;

const engineOffset: OffsetAt = (instant) => -60_000 * new Date(instant).getTimezoneOffset();

function zoneOffset(timeZone: string): OffsetAt {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  function exact(instant: number): number {
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] =
      format.format(instant).match(/\d+/g)?.map(Number) ?? [];
    return Date.UTC(year, month - 1, day, hour % 24, minute) - 60_000 * Math.floor(instant / 60_000);
  }
  // Formatting is slow, and all but two days a year have one offset throughout.
  const atStartOf = remembering((day: number) => exact(day * DAY_MS));
  return (instant) => {
    const day = Math.floor(instant / DAY_MS);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : exact(instant);
  };
}

let followed: string | null = null;
let offsetAt = engineOffset;

/** Null goes back to the engine's own zone. */
export function followTimeZone(timeZone: string | null): void {
  if (timeZone === followed) return;
  offsetAt = timeZone === null ? engineOffset : zoneOffset(timeZone);
  followed = timeZone;
}

/** A date whose UTC fields are what the phone's clock showed at that instant. */
export const wallClockAt = (instant: Date) => new Date(instant.getTime() + offsetAt(instant.getTime()));

/** The reverse. Like `Date`, it takes the first of a time that comes twice, and goes past one that is skipped. */
export function instantOf(wallClock: number): Date {
  const before = wallClock - offsetAt(wallClock - DAY_MS);
  const after = wallClock - offsetAt(wallClock + DAY_MS);
  const shows = (instant: number) => instant + offsetAt(instant) === wallClock;
  return new Date(before === after || shows(before) || !shows(after) ? before : after);
}

/** The instants in a stretch of time at which the clocks change. No zone changes them twice in a week. */
export function clockChanges(from: number, to: number): Date[] {
  if (to - from <= 7 * DAY_MS && offsetAt(from) === offsetAt(to)) return [];
  if (to - from === 1) return [new Date(to)];
  const middle = Math.floor((from + to) / 2);
  return [...clockChanges(from, middle), ...clockChanges(middle, to)];
}
