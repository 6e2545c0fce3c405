import { useState } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { useShortForm } from '@/hooks/useShortForm';
import { showSheet } from '@/lib/feedback/sheets';
import { parseNote } from '@/lib/rules/inputs';
import type { App } from '@/lib/services/app';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { SheetBody } from './SheetBody';

interface TextRequest {
  title: string;
  message: string;
  label: string;
  initial: string;
  placeholder?: string;
  testID: string;
  save: (app: App, text: string) => Promise<void>;
}

function TextSheet({ title, message, initial, save, close, ...field }: TextRequest & { close: () => void }) {
  const [typed, setTyped] = useState(initial);
  const { errors, submit } = useShortForm({ text: () => parseNote(typed) });
  return (
    <SheetBody title={title} message={message} onCancel={close}>
      <Field {...field} multiline value={typed} onChangeText={setTyped} error={errors.text} />
      <Button
        testID="confirm"
        label={useLocale().t('common.save')}
        onPress={submit((app, { text }) => save(app, text).then(close))}
      />
    </SheetBody>
  );
}

export const askForText = (request: TextRequest) =>
  showSheet((close) => <TextSheet {...request} close={close} />, { holdsTyping: true });
