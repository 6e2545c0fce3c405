const moneyTable = (name: string) => `
CREATE TABLE ${name} (
  id TEXT PRIMARY KEY NOT NULL,
  clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
  paidAt TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount >= 0),
  method TEXT NOT NULL,
  note TEXT NOT NULL CHECK (length(note) <= 500)
) STRICT;
CREATE INDEX ${name}_by_date ON ${name} (paidAt, clientId, amount);
CREATE INDEX ${name}_by_client ON ${name} (clientId, paidAt, amount);`;

/** From the start of its due date in UTC until a charge was paid in full. A query must spell it as its index does. */
export const SECONDS_LATE = `CASE WHEN kind = 'scheduled' OR kind = 'oneOff' THEN unixepoch(collectedAt) - unixepoch(dueDate) END`;

export const BOOK_TABLES = `
${['taxNumber', 'address', 'phone', 'footer', 'howToPay', 'owedWording', 'comingWording'].map((column) => `ALTER TABLE business_profile ADD COLUMN ${column} TEXT NOT NULL DEFAULT '';`).join('\n')}

ALTER TABLE business_profile ADD COLUMN yearStart TEXT NOT NULL DEFAULT '01-01';

CREATE TABLE past_logos (id TEXT PRIMARY KEY NOT NULL, dataUri TEXT NOT NULL) STRICT;

CREATE TABLE service_types (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  createdAt TEXT NOT NULL,
  usualAmount INTEGER CHECK (usualAmount BETWEEN 1 AND 99999999),
  usualRhythm TEXT,
  searchKey TEXT NOT NULL
) STRICT;

CREATE TABLE clients (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  address TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  notes TEXT NOT NULL,
  taxNumber TEXT NOT NULL,
  method TEXT NOT NULL,
  remindedAt TEXT,
  searchKey TEXT NOT NULL,
  wordsKey TEXT NOT NULL,
  phoneKey TEXT NOT NULL,
  addressKey TEXT NOT NULL
) STRICT;
CREATE INDEX clients_by_name ON clients (searchKey, id);

CREATE TABLE schedules (
  id TEXT PRIMARY KEY NOT NULL,
  clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
  serviceTypeId TEXT REFERENCES service_types (id),
  label TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  startDate TEXT NOT NULL,
  filledThrough TEXT NOT NULL,
  opening TEXT NOT NULL,
  changes TEXT NOT NULL,
  pauses TEXT NOT NULL,
  cuts TEXT NOT NULL,
  searchKey TEXT NOT NULL
) STRICT;
CREATE INDEX schedules_by_client ON schedules (clientId);
CREATE INDEX schedules_by_service ON schedules (serviceTypeId, clientId);

${moneyTable('payments')}
CREATE INDEX payments_by_method ON payments (method, paidAt, amount);
${moneyTable('refunds')}

CREATE TABLE deleted_payments (
  id TEXT PRIMARY KEY NOT NULL,
  clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
  deletedAt TEXT NOT NULL,
  payment TEXT NOT NULL,
  receiptId TEXT,
  shares TEXT NOT NULL
) STRICT;
CREATE INDEX deleted_payments_by_client ON deleted_payments (clientId);

-- No foreign key to the client: a receipt outlives it, so that every number is accounted for.
CREATE TABLE receipts (
  id TEXT PRIMARY KEY NOT NULL,
  number INTEGER NOT NULL UNIQUE CHECK (number > 0),
  clientId TEXT NOT NULL,
  paymentId TEXT REFERENCES payments (id) CHECK (paymentId IS NOT NULL OR voidedAt IS NOT NULL),
  sharedAt TEXT,
  voidedAt TEXT,
  logoId TEXT,
  facts TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX one_receipt_per_payment ON receipts (paymentId, iif(voidedAt IS NULL, 0, number));
CREATE INDEX receipts_by_client ON receipts (clientId);

-- ORs, not IN lists: SQLite builds a lookup table for a longer list on every row that it checks.
CREATE TABLE charges (
  id TEXT PRIMARY KEY NOT NULL,
  clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
  dueDate TEXT NOT NULL CHECK (length(dueDate) = 10),
  subtotal INTEGER NOT NULL CHECK (subtotal >= 0),
  taxAmount INTEGER NOT NULL CHECK (taxAmount >= 0),
  total INTEGER NOT NULL CHECK (total = subtotal + taxAmount),
  taxName TEXT NOT NULL,
  taxPercent REAL NOT NULL CHECK (taxPercent BETWEEN 0 AND 100),
  taxInclusive INTEGER NOT NULL CHECK (taxInclusive IN (0, 1)),
  status TEXT NOT NULL CHECK (status = 'collected' OR status = 'pending' OR status = 'overdue' OR status = 'cancelled'),
  collectedAt TEXT CHECK ((collectedAt IS NOT NULL) = (status = 'collected')),
  note TEXT NOT NULL CHECK (length(note) <= 500),
  receiptNumber INTEGER CHECK (receiptNumber > 0),
  paymentId TEXT REFERENCES payments (id) CHECK ((paymentId IS NOT NULL) = (status = 'collected')),
  kind TEXT NOT NULL,
  scheduleId TEXT REFERENCES schedules (id),
  serviceTypeId TEXT REFERENCES service_types (id),
  visitDate TEXT NOT NULL,
  scheduledFor TEXT NOT NULL,
  cadence TEXT,
  cancelReason TEXT CHECK ((cancelReason IS NOT NULL) = (status = 'cancelled')),
  writtenOffOn TEXT,
  fixed INTEGER NOT NULL CHECK (fixed IN (0, 1)),
  splitFromId TEXT CHECK ((splitFromId IS NOT NULL) = (kind = 'part')),
  refundId TEXT REFERENCES refunds (id) CHECK ((refundId IS NOT NULL) = (kind = 'refunded')),
  price TEXT,
  passedOn TEXT
) STRICT;
CREATE UNIQUE INDEX one_charge_per_visit ON charges (scheduleId, scheduledFor, cadence);
CREATE INDEX charges_by_client ON charges (clientId, dueDate);
CREATE INDEX charges_by_payment ON charges (paymentId) WHERE paymentId IS NOT NULL;
CREATE INDEX unpaid_by_due_date ON charges (status, dueDate, clientId, total, collectedAt) WHERE collectedAt IS NULL;
CREATE INDEX overdue_by_client ON charges (clientId, dueDate, total, status) WHERE status = 'overdue';
CREATE INDEX income_by_rate
  ON charges (taxName, taxPercent, serviceTypeId, collectedAt, total, taxAmount, kind, ${SECONDS_LATE})
  WHERE collectedAt IS NOT NULL;
-- The rest hold few rows, or none.
CREATE INDEX tips_by_date ON charges (collectedAt) WHERE kind = 'tip';
CREATE INDEX parts_by_charge ON charges (splitFromId) WHERE splitFromId IS NOT NULL;
CREATE INDEX credit_by_client ON charges (clientId) WHERE kind = 'credit';
CREATE INDEX charges_by_refund ON charges (refundId) WHERE refundId IS NOT NULL;
CREATE INDEX written_off_by_day ON charges (writtenOffOn) WHERE writtenOffOn IS NOT NULL;
CREATE INDEX due_after_visit ON charges (visitDate) WHERE collectedAt IS NULL AND visitDate < dueDate;
CREATE INDEX paid_before_visit ON charges (visitDate) WHERE visitDate > collectedAt;
`;

export const APP_STATE = `(
  id INTEGER PRIMARY KEY CHECK (id = 1),
  nextReceiptNumber INTEGER NOT NULL DEFAULT 1 CHECK (nextReceiptNumber > 0),
  refreshedOn TEXT,
  firstUsedOn TEXT,
  savedAt TEXT,
  revision INTEGER NOT NULL DEFAULT 1,
  copiedRevision INTEGER,
  exportedRevision INTEGER,
  restoredRevision INTEGER,
  exportedAt TEXT,
  safeThrough TEXT,
  safePayments INTEGER NOT NULL DEFAULT 0,
  nudgeDismissedOn TEXT,
  keptBefore TEXT CHECK (keptBefore IN ('restore', 'undo')),
  keptAt TEXT,
  fellDueFrom TEXT,
  fellDueTo TEXT,
  folder TEXT,
  folderFailedAt TEXT,
  leaps TEXT NOT NULL DEFAULT '[]',
  misdatedOn TEXT,
  detailsAskedOn TEXT
) STRICT`;

export const PHONE_TABLES = `
-- For each book that has been on this phone, the number after the last receipt that it issued here.
CREATE TABLE receipt_marks (
  id TEXT PRIMARY KEY NOT NULL,
  next INTEGER NOT NULL
) STRICT;

-- Charges that had fallen due before the date was turned back to a day that nothing explains.
CREATE TABLE owed_charges (id TEXT PRIMARY KEY NOT NULL) STRICT;

-- The files that this install wrote to the user's folder. It deletes no others.
CREATE TABLE folder_copies (
  id TEXT PRIMARY KEY NOT NULL,
  at TEXT NOT NULL,
  size INTEGER NOT NULL
) STRICT;`;
