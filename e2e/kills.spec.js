import { chromium } from '@playwright/test';
import { gardenRound } from '@/testing/books';
import { launchOptions } from '../scripts/chromium';
import { expect, test } from './fixtures';
import { installClock, PHONE, phoneOn } from './phone';

const KILLS = Number(process.env.KILLS ?? 3);
const PAYMENT = 123_456;

async function start(profile, url) {
  const context = await chromium.launchPersistentContext(profile, { ...launchOptions(), ...PHONE });
  await installClock(context, '2027-01-06T10:00');
  const session = await context.browser().newBrowserCDPSession();
  return {
    context,
    phone: phoneOn(context.pages()[0], url),
    /** Gives a function that kills the processes of this browser, and no others. */
    async killer() {
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      return () => {
        for (const { id } of processInfo) {
          try {
            process.kill(id, 'SIGKILL');
          } catch (error) {
            if (error.code !== 'ESRCH') throw error;
          }
        }
      };
    },
  };
}

const isCollected = (charge) => charge.status === 'collected';
const sum = (charges) => charges.reduce((total, charge) => total + charge.total, 0);

test(`killed ${KILLS} times during writes, every confirmed payment is there and none is half done`, async ({
  url,
}, testInfo) => {
  test.setTimeout(120_000 + KILLS * 30_000);
  const profile = testInfo.outputPath('profile');
  // One payment here collects some 120 charges and splits another, so a half-done one would show.
  const world = await gardenRound();
  const clients = [];
  for (let count = 0; count < Math.ceil(KILLS / 8); count += 1) {
    clients.push(
      await world.add({ name: `Debtor ${count}`, amount: 1000, frequency: 'daily', startDate: '2017-06-01' }),
    );
  }
  const before = await world.charges();
  const first = await start(profile, url);
  await first.phone.startWith(await world.exportText());
  await first.context.close();

  let confirmed = 0;
  let cutShort = 0;
  for (let round = 0; round <= KILLS; round += 1) {
    const { phone, context, killer } = await start(profile, url);
    const { charges } = await phone.exported();
    const payments = (sum(charges.filter(isCollected)) - sum(before.filter(isCollected))) / PAYMENT;
    expect(sum(charges)).toBe(sum(before));
    // The payment under way at the kill is either whole or absent.
    expect([confirmed, confirmed + 1]).toContain(payments);
    if (round > 0 && payments === confirmed) cutShort += 1;
    confirmed = payments;
    if (round === KILLS) {
      await context.close();
      break;
    }

    await phone.back();
    await phone.tap('tab-clients');
    await phone.id('search').fill('Debtor');
    await phone.openClient(clients[round % clients.length].name);
    async function readyToPay() {
      await phone.tap('payment-record');
      await phone.id('payment-amount').fill(String(PAYMENT / 100));
      await expect(phone.id('payment-preview')).toBeVisible();
      await phone.id('payment-save').click({ trial: true });
    }
    await readyToPay();
    await phone.tap('payment-save');
    await expect(phone.id('toast')).toContainText('$1,234.56');
    confirmed += 1;

    await readyToPay();
    const kill = await killer();
    // Half of the kills come as the transaction starts, and half around its commit.
    await phone.page.exposeFunction('onWrite', () => setTimeout(kill, (round * 7) % 40));
    await phone.page.evaluate(
      (statement) => {
        const post = Worker.prototype.postMessage;
        Worker.prototype.postMessage = function (message) {
          if (message.data?.source === statement) window.onWrite();
          post.call(this, message);
        };
      },
      round % 2 ? 'COMMIT' : 'BEGIN IMMEDIATE',
    );
    await Promise.all([context.waitForEvent('close'), phone.tap('payment-save').catch(() => undefined)]);
  }
  console.log(`${cutShort} of ${KILLS} kills came before the payment was committed.`);
});
