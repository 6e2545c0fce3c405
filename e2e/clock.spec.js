import { makeWorld } from '@/testing/world';
import { expect, test } from './fixtures';

async function launchOn(phone, day) {
  await phone.setClock(`${day}T10:00`);
  await phone.page.goto(phone.url);
  await expect(phone.id('clock-confirm')).toBeVisible();
}

test('with the clock a year back the book can be read and exported, and each save asks again', async ({
  garden: phone,
}) => {
  await launchOn(phone, '2026-01-06');
  await phone.press('No, I will correct it');
  await expect(phone.id('clock-banner')).toContainText('Jan 6, 2027');
  await expect(phone.id('card-overdue')).toContainText('$315.00');
  await phone.tap('charge-collect');
  await phone.press('No, I will correct it');
  await phone.openSetting('settings-data');
  expect(JSON.parse((await phone.download('data-export')).text).charges).toHaveLength(102);

  await phone.back();
  await phone.tap('tab-dashboard');
  await phone.id('clock-banner').getByRole('button').click();
  await expect(phone.id('clock-confirm')).toBeVisible();
  // Put right in the phone's settings, with the question still open.
  await phone.setClock('2027-01-06T10:05');
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(phone.id('clock-confirm')).toBeHidden();
  await expect(phone.id('clock-banner')).toBeHidden();
  await expect(phone.id('card-overdue')).toContainText('$315.00');
  await expect(phone.id('card-week')).toContainText('$45.00');
});

test('a clock that jumps while the app is open is asked about before the next tap is saved', async ({
  garden: phone,
}) => {
  await phone.setClock('2099-01-06T10:00');
  await phone.tap('charge-collect');
  await phone.tap('clock-confirm');
  await expect(phone.page.getByRole('dialog')).toContainText('more than 25 years');
  await phone.setClock('2027-01-06T10:05');
  expect((await phone.exported()).charges).toHaveLength(102);
});

test('opened in 2037 and then in 2027, Pending is 8 charges again, and a payment of 2037 can be dated today', async ({
  phone,
}) => {
  const world = await makeWorld();
  await world.add();
  await phone.startWith(await world.exportText());
  await launchOn(phone, '2037-01-06');
  await phone.tap('clock-confirm');
  await expect(phone.id('card-overdue')).toContainText('522 charges');
  await phone.tap('card-overdue');
  await phone.tap('charge-collect');
  await expect(phone.id('toast')).toBeVisible();

  await launchOn(phone, '2027-01-06');
  await phone.tap('clock-confirm');
  await expect(phone.page.getByRole('dialog')).toContainText('Ana Ruiz · Jan 6, 2037 · $40.00');
  await phone.press('Decide later');
  await expect(phone.id('card-pending')).toContainText('7 coming up');
  await phone.id('misdated').getByRole('button').click();
  await phone.tap('confirm');
  await expect(phone.id('card-week')).toContainText('$40.00');
  await expect(phone.id('misdated')).toBeHidden();
});
