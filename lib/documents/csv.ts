import { unparse } from 'papaparse';
import type { Locale } from '@/lib/i18n/locale';
import type { TextKey } from '@/lib/i18n/translator';
import { batchesOf, type OnProgress, pacer } from '@/lib/pace';
import { plainAmount } from '@/lib/rules/money';
import { regionalDecimalMark } from '@/lib/rules/regions';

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
  const signed = (minor?: number) =>
    minor === undefined ? '' : (minor < 0 ? '-' : '') + plainAmount(Math.abs(minor), decimals, decimalMark);
  const cells = columns.map((column) => {
    if ('amount' in column) return (row: Row) => signed(column.amount(row));
    if ('number' in column) return (row: Row) => column.number(row)?.toString().replace('.', decimalMark);
    // Papa passes over a null at once, but searches an empty text for what to escape.
    return 'typed' in column ? (row: Row) => column.typed(row) || null : column.plain;
  });
  const isTyped = columns.map((column) => 'typed' in column);
  const linesOf = (lines: unknown[][]) =>
    unparse(lines, {
      delimiter: decimalMark === ',' ? ';' : ',',
      newline: '\r\n',
      escapeFormulae: FORMULA,
      // Also for the separator not in use: a spreadsheet set to it would split the text and could run a piece.
      quotes: (value: string, column: number) => isTyped[column] === true && /[,;\t]/.test(value),
    });

  yield `${BYTE_ORDER_MARK}${linesOf([columns.map(({ header }) => t(header))])}\r\n`;
  const pause = pacer();
  let done = 0;
  for (const batch of batchesOf(rows, ROWS_PER_PIECE)) {
    yield `${linesOf(batch.map((row) => cells.map((cell) => cell(row))))}\r\n`;
    onProgress?.((done += batch.length) / rows.length);
    await pause();
  }
}
