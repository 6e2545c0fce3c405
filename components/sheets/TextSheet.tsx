import { useLocale } from '@/hooks/useLocale';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { showSheet } from '@/lib/feedback/sheets';
import { parseNote } from '@/lib/rules/inputs';
import { reviewed } from '@/lib/rules/review';
import type { App } from '@/lib/services/app';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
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
  const form = useReviewedForm({ text: initial }, (typed) => reviewed(typed, { text: parseNote }));
  return (
    <SheetBody title={title} message={message} onCancel={close}>
      <FormField form={form} name="text" {...field} multiline />
      <Button
        testID="confirm"
        label={useLocale().t('common.save')}
        onPress={form.submit((app, { text }) => save(app, text).then(close))}
      />
    </SheetBody>
  );
}

export const askForText = (request: TextRequest) =>
  showSheet((close) => <TextSheet {...request} close={close} />, { holdsTyping: true });
