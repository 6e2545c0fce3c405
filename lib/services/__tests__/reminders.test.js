import { dayOf } from '@/lib/rules/days';
import { makeWorld } from '@/testing/world';
import { addOneOff, moveCharges } from '../adjusting';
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
  for (let collectionDay = 1; collectionDay <= 7; collectionDay += 1)
    await world.add({ collectionDay, startDate: '2027-01-01' });
  for (const [day, first, last] of [
    ['2027-01-06', '2027-01-07', '2027-02-05'],
    ['2027-01-09', '2027-01-10', '2027-02-08'],
  ]) {
    await world.openOn(day);
    const days = (await scheduled()).map(({ fireAt }) => dayOf(fireAt)).sort();
    expect([days.length, days[0], days.at(-1)]).toEqual([60, first, last]);
  }
});

const firingOn = async (day) => (await scheduled()).filter(({ fireAt }) => dayOf(fireAt) === day);

test('more than three at once are one summary, which follows collecting until three are left', async () => {
  for (let count = 0; count < 5; count += 1) await world.add();
  const [first, second] = await world.charges();
  expect(await firingOn('2027-01-10')).toMatchObject([
    { chargeId: '', kind: 'reminder', title: '5 charges coming up', body: '$200.00 is due on Mon, Jan 11.' },
  ]);
  await collect(world.app, [first.id]);
  expect(await firingOn('2027-01-12')).toMatchObject([
    { kind: 'overdue', title: '4 charges overdue', body: '$160.00 was due on Mon, Jan 11.' },
  ]);
  await collect(world.app, [second.id]);
  expect((await firingOn('2027-01-10')).map(({ title }) => title)).toEqual(
    Array(3).fill('Payment coming up: Ana Ruiz'),
  );
  await addOneOff(world.app, (await world.charges())[2].clientId, {
    amount: 500,
    day: '2027-01-11',
    note: '',
  });
  expect(await firingOn('2027-01-10')).toMatchObject([{ title: '4 charges coming up' }]);
});

test('reminders and alerts at one time count together, and a large round is covered for two months', async () => {
  for (let count = 0; count < 14; count += 1) await world.add({ collectionDay: 1 + (count % 7) });
  expect(await firingOn('2027-01-08')).toMatchObject([
    {
      kind: 'overdue',
      title: '2 charges overdue · 2 charges coming up',
      body: '$80.00 was due on Thu, Jan 7. $80.00 is due on Sat, Jan 9.',
    },
  ]);
  expect([(await scheduled()).length, (await firingOn('2027-03-06')).length]).toEqual([60, 1]);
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
