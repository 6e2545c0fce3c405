import { readFileSync } from 'node:fs';
import { parseBackup } from '@/lib/backup/reader';
import { textOf } from '@/lib/backup/source';
import { gardenRound, randomFrom } from '@/testing/books';
import { fileOf } from '@/testing/files';
import { makeWorld } from '@/testing/world';
import { collect } from '../collecting';
import { currentExport, dismissExportNudge, exportAll } from '../exporting';
import { chooseFolder } from '../outsideFolder';
import { editPayment } from '../payments';
import { makeReceipt } from '../receipts';
import { readDataSummary } from '@/lib/services/reads/yourData';
import { readDashboard } from '../reads/dashboard';

const exported = (world) => [...world.files.keys()].filter((path) => !path.startsWith('copies/')).sort();
const ON_THE_6TH = [
  'exports/charges-2027-01-06.csv',
  'exports/clients-2027-01-06.csv',
  'exports/payments-2027-01-06.csv',
  'exports/payments-2027-01-06.json',
];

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
    'exports/clients-2027-01-07.csv',
    'exports/notes.csv',
    'exports/payments-2027-01-07.csv',
    'exports/payments-2027-01-07.json',
  ]);
});

test('the backup can be shared before the last two spreadsheets, and if those fail they are made again', async () => {
  const world = await gardenRound();
  await world.exportText();
  await world.add({ name: 'Newcomer' });
  const holdsNewcomer = () => ON_THE_6TH.map((path) => world.files.get(path)?.includes('Newcomer'));
  const onBackup = jest.fn(() =>
    jest.spyOn(world.app.files, 'write').mockRejectedValueOnce(new Error('disk full')),
  );
  await expect(exportAll(world.app, onBackup)).rejects.toThrow('disk full');
  expect(onBackup.mock.calls).toEqual([[{ folder: 'exports', name: 'payments-2027-01-06.json' }]]);
  expect(holdsNewcomer()).toEqual([true, undefined, undefined, true]);
  const { hasExport, state } = await readDataSummary(world.app);
  expect([hasExport, state.exportedRevision]).toEqual([true, state.revision]);
  expect(world.textOf((await currentExport(world.app)).clients)).toContain('Newcomer');
});

test('an export that the disk cut short is not called done', async () => {
  const world = await gardenRound();
  const good = await world.exportText();
  const { write } = world.app.files;
  jest.spyOn(world.app.files, 'write').mockImplementationOnce((file) => write(file, [good.slice(0, 4096)]));
  await expect(world.exportText()).rejects.toThrow('did not read back');
  expect(exported(world)).toEqual(ON_THE_6TH);
  expect(world.files.get(ON_THE_6TH.at(-1)).toString()).toBe(good);
});

test('with one bit of the database flipped, what Export calls done Restore reads, and no charge is missing', async () => {
  const random = randomFrom(11);
  const outcomes = { done: 0, refused: 0 };
  for (let round = 0; round < 300; round += 1) {
    const bytes = readFileSync('testing/fixtures/database-v1.db');
    const world = await makeWorld({ bytes, setUp: false });
    const good = await world.exportText();
    const healthy = Buffer.from(world.connection.bytes());
    const { id, clientId, dueDate } = random.of(await world.charges());
    healthy[healthy.indexOf(id + clientId + dueDate) + random.between(-30, 120)] ^= 1 << random.between(0, 7);

    const spoiled = await makeWorld({ bytes: healthy, setUp: false, premium: false, files: world.files });
    const text = await spoiled.exportText().catch(() => null);
    outcomes[text ? 'done' : 'refused'] += 1;
    if (text) expect((await parseBackup(textOf(fileOf(text)))).book.charges).toHaveLength(109);
    else expect(world.files.get(ON_THE_6TH.at(-1)).toString()).toBe(good);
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
  expect((await makeReceipt(world.app, first)).name).toMatch(/^Receipt-99999999-/);
  await expect(makeReceipt(world.app, second)).rejects.toMatchObject({ code: 'receiptsUsedUp' });
  await world.restoreText(await world.exportText());
});

test('the listed files are this book as it stands, after a restore or any other change', async () => {
  const world = await makeWorld({ name: 'Mine' });
  await world.add();
  const shared = async (which) => world.textOf((await currentExport(world.app))[which]);
  await world.exportText();
  const write = jest.spyOn(world.app.files, 'write');
  expect(await shared('backup')).toContain('"Mine"');
  expect(write).not.toHaveBeenCalled();

  await world.restoreText(readFileSync('testing/fixtures/backup-v1.json'));
  expect(JSON.parse(await shared('backup')).businessProfile.name).toBe('Green Leaf Gardens');
  await world.add({ name: 'Newcomer' });
  expect(await shared('spreadsheet')).toContain('Newcomer');
});

test('after a week the dashboard counts the payments that no export holds, unless there is a folder', async () => {
  const world = await makeWorld();
  await world.add({ startDate: '2026-12-01' });
  const ids = (await world.charges()).map(({ id }) => id);
  async function unexportedOn(day) {
    await world.openOn(day);
    return (await readDashboard(world.app, 0)).notices.unexported;
  }
  for (const id of ids.slice(0, 2)) await collect(world.app, [id]);
  expect([await unexportedOn('2027-01-12'), await unexportedOn('2027-01-13')]).toEqual([null, 2]);

  await world.exportText();
  expect(await unexportedOn('2027-01-21')).toBeNull();
  for (const id of ids.slice(2, 5)) await collect(world.app, [id]);
  await editPayment(world.app, (await world.payments()).at(-1).id, { day: '2026-12-21' });
  expect(await unexportedOn('2027-01-21')).toBe(3);

  await dismissExportNudge(world.app);
  expect([await unexportedOn('2027-01-27'), await unexportedOn('2027-01-28')]).toEqual([null, 3]);
  await chooseFolder(world.app, 'content://tree');
  expect(await unexportedOn('2027-01-28')).toBeNull();
});
