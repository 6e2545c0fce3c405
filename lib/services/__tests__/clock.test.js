import { readFileSync } from 'node:fs';
import { seededBook } from '@/testing/books';
import { makeWorld } from '@/testing/world';
import { readFigures } from '../reads/figures';
import { refresh } from '../transaction';
import { adjustCharge, saveNote } from '../adjusting';
import { skip } from '../callingOff';
import { deleteClient } from '../clients';
import { confirmDate } from '../clock';
import { collect } from '../collecting';
import { dateThemToday, keepTheirDates, readMisdated } from '../misdated';
import { buyPremium } from '../premium';
import { readDashboard } from '../reads/dashboard';
import { alignReminders } from '../reminders';
import { keepCopies } from '../upkeep';

const figures = async (world) => await readFigures(world.app);
const isAsked = (world) =>
  refresh(world.app).then(
    () => false,
    ({ code }) => code === 'dateInDoubt',
  );

/** 40.00 each Monday. From 1 December it owes 200.00 on 6 January; from today it has 8 charges pending. */
async function weekly(fields) {
  const world = await makeWorld();
  return { world, client: await world.add(fields) };
}

const upcoming = async (world, count = 3) =>
  (await world.charges())
    .filter(({ status }) => status === 'pending')
    .slice(0, count)
    .map(({ dueDate, total }) => `${dueDate} ${total}`);

test.each([
  ['2027-01-04', false],
  ['2027-01-03', true],
  ['2027-07-05', false],
  ['2027-07-06', true],
])('K1: last used on 6 January, the app asks on %s: %s', async (day, expected) => {
  const { world } = await weekly();
  world.setClock(day);
  expect(await isAsked(world)).toBe(expected);
});

test('K1: before there is a book, no date is asked about', async () => {
  const world = await makeWorld({ setUp: false, today: '1970-01-02' });
  await refresh(world.app);
  world.setClock('2027-01-06');
  expect(await isAsked(world)).toBe(false);
});

test.each(['2026-01-06', '2099-01-06'])(
  'K1: on %s the book can only be read and exported, and 200.00 stays overdue',
  async (day) => {
    const { world, client } = await weekly({ startDate: '2026-12-01' });
    const [backup, [charge]] = [await world.exportText(), await world.charges()];
    const before = world.connection.dump();
    world.setClock(day);
    for (const write of [
      () => world.edit(client, { active: false }),
      () => collect(world.app, [charge.id]),
      () => deleteClient(world.app, client.id),
      () => world.restoreText(backup),
      () => buyPremium(world.app, 'monthly'),
    ])
      await expect(write()).rejects.toMatchObject({ code: 'dateInDoubt', details: { day: '2027-01-06' } });
    await alignReminders(world.app);
    await keepCopies(world.app);
    expect(JSON.parse(await world.exportText()).charges).toEqual(JSON.parse(backup).charges);
    expect([world.connection.dump(), await world.copies()]).toEqual([before, []]);

    world.setClock('2027-01-06');
    expect([await isAsked(world), (await figures(world)).overdue.total]).toEqual([false, 20000]);
  },
);

test.each([
  { active: false },
  { amount: 100 },
  { frequency: 'monthly' },
  { collectionDay: 5 },
  { startDate: '2027-06-01' },
])('K1: even with a date a year back confirmed, %j loses none of the 200.00', async (change) => {
  const { world, client } = await weekly({ startDate: '2026-12-01' });
  const owed = (await world.charges()).slice(0, 5);
  await world.openOn('2026-01-06');
  await world.edit(client, change);
  await world.openOn('2027-01-06');
  expect(await world.charges()).toEqual(expect.arrayContaining(owed));
});

test('a date three months ahead, put right, removes nothing and holds nothing back from a new price', async () => {
  const { world, client } = await weekly();
  await world.openOn('2027-04-06');
  const { length } = await world.charges();
  await world.openOn('2027-01-06');
  await world.edit(client, { amount: 5000 });
  expect((await world.charges()).map(({ total }) => total)).toEqual(Array(length).fill(5000));
});

test('a yes for one date is not a yes for another', async () => {
  const { world } = await weekly();
  world.setClock('2037-01-06');
  await confirmDate(world.app, '2028-01-06');
  expect(await isAsked(world)).toBe(true);
});

test.each([
  [['2037-01-06']],
  [['2037-01-06', '2037-01-20', '2045-01-01', '2045-01-02']],
  [['2037-01-06', '1970-01-02']],
  [['2037-01-06', '2027-01-06', '2037-01-06']],
])('K2: opened on %j and then in 2027, Pending is 8 charges again', async (days) => {
  const { world, client } = await weekly();
  const before = await world.charges();
  await world.openOn(days[0]);
  expect(await world.charges()).toHaveLength(530);
  for (const day of [...days, '2027-01-06']) await world.openOn(day);
  expect([await world.charges(), await readMisdated(world.app)]).toEqual([before, null]);
  expect((await world.copies())[0]).toMatchObject({ reason: 'clock', state: 'whole' });
  expect((await world.copies())[0].counts.charges).toBeGreaterThanOrEqual(530);

  await world.edit(client, { amount: 5000 });
  await world.openOn('2027-01-13');
  expect((await world.charges()).map(({ total }) => total)).toEqual(Array(9).fill(5000));
});

test('K2: a backup restored on a phone with a wrong date is put right the same way', async () => {
  const { world } = await weekly();
  const phone = await makeWorld({ setUp: false, today: '2037-01-06' });
  await phone.restoreText(await world.exportText());
  await phone.openOn('2027-01-06');
  expect(await phone.charges()).toEqual(await world.charges());
});

test('K2: charges that the user touched stay, and are not billed again when their day comes', async () => {
  const { world } = await weekly();
  await world.openOn('2037-01-06');
  const touched = ['2027-04-05', '2027-04-12', '2027-04-19', '2027-04-26'];
  const [paid, noted, skipped, adjusted] = await Promise.all(touched.map((day) => world.on(day)));
  await collect(world.app, [paid.id]);
  await saveNote(world.app, noted.id, 'Gate code');
  await skip(world.app, [skipped.id]);
  await adjustCharge(world.app, adjusted.id, { amount: 100, dueDate: adjusted.dueDate });
  await world.openOn('2027-01-06');
  expect((await world.dates()).slice(8)).toEqual(touched);
  await world.openOn('2027-03-05');
  expect((await world.dates()).slice(11)).toEqual(['2027-03-29', ...touched, '2027-05-03']);
});

test.each([
  ['no leap', ['2026-01-06']],
  ['a leap that was lived with for three months', ['2028-01-06', '2028-02-20', '2028-04-06', '2027-01-06']],
  ['a leap, to a day before it', ['2028-01-06', '2026-06-01']],
])('K2: a step back after %s removes nothing', async (_, days) => {
  const { world } = await weekly();
  for (const day of days.slice(0, -1)) await world.openOn(day);
  const before = await world.dates();
  await world.openOn(days.at(-1));
  expect(await world.dates()).toEqual(before);
});

describe('K2: what was saved in 2037', () => {
  async function backFrom2037(work) {
    const { world, client } = await weekly();
    await world.openOn('2037-01-06');
    await work(world, client);
    await world.openOn('2027-01-06');
    return world;
  }

  test('a payment is listed, and can be dated today, the next day too', async () => {
    const world = await backFrom2037(async (wrong) =>
      collect(wrong.app, [(await wrong.on('2027-01-11')).id]),
    );
    await world.openOn('2027-01-07');
    expect((await readDashboard(world.app, 0)).notices.misdated).toBe(true);
    expect(await readMisdated(world.app)).toMatchObject({
      payments: [{ clientName: 'Ana Ruiz', amount: 4000 }],
      terms: [],
    });
    await dateThemToday(world.app);
    expect([(await figures(world)).week.total, await readMisdated(world.app)]).toEqual([4000, null]);
  });

  test.each([
    [{ amount: 5000 }, ['2027-01-11 5000', '2027-01-18 5000', '2027-01-25 5000']],
    [{ collectionDay: 5 }, ['2027-01-08 4000', '2027-01-15 4000', '2027-01-22 4000']],
    [{ frequency: 'monthly', collectionDay: 20 }, ['2027-01-20 4000', '2027-02-20 4000']],
    [{ active: false }, []],
  ])('%j holds from today if the user says so, and otherwise from its own date', async (change, dated) => {
    const edit = async (wrong, client) => {
      await collect(wrong.app, [(await wrong.on('2037-01-05')).id]);
      await wrong.edit(client, change);
    };
    const world = await backFrom2037(edit);
    expect((await readMisdated(world.app)).terms).toMatchObject([{ clientName: 'Ana Ruiz' }]);
    await dateThemToday(world.app);
    expect(await upcoming(world)).toEqual(dated);

    const kept = await backFrom2037(edit);
    await keepTheirDates(kept.app);
    await kept.openOn('2027-01-31');
    const charges = (await kept.charges()).filter(({ status }) => status !== 'collected');
    expect(charges.map(({ dueDate, total }) => `${dueDate} ${total}`).at(8)).toBe('2027-03-08 4000');
    expect([charges[7].dueDate, charges[7].total, await readMisdated(kept.app)]).toEqual([
      '2027-03-01',
      4000,
      null,
    ]);
  });

  test('a new client starts today, and a new phone number is not listed', async () => {
    const world = await backFrom2037(async (wrong, client) => {
      await wrong.edit(client, { phone: '555 0100' });
      await wrong.add({ name: 'Newcomer', amount: 700, frequency: 'biweekly', collectionDay: 4 });
    });
    expect((await readMisdated(world.app)).terms).toMatchObject([{ clientName: 'Newcomer' }]);
    await dateThemToday(world.app);
    expect(await upcoming(world, 4)).toEqual([
      '2027-01-07 700',
      '2027-01-11 4000',
      '2027-01-18 4000',
      '2027-01-21 700',
    ]);
  });
});

test('K3: a launch in 2099 is refused before any charge is made', async () => {
  const world = await seededBook({ seed: 1, clientCount: 60, chargeCount: 3000 });
  const before = world.connection.dump();
  const statements = [];
  world.connection.onStatement = (source) => statements.push(source);
  await expect(world.openOn('2099-01-06')).rejects.toMatchObject({ code: 'catchUpTooMany' });
  expect([world.connection.dump(), statements.filter((source) => /charges/.test(source))]).toEqual([
    before,
    [],
  ]);
});

test.each([
  ['daily', 100, 'catchUpTooMany'],
  ['monthly', 1, 'catchUpTooLong'],
])('K3: a small file of %s clients from 1900 is refused', async (frequency, count, code) => {
  const file = JSON.parse(readFileSync('testing/fixtures/backup-v1.json'));
  const { billFrom: _from, anchorWeek: _week, filledThrough: _through, ...client } = file.clients[0];
  const clients = Array.from({ length: count }, (__, id) => ({
    ...client,
    id: String(id),
    frequency,
    startDate: '1900-01-02',
  }));
  const { world } = await weekly();
  await expect(world.restoreText(JSON.stringify({ ...file, clients, charges: [] }))).rejects.toMatchObject({
    code,
  });
  expect([(await world.charges()).length, await world.copies()]).toEqual([8, []]);
});

test('K3: a long catch-up goes in batches, with progress, and a short one shows none', async () => {
  const world = await seededBook({ seed: 1, clientCount: 60, chargeCount: 1000 });
  const fractions = [];
  world.app.showProgress = (task, run) =>
    run((fraction) => task === 'catchingUp' && fractions.push(fraction));
  await world.openOn('2027-02-06');
  expect(fractions).toEqual([]);
  await world.openOn('2030-02-06');
  expect(fractions).toEqual([1 / 3, 2 / 3, 1]);
});
