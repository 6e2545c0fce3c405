import { addOneOff } from '@/lib/services/adjusting';
import { addType } from '@/testing/books';
import { makeWorld } from '@/testing/world';
import { expect, test } from './fixtures';

const ROUND = [
  ['Ana', '11 Oak Road', 1800, '2026-12-30'],
  ['Bo', '9 Oak Road', 2000],
  ['Cy', '2 Elm Row', 1800],
  ['Di', '40 Birch Way', 2500],
];

test.beforeEach(async ({ phone }) => {
  const world = await makeWorld({ name: 'Clear View Windows' });
  const { id: serviceTypeId } = await addType(world, 'Windows');
  const clients = [];
  for (const [name, address, amount, startDate = '2027-01-06'] of ROUND)
    clients.push(
      await world.add({
        name,
        address,
        amount,
        startDate,
        serviceTypeId,
        frequency: 'weekly',
        collectionDay: 3,
      }),
    );
  await addOneOff(world.app, clients[3].id, { amount: 6000, day: '2027-01-06', note: 'Conservatory roof' });
  await phone.startWith(await world.exportText());
  await phone.open();
});

test('four of today’s visits are in view, each with its address, and an extra job says what it is', async ({
  phone,
}) => {
  const { y: tabs } = await phone.page.getByRole('tablist').boundingBox();
  // What a phone's status bar and home bar take.
  const room = tabs - 47 - 34;
  for (const [name, address] of ROUND) {
    const { y, height } = await phone.rows(`${name}Windows · ${address}`).first().boundingBox();
    expect(y + height).toBeLessThan(room);
  }
  await expect(phone.rows('Ana').first()).toContainText('Also owes $18.00');
  await expect(phone.rows('$60.00')).toContainText('Conservatory roof · 40 Birch Way');
});

test('the Dashboard’s search finds a street and an amount, and clients sort by what they owe and by address', async ({
  phone,
  page,
}) => {
  const expectOrder = (names) =>
    expect
      .poll(() =>
        phone.id('client-row').evaluateAll((rows) =>
          rows
            .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
            .map((row) => row.textContent[0])
            .join(''),
        ),
      )
      .toBe(names);
  for (const [typed, found] of [
    ['oak road', 'AB'],
    ['18', 'AC'],
  ]) {
    await phone.tap('tab-dashboard');
    await phone.tap('dashboard-search');
    await expect(phone.id('search')).toBeFocused();
    await page.keyboard.type(typed);
    await expectOrder(found);
  }
  await phone.id('search').fill('');
  for (const [order, names] of [
    ['owed', 'DABC'],
    ['address', 'DCBA'],
  ]) {
    await phone.tap('client-sort');
    await phone.tap(`option-${order}`);
    await expectOrder(names);
  }
  await expect(phone.id('client-row').filter({ hasText: 'Ana' })).toContainText(
    /11 Oak Road.*\$36\.00.*Overdue/s,
  );
});

test('a month beyond the 60 days headlines its estimate', async ({ phone }) => {
  await phone.buyPremium();
  await phone.tap('card-month');
  for (const month of ['February', 'March', 'April']) {
    await phone.press('Next month');
    await expect(phone.id('list-summary')).toContainText(month);
    await expect(phone.id('list-total')).toHaveText(month === 'March' ? '$405.00' : '$324.00');
  }
});
