import { readFileSync } from 'node:fs';
import { makeWorld } from '@/testing/world';
import { expect, test } from './fixtures';
import { untilCopied } from './storage';

async function openCopies(phone) {
  await phone.openSetting('settings-data');
  await phone.tap('data-copies');
}

test('a client deleted by mistake comes back from its copy two weeks later, with what fell due since to tick off', async ({
  garden: phone,
}) => {
  await phone.openClient('Marta Núñez');
  await phone.tap('client-edit');
  await phone.press('Delete client');
  await phone.tap('confirm');
  await expect(phone.id('client-row')).toHaveCount(5);

  await phone.reopenOn('2027-01-20');
  await openCopies(phone);
  await phone
    .id('copy-row')
    .filter({ hasText: /Jan 6.*Before deleting a client.*6 clients/s })
    .click();
  await phone.tap('confirm');
  // Marta, Café Aurora and Priya twice each, and Luis once.
  await expect(phone.id('toast')).toContainText('7 charges fell due since');
  await expect(phone.id('list-total')).toHaveText('$300.00');
  await phone.tap('charge-collect');
  await expect(phone.id('list-total')).toHaveText('$270.00');

  await phone.open();
  await phone.id('fell-due').getByRole('button').first().click();
  await expect(phone.id('list-summary')).toContainText('6 charges');
  await phone.tap('fell-due-done');
  await expect(phone.id('card-overdue')).toBeVisible();
  await expect(phone.id('fell-due')).toBeHidden();
});

test('the day’s copy appears by itself, is shared as a backup, and can be deleted', async ({ phone }) => {
  await phone.onboard();
  await phone.addClient();
  await openCopies(phone);
  await expect(phone.id('copy-row')).toContainText(/Today.*Daily copy.*1 client, 9 charges, 0 payments/s);
  await phone.tap('copy-row');
  const download = phone.page.waitForEvent('download');
  await phone.press('Share');
  expect((await download).suggestedFilename()).toMatch(/^payments-2027-01-06-\d{6}\.json$/);
  const elsewhere = await makeWorld({ setUp: false });
  await elsewhere.restoreText(readFileSync(await (await download).path()));
  expect(await elsewhere.charges()).toHaveLength(9);

  await phone.tap('copy-row');
  await phone.press('Delete this copy');
  await phone.tap('confirm');
  await expect(phone.id('copy-row')).toBeHidden();
});

test('one wrong file, then another, then Undo: my own book', async ({ garden: phone }) => {
  await untilCopied(phone);
  await phone.openSetting('settings-data');
  for (const count of [1, 2]) {
    const wrong = await makeWorld();
    for (let added = 0; added < count; added += 1) await wrong.add();
    await phone.pickFile('data-restore', await wrong.exportText());
    await phone.tap('confirm');
    await expect(phone.id('data-summary')).toContainText(`${count}Clients`);
  }
  await phone.press('Undo restore');
  await phone.tap('confirm');
  await expect(phone.id('data-summary')).toContainText('6Clients102Charges');
});
