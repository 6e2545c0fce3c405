import { seededBook } from '@/testing/books';
import { collect, collectFromClient } from '../collecting';
import { readSession } from '../profile';
import { readChargeList } from '../reads/chargeList';
import { readDashboard } from '../reads/dashboard';
import { alignReminders } from '../reminders';

// This index holds only the charges that are overdue, so walking it does not read the history.
const OVERDUE_ONLY = /INDEX overdue_by_client/;

test('opening the app, opening a list and collecting never scan the charges table', async () => {
  const world = await seededBook({ seed: 1, clientCount: 20, chargeCount: 2000 });
  const { app, connection } = world;
  const charge = (await world.charges()).find(({ status }) => status === 'overdue');
  const steps = [];
  connection.onStatement = (source, params) => {
    if (/\bcharges\b/.test(source))
      steps.push(...connection.all(`EXPLAIN QUERY PLAN ${source}`, params).map((row) => row.detail));
  };

  await world.openOn('2027-01-20');
  await readSession(app);
  await readDashboard(app, 30);
  await alignReminders(app);
  for (const kind of ['pending', 'overdue', 'week', 'month'])
    await readChargeList(app, { kind, day: world.today(), filter: { search: 'a' } }, 30);
  await collect(app, [charge.id]);
  await collectFromClient(app, charge.clientId, 'owed');

  const onCharges = steps.filter((step) => /^(SCAN|SEARCH) (charges|c|t)\b/.test(step));
  expect(onCharges.length).toBeGreaterThan(30);
  expect(
    onCharges.filter((step) => !OVERDUE_ONLY.test(step) && !/^SEARCH .* INDEX \w+ \(/.test(step)),
  ).toEqual([]);
});
