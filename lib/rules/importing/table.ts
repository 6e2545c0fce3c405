import { Refusal } from '../refusal';
import { type Field, fieldsNamedBy, listsMoney, recognise } from './columns';
import { anyOf, wordsOf } from './words';

export const MOST_ROWS = 10_000;
const MOST_COLUMNS = 200;
const ROWS_ABOVE_HEADER = 30;
const SEPARATORS = ['\t', ';', ',', '|'];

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

const NAMING: Field[] = ['name', 'firstName', 'lastName', 'company'];

/** How much a row looks like a header. "Sam Price, Oak Road, 16" names two fields too, and is a client. */
function headerScore(cells: readonly string[]): number {
  const named = fieldsNamedBy(cells);
  const hasNumber = cells.some((cell) => /^\W*\d[\d\W]*$/.test(cell));
  const isLikely =
    named.size > 3 || (!hasNumber && (named.size > 2 || NAMING.some((field) => named.has(field))));
  return isLikely ? named.size : 0;
}

/** The one that the header is written with, or else that most lines have. Papa's own guess is thrown by a title. */
export function separatorOf(text: string): string {
  const lines = text.slice(0, 20_000).split(/[\r\n]+/, ROWS_ABOVE_HEADER);
  const scores = SEPARATORS.map((separator) => {
    const parted = lines.map((line) => line.split(separator)).filter((cells) => cells.length > 1);
    return ROWS_ABOVE_HEADER * Math.max(0, ...parted.map(headerScore)) + parted.length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** The likeliest row that has only titles above it. */
function headerAmong(rows: readonly Row[]): Row | undefined {
  const top = rows.slice(0, ROWS_ABOVE_HEADER);
  const widths = top.map(({ cells }) => cells.filter(Boolean).length);
  const scores = top.map(({ cells }) => headerScore(cells));
  const most = Math.max(0, ...scores);
  const index = scores.indexOf(most);
  const isUnderTitles = widths.slice(0, index).every((width) => width < (widths[index] ?? 0));
  return most > 2 || (most > 0 && isUnderTitles && (most > 1 || index === 0)) ? top[index] : undefined;
}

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
