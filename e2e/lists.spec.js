import { seededBook } from '@/testing/books';
import { expect, test } from './fixtures';

const amountIn = async (locator) => (await locator.textContent()).match(/\$[\d,]+\.\d\d/)[0];

test('each card opens a list with the same amount', async ({ garden: phone }) => {
  await phone.buyPremium();
  for (const [kind, amount, group] of [
    ['overdue', '$315.00', 'Over 30 days'],
    ['pending', '$1,935.00', 'Tomorrow'],
    ['week', '$45.00', 'Tuesday, January 5'],
    ['month', '$870.00', 'Still to come'],
  ]) {
    await expect(phone.id(`card-${kind}`)).toContainText(amount);
    await phone.tap(`card-${kind}`);
    await expect(phone.id('list-total')).toHaveText(amount);
    await expect(phone.page.getByRole('heading', { name: group })).toBeVisible();
    await phone.back();
  }
});

test('chips, search and service type combine, and survive a visit to a charge', async ({ garden: phone }) => {
  await phone.tap('card-pending');
  await phone.id('search').fill('o');
  await phone.tap('service-filter');
  await phone.choose('Lawn care');
  await phone.tap('list-overdue');
  await expect(phone.id('list-summary')).toHaveText('2 charges · 1 client$120.00');
  await phone.openRow('Luis');
  await phone.tap('charge-collect');
  await phone.back();
  await expect(phone.id('list-summary')).toHaveText('1 charge · 1 client$60.00');
  await phone.tap('list-week');
  await phone.press('Previous week');
  await expect(phone.text('Nothing matches')).toBeVisible();
  await phone.id('search').fill('');
  await expect(phone.id('list-total')).toHaveText('$90.00');
  await phone.tap('list-month');
  await expect(phone.id('paywall-buy')).toBeVisible();
});

test('several charges or a whole group are collected, or skipped, with one Undo', async ({
  garden: phone,
}) => {
  await phone.tap('card-overdue');
  for (const [action, toast] of [
    ['Collect 3', '$255.00 collected, 3 charges'],
    ['Skip', '3 charges skipped'],
  ]) {
    await phone.press('Select charges');
    await phone.press('Select all: 8 to 30 days');
    await phone.rows('Oak Street').getByRole('checkbox').click();
    await phone.press(action);
    await expect(phone.id('toast')).toContainText(toast);
    await expect(phone.id('list-total')).toHaveText('$60.00');
    await phone.press('Undo');
    await expect(phone.id('list-total')).toHaveText('$315.00');
  }
});

test('overdue can be viewed and collected by client', async ({ garden: phone }) => {
  await phone.tap('card-overdue');
  await phone.page.getByRole('switch', { name: 'View by client' }).click();
  await phone.press('Collect all: Marta');
  await expect(phone.id('list-total')).toHaveText('$270.00');
  await expect(phone.id('late-client')).toHaveCount(2);
});

for (const gap of [0, 120, 330]) {
  test(`a double tap ${gap} ms apart collects one charge, not the row that takes its place`, async ({
    garden: phone,
  }) => {
    await phone.tap('card-overdue');
    const box = await phone.rows('Dec 21').getByTestId('charge-collect').boundingBox();
    const session = await phone.page.context().newCDPSession(phone.page);
    const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const tap = () =>
      Promise.all([send('touchStart', [{ x: box.x + 22, y: box.y + 22 }]), send('touchEnd', [])]);
    await Promise.all([tap(), new Promise((later) => setTimeout(later, gap)).then(tap)]);
    await expect(phone.id('charge-row')).toHaveCount(3);
    await phone.open();
    await expect(phone.id('card-overdue')).toContainText('$255.00');
  });
}

test('a double tap on "Mark collected" does not undo it', async ({ garden: phone }) => {
  await phone.openRow('Tom Becker');
  await phone.id('charge-collect').dblclick({ delay: 90 });
  await expect(phone.button('Undo collection')).toBeVisible();
  await phone.open();
  await expect(phone.id('card-week')).toContainText('$165.00');
});

test('a swipe made with a mouse collects without opening the charge', async ({ garden: phone }) => {
  const box = await phone.rows('Tom Becker').boundingBox();
  const { mouse } = phone.page;
  await mouse.move(box.x + 220, box.y + 30);
  await mouse.down();
  await mouse.move(box.x + 40, box.y + 30, { steps: 8 });
  await mouse.up();
  await expect(phone.id('card-week')).toContainText('$165.00');
});

test('far down a long list, a swipe collects that charge alone and the position is kept', async ({
  phone,
}) => {
  const world = await seededBook({ seed: 7, clientCount: 60, chargeCount: 1500 });
  await phone.startWith(await world.exportText());
  await phone.tap('card-pending');
  const [target] = (await world.charges()).filter(
    ({ dueDate, cadence, status }) =>
      dueDate >= '2027-01-26' && cadence === 'month/1/1' && status === 'pending',
  );
  const { name } = await world.client({ id: target.clientId });
  const row = await phone.scrollTo(
    phone
      .rows(`Jan ${Number(target.dueDate.slice(8))}`)
      .filter({ has: phone.page.getByText(name, { exact: true }) }),
  );
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await row.getByRole('button').first().click({ trial: true });
  const { y } = await row.boundingBox();
  await row.getByRole('button').first().click();
  await phone.back();
  await expect.poll(async () => Math.round((await row.boundingBox()).y)).toBe(Math.round(y));

  const amount = await amountIn(row);
  await phone.swipe(row);
  await expect(phone.id('toast')).toContainText(`${amount} from ${name}`);
  const paidToday = (await phone.exported()).charges.filter(
    ({ collectedAt }) => collectedAt && new Date(collectedAt) > new Date(2027, 0, 6, 10),
  );
  expect(paidToday.map(({ id }) => id)).toEqual([target.id]);
});

test('a whole group is selected even where its rows have not been loaded', async ({ phone }) => {
  await phone.onboard();
  await phone.addClient({ amount: '10', frequency: 'daily', start: '2026-01-06' });
  await phone.tap('card-overdue');
  await phone.press('Select charges');
  await phone.press('Select all: Over 30 days');
  await phone.press('Collect 335 · $3,350.00');
  await expect(phone.id('list-total')).toHaveText('$300.00');
});

test('figures follow midnight and the turn of the week while the app is open', async ({ phone }) => {
  await phone.onboard();
  await phone.addClient({ frequency: 'daily', start: '2027-01-09' });
  await phone.reopenOn('2027-01-10');
  await phone.tap('card-overdue');
  await phone.tap('charge-collect');
  await expect(phone.id('toast')).toBeVisible();
  await phone.setClock('2027-01-10T23:59:52');
  await phone.open();
  await expect(phone.id('card-overdue')).toContainText('$40.00', { timeout: 30_000 });
  await expect(phone.id('card-week')).toContainText('$0.00');
  await expect(phone.text('Monday, January 11')).toBeVisible();
});

test('a quiet week says when the next charge is due', async ({ phone }) => {
  await phone.onboard();
  await phone.addClient({ frequency: 'monthly', day: 28 });
  await expect(phone.text('The next charge is due on Thursday, January 28')).toBeVisible();
});
