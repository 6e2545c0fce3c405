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

function share(make: (app: App) => Promise<Exported>, which: keyof Exported): Promise<boolean> {
  return attempt(async (app) => {
    try {
      await app.files.share((await make(app))[which]);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'bookFlawed')) throw error;
      await exportReadable(app, await salvageDatabase(app, app.db));
    }
  }, 'file');
}

export const exportAndShare = () => share(exportAll, 'backup');

export const shareExported = (which: keyof Exported) => share(currentExport, which);
