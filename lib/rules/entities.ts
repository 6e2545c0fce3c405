import * as z from 'zod/mini';
import { MAX_AMOUNT, MAX_TOTAL } from './money';
import { fitsIn, TEXT_LIMITS } from './text';

export const FREQUENCIES = ['daily', 'weekly', 'biweekly', 'monthly'] as const;
export const LANGUAGES = ['en', 'es'] as const;
export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

export const MAX_RECEIPT_NUMBER = 99_999_999;

// SQLite ends text at a NUL, and turns half of a surrogate pair into three other characters.
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;
const storable = z.string().check(z.refine((value) => !UNSTORABLE.test(value)));
const inKnownYears = z.refine<string>((value) => value >= '1900' && value < '3000');
const id = storable.check(z.minLength(1));
const day = z.iso.date().check(inKnownYears);
// Instants are stored in one form, UTC with milliseconds, so that they compare as text.
const instant = z
  .pipe(
    z.iso.datetime({ offset: true, local: true }),
    z.transform((value) =>
      value.length === 24 && value.endsWith('Z') ? value : new Date(value).toISOString(),
    ),
  )
  .check(inKnownYears);
const whole = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));
const text = (max: number) => storable.check(z.refine((value) => fitsIn(value, max)));
const name = (max: number) => text(max).check(z.refine((value) => value.trim() !== ''));
const percent = z.number().check(
  z.gte(0),
  z.lte(100),
  z.refine((value) => Math.round(value * 1000) / 1000 === value),
);
const currency = z.string().check(z.regex(/^[A-Z]{3}$/));
const frequency = z.enum(FREQUENCIES);

export const fields = { instant, whole };

export const profileSchema = z.object({
  id,
  name: text(TEXT_LIMITS.name),
  currency,
  defaultTaxId: z.nullable(id),
  language: z.enum(LANGUAGES),
  reminderHour: whole(0, 23),
  reminderDaysBefore: whole(0, 7),
});

export const serviceTypeSchema = z.object({
  id,
  name: name(TEXT_LIMITS.label),
  createdAt: instant,
  usualAmount: z.nullable(whole(1, MAX_AMOUNT)),
  usualFrequency: z.nullable(frequency),
});

export const taxRateSchema = z.object({ id, name: name(TEXT_LIMITS.name), percent, inclusive: z.boolean() });

export const clientSchema = z.object({
  id,
  name: name(TEXT_LIMITS.name),
  address: text(TEXT_LIMITS.address),
  phone: text(TEXT_LIMITS.phone),
  email: text(TEXT_LIMITS.email),
  serviceTypeId: z.nullable(id),
  amount: whole(1, MAX_AMOUNT),
  taxRateId: z.nullable(id),
  frequency,
  collectionDay: whole(0, 31),
  startDate: day,
  active: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
  /** The weekdays that a daily client is billed for. */
  workDays: z.array(whole(1, 7)).check(z.minLength(1), z.maxLength(7)),
  /** No charge is scheduled before this day. */
  billFrom: day,
  /** The Monday of one of a biweekly client's weeks. */
  anchorWeek: day,
  /** Every period up to this day has been looked at, so a refresh starts after it. */
  filledThrough: day,
});

const receiptSchema = z.object({
  issuedAt: instant,
  businessName: storable,
  clientName: storable,
  clientAddress: storable,
  serviceName: storable,
  currency,
});

export const chargeSchema = z.object({
  id,
  clientId: id,
  dueDate: day,
  subtotal: whole(0, MAX_TOTAL),
  taxAmount: whole(0, MAX_TOTAL),
  total: whole(0, MAX_TOTAL),
  taxName: text(TEXT_LIMITS.name),
  status: z.enum(['pending', 'overdue', 'collected', 'cancelled']),
  collectedAt: z.nullable(instant),
  note: text(TEXT_LIMITS.note),
  receiptNumber: z.nullable(whole(1, MAX_RECEIPT_NUMBER)),
  kind: z.enum(['scheduled', 'oneOff', 'part']),
  /** The date and frequency that a scheduled charge was made for. Moving it changes neither. */
  scheduledFor: z.nullable(day),
  scheduledFrequency: z.nullable(frequency),
  cancelReason: z.nullable(z.enum(['skipped', 'deactivated', 'termsChanged'])),
  /** No change of terms reprices, moves or drops a fixed charge. */
  fixed: z.boolean(),
  splitFromId: z.nullable(id),
  taxPercent: percent,
  taxInclusive: z.boolean(),
  receipt: z.nullable(receiptSchema),
});

export type Frequency = (typeof FREQUENCIES)[number];
export type Language = (typeof LANGUAGES)[number];
export type Profile = z.infer<typeof profileSchema>;
export type ServiceType = z.infer<typeof serviceTypeSchema>;
export type TaxRate = z.infer<typeof taxRateSchema>;
export type Client = z.infer<typeof clientSchema>;
export type Charge = z.infer<typeof chargeSchema>;

export type ReceiptFacts = z.infer<typeof receiptSchema>;

export interface Entitlement {
  isPremium: boolean;
  productId: string | null;
  expiresAt: string | null;
  checkedAt: string;
}

export type NotificationKind = 'reminder' | 'overdue';

export interface NotificationRecord {
  chargeId: string;
  kind: NotificationKind;
  scheduledId: string;
  fireAt: string;
  /** What it will say, so that a change of name, amount or language schedules it again. */
  text: string;
}

/** Everything that a backup brings back. */
export interface Book {
  profile: Profile;
  serviceTypes: ServiceType[];
  taxRates: TaxRate[];
  clients: Client[];
  charges: Charge[];
  logo: string | null;
  nextReceiptNumber: number;
}

export interface BookCounts {
  clients: number;
  charges: number;
  payments: number;
}

export const countsOf = ({ clients, charges }: Book): BookCounts => ({
  clients: clients.length,
  charges: charges.length,
  payments: charges.reduce((count, charge) => count + Number(charge.status === 'collected'), 0),
});
