import * as fc from 'fast-check';
import { groupedBy } from '@/lib/rules/lists';
import { fallsOn, monthOf, periodOf, shift } from '@/testing/calendar';
import { histories, play } from '@/testing/histories';
import { runs } from '@/testing/runs';

const isBill = ({ kind }) => kind === 'scheduled' || kind === 'oneOff';
const liveOf = (charges) => charges.filter((charge) => isBill(charge) && charge.status !== 'cancelled');
const said = ({ visitDate, dueDate, total }) => `${visitDate} ${dueDate} ${total}`;
const shown = (charge) => said({ ...charge, total: (charge.price ?? charge).total });

/** The charges as the list of changes says that they will be. */
function afterList(before, lines) {
  const expected = liveOf(before).map(shown);
  for (const line of lines) {
    if (line.kind !== 'added') expect(expected).toContain(said(line.was ?? line));
    if (line.kind !== 'added' && line.kind !== 'stays')
      expected.splice(expected.indexOf(said(line.was ?? line)), 1);
    if (line.kind !== 'removed' && line.kind !== 'stays') expected.push(said(line));
  }
  return expected.sort();
}

const rhythmOn = ({ opening, changes }, day) =>
  changes.findLast(({ from, rhythm }) => rhythm && from <= day)?.rhythm ?? opening.rhythm;
const isPaused = ({ pauses }, day) =>
  pauses.some(({ from, through }) => day >= from && day <= (through ?? day));
const cadenceOf = ({ unit, every, days }) => `${unit}/${every}/${days.length}`;
const isForMonths = (rhythm) => cadenceOf(rhythm) === 'month/1/1' && rhythm.nth === null;

function cycleOf(schedule, day) {
  const rhythm = rhythmOn(schedule, day);
  const offset = periodOf(rhythm, day) - periodOf(rhythm, rhythm.anchor);
  const first = periodOf(rhythm, day) - (((offset % rhythm.every) + rhythm.every) % rhythm.every);
  return {
    rhythm,
    isVisitPeriod: first === periodOf(rhythm, day),
    key: `${cadenceOf(rhythm)} ${rhythm.unit === 'day' ? day : first}`,
  };
}

/** For each cycle, the days on which the stored terms have a visit. */
function visitsByCycle(schedule, from, to) {
  const cycles = new Map();
  for (let day = from; day <= to; day = shift(day, 1)) {
    const { rhythm, isVisitPeriod, key } = cycleOf(schedule, day);
    if (
      isVisitPeriod &&
      fallsOn(rhythm, day) &&
      day >= schedule.startDate &&
      day >= (rhythm.notBefore ?? day)
    )
      cycles.set(key, [...(cycles.get(key) ?? []), day]);
  }
  return cycles;
}

function expectEachVisitBilledOnce(schedule, charges, before, today) {
  const holders = charges.filter(({ scheduleId, cadence }) => scheduleId === schedule.id && cadence);
  const byCycle = groupedBy(holders, ({ scheduledFor }) => cycleOf(schedule, scheduledFor).key);
  const holdersOf = (key) => (byCycle.get(key) ?? []).filter(({ cadence }) => key.startsWith(cadence));

  const known = new Set(before.map(({ id }) => id));
  const longest = Math.max(
    ...[schedule.opening, ...schedule.changes].map(({ rhythm }) =>
      rhythm ? rhythm.every * (rhythm.unit === 'month' ? 31 : 7) : 0,
    ),
  );
  // A date that ran a few days ahead leaves charges past the horizon.
  const furthest = holders.reduce(
    (last, { scheduledFor }) => (scheduledFor > last ? scheduledFor : last),
    shift(today, 60),
  );
  const cycles = visitsByCycle(schedule, shift(today, -30 - longest), shift(furthest, longest));

  for (const made of holders.filter(
    ({ id, scheduledFor }) => !known.has(id) && scheduledFor > shift(today, -30),
  )) {
    const { key } = cycleOf(schedule, made.scheduledFor);
    expect(holdersOf(key).length).toBeLessThanOrEqual(cycles.get(key)?.length ?? 0);
    const isSameVisit = (other) =>
      other !== made && other.scheduledFor === made.scheduledFor && other.cadence[0] === made.cadence[0];
    expect(holders.filter(isSameVisit)).toEqual([]);
  }

  for (const [key, days] of cycles) {
    const horizon = shift(today, key.startsWith('day') ? 14 : 60);
    const isNear = (day) => day >= today && day <= horizon;
    const hasPause = (day) =>
      [...Array(62).keys()].some(
        (offset) =>
          monthOf(shift(day, offset - 31)) === monthOf(day) && isPaused(schedule, shift(day, offset - 31)),
      );
    const wanted = days.filter(
      (day) =>
        isNear(day) && !(isForMonths(rhythmOn(schedule, day)) ? hasPause(day) : isPaused(schedule, day)),
    );
    if (wanted.length === 0) continue;
    const held = new Set([
      ...holdersOf(key),
      ...holders.filter(({ scheduledFor }) => days.includes(scheduledFor)),
    ]);
    expect([key, held.size >= wanted.length]).toEqual([key, true]);
    // None is left cancelled for a pause that is gone.
    const isLeftPaused = (charge) =>
      charge.cancelReason === 'paused' && !charge.fixed && wanted.includes(charge.scheduledFor);
    expect([...held].filter(isLeftPaused)).toEqual([]);
  }
}

/** With no day picked, a new rhythm begins on the day after a cycle of the old one, or on a 1st. */
function expectCleanHandover({ before, after, begins }) {
  const [last, next] = [shift(begins.day, -1), begins.day].map((day) => cycleOf(after, day));
  if (
    cadenceOf(last.rhythm) === cadenceOf(next.rhythm) ||
    before.changes.some(({ from }) => from === begins.day)
  )
    return;
  const old = { ...after, changes: after.changes.filter(({ from }) => from < begins.day) };
  const endsCycle =
    cycleOf(old, begins.day).key !== last.key &&
    periodOf(last.rhythm, begins.day) !== periodOf(last.rhythm, shift(begins.day, -1));
  expect(next.rhythm.unit === 'month' ? begins.day.endsWith('-01') : endsCycle).toBe(true);
}

test('in random histories Save does what its list said, and each visit is billed once', async () => {
  await fc.assert(
    fc.asyncProperty(histories, (history) =>
      play(history, async ({ world, step, before, preview, answers }) => {
        const [charges, today] = [await world.charges(), world.today()];
        for (const client of world.clients)
          for (const schedule of await world.schedules(client))
            expectEachVisitBilledOnce(schedule, charges, before, today);
        if (!preview) return;

        expect(liveOf(charges).map(shown).sort()).toEqual(afterList(before, preview.lines));
        const [revision] = preview.revisions;
        if (revision?.begins && !answers.from) expectCleanHandover(revision);

        // What is owed for a visit that was made stays, and so does the price of what the user adjusted.
        const now = new Map(liveOf(charges).map((charge) => [charge.id, charge]));
        const mayReachPast = revision?.remakes || answers.removeEarlier || step.do === 'lead';
        for (const was of liveOf(before)) {
          const wasMade = was.visitDate <= today || was.scheduledFor <= today;
          if (wasMade && !mayReachPast) expect(now.get(was.id) && shown(now.get(was.id))).toBe(shown(was));
          if (was.fixed && now.has(was.id))
            expect((now.get(was.id).price ?? now.get(was.id)).total).toBe((was.price ?? was).total);
        }
      }).then(() => undefined),
    ),
    runs(60),
  );
});
