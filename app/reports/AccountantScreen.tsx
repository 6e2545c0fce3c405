import { useCallback } from 'react';
import { DocumentFrame } from '@/components/documents/DocumentFrame';
import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { makeAccountantCsv, makeSummaryPdf } from '@/lib/services/accountant';
import type { App } from '@/lib/services/app';
import { attempt } from '@/stores/attempt';

/** A share sheet takes one file, so the summary and the payments have a button each. */
export function AccountantScreen({ route }: ScreenProps<'Accountant'>) {
  const { period } = route.params;
  const { t } = useLocale();
  const make = useCallback((app: App) => makeSummaryPdf(app, period), [period]);
  const shareCsv = () =>
    attempt(async (app) => app.files.share(await makeAccountantCsv(app, period)), 'file');
  return (
    <DocumentFrame
      title={t('accountant.send')}
      make={make}
      share={(app, document) => app.printer.share(document)}
      shareLabel={t('accountant.pdf')}
      other={() => (
        <Button
          testID="accountant-csv"
          kind="second"
          icon="grid"
          label={t('accountant.csv')}
          onPress={shareCsv}
        />
      )}
    />
  );
}
