import { tutorsQuarter } from '@/testing/books';
import { expect, test } from './fixtures';

test.use({ startsAt: '2027-04-05T10:00' });

test.beforeEach(async ({ phone }) => {
  await phone.startWith(await (await tutorsQuarter()).exportText());
  await phone.buyPremium();
});

async function openFirstQuarter(phone) {
  await phone.tap('tab-reports');
  await phone.tap('period-quarter');
  await phone.tap('period-previous');
  await expect(phone.id('period')).toHaveText('January – March 2027');
}

const documentOn = (phone) => phone.page.frameLocator('iframe').locator('body');

test('on 5 April the first quarter’s tax is two taps away, and each figure opens its rows', async ({
  phone,
}) => {
  await openFirstQuarter(phone);
  await expect(phone.id('report-taxes')).toHaveText(
    'BaseTaxIVA 21%€300.00€63.00IVA 10%€90.00€9.00No tax€35.00',
  );
  await phone.tap('by-service');
  for (const [figure, total, rows] of [
    [/^€497/, '€497.00', 6],
    ['February 2027', '€110.00', 2],
    ['IVA 10%', '€99.00', 2],
    ['Piano', '€363.00', 3],
    [/^Expected/, '€538.00', 6],
    ['Written off', '€30.00', 1],
    ['Paid, on average', '3 days late', 2],
    [/^Refunds/, '-€11.00', 1],
  ]) {
    await phone.press(figure);
    await expect(phone.id('list-total')).toHaveText(total);
    await expect(phone.id('payment-row').or(phone.id('charge-row'))).toHaveCount(rows);
    await phone.back();
  }
});

test('a payment that is corrected from its report moves the figures, and the period is kept', async ({
  phone,
}) => {
  await openFirstQuarter(phone);
  await phone.press('IVA 21%');
  await phone.tap('payment-row');
  await phone.tap('payment-edit');
  await phone.field('Date paid').fill('2027-04-02');
  await phone.tap('payment-save');
  await phone.back();
  await expect(phone.id('list-summary')).toContainText('€242.00Base€200.00Tax€42.00');
  await phone.back();
  await expect(phone.id('report-taxes')).toContainText('IVA 21%€200.00€42.00');
});

test('the year can start on 6 April, and a range can be any days', async ({ phone }) => {
  await phone.tap('tab-reports');
  await phone.tap('period-year');
  await phone.tap('year-start');
  await phone.tap('option-other');
  await phone.field('First day').fill('2027-04-06');
  await phone.tap('confirm');
  await expect(phone.id('period')).toHaveText('Apr 6, 2026 – Apr 5, 2027');
  await expect(phone.id('report-income')).toContainText('€618.00');

  await phone.reopenOn('2027-04-06');
  await phone.tap('tab-reports');
  await phone.tap('period-quarter');
  await expect(phone.id('period')).toHaveText('Apr 6 – Jul 5, 2027');
  await phone.tap('period-custom');
  await phone.id('period-from').fill('2027-01-11');
  await phone.id('period-to').fill('2027-01-04');
  await phone.tap('confirm');
  await expect(phone.text('Choose Jan 11, 2027 or a later day.')).toBeVisible();
  await phone.id('period-to').fill('2027-01-17');
  await phone.tap('confirm');
  await expect(phone.id('report-income')).toContainText('€110.00');
  await phone.tap('period-previous');
  await expect(phone.id('report-income')).toContainText('€156.00');
});

test('the accountant gets the period’s summary and its payments', async ({ phone }) => {
  await openFirstQuarter(phone);
  await phone.tap('report-accountant');
  await expect(documentOn(phone)).toContainText(/Income€497\.00.*Void receipt.*Receipt no\. 1/s);
  const { name, text } = await phone.download('accountant-csv');
  expect([name, text.trim().split('\r\n').length]).toEqual(['Payments-2027-01-01-2027-03-31.csv', 8]);
});

test('a client’s history is made for one period', async ({ phone }) => {
  await phone.openClient('Íñigo Peña');
  await phone.press('Export history');
  await phone.tap('history-period');
  await phone.tap('period-quarter');
  await phone.tap('period-previous');
  await phone.tap('confirm');
  await expect(documentOn(phone)).toContainText(
    /Jan 1, 2027 – Mar 31, 2027.*Closing balance, in credit-€44\.00/s,
  );
});
