import { FellDueBanner } from '@/components/data/DataBanners';
import { FolderRow } from '@/components/data/FolderRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { Counts } from '@/components/ui/Counts';
import { Spread } from '@/components/ui/Layout';
import { Caption, LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { exportAndShare, shareExported } from '@/flows/exporting';
import { restoreFromFile, undoRestore } from '@/flows/restoring';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { whereabouts } from '@/lib/device/whereabouts';
import { whenText } from '@/lib/i18n/dataText';
import { readDataSummary } from '@/lib/services/reads/yourData';
import { useCopiesVersion } from '@/stores/copyKeeper';
import { currentApp } from '@/stores/session';

const COUNTED = ['clients', 'charges', 'payments'] as const;

const EXPORTED = [
  { which: 'backup', testID: 'data-share-json', icon: 'archive' },
  { which: 'spreadsheet', testID: 'data-share-csv', icon: 'grid' },
  { which: 'payments', testID: 'data-share-payments', icon: 'grid' },
  { which: 'clients', testID: 'data-share-clients', icon: 'users' },
] as const;

export function YourDataScreen({ navigation }: ScreenProps<'YourData'>) {
  const locale = useLocale();
  const { t, number } = locale;
  const today = useToday();
  const summary = useRead(readDataSummary, useCopiesVersion());
  const where = useRead(whereabouts);
  if (!summary || !where) return <Screen title={t('data.title')} />;
  const { counts, copies, undo, state } = summary;
  const { outside } = currentApp();
  const when = (instant: string) => whenText(locale, instant, today);

  return (
    <Screen title={t('data.title')}>
      <Block testID="data-summary">
        <Spread>
          <Text variant="caption">{t('data.savedHere')}</Text>
          {state.savedAt && <Badge tone="collected" label={when(state.savedAt)} />}
        </Spread>
        <Counts counts={COUNTED.map((kind) => ({ label: t(`data.${kind}`), value: number(counts[kind]) }))} />
      </Block>
      <FellDueBanner count={summary.fellDue} />
      <Button testID="data-export" icon="share" label={t('data.export')} onPress={exportAndShare} />
      {summary.hasExport && (
        <>
          <Caption text={t('data.exported')} aside={state.exportedAt ? when(state.exportedAt) : undefined} />
          <RowGroup>
            {EXPORTED.map(({ which, ...row }) => (
              <LinkRow
                key={which}
                {...row}
                title={t(which === 'payments' || which === 'clients' ? `data.${which}Csv` : `data.${which}`)}
                detail={t(`data.${which}Hint`)}
                endIcon="share"
                onPress={() => shareExported(which)}
              />
            ))}
          </RowGroup>
        </>
      )}

      <Caption text={t('copies.automatic')} />
      <RowGroup>
        <LinkRow
          testID="data-copies"
          icon="clock"
          title={t('copies.title')}
          detail={
            copies[0]
              ? t('copies.kept', { count: copies.length, when: when(copies[0].at) })
              : t('copies.none')
          }
          onPress={() => navigation.navigate('Copies')}
        />
        {outside && <FolderRow {...summary} fixed={outside.fixed !== null} />}
      </RowGroup>

      <Caption text={t('data.bringIn')} />
      <RowGroup>
        <LinkRow
          testID="data-restore"
          icon="download"
          title={t('data.restore')}
          detail={t('data.showsFirst')}
          onPress={restoreFromFile}
        />
        <LinkRow
          testID="data-import"
          icon="grid"
          title={t('importing.title')}
          detail={t('importing.fromSheet')}
          onPress={() => navigation.navigate('Import')}
        />
        {undo && (
          <LinkRow
            icon="rotate-ccw"
            title={t(undo.step === 'undo' ? 'data.undoRestore' : 'data.redoRestore')}
            detail={t('data.keptAt', { date: when(undo.copy.at) })}
            onPress={() => undoRestore(undo)}
          />
        )}
      </RowGroup>

      <Caption text={t('data.where.title')} />
      <Text testID="data-where" variant="small">
        {t(`data.where.${where}`)}
      </Text>
    </Screen>
  );
}
