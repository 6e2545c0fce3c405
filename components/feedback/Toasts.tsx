import { useEffect } from 'react';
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
import { type NoticeProps, useFooterHeight } from '@/lib/feedback/notices';
import { useOpenSheets } from '@/lib/feedback/sheets';
import { shieldTap } from '@/lib/feedback/tapShield';

function Notice({ type, text1 = '', props: { onUndo }, hide }: ToastConfigParams<NoticeProps>) {
  const { t } = useLocale();
  const colors = useColors();
  const failed = type === 'error';
  useEffect(() => AccessibilityInfo.announceForAccessibility(text1), [text1, onUndo]);
  const edge = {
    borderLeftColor: failed ? colors.destroy : colors.go,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  };
  return (
    <View style={styles.frame}>
      <View testID="toast" role="alert" style={[useCardStyle(), layout.row, styles.notice, edge]}>
        <Icon name={failed ? 'alert-circle' : 'check-circle'} tone={failed ? 'overdue' : 'collected'} />
        <Text style={[layout.fill, styles.text]}>{text1}</Text>
        {onUndo && (
          <Touchable
            style={layout.center}
            onPress={(event) => {
              shieldTap(event);
              hide();
              onUndo();
            }}
          >
            <Text variant="strong">{t('common.undo')}</Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still reach its Undo.
const render = (params: ToastConfigParams<NoticeProps>) => (params.isVisible ? <Notice {...params} /> : null);
const KINDS = { success: render, error: render };

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  const footer = useFooterHeight();
  const overSheet = useOpenSheets(({ sheets }) => sheets.length > 0);
  return (
    <View style={[styles.area, { bottom: bottom + (overSheet ? 0 : Math.max(footer, SIZE.tabBar)) }]}>
      <Toast config={KINDS} position="bottom" bottomOffset={6} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  frame: { width: '100%', maxWidth: SIZE.page, paddingHorizontal: SPACE.margin, paddingBottom: 4 },
  notice: { minHeight: 52, gap: SPACE.gap, paddingHorizontal: 14, borderLeftWidth: 4 },
  text: { paddingVertical: 10 },
});
