import { readFileSync } from 'node:fs';
import { connect } from '@/testing/sqlite';
import { bySpec } from '@/testing/specFields';
import { expect, test } from './fixtures';
import { spoil, untilCopied } from './storage';

const backup = readFileSync('testing/fixtures/backup-v1.json', 'utf8');
const GARBAGE = { position: 0, bytes: Array(64).fill(7) };

async function launchInto(phone, title, change) {
  await spoil(phone, change);
  await phone.page.goto(phone.url);
  await expect(phone.text(title).first()).toBeVisible();
}

async function sharedFile(phone) {
  const download = phone.page.waitForEvent('download');
  await phone.press('Share the file');
  return readFileSync(await (await download).path());
}

for (const [name, change, title] of [
  ['newer', { position: 60, bytes: [0, 0, 0, 99] }, 'Update the app'],
  ['damaged at its start', GARBAGE, 'Your records cannot be read'],
  ['damaged inside', { position: 4096 * 12, bytes: Array(4096 * 10).fill(7) }, 'Your records cannot be read'],
]) {
  test(`a database that is ${name} is shared as it is; after a restore it is kept, and so is Premium`, async ({
    garden: phone,
  }) => {
    await phone.buyPremium();
    await untilCopied(phone);
    await launchInto(phone, title, change);
    const shared = await sharedFile(phone);
    expect([...shared.subarray(change.position, change.position + change.bytes.length)]).toEqual(
      change.bytes,
    );

    await phone.pickFile('data-restore', backup);
    await phone.tap('confirm');
    await expect(phone.id('card-month').getByRole('progressbar')).toBeAttached();
    expect((await phone.exported()).clients).toHaveLength(7);
    await phone.tap('data-copies');
    await phone.id('copy-row').filter({ hasText: 'The file that was replaced' }).click();
    const download = phone.page.waitForEvent('download');
    await phone.press('Share');
    expect(readFileSync(await (await download).path()).equals(shared)).toBe(true);
  });
}

test('with one index page damaged, all of the book is exported, restored from the raw file, or carried on with', async ({
  garden: phone,
}) => {
  const { charges } = await phone.exported();
  await launchInto(phone, 'Update the app', { position: 60, bytes: [0, 0, 0, 99] });
  const file = await connect(await sharedFile(phone));
  const [{ rootpage }] = file.all(`SELECT rootpage FROM sqlite_schema WHERE name = 'unpaid_by_due_date'`);
  await spoil(phone, { position: 60, bytes: [0, 0, 0, 2] });
  await launchInto(phone, 'Your records cannot be read', {
    position: (rootpage - 1) * 4096,
    bytes: Array(4096).fill(7),
  });

  expect(JSON.parse((await phone.download('data-export')).text).charges).toEqual(charges);
  await phone.pickFile('data-restore', await sharedFile(phone), 'payments.db');
  await expect(phone.page.getByRole('dialog')).toContainText('6 clients, 102 charges');
  await phone.press('Cancel');
  await phone.tap('data-readable');
  await phone.tap('confirm');
  await expect(phone.id('card-overdue')).toContainText('$315.00');
  expect((await phone.exported()).charges).toEqual(charges);
});

test('a database cut to nothing offers the newest copy, five times over', async ({ garden: phone }) => {
  await untilCopied(phone);
  for (let round = 0; round < 5; round += 1) {
    await launchInto(phone, 'Your records are missing', { size: 0 });
    await expect(phone.id('copy-row')).toContainText('6 clients');
    await phone.tap('copy-row');
    await phone.tap('confirm');
    await expect(phone.id('card-overdue')).toContainText('$315.00');
  }
});

test('after a fresh start, the earlier book is still among the copies', async ({ garden: phone }) => {
  await untilCopied(phone);
  await launchInto(phone, 'Your records cannot be read', GARBAGE);
  await phone.tap('data-afresh');
  await phone.tap('confirm');
  await phone.tap('onboarding-finish');
  await phone.addClient();
  await untilCopied(phone);
  await phone.openSetting('settings-data');
  await phone.tap('data-copies');
  await phone.id('copy-row').filter({ hasText: '6 clients' }).click();
  await phone.tap('confirm');
  await expect(phone.id('toast')).toContainText('restored');
  expect((await phone.exported()).clients).toHaveLength(6);
});

test('a database of release 1.0.0 opens whole, and its Undo restore still works', async ({ phone }) => {
  await phone.open();
  const bytes = [...readFileSync('testing/fixtures/database-v1-restored.db')];
  await spoil(phone, { position: 0, bytes, size: bytes.length });
  expect(bySpec((await phone.exported()).charges)).toEqual(bySpec(JSON.parse(backup).charges));
  await phone.press('Undo restore');
  await phone.tap('confirm');
  await expect(phone.id('data-summary')).toContainText('1Clients13Charges');
});
