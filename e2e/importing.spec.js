import { roundOf, sample } from '@/testing/importing';
import { expect, test } from './fixtures';

const ready = (phone, name) => phone.scrollTo(phone.id('import-ready').filter({ hasText: name }));

test.describe('on a British phone', () => {
  test.use({ locale: 'en-GB' });

  test('a fresh install goes through Import, and the Paywall, to a first collected payment', async ({
    phone,
  }) => {
    await phone.onboard();
    await phone.tap('first-import');
    await phone.pickFile('import-file', sample('round-uk.xlsx'), 'round.xlsx');
    await expect(phone.id('import-summary')).toHaveText('round.xlsx · 5 rows3Clients4Services£22.00Owed');
    await phone
      .id('import-needHelp')
      .filter({ hasText: 'Row 9 · Mr ShahHow often is “now and then”?' })
      .click();
    await phone.press('Every 4 weeks');
    await expect(await ready(phone, 'Mrs Patel')).toContainText(
      /Windows · £16\.00.*13 Jan.*Gutters · £45\.00.*3 Feb/s,
    );

    await phone.tap('import-save');
    await phone.tap('paywall-buy');
    await expect(phone.id('import-save')).toHaveText('Import 4 clients');
    await phone.tap('import-save');
    await expect(phone.id('toast')).toContainText('4 clients imported');
    await expect(phone.id('card-overdue')).toContainText(/£22\.00.*Tom O'Neill/);
    await expect(phone.rows('Mr Shah')).toContainText('Windows · 2 Elm Row');
    await phone.rows('Mr Shah').getByTestId('charge-collect').click();
    await expect(phone.id('card-week')).toContainText('£18.00');

    await phone.open();
    await phone.tap('tab-clients');
    await phone.tap('client-import');
    await phone.pickFile('import-file', sample('round-uk.csv'), 'round.csv');
    await expect(phone.id('import-alreadyHere')).toHaveCount(5);
    await expect(phone.id('import-save')).toBeDisabled();
  });

  test('pasted cells take one price, a corrected column and a fixed row, and Undo takes all of it back', async ({
    garden: phone,
  }) => {
    await phone.buyPremium();
    await phone.openSetting('settings-data');
    await phone.tap('data-import');
    await phone.tap('import-paste');
    await phone
      .id('import-cells')
      .fill('Name\tWhere\tNext\nAl\t1 Ash Way\t02/03/2027\nBea\t2 Ash Way\tsoon\nCal\t3 Ash Way\tnever');
    await phone.tap('confirm');
    await expect(phone.id('import-columns')).toContainText('2 of 3 recognised. Not used: Where');
    await phone.id('import-amount').fill('15');
    await phone.tap('import-columns');
    await phone.id('import-column').filter({ hasText: 'Where' }).click();
    await phone.tap('option-address');
    await phone.press('Done');
    await expect(phone.id('import-dates')).toContainText('02/03/2027 is 2 Mar 2027');
    await phone.tap('import-dates');
    await phone.tap('option-monthFirst');
    await phone.tap('import-frequency');
    await phone.tap('option-monthly');
    await (await phone.scrollTo(phone.id('import-needHelp').filter({ hasText: 'Bea' }))).click();
    await expect(phone.id('confirm')).toBeDisabled();
    await phone.id('row-next').fill('9 Jan');
    await phone.tap('confirm');
    await expect(await ready(phone, 'Every month on the 3rd')).toContainText(/Al.*3 Feb/s);

    await phone.back();
    await expect(phone.text('Discard your changes?')).toBeVisible();
    await phone.press('Cancel');
    await phone.tap('import-save');
    await expect(phone.page.getByRole('dialog')).toContainText('Leave out 1 row?Row 4 · Cal');
    await phone.tap('confirm');
    await expect(await phone.scrollTo(phone.rows('Bea'))).toContainText('2 Ash Way');
    await phone.press('Undo');
    await expect(phone.rows('Bea')).toHaveCount(0);
    expect((await phone.exported()).clients).toHaveLength(6);
  });

  test('Restore offers Import for a spreadsheet, also before the book is set up', async ({ phone }) => {
    await phone.open();
    await phone.pickFile('onboarding-restore', roundOf(2), 'round.csv');
    await phone.press('Import clients');
    await phone.tap('onboarding-finish');
    await phone.tap('import-save');
    await expect(phone.id('toast')).toContainText('2 clients imported');

    await phone.openSetting('settings-data');
    await phone.download('data-export');
    const { name, text } = await phone.download('data-share-clients');
    expect(name).toBe('clients-2027-01-06.csv');
    for (const [content, group] of [
      [text, 'alreadyHere'],
      [sample('cleaning-us.xlsx'), 'ready'],
    ]) {
      await phone.pickFile('data-restore', content, name);
      await phone.tap('confirm');
      await expect(phone.id(`import-${group}`).first()).toBeVisible();
      await phone.back();
    }
    await phone.tap('data-import');
    await phone.pickFile('import-file', 'Name,Price\n"Ana,10\nBo,10', 'list.csv');
    await expect(phone.id('toast')).toContainText('quotation mark in row 2');
  });
});

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-ES' });

  test('a Windows file keeps its accents, and “quincenal” is asked about', async ({ phone }) => {
    await phone.onboard();
    await phone.tap('first-import');
    await phone.pickFile('import-file', sample('alumnos-es.csv'), 'alumnos.csv');
    await expect(await ready(phone, 'Íñigo Peña')).toContainText(/Matemáticas · 1\.?200,00\s€.*5 feb/s);
    await phone.id('import-needHelp').filter({ hasText: '¿Cada cuánto es «quincenal»?' }).click();
    await expect(phone.button('Cada 2 semanas').last()).toBeVisible();
    await phone.press('Dos veces al mes');
    await expect(await ready(phone, 'José Muñoz')).toContainText(/día 1 y día 15.*15 ene/s);
  });
});
