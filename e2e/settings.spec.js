import { expect, test } from './fixtures';

test.describe('on a Mexican phone', () => {
  test.use({ locale: 'es-MX' });

  test('onboarding is prefilled with its language, currency and usual tax', async ({ phone }) => {
    await phone.open();
    await expect(phone.button('Moneda: MXN')).toBeVisible();
    await phone.choose('IVA 16%');
    await phone.tap('onboarding-finish');
    await phone.addClient({ amount: '1,000' });
    await expect(phone.id('charge-row').first()).toContainText('$1,160.00');
  });
});

test('the business name saves by itself, and a currency is relabelled or refused', async ({
  garden: phone,
}) => {
  await phone.tap('tab-settings');
  await phone.field('Business name').fill('Oak & Ivy');
  await phone.press('Currency');
  await phone.id('search').fill('japon');
  await phone.tap('option-JPY');
  await expect(phone.text('you have already collected payments')).toBeVisible();
  await expect(phone.id('confirm')).toHaveCount(0);

  await phone.press('Currency');
  for (const search of ['united kingdom', '£']) {
    await phone.id('search').fill(search);
    await expect(phone.id('option-USD')).toHaveCount(0);
    await expect(phone.id('option-GBP')).toBeVisible();
  }
  await phone.tap('option-GBP');
  await expect(phone.text('relabelled, not converted')).toBeVisible();
  await phone.tap('confirm');
  await expect(phone.button('Currency GBP')).toBeVisible();

  await phone.open();
  await expect(phone.text('Oak & Ivy')).toBeVisible();
  await expect(phone.id('card-overdue')).toContainText('£315.00');
});

test('a tax rate is added, edited and deleted', async ({ garden: phone }) => {
  await phone.tap('tab-settings');
  await phone.press('Tax rates');
  await phone.press('New tax rate');
  await phone.field('Tax name').fill('City');
  await phone.field('Percent').fill('8,875');
  await phone.tap('tax-save');
  await phone.press('Sales tax 8%');
  await phone.field('Percent').fill('9');
  await phone.tap('tax-save');
  await phone.press('Apply to upcoming charges');
  await phone.tap('confirm');
  await phone.press('Sales tax 9%');
  await phone.press('Delete');
  await phone.press('Replace it with');
  await phone.choose('City 8.875%');
  await phone.tap('confirm');
  await expect(phone.id('change-repriced').first()).toBeVisible();
  await phone.tap('confirm');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  const { taxRates, charges } = await phone.exported();
  expect(taxRates).toMatchObject([{ name: 'City', percent: 8.875 }]);
  expect(charges.filter(({ dueDate }) => ['2027-01-04', '2027-01-18'].includes(dueDate))).toMatchObject([
    { taxPercent: 8, total: 6000 },
    { taxName: 'City', total: 6533 },
  ]);
});

for (const [failure, message] of [
  ['offline', 'Check your connection and try again'],
  ['refused', 'The store refused'],
]) {
  test(`a purchase that is ${failure} says so, and the user stays free`, async ({ garden: phone }) => {
    await phone.open(`/?billing=${failure}`);
    await phone.tap('card-month');
    await phone.tap('paywall-buy');
    await expect(phone.text(message)).toBeVisible();
    await phone.back();
    await expect(phone.id('card-month')).toContainText('Unlock');
  });
}

test('Reports are locked for free users, and lock again when premium lapses', async ({ garden: phone }) => {
  await phone.tap('tab-reports');
  await expect(phone.button('Unlock with Premium')).toHaveCount(4);
  await phone.press('Delinquent clients');
  await phone.tap('paywall-buy');
  await expect(phone.id('report-expected')).toContainText(/Collected\$45\.00.*Expected\$870\.00/);
  await expect(phone.id('report-taxes')).toContainText('Sales tax 8%$41.67$3.33');
  await expect(phone.button('December 2026: $885.00')).toBeVisible();

  await phone.reopenOn('2027-02-07');
  await expect(phone.id('card-month')).toContainText('Unlock');
  await phone.tap('client-add');
  await phone.press('Restore purchases');
  await expect(phone.text('no active purchase')).toBeVisible();
});

test('the default tax picker adds a rate, whose long name stays beside its amount', async ({
  garden: phone,
}) => {
  const name = 'Impuesto General Indirecto de Canarias';
  await phone.buyPremium();
  await phone.tap('tab-settings');
  await phone.press('Default tax');
  await phone.press('New tax rate');
  await phone.field('Tax name').fill(name);
  await phone.field('Percent').fill('7.125');
  await phone.tap('tax-save');
  await expect(phone.button(`Default tax ${name}`)).toBeVisible();

  await phone.tap('tab-dashboard');
  await phone.addClient({ amount: '4000' });
  await phone.openRow('Ana Ruiz');
  const [label, amount] = await Promise.all(
    [name, '$285.00'].map((text) => phone.id('price').getByText(text).boundingBox()),
  );
  expect(amount.y).toBeLessThan(label.y + label.height);
  expect(amount.x).toBeGreaterThan(label.x + label.width);
});

test('Restore purchases says that it is offline while Premium is on', async ({ garden: phone }) => {
  await phone.buyPremium();
  await phone.open('/?billing=offline');
  await phone.tap('tab-settings');
  await phone.press('Premium is on');
  await phone.press('Restore purchases');
  await expect(phone.text('Check your connection and try again')).toBeVisible();
});

test('Back asks, once, before it drops text that is too long to save', async ({ garden: phone }) => {
  const tooLong = 'a'.repeat(501);
  await phone.openRow('Tom Becker');
  await phone.id('charge-note').fill(tooLong);
  await phone.back();
  await expect(phone.page.getByRole('dialog')).toContainText('Note: Too long');
  await phone.press('Cancel');
  await expect(phone.id('charge-note')).toHaveValue(tooLong);
  await phone.id('charge-note').fill('Short');
  await phone.back();

  await phone.openSetting('settings-business');
  for (const field of ['footer', 'howToPay']) await phone.id(`business-${field}`).fill(tooLong);
  await phone.back();
  await phone.tap('confirm');
  await expect(phone.id('settings-business')).toBeVisible();
});
