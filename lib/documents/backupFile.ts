import * as z from 'zod/mini';
import {
  chargeSchema,
  clientSchema,
  fields,
  profileSchema,
  serviceTypeSchema,
  taxRateSchema,
} from '@/lib/rules/entities';

// What a backup may leave out: everything that the app stores beyond the basic fields of each entity.

const fileServiceType = z.partial(serviceTypeSchema, { usualAmount: true, usualFrequency: true });

const fileClient = z.partial(clientSchema, {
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

export const fileHead = z.object({
  exportedAt: fields.instant,
  businessProfile: profileSchema,
  serviceTypes: z.array(fileServiceType),
  taxRates: z.array(taxRateSchema),
  clients: z.array(fileClient),
  // Checked in batches, apart from the rest.
  charges: z.custom<unknown[]>(Array.isArray),
  logo: z.nullish(
    z.string().check(
      z.startsWith('data:image/png;base64,'),
      z.refine((uri) => !/[^A-Za-z0-9+/=]/.test(uri.slice(22))),
    ),
  ),
  nextReceiptNumber: z.optional(fields.receiptNumber),
});

export type FileClient = z.infer<typeof fileClient>;
export type FileCharge = z.infer<typeof fileCharge>;
export type BackupFile = Omit<z.infer<typeof fileHead>, 'charges'> & { charges: FileCharge[] };
