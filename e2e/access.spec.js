import { AxeBuilder } from '@axe-core/playwright';
import { gardenRound } from '@/testing/books';
import { expect, test } from './fixtures';
import { tour } from './tour';

/** Runs in the page. Names each control that is too small, and each text that is cut off. */
function layoutFaults() {
  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"]');
  const name = (element) => (element.getAttribute('aria-label') ?? element.textContent).slice(0, 40);
  const controls = [
    ...document.querySelectorAll(
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
    ),
  ].filter(shown);
  const small = controls.filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44);

  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const cut = [...document.querySelectorAll('[dir=auto]')].filter((text) => {
    if (!shown(text) || text.matches('input, textarea') || text.getBoundingClientRect().width === 0)
      return false;
    const box = text.getBoundingClientRect();
    const frame = (text.closest('button') ?? document.body).getBoundingClientRect();
    const outside =
      box.right > frame.right + 1 ||
      box.left < frame.left - 1 ||
      (box.right > innerWidth + 1 && !scrollsSideways(text));
    const clipped =
      getComputedStyle(text).overflowY !== 'visible' && text.scrollHeight > text.clientHeight + 3;
    return (outside && !scrollsSideways(text)) || clipped || text.scrollWidth > text.clientWidth + 1;
  });
  return [
    ...small.map((element) => `small: ${name(element)}`),
    ...cut.map((element) => `cut off: ${name(element)}`),
  ];
}

async function tourFaults(phone, world, language, findFaults) {
  test.setTimeout(400_000);
  const faults = [];
  await tour(phone, await world.exportText(), language, async (screen) => {
    await phone.page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
    faults.push(...(await findFaults()).map((fault) => `${screen}: ${fault}`));
  });
  return faults;
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious fault on any screen in the ${colorScheme} theme`, async ({ phone, page }) => {
    await page.emulateMedia({ colorScheme });
    const faults = await tourFaults(phone, await gardenRound(), 'en', async () => {
      // The receipt's frame runs no scripts, so axe cannot enter it.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false, resultTypes: ['violations'] })
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      return [
        ...serious.map(
          ({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 160)} ${nodes[0].any[0]?.message ?? ''}`,
        ),
        ...(await page.evaluate(layoutFaults)),
      ];
    });
    expect(faults).toEqual([]);
  });
}

test.describe('at 320 px in Spanish, with a long name and the largest amount', () => {
  test.use({ viewport: { width: 320, height: 640 }, locale: 'es-ES' });

  for (const percent of [100, 200]) {
    test(`nothing is cut off with text at ${percent}%`, async ({ phone, page }) => {
      const session = await page.context().newCDPSession(page);
      await session.send('Page.setFontSizes', { fontSizes: { standard: 0.16 * percent } });
      const world = await gardenRound('es');
      const name =
        'Comunidad de Propietarios de la Urbanización Los Almendros Floridos de Arriba, portal 12 bis';
      await world.add({
        name,
        // As wide as the largest, with room for the tour's price rise.
        amount: 94_999_999,
        frequency: 'monthly',
        collectionDay: 7,
        startDate: '2026-11-01',
      });
      expect(await tourFaults(phone, world, 'es', () => page.evaluate(layoutFaults))).toEqual([]);
    });
  }
});
