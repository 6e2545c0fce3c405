import type {
  Charge,
  Client,
  Entitlement,
  NotificationRecord,
  Profile,
  ServiceType,
  TaxRate,
} from '@/lib/rules/entities';
import { searchKey } from '@/lib/rules/text';
import { repository } from './repository';

const plain = <Field extends string>(...fields: Field[]) =>
  Object.fromEntries(fields.map((field) => [field, 'plain'])) as Record<Field, 'plain'>;

const byName = { searchKey: ({ name }: { name: string }) => searchKey(name), orderBy: 'searchKey, id' };

export const profiles = repository<Profile>({
  name: 'business_profile',
  columns: plain('id', 'name', 'currency', 'defaultTaxId', 'language', 'reminderHour', 'reminderDaysBefore'),
});

export const logos = repository<{ id: 'logo'; dataUri: string }>({
  name: 'logo',
  columns: plain('id', 'dataUri'),
});

export const taxRates = repository<TaxRate>({
  name: 'tax_rates',
  columns: { ...plain('id', 'name', 'percent'), inclusive: 'flag' },
});

export const serviceTypes = repository<ServiceType>({
  name: 'service_types',
  columns: plain('id', 'name', 'createdAt', 'usualAmount', 'usualFrequency'),
  ...byName,
});

export const clients = repository<Client>({
  name: 'clients',
  columns: {
    ...plain('id', 'name', 'address', 'phone', 'email', 'serviceTypeId', 'amount', 'taxRateId', 'frequency'),
    ...plain(
      'collectionDay',
      'startDate',
      'createdAt',
      'updatedAt',
      'billFrom',
      'anchorWeek',
      'filledThrough',
    ),
    active: 'flag',
    workDays: 'json',
  },
  ...byName,
});

export const charges = repository<Charge>({
  name: 'charges',
  columns: {
    ...plain(
      'id',
      'clientId',
      'dueDate',
      'subtotal',
      'taxAmount',
      'total',
      'taxName',
      'status',
      'collectedAt',
    ),
    ...plain('note', 'receiptNumber', 'kind', 'scheduledFor', 'scheduledFrequency', 'cancelReason'),
    ...plain('splitFromId', 'taxPercent'),
    taxInclusive: 'flag',
    fixed: 'flag',
    receipt: 'json',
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
