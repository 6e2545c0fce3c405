import { chooseBackup, restoreInto } from '@/components/data/restoreFromFile';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { openFreshStorage, shareDatabaseFile } from '@/lib/device/storage';
import { reportFailure } from '@/stores/attempt';
import { launch } from '@/stores/lifecycle';
import { currentApp, type Trouble, useSession } from '@/stores/session';

async function startFromBackup() {
  const book = await chooseBackup(null);
  if (!book) return;
  await launch(openFreshStorage);
  if (!useSession.getState().trouble) await restoreInto(currentApp(), book);
}

/** Shown in place of the app when its database cannot be used. Nothing here writes to that file. */
export function TroubleScreen({ trouble }: { trouble: Trouble }) {
  const { t } = useLocale();
  const actions = (
    <Column>
      <Button label={t('common.retry')} onPress={() => launch()} />
      <Button
        kind="second"
        icon="share"
        label={t('trouble.share')}
        onPress={() => shareDatabaseFile().catch((error) => reportFailure(error, 'file'))}
      />
      {trouble !== 'cannotOpen' && (
        <Button
          testID="data-restore"
          kind="second"
          icon="download"
          label={t('data.restore')}
          onPress={() => startFromBackup().catch((error) => reportFailure(error, 'save'))}
        />
      )}
    </Column>
  );
  return (
    <Frame footer={trouble !== 'otherTab' && actions}>
      <PageTitle caption={t('data.title')} title={t(`trouble.${trouble}`)} />
      <Text>{t(`trouble.${trouble}Hint`)}</Text>
    </Frame>
  );
}
