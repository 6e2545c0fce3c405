import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useLocale } from '@/hooks/useLocale';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { orRefusal, Refusal } from '@/lib/rules/refusal';
import { parsePastedCells } from '@/lib/services/sheets';
import type { OpenedFile } from '@/stores/offeredFile';

type Tables = OpenedFile['tables'];

function PasteSheet({ close }: { close: Close<Tables> }) {
  const { t, refusal } = useLocale();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<Refusal>();
  function read() {
    const tables = orRefusal(() => parsePastedCells(text));
    if (tables instanceof Refusal) setProblem(tables);
    else close(tables);
  }
  return (
    <SheetBody title={t('importing.paste')} message={t('importing.pasteHint')} onCancel={close}>
      <Field
        testID="import-cells"
        label={t('importing.pasted')}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        style={styles.cells}
        value={text}
        onChangeText={setText}
        error={problem && refusal(problem)}
      />
      <Button testID="confirm" label={t('common.continue')} onPress={read} />
    </SheetBody>
  );
}

export const askForCells = () =>
  showSheet<Tables>((close) => <PasteSheet close={close} />, { holdsTyping: true });

const styles = StyleSheet.create({
  cells: { height: 160 },
});
