import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/constants/theme';
import { useNavigator } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { useFooterClearance } from '@/hooks/useFooterClearance';
import { IconButton } from './Button';
import { Column, layout, Row } from './Layout';
import { filled } from './looks';
import { Text } from './Text';

interface FrameProps {
  children?: ReactNode;
  header?: ReactNode;
  /** Stays in view above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The children are a list, which scrolls by itself. */
  holdsList?: boolean;
  /** The tab bar already clears the home bar. */
  aboveTabs?: boolean;
  /** How much of the bottom a toast must leave free, where there is no footer to measure. */
  clearance?: number;
}

export function Frame({ children, header, footer, holdsList, aboveTabs, clearance = 0 }: FrameProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const onFooterLayout = useFooterClearance(footer ? 'measure' : clearance, aboveTabs ? SIZE.tabBar : 0);
  const edges = {
    paddingTop: top,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    // Padding on both systems: edge-to-edge Android does not shrink for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, filled(useColors().page)]}>
      <View style={[layout.fill, styles.page, edges]}>
        {header}
        {holdsList || !children ? (
          <View style={layout.fill}>{children}</View>
        ) : (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && (
          <Column gap={4} style={styles.footer} onLayout={onFooterLayout}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen on the stack above the tabs. */
export function Screen({
  title,
  action,
  ...frame
}: Omit<FrameProps, 'header'> & { title: string; action?: ReactNode }) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const header = (
    <Row style={styles.bar}>
      <IconButton testID="back" icon="arrow-left" label={t('common.back')} onPress={navigator.goBack} />
      <Text variant="heading" role="heading" style={[layout.fill, layout.centerText]}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
  return <Frame header={header} {...frame} />;
}

/** A small caption over a display title, at the top of a tab. */
export function PageTitle({
  caption,
  title,
  action,
}: {
  caption: string;
  title: string;
  action?: ReactNode;
}) {
  return (
    <Row style={styles.pageTitle}>
      <View style={layout.fill}>
        <Text variant="caption">{caption}</Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      <Row gap={0}>{action}</Row>
    </Row>
  );
}
const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: SIZE.page, alignSelf: 'center' },
  content: { paddingHorizontal: SPACE.margin, paddingBottom: SPACE.atEnd, gap: SPACE.gap },
  footer: { paddingHorizontal: SPACE.margin, paddingTop: 8, paddingBottom: 12 },
  bar: { paddingHorizontal: SPACE.margin - 4, paddingVertical: 8 },
  action: { minWidth: SIZE.touch },
  pageTitle: { paddingTop: 18 },
});
