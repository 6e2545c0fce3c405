import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAddClient, useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';

export function FirstClientPrompt() {
  const { t } = useLocale();
  const navigator = useNavigator();
  return (
    <EmptyState icon="user-plus" title={t('clients.first')} hint={t('clients.firstHint')}>
      <Button icon="plus" label={t('clients.add')} onPress={useAddClient()} />
      <Button
        testID="first-import"
        kind="second"
        icon="grid"
        label={t('importing.fromSheetLong')}
        onPress={() => navigator.navigate('Import')}
      />
    </EmptyState>
  );
}
