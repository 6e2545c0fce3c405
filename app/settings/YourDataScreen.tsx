import { StyleSheet, View } from 'react-native';
import { exportAndShare } from '@/components/data/exportAndShare';
import { restoreFromFile } from '@/components/data/restoreFromFile';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { layout, Spread } from '@/components/ui/Layout';
import { Caption, LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import type { StoredFile } from '@/lib/device/ports';
import { notices } from '@/lib/feedback/notices';
import { showProgress } from '@/lib/feedback/progress';
import { confirm } from '@/lib/feedback/sheets';
import { dayOf } from '@/lib/rules/days';
import { readDataSummary } from '@/lib/services/exporting';
import { undoRestore } from '@/lib/services/restoring';
import { attempt } from '@/stores/attempt';

const COUNTED = ['clients', 'charges', 'serviceTypes'] as const;

export function YourDataScreen() {
  const { t, nearDate, time, number } = useLocale();
  const today = useToday();
  const summary = useRead(readDataSummary);
  if (!summary) return <Screen title={t('data.title')} />;
  const {
    counts,
    backup,
    spreadsheet,
    state: { savedAt, exportedAt, keptBefore, keptAt },
  } = summary;

  const when = (instant: string) =>
    `${nearDate(dayOf(new Date(instant)), today)}, ${time(new Date(instant))}`;
  const shareRow = (file: StoredFile, title: string) => ({
    title,
    detail: file.name,
    endIcon: 'share' as const,
    'aria-label': `${t('common.share')}: ${title}, ${file.name}`,
    onPress: () => attempt((app) => app.files.share(file), 'file'),
  });
  async function swapBack(label: string, since: string) {
    if (!(await confirm({ title: label, message: t('data.swapHint', { date: when(since) }), label }))) return;
    if (await attempt((app) => showProgress('restoring', (onProgress) => undoRestore(app, onProgress))))
      notices.done(t('data.restored'));
  }
  const swapLabel = t(keptBefore === 'undo' ? 'data.redoRestore' : 'data.undoRestore');

  return (
    <Screen title={t('data.title')}>
      <Block testID="data-summary">
        <Spread>
          <Text variant="caption">{t('data.savedHere')}</Text>
          {savedAt && <Badge tone="collected" label={when(savedAt)} />}
        </Spread>
        <View style={[layout.wrap, styles.counts]}>
          {COUNTED.map((kind) => (
            <View key={kind} accessible>
              <Text variant="title">{number(counts[kind])}</Text>
              <Text variant="caption">{t(`data.${kind}`)}</Text>
            </View>
          ))}
        </View>
      </Block>
      <Button testID="data-export" icon="share" label={t('data.export')} onPress={exportAndShare} />
      <Text variant="small">{t('data.sendItOff')}</Text>
      <Caption text={t('data.filesMade')} aside={exportedAt ? when(exportedAt) : t('data.never')} />
      {(backup || spreadsheet) && (
        <RowGroup>
          {backup && (
            <LinkRow testID="data-share-json" icon="archive" {...shareRow(backup, t('data.backup'))} />
          )}
          {spreadsheet && (
            <LinkRow testID="data-share-csv" icon="grid" {...shareRow(spreadsheet, t('data.spreadsheet'))} />
          )}
        </RowGroup>
      )}
      <Caption text={t('data.newPhone')} />
      <RowGroup>
        <LinkRow
          testID="data-restore"
          icon="download"
          title={t('data.restore')}
          detail={t('data.showsFirst')}
          onPress={restoreFromFile}
        />
        {keptBefore && keptAt && (
          <LinkRow
            icon="rotate-ccw"
            title={swapLabel}
            detail={t('data.keptAt', { date: when(keptAt) })}
            onPress={() => swapBack(swapLabel, keptAt)}
          />
        )}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  counts: { columnGap: 32 },
});
