import { useState } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { usePeriod } from '@/hooks/usePeriod';
import { showSheet, type Close } from '@/lib/feedback/sheets';
import type { HistoryOptions } from '@/lib/services/documents';
import { PeriodChips, PeriodStepper } from '../reports/PeriodPicker';
import { SheetBody } from '../sheets/SheetBody';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/Rows';

interface HistoryChoice {
  format: 'pdf' | 'csv';
  options: HistoryOptions;
}

/** Notes are off each time, because the document may go to the client. */
function HistorySheet({ close }: { close: Close<HistoryChoice> }) {
  const { t } = useLocale();
  const [withNotes, setWithNotes] = useState(false);
  const [hasPeriod, setHasPeriod] = useState(false);
  const choice = usePeriod();
  const options = { withNotes, range: hasPeriod ? choice.period : undefined };
  return (
    <SheetBody title={t('clients.exportHistory')} onCancel={close}>
      <SwitchRow
        testID="history-period"
        label={t('statement.onlyPeriod')}
        value={hasPeriod}
        onChange={setHasPeriod}
      />
      {hasPeriod && <PeriodChips {...choice} />}
      {hasPeriod && <PeriodStepper {...choice} />}
      <SwitchRow
        testID="history-notes"
        label={t('documents.withNotes')}
        value={withNotes}
        onChange={setWithNotes}
      />
      <Button
        testID="confirm"
        label={t('documents.asPdf')}
        onPress={() => close({ format: 'pdf', options })}
      />
      <Button kind="second" label={t('documents.asCsv')} onPress={() => close({ format: 'csv', options })} />
    </SheetBody>
  );
}

export const askForHistory = () => showSheet<HistoryChoice>((close) => <HistorySheet close={close} />);
