/** Released, and so never edited. */
export const VERSION_1 = `
CREATE TABLE tax_rates (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (name <> ''),
  percent REAL NOT NULL CHECK (percent BETWEEN 0 AND 100),
  inclusive INTEGER NOT NULL CHECK (inclusive IN (0, 1))
) STRICT;

CREATE TABLE business_profile (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  defaultTaxId TEXT REFERENCES tax_rates (id),
  language TEXT NOT NULL CHECK (language IN ('en', 'es')),
  reminderHour INTEGER NOT NULL CHECK (reminderHour BETWEEN 0 AND 23),
  reminderDaysBefore INTEGER NOT NULL CHECK (reminderDaysBefore BETWEEN 0 AND 7)
) STRICT;
CREATE UNIQUE INDEX only_one_profile ON business_profile (id IS NOT NULL);

CREATE TABLE logo (
  id TEXT PRIMARY KEY NOT NULL CHECK (id = 'logo'),
  dataUri TEXT NOT NULL
) STRICT;

CREATE TABLE service_types (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  createdAt TEXT NOT NULL,
  usualAmount INTEGER CHECK (usualAmount BETWEEN 1 AND 99999999),
  usualFrequency TEXT CHECK (usualFrequency IN ('daily', 'weekly', 'biweekly', 'monthly')),
  searchKey TEXT NOT NULL
) STRICT;

CREATE TABLE clients (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  address TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT NOT NULL,
  serviceTypeId TEXT REFERENCES service_types (id),
  amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 99999999),
  taxRateId TEXT REFERENCES tax_rates (id),
  frequency TEXT NOT NULL CHECK (frequency IN ('daily', 'weekly', 'biweekly', 'monthly')),
  collectionDay INTEGER NOT NULL
    CHECK (frequency = 'daily' OR collectionDay BETWEEN 1 AND iif(frequency = 'monthly', 31, 7)),
  startDate TEXT NOT NULL,
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  workDays TEXT NOT NULL CHECK (json_array_length(workDays) BETWEEN 1 AND 7),
  billFrom TEXT NOT NULL,
  anchorWeek TEXT NOT NULL,
  filledThrough TEXT NOT NULL,
  searchKey TEXT NOT NULL
) STRICT;
CREATE INDEX clients_by_name ON clients (searchKey, id);
CREATE INDEX clients_by_service ON clients (serviceTypeId);

-- ORs, not IN lists: SQLite builds a lookup table for a longer list on every row that it checks.
CREATE TABLE charges (
  id TEXT PRIMARY KEY NOT NULL,
  clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
  dueDate TEXT NOT NULL CHECK (length(dueDate) = 10),
  subtotal INTEGER NOT NULL CHECK (subtotal >= 0),
  taxAmount INTEGER NOT NULL CHECK (taxAmount >= 0),
  total INTEGER NOT NULL CHECK (total = subtotal + taxAmount),
  taxName TEXT NOT NULL,
  status TEXT NOT NULL
    CHECK (status = 'collected' OR status = 'pending' OR status = 'overdue' OR status = 'cancelled'),
  collectedAt TEXT CHECK ((collectedAt IS NOT NULL) = (status = 'collected')),
  note TEXT NOT NULL CHECK (length(note) <= 500),
  receiptNumber INTEGER CHECK (receiptNumber > 0),
  kind TEXT NOT NULL CHECK (kind = 'scheduled' OR kind = 'oneOff' OR kind = 'part'),
  scheduledFor TEXT CHECK ((scheduledFor IS NOT NULL) = (kind = 'scheduled')),
  scheduledFrequency TEXT CHECK ((scheduledFrequency IS NOT NULL) = (kind = 'scheduled')),
  cancelReason TEXT CHECK ((cancelReason IS NOT NULL) = (status = 'cancelled')),
  fixed INTEGER NOT NULL CHECK (fixed IN (0, 1)),
  splitFromId TEXT,
  taxPercent REAL NOT NULL CHECK (taxPercent BETWEEN 0 AND 100),
  taxInclusive INTEGER NOT NULL CHECK (taxInclusive IN (0, 1)),
  receipt TEXT,
  -- The last day of the period that the charge occupies, or null when it occupies none.
  heldThrough TEXT GENERATED ALWAYS AS (
    CASE
      WHEN cancelReason <> 'skipped' THEN NULL
      WHEN scheduledFrequency = 'daily' THEN scheduledFor
      WHEN scheduledFrequency = 'monthly' THEN date(scheduledFor, 'start of month', '+1 month', '-1 day')
      ELSE date(scheduledFor, 'weekday 0')
    END
  ) VIRTUAL
) STRICT;
CREATE UNIQUE INDEX one_charge_per_period
  ON charges (clientId, heldThrough, iif(scheduledFrequency = 'biweekly', 'weekly', scheduledFrequency));
CREATE UNIQUE INDEX one_charge_per_receipt ON charges (receiptNumber) WHERE receiptNumber IS NOT NULL;
CREATE INDEX charges_by_client ON charges (clientId, dueDate);
CREATE INDEX unpaid_by_due_date ON charges (status, dueDate, clientId, total, collectedAt) WHERE collectedAt IS NULL;
CREATE INDEX paid_by_date ON charges (collectedAt, clientId, total) WHERE collectedAt IS NOT NULL;
CREATE INDEX overdue_by_client ON charges (clientId, dueDate, total, status) WHERE status = 'overdue';

CREATE TABLE entitlement (
  id TEXT PRIMARY KEY NOT NULL CHECK (id = 'entitlement'),
  isPremium INTEGER NOT NULL CHECK (isPremium IN (0, 1)),
  productId TEXT,
  expiresAt TEXT,
  checkedAt TEXT NOT NULL
) STRICT;

-- No foreign key: a record outlives its charge until the notification has been cancelled.
CREATE TABLE notification_records (
  scheduledId TEXT PRIMARY KEY NOT NULL,
  chargeId TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('reminder', 'overdue')),
  fireAt TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;

CREATE TABLE client_drafts (
  id TEXT PRIMARY KEY NOT NULL,
  fields TEXT NOT NULL
) STRICT;

CREATE TABLE app_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  nextReceiptNumber INTEGER NOT NULL DEFAULT 1 CHECK (nextReceiptNumber > 0),
  refreshedOn TEXT,
  savedAt TEXT,
  firstUsedOn TEXT,
  exportedAt TEXT,
  nudgeDismissedOn TEXT,
  keptBefore TEXT CHECK (keptBefore IN ('restore', 'undo')),
  keptAt TEXT
) STRICT;
INSERT INTO app_state (id) VALUES (1);
`;
