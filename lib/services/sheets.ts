import type { Source } from '@/lib/backup/format';
import { checkSheetSize, sheetOfText, sheetsOfFile } from '@/lib/documents/sheetFile';
import { tablesOf } from '@/lib/rules/importing/table';
import type { Phone } from './app';
import { bytesOf } from './storedFiles';

export async function parseSheetFile(phone: Phone, source: Source) {
  checkSheetSize(source.size);
  return phone.showProgress('checking', async (onProgress) =>
    tablesOf(await sheetsOfFile(await bytesOf(source, onProgress))),
  );
}

export const parsePastedCells = (text: string) => tablesOf([sheetOfText(text)]);
