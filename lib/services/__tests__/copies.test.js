import { addDays } from '@/lib/rules/days';
import { gardenRound, seededBook } from '@/testing/books';
import { makeWorld } from '@/testing/world';
import { moveCharges, saveNote } from '../adjusting';
import { readCopy } from '../backupSources';
import { deleteClient } from '../clients';
import { skip } from '../callingOff';
import { collect } from '../collecting';
import { changeCurrency } from '../profile';
import { saveEdit } from '../revising';
import { deleteServiceType, listServiceTypes, usualAmountEdit } from '../serviceTypes';
import { deleteTaxRateEdit, listTaxRates, taxRateEdit } from '../taxRates';
import { keepCopies } from '../upkeep';

const listed = async (world) => (await world.copies()).map(({ reason, state }) => `${reason} ${state}`);
const note = async (world, text) => saveNote(world.app, (await world.charges())[0].id, text);
const noteIn = async (world, copy) => (await readCopy(world.app, copy)).book.charges[0].note;

test('a day with a change gets one copy, which follows the day’s last change; other days get none', async () => {
  const world = await gardenRound();
  await keepCopies(world.app);
  expect(await world.copies()).toMatchObject([{ reason: 'daily', state: 'whole', counts: { clients: 6 } }]);

  world.setClock('2027-01-06T10:05');
  await note(world, 'Morning');
  await keepCopies(world.app);
  expect(await noteIn(world, (await world.copies())[0])).toBe('');
  world.setClock('2027-01-06T10:31');
  await keepCopies(world.app);
  expect(await noteIn(world, (await world.copies())[0])).toBe('Morning');

  // The app is closed before it can copy this, and the next launch makes up for it.
  await note(world, 'Last thing');
  for (const day of ['2027-01-07', '2027-01-08']) {
    await world.openOn(day);
    await keepCopies(world.app, { atOnce: true });
  }
  const [copy, ...others] = await world.copies();
  expect([new Date(copy.at), await noteIn(world, copy), others]).toEqual([
    new Date('2027-01-06T10:31'),
    'Last thing',
    [],
  ]);
});

test('a book with no clients takes no daily copy, so it cannot replace the last real one', async () => {
  const world = await makeWorld();
  const client = await world.add();
  await keepCopies(world.app);
  await deleteClient(world.app, client.id);
  await keepCopies(world.app, { atOnce: true });
  expect((await world.copies()).map(({ reason, counts }) => [reason, counts.clients])).toEqual([
    ['delete', 1],
    ['daily', 1],
  ]);
});

const open = async (world) =>
  (await world.charges()).filter(({ status }) => status === 'pending').map(({ id }) => id);
const firstType = async ({ app }) => (await listServiceTypes(app)).find(({ name }) => name === 'Lawn care');
const firstRate = async ({ app }) => (await listTaxRates(app))[0];

test.each([
  [
    'deleting a client',
    'delete',
    async (world) => deleteClient(world.app, (await world.charges())[0].clientId),
  ],
  ['collecting many', 'bulk', async (world) => collect(world.app, await open(world))],
  ['skipping many', 'bulk', async (world) => skip(world.app, await open(world))],
  ['moving many', 'bulk', async (world) => moveCharges(world.app, await open(world), '2027-02-01')],
  [
    'merging a type',
    'bulk',
    async (world) => deleteServiceType(world.app, (await firstType(world)).id, null),
  ],
  [
    'deleting a tax rate',
    'bulk',
    async (world) => saveEdit(world.app, deleteTaxRateEdit((await firstRate(world)).id, null)),
  ],
  [
    'a new tax for everyone',
    'bulk',
    async (world) => {
      const rate = await firstRate(world);
      await saveEdit(world.app, taxRateEdit(rate.id, { ...rate, percent: 5 }));
    },
  ],
  [
    'a new price for a type',
    'bulk',
    async (world) => {
      const type = await firstType(world);
      await saveEdit(world.app, usualAmountEdit(type.id, { ...type, usualAmount: 5000 }));
    },
  ],
])('%s can be taken back a day later from its copy', async (_, reason, action) => {
  const world = await gardenRound();
  const book = async () => ({ ...JSON.parse(await world.exportText()), exportedAt: null });
  const before = await book();
  await action(world);
  expect(await book()).not.toEqual(before);
  world.setClock('2027-01-07');
  await keepCopies(world.app);
  expect(await listed(world)).toEqual(['daily whole', `${reason} whole`]);
  world.setClock('2027-01-06');
  await world.restoreCopy((await world.copies())[1]);
  expect(await book()).toEqual(before);
});

test('a change of decimals takes a copy, and collecting a few takes none', async () => {
  const world = await makeWorld();
  await world.add();
  await changeCurrency(world.app, 'CLP');
  await collect(world.app, await open(world));
  expect(await listed(world)).toEqual(['bulk whole']);
});

test('a client is not deleted when the copy cannot be written', async () => {
  const world = await gardenRound();
  const before = world.connection.dump();
  jest.spyOn(world.app.files, 'write').mockRejectedValueOnce(new Error('No space left'));
  await expect(deleteClient(world.app, before.clients[0].id)).rejects.toThrow('No space left');
  expect([world.connection.dump(), [...world.files.keys()]]).toEqual([before, []]);
});

test('a copy that does not read back drops no older one', async () => {
  const world = await gardenRound();
  await keepCopies(world.app);
  const good = await world.copies();
  await note(world, 'Later');
  const { write } = world.app.files;
  jest.spyOn(world.app.files, 'write').mockImplementation((file) => write(file, ['{"format":"client-pay']));
  await expect(keepCopies(world.app, { atOnce: true })).rejects.toThrow('did not read back');
  await expect(deleteClient(world.app, (await world.charges())[0].clientId)).rejects.toThrow(
    'did not read back',
  );
  expect(await world.copies()).toEqual(good);
});

test('in a large book the copy before a deletion is read back afterwards, and removed if it is bad', async () => {
  const world = await seededBook({ seed: 1, clientCount: 20, chargeCount: 3000 });
  for (const client of world.connection.dump().clients.slice(1, 3)) await deleteClient(world.app, client.id);
  expect(await listed(world)).toEqual(['delete unchecked', 'delete unchecked']);
  world.files.set(`copies/${(await world.copies())[0].file.name}`, Buffer.from('{"format":'));
  await keepCopies(world.app);
  expect(await listed(world)).toEqual(['daily whole', 'delete whole']);
});

test('copies of a book with a damaged record are marked, and never push out a whole one', async () => {
  const world = await gardenRound();
  await keepCopies(world.app);
  world.connection.all(`UPDATE charges SET dueDate = '2026-08-0u' WHERE rowid = 3`);
  for (let day = 1; day <= 60; day += 1) {
    await world.openOn(addDays('2027-01-06', day));
    await note(world, `Day ${day}`);
    expect(await keepCopies(world.app)).toMatchObject({ isFlawed: true });
  }
  expect((await listed(world)).filter((copy) => copy === 'daily whole')).toHaveLength(1);
  expect((await world.copies()).length).toBeLessThan(15);
});

test('a tap in the middle of a copy goes first, and the copy is taken again whole', async () => {
  const world = await seededBook({ seed: 1, clientCount: 20, chargeCount: 3000 });
  const ids = await open(world);
  let pauses = 0;
  const pause = async () => {
    if ((pauses += 1) === 22) await collect(world.app, [ids[0], ids.at(-1)]);
  };
  await keepCopies(world.app, { pause });
  expect([pauses > 22, await world.copies()]).toEqual([true, []]);
  await keepCopies(world.app, { pause });
  const { book } = await readCopy(world.app, (await world.copies())[0]);
  expect(book.charges.filter(({ id, collectedAt }) => collectedAt && ids.includes(id))).toHaveLength(2);
});
