import type { Source } from '@/lib/backup/format';
import type { Database } from '@/lib/db/database';
import type { OnProgress } from '@/lib/pace';
import type { Entitlement, NotificationKind } from '@/lib/rules/entities';

// What services need from the phone. They are handed these, so they run unchanged in tests and benchmarks.

export interface Product {
  id: string;
  title: string;
  price: string;
}

export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Fails with a Refusal whose code is `cancelled`, `offline` or `refused`. */
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement | null>;
  current(): Promise<Entitlement | null>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notifier {
  /** Gives null, and does nothing, without permission. */
  schedule(
    chargeId: string,
    kind: NotificationKind,
    fireAt: Date,
    text: NotificationText,
  ): Promise<string | null>;
  cancel(scheduledId: string): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<void>;
  /** Android shows each kind under a name in the system's settings. */
  nameChannels(names: Record<NotificationKind, string>): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops listening. */
  onOpen(listener: (chargeId: string, kind: NotificationKind) => void): () => void;
}

/**
 * `copies` lasts, and `exports` until the next export. `documents` is scratch space for what is being shared, and `drafts`
 * for what is being written.
 */
export type Folder = 'copies' | 'exports' | 'documents' | 'drafts';

export interface StoredFile {
  folder: Folder;
  name: string;
}

export type PickedFile = Source & { name: string };

export type Content = readonly (string | Uint8Array)[] | AsyncIterable<string | Uint8Array>;

export interface Files {
  /** Not atomic: what must appear whole is written as a draft and then moved. */
  write(file: StoredFile, content: Content): Promise<void>;
  open(file: StoredFile): Promise<Source>;
  /** Both replace any file of that name. */
  copy(from: StoredFile, to: StoredFile): Promise<void>;
  move(from: StoredFile, to: StoredFile): Promise<void>;
  list(folder: Folder): Promise<(StoredFile & { size: number })[]>;
  remove(file: StoredFile): Promise<void>;
  share(file: StoredFile): Promise<void>;
}

/** Where copies go so that they can be reached without the app. Addresses are the system's own. */
export interface OutsideFolder {
  /** The place on a phone that has one for every app. Null where the user picks it. */
  fixed: string | null;
  /** Null when the user cancels. */
  pick(): Promise<string | null>;
  exists(folder: string): Promise<boolean>;
  /** Copies a file there under its own name, and gives the new file's address. */
  add(folder: string, file: StoredFile): Promise<string>;
  /** Copies a file from there into the app. */
  fetch(address: string, to: StoredFile): Promise<void>;
  remove(address: string): Promise<void>;
}

/** Opens a database file's bytes in memory for as long as `work` runs. */
export type WithDatabaseFile = <Result>(
  bytes: Uint8Array,
  work: (db: Database) => Promise<Result>,
) => Promise<Result>;

export interface PrintedDocument {
  name: string;
  html: string;
  /** Base64. Null in the browser, which makes no file. */
  pdf: string | null;
}

export interface Printer {
  print(name: string, html: string): Promise<PrintedDocument>;
  share(document: PrintedDocument): Promise<void>;
}

export type LongTask = 'catchingUp' | 'checking' | 'copying' | 'exporting' | 'importing' | 'restoring';

/** Tells the user that long work is under way, and keeps them from acting on the book meanwhile. */
export type ShowProgress = <Result>(
  task: LongTask,
  run: (onProgress: OnProgress) => Promise<Result>,
) => Promise<Result>;
