import type { BookCounts } from '@/lib/db/book';
import { pickFile } from '@/lib/device/files';
import { readBackup, textOf } from '@/lib/backup/reader';
import { notices } from '@/lib/feedback/notices';
import { showProgress } from '@/lib/feedback/progress';
import { confirm } from '@/lib/feedback/sheets';
import { dayOf } from '@/lib/rules/days';
import type { Book } from '@/lib/rules/entities';
import type { App } from '@/lib/services/app';
import { countStored, restore } from '@/lib/services/restoring';
import { attempt } from '@/stores/attempt';
import { offerReminders } from '@/stores/reminderSync';
import { followDatabase, useSession } from '@/stores/session';

/** Picks a file, checks all of it, shows it beside what is here, and asks. */
export async function chooseBackup(here: BookCounts | null): Promise<Book | null> {
  const { t, date, time } = useSession.getState().locale;
  const picked = await pickFile();
  if (!picked) return null;
  const { book, exportedAt } = await showProgress('checking', (onProgress) =>
    readBackup(textOf(picked, onProgress)),
  );

  const describe = ({ clients, charges, serviceTypes }: BookCounts) =>
    [
      t('counts.clients', { count: clients }),
      t('counts.charges', { count: charges }),
      t('counts.services', { count: serviceTypes }),
    ].join(', ');
  const made = new Date(exportedAt);
  const inFile = describe({
    clients: book.clients.length,
    charges: book.charges.length,
    serviceTypes: book.serviceTypes.length,
  });
  const lines = [
    t('data.inFile', { date: date(dayOf(made)), time: time(made), counts: inFile }),
    ...(here ? [t('data.onPhone', { counts: describe(here) }), t('data.restoreHint')] : []),
  ];
  const sure = await confirm({
    title: t('data.restoreTitle'),
    message: lines.join('\n\n'),
    label: t(here ? 'data.replace' : 'data.restoreNow'),
    destructive: here !== null,
  });
  return sure ? book : null;
}

export async function restoreInto(app: App, book: Book): Promise<void> {
  await restore(app, book);
  // The backup may be in the other language.
  await followDatabase(app);
  notices.done(useSession.getState().locale.t('data.restored'));
  if (book.clients.length > 0) void offerReminders(app);
}

export function restoreFromFile(): Promise<boolean> {
  return attempt(async (app) => {
    const book = await chooseBackup(useSession.getState().profile ? await countStored(app) : null);
    if (book) await restoreInto(app, book);
  });
}
