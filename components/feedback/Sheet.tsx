import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { Pressable, StyleSheet, type TextInputProps, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { InputContext } from '@/components/ui/Field';
import { RADIUS, SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { noteTyping, type OpenSheet } from '@/lib/feedback/sheets';
import { filled } from '../ui/looks';
import { Coverable } from './Coverable';
import { SHEET_FRAME, SheetInput } from './sheetPlatform';

function SheetContent({ content, dismiss }: OpenSheet) {
  if ('node' in content) return content.node;
  const { title, message, answers, equal } = content.question;
  return (
    <SheetBody title={title} message={message} onCancel={dismiss}>
      {answers.map(({ value, label, destructive }, index) => (
        <Button
          key={value}
          testID={index === 0 ? 'confirm' : undefined}
          kind={destructive ? 'destructive' : index === 0 && !equal ? 'main' : 'second'}
          label={label}
          onPress={() => content.answer(value)}
        />
      ))}
    </SheetBody>
  );
}

const SheetId = createContext(0);

function NotedInput({ onChangeText, ...props }: TextInputProps) {
  const id = useContext(SheetId);
  function change(text: string) {
    noteTyping(id);
    onChangeText?.(text);
  }
  return <SheetInput {...props} onChangeText={change} />;
}

const OPENING = { duration: 200 };

export function Sheet({ sheet, covered }: { sheet: OpenSheet; covered: boolean }) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { dismiss, holdsTyping } = sheet;

  return (
    <Coverable style={[StyleSheet.absoluteFill, SHEET_FRAME.style]} covered={covered}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={holdsTyping ? undefined : dismiss}
        style={[StyleSheet.absoluteFill, filled(colors.scrim)]}
      />
      <BottomSheet
        // The library's defaults would make the whole sheet one slider, with an English label.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        style={[styles.sheet, filled(colors.card)]}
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
            <View style={[styles.grip, filled(colors.line)]} />
            <SheetId value={sheet.id}>
              <InputContext value={NotedInput}>
                <SheetContent {...sheet} />
              </InputContext>
            </SheetId>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Coverable>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { paddingHorizontal: 20, width: '100%', maxWidth: SIZE.page, alignSelf: 'center' },
  grip: { width: 36, height: 4, borderRadius: 2, alignSelf: 'center', marginTop: 10, marginBottom: 14 },
});
