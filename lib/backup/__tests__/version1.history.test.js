import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { VERSION_1 } from '@/lib/db/migrations/version1';
import { connect } from '@/testing/sqlite';
import { bySpec } from '@/testing/specFields';
import { makeWorld } from '@/testing/world';

// Random histories as release 1.0.0 played them: each one's backup, and what that release billed in the next 450 days.
const histories = JSON.parse(
  gunzipSync(readFileSync(process.env.HISTORIES ?? 'testing/fixtures/histories-v1.json.gz')),
);

async function restored({ backup, today }) {
  const world = await makeWorld({ setUp: false, newId: randomUUID, today });
  await world.restoreText(JSON.stringify({ ...backup, exportedAt: world.now.toISOString() }));
  return world;
}

async function migrated({ backup, today }) {
  const connection = await connect();
  connection.raw.exec(`${VERSION_1} PRAGMA user_version = 1;`);
  const { logoUri: _logo, ...profile } = backup.businessProfile;
  const tables = {
    tax_rates: backup.taxRates,
    business_profile: [profile],
    service_types: backup.serviceTypes.map((type) => ({ ...type, searchKey: '' })),
    clients: backup.clients.map((client) => ({ ...client, searchKey: '' })),
    charges: backup.charges,
  };
  const stored = (value) =>
    typeof value === 'boolean'
      ? Number(value)
      : value && typeof value === 'object'
        ? JSON.stringify(value)
        : value;
  for (const [table, rows] of Object.entries(tables))
    for (const row of rows)
      connection.all(
        `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).map(() => '?')})`,
        Object.values(row).map(stored),
      );
  connection.all('UPDATE app_state SET refreshedOn = ?1, firstUsedOn = ?1, nextReceiptNumber = ?2', [
    today,
    backup.nextReceiptNumber,
  ]);
  return makeWorld({ setUp: false, newId: randomUUID, today, bytes: connection.bytes() });
}

test.each([
  ['backup', restored],
  ['database', migrated],
])('a version 1 %s opens whole, and goes on billing exactly the days that it would have', async (_, open) => {
  for (const [index, history] of histories.entries()) {
    const { backup, until, billed } = history;
    const world = await open(history);
    const file = JSON.parse(await world.exportText());
    const collected = backup.charges.filter(({ collectedAt }) => collectedAt);
    const numbers = backup.charges.flatMap(({ receiptNumber }) => receiptNumber ?? []);
    expect([index, bySpec(file.charges)]).toEqual([index, bySpec(backup.charges)]);
    expect(file.payments.map(({ paidAt, amount }) => [paidAt, amount])).toEqual(
      collected.map(({ collectedAt, total }) => [collectedAt, total]),
    );
    expect(file.receipts.filter(({ sharedAt }) => sharedAt).map(({ number }) => number)).toEqual(
      numbers.sort((a, b) => a - b),
    );
    expect(file.clients.map(({ active, amount, frequency }) => [active, amount, frequency])).toEqual(
      backup.clients.map(({ active, amount, frequency }) => [active, amount, frequency]),
    );

    const known = new Set(backup.charges.filter(({ status }) => status !== 'cancelled').map(({ id }) => id));
    await world.openOn(until);
    const added = (await world.charges()).filter(
      ({ id, status }) => status !== 'cancelled' && !known.has(id),
    );
    expect([
      index,
      added
        .map(({ clientId, dueDate, total, taxAmount }) => `${clientId} ${dueDate} ${total} ${taxAmount}`)
        .sort(),
    ]).toEqual([index, billed]);
    world.connection.raw.close();
  }
});
