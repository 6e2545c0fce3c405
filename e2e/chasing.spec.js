import { expect, test } from './fixtures';

const catchShares = (phone) =>
  phone.page.evaluate(
    () => (navigator.share = async ({ text }) => void (window.shared ??= []).push(text)) && null,
  );

test('from Overdue each late client is reminded in turn, in the user’s words, and each row says when', async ({
  garden: phone,
}) => {
  await catchShares(phone);
  await phone.tap('card-overdue');
  await phone.press('Remind 3 clients');
  const message = phone.id('reminder-message');
  await expect(phone.id('reminder-for')).toHaveText('Oak Street HOA1 of 3');
  await message.fill((await message.inputValue()).replace('Hello', 'Good morning'));
  await phone.press('Add how to pay you');
  await phone.id('business-howToPay').fill('Zelle: 555 0123');
  await phone.tap('confirm');
  await expect(message).toHaveValue(/^Good morning.*Zelle: 555 0123$/s);
  await phone.press('Share');

  await expect(message).toHaveValue(/^Good morning Luis Ortega.*\$120\.00 to pay/s);
  await phone.tap('reminder-next');
  await expect(phone.id('reminder-for')).toHaveText('Marta Núñez3 of 3');
  await message.fill('Marta, $20 will do for now.');
  await expect(phone.text('for this message only')).toBeVisible();
  await phone.press('Share');
  await expect(phone.rows('Reminded today')).toHaveCount(2);
  expect(await phone.page.evaluate(() => window.shared)).toEqual([
    expect.stringMatching(/^Good morning Oak Street HOA.*\$150\.00/),
    'Marta, $20 will do for now.',
  ]);

  await phone.reopenOn('2027-01-07');
  await phone.tap('card-overdue');
  await phone.page.getByRole('switch').click();
  await expect(phone.id('late-client').filter({ hasText: 'Oak Street' })).toContainText('Reminded Jan 6');
  await expect(phone.id('late-client').filter({ hasText: 'Luis' })).not.toContainText('Reminded');
  await phone.id('search').fill('tom');
  await phone.press('Remind 1 client');
  await expect(message).toHaveValue(/^Good morning Tom Becker.*Zelle/s);
  await phone.press('Use the standard wording');
  await catchShares(phone);
  await phone.press('Share');
  await phone.press('Remind 1 client');
  await expect(message).toHaveValue(/^Hello Tom Becker/);
});

test('a share that is called off keeps the message, and notes nothing', async ({ garden: phone }) => {
  await phone.page.evaluate(
    () => void (navigator.share = () => Promise.reject(new DOMException('', 'AbortError'))),
  );
  await phone.tap('card-overdue');
  await phone.tap('remind-all');
  await phone.id('reminder-message').fill('Any news?');
  await phone.press('Share');
  await expect(phone.id('reminder-message')).toHaveValue('Any news?');
  expect((await phone.exported()).clients.filter(({ remindedAt }) => remindedAt)).toEqual([]);
});
