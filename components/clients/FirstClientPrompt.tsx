import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAddClient } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';

export function FirstClientPrompt() {
  const { t } = useLocale();
  return (
    <EmptyState icon="user-plus" title={t('clients.first')} hint={t('clients.firstHint')}>
      <Button icon="plus" label={t('clients.add')} onPress={useAddClient()} />
    </EmptyState>
  );
}
