import * as z from 'zod/mini';
import { calendar, type Day, type DayRange } from '@/lib/rules/days';
import type { Book } from '@/lib/rules/entities';
import { currency, day, id, instant, storable, whole } from '@/lib/rules/fields';
import { MAX_AMOUNT } from '@/lib/rules/money';
import { FREQUENCIES, type Frequency } from '@/lib/rules/scheduling/rhythm';
import { chargeSchema, clientSchema, serviceTypeSchema } from '@/lib/rules/schemas';

// The records of release 1.0.0, which are only ever read and converted. A file may leave out the optional fields.

const frequency = z.enum(FREQUENCIES);

export const fileServiceType = z.extend(
  z.pick(serviceTypeSchema, { id: true, name: true, createdAt: true }),
  {
    usualAmount: z.optional(serviceTypeSchema.shape.usualAmount),
    usualFrequency: z.nullish(frequency),
  },
);

export const fileClient = z.extend(
  z.omit(clientSchema, { notes: true, taxNumber: true, method: true, remindedAt: true }),
  {
    serviceTypeId: z.nullable(id),
    amount: whole(1, MAX_AMOUNT),
    taxRateId: z.nullable(id),
    frequency,
    collectionDay: whole(0, 31),
    startDate: day,
    active: z.boolean(),
    workDays: z.optional(z.array(whole(1, 7)).check(z.minLength(1), z.maxLength(7))),
    /** No charge is scheduled before this day. */
    billFrom: z.optional(day),
    /** The Monday of one of a biweekly client's weeks. */
    anchorWeek: z.optional(day),
    filledThrough: z.optional(day),
  },
);

const { clientId, dueDate, subtotal, taxAmount, total, taxName, status, collectedAt, note, receiptNumber } =
  chargeSchema.shape;
const names = {
  businessName: storable,
  clientName: storable,
  clientAddress: storable,
  serviceName: storable,
};

export const fileCharge = z.object({
  ...{ id, clientId, dueDate, subtotal, taxAmount, total, taxName, status, collectedAt, note, receiptNumber },
  kind: z.optional(z.enum(['scheduled', 'oneOff', 'part'])),
  scheduledFor: z.nullish(day),
  scheduledFrequency: z.nullish(frequency),
  cancelReason: z.nullish(z.enum(['skipped', 'deactivated', 'termsChanged'])),
  fixed: z.optional(z.boolean()),
  splitFromId: z.nullish(id),
  taxPercent: z.optional(chargeSchema.shape.taxPercent),
  taxInclusive: z.optional(z.boolean()),
  receipt: z.nullish(z.object({ issuedAt: instant, ...names, currency })),
});

export type FileClient = z.infer<typeof fileClient>;
export type FileCharge = z.infer<typeof fileCharge>;
export type OldClient = Required<FileClient>;
export type OldCharge = Required<FileCharge>;

export interface OldBook extends Pick<Book, 'profile' | 'taxRates' | 'logo' | 'nextReceiptNumber'> {
  serviceTypes: z.infer<typeof fileServiceType>[];
  clients: OldClient[];
  charges: OldCharge[];
}

export type Occupying = OldCharge & { scheduledFor: Day; scheduledFrequency: Frequency };

/** Open, collected, skipped and moved charges held their period. Those the app cancelled let it go. */
export const occupies = (charge: OldCharge): charge is Occupying =>
  charge.scheduledFor !== null &&
  charge.scheduledFrequency !== null &&
  (charge.cancelReason ?? 'skipped') === 'skipped';

export function periodHeldBy({ scheduledFor, scheduledFrequency }: Occupying): DayRange {
  if (scheduledFrequency === 'daily') return { from: scheduledFor, to: scheduledFor };
  return calendar(scheduledFor)[scheduledFrequency === 'monthly' ? 'month' : 'week'];
}
