import type { PriceLine } from '@/lib/i18n/chargeText';
import type { Locale } from '@/lib/i18n/locale';
import { Html, markup } from './html';

export const PAGE_MARGIN_POINTS = 42;

// System fonts and no backgrounds: the app's fonts are absent when printing, and backgrounds may vanish.
const STYLES = new Html(`
  @page { margin: ${PAGE_MARGIN_POINTS}pt; }
  body { margin: 0; font: 13px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #1a1a18; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 16px; padding-bottom: 16px; border-bottom: 2px solid #1a1a18; }
  header img { max-width: 96px; max-height: 72px; }
  h1 { margin: 0; font-size: 24px; line-height: 1.2; }
  header p { margin: 2px 0 0; font-size: 15px; }
  dl { margin: 20px 0; }
  dt, th { font-size: 0.85em; font-weight: normal; color: #66645d; }
  dd { margin: 0 0 10px; font-size: 15px; white-space: pre-wrap; }
  table { width: 100%; border-collapse: collapse; }
  thead { display: table-header-group; }
  tbody, tr { break-inside: avoid; }
  th, td { padding: 6px 4px; text-align: left; vertical-align: top; }
  .amount { text-align: right; white-space: nowrap; }
  .totals { margin-bottom: 20px; font-size: 15px; break-inside: avoid; }
  .totals tr, .ledger tbody { border-top: 1px solid #d8d8d4; }
  .totals .strong { font-weight: bold; font-size: 18px; }
  .ledger { font-size: 11px; }
  .ledger td { overflow-wrap: normal; }
  .ledger .note { padding-top: 0; color: #66645d; white-space: pre-wrap; overflow-wrap: anywhere; }
  @media screen and (max-width: 500px) {
    body { padding: 16px; font-size: 14px; }
    dt, th { font-size: 12px; }
    .ledger, .ledger thead, .ledger tbody { display: block; font-size: 12px; }
    .ledger tr { display: grid; grid-template-columns: repeat(12, 1fr); padding: 4px 0; }
    .ledger tr > * { grid-column: span 3; padding: 2px 4px 2px 0; }
    .ledger .amount { grid-column: span 4; }
    .ledger .note { grid-column: span 12; }
  }
`);

interface Page {
  title: string;
  businessName: string;
  logo: string | null;
  /** Facts with an empty value are left out. */
  facts: PriceLine[];
  /** The last one stands out. */
  totals: PriceLine[];
  body?: Html;
}

export function page(locale: Locale, { title, businessName, logo, facts, totals, body }: Page): string {
  return markup`<!doctype html>
<html lang="${locale.language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${title}</title><style>${STYLES}</style></head>
<body>
<header>${logo && markup`<img src="${logo}" alt="${locale.t('settings.logo')}">`}<div><h1>${title}</h1><p>${businessName}</p></div></header>
<dl>${facts.map(({ label, value }) => value !== '' && markup`<dt>${label}</dt><dd>${value}</dd>`)}</dl>
<table class="totals">${totals.map(
    ({ label, value }, index) =>
      markup`<tr class="${index === totals.length - 1 && 'strong'}"><td>${label}</td><td class="amount">${value}</td></tr>`,
  )}</table>
${body ?? null}
</body>
</html>`.text;
}
