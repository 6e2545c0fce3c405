import type { Database } from '@/lib/db/database';
import type {
  Billing,
  Files,
  Notifier,
  OutsideFolder,
  Printer,
  ShowProgress,
  WithDatabaseFile,
} from '@/lib/device/ports';
import { type Locale, localeFor } from '@/lib/i18n/locale';
import { dayOf } from '@/lib/rules/days';
import type { Profile } from '@/lib/rules/entities';

/** What a service is handed even when the database will not open. */
export interface Phone {
  now: () => Date;
  newId: () => string;
  region: string | null;
  notifier: Notifier;
  files: Files;
  printer: Printer;
  /** Null in a browser. */
  outside: OutsideFolder | null;
  withDatabaseFile: WithDatabaseFile;
  showProgress: ShowProgress;
}

/** Everything that a service is handed. */
export interface App extends Phone {
  db: Database;
  billing: Billing;
}

export const todayOf = (app: Phone) => dayOf(app.now());

export const localeOf = ({ region }: Phone, { language, currency }: Profile): Locale =>
  localeFor({ language, region, currency });
