import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { useRoom } from '@/hooks/useRoom';
import { type NoticeAction, type NoticeProps, useFooterHeight } from '@/lib/feedback/notices';
import { useOpenSheets } from '@/lib/feedback/sheets';
import { shieldTap } from '@/lib/feedback/tapShield';

function Notice({ type, text1 = '', props: { onUndo, action }, hide }: ToastConfigParams<NoticeProps>) {
  const { t } = useLocale();
  const colors = useColors();
  const { cramped } = useRoom();
  const failed = type === 'error';
  useEffect(() => AccessibilityInfo.announceForAccessibility(text1), [text1, onUndo]);
  const edge = {
    borderLeftColor: failed ? colors.destroy : colors.go,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  };
  const button = ({ label, onPress }: NoticeAction, testID: string) => (
    <Touchable
      testID={testID}
      style={[layout.center, styles.button]}
      onPress={(event) => {
        shieldTap(event);
        hide();
        onPress();
      }}
    >
      <Text variant="strong" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View
      testID="toast"
      role="alert"
      style={[useCardStyle(), layout.row, styles.notice, cramped && styles.stacked, edge]}
    >
      {onUndo ? (
        button({ label: t('common.undo'), onPress: onUndo }, 'toast-undo')
      ) : (
        <Icon name={failed ? 'alert-circle' : 'check-circle'} tone={failed ? 'overdue' : 'collected'} />
      )}
      <Text
        variant={onUndo ? 'small' : 'body'}
        tone="ink"
        style={[layout.fill, styles.text, cramped && action && styles.ownLine]}
      >
        {text1}
      </Text>
      {action && button(action, 'toast-action')}
    </View>
  );
}

export function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  const footer = useFooterHeight();
  const overSheet = useOpenSheets(({ sheets }) => sheets.length > 0);
  const [height, setHeight] = useState(0);
  // A sheet has its buttons at the bottom. The area moves, because the library fixes a toast's side when it shows it.
  const reach = overSheet ? { height: top + height + 2 * SPACE.gap } : { bottom: bottom + footer };
  // The library keeps a hidden toast mounted, where a screen reader could still reach its Undo.
  const render = (params: ToastConfigParams<NoticeProps>) =>
    params.isVisible && (
      <View style={styles.clearOfTicks} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        <Notice {...params} />
      </View>
    );
  return (
    <View style={[styles.area, reach]}>
      <Toast
        config={{ success: render, error: render }}
        position="bottom"
        bottomOffset={SPACE.gap}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  // No part of a toast stands over the column of ticks, so the next tap there is always a collection.
  clearOfTicks: {
    width: '100%',
    maxWidth: SIZE.page,
    paddingLeft: SPACE.margin,
    paddingRight: SPACE.margin + SIZE.touch + 2 * SPACE.gap,
    pointerEvents: 'box-none',
  },
  notice: { minHeight: 52, columnGap: 8, paddingHorizontal: 12, borderLeftWidth: 4 },
  stacked: { flexWrap: 'wrap' },
  text: { paddingVertical: 8 },
  ownLine: { minWidth: '55%' },
  button: { maxWidth: 120 },
});
