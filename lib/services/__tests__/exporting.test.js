import { readFileSync } from 'node:fs';
import { readBackup, textOf } from '@/lib/backup/reader';
import { gardenRound, randomFrom } from '@/testing/books';
import { fileOf } from '@/testing/files';
import { makeWorld } from '@/testing/world';
import { makeReceipt } from '../documents';

const exported = (world) => [...world.files.keys()].filter((path) => !path.startsWith('copies/')).sort();
const ON_THE_6TH = ['exports/charges-2027-01-06.csv', 'exports/payments-2027-01-06.json'];

test('an export replaces older files only once it is whole, and leaves the user’s own files alone', async () => {
  const world = await gardenRound();
  await world.exportText();
  world.setClock('2027-01-07');
  jest.spyOn(world.app.files, 'write').mockRejectedValueOnce(new Error('disk full'));
  await expect(world.exportText()).rejects.toThrow('disk full');
  expect(exported(world)).toEqual(ON_THE_6TH);

  world.files.set('exports/notes.csv', Buffer.from('Put here through the Files app'));
  await world.exportText();
  expect(exported(world)).toEqual([
    'exports/charges-2027-01-07.csv',
    'exports/notes.csv',
    'exports/payments-2027-01-07.json',
  ]);
});

test('an export that the disk cut short is not called done', async () => {
  const world = await gardenRound();
  const good = await world.exportText();
  const { write } = world.app.files;
  jest.spyOn(world.app.files, 'write').mockImplementationOnce((file) => write(file, [good.slice(0, 4096)]));
  await expect(world.exportText()).rejects.toThrow('did not read back');
  expect(exported(world)).toEqual(ON_THE_6TH);
  expect(world.files.get(ON_THE_6TH[1]).toString()).toBe(good);
});

test('with one bit of the database flipped, what Export calls done Restore reads, and no charge is missing', async () => {
  const random = randomFrom(11);
  const outcomes = { done: 0, refused: 0 };
  for (let round = 0; round < 300; round += 1) {
    const bytes = readFileSync('testing/fixtures/database-v1.db');
    const world = await makeWorld({ bytes, setUp: false });
    const good = await world.exportText();
    const healthy = Buffer.from(world.connection.bytes());
    const { id, clientId } = random.of(await world.charges());
    healthy[healthy.indexOf(id + clientId) + random.between(-30, 120)] ^= 1 << random.between(0, 7);

    const spoiled = await makeWorld({ bytes: healthy, setUp: false, premium: false, files: world.files });
    const text = await spoiled.exportText().catch(() => null);
    outcomes[text ? 'done' : 'refused'] += 1;
    if (text) expect((await readBackup(textOf(fileOf(text)))).book.charges).toHaveLength(109);
    else expect(world.files.get(ON_THE_6TH[1]).toString()).toBe(good);
    for (const { connection } of [world, spoiled]) connection.raw.close();
  }
  expect(Math.min(outcomes.done, outcomes.refused)).toBeGreaterThan(20);
});

test('the last receipt number is issued, the next is refused, and the book still exports', async () => {
  const world = await gardenRound();
  await world.restoreText(
    JSON.stringify({ ...JSON.parse(await world.exportText()), nextReceiptNumber: 99_999_999 }),
  );
  const [first, second] = await world.charges();
  expect((await makeReceipt(world.app, first.id)).name).toMatch(/^Receipt-99999999-/);
  await expect(makeReceipt(world.app, second.id)).rejects.toMatchObject({ code: 'receiptsUsedUp' });
  await world.restoreText(await world.exportText());
});
