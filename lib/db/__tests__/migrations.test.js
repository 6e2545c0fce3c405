import { readFileSync } from 'node:fs';
import { connect } from '@/testing/sqlite';
import { queued } from '../database';
import { MIGRATIONS } from '../migrations';
import { rebuildTable } from '../migrations/rebuildTable';
import { openDatabase } from '../open';

const RELEASED = MIGRATIONS.slice(0, 1);

async function released(name = 'database-v1.db') {
  const connection = await connect(readFileSync(`testing/fixtures/${name}`));
  const copies = [];
  const migrate = (...migrations) =>
    openDatabase(queued(connection), {
      beforeMigrating: async () => void copies.push(connection.dump()),
      migrations,
    });
  return { connection, copies, migrate, before: connection.dump() };
}

async function rebuildEveryTable(sql) {
  for (const table of await sql.all(`SELECT name, sql FROM sqlite_schema WHERE type = 'table'`))
    await rebuildTable(sql, table.name, table.sql.slice(table.sql.indexOf('(')));
}

const schemaOf = (connection) =>
  connection
    .all('SELECT name, sql FROM sqlite_schema ORDER BY name')
    .map(({ name, sql }) => [name, sql?.slice(sql.indexOf('('))]);

describe.each(['database-v1.db', 'database-v1-restored.db'])('%s', (name) => {
  test.each([
    ['as released', RELEASED],
    ['once it is up to date', MIGRATIONS],
  ])('rebuilding every table %s changes nothing', async (_, earlier) => {
    const { connection, migrate } = await released(name);
    await migrate(...earlier);
    const rowids = () => connection.all('SELECT rowid, id FROM charges ORDER BY id');
    const before = [connection.dump(), schemaOf(connection), rowids()];
    await migrate(...earlier, rebuildEveryTable);
    expect([connection.dump(), schemaOf(connection), rowids()]).toEqual(before);
    expect(connection.dump().charges).toHaveLength(109);
    expect(connection.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);

    // Foreign keys are on again, and still point at the rebuilt tables.
    connection.raw.exec('DROP TABLE IF EXISTS receipts; DELETE FROM clients');
    expect(connection.dump().charges).toEqual([]);
  });
});

test.each([
  ['fails', 'SELECT * FROM nowhere', 'nowhere'],
  ['leaves charges without their client', 'DELETE FROM clients WHERE rowid = 1', 'breaks a link'],
  ['leaves clients without their service', 'DELETE FROM service_types', 'breaks a link'],
  ['loses a payment', `DELETE FROM charges WHERE rowid = 1`, 'changes the money'],
  [
    'adds a cent to what is owed',
    `UPDATE charges SET subtotal = subtotal + 1, total = total + 1 WHERE status = 'overdue'`,
    'changes the money',
  ],
  [
    'gives a payment to another client',
    `UPDATE charges SET clientId = (SELECT max(id) FROM clients) WHERE rowid = 1`,
    'changes the money',
  ],
])('a migration that %s is not committed', async (_, migration, message) => {
  const { connection, migrate, before } = await released();
  const error = await migrate(...RELEASED, 'ALTER TABLE clients ADD COLUMN extra TEXT', migration).catch(
    (thrown) => thrown,
  );
  expect((error.cause ?? error).message).toContain(message);
  expect(connection.dump()).toEqual(before);
  expect(connection.all('SELECT * FROM pragma_user_version, pragma_foreign_keys')).toEqual([
    { user_version: 1, foreign_keys: 1 },
  ]);
});

test('a migration runs after a copy', async () => {
  const { connection, migrate, copies, before } = await released();
  await migrate(...RELEASED, 'ALTER TABLE clients ADD COLUMN extra TEXT');
  expect(connection.dump().clients[0]).toHaveProperty('extra');
  expect(copies).toEqual([before]);
});
