import type {
  Charge,
  Client,
  DeletedPayment,
  Logo,
  Payment,
  Receipt,
  Schedule,
  Entitlement,
  NotificationRecord,
  Profile,
  ServiceType,
  TaxRate,
} from '@/lib/rules/entities';
import { CLIENT_KEYS } from '@/lib/rules/searching';
import { searchKey } from '@/lib/rules/text';
import { repository } from './repository';

const plain = <Field extends string>(...fields: Field[]) =>
  Object.fromEntries(fields.map((field) => [field, 'plain'])) as Record<Field, 'plain'>;

const nameKey = { searchKey: ({ name }: { name: string }) => searchKey(name) };
const BY_NAME = 'searchKey, id';

export const profiles = repository<Profile>({
  name: 'business_profile',
  columns: {
    ...plain('id', 'name', 'currency', 'defaultTaxId', 'language', 'reminderHour', 'reminderDaysBefore'),
    ...plain(
      'taxNumber',
      'address',
      'phone',
      'footer',
      'howToPay',
      'owedWording',
      'comingWording',
      'yearStart',
    ),
  },
});

export const logos = repository<Logo>({ name: 'logo', columns: plain('id', 'dataUri') });

export const pastLogos = repository<Logo>({ name: 'past_logos', columns: plain('id', 'dataUri') });

export const taxRates = repository<TaxRate>({
  name: 'tax_rates',
  columns: { ...plain('id', 'name', 'percent'), inclusive: 'flag' },
});

export const serviceTypes = repository<ServiceType>({
  name: 'service_types',
  columns: { ...plain('id', 'name', 'createdAt', 'usualAmount'), usualRhythm: 'json' },
  keys: nameKey,
  orderBy: BY_NAME,
});

export const clients = repository<Client>({
  name: 'clients',
  columns: plain(
    'id',
    'name',
    'address',
    'phone',
    'email',
    'createdAt',
    'updatedAt',
    'notes',
    'taxNumber',
    'method',
    'remindedAt',
  ),
  keys: { ...nameKey, ...CLIENT_KEYS },
  orderBy: BY_NAME,
});

export const schedules = repository<Schedule>({
  name: 'schedules',
  columns: {
    ...plain('id', 'clientId', 'serviceTypeId', 'label', 'createdAt', 'startDate', 'filledThrough'),
    opening: 'json',
    changes: 'json',
    pauses: 'json',
    cuts: 'json',
  },
  keys: { searchKey: ({ label }) => searchKey(label) },
});

const moneyColumns = plain('id', 'clientId', 'paidAt', 'amount', 'method', 'note');
export const payments = repository<Payment>({ name: 'payments', columns: moneyColumns });
export const refunds = repository<Payment>({ name: 'refunds', columns: moneyColumns });

export const deletedPayments = repository<DeletedPayment>({
  name: 'deleted_payments',
  columns: { ...plain('id', 'clientId', 'deletedAt', 'receiptId'), payment: 'json', shares: 'json' },
});

export const receipts = repository<Receipt>({
  name: 'receipts',
  columns: {
    ...plain('id', 'number', 'clientId', 'paymentId', 'sharedAt', 'voidedAt', 'logoId'),
    facts: 'json',
  },
});

export const charges = repository<Charge>({
  name: 'charges',
  columns: {
    ...plain('id', 'clientId', 'dueDate', 'subtotal', 'taxAmount', 'total', 'taxName', 'taxPercent'),
    ...plain('status', 'collectedAt', 'note', 'receiptNumber', 'paymentId', 'kind', 'splitFromId'),
    ...plain('scheduleId', 'serviceTypeId', 'visitDate', 'scheduledFor', 'cadence'),
    ...plain('cancelReason', 'writtenOffOn', 'refundId'),
    taxInclusive: 'flag',
    fixed: 'flag',
    price: 'json',
    passedOn: 'json',
  },
});

export const entitlements = repository<Entitlement & { id: 'entitlement' }>({
  name: 'entitlement',
  columns: { ...plain('id', 'productId', 'expiresAt', 'checkedAt'), isPremium: 'flag' },
});

export const notificationRecords = repository<NotificationRecord>({
  name: 'notification_records',
  key: 'scheduledId',
  columns: plain('chargeId', 'kind', 'scheduledId', 'fireAt', 'text'),
});

export const clientDrafts = repository<{ id: string; fields: object }>({
  name: 'client_drafts',
  columns: { id: 'plain', fields: 'json' },
});

export interface ReceiptMark {
  /** A book is known by its profile's id. */
  id: string;
  next: number;
}

export const receiptMarks = repository<ReceiptMark>({ name: 'receipt_marks', columns: plain('id', 'next') });

export const folderCopies = repository<{ id: string; at: string; size: number }>({
  name: 'folder_copies',
  columns: plain('id', 'at', 'size'),
  orderBy: 'rowid DESC',
});
