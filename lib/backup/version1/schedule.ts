import { addDays, calendar, type Day, earlier, isWithin, later } from '@/lib/rules/days';
import type { Schedule } from '@/lib/rules/entities';
import { type Holder, pairUp, wholeCycles } from '@/lib/rules/scheduling/pairing';
import { type Frequency, type Rhythm, RHYTHMS } from '@/lib/rules/scheduling/rhythm';
import type { Pause } from '@/lib/rules/scheduling/terms';
import { visitsOf } from '@/lib/rules/scheduling/visits';
import { occupies, type Occupying, type OldCharge, type OldClient, periodHeldBy } from './format';

type OldDays = Pick<OldClient, 'frequency' | 'collectionDay' | 'workDays'>;

export function rhythmOf({ frequency, collectionDay, workDays }: OldDays): Rhythm {
  return {
    ...RHYTHMS[frequency],
    days: frequency === 'daily' ? [...new Set(workDays)].sort() : [collectionDay],
  };
}

/** An inactive client had been filled up to the day before it was turned off. */
export const stoppedFrom = ({ filledThrough }: OldClient, today: Day) =>
  calendar(earlier(filledThrough, today)).next;

/** Release 1.0.0 billed nothing inside a period of the same length or longer, nor biweekly in the week next to one. */
function blocks(held: Occupying, day: Day, frequency: Frequency): boolean {
  const { scheduledFor, scheduledFrequency } = held;
  if (frequency === 'biweekly' && scheduledFrequency === 'biweekly')
    return Math.abs(calendar(day).weekNumber - calendar(scheduledFor).weekNumber) <= 1;
  const isShorter = frequency === 'monthly' && scheduledFrequency !== 'monthly';
  return isShorter ? day === scheduledFor : isWithin(day, periodHeldBy(held));
}

const LONGEST_REACH = 31;
const LONGEST_QUIET_WAIT = 62;

/** The visits that release 1.0.0 would have passed over and this one would not, as runs of days. */
function passedOver(
  schedule: Schedule,
  client: OldClient,
  charges: readonly OldCharge[],
  holders: Holder[],
  today: Day,
) {
  const from = earlier(today, calendar(schedule.filledThrough).next);
  const reach = addDays(from, -LONGEST_REACH);
  const near = charges.filter(occupies).filter(({ scheduledFor }) => scheduledFor >= reach);
  const to = addDays(
    near.map(({ scheduledFor }) => scheduledFor).reduce(later, later(from, client.billFrom)),
    LONGEST_REACH,
  );
  const unheld = new Set(
    pairUp(schedule, wholeCycles(schedule, { from, to }), holders).unheld.map(({ day }) => day),
  );
  const runs: { from: Day; through: Day; isFirst: boolean }[] = [];
  let run: (typeof runs)[number] | null = null;
  for (const [index, { day }] of visitsOf(schedule, { from, to }).entries()) {
    const isBlocked = day < client.billFrom || near.some((held) => blocks(held, day, client.frequency));
    if (!unheld.has(day) || !isBlocked) run = null;
    else if (run) run.through = day;
    else runs.push((run = { from: day, through: day, isFirst: index === 0 && from === today }));
  }
  return runs;
}

/** A schedule that goes on billing exactly the days that the client would have been billed. */
export function scheduleOf(
  client: OldClient,
  charges: readonly OldCharge[],
  holders: Holder[],
  today: Day,
): Schedule {
  const { id, amount, taxRateId } = client;
  const schedule: Schedule = {
    id,
    clientId: id,
    serviceTypeId: client.serviceTypeId,
    label: '',
    createdAt: client.createdAt,
    startDate: client.startDate,
    filledThrough: later(client.filledThrough, calendar(earlier(client.billFrom, today)).previous),
    opening: { rhythm: { ...rhythmOf(client), anchor: client.anchorWeek }, amount, taxRateId, due: 0 },
    changes: [],
    pauses: [],
    cuts: {},
  };
  function pause(added: Omit<Pause, 'setOn'>) {
    schedule.pauses.push({ ...added, setOn: today });
    if (client.frequency !== 'monthly') return;
    for (const day of [added.from, added.through ?? added.from])
      schedule.cuts[calendar(day).month.from] = 'nothing';
  }

  if (!client.active) pause({ from: stoppedFrom(client, today), through: null, ends: true });
  else
    for (const { from, through, isFirst } of passedOver(schedule, client, charges, holders, today)) {
      // After a change of frequency, the new one waited for what was billed under the old.
      if (isFirst && through <= addDays(today, LONGEST_QUIET_WAIT))
        schedule.opening.rhythm.notBefore = calendar(through).next;
      else pause({ from, through, ends: false });
    }
  return schedule;
}
