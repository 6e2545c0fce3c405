import { readFileSync } from 'node:fs';
import { makeSummaryPdf } from '@/lib/services/accountant';
import { saveNote } from '@/lib/services/adjusting';
import { collect } from '@/lib/services/collecting';
import { makeHistoryPdf } from '@/lib/services/documents';
import { saveLogo } from '@/lib/services/profile';
import { makeReceipt, saveReceiptMessage } from '@/lib/services/receipts';
import { listTaxRates } from '@/lib/services/taxRates';
import { tutorsQuarter } from '@/testing/books';
import { makeWorld } from '@/testing/world';
import { expect, test } from './fixtures';

const NAME = `Muñoz <b>& ${'Wolfeschlegelstein'.repeat(4)}`;
const NOTE = `<script>alert(1)</script> <img src=x> &amp; "quoted"\n</td></table><h1>Second line</h1>\n${'abcdefghij'.repeat(41)}`;
const squeezed = (text) => text.replace(/\s/g, '');

async function printToPages(page, html, path) {
  await page.setContent(html);
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const file = await getDocument({ data: new Uint8Array(await page.pdf({ format: 'A4', path })) }).promise;
  const pages = [];
  for (let number = 1; number <= file.numPages; number += 1) {
    const { items } = await (await file.getPage(number)).getTextContent();
    // Text that ran past the margin would be cut off on paper.
    expect(
      Math.max(...items.filter((item) => item.str.trim()).map((item) => item.transform[4] + item.width)),
    ).toBeLessThan(556);
    pages.push(squeezed(items.map((item) => item.str).join('')));
  }
  return pages;
}

for (const [language, region, receiptTitle, amounts, header, owed] of [
  [
    'en',
    'US',
    'Receipt no. 1',
    'Subtotal €100.00 IVA 21% €21.00 Total €121.00',
    'DUE DATE STATUS',
    'Closing balance €726.00',
  ],
  [
    'es',
    'ES',
    'Recibo n.º 1',
    'Subtotal 100,00 € IVA 21% 21,00 € Total 121,00 €',
    'VENCIMIENTO ESTADO',
    'Saldo final 726,00 €',
  ],
]) {
  test(`a receipt and three years of history print whole in ${language}`, async ({ page }, testInfo) => {
    const world = await makeWorld({
      language,
      region,
      currency: 'EUR',
      name: 'Hoja <Verde>',
      tax: { name: 'IVA', percent: 21, inclusive: false },
    });
    const { app } = world;
    const [{ id: taxRateId }] = await listTaxRates(app);
    await saveLogo(app, `data:image/png;base64,${readFileSync('assets/icon.png', 'base64')}`);
    const client = await world.add(
      { name: NAME, amount: 10000, taxRateId, frequency: 'daily', startDate: '2024-01-06' },
      { paidUpTo: '2026-12-30' },
    );
    const { id } = await world.on('2026-12-31');
    const [{ id: paymentId }] = (await collect(app, [id])).payments;
    await saveReceiptMessage(app, (await makeReceipt(app, { paymentId })).receipt.id, NOTE);
    await saveNote(app, id, NOTE);

    const receipt = await printToPages(
      page,
      (await makeReceipt(app, { paymentId })).html,
      testInfo.outputPath('receipt.pdf'),
    );
    expect(receipt).toHaveLength(1);
    for (const text of [receiptTitle, 'Hoja <Verde>', NAME, NOTE, amounts])
      expect(receipt[0]).toContain(squeezed(text));

    const history = await printToPages(
      page,
      (await makeHistoryPdf(app, client.id, { withNotes: true })).html,
      testInfo.outputPath('history.pdf'),
    );
    expect(history.length).toBeGreaterThan(20);
    // A page with charges has their headings, and none is cut in two.
    for (const text of history.filter((pageText) => /100[.,]00/.test(pageText))) {
      expect(text).toContain(squeezed(header));
      expect(text.match(/100[.,]00/g).length).toBe(text.match(/100[.,]00€21[.,]00€121[.,]00/g).length);
    }
    expect(history.join('').match(/100[.,]00/g)).toHaveLength((await world.charges()).length);
    for (const text of [NOTE, owed])
      expect(history.some((pageText) => pageText.includes(squeezed(text)))).toBe(true);
  });
}

/** Runs in the page. Names each word of a heading that is broken over two lines, or runs out of its cell. */
function brokenHeadings() {
  return [...document.querySelectorAll('h1, h2, th, dt, .totals td')].flatMap((heading) =>
    [...heading.textContent.matchAll(/\p{L}+/gu)]
      .filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(heading.firstChild, index);
        range.setEnd(heading.firstChild, index + word.length);
        const right = Math.min(innerWidth, heading.getBoundingClientRect().right);
        return range.getClientRects().length > 1 || range.getBoundingClientRect().right > right + 1;
      })
      .map(([word]) => word),
  );
}

for (const language of ['en', 'es']) {
  test(`no heading of a history or a summary breaks mid-word in ${language}`, async ({ page }, testInfo) => {
    const { app, inigo } = await tutorsQuarter(language);
    const period = { unit: 'quarter', from: '2027-01-01', to: '2027-03-31' };
    for (const { name, html } of [
      await makeHistoryPdf(app, inigo.id, { range: period }),
      await makeSummaryPdf(app, period),
    ]) {
      await page.setContent(html);
      // The preview on a small phone and on a usual one, and the text of an A4 page.
      for (const width of [286, 356, 680]) {
        await page.setViewportSize({ width, height: 800 });
        await page.screenshot({ path: testInfo.outputPath(`${name}-${width}.png`), fullPage: true });
        expect(await page.evaluate(brokenHeadings)).toEqual([]);
      }
    }
  });
}
