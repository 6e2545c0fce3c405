// Draws the app's icons into assets/.
const { chromium } = require('@playwright/test');
const { launchOptions } = require('./chromium');

/** A tick inside an arrow that comes round again: a charge that recurs, collected. */
const mark = (ring, tick) => `
  <g fill="none" stroke-width="46" stroke-linecap="round" stroke-linejoin="round">
    <path stroke="${ring}" d="M750 560 A243 243 0 1 1 716 380 M736 284 V388 H632" />
    <path stroke="${tick}" d="M408 528 l70 70 l124 -132" />
  </g>`;

const ICONS = {
  icon: {
    size: 1024,
    view: '112 112 800 800',
    art: `<rect width="1024" height="1024" fill="#1A1A18" />${mark('#F2F0EB', '#15C16E')}`,
  },
  mark: { size: 1024, view: '0 0 1024 1024', art: mark('#F2F0EB', '#15C16E') },
  notification: { size: 96, view: '212 212 600 600', art: mark('#FFFFFF', '#FFFFFF') },
};

(async () => {
  const browser = await chromium.launch(launchOptions());
  for (const [name, { size, view, art }] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="${view}" style="display:block">${art}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
})();
