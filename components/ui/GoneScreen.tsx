import { useLocale } from '@/hooks/useLocale';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Stands in while a record loads (`undefined`), and says so when it has been deleted (`null`). */
export function GoneScreen({ title, record }: { title: string; record: null | undefined }) {
  const { t } = useLocale();
  return (
    <Screen title={title}>
      {record === null && <EmptyState icon="help-circle" title={t('refusals.gone')} />}
    </Screen>
  );
}
