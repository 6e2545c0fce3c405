import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Column, layout } from './Layout';

interface ListProps<Item> extends FlashListProps<Item> {
  header?: ReactNode;
}

const idOf = (item: { id: string }) => item.id;
// Filtering would otherwise hold on to a row and scroll the header away.
const FOLLOW_NO_ROW = { disabled: true };

// Each batch of first rows costs a pass of layout, and the default batch is two.
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 8 };

export function List<Item extends { id: string }>({ header, ...props }: ListProps<Item>) {
  return (
    <FlashList
      keyExtractor={idOf}
      ListHeaderComponent={<Column style={layout.spaced}>{header}</Column>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={FOLLOW_NO_ROW}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      // The phone's default. A browser's is twice that, which makes every list slower to open.
      drawDistance={250}
      overrideProps={A_SCREEN_AT_ONCE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of a toast or a floating button.
  content: { paddingHorizontal: SPACE.margin, paddingBottom: 88 },
});
