import * as fc from 'fast-check';
import { isOpen } from '@/lib/rules/charges';
import { addDays } from '@/lib/rules/days';
import { totalOf } from '@/lib/rules/money';
import { histories, play, steps } from '@/testing/histories';
import { runs } from '@/testing/runs';
import { dateThemToday, keepTheirDates } from '../misdated';

const paidIn = (charges) => totalOf(charges.filter(({ status }) => status === 'collected'));
const priceOf = (charge) =>
  charge && charge.status !== 'cancelled' && [charge.id, charge.dueDate, (charge.price ?? charge).total];
const keepsTheDate = (step) => step.do !== 'wait' && step.do !== 'wrongClock';

const excursions = fc.record({
  history: histories,
  days: fc.oneof(fc.integer({ min: -400, max: -120 }), fc.integer({ min: 181, max: 1200 })),
  edits: fc.array(steps.filter(keepsTheDate), { minLength: 1, maxLength: 6 }),
  datesToday: fc.boolean(),
});

test('a wrong date that the user confirms and works under loses no payment and no debt', async () => {
  await fc.assert(
    fc.asyncProperty(excursions, async ({ history, days, edits, datesToday }) => {
      // No waiting beforehand: a gap in use would explain a step back, and then no debt is held.
      const world = await play({ ...history, steps: history.steps.filter(keepsTheDate) });
      const today = world.today();
      const owed = (await world.charges()).filter((charge) => isOpen(charge) && charge.visitDate <= today);
      const touched = new Set();

      await world.openOn(addDays(today, days));
      await world.playOn(edits, ({ step, target, answers, client }) => {
        if (target) touched.add(target.id);
        // The user named these, on the list of changes or by moving them.
        if (answers?.removeEarlier || step.do === 'lead')
          owed.filter(({ clientId }) => clientId === client.id).forEach(({ id }) => touched.add(id));
      });
      const paid = paidIn(await world.charges());
      await world.openOn(today);
      await (datesToday ? dateThemToday : keepTheirDates)(world.app);

      const charges = await world.charges();
      expect(paidIn(charges)).toBe(paid);
      const untouched = owed.filter(({ id }) => !touched.has(id));
      expect(untouched.map(({ id }) => priceOf(charges.find((charge) => charge.id === id)))).toEqual(
        untouched.map(priceOf),
      );
      if (days < 0) return;
      const isLeftOver = ({ status, fixed, note, price, scheduledFor }) =>
        status === 'pending' && !fixed && !note && !price && scheduledFor > addDays(today, 92);
      if (!datesToday) expect(charges.filter(isLeftOver)).toEqual([]);
      else
        expect(
          (await world.payments()).filter(({ paidAt }) => new Date(paidAt) > new Date(`${today}T23:59`)),
        ).toEqual([]);

      // Billing goes on: a year and a half later, each service that is running has had a charge in the last year.
      await world.openOn(addDays(today, 540));
      const later = await world.charges();
      for (const { id, startDate, pauses } of (
        await Promise.all(world.clients.map(world.schedules))
      ).flat()) {
        if (pauses.length > 0 || startDate > addDays(today, 100)) continue;
        const isRecent = ({ scheduleId, scheduledFor }) =>
          scheduleId === id && scheduledFor > addDays(today, 160) && scheduledFor <= addDays(today, 600);
        expect(later.filter(isRecent)).not.toEqual([]);
      }
    }),
    runs(40),
  );
});
