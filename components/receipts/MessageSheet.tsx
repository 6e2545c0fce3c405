import { useState } from 'react';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useLocale } from '@/hooks/useLocale';
import { useShortForm } from '@/hooks/useShortForm';
import { showSheet } from '@/lib/feedback/sheets';
import type { Receipt } from '@/lib/rules/entities';
import { readNote } from '@/lib/rules/inputs';
import { saveReceiptMessage } from '@/lib/services/receipts';

function MessageSheet({ receipt, close }: { receipt: Receipt; close: () => void }) {
  const { t } = useLocale();
  const [typed, setTyped] = useState(receipt.facts.message);
  const { errors, submit } = useShortForm({ message: () => readNote(typed) });
  return (
    <SheetBody title={t('receipts.addMessage')} message={t('receipts.messageHint')} onCancel={close}>
      <Field
        testID="receipt-message"
        multiline
        label={t('receipts.message')}
        value={typed}
        onChangeText={setTyped}
        error={errors.message}
      />
      <Button
        testID="confirm"
        label={t('common.save')}
        onPress={submit((app, { message }) => saveReceiptMessage(app, receipt.id, message).then(close))}
      />
    </SheetBody>
  );
}

export const askForMessage = (receipt: Receipt) =>
  showSheet((close) => <MessageSheet receipt={receipt} close={close} />, { holdsTyping: true });
