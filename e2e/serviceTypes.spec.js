import { addType, gardenRound } from '@/testing/books';
import { expect, test } from './fixtures';

async function openType(phone, name) {
  await phone.openSetting('settings-service-types');
  await phone.id('service-row').filter({ hasText: name }).click();
}

async function rename(phone, from, to) {
  await openType(phone, from);
  await phone.tap('service-edit');
  await phone.id('service-name').fill(to);
  await phone.tap('service-save');
}

async function expectTypesAfterRestart(phone, rows) {
  await expect(phone.id('service-add')).toBeVisible();
  await phone.open();
  await phone.openSetting('settings-service-types');
  await expect(phone.id('service-row')).toContainText(rows);
  await expect(phone.id('service-row')).toHaveCount(rows.length);
}

test('a type is made from the client form, and fills only what was left untouched', async ({ phone }) => {
  await phone.onboard();
  await phone.tap('client-add');
  await phone.fillClient({ name: 'Ana Ruiz', amount: '25' });
  await phone.tap('client-service');
  await phone.id('search').fill('Piano 30 min');
  await phone.tap('service-add');
  await phone.field('Usual amount (optional)').fill('20');
  await phone.choose('Monthly');
  await phone.tap('service-save');
  await expect(phone.id('client-service')).toContainText('Piano 30 min');
  await expect(phone.id('client-preview')).toContainText(/\$25\.00.*Jan 6 · Feb 6/);
  await phone.tap('client-save');
  await expect(phone.id('toast')).toBeVisible();

  await phone.open();
  await expect(phone.id('charge-row')).toContainText('Piano 30 min · Monthly');
  await phone.tap('client-add');
  await phone.fillClient({ amount: '30', frequency: 'biweekly' });
  await phone.tap('client-service');
  await phone.choose('Piano 30 min');
  await expect(phone.id('client-preview')).toContainText(/\$30\.00.*Jan 6 · Jan 20/);
});

test('a rename shows everywhere', async ({ garden: phone }) => {
  await rename(phone, 'Hedges', 'Topiary 🌳');
  await expect(phone.id('service-row')).toContainText(['Lawn care', 'Topiary 🌳', 'Watering']);
  await phone.back();
  await phone.tap('tab-dashboard');
  await expect(phone.rows('Tom Becker')).toContainText('Topiary 🌳');
  await phone.open();
  await expect(phone.rows('Tom Becker')).toContainText('Topiary 🌳');
});

test('renaming onto another type merges the two', async ({ garden: phone }) => {
  await rename(phone, 'Hedges', ' lawn CARE');
  await expect(phone.text('Merge into “Lawn care”?')).toBeVisible();
  await phone.tap('confirm');
  await expectTypesAfterRestart(phone, [/Lawn care5 clients.*\$315\.00/, 'Watering']);
});

test('adding a name that exists points to it, and a suggestion is one tap', async ({ garden: phone }) => {
  await phone.openSetting('settings-service-types');
  await phone.press('Add Tutoring');
  await phone.tap('service-add');
  await phone.id('service-name').fill('tutóring');
  await phone.tap('service-save');
  await phone.press('Open “Tutoring”');
  await phone.tap('service-delete');
  await expect(phone.id('service-row')).toHaveCount(3);
  await phone.press('Undo');
  await expect(phone.id('service-row')).toHaveCount(4);
  await expectTypesAfterRestart(phone, ['Hedges', 'Lawn care', 'Tutoring', 'Watering']);
});

test('deleting a type in use moves its clients, and clears a filter on it', async ({ garden: phone }) => {
  await phone.tap('tab-clients');
  await phone.choose('Hedges');
  await expect(phone.id('client-row')).toHaveCount(2);
  await openType(phone, 'Hedges');
  await phone.tap('service-delete');
  await phone.press('Move them to');
  await phone.choose('Watering');
  await phone.tap('confirm');
  await expect(phone.id('service-row')).toHaveCount(2);
  await phone.back();
  await phone.tap('tab-clients');
  await expect(phone.id('client-row')).toHaveCount(6);
  await phone.openSetting('settings-service-types');
  await expectTypesAfterRestart(phone, ['Lawn care3 clients', 'Watering3 clients']);
});

test('a new usual amount lists who is on the old one, then changes their future charges', async ({
  garden: phone,
}) => {
  await openType(phone, 'Lawn care');
  await phone.tap('service-edit');
  await phone.field('Usual amount (optional)').fill('50');
  await phone.tap('service-save');
  await expect(phone.text('Still on $45.00: Marta Núñez, Priya Shah.')).toBeVisible();
  await phone.tap('confirm');
  await expect(phone.id('change-repriced')).toContainText('$45.00 → $50.00 each');
  await phone.tap('confirm');
  await expectTypesAfterRestart(phone, ['Hedges', 'usually $50.00', 'Watering']);
  await phone.back();
  await phone.openClient('Marta');
  await expect(phone.rows('Jan 6, 2027')).toContainText('$45.00');
  await expect(await phone.scrollTo(phone.rows('Jan 13, 2027'))).toContainText('$50.00');
});

test('with 50 types, the filters are searchable, before and after a restart', async ({ phone }) => {
  const world = await gardenRound();
  for (let count = 1; count <= 47; count += 1) await addType(world, `Job ${count}`);
  await world.add({ name: 'Untyped' });
  await phone.startWith(await world.exportText());
  await openType(phone, 'Hedges');
  await phone.press('Overdue charges');
  await expect(phone.id('list-total')).toHaveText('$150.00');

  await phone.open();
  await phone.tap('tab-clients');
  await phone.tap('service-filter');
  await phone.page.getByRole('dialog').getByTestId('search').fill('water');
  await expect(phone.page.getByRole('radio')).toHaveCount(1);
  await phone.choose('Watering');
  await expect(phone.id('client-row')).toHaveText([/Café Aurora/]);
  await phone.tap('service-filter');
  await phone.tap('option-none');
  await expect(phone.id('client-row')).toHaveText([/Untyped/]);
});

test('a type has a visible Merge, and a double tap on Delete goes back one screen', async ({
  garden: phone,
}) => {
  await openType(phone, 'Hedges');
  await phone.tap('service-merge');
  await expect(phone.id('confirm')).toBeDisabled();
  await phone.tap('replacement');
  await phone.choose('Watering');
  await phone.tap('confirm');
  await expect(phone.id('service-row')).toContainText(['Lawn care', 'Watering3 clients']);
  await phone.press('Add Tutoring');
  await phone.id('service-row').filter({ hasText: 'Tutoring' }).click();
  await phone.id('service-delete').dblclick();
  await expect(phone.id('toast')).toContainText('“Tutoring” deleted');
  await expectTypesAfterRestart(phone, ['Lawn care', 'Watering']);
});

test('a new type with a name that exists keeps what was typed, and a usual frequency can be any', async ({
  garden: phone,
}) => {
  await phone.buyPremium();
  await phone.tap('client-add');
  await phone.tap('client-service');
  await phone.id('search').fill('hedges');
  await phone.tap('service-add');
  await phone.field('Usual amount (optional)').fill('60');
  await phone.tap('usual-more');
  await phone.id('rhythm-every').fill('6');
  await phone.tap('confirm');
  await phone.tap('service-save');
  await expect(phone.text('“Hedges” already exists.')).toBeVisible();
  await expect(phone.field('Usual amount (optional)')).toHaveValue('60');
  await phone.id('service-name').fill('Windows');
  await phone.tap('service-save');
  await expect(phone.id('client-rhythm')).toContainText('Every 6 weeks on Wednesday');
  await expect(phone.id('client-preview')).toContainText(/\$60\.00.*Jan 6 · Feb 17/);
});
