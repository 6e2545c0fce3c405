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
  remove: (app: App, replacementId: string | null) => Promise<void>;
  close: Close<boolean>;
}

/** Deleting something in use: asks what takes its place. */
export function ReplaceSheet({ name, message, label, options, remove, close }: ReplaceSheetProps) {
  const { t } = useLocale();
  const [replacement, setReplacement] = useState<string | null>(null);
  const submit = async () => (await attempt((app) => remove(app, replacement))) && close(true);
  return (
    <SheetBody title={t('common.deleteNamed', { name })} message={message} onCancel={close}>
      <Select title={label} options={options} value={replacement} onChange={setReplacement} />
      <Button testID="confirm" kind="destructive" label={t('common.delete')} onPress={submit} />
    </SheetBody>
  );
}
