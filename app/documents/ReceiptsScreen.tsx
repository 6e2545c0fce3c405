import { StyleSheet } from 'react-native';
import { ReceiptRow } from '@/components/receipts/ReceiptRow';
import { useCardStyle } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { listReceipts } from '@/lib/services/receipts';

/** Every number that was issued, the void ones too. */
export function ReceiptsScreen() {
  const { t } = useLocale();
  const { data, loadMore } = usePagedRead(listReceipts);
  const style = [useCardStyle(), layout.spaced, styles.card];
  return (
    <Screen holdsList title={t('receipts.title')}>
      {data && (
        <List
          data={data}
          renderItem={({ item }) => <ReceiptRow receipt={item} style={style} />}
          empty={<EmptyState icon="file-text" title={t('receipts.none')} hint={t('receipts.noneHint')} />}
          onEndReached={() => loadMore(data.length)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14 },
});
