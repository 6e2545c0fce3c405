import { makeWorld } from '@/testing/world';
import { moveCharges } from '../adjusting';
import { deleteClient } from '../clients';
import { skip } from '../callingOff';
import { collect } from '../collecting';
import { recordPayment } from '../payments';
import { updateProfile } from '../profile';
import { alignReminders } from '../reminders';

let world;
beforeEach(async () => (world = await makeWorld()));

async function scheduled(charge) {
  await alignReminders(world.app);
  return [...world.scheduled.values()].filter(({ chargeId }) => !charge || chargeId === charge.id);
}

test('a reminder comes the chosen days before, and an alert the day after, at the chosen hour', async () => {
  await world.add();
  await updateProfile(world.app, { reminderHour: 18, reminderDaysBefore: 3 });
  expect(await scheduled(await world.on('2027-01-11'))).toMatchObject([
    {
      kind: 'reminder',
      fireAt: new Date(2027, 0, 8, 18),
      title: 'Payment coming up: Ana Ruiz',
      body: '$40.00 is due on Mon, Jan 11.',
    },
    { kind: 'overdue', fireAt: new Date(2027, 0, 12, 18) },
  ]);
});

test('only the 60 nearest are scheduled, none in the past, and they are topped up', async () => {
  for (let count = 0; count < 5; count += 1) await world.add({ frequency: 'daily', startDate: '2027-01-01' });
  for (const [day, first, last] of [
    ['2027-01-06', 7, 12],
    ['2027-01-09', 10, 15],
  ]) {
    await world.openOn(day);
    const days = (await scheduled()).map(({ fireAt }) => fireAt.getDate());
    expect([days.length, Math.min(...days), Math.max(...days)]).toEqual([60, first, last]);
  }
});

test('they follow collecting, skipping, moving, part payment, language and deleting', async () => {
  const client = await world.add();
  const [paid, skipped, moved, split] = await world.charges();
  await scheduled();
  await collect(world.app, [paid.id]);
  await skip(world.app, [skipped.id]);
  await moveCharges(world.app, [moved.id], '2027-01-28');
  await recordPayment(world.app, client.id, {
    amount: 1500,
    day: world.today(),
    method: '',
    note: '',
    chargeId: split.id,
  });
  await updateProfile(world.app, { language: 'es' });
  expect([await scheduled(paid), await scheduled(skipped)]).toEqual([[], []]);
  expect((await scheduled(moved)).map(({ fireAt }) => fireAt.getDate())).toEqual([27, 29]);
  expect((await scheduled(split))[0].body).toMatch(/^\$25\.00, vence/);
  await deleteClient(world.app, client.id);
  expect(await scheduled()).toEqual([]);
  expect(world.connection.dump().notification_records).toEqual([]);
});

test('without permission nothing is scheduled, and a rebuild replaces what the system lost', async () => {
  await world.add();
  world.permission = 'denied';
  expect(await scheduled()).toEqual([]);
  world.permission = 'granted';
  const { length } = await scheduled();
  world.scheduled.clear();
  await alignReminders(world.app, { rebuild: true });
  expect([length, world.scheduled.size]).toEqual([16, 16]);
});
