import { expect, test } from './fixtures';

const bottomOf = ({ y, height }) => y + height;

test('a toast leaves the buttons of an open sheet free, and comes down when the sheet closes', async ({
  garden: phone,
}, testInfo) => {
  await phone.page.evaluate(() => (navigator.share = undefined));
  await phone.openRow('Marta Núñez');
  await phone.press('Send a reminder');
  await phone.press('Share');
  const toast = phone.id('toast');
  await expect(toast).toContainText('No app on this device can open that.');
  await toast.click({ trial: true });
  await expect(toast).toBeInViewport({ ratio: 1 });
  await phone.page.screenshot({ path: testInfo.outputPath('over-sheet.png') });
  const sheet = await phone.page.getByRole('dialog').boundingBox();
  expect(bottomOf(await toast.boundingBox())).toBeLessThan(sheet.y);

  await phone.press('Cancel');
  const back = await phone.id('back').boundingBox();
  expect((await toast.boundingBox()).y).toBeGreaterThan(bottomOf(back));
});

test('a screen’s last button scrolls clear of a toast', async ({ garden: phone }, testInfo) => {
  await phone.buyPremium();
  await phone.tap('charge-collect');
  await phone.id('toast').click({ trial: true });
  await phone.tap('client-add');
  const last = phone.button('Save and add another');
  await last.evaluate((button) => button.scrollIntoView());
  const toast = await phone.id('toast').boundingBox();
  await phone.page.screenshot({ path: testInfo.outputPath('over-form.png') });
  expect(bottomOf(await last.boundingBox())).toBeLessThan(toast.y);
});
