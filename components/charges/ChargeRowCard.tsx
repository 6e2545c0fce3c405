import { memo, useCallback, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Amount } from '@/components/ui/Amount';
import { useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRoom } from '@/hooks/useRoom';
import type { ChargeRow } from '@/lib/db/queries/chargeRows';
import { isOpen } from '@/lib/rules/charges';
import type { RowContext } from '../payments/PaymentCard';
import { edged } from '../ui/looks';
import { rowText } from './rowText';
import { SwipeToCollect } from './SwipeToCollect';

interface ChargeRowCardProps {
  row: ChargeRow;
  context: RowContext;
  /** Undefined unless the list is selecting. */
  selected: boolean | undefined;
  leaving: boolean;
  onPress: (row: ChargeRow) => void;
  onCollect: (row: ChargeRow, tap?: GestureResponderEvent) => void;
}

// A swipe made with a mouse ends in a click on the row.
const CLICK_AFTER_DRAG_MS = 150;

function Card({ row, context, selected, leaving, onPress, onCollect }: ChargeRowCardProps) {
  const locale = useLocale();
  const colors = useColors();
  const { cramped } = useRoom();
  const { title, detail, standing, reminded } = rowText(row, locale, useToday(), context);
  const selecting = selected !== undefined;
  const collectable = isOpen(row) && !selecting;
  const collectLabel = locale.t('charges.collectFrom', {
    amount: locale.money(row.total),
    name: row.clientName,
  });

  const dragging = useRef(false);
  const onDrag = useCallback((started: boolean) => {
    if (started) dragging.current = true;
    else setTimeout(() => (dragging.current = false), CLICK_AFTER_DRAG_MS);
  }, []);
  const onSwipe = useCallback(() => onCollect(row), [onCollect, row]);

  return (
    <SwipeToCollect
      chargeId={row.id}
      enabled={collectable}
      leaving={leaving}
      onDrag={onDrag}
      onSwipe={onSwipe}
      style={[useCardStyle(), layout.row, selected && edged(colors.ink)]}
    >
      <Touchable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        accessibilityActions={collectable ? [{ name: 'collect', label: collectLabel }] : undefined}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'collect' && onSwipe()}
        onPress={() => !dragging.current && onPress(row)}
        style={[layout.fill, layout.row, styles.main, collectable && styles.beforeButton]}
      >
        <View style={layout.fill}>
          <Text>{title}</Text>
          {detail !== '' && (
            <Text variant="small" numberOfLines={context === 'ofClient' ? 3 : cramped ? undefined : 2}>
              {detail}
            </Text>
          )}
          {standing.text !== '' && (
            <Text variant="tag" tone={standing.tone}>
              {standing.text}
            </Text>
          )}
          {reminded !== '' && <Text variant="tag">{reminded}</Text>}
          {cramped && <Amount value={row.total} size={22} share={0.75} />}
        </View>
        {!cramped && (
          <Amount
            value={row.total}
            size={22}
            share={0.38}
            tone={row.status === 'cancelled' ? 'muted' : 'ink'}
          />
        )}
        {selecting && (
          <Icon name={selected ? 'check-square' : 'square'} size={24} tone={selected ? 'ink' : 'muted'} />
        )}
      </Touchable>
      {collectable && (
        <Touchable
          // The list recycles rows. A press that began on one charge must not end on another.
          key={row.id}
          testID="charge-collect"
          aria-label={collectLabel}
          onPress={(tap) => !dragging.current && onCollect(row, tap)}
          style={[layout.center, styles.collect, edged(colors.collected)]}
        >
          <Icon name="check" size={20} tone="collected" />
        </Touchable>
      )}
    </SwipeToCollect>
  );
}

/** Each read makes new row objects, so they are compared by value: one collection redraws only what changed. */
export const ChargeRowCard = memo(
  Card,
  ({ row: a, ...before }, { row: b, ...after }) => shallow(a, b) && shallow(before, after),
);

const styles = StyleSheet.create({
  main: { minHeight: 64, gap: 8, paddingVertical: 10, paddingHorizontal: 14 },
  beforeButton: { paddingRight: SPACE.gap },
  collect: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: SIZE.touch / 2,
    borderWidth: 1,
    marginRight: SPACE.gap,
  },
});
