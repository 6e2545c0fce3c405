import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { parse } from 'papaparse';
import { calendar } from '@/lib/rules/days';
import { previewImport } from '@/lib/rules/importing/preview';
import { rowTextsOf } from '@/lib/rules/importing/rowTexts';
import { importClients } from '@/lib/services/importing';
import { readDestination } from '@/lib/services/reads/destination';
import { parseSheetFile } from '@/lib/services/sheets';
import { fileOf } from './files';

export const sample = (name) => readFileSync(`testing/fixtures/imports/${name}`);

/** What Import shows for a file's bytes or text. */
export async function previewOf({ app }, content, { fields: corrected, ...choices } = {}) {
  const [table] = await parseSheetFile(app, fileOf(content));
  const fields = corrected ?? table.fields;
  const destination = await readDestination(app);
  return { table, ...previewImport(rowTextsOf(table, fields, app.region), fields, choices, destination) };
}

export async function importFile(world, content, { balanceDay, ...choices } = {}) {
  const preview = await previewOf(world, content, choices);
  return {
    preview,
    done: await importClients(world.app, preview.clients, balanceDay ?? calendar(world.today()).previous),
  };
}

const FREQUENCIES = ['4 weekly', '8w', 'Fortnightly', 'Monthly', 'every 6 weeks', 'Weekly'];

/** A window cleaner's round of made-up clients. */
export function roundOf(count) {
  const rows = Array.from({ length: count }, (_, index) => [
    `Client ${index + 1}`,
    `"${1 + (index % 90)} Street ${Math.floor(index / 90)}, Otley"`,
    `07700 9${String(index).padStart(5, '0')}`,
    ['Windows', 'Gutters', 'Conservatory'][index % 3],
    `£${12 + (index % 30)}.50`,
    FREQUENCIES[index % FREQUENCIES.length],
    `${13 + (index % 15)}/01/2027`,
    index % 5 === 0 ? '£22.00' : '',
    index % 7 === 0 ? 'Side gate' : '',
  ]);
  return ['Customer,Address,Mobile,Job,Price,Freq,Next due,Owes,Notes', ...rows].join('\n');
}

/** Some CSV as an .xlsx file. */
export function workbookOf(csv) {
  const rows = parse(csv).data.map(
    (cells, row) =>
      `<row r="${row + 1}">${cells.map((cell, column) => `<c r="${String.fromCharCode(65 + column)}${row + 1}" t="inlineStr"><is><t>${cell}</t></is></c>`).join('')}</row>`,
  );
  return withSheet(() => `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`);
}

/** A workbook from LibreOffice, with its sheet's XML changed. */
export function withSheet(change) {
  const parts = unzipSync(sample('round-uk.xlsx'));
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [name]: strToU8(change(Buffer.from(parts[name]).toString())) });
}
