import type { PriceLine } from '@/lib/i18n/chargeText';
import type { Locale } from '@/lib/i18n/locale';
import type { ReceiptFacts } from '@/lib/rules/entities';
import { Html, markup } from './html';

export const PAGE_MARGIN_POINTS = 42;

// System fonts and no backgrounds: the app's fonts are absent when printing, and backgrounds may vanish.
const STYLES = new Html(`
  @page { margin: ${PAGE_MARGIN_POINTS}pt; }
  body { margin: 0; font: 13px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #1a1a18; overflow-wrap: anywhere; }
  p, h1, dl, dd { margin: 0; }
  header { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 16px 32px; padding-bottom: 20px; border-bottom: 2px solid #1a1a18; }
  header img { display: block; max-width: 120px; max-height: 72px; margin-bottom: 10px; }
  h1 { font-size: 24px; line-height: 1.2; letter-spacing: -0.3px; overflow-wrap: normal; }
  h2 { margin: 24px 0 0; font-size: 15px; break-after: avoid; overflow-wrap: normal; }
  .name { font-size: 16px; font-weight: bold; color: #1a1a18; }
  .quiet, dt, th { color: #66645d; }
  dt, th { font-size: 10px; font-weight: normal; letter-spacing: 0.6px; text-transform: uppercase; overflow-wrap: normal; }
  dl { display: flex; flex-wrap: wrap; gap: 14px 40px; margin: 22px 0; }
  dl > div:first-child { flex: 1 1 40%; }
  dd { font-size: 14px; white-space: pre-wrap; }
  .void { margin-top: 16px; padding: 10px; border: 2px solid #b91c1c; color: #b91c1c; font-size: 18px; font-weight: bold; text-align: center; }
  table { width: 100%; border-collapse: collapse; }
  thead { display: table-header-group; }
  tbody, tr { break-inside: avoid; }
  th, td { padding: 8px 12px 8px 0; text-align: left; vertical-align: top; }
  .amount { padding-right: 0; padding-left: 12px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .lines tbody, .ledger tbody, .figures tbody, .totals .strong { border-top: 1px solid #d8d8d4; }
  .lines { border-bottom: 1px solid #1a1a18; }
  .lines .day { width: 1%; white-space: nowrap; }
  .totals { width: 55%; margin: 8px 0 24px auto; break-inside: avoid; }
  .totals td { padding-top: 4px; padding-bottom: 4px; }
  .totals .strong td { padding-top: 8px; font-weight: bold; font-size: 19px; }
  .message, footer { margin-top: 20px; white-space: pre-wrap; break-inside: avoid; }
  footer { padding-top: 12px; border-top: 1px solid #d8d8d4; font-size: 11px; color: #66645d; }
  .figures { margin-bottom: 24px; }
  .figures td:first-child { min-width: 6em; }
  .ledger { font-size: 11px; }
  .ledger td { overflow-wrap: normal; }
  .ledger .note { padding-top: 0; color: #66645d; white-space: pre-wrap; overflow-wrap: anywhere; }
  @media screen and (max-width: 500px) {
    body { padding: 16px; font-size: 14px; }
    dt, th, footer { font-size: 12px; }
    dl { gap: 12px 24px; }
    dl > div:first-child { flex-basis: 100%; }
    .totals { width: 100%; }
    .figures { font-size: 12px; }
    .figures th { letter-spacing: 0; text-transform: none; }
    .figures tr > * { padding-right: 6px; }
    .figures .amount { padding: 8px 0 8px 6px; }
    .ledger, .ledger thead, .ledger tbody { display: block; font-size: 12px; }
    .ledger th { letter-spacing: 0; text-transform: none; }
    .ledger tr { display: grid; grid-template-columns: repeat(6, 1.15fr) repeat(6, 1fr); padding: 4px 0; }
    .ledger tr > * { grid-column: span 3; padding: 2px 4px 2px 0; }
    .ledger .amount { grid-column: span 4; }
    .ledger .note { grid-column: span 12; }
  }
`);

interface Page {
  title: string;
  /** Under the title. */
  subtitles: string[];
  business: ReceiptFacts['business'];
  /** Whom it is for. The business's footer is for clients too. */
  client?: ReceiptFacts['client'];
  logo: string | null;
  /** Those with an empty value are left out. */
  facts: PriceLine[];
  banner?: string | null;
  body: Html;
}

/** The last one stands out. */
export const totalsTable = (totals: readonly PriceLine[]) =>
  markup`<table class="totals">${totals.map(
    ({ label, value }, index) =>
      markup`<tr class="${index === totals.length - 1 && 'strong'}"><td>${label}</td><td class="amount">${value}</td></tr>`,
  )}</table>`;

/** Its last columns are amounts. With no rows there is no table. */
export function figuresTable(
  headings: readonly string[],
  rows: readonly (readonly string[])[],
  amountColumns = 1,
) {
  const kindOf = (column: number) => column >= headings.length - amountColumns && 'amount';
  return (
    rows.length > 0 &&
    markup`<table class="figures">
      <thead><tr>${headings.map((text, column) => markup`<th class="${kindOf(column)}">${text}</th>`)}</tr></thead>
      ${rows.map((row) => markup`<tbody><tr>${row.map((text, column) => markup`<td class="${kindOf(column)}">${text}</td>`)}</tr></tbody>`)}
    </table>`
  );
}

const lines = (texts: readonly string[]) =>
  texts.map((text) => text !== '' && markup`<p class="quiet">${text}</p>`);

/** The letterhead that every document shares. */
export function page(
  { t, language }: Locale,
  { title, subtitles, business, client, logo, facts, banner, body }: Page,
): string {
  const taxNumber = (number: string) => number && t('documents.taxNumber', { number });
  const details = [business.address, business.phone, taxNumber(business.taxNumber)];
  const payer = client
    ? [client.name, client.address, taxNumber(client.taxNumber)].filter(Boolean).join('\n')
    : '';
  const shown = [{ label: t('columns.client'), value: payer }, ...facts].filter(({ value }) => value !== '');
  return markup`<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${title}</title><style>${STYLES}</style></head>
<body>
<header>
  ${
    (logo || details.some(Boolean) || business.name) &&
    markup`<div>${logo && markup`<img src="${logo}" alt="${t('settings.logo')}">`}
  <p class="name">${business.name}</p>${lines(details)}</div>`
  }
  <div><h1>${title}</h1>${lines(subtitles)}</div>
</header>
${banner ? markup`<p class="void">${banner}</p>` : null}
<dl>${shown.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
${body}
${!!client && business.footer !== '' && markup`<footer>${business.footer}</footer>`}
</body>
</html>`.text;
}
