import { askToPause } from '@/components/terms/PauseSheet';
import { askToRaisePrices } from '@/components/terms/PriceRiseSheet';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Layout';
import { useLocale } from '@/hooks/useLocale';
import type { Services } from '@/lib/services/edits';

/** What can be done to many clients at once. */
export function ClientsBar({
  services,
  onDone,
}: {
  services: Extract<Services, { clientIds: unknown }>;
  onDone: () => void;
}) {
  const { t } = useLocale();
  const disabled = services.clientIds.length === 0;
  const finish = (ask: typeof askToPause) => async () => (await ask(services)) && onDone();
  return (
    <Columns>
      <Button
        testID="bulk-pause"
        compact
        kind="second"
        icon="pause"
        label={t('pauses.pause')}
        disabled={disabled}
        onPress={finish(askToPause)}
      />
      <Button
        testID="bulk-raise"
        compact
        icon="trending-up"
        label={t('rises.title')}
        disabled={disabled}
        onPress={finish(askToRaisePrices)}
      />
    </Columns>
  );
}
