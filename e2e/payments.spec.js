import { expect, test } from './fixtures';

test('a lump sum shows what it pays, and is undone as one', async ({ garden: phone }) => {
  await phone.openClient('Luis Ortega');
  await phone.tap('payment-record');
  await phone.id('payment-amount').fill('99999');
  await expect(phone.text('The most you can record is $1,680.00')).toBeVisible();
  await phone.id('payment-amount').fill('100');
  await phone.field('Note').fill('Transfer');
  await expect(phone.id('payment-preview')).toContainText(
    /Dec 21, 2026\$60\.00.*Jan 4, 2027\$40\.00\$20\.00 of the charge/,
  );
  await phone.id('payment-save').dblclick();
  await expect(phone.id('client-owed')).toHaveText('$20.00');
  await phone.press('Undo');
  await expect(phone.id('client-owed')).toHaveText('$120.00');
});

test('a part payment splits a charge, its date can be corrected, and undoing it joins them', async ({
  garden: phone,
}) => {
  await phone.openRow('Tom Becker');
  await phone.press('Part payment');
  await phone.id('payment-amount').fill('50');
  await phone.tap('payment-save');
  await expect(phone.id('charge-summary')).toContainText('$70.00');
  await phone.back();
  await expect(phone.id('card-week')).toContainText('$95.00');

  await phone.tap('card-week');
  await phone.openRow('Tom Becker');
  await phone.press('Date paid');
  const datePaid = phone.page.getByRole('dialog').locator('input');
  await datePaid.fill('2027-01-07');
  await phone.tap('confirm');
  await expect(phone.text('Choose today or an earlier day')).toBeVisible();
  await datePaid.fill('2027-01-02');
  await phone.tap('confirm');
  await expect(phone.button('Date paid')).toContainText('Jan 2, 2027');
  await phone.press('Undo collection');
  await expect(phone.id('charge-summary')).toContainText(/Pending.*\$120\.00/);
});

test('a charge is adjusted, skipped and brought back', async ({ garden: phone }) => {
  await phone.openRow('Tom Becker');
  await phone.press('Adjust amount or date');
  await phone.id('charge-amount').fill('90');
  await phone.field('Due date').fill('2027-01-08');
  await phone.tap('charge-save');
  await expect(phone.id('charge-summary')).toContainText(/Jan 8, 2027.*\$90\.00/);
  await phone.press('Skip this charge');
  await expect(phone.id('charge-summary')).toContainText('Skipped');
  await phone.press('Undo skip');
  await phone.back();
  await expect(phone.id('card-pending')).toContainText('$1,905.00');
});

test('rain moves a whole day to another', async ({ garden: phone }) => {
  await phone.tap('card-pending');
  await phone.press('Select charges');
  await phone.press('Select all: Today');
  await phone.press('Move');
  await phone.field('Due date').fill('2027-01-08');
  await phone.tap('confirm');
  await expect(phone.id('toast')).toContainText('2 charges moved to Jan 8');
  await expect(phone.page.getByRole('heading', { name: 'Later this week' }).locator('..')).toContainText(
    '$165.00',
  );
});

test('a one-off is charged with the client’s tax, and a reminder names it', async ({ garden: phone }) => {
  await phone.openClient('Priya Shah');
  await phone.press('Add a charge');
  await phone.id('charge-amount').fill('108');
  await phone.field('Note').fill('Fence');
  await expect(phone.id('price')).toContainText('Sales tax 8%$8.00');
  await phone.tap('charge-save');
  await expect(phone.rows('One-off · Fence')).toContainText('$108.00');

  await phone.page.evaluate(() => (navigator.share = async ({ text }) => (window.shared = text)));
  await phone.press('Send a reminder');
  await phone.press('Share');
  await expect
    .poll(() => phone.page.evaluate(() => window.shared))
    .toMatch(/^Hello Priya Shah.*\$108\.00.*Jan 6, 2027.*Green Leaf Gardens$/s);
});

test('days worked shape the preview and the month’s projection', async ({ phone }) => {
  await phone.onboard();
  await phone.buyPremium();
  await phone.tap('client-add');
  await phone.fillClient({ name: 'Rosa', amount: '10', frequency: 'daily', start: '2027-01-08' });
  for (const name of ['Saturday', 'Sunday']) await phone.page.getByRole('checkbox', { name }).click();
  await expect(phone.id('client-preview')).toContainText('Jan 8 · Jan 11 · Jan 12');
  await phone.tap('client-save');
  await expect(phone.id('card-month')).toContainText(/\$90\.00.*will add \$70\.00 more/);
});
