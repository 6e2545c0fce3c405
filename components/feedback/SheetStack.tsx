import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { BackHandler, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { InputContext } from '@/components/ui/Field';
import { RADIUS, SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { type OpenSheet, useOpenSheets } from '@/lib/feedback/sheets';
import { SHEET_FRAME, SheetInput } from './sheetPlatform';

function SheetContent({ content, dismiss }: OpenSheet) {
  if ('node' in content) return content.node;
  const { title, message, answers } = content.question;
  return (
    <SheetBody title={title} message={message} onCancel={dismiss}>
      {answers.map(({ value, label, destructive }, index) => (
        <Button
          key={value}
          testID={index === 0 ? 'confirm' : undefined}
          kind={destructive ? 'destructive' : index === 0 ? 'main' : 'second'}
          label={label}
          onPress={() => content.answer(value)}
        />
      ))}
    </SheetBody>
  );
}

const OPENING = { duration: 200 };

function Sheet({ sheet, covered }: { sheet: OpenSheet; covered: boolean }) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { dismiss, holdsTyping } = sheet;

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [dismiss]);

  return (
    <View style={[StyleSheet.absoluteFill, SHEET_FRAME.style]} aria-hidden={covered}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={holdsTyping ? undefined : dismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <BottomSheet
        // The library's defaults would make the whole sheet one slider, with an English label.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        style={[styles.sheet, { backgroundColor: colors.card }]}
        detached={SHEET_FRAME.detached}
        topInset={top}
        maxDynamicContentSize={height - top - 24}
        animationConfigs={OPENING}
        enablePanDownToClose={!holdsTyping}
        enableOverDrag={false}
        keyboardBlurBehavior="restore"
        onClose={dismiss}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: bottom + 12 }]}>
            <View style={[styles.grip, { backgroundColor: colors.line }]} />
            <InputContext value={SheetInput}>
              <SheetContent {...sheet} />
            </InputContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

export function SheetStack() {
  const { sheets } = useOpenSheets();
  return sheets.map((sheet, index) => (
    <Sheet key={sheet.id} sheet={sheet} covered={index < sheets.length - 1} />
  ));
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { paddingHorizontal: 20, width: '100%', maxWidth: SIZE.page, alignSelf: 'center' },
  grip: { width: 36, height: 4, borderRadius: 2, alignSelf: 'center', marginTop: 10, marginBottom: 14 },
});
