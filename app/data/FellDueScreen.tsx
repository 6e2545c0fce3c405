import { ChargeGroups } from '@/components/charges/ChargeGroups';
import { SelectButton } from '@/components/charges/SelectButton';
import { SelectionBar } from '@/components/charges/SelectionBar';
import { shownGroups } from '@/components/charges/shownGroups';
import { useSelection } from '@/components/charges/useSelection';
import { PaidAsBanner, PaidAsButton, usePaidAs } from '@/components/payments/PaidAs';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { readFellDue } from '@/lib/services/reads/fellDue';
import { dismissFellDue } from '@/lib/services/restoring';
import { attempt } from '@/stores/attempt';

/** The charges that a restored copy cannot know were paid. */
export function FellDueScreen({ navigation }: ScreenProps<'FellDue'>) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { data, loadMore } = usePagedRead(readFellDue);
  const selection = useSelection(null);
  const paidAs = usePaidAs();
  const title = t('fellDue.title');
  if (!data) return <Screen title={title} />;

  const finish = async () => (await attempt(dismissFellDue)) && navigation.goBack();
  const header = (
    <>
      <Block testID="list-summary">
        <Text variant="caption">{t('counts.charges', { count: data.count })}</Text>
        <Amount testID="list-total" value={data.total} size={48} />
        <Text variant="small">{t('fellDue.hint')}</Text>
      </Block>
      {data.count > 0 && <PaidAsButton {...paidAs} />}
    </>
  );
  return (
    <Screen
      holdsList
      title={title}
      action={<SelectButton selection={selection} selectable={data.count > 0} />}
      footer={
        <>
          <PaidAsBanner {...paidAs} />
          {selection.chosen ? (
            <SelectionBar chosen={selection.chosen} paidAs={paidAs.value} onDone={selection.stop} />
          ) : (
            <Button testID="fell-due-done" label={t('common.done')} onPress={finish} />
          )}
        </>
      }
    >
      <ChargeGroups
        header={header}
        groups={shownGroups(data.groups, { locale, today, selection })}
        empty={<EmptyState icon="check-circle" title={t('fellDue.empty')} />}
        loadMore={loadMore}
        selection={selection}
        paidAs={paidAs.value}
      />
    </Screen>
  );
}
