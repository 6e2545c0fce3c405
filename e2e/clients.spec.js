import { expect, test } from './fixtures';

test('errors show at their fields, and nothing typed is lost', async ({ phone }) => {
  await phone.onboard();
  await phone.tap('client-add');
  await phone.fillClient({ amount: '12.3456', start: '2040-01-01' });
  await phone.id('client-email').fill('ana@');
  await phone.tap('client-save');
  await expect(phone.page.getByRole('alert')).toHaveText([
    /Enter a name/,
    /Too many decimals/,
    /within 10 years/,
    /name@example\.com/,
  ]);
  await expect(phone.id('client-name')).toBeFocused();
  await expect(phone.id('client-email')).toHaveValue('ana@');
  await phone.fillClient({ name: 'Ana', amount: '1.234,5', start: '2027-01-06' });
  await phone.id('client-email').fill(' ana@example.com ');
  await expect(phone.id('client-preview')).toContainText('$1,234.50');
  await phone.id('client-save').dblclick();
  await expect(phone.id('toast')).toContainText('Ana saved');
  expect((await phone.exported()).clients).toMatchObject([
    { name: 'Ana', amount: 123450, email: 'ana@example.com' },
  ]);
});

test('a past start date names the overdue charges and offers "Paid up to"', async ({ phone }) => {
  await phone.onboard();
  await phone.tap('client-add');
  await phone.fillClient({ name: 'Ana', amount: '40', frequency: 'monthly', start: '2026-11-01' });
  await expect(phone.id('past-charges')).toContainText('3 past charges, $120.00');
  await phone.field('Paid up to').fill('2026-12-14');
  await expect(phone.id('past-charges')).toContainText('1 past charge, $40.00');
  await phone.tap('client-save');
  await expect(phone.id('card-overdue')).toContainText('$40.00');
});

test('"Save and add another" keeps frequency and day, until the free limit', async ({ phone }) => {
  await phone.onboard();
  await phone.tap('client-add');
  await phone.fillClient({ name: 'Ana', amount: '40', frequency: 'biweekly', day: 5 });
  await phone.press('Save and add another');
  await expect(phone.id('client-name')).toHaveValue('');
  await expect(phone.id('client-preview')).toContainText('Jan 8 · Jan 22');
  await phone.fillClient({ name: 'Luis', amount: '30' });
  await phone.press('Save and add another');
  await expect(phone.id('paywall-buy')).toBeVisible();
  await phone.back();
  await expect(phone.id('charge-row')).toHaveCount(2);
  await expect(phone.text('Finish the client')).toBeHidden();
});

test('a half-filled form survives a restart and is offered again', async ({ phone }) => {
  await phone.onboard();
  await phone.tap('client-add');
  await phone.fillClient({ name: 'Ana Ru', amount: '4', frequency: 'monthly', day: 12 });
  await expect(phone.id('client-preview')).toContainText('Jan 12');
  await phone.open();
  await phone.press('Finish the client');
  await expect(phone.id('client-name')).toHaveValue('Ana Ru');
  await expect(phone.id('client-preview')).toContainText(/\$4\.00.*Jan 12/);
  await phone.press('Start over');
  await expect(phone.id('client-name')).toHaveValue('');
  await phone.open();
  await expect(phone.text('Finish the client')).toBeHidden();
});

test('an edit says what keeps the old amount, and leaving it asks first', async ({ garden: phone }) => {
  await phone.openClient('Luis Ortega');
  await phone.tap('client-edit');
  await phone.fillClient({ amount: '70' });
  await phone.tap('client-save');
  await expect(phone.id('change-stays')).toContainText('2 from Dec 21, 2026 · owed · $60.00 each');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await phone.back();
  await phone.press('Cancel');
  await expect(phone.id('client-amount')).toHaveValue('70');
  await phone.back();
  await phone.tap('confirm');
  await phone.tap('client-edit');
  await expect(phone.id('client-amount')).toHaveValue('60.00');
});

test('deactivating names this period’s charge and can make it due today', async ({ garden: phone }) => {
  await phone.openClient('Café Aurora');
  await phone.tap('client-edit');
  await phone.tap('client-active');
  await phone.tap('client-save');
  await expect(phone.id('change-removed')).toContainText('9 from Jan 7');
  await phone.tap('offer-keepCurrent');
  await expect(phone.id('change-moved')).toContainText('Jan 7 → Jan 6');
  await phone.tap('confirm');
  await expect(phone.id('client-owed')).toHaveText('$30.00');
  await phone.back();
  await expect(phone.id('client-row').first()).toContainText('Inactive');
});

test('deleting offers to export first, or to deactivate instead', async ({ garden: phone }) => {
  await phone.openClient('Priya Shah');
  await phone.tap('client-edit');
  await phone.id('client-phone').fill('555 0123');
  await phone.press('Delete client');
  const download = phone.page.waitForEvent('download');
  await phone.press('Export first');
  expect((await download).suggestedFilename()).toBe('payments-2027-01-06.json');
  await phone.press('Deactivate instead');
  await expect(phone.id('change-removed')).toBeVisible();
  await phone.tap('confirm');
  await expect(phone.id('client-summary')).toContainText(/Inactive.*555 0123/);
});

test('search ignores accents, and "Collect all" takes what is overdue and due today', async ({
  garden: phone,
}) => {
  await phone.tap('tab-clients');
  await phone.id('search').pressSequentially('NUNEZ');
  await expect(phone.id('client-row')).toHaveText([/Marta Núñez.*Lawn care · Weekly.*Overdue/]);
  await phone.tap('client-row');
  await phone.press('Collect all');
  await expect(phone.id('toast')).toContainText('$90.00 from Marta Núñez');
  await expect(phone.id('client-summary')).toContainText(/Up to date.*\$0\.00/);
  await phone.press('Undo');
  await expect(phone.id('client-owed')).toHaveText('$90.00');
});

test('a client’s history leaves as CSV or as a document', async ({ garden: phone }) => {
  await phone.buyPremium();
  await phone.openClient('Tom Becker');
  await phone.press('Export history');
  const download = phone.page.waitForEvent('download');
  await phone.press('CSV');
  expect((await download).suggestedFilename()).toBe('History-Tom-Becker-2027-01-06.csv');
  await phone.press('Export history');
  await phone.press('PDF');
  await expect(phone.page.frameLocator('iframe').locator('body')).toContainText(
    /Payments-\$360\.00Closing balance\$120\.00/,
  );
});
