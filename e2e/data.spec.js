import { readFileSync } from 'node:fs';
import { bySpec } from '@/testing/specFields';
import { expect, test } from './fixtures';

const backup = readFileSync('testing/fixtures/backup-v1.json', 'utf8');

test('export gives the backup and the spreadsheet, which stay listed', async ({ phone }) => {
  await phone.startWith(backup);
  expect(bySpec((await phone.exported()).charges)).toEqual(bySpec(JSON.parse(backup).charges));
  await phone.open();
  await phone.openSetting('settings-data');
  const csv = await phone.download('data-share-csv');
  expect(csv.name).toBe('charges-2027-01-06.csv');
  expect(csv.text).toMatch(/^\ufeffClient,Service,.*李 Muñoz <b>&/s);
  const payments = await phone.download('data-share-payments');
  expect(payments.name).toBe('payments-2027-01-06.csv');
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

test('after a week the dashboard counts the payments that are not exported, until it is dismissed', async ({
  garden: phone,
}) => {
  await phone.tap('charge-collect');
  await expect(phone.id('toast')).toContainText('from Marta');
  await expect(phone.id('export-nudge')).toBeHidden();
  await phone.reopenOn('2027-01-13');
  await expect(phone.id('export-nudge')).toContainText('1 payment is not yet exported');
  await phone.id('export-nudge').getByRole('button', { name: 'Dismiss' }).click();
  await expect(phone.id('export-nudge')).toBeHidden();
  await phone.reopenOn('2027-01-20');
  await expect(phone.id('export-nudge')).toBeVisible();
});

test('after another book is restored, the listed backup is that book', async ({ garden: phone }) => {
  await phone.exported();
  await phone.pickFile('data-restore', backup);
  await phone.tap('confirm');
  await expect(phone.id('data-summary')).toContainText('7Clients');
  expect(JSON.parse((await phone.download('data-share-json')).text).clients).toHaveLength(7);
});

test('the browser is asked to keep the records, and Your data says what it answered', async ({
  phone,
  context,
}) => {
  await context.addInitScript(() => {
    navigator.storage.persist = async () => (localStorage.setItem('asked', 'yes'), true);
    navigator.storage.persisted = async () => localStorage.getItem('asked') === 'yes';
  });
  await phone.onboard();
  await phone.openSetting('settings-data');
  await expect(phone.id('data-where')).toContainText('has agreed to keep them');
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
