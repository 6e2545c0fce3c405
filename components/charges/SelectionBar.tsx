import { runCollect } from '@/components/payments/announcing';
import { askForDay } from '@/components/sheets/DaySheet';
import { Button } from '@/components/ui/Button';
import { Column, Columns } from '@/components/ui/Layout';
import { runSkip, runWriteOff } from '@/flows/callingOff';
import { offerUndo } from '@/flows/undoing';
import { useLocale, useToday } from '@/hooks/useLocale';
import { moveCharges } from '@/lib/services/adjusting';
import { collect, type PaidAs } from '@/lib/services/collecting';

export function SelectionBar({
  chosen,
  paidAs,
  onDone,
}: {
  chosen: ReadonlyMap<string, number>;
  paidAs: PaidAs | undefined;
  onDone: () => void;
}) {
  const { t, money, date } = useLocale();
  const today = useToday();
  const ids = [...chosen.keys()];
  const total = [...chosen.values()].reduce((sum, amount) => sum + amount, 0);
  const finish = (action: () => Promise<boolean | undefined>) => async () => (await action()) && onDone();
  const disabled = ids.length === 0;

  const move = () =>
    askForDay({
      title: t('lists.moveTitle', { count: ids.length }),
      label: t('columns.dueDate'),
      initial: today,
      async save(app, day) {
        const done = await moveCharges(app, ids, day);
        offerUndo(done, t('charges.moved', { count: done.count, date: date(day) }));
      },
    });

  return (
    <Column gap={6}>
      <Columns>
        <Button
          compact
          kind="second"

          label={t('lists.skip')}
          disabled={disabled}
          onPress={finish(() => runSkip(ids))}
        />
        <Button
          compact
          kind="second"

          label={t('lists.move')}
          disabled={disabled}
          onPress={finish(move)}
        />
        <Button
          compact
          kind="second"
          label={t('charges.writeOff')}
          disabled={disabled}
          onPress={finish(() => runWriteOff(ids))}
        />
      </Columns>
      <Button
        testID="collect-selected"
        icon="check"
        label={
          disabled
            ? t('lists.chooseCharges')
            : t('lists.collectSelected', { count: ids.length, amount: money(total) })
        }
        disabled={disabled}
        onPress={finish(() => runCollect((app) => collect(app, ids, paidAs)))}
      />
    </Column>
  );
}
