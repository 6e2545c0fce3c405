import { makeWorld } from '@/testing/world';
import { expect, test } from './fixtures';

test('Call offers a choice between two numbers in one field', async ({ phone }, testInfo) => {
  const world = await makeWorld();
  await world.add({ phone: '030/1234567 or 555–0100' });
  await phone.startWith(await world.exportText());
  await phone.openClient('Ana Ruiz');
  await phone.press('Call');
  await expect(phone.page.getByRole('dialog').getByRole('button')).toHaveText([
    '030/1234567',
    '555-0100',
    'Cancel',
  ]);
  await phone.button('Cancel').click({ trial: true });
  await phone.page.screenshot({ path: testInfo.outputPath('which-number.png') });
});
