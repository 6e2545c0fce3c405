// A year in the life of three users. The expected totals are kept here, apart from the app's rules.
import { expect, test } from './fixtures';
import { installClock, PHONE, phoneOn } from './phone';

test.use({ startsAt: '2027-01-04T10:00' });
test.describe.configure({ timeout: 900_000 });

const iso = (...parts) => new Date(Date.UTC(...parts)).toISOString().slice(0, 10);
const monthEnd = (month) => iso(2027, month, 0);
const upTo = (count) => Array.from({ length: count }, (_, index) => index);
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const formatter = (locale, currency) => new Intl.NumberFormat(locale, { style: 'currency', currency }).format;

async function buyAYear(phone) {
  await phone.tap('card-month');
  await phone.page.getByRole('radio').last().click();
  await phone.tap('paywall-buy');
  await expect(phone.id('card-month').getByRole('progressbar')).toBeAttached();
}

async function recordPayment(phone, name, amount) {
  await phone.openClient(name);
  await phone.tap('payment-record');
  await phone.id('payment-amount').fill(amount);
  await phone.tap('payment-save');
  await expect(phone.id('toast')).toContainText(name);
}

async function openReport(phone, unit, { previous = false } = {}) {
  await phone.open();
  await phone.tap('tab-reports');
  await phone.tap(`period-${unit}`);
  if (previous) await phone.tap('period-previous');
}

test.describe('in the UK', () => {
  test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

  test('a window cleaner imports 120 clients, raises prices in April and pauses for December', async ({
    phone,
  }) => {
    const pounds = formatter('en-GB', 'GBP');
    const round = upTo(120).map((index) => ({
      price: 10 + (index % 17),
      weeks: [4, 6, 8][index % 3],
      first: 5 + (index % 28),
    }));
    const visits = round
      .flatMap(({ price, weeks, first }) =>
        upTo(14).map((visit) => ({ price, day: iso(2027, 0, first + 7 * weeks * visit) })),
      )
      .filter(({ day }) => day < '2027-12-01')
      .map(({ price, day }) => ({
        day,
        price: day < '2027-04-06' ? price : Math.floor((price * 21 + 5) / 10) / 2,
      }));
    const earned = (from, before) =>
      sum(visits.filter(({ day }) => day >= from && day < before).map(({ price }) => price));
    const rows = round.map(
      ({ price, weeks, first }, index) =>
        `House ${index},${index + 1} Oak Road,£${price},${weeks} weekly,${iso(2027, 0, first).split('-').reverse().join('/')}`,
    );
    async function forEveryone(action, fields) {
      await phone.open();
      await phone.tap('tab-clients');
      await phone.press('Select clients');
      await phone.press('Select all');
      await phone.tap(`bulk-${action}`);
      for (const [testID, value] of Object.entries(fields)) await phone.id(testID).fill(value);
    }

    await phone.onboard();
    await buyAYear(phone);
    await phone.tap('first-import');
    await phone.pickFile(
      'import-file',
      ['Customer,Address,Price,How often,Next due', ...rows].join('\n'),
      'round.csv',
    );
    await phone.tap('import-save');
    await expect(phone.id('toast')).toContainText('120');

    for (let month = 1; month <= 11; month += 1) {
      const today = iso(2027, month, 1);
      await phone.reopenOn(today);
      await phone.tap('card-overdue');
      const owed = pounds(earned(iso(2027, month - 1, 1), today));
      await expect(phone.id('list-total')).toHaveText(owed);
      await phone.press('Select charges');
      // The first group is over 30 days old only after a long month.
      const groups = [
        ...(earned(iso(2027, month - 1, 1), iso(2027, month, -29)) ? ['Over 30'] : []),
        '8 to 30',
        '1 to 7',
      ];
      for (const group of groups) await (await phone.scrollTo(phone.button(`Select all: ${group}`))).click();
      await expect(phone.id('collect-selected')).toContainText(owed);
      await phone.tap('collect-selected');
      await expect(phone.id('toast')).toContainText(owed);

      if (month === 3) {
        await forEveryone('raise', { 'rise-by': '5', 'rise-from': '2027-04-06' });
        await phone.tap('rise-step');
        await phone.tap('option-50');
        await phone.tap('rise-continue');
      } else if (month === 10) {
        await forEveryone('pause', { 'pause-from': '2027-12-01', 'pause-through': '2028-01-31' });
        await phone.tap('pause-continue');
      } else continue;
      await phone.tap('confirm');
      await expect(phone.id('toast-undo')).toBeVisible();
    }

    await phone.reopenOn('2028-01-02');
    await expect(phone.id('card-overdue')).toContainText('Nobody is late');
    await openReport(phone, 'year');
    await phone.tap('year-start');
    await phone.choose('6 April');
    await expect(phone.id('report-income')).toContainText(pounds(earned('2027-04-01', '2028')));
    await phone.tap('period-previous');
    await expect(phone.id('report-income')).toContainText(pounds(earned('2027', '2027-04-01')));
  });
});

test.describe('in Spain', () => {
  test.use({ locale: 'es-ES', timezoneId: 'Europe/Madrid' });

  test('a tutor teaches two siblings, is paid in packs of ten, and declares each quarter’s tax', async ({
    phone,
  }) => {
    const euros = formatter('es-ES', 'EUR');
    // Tuesdays and Thursdays at 20.00 and 21%, so a pack is 242.00 and lasts five weeks.
    const packDays = upTo(11).map((pack) => iso(2027, 0, 4 + 35 * pack));
    await phone.open();
    await phone.choose('IVA 21%');
    await phone.tap('onboarding-finish');
    await buyAYear(phone);
    await phone.addClient({ name: 'Carmen Soler', amount: '20', day: 2 });
    await phone.openClient('Carmen Soler');
    await phone.tap('client-add-service');
    await phone.id('client-label').fill('Lucía');
    await phone.fillClient({ amount: '20', day: 4 });
    await phone.tap('client-save');
    await expect(phone.id('client-service-row')).toHaveCount(2);

    const filingDays = [3, 6, 9, 12].map((month) => iso(2027, month, 2));
    for (const day of [...packDays, ...filingDays].sort()) {
      await phone.reopenOn(day);
      await expect(phone.id('card-overdue')).toContainText('Nadie tiene atrasos');
      if (packDays.includes(day)) {
        await recordPayment(phone, 'Carmen Soler', '242');
        await expect(phone.id('client-summary')).toContainText('10 visitas');
        continue;
      }
      const quarter = filingDays.indexOf(day);
      const packs = packDays.filter(
        (paid) => paid > monthEnd(3 * quarter) && paid <= monthEnd(3 * quarter + 3),
      ).length;
      await openReport(phone, 'quarter', { previous: true });
      await expect(phone.id('report-taxes')).toContainText(
        `IVA 21%${euros(200 * packs)}${euros(42 * packs)}`,
      );
      await phone.tap('report-accountant');
      expect(
        (await phone.download('accountant-csv')).text.match(/;200,00;IVA;21;42,00;242,00;/g),
      ).toHaveLength(packs);
    }
  });
});

test('a cleaner paid on the 1st and the 15th loses the phone in August, and goes on from June’s export', async ({
  phone: lost,
  browser,
  url,
}) => {
  await lost.onboard();
  await lost.tap('client-add');
  await lost.fillClient({ name: 'Grace Miller', amount: '140', frequency: 'monthly', day: 1 });
  await lost.tap('frequency-more');
  await lost.tap('rhythm-second-date');
  await lost.tap('option-15');
  await lost.tap('confirm');
  await lost.tap('client-save');
  await expect(lost.id('toast')).toBeVisible();

  const payDays = upTo(24)
    .map((half) => iso(2027, Math.floor(half / 2), half % 2 ? 15 : 1))
    .slice(1);
  async function collectOn(phone, days) {
    for (const day of days) {
      await phone.reopenOn(day);
      await phone.tap('charge-collect');
      await expect(phone.id('card-week')).toContainText('$140.00');
    }
  }
  await collectOn(
    lost,
    payDays.filter((day) => day < '2027-07'),
  );
  const backup = JSON.stringify(await lost.exported());
  const unexported = ['2027-07-01', '2027-07-15', '2027-08-01'];
  await collectOn(lost, unexported);

  const context = await browser.newContext(PHONE);
  await installClock(context, '2027-08-09T10:00');
  const phone = phoneOn(await context.newPage(), url);
  await phone.startWith(backup);
  await buyAYear(phone);
  await phone.id('fell-due').getByRole('button').first().click();
  for (const [done, day] of unexported.entries()) {
    await (done === 0
      ? phone.tap('paid-as')
      : phone.id('paid-as-banner').getByRole('button').first().click());
    await phone.id('paid-on').fill(day);
    await phone.tap('confirm');
    await phone.tap('charge-collect');
    await expect(phone.id('charge-row')).toHaveCount(2 - done);
  }
  await collectOn(
    phone,
    payDays.filter((day) => day > '2027-08-09'),
  );

  await openReport(phone, 'year');
  await expect(phone.id('report-income')).toHaveText('$3,220.00100% of expected');
  for (const month of ['July', 'August']) await expect(phone.button(`${month} 2027: $280.00`)).toBeVisible();
  await context.close();
});
