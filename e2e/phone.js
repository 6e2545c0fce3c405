import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
};

/** Shifts the page's clock and lets it run. Timers stay real, so animations and the toast behave as they do for a user. */
export async function installClock(context, start) {
  // tsx wraps named functions in a helper that does not travel with them into the page.
  await context.addInitScript('window.__name = (value) => value');
  await context.addInitScript((initial) => {
    const RealDate = Date;
    const stored = () => (window === window.top ? localStorage.getItem('test-clock') : 0);
    window.setClock = (local) =>
      localStorage.setItem('test-clock', new RealDate(local).getTime() - RealDate.now());
    if (location.protocol !== 'http:') return;
    if (stored() === null) window.setClock(initial);
    const now = () => RealDate.now() + Number(stored());
    window.Date = new Proxy(RealDate, {
      construct: (target, args) => new target(...(args.length > 0 ? args : [now()])),
      get: (target, key) => (key === 'now' ? now : target[key]),
    });
  }, start);
}

/** What a user can do, in the words of the screens. Only what is on the screen in view is found. */
export function phoneOn(page, url) {
  const top = (locator) =>
    locator.filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));
  const phone = {
    page,
    url,
    id: (testID) => top(page.getByTestId(testID)),
    text: (text) => top(page.getByText(text)),
    button: (name) => page.getByRole('button', { name }),
    field: (label) => top(page.getByLabel(label, { exact: true })),
    rows: (text) => phone.id('charge-row').filter({ hasText: text }),
    tap: (testID) => phone.id(testID).first().click(),
    press: (name) => phone.button(name).first().click(),
    choose: (name) => page.getByRole('radio', { name }).first().click(),
    back: () => phone.tap('back'),

    async open(query = '') {
      await page.goto(url + query);
      await expect(phone.id('onboarding-finish').or(phone.id('card-overdue'))).toBeVisible({
        timeout: 30_000,
      });
    },
    async onboard() {
      await phone.open();
      await phone.tap('onboarding-finish');
      await expect(phone.id('card-overdue')).toBeVisible();
    },
    setClock: (local) => page.evaluate((when) => window.setClock(when), local),
    async reopenOn(day) {
      await phone.setClock(`${day}T10:00`);
      await phone.open();
    },
    async pickFile(testID, content, name = 'payments.json') {
      const chooser = page.waitForEvent('filechooser');
      await phone.tap(testID);
      await (await chooser).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(content) });
    },
    /** A new phone, with a backup restored. */
    async startWith(backup) {
      await phone.open();
      await phone.pickFile('onboarding-restore', backup);
      await phone.tap('confirm');
      await expect(phone.id('card-overdue')).toBeVisible({ timeout: 60_000 });
    },
    async buyPremium() {
      await phone.tap('card-month');
      await phone.tap('paywall-buy');
      await expect(phone.id('card-month').getByRole('progressbar')).toBeAttached();
    },
    async fillClient({ name, amount, frequency, day, start }) {
      if (name) await phone.id('client-name').fill(name);
      if (amount) await phone.id('client-amount').fill(amount);
      if (frequency) await phone.tap(`frequency-${frequency}`);
      if (start) await phone.id('client-start').fill(start);
      if (!day) return;
      await phone.tap('client-day');
      await phone.tap(`option-${day}`);
    },
    async addClient(fields) {
      await phone.tap('client-add');
      await phone.fillClient({ name: 'Ana Ruiz', amount: '40', ...fields });
      await phone.tap('client-save');
      await expect(phone.id('client-save')).toBeHidden();
    },
    async openClient(name) {
      await phone.tap('tab-clients');
      await phone.id('client-row').filter({ hasText: name }).click();
      await expect(phone.id('client-summary')).toContainText(name);
    },
    openRow: (text) => phone.rows(text).first().getByRole('button').first().click(),
    /** From This week, whose rows are payments. */
    async openPaidCharge(name) {
      await phone.id('payment-row').filter({ hasText: name }).first().click();
      await phone.id('payment-items').getByRole('button').first().click();
    },
    async openSetting(testID) {
      await phone.tap('tab-settings');
      await phone.tap(testID);
    },
    async download(testID) {
      const started = page.waitForEvent('download');
      await phone.tap(testID);
      const file = await started;
      return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
    },
    /** Exports from wherever the app is, and gives the backup as data. */
    async exported() {
      await phone.open();
      await phone.openSetting('settings-data');
      return JSON.parse((await phone.download('data-export')).text);
    },
    /** With a finger, leftward. */
    async swipe(row, distance = 180) {
      await row.scrollIntoViewIfNeeded();
      const box = await row.boundingBox();
      const session = await page.context().newCDPSession(page);
      const touch = (type, moved) =>
        session.send('Input.dispatchTouchEvent', {
          type,
          touchPoints:
            type === 'touchEnd' ? [] : [{ x: box.x + box.width - 90 - moved, y: box.y + box.height / 2 }],
        });
      await touch('touchStart', 0);
      for (let step = 1; step <= 10; step += 1) await touch('touchMove', (distance * step) / 10);
      await touch('touchEnd');
      await session.detach();
    },
    async scroll(pixels) {
      await page.mouse.move(page.viewportSize().width / 2, page.viewportSize().height / 2);
      await page.mouse.wheel(0, pixels);
      await page.evaluate(
        () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
      );
    },
    /** Scrolls a long list until the row has been drawn. */
    async scrollTo(locator) {
      await expect(async () => {
        if ((await locator.count()) === 0) await phone.scroll(500);
        await locator.first().scrollIntoViewIfNeeded({ timeout: 200 });
      }).toPass({ intervals: [20], timeout: 30_000 });
      return locator.first();
    },
  };
  return phone;
}
