import { addType } from '@/testing/books';
import { makeWorld } from '@/testing/world';
import { priceRiseEdit, repriceEdit } from '../edits';
import { readClient } from '../reads/clients';
import { saveEdit } from '../revising';
import { saveTaxRate } from '../taxRates';
import { undo } from '../undo';

test('a tax rate edited for new charges only shows the real price, and can be applied later', async () => {
  const world = await makeWorld();
  const { app } = world;
  const rate = await saveTaxRate(app, null, { name: 'VAT', percent: 21, inclusive: false });
  const client = await world.add({ taxRateId: rate.id });
  await saveTaxRate(app, rate.id, { ...rate, percent: 10 });
  const service = async () => (await readClient(app, client.id, 0)).services[0];
  expect(await service()).toMatchObject({ price: { total: 4840 }, withOldTax: 8 });
  await saveEdit(app, repriceEdit({ scheduleIds: [client.scheduleId] }));
  expect(await service()).toMatchObject({ price: { total: 4400 }, withOldTax: 0 });
});

test('16.00 and 22.00, up 5% to the nearest 0.50, are 17.00 and 23.00, with one Undo', async () => {
  const world = await makeWorld();
  const { app } = world;
  const type = await addType(world, 'Windows');
  const clients = [
    await world.add({ amount: 1600, serviceTypeId: type.id }),
    await world.add({ amount: 2200, serviceTypeId: type.id }),
  ];
  await world.addService(clients[0], { amount: 999 });
  const before = [await world.charges(), world.connection.dump().schedules];
  const services = { clientIds: clients.map(({ id }) => id), serviceTypeId: type.id };
  const done = await saveEdit(app, priceRiseEdit(services, { by: { percent: 5 }, step: 50 }, '2027-02-01'));
  const totalsOn = async (day) =>
    (await world.charges()).filter(({ dueDate }) => dueDate === day).map(({ total }) => total);
  expect([await totalsOn('2027-01-25'), await totalsOn('2027-02-01')]).toEqual([
    [1600, 2200, 999],
    [1700, 2300, 999],
  ]);
  await undo(app, done);
  expect([await world.charges(), world.connection.dump().schedules]).toEqual(before);

  await saveEdit(app, priceRiseEdit(services, { by: { amount: 40 }, step: 500 }, '2027-02-01'));
  expect(await totalsOn('2027-02-01')).toEqual([1600, 2200, 999]);
});

test('a rise past the largest amount names the client, and changes nobody', async () => {
  const world = await makeWorld();
  const clients = [
    await world.add({ amount: 1600 }),
    await world.add({ name: 'Town hall', amount: 99_000_000 }),
  ];
  const rise = priceRiseEdit(
    { clientIds: clients.map(({ id }) => id) },
    { by: { percent: 5 }, step: 1 },
    '2027-02-01',
  );
  await expect(saveEdit(world.app, rise)).rejects.toMatchObject({
    code: 'riseTooLarge',
    details: { name: 'Town hall' },
  });
  expect(new Set((await world.charges()).map(({ total }) => total))).toEqual(new Set([1600, 99_000_000]));
});
