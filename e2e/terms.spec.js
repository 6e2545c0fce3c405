import { addType } from '@/testing/books';
import { makeWorld } from '@/testing/world';
import { expect, test } from './fixtures';

/** Opens the app on `day` with one client, who was added on Monday 4 January. */
async function withClient(phone, fields, day) {
  const world = await makeWorld({ today: '2027-01-04' });
  await world.add(fields);
  await phone.startWith(await world.exportText());
  if (day) await phone.reopenOn(day);
  await phone.openClient('Ana Ruiz');
}

async function select(phone, testID, option) {
  await phone.tap(testID);
  await phone.tap(`option-${option}`);
}

const liveDays = async (phone) =>
  (await phone.exported()).charges
    .filter(({ status }) => status !== 'cancelled')
    .map(({ dueDate, total }) => `${dueDate.slice(5)} ${total}`)
    .sort();

test('other rhythms are behind More, and are said back with their next dates', async ({ phone }) => {
  await phone.onboard();
  await phone.tap('client-add');
  await phone.fillClient({ name: 'Ana', amount: '16' });
  await phone.tap('frequency-more');
  const summary = phone.id('rhythm-summary');
  await phone.id('rhythm-every').fill('53');
  await expect(summary).toContainText('from 1 to 52');
  await phone.id('rhythm-every').fill('1');
  await select(phone, 'rhythm-unit', 'month');
  await select(phone, 'rhythm-date', 15);
  await select(phone, 'rhythm-second-date', 31);
  await expect(summary).toContainText(/Every month on the 15th and last day.*Jan 15 · Jan 31 · Feb 15/);
  await phone.choose('On a weekday');
  await select(phone, 'rhythm-nth', 2);
  await select(phone, 'rhythm-weekday', 2);
  await expect(summary).toContainText(/second Tuesday.*Jan 12 · Feb 9 · Mar 9/);
  await select(phone, 'rhythm-unit', 'week');
  await phone.id('rhythm-every').fill('4');
  await phone.id('rhythm-first').fill('2027-01-13');
  await expect(summary).toContainText(/Every 4 weeks on Wednesday.*Jan 13 · Feb 10 · Mar 10/);
  await phone.tap('confirm');
  await phone.tap('client-save');
  await expect(phone.rows('Ana')).toContainText('Every 4 weeks');

  await phone.openClient('Ana');
  await (await phone.scrollTo(phone.rows('Feb 10'))).getByRole('button').first().click();
  await phone.press('Move this and all later visits');
  await phone.field('Visit date').fill('2027-02-18');
  await phone.tap('day-continue');
  await expect(phone.id('change-moved')).toContainText('Feb 10 → Feb 18');
  await phone.tap('confirm');
  await phone.press('Ana');
  await phone.tap('client-service-row');
  await expect(phone.id('service-summary')).toContainText('Jan 13 · Feb 18 · Mar 18');
});

test('visits that are due at month end show today, and are then one row with one tick', async ({ phone }) => {
  await phone.onboard();
  await phone.tap('client-add');
  await phone.fillClient({ name: 'Priya', amount: '20' });
  await phone.tap('frequency-more');
  await phone.page.getByRole('checkbox', { name: 'Friday' }).click();
  await select(phone, 'rhythm-due', 'month');
  await expect(phone.id('rhythm-summary')).toContainText('Every Wednesday and Friday');
  await phone.tap('confirm');
  await phone.tap('client-save');
  await expect(phone.id('charge-row')).toHaveText([/Priya.*Due Jan 31\$20\.00/]);
  await phone.reopenOn('2027-01-31');
  await expect(phone.id('card-overdue')).toContainText('$0.00');
  await phone.rows('8 visits').getByTestId('charge-collect').click();
  await expect(phone.id('toast')).toContainText('$160.00 from Priya');
});

test('a new rhythm lists what stays, goes and is added, from a day that can be changed', async ({
  phone,
}) => {
  await withClient(phone, { amount: 2500 }, '2027-01-20');
  await phone.tap('client-edit');
  await phone.fillClient({ amount: '120', frequency: 'monthly', day: 31 });
  await phone.tap('client-save');
  await expect(phone.text('Every Monday until Jan 31, then every month on the last day.')).toBeVisible();
  await expect(phone.id('change-stays').last()).toContainText(/\$25\.00Jan 25/);
  await expect(phone.id('change-removed')).toContainText(/\$175\.007 from Feb 1/);
  await expect(phone.id('change-added')).toContainText(/\$120\.00Feb 28/);
  await phone.id('terms-from').fill('2027-01-20');
  await expect(phone.text('Choose Jan 21, 2027 or a later day')).toBeVisible();
  await expect(phone.id('confirm')).toBeDisabled();
  await phone.id('terms-from').fill('2027-03-01');
  await expect(phone.id('change-removed')).toContainText('3 from Mar 1');
  await phone.tap('confirm');
  await expect(phone.id('client-service-row')).toContainText('From Mar 1: $120.00 · Every month');

  await phone.reopenOn('2027-01-21');
  await phone.openClient('Ana Ruiz');
  await phone.tap('client-service-row');
  await phone.tap('terms-coming');
  await expect(phone.id('change-added')).toContainText('4 from Mar 1');
  await phone.tap('confirm');
  await expect(phone.id('client-service-row')).not.toContainText('Mar 1');
  await phone.tap('client-edit');
  await phone.id('client-phone').fill('555 0100');
  await phone.tap('client-save');
  await expect(phone.id('client-summary')).toContainText('555 0100');
});

test('a service is paused between dates, resumed early, and a charge that was left out is reopened', async ({
  phone,
}) => {
  await withClient(phone, { collectionDay: 5 });
  await phone.tap('client-service-row');
  await phone.tap('service-pause');
  await phone.id('pause-from').fill('2027-01-10');
  await phone.id('pause-through').fill('2027-01-31');
  await phone.tap('pause-continue');
  await expect(phone.id('change-removed')).toContainText('3 from Jan 15');
  await phone.tap('confirm');
  await expect(phone.id('client-service-row')).toContainText('Paused from Jan 10 to Jan 31');

  await phone.reopenOn('2027-01-25');
  await phone.openClient('Ana Ruiz');
  await phone.tap('client-service-row');
  await phone.tap('service-resume');
  await phone.tap('day-continue');
  await expect(phone.id('change-added')).toContainText('Jan 29');
  await phone.tap('confirm');
  await phone.tap('client-service-row');
  await phone.tap('service-dropped');
  await (await phone.scrollTo(phone.rows('Jan 22'))).click();
  await phone.press('Reopen this charge');
  await expect(phone.id('charge-summary')).toContainText('Overdue');
  expect((await liveDays(phone)).slice(0, 3)).toEqual(['01-08 4000', '01-22 4000', '01-29 4000']);
});

test('turning a monthly client off and on asks about the month both times', async ({ phone }) => {
  await withClient(phone, {
    amount: 31000,
    frequency: 'monthly',
    collectionDay: 31,
    startDate: '2027-01-01',
  });
  async function toggle() {
    await phone.tap('client-edit');
    await phone.tap('client-active');
    await phone.tap('client-save');
  }
  await toggle();
  await expect(phone.id('cut-months')).toHaveText('January 2027: 6 days worked are left unbilled.');
  await phone.tap('confirm');
  await expect(phone.id('client-summary')).toContainText('Inactive');
  await phone.reopenOn('2027-01-27');
  await phone.openClient('Ana Ruiz');
  await toggle();
  await expect(phone.id('cut-months')).toContainText('11 of 31 days');
  await phone.tap('cut-full');
  await expect(phone.id('change-added')).toContainText('$620.00');
  await phone.tap('cut-days');
  await phone.tap('confirm');
  await expect(phone.id('client-summary')).toContainText('Up to date');
  expect(await liveDays(phone)).toEqual(['01-31 11000', '02-28 31000']);
});

test('a start date typed a year early is corrected, and its charges go when the user says so', async ({
  phone,
}) => {
  await withClient(phone, { startDate: '2026-01-04' });
  await phone.tap('client-edit');
  await phone.fillClient({ start: '2027-01-04' });
  await phone.tap('client-save');
  await phone.page.getByRole('switch', { name: 'Remove 52 unpaid charges' }).click();
  await phone.tap('confirm');
  await expect(phone.id('client-owed')).toHaveText('$40.00');
});

test('a client saved as inactive with a past start is asked about the past when activated', async ({
  phone,
}) => {
  await withClient(phone, { startDate: '2026-12-20', active: false });
  await phone.tap('client-edit');
  await phone.tap('client-active');
  await phone.tap('client-save');
  await phone.page.getByRole('switch', { name: 'Also add 3 earlier charges ($120.00)' }).click();
  await phone.field('Paid up to').fill('2026-12-28');
  await phone.tap('confirm');
  await expect(phone.id('client-owed')).toHaveText('$40.00');
});

test('a second service shares the balance and the tick, and can be edited and removed', async ({ phone }) => {
  await withClient(phone, { collectionDay: 3, amount: 3000 });
  await phone.tap('client-add-service');
  await phone.id('client-label').fill('Lucía');
  await phone.fillClient({ amount: '25' });
  await phone.tap('client-save');
  await expect(phone.id('client-owed')).toHaveText('$55.00');
  await phone.id('client-service-row').last().click();
  await phone.tap('service-terms');
  await phone.fillClient({ amount: '27' });
  await phone.tap('client-save');
  await expect(phone.id('change-repriced')).toContainText('$25.00 → $27.00 each');
  await phone.tap('confirm');
  await phone.tap('client-edit');
  await expect(phone.text('This client has 2 services')).toBeVisible();
  await phone.open();
  await expect(phone.id('charge-row')).toHaveText([/2 visits\$55\.00/, /2 visits\$57\.00/]);
  await phone.openRow('Ana Ruiz');
  await phone.id('client-service-row').last().click();
  await phone.tap('service-remove');
  await phone.tap('confirm');
  await expect(phone.id('client-owed')).toHaveText('$30.00');
});

test('prices rise for picked clients, with one list and one Undo, and a type is paused as a whole', async ({
  phone,
}) => {
  const world = await makeWorld();
  const { id: serviceTypeId } = await addType(world, 'Windows');
  for (const [name, amount] of [
    ['Ana', 1600],
    ['Tom', 2200],
    ['Zoe', 5000],
  ])
    await world.add({ name, amount, serviceTypeId });
  await phone.startWith(await world.exportText());
  const before = await liveDays(phone);
  await phone.open();
  await phone.tap('tab-clients');
  await phone.press('Select clients');
  await phone.press('Select all');
  await phone.page.getByRole('checkbox', { name: 'Zoe' }).click();
  await phone.tap('bulk-raise');
  await phone.id('rise-by').fill('5');
  await select(phone, 'rise-step', 50);
  await phone.tap('rise-continue');
  await expect(phone.id('new-prices')).toContainText('Ana$16.00 → $17.00Tom$22.00 → $23.00');
  await phone.tap('confirm');
  await phone.tap('tab-dashboard');
  await expect(phone.id('charge-row')).toHaveText([/\$17\.00/, /\$23\.00/, /\$50\.00/]);
  await phone.tap('toast-undo');
  await expect(phone.rows('Ana')).toContainText('$16.00');
  expect(await liveDays(phone)).toEqual(before);

  await phone.back();
  await phone.tap('settings-service-types');
  await phone.tap('service-row');
  await phone.tap('bulk-pause');
  await phone.id('pause-through').fill('2027-01-17');
  await phone.tap('pause-continue');
  await expect(phone.text('This pauses 3 clients.')).toBeVisible();
  await phone.tap('confirm');
  await expect(phone.id('toast')).toContainText('Pause saved');
  expect(await liveDays(phone)).toEqual(before.slice(3));
});

test('a rate edited for new charges only shows the real price, and is applied later', async ({
  garden: phone,
}) => {
  await phone.tap('tab-settings');
  await phone.press('Tax rates');
  await phone.press('8%');
  await phone.page.getByRole('switch').click();
  await phone.tap('tax-save');
  await phone.press('Only to charges made from now on');
  await phone.back();
  await phone.openClient('Priya Shah');
  await expect(phone.id('client-service-row')).toContainText('$45.00 with Sales tax 8%');
  await phone.tap('client-service-row');
  await phone.tap('old-tax');
  await expect(phone.id('change-repriced')).toContainText('$45.00 → $48.60 each');
  await phone.tap('confirm');
  await expect(phone.id('client-service-row')).toContainText('$48.60');
});

test('the form keeps what it showed: after "add another" and a night, under a new type, and beside a start date', async ({
  phone,
}) => {
  const world = await makeWorld();
  await addType(world, 'Lawn', 4500, 'weekly');
  await addType(world, 'Care', 20000, 'monthly');
  await phone.startWith(await world.exportText());
  await phone.buyPremium();
  async function pickType(name) {
    await phone.tap('client-service');
    await phone.choose(name);
  }
  await phone.tap('client-add');
  await phone.fillClient({ name: 'Ana', amount: '40', start: '2027-01-11' });
  await expect(phone.id('day-changed')).toContainText(
    'now Monday, to match the start date. Tap to keep Wednesday',
  );
  await phone.tap('day-changed');
  await expect(phone.id('client-preview')).toContainText('Jan 13');
  await phone.press('Save and add another');
  await expect(phone.id('client-name')).toHaveValue('');
  await pickType('Care');
  await expect(phone.id('client-preview')).toContainText(/\$200\.00.*Jan 6 · Feb 6/);
  await phone.fillClient({ name: 'Luis' });
  await phone.press('Save and add another');
  await expect(phone.id('client-name')).toHaveValue('');
  await phone.fillClient({ name: 'ána' });
  await phone.back();

  await phone.reopenOn('2027-01-07');
  await phone.press('Finish the client');
  await expect(phone.id('frequency-monthly')).toBeChecked();
  await expect(phone.id('client-day')).toContainText('6');
  await pickType('Lawn');
  await expect(phone.id('client-preview')).toContainText(/\$45\.00.*Jan 13 · Jan 20/);
  await phone.tap('client-save');
  await expect(phone.text('Ana is already a client')).toBeVisible();
});
