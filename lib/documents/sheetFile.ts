import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import isUtf8 from 'isutf8';
import { parse } from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import { separatorOf } from '@/lib/rules/importing/header';
import { type Sheet, tooManyRows } from '@/lib/rules/importing/table';
import { Refusal } from '@/lib/rules/refusal';

const MOST_MEGABYTES = { file: 10, unpacked: 30 };

export function checkSheetSize(bytes: number, max = MOST_MEGABYTES.file): void {
  if (bytes > max * 2 ** 20) throw new Refusal('sheetTooLarge', { max: MOST_MEGABYTES.file });
}

/** CSV, tab-separated text or pasted cells. */
export function sheetOfText(text: string): Sheet {
  checkSheetSize(text.length);
  if (/[\u0000-\u0008]/.test(text) || /^\s*(?:[{<]|%PDF)/.test(text)) throw new Refusal('sheetUnreadable');
  // Papa takes one kind of line end, and would join the rows that have another.
  const { data, errors } = parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter: separatorOf,
    newline: '\n',
  });
  // An open quote would swallow the rows after it.
  const open = errors.find(({ type }) => type === 'Quotes');
  if (open) throw new Refusal('sheetOpenQuote', { name: String((open.row ?? 0) + 1) });
  return { name: '', rows: data };
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  if (typeof cell !== 'number') return String(cell ?? '');
  // A sum can be 16.499999999. A last zero keeps 1.234 from being read as thousands.
  return String(Number(cell.toPrecision(15))).replace(/^-?[1-9]\d{0,2}\.\d{3}$/, '$&0');
}

/** The reader fills in every cell up to the furthest one, so one far down or far right would use up the memory. */
const FAR_CELL =
  /<(?:\w+:)?c r="(?:[A-Z]{3}\d+|[A-Z]+(?:[2-9]\d{4}|\d{6,}))"[^>]*[^/]?><(?:\w+:)?(?:v|f|is)\b/;

async function sheetsOfWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      const isWanted = /\.(?:xml|rels)$/.test(name);
      if (isWanted) checkSheetSize((size += originalSize), MOST_MEGABYTES.unpacked);
      return isWanted;
    },
  });
  if (
    Object.entries(parts).some(([name, xml]) => name.includes('worksheets/') && FAR_CELL.test(strFromU8(xml)))
  )
    throw tooManyRows();
  // Handed over uncompressed: the reader would unpack a large part in a Worker, which Hermes does not have.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(textOf)) }));
}

export async function sheetsOfFile(bytes: Uint8Array): Promise<Sheet[]> {
  const isZip = String.fromCharCode(...bytes.slice(0, 4)) === 'PK\u0003\u0004';
  if (!isZip) return [sheetOfText(legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252'))];
  return sheetsOfWorkbook(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('sheetUnreadable');
  });
}
