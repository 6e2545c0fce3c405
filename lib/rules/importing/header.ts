import { type Field, fieldsNamedBy } from './columns';

export const ROWS_ABOVE_HEADER = 30;
const SEPARATORS = ['\t', ';', ',', '|'];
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
export function headerAmong<Row extends { cells: string[] }>(rows: readonly Row[]): Row | undefined {
  const top = rows.slice(0, ROWS_ABOVE_HEADER);
  const widths = top.map(({ cells }) => cells.filter(Boolean).length);
  const scores = top.map(({ cells }) => headerScore(cells));
  const most = Math.max(0, ...scores);
  const index = scores.indexOf(most);
  const isUnderTitles = widths.slice(0, index).every((width) => width < (widths[index] ?? 0));
  const isHeader = most > 4 || (isUnderTitles && most > (index === 0 ? 0 : 1));
  return isHeader ? top[index] : undefined;
}
