import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Fragment, useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Column, layout } from './Layout';

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  data: readonly Item[];
  renderItem: (row: { item: Item }) => ReactElement;
  header?: ReactNode;
  empty?: ReactNode;
  /** About how many rows are in view under the header when the screen opens. */
  rowsInView?: number;
}

const idOf = (item: { id: string }) => item.id;
// Filtering would otherwise hold on to a row and scroll the header away.
const FOLLOW_NO_ROW = { disabled: true };

/** Each id keeps its slot, and a new one takes a slot that has come free, so that its views are used again. */
function useSlots(ids: string[]): string[] {
  const [slots, setSlots] = useState(ids);
  const unplaced = ids.filter((id) => !slots.includes(id));
  if (unplaced.length === 0) return slots;
  const next = slots.map((id) => (ids.includes(id) ? id : (unplaced.shift() ?? id))).concat(unplaced);
  setSlots(next);
  return next;
}

/**
 * The first rows are drawn with the header, and the others a moment later. FlashList alone would draw and measure
 * them in four or five passes before it showed any.
 */
export function List<Item extends { id: string }>({
  data,
  header,
  empty,
  rowsInView = 7,
  ...props
}: ListProps<Item>) {
  const first = data.slice(0, rowsInView);
  const slots = useSlots(first.map(idOf));
  const isOpen = useDeferredValue(true, false);
  const [wasScrolled, setScrolled] = useState(false);
  const others = useMemo(() => (isOpen ? data.slice(rowsInView) : []), [isOpen, data, rowsInView]);
  return (
    <FlashList
      data={others}
      keyExtractor={idOf}
      ListHeaderComponent={
        <>
          <Column style={layout.spaced}>{header}</Column>
          {data.length === 0 && empty}
          {first.map((item) => (
            <Fragment key={slots.indexOf(item.id)}>{props.renderItem({ item })}</Fragment>
          ))}
        </>
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={FOLLOW_NO_ROW}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      // At the top FlashList already draws a screenful past the header. Later, the phone's default is enough.
      drawDistance={wasScrolled ? 250 : 0}
      onScroll={() => setScrolled(true)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.margin, paddingBottom: SPACE.atEnd },
});
