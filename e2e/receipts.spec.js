import { expect, test } from './fixtures';

const paper = (phone) => phone.page.locator('iframe:not([hidden])').contentFrame().locator('body');

async function recordAndOpenReceipt(phone) {
  await phone.buyPremium();
  await phone.openClient('Luis Ortega');
  await phone.tap('payment-record');
  await phone.id('payment-amount').fill('150');
  await phone.id('payment-note').fill('always late, gate code 4411');
  await phone.tap('payment-save');
  await phone.press('Receipt');
  await phone.field('Tax number').fill('B-1234');
  await phone.tap('confirm');
  await expect(paper(phone)).toContainText(
    /Tax no. B-1234.*Receipt no. 1.*Luis Ortega.*\$30.00 of \$60.00 paid.*Total\$150.00/s,
  );
}

async function openPayment(phone) {
  await phone.open();
  await phone.tap('card-week');
  await phone.id('payment-row').filter({ hasText: 'Luis' }).click();
}

test('a receipt is offered after recording, follows corrections until it is shared, and is then reissued', async ({
  garden: phone,
}) => {
  await recordAndOpenReceipt(phone);
  await expect(paper(phone)).not.toContainText('4411');
  await phone.press('Message');
  await phone.id('receipt-message').fill('Thank you, Luis');
  await phone.tap('confirm');
  await expect(paper(phone)).toContainText('Thank you, Luis');

  async function setFooter(text) {
    await phone.open();
    await phone.openSetting('settings-business');
    await phone.id('business-footer').fill(text);
    await expect(phone.text('Saved').last()).toBeVisible();
    await openPayment(phone);
    await phone.tap('payment-receipt');
  }
  await setFooter('Pay within 7 days');
  await expect(paper(phone)).toContainText(/Receipt no. 1.*Pay within 7 days/s);
  await phone.tap('document-share');
  await expect(phone.button('Reissue')).toBeVisible();
  await setFooter('Pay within 9 days');
  await expect(paper(phone)).toContainText('Pay within 7 days');
  await phone.press('Reissue');
  await phone.tap('confirm');
  await expect(paper(phone)).toContainText(/Receipt no. 2.*Replaces no. 1.*Thank you, Luis.*9 days/s);
});

test('a new date asks before it voids a shared receipt, which stays listed', async ({ garden: phone }) => {
  await recordAndOpenReceipt(phone);
  await phone.tap('document-share');
  await expect(phone.button('Reissue')).toBeVisible();
  await openPayment(phone);
  await phone.tap('payment-edit');
  await phone.field('Date paid').fill('2027-01-05');
  await phone.tap('payment-save');
  await expect(phone.text('Receipt no. 1 was shared')).toBeVisible();
  await phone.tap('confirm');
  await expect(phone.id('receipt-row')).toContainText('Void');
  await phone.open();
  await phone.openSetting('settings-receipts');
  await phone.tap('receipt-row');
  await expect(paper(phone)).toContainText(/Void.*Jan 6, 2027/s);
});

test('Undo from the toast closes the receipt, and the charge can then be part-paid', async ({
  garden: phone,
}) => {
  await recordAndOpenReceipt(phone);
  await phone.open();
  await phone.openRow('Tom Becker');
  await phone.tap('charge-collect');
  await phone.tap('charge-receipt');
  await expect(paper(phone)).toContainText('Receipt no. 2');
  await phone.tap('toast-undo');
  await expect(phone.id('charge-summary')).toContainText('Pending');
  await phone.press('Part payment');
  await phone.id('payment-amount').fill('20');
  await phone.tap('payment-save');
  await expect(phone.id('charge-summary')).toContainText('$20.00 of $120.00 paid');
});

test('a history holds notes only when they are switched on for it', async ({ garden: phone }) => {
  await phone.buyPremium();
  await phone.openClient('Luis Ortega');
  await phone.press('Export history');
  await phone.tap('history-notes');
  await phone.press('PDF');
  await expect(paper(phone)).toContainText('Will pay both visits');
  await phone.back();
  await phone.press('Export history');
  await phone.press('PDF');
  await expect(paper(phone)).toContainText('Total owed');
  await expect(paper(phone)).not.toContainText('Will pay both visits');
});
