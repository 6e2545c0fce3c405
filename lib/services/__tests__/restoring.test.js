import { readFileSync } from 'node:fs';
import { gardenRound } from '@/testing/books';
import { fileOf } from '@/testing/files';
import { makeWorld } from '@/testing/world';
import { readPickedFile } from '../backupSources';
import { collect } from '../collecting';
import { makeReceipt } from '../receipts';
import { chooseFolder } from '../outsideFolder';
import { readSession } from '../profile';
import { readChargeList } from '../reads/chargeList';
import { readFellDue } from '../reads/fellDue';
import { readDataSummary } from '../reads/yourData';
import { dismissFellDue } from '../restoring';
import { keepCopies } from '../upkeep';

const fixture = (name) => readFileSync(`testing/fixtures/${name}`);
const nameOf = async (world) => (await readSession(world.app)).profile.name;
const withFields = (text, fields) => JSON.stringify({ ...JSON.parse(text), ...fields });

async function otherBook(name) {
  const world = await makeWorld({ name });
  await world.add({ name: `Client of ${name}` });
  return world.exportText();
}

async function receiptOf(world, index) {
  const { name } = await makeReceipt(
    world.app,
    (await world.charges()).filter((charge) => charge.collectedAt)[index],
  );
  return Number(name.split('-')[1]);
}

test('after one wrong file and then another, Undo brings my own book, a day later too', async () => {
  const world = await gardenRound();
  const mine = await world.charges();
  await world.restoreText(await otherBook('Wrong'));
  await world.restoreText(await otherBook('Wrong again'));
  await world.undoRestore();
  expect(await world.charges()).toEqual(mine);

  expect((await readDataSummary(world.app)).undo.step).toBe('restore');
  await world.undoRestore();
  expect(await nameOf(world)).toBe('Wrong again');
  await world.openOn('2027-01-07');
  await keepCopies(world.app);
  await world.undoRestore();
  expect(await nameOf(world)).toBe('Green Leaf Gardens');
});

test('thirty restores, with edits between them, never push out the copy of my own book', async () => {
  const world = await gardenRound();
  const mine = await world.charges();
  const wrong = await otherBook('Wrong');
  for (let round = 0; round < 30; round += 1) {
    await world.restoreText(wrong);
    if (round % 3 === 0) await world.add();
    await keepCopies(world.app, { atOnce: true });
  }
  await world.restoreCopy((await world.copies()).find(({ counts }) => counts.clients === 6));
  expect(await world.charges()).toEqual(mine);
});

test('work done in a restored book is kept by Undo, and comes back with Redo', async () => {
  const world = await gardenRound();
  await world.restoreText(await otherBook('Other'));
  await world.add({ name: 'Added since' });
  const edited = await world.charges();
  await world.undoRestore();
  await world.undoRestore();
  expect(await world.charges()).toEqual(edited);
});

test.each([
  ['another book', () => otherBook('Other')],
  ['this book', (world) => world.exportText()],
])('receipt 1, a file of %s whose counter is 240, Undo: the next is 2', async (_, file) => {
  const world = await gardenRound();
  expect(await receiptOf(world, 0)).toBe(1);
  await world.restoreText(withFields(await file(world), { nextReceiptNumber: 240 }));
  await world.add();
  await world.undoRestore();
  expect(await receiptOf(world, 1)).toBe(2);
});

test('no receipt number is given twice, across an older backup and its undo', async () => {
  const world = await gardenRound();
  const early = await world.exportText();
  expect(await receiptOf(world, 0)).toBe(1);
  await world.restoreText(early);
  expect(await receiptOf(world, 1)).toBe(2);
  await world.undoRestore();
  expect(await receiptOf(world, 2)).toBe(3);

  const newPhone = await makeWorld({ setUp: false });
  await newPhone.restoreText(await world.exportText());
  await newPhone.restoreText(early);
  expect(await receiptOf(newPhone, 0)).toBe(4);
});

test('a restore that cannot take its copy changes nothing', async () => {
  const world = await gardenRound();
  const [wrong, before] = [await otherBook('Wrong'), world.connection.dump()];
  const { write } = world.app.files;
  jest.spyOn(world.app.files, 'write').mockImplementationOnce((file) => write(file, ['{"format":']));
  await expect(world.restoreText(wrong)).rejects.toThrow('did not read back');
  expect([world.connection.dump(), await world.copies()]).toEqual([before, []]);
});

test('an old copy names the charges that fell due since, until they are ticked off or dismissed', async () => {
  const world = await makeWorld();
  await world.add({ collectionDay: 3, startDate: '2026-12-30' });
  await keepCopies(world.app);
  await world.openOn('2027-01-27');
  await world.restoreCopy((await world.copies())[0]);
  const listed = async () => (await readFellDue(world.app, 30)).groups.flatMap(({ rows }) => rows);
  expect((await listed()).map(({ dueDate }) => dueDate)).toEqual(['2027-01-13', '2027-01-20', '2027-01-27']);

  await world.openOn('2027-02-04');
  await collect(world.app, [(await listed())[0].id]);
  expect(await readFellDue(world.app, 0)).toMatchObject({ count: 2, total: 8000 });
  await dismissFellDue(world.app);
  expect(await listed()).toEqual([]);
});

test('the folder is the phone’s own: no backup holds it, and no restore changes it', async () => {
  const world = await gardenRound();
  await chooseFolder(world.app, 'content://my-folder');
  const backup = await world.exportText();
  expect(backup).not.toContain('my-folder');
  await world.restoreText(backup);
  expect((await readDataSummary(world.app)).state.folder).toBe('content://my-folder');

  const newPhone = await makeWorld({ setUp: false });
  await newPhone.restoreText(world.connection.bytes());
  expect((await readDataSummary(newPhone.app)).state.folder).toBeNull();
});

test('what release 1.0.0 kept from before a restore becomes a copy, and Undo restore brings it', async () => {
  const world = await makeWorld({ bytes: fixture('database-v1-restored.db'), setUp: false });
  expect(await world.copies()).toMatchObject([
    { reason: 'update', state: 'whole', counts: { clients: 7, charges: 109 } },
    { reason: 'restore', state: 'whole', counts: { clients: 1, charges: 13, payments: 1 } },
  ]);
  expect(Object.keys(world.connection.dump()).filter((table) => table.startsWith('kept_'))).toEqual([]);
  await world.undoRestore();
  expect(await nameOf(world)).toBe('Earlier book');
  expect((await world.charges())[0]).toMatchObject({ status: 'collected', note: 'Paid cash' });
});

test('a restored charge that is centuries away joins one last group of Pending', async () => {
  const world = await makeWorld();
  await world.add();
  const file = JSON.parse(await world.exportText());
  file.charges.at(-1).dueDate = '2999-12-31';
  await world.restoreText(JSON.stringify(file));
  const list = await readChargeList(world.app, { kind: 'pending', day: world.today(), filter: {} }, 30);
  expect([list.count, list.groups.at(-1)]).toMatchObject([8, { title: 'later', count: 1 }]);
});

describe('a database file', () => {
  const PAGE = 4096;
  const read = async (bytes) => readPickedFile((await makeWorld()).app, fileOf(bytes));
  const { charges } = JSON.parse(fixture('backup-v1.json'));

  test('restores like a backup, and grants no premium', async () => {
    const world = await makeWorld({ setUp: false, premium: false });
    await world.restoreText(fixture('database-v1.db'));
    expect(JSON.parse(await world.exportText())).toMatchObject({
      charges: charges.map(({ id, total, collectedAt }) => ({ id, total, collectedAt })),
      entitlement: null,
    });
  });

  test('with any one page damaged gives every charge that is not on it, and says when some are lost', async () => {
    const whole = fixture('database-v1.db');
    const outcomes = [];
    for (let start = PAGE; start < whole.length; start += PAGE) {
      const salvage = await read(Buffer.from(whole).fill(7, start, start + PAGE)).catch((error) => error);
      if (salvage.code) {
        outcomes.push(salvage.code);
        continue;
      }
      const page = whole.subarray(start, start + PAGE);
      const isRoot = page[0] === 5;
      const lost = charges.filter((charge) => !salvage.book.charges.some(({ id }) => id === charge.id));
      expect(lost.filter(({ id, clientId }) => !isRoot && !page.includes(id + clientId))).toEqual([]);
      expect(lost.length > 0 && salvage.flaws.length === 0).toBe(false);
      outcomes.push(salvage.flaws.length === 0 ? 'whole' : 'part');
    }
    const count = (outcome) => outcomes.filter((other) => other === outcome).length;
    expect(count('whole')).toBeGreaterThan(20);
    expect(count('part')).toBeGreaterThan(5);
    // Only the pages that hold the schema itself.
    expect(count('nothingReadable')).toBeLessThanOrEqual(3);
  });

  test('that is cut short gives what is left', async () => {
    const { book, flaws } = await read(fixture('database-v1.db').subarray(0, -PAGE));
    expect([book.clients.length, flaws.length > 0]).toEqual([7, book.charges.length < 109]);
    expect(book.charges.length).toBeGreaterThan(50);
  });

  test('from a newer version is refused', async () => {
    const bytes = fixture('database-v1.db');
    bytes.writeUInt32BE(99, 60);
    await expect(read(bytes)).rejects.toMatchObject({ code: 'backupNewer' });
  });
});
