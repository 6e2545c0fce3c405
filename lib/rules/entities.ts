import type { Day } from './days';
import type { Price, Tax } from './money';
import { NEW_YEAR, type YearStart } from './periods';
import type { Rhythm } from './scheduling/rhythm';
import type { DatedTerms } from './scheduling/terms';

export const LANGUAGES = ['en', 'es'] as const;
export const MAX_RECEIPT_NUMBER = 99_999_999;

export type Language = (typeof LANGUAGES)[number];

/** What a receipt says of the business. */
export interface BusinessDetails {
  name: string;
  taxNumber: string;
  address: string;
  phone: string;
  footer: string;
}

/** The user's own words for a reminder of what is owed, and of what is coming. Empty for the app's. */
export type Wordings = Record<'owedWording' | 'comingWording', string>;

export interface Profile extends BusinessDetails, Wordings {
  id: string;
  currency: string;
  defaultTaxId: string | null;
  language: Language;
  reminderHour: number;
  reminderDaysBefore: number;
  yearStart: YearStart;
  /** A line of each reminder, such as a bank account. */
  howToPay: string;
}

/** What a profile holds until the user says otherwise. */
export const BLANK_DETAILS = {
  taxNumber: '',
  address: '',
  phone: '',
  footer: '',
  howToPay: '',
  owedWording: '',
  comingWording: '',
  yearStart: NEW_YEAR,
};

export interface ServiceType {
  id: string;
  name: string;
  createdAt: string;
  usualAmount: number | null;
  /** With no days, each client has their own. */
  usualRhythm: Rhythm | null;
}

export interface TaxRate extends Tax {
  id: string;
}

export interface Client {
  id: string;
  name: string;
  address: string;
  phone: string;
  email: string;
  createdAt: string;
  updatedAt: string;
  notes: string;
  taxNumber: string;
  /** How they usually pay. Empty when the user has not said. */
  method: string;
  /** When a reminder to them was last opened for sending. */
  remindedAt: string | null;
}

/** One service for a client. */
export interface Schedule extends DatedTerms {
  id: string;
  clientId: string;
  serviceTypeId: string | null;
  /** Tells two of a client's services apart, such as the child's name. */
  label: string;
  createdAt: string;
  /** Every visit up to this day has been looked at, so a refresh starts after it. */
  filledThrough: Day;
}

/**
 * A row of the book. Something billed is one `scheduled` or `oneOff` row, with a `part` beside it for each
 * earlier payment towards it. Money that pays for nothing is `credit`, a `tip`, or credit that was `refunded`.
 */
export interface Charge extends Price {
  id: string;
  clientId: string;
  dueDate: Day;
  status: 'pending' | 'overdue' | 'collected' | 'cancelled';
  collectedAt: string | null;
  note: string;
  receiptNumber: number | null;
  paymentId: string | null;
  kind: 'scheduled' | 'oneOff' | 'part' | 'credit' | 'tip' | 'refunded';
  scheduleId: string | null;
  /** The one that it was made under. */
  serviceTypeId: string | null;
  visitDate: Day;
  /** The day that it was made for. It stays when the user moves the charge. */
  scheduledFor: Day;
  /** Of the rhythm that it was made under. Null when it holds none of its schedule's visits. */
  cadence: string | null;
  cancelReason: 'skipped' | 'writtenOff' | 'paused' | 'termsChanged' | null;
  writtenOffOn: Day | null;
  /** The user adjusted or moved it, so no change of terms does. */
  fixed: boolean;
  splitFromId: string | null;
  refundId: string | null;
  /** The whole price, where the row is only a part of it or has the tax of the credit that paid it. */
  price: Price | null;
  /** The money that it gave up when it was cancelled, and takes back if it is reopened. */
  passedOn: { paymentId: string; total: number }[] | null;
}

/** Money received. It always equals the sum of its rows. A refund has the same fields. */
export interface Payment {
  id: string;
  clientId: string;
  paidAt: string;
  amount: number;
  method: string;
  note: string;
}

/** What it takes to bring back a payment, or the part of one, that the user deleted. */
export interface DeletedPayment {
  id: string;
  clientId: string;
  deletedAt: string;
  payment: Payment;
  /** The receipt that deleting it made void. */
  receiptId: string | null;
  shares: (Price & { chargeId: string | null; isTip: boolean })[];
}

export interface ReceiptLine {
  kind: 'charge' | 'credit' | 'tip';
  chargeId: string | null;
  day: Day;
  service: string;
  total: number;
  /** The charge's price, and what stays open of it. */
  whole: number;
  open: number;
}

/** Everything that a receipt says. */
export interface ReceiptFacts {
  issuedOn: Day;
  paidOn: Day;
  method: string;
  message: string;
  currency: string;
  replaces: number[];
  business: BusinessDetails;
  client: Pick<Client, 'name' | 'address' | 'taxNumber'>;
  lines: ReceiptLine[];
  /** One for each rate. */
  taxes: Price[];
}

export interface Receipt {
  id: string;
  number: number;
  /** It outlives its client and its payment, so that every number is accounted for. */
  clientId: string;
  paymentId: string | null;
  sharedAt: string | null;
  voidedAt: string | null;
  /** `CURRENT_LOGO`, or one that has since been replaced. */
  logoId: string | null;
  facts: ReceiptFacts;
}

export const CURRENT_LOGO = 'logo';

export interface Logo {
  id: string;
  dataUri: string;
}

export interface Entitlement {
  isPremium: boolean;
  productId: string | null;
  expiresAt: string | null;
  checkedAt: string;
}

export type NotificationKind = 'reminder' | 'overdue';

export interface NotificationRecord {
  /** Empty for a summary of several. */
  chargeId: string;
  kind: NotificationKind;
  scheduledId: string;
  fireAt: string;
  /** What it will say, so that a change of name, amount or language schedules it again. */
  text: string;
}

/** The records that day-to-day work changes. */
export interface Records {
  schedules: Schedule[];
  payments: Payment[];
  refunds: Payment[];
  deletedPayments: DeletedPayment[];
  receipts: Receipt[];
  charges: Charge[];
}

/** Everything that a backup brings back. */
export interface Book extends Records {
  profile: Profile;
  serviceTypes: ServiceType[];
  taxRates: TaxRate[];
  clients: Client[];
  logo: string | null;
  pastLogos: Logo[];
  nextReceiptNumber: number;
}

export interface BookCounts {
  clients: number;
  charges: number;
  payments: number;
}

export const countsOf = ({ clients, charges, payments }: Book): BookCounts => ({
  clients: clients.length,
  charges: charges.length,
  payments: payments.length,
});
