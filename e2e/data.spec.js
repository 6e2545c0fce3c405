import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures';

const backup = readFileSync('testing/fixtures/backup-v1.json', 'utf8');

test('export gives the backup and the spreadsheet, which stay listed', async ({ phone }) => {
  await phone.startWith(backup);
  const { exportedAt: _at, entitlement: _plan, ...stored } = JSON.parse(backup);
  expect(await phone.exported()).toMatchObject(stored);
  await phone.open();
  await phone.openSetting('settings-data');
  const csv = await phone.download('data-share-csv');
  expect(csv.name).toBe('charges-2027-01-06.csv');
  expect(csv.text).toMatch(/^\ufeffClient,Service,.*李 Muñoz <b>&/s);
});

test('a restore shows both sides first, and can be undone after a restart', async ({ phone }) => {
  await phone.onboard();
  await phone.addClient();
  await phone.openSetting('settings-data');
  await phone.pickFile('data-restore', backup.slice(0, 5000));
  await expect(phone.id('toast')).toContainText('cut off');
  await phone.pickFile('data-restore', backup);
  await expect(phone.page.getByRole('dialog')).toContainText(
    /In the file \(Jan 6, 2027.*7 clients.*On this phone now: 1 client, 9 charges/s,
  );
  await phone.tap('confirm');
  await expect(phone.id('data-summary')).toContainText('7Clients');

  await phone.open();
  await phone.openSetting('settings-data');
  await phone.press('Undo restore');
  await phone.tap('confirm');
  await expect(phone.id('data-summary')).toContainText('1Clients9Charges');
});

test('after 7 days the dashboard suggests an export, until it is dismissed', async ({ garden: phone }) => {
  await expect(phone.id('export-nudge')).toBeHidden();
  await phone.reopenOn('2027-01-13');
  await phone.id('export-nudge').getByRole('button', { name: 'Dismiss' }).click();
  await expect(phone.id('export-nudge')).toBeHidden();
  await phone.reopenOn('2027-02-12');
  await expect(phone.id('export-nudge')).toBeVisible();
});

test('a second tab says so, and carries on when the first closes', async ({
  garden: phone,
  context,
  url,
}) => {
  const second = await context.newPage();
  await second.goto(url);
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await phone.page.close();
  await expect(second.getByTestId('card-overdue')).toContainText('$315.00');
});

/** Overwrites bytes of the stored database from a page where the app is not running. */
async function spoil(page, url, position, bytes) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(`${url}/blank`);
  const write = async (change) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      if (!(await (await handle.getFile()).slice(0, 512).text()).includes('payments.db\0')) continue;
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({
        type: 'write',
        position: 4096 + change.position,
        data: new Uint8Array(change.bytes),
      });
      await stream.close();
    }
  };
  await expect(() => page.evaluate(write, { position, bytes })).toPass();
}

for (const [name, position, bytes, title] of [
  ['newer', 60, [0, 0, 0, 99], 'Update the app'],
  ['damaged at its start', 0, Array(64).fill(7), 'Your records cannot be read'],
  ['damaged inside', 4096 * 12, Array(4096 * 10).fill(7), 'Your records cannot be read'],
]) {
  test(`a database that is ${name} is explained, shared as it is, and restored beside`, async ({
    garden: phone,
    page,
    url,
  }) => {
    await spoil(page, url, position, bytes);
    await page.goto(url);
    await expect(phone.text(title).first()).toBeVisible();
    const download = page.waitForEvent('download');
    await phone.press('Share the file');
    const shared = readFileSync(await (await download).path());
    expect(shared.subarray(position, position + bytes.length).equals(Buffer.from(bytes))).toBe(true);

    await phone.pickFile('data-restore', backup);
    await phone.tap('confirm');
    await expect(phone.id('card-overdue')).toBeVisible();
    expect((await phone.exported()).clients).toHaveLength(7);
  });
}
