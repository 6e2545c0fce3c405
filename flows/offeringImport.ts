import type { PickedFile } from '@/lib/device/ports';
import { confirm } from '@/lib/feedback/sheets';
import { notices } from '@/lib/feedback/notices';
import { keepRefusal, Refusal } from '@/lib/rules/refusal';
import type { Phone } from '@/lib/services/app';
import { useOfferedFile } from '@/stores/offeredFile';
import { useSession } from '@/stores/session';

/** False when the file is no list of clients. */
export async function offerImport(phone: Phone, picked: PickedFile): Promise<boolean> {
  // Loaded when needed: the readers would slow every launch.
  const { parseSheetFile } = await import('@/lib/services/sheets');
  const tables = await parseSheetFile(phone, picked).catch(keepRefusal);
  if (tables instanceof Refusal || !tables[0].header) return false;
  const { locale, profile } = useSession.getState();
  const { t } = locale;
  if (
    await confirm({
      title: t('importing.offerTitle'),
      message: t('importing.offerHint'),
      label: t('importing.title'),
    })
  ) {
    useOfferedFile.setState({ file: { name: picked.name, tables } });
    if (!profile) notices.done(t('importing.afterSetUp'));
  }
  return true;
}
