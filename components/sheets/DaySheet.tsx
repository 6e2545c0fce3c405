import { useReviewedForm } from '@/hooks/useReviewedForm';
import { reviewed } from '@/lib/rules/review';
import { SheetBody } from './SheetBody';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { useLocale, useToday } from '@/hooks/useLocale';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import type { Day } from '@/lib/rules/days';
import { parseDay, parsePaidDay } from '@/lib/rules/inputs';
import type { App } from '@/lib/services/app';

interface DayRequest {
  title: string;
  message?: string;
  label: string;
  initial: Day;
  /** A day paid, which cannot be in the future. */
  paid?: boolean;
  /** The button's label, where another step follows. */
  action?: string;
  /** The sheet stays open if this gives null. */
  save: (app: App, day: Day) => Promise<unknown>;
}

function DaySheet({
  title,
  message,
  label,
  initial,
  paid,
  action,
  save,
  close,
}: DayRequest & { close: Close<boolean> }) {
  const { t } = useLocale();
  const today = useToday();
  const form = useReviewedForm({ day: initial }, (typed) =>
    reviewed(typed, { day: (day) => (paid ? parsePaidDay : parseDay)(day, today) }),
  );
  const submit = form.submit(async (app, { day }) => (await save(app, day)) !== null && close(true));
  return (
    <SheetBody title={title} message={message} onCancel={close}>
      <DateField label={label} {...form.bind('day')} max={paid ? today : undefined} />
      <Button
        testID={action ? 'day-continue' : 'confirm'}
        label={action ?? t('common.save')}
        onPress={submit}
      />
    </SheetBody>
  );
}

export const askForDay = (request: DayRequest) =>
  showSheet<boolean>((close) => <DaySheet {...request} close={close} />);
