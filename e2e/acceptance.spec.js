import { expect, test } from './fixtures';

test('check 1: after onboarding the dashboard is empty and every figure is zero', async ({ phone }) => {
  await phone.onboard();
  await expect(phone.text('Add your first client')).toBeVisible();
  for (const card of ['pending', 'overdue', 'week'])
    await expect(phone.id(`card-${card}`)).toContainText('$0.00');
  await expect(phone.id('card-month')).not.toContainText(/\d/);
  await phone.buyPremium();
  await expect(phone.id('card-month')).toContainText('$0.00');
});

test('check 2: a free user with two clients gets the Paywall, not the form', async ({ phone }) => {
  await phone.onboard();
  await phone.addClient({ name: 'Ana' });
  await phone.addClient({ name: 'Luis' });
  await phone.tap('tab-clients');
  await phone.tap('client-add');
  await expect(phone.text('This build charges no money')).toBeVisible();
  await expect(phone.page.getByTestId('client-name')).toHaveCount(0);
  await phone.tap('paywall-buy');
  await phone.addClient({ name: 'Marta' });
  await expect(phone.id('client-row')).toHaveCount(3);
});

test('check 3: day 31 falls on the last day of February, with 21% VAT on top', async ({ phone }) => {
  await phone.open();
  await phone.choose('I charge tax');
  await phone.field('Tax name').fill('VAT');
  await phone.field('Percent').fill('21');
  await phone.tap('onboarding-finish');
  await phone.tap('client-add');
  await phone.fillClient({
    name: 'Ana Ruiz',
    amount: '100.00',
    frequency: 'monthly',
    day: 31,
    start: '2027-01-01',
  });
  await expect(phone.id('client-preview')).toHaveText(
    '$100.00 + $21.00 VAT$121.00Next: Jan 31 · Feb 28 · Mar 31',
  );
  await phone.tap('client-save');
  await phone.openClient('Ana Ruiz');
  await phone.openRow('Feb 28, 2027');
  await expect(phone.id('price')).toHaveText('Subtotal$100.00VAT 21%$21.00Total$121.00');
});

test('check 4: yesterday’s charge is overdue, and its client is late and delinquent', async ({ phone }) => {
  await phone.onboard();
  await phone.buyPremium();
  await phone.addClient();
  await expect(phone.id('card-overdue')).toContainText('Nobody is late');
  await phone.reopenOn('2027-01-07');
  await expect(phone.id('card-overdue')).toContainText(/\$40\.00.*Ana Ruiz/);
  await phone.tap('card-overdue');
  await expect(phone.id('charge-row')).toContainText('1 day late');
  await phone.back();
  await phone.tap('tab-reports');
  await expect(await phone.scrollTo(phone.id('late-client'))).toContainText(/Ana Ruiz.*\$40\.00/);
});

test('check 5: a swipe collects an overdue charge and raises the week', async ({ garden: phone }) => {
  await phone.tap('card-overdue');
  await phone.swipe(phone.rows('Oak Street'), 40);
  await phone.swipe(phone.rows('Marta'));
  await expect(phone.id('toast')).toContainText('$45.00 from Marta Núñez');
  await expect(phone.id('list-total')).toHaveText('$270.00');
  await phone.back();
  await expect(phone.id('card-week')).toContainText('$90.00');
  await phone.tap('card-week');
  await phone.openPaidCharge('Marta');
  await expect(phone.id('charge-summary')).toContainText('Collected');
});

test('check 6: a note on a collected charge is kept', async ({ garden: phone }) => {
  await phone.tap('card-week');
  await phone.openPaidCharge('Priya');
  await phone.id('charge-note').pressSequentially('Paid cash');
  await phone.back();
  await phone.back();
  await phone.openPaidCharge('Priya');
  await expect(phone.id('charge-note')).toHaveValue('Paid cash');
});

test('check 7: a receipt shows the logo, its number and the amounts, and Share prints it', async ({
  garden: phone,
}) => {
  await phone.buyPremium();
  await phone.tap('tab-settings');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.press('Add a logo');
  await (await chooser).setFiles('assets/icon.png');
  await expect(phone.button('Remove logo')).toBeVisible();
  await phone.tap('tab-dashboard');
  await phone.tap('card-week');
  await phone.openPaidCharge('Priya');
  await phone.tap('charge-receipt');
  await phone.tap('confirm');
  const receipt = phone.page.frameLocator('iframe');
  await expect(receipt.locator('body')).toContainText(
    /Receipt no\. 1.*Subtotal\$41\.67Sales tax 8%\$3\.33Total\$45\.00/s,
  );
  await expect(receipt.getByRole('img')).toHaveJSProperty('naturalWidth', 512);

  await phone.page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) => (target.contentWindow.print = () => (window.printed = target.contentDocument.title)),
      true,
    ),
  );
  await phone.tap('document-share');
  await expect.poll(() => phone.page.evaluate(() => window.printed)).toBe('Receipt no. 1');
  expect((await phone.exported()).logo).toMatch(/^data:image\/png/);
});

test('check 8: Receipt PDF opens the Paywall for a free user', async ({ garden: phone }) => {
  await phone.tap('card-week');
  await phone.openPaidCharge('Priya');
  await phone.tap('charge-receipt');
  await phone.tap('paywall-buy');
  await expect(phone.id('charge-summary')).toContainText('Priya Shah');
});

test('check 9: Spanish reaches the tabs and new PDFs', async ({ garden: phone }) => {
  await phone.buyPremium();
  await phone.tap('tab-settings');
  await phone.press('Language');
  await phone.tap('option-es');
  await expect(phone.page.getByRole('tab')).toContainText(['Inicio', 'Clientes', 'Informes', 'Ajustes']);
  await phone.open();
  await phone.tap('card-week');
  await phone.openPaidCharge('Priya');
  await phone.tap('charge-receipt');
  await phone.tap('confirm');
  await expect(phone.page.frameLocator('iframe').locator('body')).toContainText(
    /Recibo n\.º 1.*Fecha de pago/s,
  );
  expect(await phone.page.evaluate(() => Object.keys(localStorage).sort())).toEqual([
    'language',
    'onboardingDone',
    'test-clock',
  ]);
});

test('check 10: changes made offline are there after a restart', async ({ phone, context }) => {
  await phone.onboard();
  await context.setOffline(true);
  await phone.addClient();
  await phone.tap('charge-collect');
  await phone.openClient('Ana Ruiz');
  await phone.tap('client-edit');
  await phone.fillClient({ name: 'Ana Soler', amount: '50' });
  await phone.tap('client-save');
  await phone.tap('confirm');
  await expect(phone.id('client-summary')).toContainText('Ana Soler');
  // A browser needs the network to load the app itself.
  await context.setOffline(false);
  await phone.open();
  await expect(phone.id('card-week')).toContainText('$40.00');
  await expect(phone.id('charge-row')).toContainText(/Ana Soler.*\$50\.00/);
});

test('check 11: Settings works without notifications, and says they need the phone app', async ({
  garden: phone,
}) => {
  await phone.tap('tab-settings');
  await expect(phone.text('Reminders need the phone app')).toBeVisible();
  await phone.press('Time of day');
  await phone.tap('option-18');
  await expect(phone.button('Time of day')).toContainText('6:00');
});

test('check 12: deleting a client erases its charges and recalculates the totals', async ({ phone }) => {
  await phone.onboard();
  await phone.addClient({ frequency: 'monthly', day: 6 });
  await phone.tap('charge-collect');
  await expect(phone.id('card-pending')).toContainText('$80.00');
  await phone.openClient('Ana Ruiz');
  await expect(phone.id('charge-row')).toHaveCount(3);
  await phone.tap('client-edit');
  await phone.press('Delete client');
  await expect(phone.text('1 payment ($40.00) and 2 open charges')).toBeVisible();
  await phone.tap('confirm');
  await phone.tap('tab-dashboard');
  for (const card of ['pending', 'week']) await expect(phone.id(`card-${card}`)).toContainText('$0.00');
  expect(await phone.exported()).toMatchObject({ clients: [], charges: [] });
});
