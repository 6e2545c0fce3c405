// Photographs every screen into .cache/screenshots, and puts four of them side by side for the README.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { installClock, PHONE, phoneOn } from '../e2e/phone';
import { serve } from '../e2e/server';
import { tour } from '../e2e/tour';
import { gardenRound } from '../testing/books';
import { launchOptions } from './chromium';

const FOLDER = '.cache/screenshots';
const LOOKS = [
  ['en', 'light'],
  ['en', 'dark'],
  ['es', 'light'],
  ['es', 'dark'],
];
const IN_README = ['en-light/dashboard', 'en-light/overdue', 'en-light/charge', 'es-dark/dashboard'];

async function photograph(browser, url, [language, colorScheme]) {
  const context = await browser.newContext({
    ...PHONE,
    colorScheme,
    locale: language === 'es' ? 'es-ES' : 'en-US',
    deviceScaleFactor: 1.5,
  });
  await installClock(context, '2027-01-06T09:41');
  const page = await context.newPage();
  const backup = await (await gardenRound(language)).exportText();
  await tour(phoneOn(page, url), backup, language, (name) =>
    page.screenshot({ path: `${FOLDER}/${language}-${colorScheme}/${name}.png` }),
  );
}

async function main() {
  const server = await serve();
  const browser = await chromium.launch(launchOptions());
  try {
    await Promise.all(LOOKS.map((look) => photograph(browser, server.url, look)));
    const shots = await Promise.all(IN_README.map((name) => readFile(`${FOLDER}/${name}.png`, 'base64')));
    const page = await browser.newPage({ viewport: { width: 1680, height: 892 } });
    const images = shots.map(
      (shot) => `<img src="data:image/png;base64,${shot}" width="390" style="border-radius:32px">`,
    );
    await page.setContent(
      `<body style="margin:0;padding:24px;display:flex;gap:24px;background:#c9c8c2">${images.join('')}`,
    );
    await page.screenshot({ path: 'docs/screens.png' });
  } finally {
    await browser.close();
    server.close();
  }
}

main();
