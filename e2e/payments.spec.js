import { makeWorld } from '@/testing/world';
import { expect, test } from './fixtures';

test('a lump sum shows what it pays, and is undone as one', async ({ garden: phone }) => {
  await phone.openClient('Luis Ortega');
  await phone.tap('payment-record');

  await phone.id('payment-amount').fill('100');
  await phone.id('payment-note').fill('Transfer');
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
  await expect(phone.id('charge-summary')).toContainText(/\$70\.00.*\$50\.00 of \$120\.00 paid/);
  await phone.back();
  await expect(phone.id('card-week')).toContainText('$95.00');

  await phone.tap('card-week');
  await phone.id('payment-row').filter({ hasText: 'Tom Becker' }).click();
  await phone.press('$50.00 of $120.00 paid');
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
  await expect(phone.id('card-month')).toContainText(/\$90\.00.*\+\$70\.00 to come/);
});

test('the toast names the method and changes it, and never stands over a tick', async ({ garden: phone }) => {
  const tickOf = (name) => phone.rows(name).first().getByTestId('charge-collect');
  await tickOf('Tom Becker').click();
  await expect(phone.id('toast')).toContainText('$120.00 from Tom Becker');
  const [toast, tick] = [await phone.id('toast').boundingBox(), await tickOf('Marta').boundingBox()];
  expect(toast.x + toast.width).toBeLessThanOrEqual(tick.x);

  await phone.tap('toast-action');
  await phone.page.getByRole('switch', { name: 'Tom Becker usually pays this way' }).click();
  await phone.id('search').fill('Bizum');
  await phone.tap('method-add');
  await expect(phone.id('toast-action')).toHaveText('Bizum');
  const { payments, clients } = await phone.exported();
  expect([payments.at(-1).method, clients.find(({ name }) => name === 'Tom Becker').method]).toEqual([
    'Bizum',
    'Bizum',
  ]);
});

test('a tap on the spot of the last tick, a second later, is a second collection', async ({ phone }) => {
  const world = await makeWorld();
  for (const name of ['Ana', 'Bea', 'Cleo', 'Dana', 'Eva']) await world.add({ name, collectionDay: 3 });
  await phone.startWith(await world.exportText());
  await expect(phone.id('toast')).toBeHidden();
  const box = await phone.rows('Bea').first().getByTestId('charge-collect').boundingBox();
  for (const [name, total] of [
    ['Bea', '$40.00'],
    ['Cleo', '$80.00'],
  ]) {
    await phone.page.touchscreen.tap(box.x + 22, box.y + 22);
    await expect(phone.id('toast')).toContainText(name);
    await expect(phone.id('card-week')).toContainText(total);
    // The next row has taken its place.
    await expect(phone.id('charge-row').nth(1)).not.toContainText(name);
    await expect(phone.page.getByTestId('tap-shield')).toHaveCount(0);
  }
});

test('a payment is opened from This week, edited, deleted, and brought back the next day', async ({
  garden: phone,
}) => {
  await phone.openClient('Luis Ortega');
  await phone.press('Collect all');
  await expect(phone.id('client-owed')).toHaveText('$0.00');
  await phone.open();
  await phone.tap('card-week');
  await phone.id('payment-row').filter({ hasText: '2 charges' }).click();
  await expect(phone.id('payment-items')).toContainText(
    /Dec 21, 2026 · Lawn care\$60\.00Jan 4.*Includes Sales tax 8%\$8\.88/,
  );
  await phone.id('payment-note').fill('Reference ORTEGA 12');
  await phone.tap('payment-edit');
  await phone.id('payment-amount').fill('150');
  await phone.tap('payment-method');
  await phone.choose('Transfer');
  await phone.tap('payment-save');
  await expect(phone.id('payment-summary')).toContainText(/Transfer\$150\.00/);
  await expect(phone.id('payment-items')).toContainText('$30.00 of $60.00 paid');
  await phone.tap('payment-delete');
  await phone.tap('confirm');
  await expect(phone.id('list-total')).toHaveText('$45.00');

  await phone.reopenOn('2027-01-07');
  await phone.openClient('Luis Ortega');
  await phone.tap('client-payments');
  await phone.tap('deleted-payment');
  await phone.tap('confirm');
  await expect(phone.id('payment-row').filter({ hasText: 'Jan 6, 2027' })).toContainText(
    /ORTEGA 12.*Transfer\$150\.00/,
  );
});

test('a collection that is undone by mistake, and collected again, can go back to its day', async ({
  garden: phone,
}) => {
  await phone.openClient('Tom Becker');
  await (await phone.scrollTo(phone.rows('Dec 6, 2026'))).click();
  await phone.press('Undo collection');
  await expect(phone.id('payment-bring-back')).toContainText('Dec 6, 2026');
  await phone.tap('charge-collect');
  await phone.press('Back to Dec 6, 2026');
  await phone.tap('confirm');
  await expect(phone.button('Date paid')).toContainText('Dec 6, 2026');
});

test('a term paid ahead shows how far it reaches, moves on from a skip, and is refunded at the end', async ({
  phone,
}) => {
  await phone.onboard();
  await phone.addClient({ amount: '30' });
  await phone.openClient('Ana Ruiz');
  await phone.tap('payment-record');
  await phone.id('payment-amount').fill('400');
  await expect(phone.id('payment-preview')).toContainText(/Credit\$130\.00Paid to Mar 31/);
  await phone.tap('payment-save');
  await expect(phone.id('client-summary')).toContainText(
    /Paid ahead\$370\.00Paid to Mar 31 · 12 visits left/,
  );

  await (await phone.scrollTo(phone.rows('Jan 13, 2027'))).click();
  await phone.press('Undo collection');
  await expect(phone.page.getByRole('dialog').getByRole('button')).toHaveText([
    /Only this charge/,
    /whole payment \(\$400/,
    'Cancel',
  ]);
  await phone.press('Cancel');
  await phone.tap('charge-skip');
  await phone.back();
  await expect(phone.id('client-summary')).toContainText('Paid to Apr 7');

  await phone.reopenOn('2027-03-31');
  await phone.tap('running-out');
  await phone.tap('client-service-row');
  await phone.tap('service-end');
  await phone.tap('day-continue');
  await expect(phone.text('$40.00 already paid goes to')).toBeVisible();
  await phone.tap('confirm');
  await phone.tap('client-refund');
  await phone.tap('payment-save');
  await expect(phone.id('toast')).toContainText('$40.00 refunded to Ana Ruiz');
  await phone.tap('client-payments');
  await phone.tap('refund-row');
  await phone.tap('confirm');
  await expect(phone.id('client-ahead')).toHaveText('$40.00');
});

test('more than a charge can be a tip, a lower price makes credit, and credit pays an open charge', async ({
  garden: phone,
}) => {
  await phone.openRow('Tom Becker');
  await phone.press('Part payment');
  await phone.id('payment-amount').fill('125');
  await phone.choose('A tip');
  await expect(phone.id('payment-preview')).toContainText('Tip$5.00');
  await phone.tap('payment-save');
  await expect(phone.id('charge-summary')).toContainText('Collected');
  await phone.press('Adjust amount or date');
  await phone.id('charge-amount').fill('100');
  await expect(phone.text('$20.00 of what was paid becomes credit')).toBeVisible();
  await phone.tap('charge-save');
  await phone.press('Tom Becker');
  await (await phone.scrollTo(phone.rows('Feb 6, 2027'))).getByRole('button').first().click();
  await phone.press('Pay from credit');
  await expect(phone.id('charge-summary')).toContainText('$20.00 of $120.00 paid');
});

test('a bad debt is written off, named in Reports, and reopened', async ({ garden: phone }) => {
  await phone.buyPremium();
  await phone.tap('card-overdue');
  await phone.openRow('Oak Street');
  await phone.tap('charge-write-off');
  await expect(phone.id('charge-summary')).toContainText('Written off');
  await phone.open();
  await phone.tap('tab-reports');
  await expect(phone.id('report-others')).toContainText('Written off$150.00');
  await phone.openClient('Oak Street');
  await (await phone.scrollTo(phone.rows('Written off'))).click();
  await phone.press('Reopen this charge');
  await expect(phone.id('charge-summary')).toContainText('Overdue');
});

test('a statement is ticked off with one day and method, across searches, until the list is left', async ({
  garden: phone,
}) => {
  await phone.tap('card-overdue');
  await phone.tap('paid-as');
  await phone.id('paid-on').fill('2027-01-04');
  await phone.tap('paid-by');
  await phone.choose('Transfer');
  await phone.tap('confirm');
  await expect(phone.id('paid-as-banner')).toContainText('Mon, Jan 4 · Transfer');
  await phone.rows('Oak Street').getByTestId('charge-collect').click();
  await expect(phone.id('toast')).toContainText(/Oak Street HOA · Jan 4Transfer/);

  await phone.press('Select charges');
  for (const [search, row] of [
    ['marta', 'Marta'],
    ['luis', 'Dec 21'],
  ]) {
    await phone.id('search').fill(search);
    await expect(phone.id('charge-row').filter({ hasNotText: search })).toHaveCount(0);
    await phone.rows(row).getByRole('checkbox').click();
  }
  await phone.press('Collect 2 · $105.00');
  await expect(phone.id('toast')).toContainText('$105.00 collected');
  await phone.back();
  await phone.tap('card-overdue');
  await phone.tap('charge-collect');
  await expect(phone.id('list-total')).toHaveText('$0.00');
  const paid = (await phone.exported()).payments
    .slice(-4)
    .map(({ paidAt, method }) => `${new Date(paidAt).getDate()} ${method}`);
  expect(paid).toEqual(['4 Transfer', '4 Transfer', '4 Transfer', '6 ']);
  expect((await phone.download('data-share-payments')).text).toContain(
    'Oak Street HOA,2027-01-04,Payment,Transfer,150.00',
  );
});

test('an earlier week has its own title, and stepping back to this one follows it past Sunday midnight', async ({
  garden: phone,
}) => {
  await phone.reopenOn('2027-01-10');
  await phone.tap('card-week');
  await phone.press('Previous week');
  await expect(phone.page.getByRole('heading', { name: 'Dec 28, 2026 – Jan 3' })).toBeVisible();
  await phone.press('Next week');
  await expect(phone.page.getByRole('heading', { name: 'This week' })).toBeVisible();
  await phone.setClock('2027-01-11T00:01');
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(phone.id('list-summary')).toContainText(/\$0\.00.*Jan 11 – Jan 17/);
});

test('a Save that fails moves to the wrong field, and its error goes as that is put right', async ({
  garden: phone,
}) => {
  await phone.openClient('Luis Ortega');
  await phone.tap('payment-record');
  await phone.id('payment-note').fill('Left under the mat');
  await phone.tap('payment-save');
  const errors = phone.page.getByRole('dialog').getByRole('alert');
  await expect(errors).toHaveCount(1);
  await expect(phone.id('payment-amount')).toBeFocused();
  await phone.page.keyboard.type('25');
  await expect(errors).toHaveCount(0);
  await expect(phone.id('payment-note')).toHaveValue('Left under the mat');
  await phone.tap('payment-save');
  await expect(phone.id('client-owed')).toHaveText('$95.00');
});
