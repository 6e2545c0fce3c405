import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Chips';
import { useLocale } from '@/hooks/useLocale';
import type { Close } from '@/lib/feedback/sheets';
import type { App } from '@/lib/services/app';
import { attempt } from '@/stores/attempt';
import { Select } from './Picker';
import { SheetBody } from './SheetBody';

interface ReplaceSheetProps {
  name: string;
  message: string;
  label: string;
  options: Option<string | null>[];
  /** Without it nothing is chosen, and the user must choose. */
  initial?: string | null;
  title?: string;
  action?: string;
  /** The sheet stays open if this gives null. */
  remove: (app: App, replacementId: string | null) => Promise<unknown>;
  close: Close<boolean>;
}

/** Deleting something in use: asks what takes its place. */
export function ReplaceSheet({
  name,
  message,
  label,
  options,
  initial,
  title,
  action,
  remove,
  close,
}: ReplaceSheetProps) {
  const { t } = useLocale();
  const [replacement, setReplacement] = useState(initial);
  const submit = () =>
    attempt(
      async (app) => replacement !== undefined && (await remove(app, replacement)) !== null && close(true),
    );
  return (
    <SheetBody title={title ?? t('common.deleteNamed', { name })} message={message} onCancel={close}>
      <Select<string | null | undefined>
        testID="replacement"
        title={label}
        options={options}
        value={replacement}
        onChange={setReplacement}
      />
      <Button
        testID="confirm"
        kind="destructive"
        label={action ?? t('common.delete')}
        disabled={replacement === undefined}
        onPress={submit}
      />
    </SheetBody>
  );
}
