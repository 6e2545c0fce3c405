import { Banner } from '@/components/ui/Banner';
import { repairBook } from '@/flows/restoring';
import { useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { dismissExportNudge } from '@/lib/services/exporting';
import type { DataNotices } from '@/lib/services/reads/yourData';
import { dismissFellDue } from '@/lib/services/restoring';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

export function FellDueBanner({ count }: { count: number }) {
  const { t } = useLocale();
  const navigator = useNavigator();
  if (count === 0) return null;
  return (
    <Banner
      testID="fell-due"
      icon="check-square"
      text={t('fellDue.banner', { count })}
      onPress={() => navigator.navigate('FellDue')}
      dismiss={{ label: t('common.dismiss'), onPress: () => attempt(dismissFellDue) }}
    />
  );
}

/** What the Dashboard has to say about the safety of the book. Usually nothing. */
export function DataBanners({ fellDue, folderFailed, unexported }: DataNotices) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const copyTrouble = useSession((session) => session.copyTrouble);
  const openYourData = () => navigator.navigate('YourData');
  return (
    <>
      <FellDueBanner count={fellDue} />
      {copyTrouble && (
        <Banner
          testID="copy-trouble"
          icon="alert-triangle"
          text={t(`copies.${copyTrouble}Banner`)}
          onPress={copyTrouble === 'flawed' ? repairBook : openYourData}
        />
      )}
      {folderFailed && (
        <Banner
          testID="folder-trouble"
          icon="folder"
          text={t('folder.failedBanner')}
          onPress={openYourData}
        />
      )}
      {unexported !== null && (
        <Banner
          testID="export-nudge"
          icon="archive"
          text={
            unexported > 0 ? t('dashboard.unexported', { count: unexported }) : t('dashboard.suggestExport')
          }
          onPress={openYourData}
          dismiss={{ label: t('common.dismiss'), onPress: () => attempt(dismissExportNudge) }}
        />
      )}
    </>
  );
}
