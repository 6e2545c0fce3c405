import { IconButton } from '@/components/ui/Button';
import { useLocale } from '@/hooks/useLocale';
import type { Selection } from './useSelection';

/** Starts or ends selecting, in a list's title bar. */
export function SelectButton({
  selection,
  selectable,
  label,
}: {
  selection: Selection;
  selectable: boolean;
  label?: string;
}) {
  const { t } = useLocale();
  if (selection.chosen)
    return <IconButton icon="x" label={t('lists.stopSelecting')} onPress={selection.stop} />;
  return (
    selectable && (
      <IconButton icon="check-square" label={label ?? t('lists.select')} onPress={selection.start} />
    )
  );
}
