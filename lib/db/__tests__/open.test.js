import { readFileSync } from 'node:fs';
import { gardenRound } from '@/testing/books';
import { connect } from '@/testing/sqlite';
import { makeWorld } from '@/testing/world';
import { isDamaged } from '../damage';
import { queued } from '../database';
import { openDatabase } from '../open';
import { charges, taxRates } from '../tables';

const fixture = (name) => readFileSync(`testing/fixtures/${name}`);
const open = (connection) => openDatabase(queued(connection), { beforeMigrating: async () => undefined });

async function exportedFrom(name) {
  const isDatabase = name.endsWith('.db');
  const world = await makeWorld({
    bytes: isDatabase ? fixture(name) : undefined,
    setUp: false,
    premium: false,
  });
  if (!isDatabase) await world.restoreText(fixture(name));
  return JSON.parse(await world.exportText());
}

test.each(['database-v2.db', 'backup-v2.json'])('%s opens whole', async (name) => {
  const { version: _version, entitlement: _entitlement, ...stored } = JSON.parse(fixture('backup-v2.json'));
  expect(await exportedFrom(name)).toMatchObject(stored);
});

test.each(['database-v1.db', 'database-v2.db'])('%s ends with the schema of a new install', async (name) => {
  async function schemaOf(bytes) {
    const connection = await connect(bytes);
    await open(connection);
    return connection.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
  }
  expect(await schemaOf(fixture(name))).toEqual(await schemaOf());
});

test.each(['database-v1.db', 'database-v1-restored.db', 'backup-v1.json'])('%s opens whole', async (name) => {
  const stored = JSON.parse(fixture('backup-v1.json'));
  const opened = await exportedFrom(name);
  const without = (fields) => (record) =>
    Object.fromEntries(Object.entries(record).filter(([field]) => !fields.includes(field)));
  const { businessProfile, taxRates: rates, logo, nextReceiptNumber } = stored;
  expect(opened).toMatchObject({
    ...{ businessProfile, taxRates: rates, logo, nextReceiptNumber },
    serviceTypes: stored.serviceTypes.map(without(['usualFrequency'])),
    clients: stored.clients.map(without(['workDays', 'billFrom', 'anchorWeek', 'filledThrough'])),
    charges: stored.charges.map(without(['scheduledFor', 'scheduledFrequency', 'cancelReason', 'receipt'])),
    payments: stored.charges.filter(({ collectedAt }) => collectedAt).map(({ total }) => ({ amount: total })),
    receipts: [{ number: 1, voidedAt: null, logoId: 'logo', facts: { client: { name: 'Marta Núñez' } } }],
  });
  expect(opened.serviceTypes[0].usualRhythm).toMatchObject({ unit: 'week', every: 1 });
});

test('a form that was left open in version 1 keeps its frequency and day', async () => {
  const connection = await connect(fixture('database-v1.db'));
  connection.all(
    `INSERT INTO client_drafts VALUES ('new', '{"name":"Eva","frequency":"monthly","collectionDay":20}')`,
  );
  await open(connection);
  expect(JSON.parse(connection.dump().client_drafts[0].fields)).toEqual({
    name: 'Eva',
    rhythm: { unit: 'month', every: 1, days: [20], nth: null },
  });
});

test.each([
  ['newer', (bytes) => bytes.writeUInt32BE(99, 60)],
  ['damaged', (bytes) => bytes.fill(7, 0, 100)],
  ['damaged', (bytes) => bytes.writeUInt32BE(0, 60)],
])('a %s file is refused and left as it is', async (reason, spoil) => {
  const bytes = fixture('database-v1.db');
  spoil(bytes);
  const connection = await connect(new Uint8Array(bytes));
  const statements = [];
  connection.onStatement = (source) => statements.push(source.trim().split(' ')[0]);
  await expect(open(connection)).rejects.toMatchObject({ reason });
  expect(statements).toEqual(['SELECT']);
});

test('damage deep in the file is told apart from a sound one', async () => {
  const bytes = fixture('database-v1.db');
  const check = async () => isDamaged(queued(await connect(new Uint8Array(bytes))));
  expect(await check()).toBe(false);
  bytes.fill(7, bytes.length - 4096);
  expect(await check()).toBe(true);
  await expect(open(await connect(new Uint8Array(bytes)))).rejects.toMatchObject({ reason: 'damaged' });
});

test.each(['database is locked', 'Access to closed resource', 'disk I/O error'])(
  '“%s” is not called damage',
  async (message) => {
    const connection = await connect(fixture('database-v1.db'));
    connection.onStatement = () => {
      throw new Error(message);
    };
    await expect(open(connection)).rejects.toThrow(message);
    expect(await isDamaged(queued(connection))).toBe(false);
  },
);

test.each([
  ['a second charge for one visit', { id: 'twin', dueDate: '2027-01-10' }, 'UNIQUE'],
  ['a total that does not add up', { total: 1 }, 'CHECK'],
  ['a collected charge with no date', { status: 'collected' }, 'CHECK'],
  ['a charge without its client', { clientId: 'nobody' }, 'FOREIGN KEY'],
])('the schema refuses %s', async (_, fields, message) => {
  const world = await gardenRound();
  const charge = await world.on('2027-01-07');
  await expect(world.app.db.write((sql) => charges.save(sql, [{ ...charge, ...fields }]))).rejects.toThrow(
    message,
  );
});

test('every percent comes back exactly as it was stored', async () => {
  const world = await makeWorld();
  const { db } = world.app;
  const rates = Array.from({ length: 100_001 }, (_, index) => ({
    id: String(index),
    name: 'Tax',
    percent: index / 1000,
    inclusive: false,
  }));
  await db.write((sql) => taxRates.save(sql, rates));
  for (const stored of [await db.read(taxRates.list), JSON.parse(await world.exportText()).taxRates]) {
    expect(stored.filter(({ id, percent }) => percent === id / 1000)).toHaveLength(rates.length);
  }
});
