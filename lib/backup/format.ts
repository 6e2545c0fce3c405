import * as z from 'zod/mini';
import { CURRENCIES } from '@/lib/rules/currencies';
import { type Book, MAX_RECEIPT_NUMBER } from '@/lib/rules/entities';
import { id, instant, whole } from '@/lib/rules/fields';
import { profileSchema } from '@/lib/rules/schemas';

export const BACKUP_FORMAT = 'client-payment-manager';
export const BACKUP_VERSION = 2;

/** The lists that grow with every visit, in the order in which they are written and checked. */
export const LONG_LISTS = ['payments', 'receipts', 'charges'] as const;
export type LongList = (typeof LONG_LISTS)[number];

export const fileProfile = z.extend(profileSchema, { currency: z.enum(CURRENCIES) });

const PNG_START = 'data:image/png;base64,iVBORw0KGg';
const LONGEST_LOGO = 4_000_000;

/** A PNG names its last chunk IEND, so one without it was cut off. */
function isWholePng(uri: string): boolean {
  if (!uri.startsWith(PNG_START) || uri.length > LONGEST_LOGO) return false;
  const base64 = uri.slice(uri.indexOf(',') + 1);
  const isBase64 = base64.length % 4 === 0 && !/[^A-Za-z0-9+/]/.test(base64.replace(/==?$/, ''));
  return isBase64 && atob(base64.slice(-20)).includes('IEND');
}

const png = z.string().check(z.refine(isWholePng));

export const fileLogo = z.object({ id, dataUri: png });

export const fileHead = z.object({
  exportedAt: instant,
  logo: z.nullish(png),
  nextReceiptNumber: z.optional(whole(1, MAX_RECEIPT_NUMBER + 1)),
});

export interface Backup {
  exportedAt: string;
  book: Book;
}

/** A file of any size, read a piece at a time. */
export interface Source {
  size: number;
  chunks(): AsyncIterable<Uint8Array>;
}
