import * as fc from 'fast-check';
import { isOpen } from '@/lib/rules/charges';
import { addDays } from '@/lib/rules/days';
import { histories, play, steps } from '@/testing/histories';
import { runs } from '@/testing/runs';
import { dateThemToday, keepTheirDates } from '../misdated';

const sum = (charges) => charges.reduce((total, charge) => total + charge.total, 0);
const paidIn = (charges) => sum(charges.filter(({ status }) => status === 'collected'));
const mondayOf = (day) => addDays(day, 1 - (new Date(day).getUTCDay() || 7));

const excursions = fc.record({
  history: histories,
  days: fc.oneof(fc.integer({ min: -400, max: -120 }), fc.integer({ min: 181, max: 1200 })),
  edits: fc.array(
    steps.filter((step) => step.do !== 'wait' && step.do !== 'wrongClock'),
    { minLength: 1, maxLength: 6 },
  ),
  datesToday: fc.boolean(),
});

test('a wrong date that the user confirms and works under loses no payment and no debt', async () => {
  await fc.assert(
    fc.asyncProperty(excursions, async ({ history, days, edits, datesToday }) => {
      // No waiting beforehand: a gap in use would explain a step back, and then no debt is held.
      const world = await play({
        ...history,
        steps: history.steps.filter((step) => step.do !== 'wait' && step.do !== 'wrongClock'),
      });
      const today = world.today();
      const owed = (await world.charges()).filter((charge) => isOpen(charge) && charge.dueDate <= today);
      const touched = new Set();

      await world.openOn(addDays(today, days));
      await world.playOn(edits, ({ step, target, client, before }) => {
        if (target) touched.add(target.id);
        if (step.do === 'pay')
          before.filter(({ clientId }) => clientId === client.id).forEach(({ id }) => touched.add(id));
        if (step.do === 'uncollect') touched.add(target.splitFromId);
      });
      const paid = paidIn(await world.charges());
      await world.openOn(today);
      await (datesToday ? dateThemToday : keepTheirDates)(world.app);

      const charges = await world.charges();
      expect(paidIn(charges)).toBe(paid);
      expect(charges).toEqual(expect.arrayContaining(owed.filter(({ id }) => !touched.has(id))));
      if (days < 0) return;

      const untouched = charges.filter(
        (charge) => isOpen(charge) && !charge.fixed && !charge.note && !touched.has(charge.id),
      );
      const paidAhead = new Set(
        charges.filter(({ status }) => status === 'collected').map(({ clientId }) => clientId),
      );
      expect(
        untouched.filter(({ dueDate, clientId }) => dueDate > addDays(today, 92) && !paidAhead.has(clientId)),
      ).toEqual([]);
      if (datesToday)
        expect(
          charges.filter(
            ({ collectedAt }) => collectedAt && new Date(collectedAt) > new Date(`${today}T23:59`),
          ),
        ).toEqual([]);

      // Billing goes on: a year and a half later, every active client has a charge in each of the last months.
      await world.openOn(addDays(today, 540));
      for (const client of await Promise.all(world.clients.map(world.client))) {
        if (!client.active || client.startDate > addDays(today, 400)) continue;
        const weeks = (await world.charges(client))
          .filter(({ scheduledFor }) => scheduledFor)
          .map(({ scheduledFor }) => mondayOf(scheduledFor));
        expect(weeks.filter((week) => week > addDays(today, 480) && week <= addDays(today, 560))).not.toEqual(
          [],
        );
      }
    }),
    runs(40),
  );
});
