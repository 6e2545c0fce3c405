import type { Salvage } from '@/lib/backup/reader';
import { confirm } from '@/lib/feedback/sheets';
import { countsText, flawsText } from '@/lib/i18n/dataText';
import { countsOf } from '@/lib/rules/entities';
import { Refusal } from '@/lib/rules/refusal';
import type { App, Phone } from '@/lib/services/app';
import { salvageDatabase, shareSalvage } from '@/lib/services/backupSources';
import { currentExport, exportAll, type Exported } from '@/lib/services/exporting';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

/** Names whatever the file will lack before it is shared. */
export async function exportReadable(phone: Phone, salvage: Salvage): Promise<void> {
  const { locale } = useSession.getState();
  const question = {
    title: locale.t('data.notAllReadable'),
    message: `${flawsText(locale, salvage.flaws)}\n\n${locale.t('data.readable', { counts: countsText(locale, countsOf(salvage.book)) })}`,
    label: locale.t('data.exportReadable'),
  };
  if (salvage.flaws.length === 0 || (await confirm(question))) await shareSalvage(phone, salvage);
}

function runExport(work: (app: App) => Promise<unknown>): Promise<boolean> {
  return attempt(async (app) => {
    try {
      await work(app);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'bookFlawed')) throw error;
      await exportReadable(app, await salvageDatabase(app, app.db));
    }
  }, 'file');
}

export const exportAndShare = () =>
  runExport(async (app) => {
    let sharing: Promise<boolean> | undefined;
    await exportAll(app, (backup) => (sharing = attempt(() => app.files.share(backup), 'file')));
    await sharing;
  });

export const shareExported = (which: keyof Exported) =>
  runExport(async (app) => app.files.share((await currentExport(app))[which]));
