import type { Database } from '@/lib/db/database';
import type { Billing, Files, Notifier, Printer, ShowProgress } from '@/lib/device/ports';
import { type Locale, localeFor } from '@/lib/i18n/locale';
import { dayOf } from '@/lib/rules/days';
import type { Profile } from '@/lib/rules/entities';

/** Everything that a service is handed. */
export interface App {
  db: Database;
  now: () => Date;
  newId: () => string;
  region: string | null;
  billing: Billing;
  notifier: Notifier;
  files: Files;
  printer: Printer;
  showProgress: ShowProgress;
}

export const todayOf = (app: App) => dayOf(app.now());

export const localeOf = ({ region }: App, { language, currency }: Profile): Locale =>
  localeFor({ language, region, currency });
