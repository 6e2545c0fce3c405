import { expect, test } from './fixtures';

// Three months in the life of three users. The expected totals are kept here, apart from the app's rules.

test.use({ startsAt: '2027-01-04T10:00' });
test.describe.configure({ timeout: 600_000 });

/** Day 0 is Monday 4 January 2027. */
const dayAt = (offset) => new Date(Date.UTC(2027, 0, 4 + offset)).toISOString().slice(0, 10);
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const formatter = (locale, currency) => new Intl.NumberFormat(locale, { style: 'currency', currency }).format;
const dollars = formatter('en-US', 'USD');
const euros = formatter('es-ES', 'EUR');
const WEEKS = 13;

async function expectIncomeByMonth(phone, payments) {
  await phone.open();
  // The month of Premium bought at the start has run out.
  await phone.buyPremium();
  await phone.tap('tab-reports');
  for (const [month, name] of [
    ['01', 'January'],
    ['02', 'February'],
    ['03', 'March'],
  ]) {
    const total = sum(payments.filter(({ day }) => day.slice(5, 7) === month).map(({ amount }) => amount));
    await expect(phone.button(`${name} 2027: ${dollars(total)}`)).toBeVisible();
  }
}

test('a gardener with 40 clients collects each Saturday, with rain, a price rise and a late payer', async ({
  phone,
}) => {
  const clients = Array.from({ length: 40 }, (_, index) => ({
    name: `Garden ${index + 10}`,
    amount: 30 + index,
    frequency: ['weekly', 'weekly', 'biweekly', 'monthly'][index % 4],
    day: index % 4 === 3 ? 4 + (index % 25) : 1 + (index % 5),
  }));
  const isDue = ({ frequency, day }, offset) =>
    frequency === 'monthly'
      ? Number(dayAt(offset).slice(8)) === day
      : offset % (frequency === 'weekly' ? 7 : 14) === day - 1;
  await phone.onboard();
  await phone.buyPremium();
  for (const client of clients) await phone.addClient({ ...client, amount: String(client.amount) });

  const [latePayer, raised] = clients;
  const payments = [];
  let debt = 0;
  for (let week = 0; week < WEEKS; week += 1) {
    const saturday = 7 * week + 5;
    const offsets = [7, 6, 5, 4, 3, 2, 1].map((back) => saturday - back).filter((offset) => offset >= 0);
    const dueFrom = (client) => client.amount * offsets.filter((offset) => isDue(client, offset)).length;
    const fresh = sum(clients.map(dueFrom));
    await phone.reopenOn(dayAt(saturday));
    await expect(phone.id('card-overdue')).toContainText(dollars(debt + fresh));

    const rained = week === 3;
    await phone.tap('card-overdue');
    await phone.press('Select charges');
    await (await phone.scrollTo(phone.button('Select all: 1 to 7 days'))).click();
    const withheld = week >= 8 ? dueFrom(latePayer) : 0;
    if (withheld)
      await (await phone.scrollTo(phone.rows(latePayer.name).filter({ hasText: /\b5 days late/ }))).click();
    await (rained ? phone.press('Skip') : phone.tap('collect-selected'));
    await expect(phone.id('toast')).toBeVisible();
    debt += withheld;
    payments.push({ day: dayAt(saturday), amount: rained ? 0 : fresh - withheld });
    await phone.back();
    await expect(phone.id('card-week')).toContainText(dollars(payments.at(-1).amount));
    await expect(phone.id('card-overdue')).toContainText(dollars(debt));

    if (week !== 5) continue;
    raised.amount = 55;
    await phone.openClient(raised.name);
    await phone.tap('client-edit');
    await phone.fillClient({ amount: '55' });
    await phone.tap('client-save');
    await phone.tap('confirm');
    await expect(phone.id('client-service-row')).toContainText('$55.00');
  }
  await expectIncomeByMonth(phone, payments);
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-ES' });

  test('a weekday carer with 2 clients on the free tier is paid on Fridays, and loses one client', async ({
    phone,
  }) => {
    await phone.onboard();
    for (const [name, amount] of [
      ['Doña Carmen', '45,50'],
      ['Don Julián', '38'],
    ]) {
      await phone.tap('client-add');
      await phone.fillClient({ name, amount, frequency: 'daily' });
      for (const day of ['sábado', 'domingo']) await phone.page.getByRole('checkbox', { name: day }).click();
      await phone.tap('client-save');
    }
    // 6 January is a holiday.
    await phone.tap('card-pending');
    await phone.id('search').fill('dona');
    await expect(phone.rows('Julián')).toHaveCount(0);
    await phone.openRow(/Carmen.*\D6 ene/);
    await phone.press('Omitir este cobro');
    await expect(phone.id('charge-summary')).toContainText('Omitido');

    for (let week = 0; week < WEEKS; week += 1) {
      const earned = {
        'Doña Carmen': 45.5 * (week === 0 ? 4 : 5),
        ...(week <= 7 && { 'Don Julián': 38 * 5 }),
      };
      await phone.reopenOn(dayAt(7 * week + 4));
      for (const [name, amount] of Object.entries(earned)) {
        await phone.openClient(name);
        await expect(phone.id('client-owed')).toHaveText(euros(amount));
        await phone.press('Cobrar todo');
        await expect(phone.id('client-owed')).toHaveText(euros(0));
        if (week === 7 && name === 'Don Julián') {
          await phone.tap('client-edit');
          await phone.tap('client-active');
          await phone.tap('client-save');
          await phone.tap('confirm');
          await expect(phone.id('client-summary')).toContainText('Inactivo');
        }
        await phone.back();
      }
      await phone.tap('tab-dashboard');
      await expect(phone.id('card-week')).toContainText(euros(sum(Object.values(earned))));
      await expect(phone.id('card-overdue')).toContainText('Nadie tiene atrasos');
    }
  });
});

test('a tutor’s families pay late, ahead and in lumps', async ({ phone }) => {
  const families = [
    { name: 'Late family', amount: 25, day: 2, pays: { 4: 100, 9: 100 } },
    { name: 'Ahead family', amount: 40, day: 3, pays: { 0: 480 } },
    { name: 'Lump family', amount: 32.5, day: 4, pays: { 1: 50, 2: 20, 5: 175.25, 8: 10, 11: 100 } },
  ];
  await phone.onboard();
  await phone.buyPremium();
  for (const { name, amount, day } of families) await phone.addClient({ name, amount: String(amount), day });

  const payments = [];
  for (let week = 0; week < WEEKS; week += 1) {
    const day = dayAt(7 * week + 4);
    await phone.reopenOn(day);
    for (const { name, pays } of families.filter((family) => family.pays[week])) {
      await phone.openClient(name);
      await phone.tap('payment-record');
      await phone.id('payment-amount').fill(String(pays[week]));
      await phone.tap('payment-save');
      await expect(phone.id('toast')).toContainText(`${dollars(pays[week])} from ${name}`);
      payments.push({ name, day, amount: pays[week] });
      await phone.back();
    }
    const paidBy = (name) =>
      sum(payments.filter((payment) => payment.name === name).map(({ amount }) => amount));
    await phone.tap('tab-dashboard');
    await expect(phone.id('card-overdue')).toContainText(
      dollars(sum(families.map(({ name, amount }) => Math.max(0, amount * (week + 1) - paidBy(name))))),
    );
    await expect(phone.id('card-week')).toContainText(
      dollars(sum(families.map(({ pays }) => pays[week] ?? 0))),
    );
  }
  await expectIncomeByMonth(phone, payments);
});
