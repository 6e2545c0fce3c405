import { seededBook } from '@/testing/books';
import { collect, collectFromClient } from '../collecting';
import { readSession } from '../profile';
import { readChargeList } from '../reads/chargeList';
import { readDashboard } from '../reads/dashboard';
import { readFigures } from '../reads/figures';
import { alignReminders } from '../reminders';

// These indexes hold only what is overdue or credit, so walking them does not read the history.
const OPEN_ONLY = /INDEX (overdue|credit)_by_client/;

test('opening the app, opening a list and collecting never scan the charges or the payments', async () => {
  const world = await seededBook({ seed: 1, clientCount: 20, chargeCount: 2000 });
  const { app, connection } = world;
  const charge = (await world.charges()).find(({ status }) => status === 'overdue');
  const steps = [];
  connection.onStatement = (source, params) => {
    if (/\b(charges|payments)\b/.test(source))
      steps.push(...connection.all(`EXPLAIN QUERY PLAN ${source}`, params).map((row) => row.detail));
  };

  await world.openOn('2027-01-20');
  await readSession(app);
  await readFigures(app);
  await readDashboard(app, 30);
  await alignReminders(app);
  for (const kind of ['pending', 'overdue', 'week', 'month'])
    await readChargeList(app, { kind, day: world.today(), filter: { search: 'a' } }, 30);
  await collect(app, [charge.id]);
  await collectFromClient(app, charge.clientId, 'owed');

  const onCharges = steps.filter((step) => /^(SCAN|SEARCH) (charges|payments|c|t)\b/.test(step));
  expect(onCharges.length).toBeGreaterThan(30);
  expect(
    onCharges.filter((step) => !OPEN_ONLY.test(step) && !/^SEARCH .* (INDEX \w+|PRIMARY KEY) \(/.test(step)),
  ).toEqual([]);
});
