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
  for (const code of ['CLP', 'GBP']) {
    await phone.press('Currency');
    await phone.id('search').fill(code);
    await phone.tap(`option-${code}`);
    await expect(phone.text('relabelled, not converted')).toBeVisible();
    await phone.tap('confirm');
    await expect(
      code === 'CLP' ? phone.text('you have already collected payments') : phone.button('Currency GBP'),
    ).toBeVisible();
  }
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
