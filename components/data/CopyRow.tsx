import { Badge } from '@/components/ui/Badge';
import { LinkRow } from '@/components/ui/Rows';
import { useLocale, useToday } from '@/hooks/useLocale';
import { copyText, whenText } from '@/lib/i18n/dataText';
import { capitalised } from '@/lib/i18n/phrases';
import type { Copy } from '@/lib/services/copies';

const ICONS = {
  daily: 'clock',
  lastGood: 'clock',
  restore: 'rotate-ccw',
  restoreAgain: 'rotate-ccw',
  delete: 'trash-2',
  bulk: 'layers',
  import: 'grid',
  clock: 'calendar',
  update: 'arrow-up-circle',
  oldFile: 'database',
} as const;

export function CopyRow({ copy, onPress }: { copy: Copy; onPress: () => unknown }) {
  const locale = useLocale();
  return (
    <LinkRow
      testID="copy-row"
      icon={ICONS[copy.reason]}
      title={capitalised(whenText(locale, copy.at, useToday()))}
      detail={copyText(locale, copy)}
      badge={copy.state === 'flawed' && <Badge tone="overdue" label={locale.t('copies.flawed')} />}
      onPress={onPress}
    />
  );
}
