import { calendar, dayOf } from './days';
import type { BookCounts } from './entities';

export const COPY_SPACE_MEGABYTES = 300;
/** Collecting, skipping or moving this many charges at once is a bulk change. */
export const MANY_CHARGES = 20;

/** No count of later copies pushes these out: each may be the only one of a whole book. */
const PINNED = ['restore', 'lastGood', 'oldFile'] as const;
/** `restoreAgain` is the copy before a restore, of a book that was itself restored and never touched. */
const BEFORE_A_CHANGE = ['restoreAgain', 'delete', 'bulk', 'import', 'clock', 'update'] as const;
const COPY_REASONS = ['daily', ...PINNED, ...BEFORE_A_CHANGE] as const;
export type CopyReason = (typeof COPY_REASONS)[number];

/** `flawed` read back with a damaged record. `raw` is a database file, kept byte for byte. */
const COPY_STATES = ['unchecked', 'whole', 'flawed', 'raw'] as const;

export interface CopyLabel {
  /** The order in which copies were taken, which a wrong clock cannot disturb. */
  number: number;
  at: string;
  reason: CopyReason;
  state: (typeof COPY_STATES)[number];
  counts: BookCounts;
}

// The label is the file's name, so copies can be listed when the database cannot be read.

export function copyName({ number, at, reason, state, counts }: CopyLabel): string {
  const parts = [number, Date.parse(at), reason, state, counts.clients, counts.charges, counts.payments];
  return `${parts.join('_')}.${state === 'raw' ? 'db' : 'json'}`;
}

export function labelOf(name: string): CopyLabel | null {
  const [, number, at, why, how, clients, charges, payments] =
    /^(\d+)_(-?\d{1,14})_([a-z]+)_([a-z]+)_(\d+)_(\d+)_(\d+)\.\w+$/i.exec(name) ?? [];
  const reason = COPY_REASONS.find((known) => known === why);
  const state = COPY_STATES.find((known) => known === how);
  if (!reason || !state) return null;
  const counts = { clients: Number(clients), charges: Number(charges), payments: Number(payments) };
  return { number: Number(number), at: new Date(Number(at)).toISOString(), reason, state, counts };
}

type Sized = Pick<CopyLabel, 'at' | 'reason' | 'state'> & { size: number };

const KEPT = { days: 7, weeks: 5, months: 12, changes: 5 };

const byDay = ({ at }: Sized) => dayOf(new Date(at));
const byWeek = (copy: Sized) => calendar(byDay(copy)).week.from;
const byMonth = (copy: Sized) => byDay(copy).slice(0, 7);

/** The first copy for each key, in the list's order. */
function firstOfEach<Copy>(copies: readonly Copy[], keyOf: (copy: Copy) => string): Copy[] {
  const firsts = new Map<string, Copy>();
  for (const copy of copies) if (!firsts.has(keyOf(copy))) firsts.set(keyOf(copy), copy);
  return [...firsts.values()];
}

/** The lists of copies worth keeping, each with the most wanted first. */
function seriesOf<Copy extends Sized>(copies: readonly Copy[]): Copy[][] {
  const daily = copies.filter(({ reason }) => reason === 'daily');
  const changes = copies.filter(({ reason }) => BEFORE_A_CHANGE.some((known) => known === reason));
  return [
    firstOfEach(daily, byDay).slice(0, KEPT.days),
    firstOfEach(daily, byWeek).slice(0, KEPT.weeks),
    firstOfEach(daily, byMonth).slice(0, KEPT.months + 1),
    changes.slice(0, KEPT.changes),
    // A run of mistakes must not push out the copy from before the first of them.
    firstOfEach([...changes].reverse(), byDay)
      .reverse()
      .slice(0, KEPT.days),
  ];
}

/**
 * Thins copies, given newest first. Age is counted in days, weeks and months that have a copy, so neither
 * time away nor a wrong clock empties the list. Only a copy that read back whole takes a whole one's place.
 */
export function copiesToDrop<Copy extends Sized>(copies: readonly Copy[]): Copy[] {
  const isWhole = ({ state }: Copy) => state === 'whole';
  const months = firstOfEach(
    copies.filter((copy) => isWhole(copy) && copy.reason === 'daily'),
    byMonth,
  );
  const tooOld = months[KEPT.months + 1];
  const recent = tooOld ? copies.slice(0, copies.indexOf(tooOld)) : copies;

  const whole = seriesOf(recent.filter(isWhole));
  const flawed = seriesOf(recent.filter(({ state }) => state === 'flawed'));
  const kept = new Set([
    ...recent.filter(
      ({ reason, state }) => state === 'unchecked' || PINNED.some((known) => known === reason),
    ),
    ...[...whole, ...flawed].flatMap((series) => series.slice(0, 1)),
  ]);
  let room = COPY_SPACE_MEGABYTES * 2 ** 20 - [...kept].reduce((sum, { size }) => sum + size, 0);
  // The series take turns at the room that is left, so a large book keeps old copies as well as new.
  for (const group of [whole, flawed]) {
    for (let rank = 1; rank <= KEPT.months; rank += 1) {
      for (const copy of group.flatMap((series) => series.slice(rank, rank + 1))) {
        if (kept.has(copy) || copy.size > room) continue;
        kept.add(copy);
        room -= copy.size;
      }
    }
  }
  return copies.filter((copy) => !kept.has(copy));
}
