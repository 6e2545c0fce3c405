import { useCallback, useEffect, useMemo } from 'react';
import { DocumentFrame } from '@/components/documents/DocumentFrame';
import { askForText } from '@/components/sheets/TextSheet';
import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { confirm } from '@/lib/feedback/sheets';
import { keepRefusal, Refusal } from '@/lib/rules/refusal';
import type { App } from '@/lib/services/app';
import {
  makeReceipt,
  readReceipt,
  reissueReceipt,
  saveReceiptMessage,
  shareReceipt,
  type PrintedReceipt,
} from '@/lib/services/receipts';
import { attempt } from '@/stores/attempt';

/** It follows the records: it is printed again when what it says changes, and closes when its payment goes. */
export function ReceiptScreen({ route: { params }, navigation }: ScreenProps<'Receipt'>) {
  const { t } = useLocale();
  const current = useRead(useCallback((app) => readReceipt(app, params).catch(keepRefusal), [params]));
  const isGone = current instanceof Refusal && current.code === 'gone';
  // Any other refusal is met again by printing, which says why.
  const says = current instanceof Refusal ? !isGone && current.code : current?.html;
  const make = useMemo(() => (says ? (app: App) => makeReceipt(app, params) : null), [says, params]);
  useEffect(() => {
    if (isGone && navigation.isFocused()) navigation.goBack();
  }, [isGone, navigation]);

  function other({ receipt }: PrintedReceipt) {
    if (receipt.voidedAt) return null;
    if (current instanceof Refusal || !current?.receipt.sharedAt)
      return (
        <Button
          kind="second"
          icon="message-square"
          label={t('receipts.message')}
          onPress={() =>
            askForText({
              title: t('receipts.addMessage'),
              message: t('receipts.messageHint'),
              label: t('receipts.message'),
              initial: receipt.facts.message,
              testID: 'receipt-message',
              save: (app, message) => saveReceiptMessage(app, receipt.id, message),
            })
          }
        />
      );
    const label = t('receipts.reissue');
    const question = { title: label, message: t('receipts.reissueHint', { number: receipt.number }), label };
    const reissue = async () =>
      (await confirm(question)) && attempt((app) => reissueReceipt(app, receipt.id));
    return <Button kind="second" icon="refresh-cw" label={label} onPress={reissue} />;
  }

  return <DocumentFrame title={t('documents.receipt')} make={make} share={shareReceipt} other={other} />;
}
