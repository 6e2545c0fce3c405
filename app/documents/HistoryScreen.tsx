import { useCallback } from 'react';
import { DocumentFrame } from '@/components/documents/DocumentFrame';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import type { App } from '@/lib/services/app';
import { makeHistoryPdf } from '@/lib/services/documents';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { clientId, options } = route.params;
  const make = useCallback((app: App) => makeHistoryPdf(app, clientId, options), [clientId, options]);
  return (
    <DocumentFrame
      title={useLocale().t('documents.history')}
      make={make}
      share={(app, document) => app.printer.share(document)}
    />
  );
}
