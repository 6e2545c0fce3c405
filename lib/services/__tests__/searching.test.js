import { searchFor } from '@/lib/rules/searching';
import { addType } from '@/testing/books';
import { rhythmOf } from '@/testing/service';
import { makeWorld } from '@/testing/world';
import { addOneOff } from '../adjusting';
import { collect } from '../collecting';
import { readChargeList } from '../reads/chargeList';
import { readClients } from '../reads/clientList';

async function round() {
  const world = await makeWorld();
  const gutters = await addType(world, 'Gutters');
  const ana = await world.add({
    name: 'Ana',
    address: '11 Oak Road',
    phone: '07700 900118',
    amount: 1800,
    startDate: '2027-01-04',
  });
  await world.add({
    name: 'Bo',
    address: '9 Oak Road',
    notes: 'Gate 4418, añoso dog',
    amount: 900,
    startDate: '2026-12-28',
    ...rhythmOf('week', 1, [2]),
  });
  await world.add({
    name: 'Cy',
    address: '2 Elm Row',
    serviceTypeId: gutters.id,
    amount: 1800,
    startDate: '2027-06-01',
  });
  const di = await world.add({
    name: 'Di',
    phone: '+34 600 11 22 33',
    amount: 5000,
    ...rhythmOf('week', 1, [3]),
  });
  const names = async (search, order) =>
    (await readClients(world.app, searchFor(search, 2), 30, order)).rows.map(({ name }) => name).join(' ');
  return { world, ana, di, names };
}

test.each([
  ['oak road', 'Ana Bo'],
  ['ROAD, 9', 'Bo'],
  ['18', 'Ana Bo'],
  ['$18.00', 'Ana Bo'],
  ['9,00', 'Bo'],
  ['50', 'Di'],
  ['900 118', 'Ana'],
  ['07700900118', 'Ana'],
  ['600112233', 'Di'],
  ['gutt elm', 'Cy'],
  ['4418', 'Bo'],
  ['anoso', 'Bo'],
  ['%', ''],
])('“%s” finds %s', async (search, found) => {
  expect(await (await round()).names(search)).toBe(found);
});

test('a search follows an edit and a payment', async () => {
  const { world, ana, names } = await round();
  await world.edit(ana, { address: '3 Birch Way', label: 'Pablo' });
  expect([await names('oak'), await names('birch'), await names('pablo')]).toEqual(['Bo', 'Ana', 'Ana']);
  await collect(world.app, [(await world.on('2027-01-04', ana)).id]);
  expect(await names('18')).toBe('Bo');
});

test('in a list of charges, an amount also finds the charges of that amount, and the total follows', async () => {
  const { world, di } = await round();
  await addOneOff(world.app, di.id, { amount: 7700, day: '2027-01-20', note: '' });
  const list = (kind, search) =>
    readChargeList(world.app, { kind, day: world.today(), filter: searchFor(search, 2) }, 30);
  expect(await list('pending', '77')).toMatchObject({ count: 1, total: 7700, clientCount: 1 });
  expect(await list('overdue', 'oak')).toMatchObject({ count: 3, total: 3600, clientCount: 2 });
});

test('clients show what they owe, and sort by it, by next visit or along the street', async () => {
  const { world, names } = await round();
  await world.add({ name: 'Al', startDate: '2027-09-01' });
  await world.add({ name: 'Ab', active: false });
  expect((await readClients(world.app, {}, 30, 'owed')).rows.map(({ owed }) => owed)).toEqual([
    5000, 1800, 1800, 0, 0, 0,
  ]);
  expect(await names('', 'nextVisit')).toBe('Di Ana Bo Cy Al Ab');
  expect(await names('', 'address')).toBe('Cy Bo Ana Ab Al Di');
});
