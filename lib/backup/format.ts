import * as z from 'zod/mini';
import { CURRENCIES } from '@/lib/rules/currencies';
import {
  type Book,
  chargeSchema,
  clientSchema,
  fields,
  MAX_RECEIPT_NUMBER,
  profileSchema,
  serviceTypeSchema,
  type TaxRate,
} from '@/lib/rules/entities';

export const BACKUP_FORMAT = 'client-payment-manager';
export const BACKUP_VERSION = 1;

export const fileProfile = z.extend(profileSchema, { currency: z.enum(CURRENCIES) });

// What a backup may leave out: everything that the app stores beyond the basic fields of each entity.

export const fileServiceType = z.partial(serviceTypeSchema, { usualAmount: true, usualFrequency: true });

export const fileClient = z.partial(clientSchema, {
  workDays: true,
  billFrom: true,
  anchorWeek: true,
  filledThrough: true,
});

export const fileCharge = z.partial(chargeSchema, {
  kind: true,
  scheduledFor: true,
  scheduledFrequency: true,
  cancelReason: true,
  fixed: true,
  splitFromId: true,
  taxPercent: true,
  taxInclusive: true,
  receipt: true,
});

const PNG_START = 'data:image/png;base64,iVBORw0KGg';
const LONGEST_LOGO = 4_000_000;

/** A PNG names its last chunk IEND, so one without it was cut off. */
function isWholePng(uri: string): boolean {
  if (!uri.startsWith(PNG_START) || uri.length > LONGEST_LOGO) return false;
  const base64 = uri.slice(uri.indexOf(',') + 1);
  const isBase64 = base64.length % 4 === 0 && !/[^A-Za-z0-9+/]/.test(base64.replace(/==?$/, ''));
  return isBase64 && atob(base64.slice(-20)).includes('IEND');
}

export const fileHead = z.object({
  exportedAt: fields.instant,
  logo: z.nullish(z.string().check(z.refine(isWholePng))),
  nextReceiptNumber: z.optional(fields.whole(1, MAX_RECEIPT_NUMBER + 1)),
});

export type FileClient = z.infer<typeof fileClient>;
export type FileCharge = z.infer<typeof fileCharge>;

type FileHead = z.infer<typeof fileHead>;

export interface BackupFile extends FileHead {
  businessProfile: z.infer<typeof fileProfile>;
  serviceTypes: z.infer<typeof fileServiceType>[];
  taxRates: TaxRate[];
  clients: FileClient[];
  charges: FileCharge[];
}

export interface Backup {
  exportedAt: string;
  book: Book;
}

/** A file of any size, read a piece at a time. */
export interface Source {
  size: number;
  chunks(): AsyncIterable<Uint8Array>;
}
