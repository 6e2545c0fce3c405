import * as z from 'zod/mini';
import { LANGUAGES, MAX_RECEIPT_NUMBER } from './entities';
import { currency, day, id, instant, name, percent, storable, text, whole } from './fields';
import { MAX_AMOUNT, MAX_PAYMENT } from './money';
import { faultOf, LAST_WEEKDAY, UNITS } from './scheduling/rhythm';
import { CUTS, MOST_DAYS_TO_PAY } from './scheduling/terms';
import { TEXT_LIMITS } from './text';

// What a stored record may hold. `entities.ts` says what each field means.

const amount = whole(1, MAX_AMOUNT);
const money = whole(0, MAX_PAYMENT);
const receiptNumber = whole(1, MAX_RECEIPT_NUMBER);
const note = text(TEXT_LIMITS.note);
const label = text(TEXT_LIMITS.label);

export const profileSchema = z.object({
  id,
  name: text(TEXT_LIMITS.name),
  currency,
  defaultTaxId: z.nullable(id),
  language: z.enum(LANGUAGES),
  reminderHour: whole(0, 23),
  reminderDaysBefore: whole(0, 7),
  taxNumber: label,
  address: text(TEXT_LIMITS.address),
  phone: text(TEXT_LIMITS.phone),
  footer: note,
  howToPay: note,
  owedWording: storable,
  comingWording: storable,
  yearStart: z.string().check(z.refine((value) => day.safeParse(`2000-${value}`).success)),
});

const rhythm = {
  unit: z.enum(UNITS),
  every: z.int(),
  days: z.array(z.int()),
  nth: z.nullable(whole(1, LAST_WEEKDAY)),
};

export const serviceTypeSchema = z.object({
  id,
  name: name(TEXT_LIMITS.label),
  createdAt: instant,
  usualAmount: z.nullable(amount),
  usualRhythm: z.nullable(z.object(rhythm).check(z.refine((value) => faultOf(value) === null))),
});

export const taxRateSchema = z.object({
  id,
  name: name(TEXT_LIMITS.storedTaxName),
  percent,
  inclusive: z.boolean(),
});

export const clientSchema = z.object({
  id,
  name: name(TEXT_LIMITS.name),
  address: text(TEXT_LIMITS.address),
  phone: text(TEXT_LIMITS.phone),
  email: text(TEXT_LIMITS.email),
  createdAt: instant,
  updatedAt: instant,
  notes: note,
  taxNumber: label,
  method: label,
  remindedAt: z.nullable(instant),
});

const terms = z.object({
  rhythm: z
    .object({ ...rhythm, anchor: day, notBefore: z.optional(day) })
    .check(z.refine((value) => value.days.length > 0 && faultOf(value) === null)),
  amount,
  taxRateId: z.nullable(id),
  due: z.union([whole(0, MOST_DAYS_TO_PAY), z.enum(['week', 'month'])]),
});

export const scheduleSchema = z.object({
  id,
  clientId: id,
  serviceTypeId: z.nullable(id),
  label,
  createdAt: instant,
  startDate: day,
  filledThrough: day,
  opening: terms,
  changes: z
    .array(z.extend(z.partial(terms), { from: day, setOn: day }))
    .check(
      z.refine((changes) => changes.every(({ from }, index) => from > (changes[index - 1]?.from ?? ''))),
    ),
  pauses: z.array(z.object({ from: day, through: z.nullable(day), ends: z.boolean(), setOn: day })),
  cuts: z.record(day, z.enum(CUTS)),
});

const price = {
  subtotal: money,
  taxAmount: money,
  total: money,
  taxName: text(TEXT_LIMITS.storedTaxName),
  taxPercent: percent,
  taxInclusive: z.boolean(),
};
const addsUp = z.refine<Record<'subtotal' | 'taxAmount' | 'total', number>>(
  ({ subtotal, taxAmount, total }) => subtotal + taxAmount === total,
);

export const chargeSchema = z.object({
  id,
  clientId: id,
  dueDate: day,
  ...price,
  status: z.enum(['pending', 'overdue', 'collected', 'cancelled']),
  collectedAt: z.nullable(instant),
  note,
  receiptNumber: z.nullable(receiptNumber),
  paymentId: z.nullable(id),
  kind: z.enum(['scheduled', 'oneOff', 'part', 'credit', 'tip', 'refunded']),
  scheduleId: z.nullable(id),
  serviceTypeId: z.nullable(id),
  visitDate: day,
  scheduledFor: day,
  cadence: z.nullable(z.string().check(z.regex(/^(?:day|week|month)\/\d\d?\/\d$/))),
  cancelReason: z.nullable(z.enum(['skipped', 'writtenOff', 'paused', 'termsChanged'])),
  writtenOffOn: z.nullable(day),
  fixed: z.boolean(),
  splitFromId: z.nullable(id),
  refundId: z.nullable(id),
  price: z.nullable(z.object(price).check(addsUp)),
  passedOn: z.nullable(z.array(z.object({ paymentId: id, total: money }))),
});

export const paymentSchema = z.object({
  id,
  clientId: id,
  paidAt: instant,
  amount: money,
  method: label,
  note,
});

export const deletedPaymentSchema = z.object({
  id,
  clientId: id,
  deletedAt: instant,
  payment: paymentSchema,
  receiptId: z.nullable(id),
  shares: z.array(z.object({ ...price, chargeId: z.nullable(id), isTip: z.boolean() }).check(addsUp)),
});

const party = { name: storable, address: storable, taxNumber: storable };

export const receiptSchema = z.object({
  id,
  number: receiptNumber,
  clientId: id,
  paymentId: z.nullable(id),
  sharedAt: z.nullable(instant),
  voidedAt: z.nullable(instant),
  logoId: z.nullable(id),
  facts: z.object({
    issuedOn: day,
    paidOn: day,
    method: storable,
    message: storable,
    currency,
    replaces: z.array(receiptNumber),
    business: z.object({ ...party, phone: storable, footer: storable }),
    client: z.object(party),
    lines: z.array(
      z.object({
        kind: z.enum(['charge', 'credit', 'tip']),
        chargeId: z.nullable(id),
        day,
        service: storable,
        total: money,
        whole: money,
        open: money,
      }),
    ),
    taxes: z.array(z.object(price)),
  }),
});
