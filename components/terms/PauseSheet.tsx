import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Columns } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { calendar } from '@/lib/rules/days';
import { parseDay, parseLastDay } from '@/lib/rules/inputs';
import { reviewed } from '@/lib/rules/review';
import { pauseEdit, type Services } from '@/lib/services/edits';
import type { EditPreview } from '@/lib/services/revising';
import { saveWithUndo } from './ChangesSheet';

function PauseSheet({ services, close }: { services: Services; close: Close<boolean> }) {
  const { t } = useLocale();
  const today = useToday();
  const form = useReviewedForm({ from: calendar(today).next, through: '' }, (typed) =>
    reviewed(typed, {
      from: (day) => parseDay(day, today),
      through: (day) => (day === '' ? null : parseLastDay(day, typed.from, today)),
    }),
  );
  const intro = ({ clients }: EditPreview) => (
    <Text tone="muted">{t('pauses.ofClients', { count: clients.size })}</Text>
  );

  return (
    <SheetBody title={t('pauses.pause')} message={t('pauses.hint')} onCancel={close}>
      <Columns>
        <DateField testID="pause-from" label={t('pauses.firstDay')} {...form.bind('from')} />
        <DateField testID="pause-through" label={t('pauses.lastDay')} {...form.bind('through')} />
      </Columns>
      {form.typed.through !== '' && (
        <Button
          compact
          kind="second"
          icon="x"
          label={t('pauses.noLastDay')}
          onPress={() => form.set({ through: '' })}
        />
      )}
      <Button
        testID="pause-continue"
        label={t('common.continue')}
        onPress={form.submit(async (app, days) => {
          const edit = pauseEdit(services, { ...days, ends: false });
          if (await saveWithUndo(app, edit, t('pauses.saved'), 'clientIds' in services ? { intro } : {}))
            close(true);
        })}
      />
    </SheetBody>
  );
}

export const askToPause = (services: Services) =>
  showSheet<boolean>((close) => <PauseSheet services={services} close={close} />);
