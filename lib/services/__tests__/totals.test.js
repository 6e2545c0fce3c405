import * as fc from 'fast-check';
import { membersOf } from '@/lib/db/queries/chargeRows';
import { LIST_KINDS } from '@/lib/rules/chargeLists';
import { calendar, dayOf } from '@/lib/rules/days';
import { totalOf } from '@/lib/rules/money';
import { gardenRound } from '@/testing/books';
import { histories, play } from '@/testing/histories';
import { runs } from '@/testing/runs';
import { reportOf } from '@/testing/service';
import { makeWorld } from '@/testing/world';
import { collect } from '../collecting';
import { readChargeList } from '../reads/chargeList';
import { readClients } from '../reads/clientList';
import { readDashboard } from '../reads/dashboard';
import { readFigures } from '../reads/figures';

const ALL = 100_000;
const list = (world, kind, more = {}, limit = ALL) =>
  readChargeList(world.app, { kind, day: world.today(), filter: {}, ...more }, limit);
const dayListed = ({ collectedAt, paidAt = collectedAt, dueDate }) =>
  paidAt ? dayOf(new Date(paidAt)) : dueDate;
// What is collected is listed and counted in payments, and what is open in charges.
const entriesOf = (charges) => [...new Set(charges.map(({ id, paymentId }) => paymentId ?? id))];
const tallied = (charges) => ({ count: entriesOf(charges).length, total: totalOf(charges) });
const idsIn = (row) => (row.paidAt ? [row.id] : membersOf(row).map(({ id }) => id));
const within = (charge, { from, to }) => dayListed(charge) >= from && dayListed(charge) <= to;

test('each card equals the sum of its list and of its groups, on random books and dates', async () => {
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      const world = await play(history);
      const charges = await world.charges();
      const { week, month } = calendar(world.today());
      const belongs = {
        pending: (charge) => charge.status === 'pending',
        overdue: (charge) => charge.status === 'overdue',
        week: (charge) => charge.status === 'collected' && within(charge, week),
        month: (charge) => charge.status !== 'cancelled' && within(charge, month),
      };
      const figures = await readFigures(world.app);
      for (const kind of LIST_KINDS) {
        const expected = charges.filter(belongs[kind]);
        const shown = await list(world, kind);
        expect(figures[kind]).toMatchObject(tallied(expected));
        expect(shown).toMatchObject(tallied(expected));
        const rows = shown.groups.flatMap((group) => group.rows);
        expect(rows.flatMap(idsIn).sort()).toEqual(entriesOf(expected).sort());
        for (const group of shown.groups) {
          expect(group).toMatchObject({
            count: group.rows.flatMap(idsIn).length,
            total: totalOf(group.rows),
          });
          expect(
            group.rows.filter((row) => (row.status ?? 'collected') !== group.status || !within(row, group)),
          ).toEqual([]);
        }
        // A page never ends in the middle of a row's visits.
        expect((await list(world, kind, {}, 2)).groups.flatMap((group) => group.rows)).toEqual(
          rows.slice(0, 2),
        );
        const filtered = await list(world, kind, {
          filter: { serviceTypeId: world.serviceTypeId, search: 'client' },
        });
        const ofType = tallied(expected.filter((charge) => charge.serviceTypeId === world.serviceTypeId));
        expect([filtered, totalOf(filtered.groups.flatMap((group) => group.rows))]).toMatchObject([
          ofType,
          ofType.total,
        ]);
      }
      const reports = await reportOf(world);
      expect(totalOf(reports.premium.lateClients)).toBe(figures.overdue.total);
      expect(reports.premium).toMatchObject({
        collected: figures.month.collected,
        expected: figures.month.total,
      });
    }),
    runs(30),
  );
});

test('overdue is grouped by age and pending by nearness', async () => {
  const world = await gardenRound();
  const titles = async (kind) => (await list(world, kind)).groups.map(({ title, total }) => [title, total]);
  expect(await titles('overdue')).toEqual([
    ['over30', 15000],
    ['from8To30', 10500],
    ['upTo7', 6000],
  ]);
  await world.openOn('2027-01-11');
  expect((await titles('pending')).slice(0, 3)).toEqual([
    ['day', 4500],
    ['restOfWeek', 7500],
    ['week', 18000],
  ]);
});

test('weeks and months are local', async () => {
  const world = await makeWorld({ today: '2028-02-29T23:30' });
  await world.add({ amount: 5000 });
  await collect(world.app, [(await world.charges())[0].id]);
  await world.openOn('2028-03-05T23:59');
  const { week, premium } = await reportOf(world);
  expect([week.total, ...premium.bars.slice(-2).map((month) => month.total)]).toEqual([5000, 5000, 0]);
  await world.openOn('2028-03-06T00:00');
  expect((await reportOf(world)).week.total).toBe(0);
});

test('the dashboard lists today through today + 7, and projects daily clients apart', async () => {
  const world = await makeWorld();
  await world.add({ frequency: 'daily', amount: 1000, workDays: [1, 2, 3, 4, 5] });
  const figures = await readFigures(world.app);
  const { upcoming, projection } = await readDashboard(world.app, ALL);
  expect([upcoming[0].from, upcoming.at(-1).from]).toEqual(['2027-01-06', '2027-01-13']);
  expect([figures.month.total, projection]).toEqual([11000, 7000]);
});

test('search and sorting ignore case, accents and extra spaces', async () => {
  const world = await makeWorld();
  for (const name of ['Zoe', ' Álvarez  Muñoz ', 'amaya', '100%_real', "O'Neil; DROP TABLE clients"])
    await world.add({ name });
  const names = async (search) => (await readClients(world.app, { search }, ALL)).rows.map((row) => row.name);
  expect(await names('')).toEqual([
    '100%_real',
    'Álvarez Muñoz',
    'amaya',
    "O'Neil; DROP TABLE clients",
    'Zoe',
  ]);
  expect(await names('  ALVAREZ   munoz')).toEqual(['Álvarez Muñoz']);
  for (const search of ['%', '_']) expect(await names(search)).toEqual(['100%_real']);
  expect(await names("'")).toHaveLength(1);
});
