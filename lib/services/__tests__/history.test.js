import * as fc from 'fast-check';
import { histories, play } from '@/testing/histories';
import { runs } from '@/testing/runs';
import { makeWorld } from '@/testing/world';
import { refresh } from '../action';

// The calendar here is written apart from the app's, in UTC, so that the two cannot share a mistake.
const DAY_MS = 86_400_000;
const shift = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
const weekdayOf = (day) => new Date(day).getUTCDay() || 7;
const weekOf = (day) => Math.floor((Date.parse(day) / DAY_MS + 3) / 7);
const monthOf = (day) => day.slice(0, 7);
const sum = (charges, field = 'total') => charges.reduce((total, charge) => total + charge[field], 0);

const holders = (charges) =>
  charges.filter(
    (charge) =>
      charge.kind === 'scheduled' && (charge.status !== 'cancelled' || charge.cancelReason === 'skipped'),
  );

function blocks({ scheduledFor: held, scheduledFrequency: heldAs }, day, frequency) {
  if (held === day) return true;
  if (heldAs === 'monthly') return monthOf(held) === monthOf(day);
  if (heldAs === 'daily' || frequency === 'monthly') return false;
  return Math.abs(weekOf(held) - weekOf(day)) <= (heldAs === 'biweekly' && frequency === 'biweekly' ? 1 : 0);
}

function isBillingDay({ frequency, collectionDay, workDays, anchorWeek }, day) {
  if (frequency === 'daily') return workDays.includes(weekdayOf(day));
  if (frequency !== 'monthly')
    return (
      weekdayOf(day) === collectionDay &&
      (frequency === 'weekly' || (weekOf(day) - weekOf(anchorWeek)) % 2 === 0)
    );
  const date = Number(day.slice(8));
  return date === collectionDay || (date < collectionDay && shift(day, 1).endsWith('-01'));
}

/** The earliest day that the rules let go unbilled: the start, and after a change of frequency what was paid ahead. */
function trackFloors() {
  const floors = new Map();
  return {
    of: (client, fallback) => [floors.get(client.id) ?? fallback, client.startDate].sort().at(-1),
    note(now, was, charges, today) {
      const datesChanged = ['collectionDay', 'workDays', 'startDate', 'active'].some(
        (term) => String(now[term]) !== String(was[term]),
      );
      if (now.frequency === was.frequency) {
        if (datesChanged) floors.set(now.id, [floors.get(now.id) ?? today, today].sort().at(-1));
        return;
      }
      let floor = shift(today, 1);
      for (const paid of holders(charges).filter(
        ({ clientId, status }) => clientId === now.id && status === 'collected',
      )) {
        const asItself = { ...paid, scheduledFrequency: paid.scheduledFrequency.replace('bi', '') };
        let end = paid.scheduledFor;
        while (blocks(asItself, end, 'daily')) end = shift(end, 1);
        if (end > floor) floor = end;
      }
      floors.set(now.id, floor);
    },
  };
}

async function expectNoPeriodDroppedOrDoubled(world, before, charges, floors) {
  const knownIds = new Set(holders(before).map((charge) => charge.id + charge.scheduledFor));
  for (const client of await Promise.all(world.clients.map(world.client))) {
    const held = holders(charges).filter((charge) => charge.clientId === client.id);
    const made = held.filter(
      (charge) =>
        !knownIds.has(charge.id + charge.scheduledFor) &&
        !(charge.fixed && before.some(({ id }) => id === charge.id)),
    );
    const doubled = made.filter((charge) =>
      held.some((other) => other !== charge && blocks(other, charge.scheduledFor, charge.scheduledFrequency)),
    );
    expect(doubled).toEqual([]);

    const dropped = [];
    const horizon = shift(world.today(), client.frequency === 'daily' ? 14 : 60);
    for (
      let day = floors.of(client, client.startDate);
      client.active && day <= horizon;
      day = shift(day, 1)
    ) {
      if (isBillingDay(client, day) && !held.some((charge) => blocks(charge, day, client.frequency)))
        dropped.push(day);
    }
    expect(dropped).toEqual([]);
  }
}

function expectTermsLeaveFixedChargesAlone(step, before, byId) {
  const pricing = (charge) =>
    charge && [charge.id, charge.subtotal, charge.taxAmount, charge.note, charge.scheduledFor];
  const fixed = before.filter((charge) => charge.fixed);
  expect(fixed.map(({ id }) => pricing(byId.get(id)))).toEqual(fixed.map(pricing));
  // Switching a client off or on is the one step that may cancel, reopen or (when asked) move them.
  if (step.do === 'edit') expect(fixed.map(({ id }) => byId.get(id))).toEqual(fixed);
}

test('random histories keep the book right', async () => {
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      const floors = trackFloors();
      await play(history, async ({ world, step, client, target, before, recorded }) => {
        const today = world.today();
        const charges = await world.charges();
        const byId = new Map(charges.map((charge) => [charge.id, charge]));
        const changesTerms = step.do === 'edit' || step.do === 'toggle';
        if (changesTerms) floors.note(await world.client(client), client, before, today);

        await expectNoPeriodDroppedOrDoubled(world, before, charges, floors);
        expect(charges.filter((charge) => charge.subtotal + charge.taxAmount !== charge.total)).toEqual([]);
        expect(
          charges.filter(({ status, dueDate }) => status === (dueDate < today ? 'pending' : 'overdue')),
        ).toEqual([]);
        expect(sum(charges.filter((charge) => charge.status === 'collected'))).toBe(recorded);

        const paidBefore = before.filter(
          (charge) => charge.status === 'collected' && charge.id !== target?.id,
        );
        expect(paidBefore.map(({ id }) => byId.get(id))).toEqual(paidBefore);
        expect(before.filter(({ id, note }) => note !== '' && !byId.get(id)?.note)).toEqual([]);
        if (step.do === 'nothing') expect(charges).toEqual(before);
        if (step.do === 'part' || step.do === 'uncollect')
          expect([sum(charges), sum(charges, 'taxAmount')]).toEqual([sum(before), sum(before, 'taxAmount')]);
        if (changesTerms) expectTermsLeaveFixedChargesAlone(step, before, byId);

        const statements = [];
        world.connection.onStatement = (source) => statements.push(source.trim().split(' ')[0]);
        await refresh(world.app);
        world.connection.onStatement = null;
        expect(statements).toEqual(['SELECT']);
      });
    }),
    runs(60),
  );
});

test('export, restore on an empty app, and export give the same data, and the same charges 90 days later', async () => {
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      const original = await play(history);
      const text = await original.exportText();
      const copy = await makeWorld({ today: original.today(), setUp: false });
      await copy.restoreText(text);
      const withoutPlan = (json) => ({ ...JSON.parse(json), entitlement: null });
      expect(withoutPlan(await copy.exportText())).toEqual(withoutPlan(text));

      const known = new Set((await original.charges()).map((charge) => charge.id));
      const later = async (world) => {
        await world.openOn(shift(world.today(), 90));
        return (await world.charges()).map((charge) => ({
          ...charge,
          id: known.has(charge.id) && charge.id,
        }));
      };
      expect(await later(copy)).toEqual(await later(original));
    }),
    runs(25),
  );
});
