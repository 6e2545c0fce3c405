import { unparse } from 'papaparse';
import type { Locale } from '@/lib/i18n/locale';
import type { TextKey } from '@/lib/i18n/translator';
import { batchesOf, type OnProgress, pacer } from '@/lib/pace';
import { plainAmount } from '@/lib/rules/money';
import { regionalDecimalMark } from '@/lib/rules/regions';
import { remembering } from '@/lib/rules/remembering';

/** A column holds what the user typed, an amount in minor units, another number, or the app's own words and dates. */
export type Column<Row> = { header: TextKey } & (
  | { typed: (row: Row) => string | undefined }
  | { amount: (row: Row) => number | undefined }
  | { number: (row: Row) => number | undefined }
  | { plain: (row: Row) => string | number | null | undefined }
);

// Papa's own pattern lets through a formula that has a line break in it, and quotes a negative amount.
const FORMULA = /^(?!-\d+(?:[.,]\d+)?$)(?:\s*[=+\-@]|[\t\r])/;
const ROWS_PER_PIECE = 2000;
const BYTE_ORDER_MARK = '\ufeff';

/** The separator and the decimal mark follow the phone's region, which is what its spreadsheet expects. */
export async function* csvOf<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
  { t, region, decimals, ...locale }: Locale,
  onProgress?: OnProgress,
): AsyncGenerator<string> {
  const decimalMark = region ? regionalDecimalMark(region) : locale.decimalMark;
  const delimiter = decimalMark === ',' ? ';' : ',';
  const escaped = (value: unknown, quotes = false) =>
    unparse([[value]], { delimiter, quotes, escapeFormulae: FORMULA });

  // A book repeats its names, days and amounts thousands of times, so each is spelled and escaped once.
  const plain = remembering((value: unknown) => escaped(value));
  // Also quoted for the separator not in use: a spreadsheet set to it would split the text and could run a piece.
  const typed = remembering((text: string = '') => escaped(text, /[,;\t]/.test(text)));
  const amount = remembering((minor?: number) =>
    minor === undefined ? '' : (minor < 0 ? '-' : '') + plainAmount(Math.abs(minor), decimals, decimalMark),
  );
  const cells = columns.map((column): ((row: Row) => string) => {
    if ('amount' in column) return (row) => amount(column.amount(row));
    if ('typed' in column) return (row) => typed(column.typed(row));
    if ('plain' in column) return (row) => plain(column.plain(row));
    return (row) => plain(column.number(row)?.toString().replace('.', decimalMark));
  });
  const lineOf = (texts: string[]) => `${texts.join(delimiter)}\r\n`;

  yield BYTE_ORDER_MARK + lineOf(columns.map(({ header }) => plain(t(header))));
  const pause = pacer();
  let done = 0;
  for (const batch of batchesOf(rows, ROWS_PER_PIECE)) {
    yield batch.map((row) => lineOf(cells.map((cell) => cell(row)))).join('');
    onProgress?.((done += batch.length) / rows.length);
    await pause();
  }
}
