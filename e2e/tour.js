import { expect } from '@playwright/test';
import { translatorFor } from '@/lib/i18n/translator';
import { sample } from '@/testing/importing';
import { spoil, untilCopied } from './storage';

/** Runs in the page, until every sheet is in view and nothing has moved or faded for a few frames. */
async function untilStill() {
  const isBelow = (sheet) => sheet.getBoundingClientRect().top >= innerHeight;
  for (let stillFor = 0, last; stillFor < 5;) {
    await new Promise(requestAnimationFrame);
    const now = document.body.innerHTML;
    const isComing = [...document.querySelectorAll('[role="dialog"]')].some(isBelow);
    [stillFor, last] = [now === last && !isComing ? stillFor + 1 : 0, now];
  }
}

/** Visits every screen and sheet with the garden round, calling `look` with a name at each. */
export async function tour(phone, backup, language, look) {
  const t = translatorFor(language);
  async function see(name, shown) {
    await expect(shown.first()).toBeVisible();
    // A sheet is still sliding up when it first shows.
    await phone.page.evaluate(untilStill);
    await look(name);
  }
  async function seeSheet(name) {
    await see(name, phone.page.getByRole('dialog'));
    await phone.press(t('common.cancel'));
  }
  const openRow = async (text) =>
    (await phone.scrollTo(phone.rows(text))).getByRole('button').first().click();

  await phone.open();
  await see('onboarding', phone.id('onboarding-finish'));
  await phone.tap('onboarding-finish');
  await see('dashboard-empty', phone.id('card-overdue'));
  await phone.tap('tab-reports');
  await see('reports-free', phone.text(t('paywall.unlock')));
  await phone.openSetting('settings-data');
  await phone.pickFile('data-restore', backup);
  await see('restore', phone.id('confirm'));
  await phone.tap('confirm');
  await expect(phone.id('toast')).toBeVisible();
  await phone.download('data-export');
  await see('your-data', phone.id('data-share-csv'));
  await untilCopied(phone);
  await phone.tap('data-copies');
  await see('copies', phone.id('copy-row'));
  await phone.tap('copy-row');
  await seeSheet('copy');
  await phone.open();
  await phone.tap('card-month');
  await see('paywall', phone.id('paywall-buy'));
  await phone.back();
  await phone.buyPremium();
  await phone.open();
  await see('dashboard', phone.id('card-month'));

  await phone.tap('card-overdue');
  await see('overdue', phone.id('list-total'));
  await phone.tap('remind-all');
  await see('remind-all', phone.id('reminder-message'));
  await phone.press(t('common.close'));
  await phone.page.getByRole('switch').click();
  await phone.scrollTo(phone.id('late-client'));
  await see('overdue-by-client', phone.id('late-client'));
  await phone.page.getByRole('switch').click();
  await phone.tap('paid-as');
  await phone.id('paid-on').fill('2027-01-04');
  await see('paid-as', phone.id('confirm'));
  await phone.tap('confirm');
  await phone.press(t('lists.select'));
  await (await phone.scrollTo(phone.button(t('lists.selectGroup')))).click();
  await see('selecting', phone.id('collect-selected'));
  await phone.press(t('lists.stopSelecting'));
  for (const kind of ['pending', 'week', 'month', 'overdue']) {
    await phone.tap(`list-${kind}`);
    if (kind !== 'overdue') await see(kind, phone.id('list-total'));
  }
  await openRow('Luis Ortega');
  await see('charge', phone.id('charge-summary'));
  await phone.press(t('charges.partPayment'));
  await phone.id('payment-amount').fill('25');
  await seeSheet('part-payment');
  await phone.press(t('remind.title'));
  await seeSheet('reminder');
  await phone.press(t('charges.adjust'));
  await seeSheet('adjust');
  await phone.tap('charge-collect');
  await see('charge-collected', phone.id('toast'));
  await phone.tap('charge-payment');
  await see('payment', phone.id('payment-summary'));
  await phone.tap('payment-receipt');
  await see('business-question', phone.id('confirm'));
  await phone.field(t('business.taxNumber')).fill('B-1234567');
  await phone.field(t('form.address')).fill('4 Mill Lane, Ashford');
  await phone.tap('confirm');
  await see('receipt', phone.id('document-share'));

  await phone.open();
  await phone.tap('tab-clients');
  await see('clients', phone.id('client-row'));
  await (await phone.scrollTo(phone.id('client-row').filter({ hasText: 'Luis Ortega' }))).click();
  await see('client', phone.id('client-summary'));
  await phone.press(t('clients.exportHistory'));
  await phone.tap('history-period');
  await seeSheet('history-period');
  await phone.tap('payment-record');
  await phone.id('payment-amount').fill('150');
  await see('record-payment', phone.id('payment-preview'));
  await phone.id('payment-amount').fill('420');
  await phone.tap('payment-save');
  await see('client-ahead', phone.id('client-ahead'));
  await phone.tap('client-add-service');
  await phone.id('client-label').fill('Casa Lucía');
  await phone.fillClient({ amount: '25', start: '2027-01-13' });
  await phone.tap('frequency-more');
  await phone.id('rhythm-every').fill('4');
  await see('how-often', phone.id('rhythm-first'));
  await phone.tap('confirm');
  await see('service-form', phone.id('client-rhythm'));
  await phone.tap('client-save');
  await expect(phone.id('client-service-row')).toHaveCount(2);
  await phone.tap('client-payments');
  await phone.scrollTo(phone.id('payment-row'));
  await see('client-payments', phone.id('payment-row'));
  await phone.tap('client-service-row');
  await see('service', phone.id('service-summary'));
  await phone.tap('service-pause');
  await seeSheet('pause');
  await phone.tap('client-service-row');
  await phone.tap('service-terms');
  await phone.fillClient({ amount: '120', frequency: 'monthly', day: 31 });
  await phone.tap('client-save');
  await phone.id('terms-from').fill('2027-02-01');
  await see('before-you-save', phone.id('offer-useMoney'));
  await phone.tap('confirm');
  await phone.tap('client-edit');
  await phone.press(t('clients.delete'));
  await seeSheet('delete-client');
  await phone.back();
  await phone.back();
  await (await phone.scrollTo(phone.button(t('clients.select')))).click();
  await phone.press(t('lists.selectGroup'));
  await see('selecting-clients', phone.id('bulk-raise'));
  await phone.tap('bulk-raise');
  await phone.id('rise-by').fill('5');
  await see('raise-prices', phone.id('rise-continue'));
  await phone.tap('rise-continue');
  await see('new-prices', phone.id('new-prices'));
  await phone.tap('confirm');
  await phone.tap('client-add');
  await phone.tap('client-service');
  await seeSheet('service-picker');
  await phone.fillClient({
    name: 'Ana Ruiz',
    amount: '100',
    frequency: 'monthly',
    day: 31,
    start: '2026-11-01',
  });
  await see('client-form', phone.id('past-charges'));
  await phone.back();

  await phone.tap('client-import');
  await see('import', phone.id('import-file'));
  await phone.tap('import-paste');
  await seeSheet('import-paste');
  await phone.pickFile('import-file', `${sample('round-uk.csv')}Ms Lee,5 Ash Way,,Windows,,,,,`, 'round.csv');
  await see('import-preview', phone.id('import-summary'));
  await phone.tap('import-columns');
  await see('import-columns', phone.id('import-column'));
  await phone.press(t('common.done'));
  await (await phone.scrollTo(phone.id('import-needHelp'))).click();
  await see('import-question', phone.id('confirm'));
  await phone.press(t('importing.editRow'));
  await see('import-row', phone.id('row-name'));
  await phone.press(t('common.cancel'));
  await phone.scrollTo(phone.id('import-ready').filter({ hasText: '11 Oak Road' }));
  await see('import-ready', phone.id('import-ready'));
  await phone.back();

  await phone.tap('tab-reports');
  await see('reports', phone.id('income-chart'));
  await phone.tap('period-year');
  await phone.tap('period-previous');
  await see('reports-year', phone.id('year-start'));
  await phone.tap('period-custom');
  await seeSheet('report-range');
  await phone.tap('period-quarter');
  await phone.tap('by-client');
  await phone.id('report-breakdown').scrollIntoViewIfNeeded();
  await see('reports-lower', phone.id('report-breakdown'));
  await phone.id('report-taxes').getByRole('button').first().click();
  await see('report-rows', phone.id('list-total'));
  await phone.back();
  await phone.tap('report-accountant');
  await see('accountant', phone.id('accountant-csv'));
  await phone.back();
  await phone.tap('tab-settings');
  await see('settings', phone.id('settings-service-types'));
  for (const [name, shown] of [
    ['business', 'business-footer'],
    ['receipts', 'receipt-row'],
  ]) {
    await phone.tap(`settings-${name}`);
    await see(name, phone.id(shown));
    await phone.back();
  }
  await phone.button(t('taxes.title')).click();
  await phone.press('8%');
  await seeSheet('tax-rate');
  await see('tax-rates', phone.button('8%'));
  await phone.back();
  await phone.tap('settings-service-types');
  await see('service-types', phone.id('service-row'));
  await phone.tap('service-add');
  await seeSheet('new-service-type');
  await phone.tap('service-row');
  await see('service-type', phone.id('service-delete'));
  await phone.tap('service-delete');
  await seeSheet('delete-service-type');

  await phone.reopenOn('2027-01-20');
  await phone.openSetting('settings-data');
  await phone.pickFile('data-restore', backup);
  await phone.tap('confirm');
  await phone.id('fell-due').getByRole('button').first().click();
  await see('fell-due', phone.id('fell-due-done'));
  async function launchOn(day) {
    await phone.setClock(`${day}T10:00`);
    await phone.page.goto(phone.url);
  }
  await launchOn('2028-01-20');
  await see('date-question', phone.id('clock-confirm'));
  await phone.press(t('clock.wrong'));
  await see('dashboard-banners', phone.id('clock-banner'));
  await launchOn('2028-01-20');
  await phone.tap('clock-confirm');
  await (await phone.scrollTo(phone.id('charge-collect'))).click();
  await expect(phone.id('toast')).toBeVisible();
  await launchOn('2027-01-20');
  await phone.tap('clock-confirm');
  await see('misdated', phone.id('confirm'));
  await spoil(phone, { position: 0, bytes: [7] });
  await launchOn('2027-01-20');
  await see('trouble', phone.id('copy-row'));
}
