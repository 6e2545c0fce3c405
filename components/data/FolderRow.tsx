import { LinkRow } from '@/components/ui/Rows';
import { changeFolder, explainFilesApp } from '@/flows/choosingFolder';
import { useLocale, useToday } from '@/hooks/useLocale';
import { whenText } from '@/lib/i18n/dataText';
import { joined } from '@/lib/i18n/phrases';
import type { DataSummary } from '@/lib/services/reads/yourData';

/** Folders on the phone itself have their path in their address. A drive's have only a code. */
const pathOf = (folder: string) =>
  /externalstorage.*\/tree\/[^:]*:(.+?)\/?$/.exec(decodeURIComponent(folder))?.[1];

export function FolderRow({
  state: { folder, folderFailedAt },
  sentAt,
  fixed,
}: DataSummary & { fixed: boolean }) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const status = folderFailedAt
    ? t('folder.failing')
    : sentAt
      ? whenText(locale, sentAt, today)
      : t('folder.waiting');
  if (fixed)
    return (
      <LinkRow
        testID="data-folder"
        icon="folder"
        title={t('folder.filesApp')}
        detail={joined(t('folder.filesAppPlace'), status)}
        onPress={explainFilesApp}
      />
    );
  return (
    <LinkRow
      testID="data-folder"
      icon="folder"
      title={t('folder.title')}
      detail={folder ? joined(pathOf(folder) ?? t('folder.yours'), status) : t('folder.off')}
      onPress={() => changeFolder(folder)}
    />
  );
}
