import type { Salvage } from '@/lib/backup/reader';
import { pickFile } from '@/lib/device/files';
import { notices } from '@/lib/feedback/notices';
import { ask, confirm } from '@/lib/feedback/sheets';
import { copyText, countsText, flawsText, whenText } from '@/lib/i18n/dataText';
import { capitalised } from '@/lib/i18n/phrases';
import { checkBacklog } from '@/lib/rules/catchUpLimit';
import { dayOf } from '@/lib/rules/days';
import { type BookCounts, countsOf } from '@/lib/rules/entities';
import { keepRefusal, Refusal } from '@/lib/rules/refusal';
import type { App, Phone } from '@/lib/services/app';
import {
  deleteCopy,
  readCopy,
  readPickedFile,
  salvageDatabase,
  shareCopy,
} from '@/lib/services/backupSources';
import type { Copy } from '@/lib/services/copies';
import { readFellDue } from '@/lib/services/reads/fellDue';
import { countStored, type Origin, restore } from '@/lib/services/restoring';
import { attempt } from '@/stores/attempt';
import { copiesChanged } from '@/stores/copyKeeper';
import { offerReminders } from '@/stores/reminderSync';
import { followDatabase, useSession } from '@/stores/session';
import { offerImport } from './offeringImport';

/** A book that the user has agreed to restore. */
export interface Chosen {
  backup: Salvage;
  origin: Origin;
}

/** `here` is null where there is no book to replace. */
function replacesText(here: BookCounts | null): string[] {
  const { locale } = useSession.getState();
  return here
    ? [locale.t('data.onPhone', { counts: countsText(locale, here) }), locale.t('data.restoreHint')]
    : [];
}

/** Shows what was read beside what is here, and asks. */
export async function confirmRestore(
  backup: Salvage,
  origin: Origin,
  here: BookCounts | null,
): Promise<Chosen | null> {
  const { locale, today } = useSession.getState();
  const { t, date, time } = locale;
  checkBacklog(backup.book, today);
  const made = new Date(backup.exportedAt);
  const counts = countsText(locale, countsOf(backup.book));
  const lines = [
    origin === 'salvage'
      ? t('data.readable', { counts })
      : t('data.inFile', { date: date(dayOf(made)), time: time(made), counts }),
    backup.flaws.length > 0 ? flawsText(locale, backup.flaws) : origin === 'salvage' && t('data.allReadable'),
    ...replacesText(here),
  ];
  const sure = await confirm({
    title: t(origin === 'salvage' ? 'data.useReadable' : 'data.restoreTitle'),
    message: lines.filter(Boolean).join('\n\n'),
    label: t(here ? 'data.replace' : 'data.restoreNow'),
    destructive: here !== null,
  });
  return sure ? { backup, origin } : null;
}

const NOT_A_BACKUP = ['backupIsCsv', 'backupForeign', 'backupNotText'];

/** `otherwise` may take a file that is no backup, and says whether it did. */
export async function chooseFile(
  phone: Phone,
  here: BookCounts | null,
  otherwise?: typeof offerImport,
): Promise<Chosen | null> {
  const picked = await pickFile();
  if (!picked) return null;
  const backup = await readPickedFile(phone, picked).catch(keepRefusal);
  if (!(backup instanceof Refusal)) return confirmRestore(backup, 'file', here);
  if (NOT_A_BACKUP.includes(backup.code) && (await otherwise?.(phone, picked))) return null;
  throw backup;
}

/** The copy's name told what it holds. Only one that turns out to hold less needs a second question. */
async function readChosenCopy(phone: Phone, copy: Copy, here: BookCounts | null): Promise<Chosen | null> {
  const backup = await readCopy(phone, copy);
  const isAsListed = copy.state !== 'raw' && backup.flaws.length === 0;
  return isAsListed ? { backup, origin: copy.reason } : confirmRestore(backup, copy.reason, here);
}

/** Offers what can be done with a copy, and gives its book if that is to restore it. */
export async function chooseCopy(
  phone: Phone,
  copy: Copy,
  here: BookCounts | null,
): Promise<Chosen | 'deleted' | null> {
  const { locale, today } = useSession.getState();
  const { t } = locale;
  const answer = await ask({
    title: capitalised(whenText(locale, copy.at, today)),
    message: [copyText(locale, copy), ...replacesText(here)].join('\n\n'),
    answers: [
      { value: 'restore', label: t('copies.restore') },
      { value: 'share', label: t('common.share') },
      ...(here ? [{ value: 'delete', label: t('copies.delete') }] : []),
    ],
  });
  if (answer === 'restore') return readChosenCopy(phone, copy, here);
  if (answer === 'share') await shareCopy(phone, copy);
  const question = {
    title: t('copies.deleteTitle'),
    message: t('copies.deleteHint'),
    label: t('common.delete'),
  };
  if (answer !== 'delete' || !(await confirm({ ...question, destructive: true }))) return null;
  await deleteCopy(phone, copy);
  return 'deleted';
}

/** Says that a book is back, and gives how many of its charges fell due since it was saved. */
export async function announceRestored(app: App, { backup }: Chosen): Promise<number> {
  // The backup may be in the other language.
  await followDatabase(app);
  const { t } = useSession.getState().locale;
  const { count } = await readFellDue(app, 0);
  notices.done(count > 0 ? t('data.restoredOld', { count }) : t('data.restored'));
  if (backup.book.clients.length > 0) void offerReminders(app);
  return count;
}

async function restoreChosen(app: App, chosen: Chosen | null, step?: 'restore' | 'undo'): Promise<number> {
  if (!chosen) return 0;
  await restore(app, chosen.backup, chosen.origin, step);
  return announceRestored(app, chosen);
}

export const restoreFromFile = () =>
  attempt(async (app) => {
    const here = useSession.getState().profile && (await countStored(app));
    await restoreChosen(app, await chooseFile(app, here, offerImport));
  });

export const openCopy = (copy: Copy, onFellDue: () => void) =>
  attempt(async (app) => {
    const chosen = await chooseCopy(app, copy, await countStored(app));
    if (chosen === 'deleted') copiesChanged();
    else if ((await restoreChosen(app, chosen)) > 0) onFellDue();
  });

export const undoRestore = ({ copy, step }: { copy: Copy; step: 'restore' | 'undo' }) =>
  attempt(async (app) => {
    const { locale, today } = useSession.getState();
    const label = locale.t(step === 'undo' ? 'data.undoRestore' : 'data.redoRestore');
    const message = locale.t('data.swapHint', {
      date: whenText(locale, copy.at, today),
      counts: countsText(locale, copy.counts),
    });
    if (await confirm({ title: label, message, label }))
      await restoreChosen(app, await readChosenCopy(app, copy, await countStored(app)), step);
  });

/** For a book that opens but holds a damaged record. */
export const repairBook = () =>
  attempt(async (app) =>
    restoreChosen(
      app,
      await confirmRestore(await salvageDatabase(app, app.db), 'salvage', await countStored(app)),
    ),
  );
