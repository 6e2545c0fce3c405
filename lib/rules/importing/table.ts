import { Refusal } from '../refusal';
import { type Field, listsMoney, recognise } from './columns';
import { headerAmong, ROWS_ABOVE_HEADER } from './header';
import { anyOf, wordsOf } from './words';

export const MOST_ROWS = 10_000;
const MOST_COLUMNS = 200;

export const tooManyRows = () => new Refusal('tooManyRows', { max: MOST_ROWS });

/** One page of a file, as text. */
export interface Sheet {
  name: string;
  rows: string[][];
}

export interface Row {
  /** As the user's spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  name: string;
  header: string[] | null;
  /** The clients: no title, header, empty row or total. */
  rows: Row[];
  /** What each column seems to hold. */
  fields: (Field | null)[];
}

/** Takes off what keeps a spreadsheet from reading text as a formula or a number: `'+34 600`, `="0770"`. */
const plain = (cell: string) => cell.replace(/^'(?=\s*[=+\-@\d])|^="(.*)"$/s, '$1').trim();

const OF_A_TOTAL = anyOf(
  'grand|sub|gran|owed|due|general|adeudado|per|por|al|(?:week|month|year)(?:ly)?|semanal?|mes|mensual|anual',
  'g',
);
const saysTotal = (cell: string, isLast: boolean) =>
  (isLast ? /^(?:(?:sub)?total(?:s|es)?|suma?)$/ : /^(?:sub)?total(?:s|es)?$/).test(
    wordsOf(cell).replace(OF_A_TOTAL, '').trim(),
  );

/** It says so, or it is last and has only sums. */
function isTotal({ cells }: Row, index: number, rows: readonly Row[]): boolean {
  const wordy = cells.filter((cell) =>
    /\p{L}{2}/u.test(cell.replace(/\b[A-Z]{3}(?=\s?\d)|(?<=\d\s?)[A-Z]{3}\b/, '')),
  );
  const isLast = index > 0 && index === rows.length - 1;
  if (wordy[0]) return (isLast || wordy.length === 1) && saysTotal(wordy[0], isLast);
  return isLast && cells.every((cell) => !/\p{L}|(?:\d\D?){7}\d/u.test(cell.replace(/[A-Z]{3}/, '')));
}

export function tableOf({ name, rows: lines }: Sheet): Table {
  if (lines.filter((cells) => cells.some(Boolean)).length > MOST_ROWS + 2 * ROWS_ABOVE_HEADER)
    throw tooManyRows();
  const filled = lines.flatMap((cells, index) =>
    cells.some((cell) => cell.trim())
      ? { number: index + 1, cells: cells.slice(0, MOST_COLUMNS).map(plain) }
      : [],
  );
  const found = headerAmong(filled);
  const header = found?.cells ?? null;
  if (header && listsMoney(header)) throw new Refusal('sheetOfMoney');
  const repeated = header?.join();
  const rows = filled
    .filter(({ number, cells }) => number > (found?.number ?? 0) && cells.join() !== repeated)
    .filter((...row) => !isTotal(...row));
  if (rows.length > MOST_ROWS) throw tooManyRows();
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), header?.length ?? 0);
  const columns = Array.from({ length: width }, (_, index) => rows.map(({ cells }) => cells[index] ?? ''));
  return { name, header, rows, fields: recognise(header, columns) };
}

/** The pages that hold any rows. The likeliest list of clients is first. */
export function tablesOf(sheets: readonly Sheet[]): [Table, ...Table[]] {
  const known = ({ header, fields }: Table) => (header ? new Set(fields.filter(Boolean)).size : 0);
  const [first, ...others] = sheets
    .map(tableOf)
    .filter(({ rows }) => rows.length > 0)
    .sort((a, b) => known(b) - known(a));
  if (!first) throw new Refusal('sheetEmpty');
  return [first, ...others];
}

/** The columns that hold anything, each with its header and its first cell. */
export const filledColumns = ({ header, rows, fields }: Table) =>
  fields.flatMap((_, index) => {
    const example = rows.find(({ cells }) => cells[index])?.cells[index];
    return example ? { index, header: header?.[index] ?? '', example } : [];
  });
