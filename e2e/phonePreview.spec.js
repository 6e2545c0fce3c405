import { readdirSync } from 'node:fs';
import { makeHistoryPdf } from '@/lib/services/documents';
import { makeReceipt } from '@/lib/services/receipts';
import { gardenRound } from '@/testing/books';
import { expect, test } from './fixtures';
import { serve } from './server';

// The bundle that `npm run build:phones` puts in the app for its web view, at the size that it has on a phone.

const BUNDLE = '.cache/phones/www.bundle';
const TEXTS = { failure: 'No preview', zoomIn: 'Zoom in', zoomOut: 'Zoom out' };
const WIDTH = 350;

test.use({ viewport: { width: WIDTH, height: 600 }, deviceScaleFactor: 2 });

let server;
test.beforeAll(async () => (server = await serve(BUNDLE)));
test.afterAll(() => server.close());

async function documents(language) {
  const world = await gardenRound(language);
  const charge = await world.on('2026-09-14');
  const daily = await world.add({ frequency: 'daily', startDate: '2026-10-01' }, { paidUpTo: '2026-12-30' });
  return {
    receipt: await makeReceipt(world.app, { paymentId: charge.paymentId }),
    history: await makeHistoryPdf(world.app, daily.id),
  };
}

async function show(page, view, { name, html, pdf }) {
  await page.setContent(html);
  const props = {
    view,
    html,
    title: name,
    texts: TEXTS,
    pdf: pdf ?? (await page.pdf({ format: 'A4' })).toString('base64'),
  };
  await page.addInitScript(
    (injected) => {
      window.ReactNativeWebView = { injectedObjectJson: () => injected, postMessage() {} };
    },
    JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names: [], props } }),
  );
  await page.goto(`${server.url}/${readdirSync(BUNDLE).find((file) => file.endsWith('.html'))}`);
  return props.pdf;
}

for (const [kind, language, text] of [
  ['receipt', 'en', '$60.00'],
  ['history', 'es', 'Total adeudado'],
]) {
  test(`a ${kind} opens with no text under 12 points and nothing off the side`, async ({
    page,
  }, testInfo) => {
    await show(page, 'text', (await documents(language))[kind]);
    const body = page.frameLocator('iframe').locator('body');
    await expect(body).toContainText(text);
    await page.screenshot({ path: testInfo.outputPath(`${kind}.png`) });
    const { smallest, width } = await body.evaluate((element) => ({
      smallest: Math.min(
        ...[...element.querySelectorAll('*')].map((part) => parseFloat(getComputedStyle(part).fontSize)),
      ),
      width: element.ownerDocument.documentElement.scrollWidth,
    }));
    expect([smallest, width]).toEqual([12, WIDTH]);
  });
}

test('the PDF’s pages are drawn, and zoom by button, double tap and pinch', async ({ page }, testInfo) => {
  const pdf = await show(page, 'page', (await documents('en')).history);
  // How many there are depends on the machine's fonts.
  const pageCount = atob(pdf).match(/\/Type \/Page\b/g).length;
  expect(pageCount).toBeGreaterThan(2);
  const pages = page.getByRole('img');
  await expect(pages).toHaveCount(pageCount);
  const inked = await pages.first().evaluate(async (image) => {
    await image.decode();
    const context = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.naturalWidth, image.naturalHeight);
    return data.filter((value, index) => index % 4 === 0 && value < 128).length / (data.length / 4);
  });
  expect(inked).toBeGreaterThan(0.005);
  expect(inked).toBeLessThan(0.2);

  const zoomIs = (zoom) =>
    expect.poll(async () => (await pages.first().boundingBox()).width / WIDTH).toBeCloseTo(zoom, 1);
  await zoomIs(1);
  await page.getByRole('button', { name: 'Zoom in' }).tap();
  await zoomIs(1.5);
  await page.getByRole('button', { name: 'Zoom out' }).tap();
  await zoomIs(1);

  const session = await page.context().newCDPSession(page);
  // With their own times, so that a busy machine cannot part the two taps.
  const start = Date.now() / 1000;
  for (const [step, type] of ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].entries()) {
    const touchPoints = type === 'touchEnd' ? [] : [{ x: 100, y: 100 }];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: start + 0.06 * step });
  }
  await zoomIs(2.25);
  // What was under the finger still is.
  expect((await pages.first().boundingBox()).x).toBeCloseTo(100 - 2.25 * 100, -1);
  await page.screenshot({ path: testInfo.outputPath('zoomed.png') });

  const fingers = (type, apart) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart ? [175 - apart, 175 + apart].map((x, id) => ({ x, y: 200, id })) : [],
    });
  await fingers('touchStart', 60);
  for (const apart of [70, 80, 90]) await fingers('touchMove', apart);
  await fingers('touchEnd');
  await zoomIs(2.25 * 1.5);
});

test('a PDF that cannot be drawn says so', async ({ page }) => {
  await show(page, 'page', { name: 'Broken', html: '', pdf: btoa('not a PDF') });
  await expect(page.getByText('No preview')).toBeVisible();
});
