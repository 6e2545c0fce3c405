import * as fc from 'fast-check';
import { addMonths, calendar } from '@/lib/rules/days';
import { statementOf } from '@/lib/rules/ledger/statement';
import { totalOf } from '@/lib/rules/money';
import { tutorsQuarter } from '@/testing/books';
import { histories, play } from '@/testing/histories';
import { runs } from '@/testing/runs';
import { wordsOf } from '@/testing/service';
import { makeHistoryCsv, makeHistoryPdf } from '../documents';
import { readClient } from '../reads/clients';

const historyOf = async ({ app }, { id }, from, to) =>
  wordsOf((await makeHistoryPdf(app, id, from && { range: { from, to } })).html);

test('a period has its opening balance, charges, payments and closing balance', async () => {
  const world = await tutorsQuarter();
  const { carmen, inigo, lucia } = world;
  const late = await historyOf(world, carmen, '2027-02-15', '2027-03-31');
  expect(late).toContain('Opening balance €121.00 Charges €121.00 Payments -€242.00 Closing balance €0.00');
  expect(late).not.toMatch(/Jan 10|Feb 10|Apr 1/);
  expect(await historyOf(world, inigo, '2027-02-01', '2027-02-28')).toContain(
    'Opening balance -€55.00 Charges €0.00 Payments €0.00 Refunds €11.00 Closing balance, in credit -€44.00',
  );
  expect(await historyOf(world, lucia)).toMatch(
    /Charges €90.00 Payments -€35.00 Tips in those payments €5.00 Written off -€30.00 Closing balance €30.00.*Still to come.*Apr 10/,
  );
  const csv = world.textOf(
    await makeHistoryCsv(world.app, carmen.id, { range: { from: '2027-02-01', to: '2027-02-28' } }),
  );
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining('2027-02-10,Collected,2027-02-20'),
  ]);
});

test('in random histories each month opens as the last one closed, and today’s balance is the client screen’s', async () => {
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      const world = await play(history);
      const [today, { id }, book] = [world.today(), world.clients[0], world.connection.dump()];
      const own = (table) => book[table].filter(({ clientId }) => clientId === id);
      const money = { charges: own('charges'), payments: own('payments'), refunds: own('refunds') };
      let balance = 0;
      for (
        let day = addMonths(history.firstDay, -5);
        calendar(day).month.from <= today;
        day = addMonths(day, 1)
      ) {
        const { opening, closing } = statementOf(money, calendar(day).month, today);
        expect(opening).toBe(balance);
        balance = closing;
      }
      const { tallies, ahead } = await readClient(world.app, id, 0);
      // Due already and paid, though its visit is to come: the screen calls that paid ahead.
      const early = totalOf(
        money.charges.filter((row) => row.paymentId && row.dueDate <= today && row.visitDate > today),
      );
      // Paid towards a later visit whose rest was written off.
      const stranded = totalOf(
        money.charges.filter(
          (row) =>
            row.visitDate > today &&
            money.charges.some((whole) => whole.id === row.splitFromId && whole.cancelReason),
        ),
      );
      expect(balance).toBe(tallies.owed.total + tallies.made.total - ahead.total + early - stranded);
    }),
    runs(60),
  );
});
