import { useEffect, useState } from 'react';
import { askForCells } from '@/components/importing/PasteSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { pickFile } from '@/lib/device/files';
import { MOST_ROWS } from '@/lib/rules/importing/table';
import { readDestination } from '@/lib/services/reads/destination';
import { parseSheetFile } from '@/lib/services/sheets';
import { attempt } from '@/stores/attempt';
import { useOfferedFile } from '@/stores/offeredFile';
import { ImportPreview } from './ImportPreview';

export default function ImportScreen() {
  const { t, number } = useLocale();
  const [file, setFile] = useState(useOfferedFile.getState().file);
  const [page, setPage] = useState(0);
  useEffect(() => useOfferedFile.setState({ file: null }), []);
  const today = useToday();
  const destination = useRead(readDestination);

  const table = file?.tables[page];
  if (file && table && destination)
    return <ImportPreview key={page} {...{ file, table, today, destination }} onPage={setPage} />;

  const chooseFile = () =>
    attempt(async (app) => {
      const picked = await pickFile();
      if (picked) setFile({ name: picked.name, tables: await parseSheetFile(app, picked) });
    }, 'file');
  async function paste() {
    const tables = await askForCells();
    if (tables) setFile({ name: t('importing.pasted'), tables });
  }
  return (
    <Screen title={t('importing.title')}>
      <EmptyState icon="grid" title={t('importing.pitch')} hint={t('importing.pitchHint')} />
      <Button testID="import-file" icon="folder" label={t('importing.chooseFile')} onPress={chooseFile} />
      <Button
        testID="import-paste"
        kind="second"
        icon="clipboard"
        label={t('importing.paste')}
        onPress={paste}
      />
      <Text variant="small">{t('importing.takes', { max: number(MOST_ROWS) })}</Text>
    </Screen>
  );
}
