import { usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { FileQuestions } from '@/components/importing/FileQuestions';
import { helpRow } from '@/components/importing/helping';
import { ImportRows } from '@/components/importing/ImportRows';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { Counts } from '@/components/ui/Counts';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { saveImport } from '@/flows/importing';
import { useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { confirm } from '@/lib/feedback/sheets';
import { joined } from '@/lib/i18n/phrases';
import { calendar, type Day } from '@/lib/rules/days';
import { owedBy } from '@/lib/rules/importing/plan';
import { type Choices, type Destination, previewImport } from '@/lib/rules/importing/preview';
import { rowTextsOf } from '@/lib/rules/importing/rowTexts';
import type { Table } from '@/lib/rules/importing/table';
import { parsePaidDay } from '@/lib/rules/inputs';
import { reviewed } from '@/lib/rules/review';
import type { OpenedFile } from '@/stores/offeredFile';

interface ImportPreviewProps {
  file: OpenedFile;
  table: Table;
  today: Day;
  destination: Destination;
  onPage: (page: number) => void;
}

export function ImportPreview({ file, table, today, destination, onPage }: ImportPreviewProps) {
  const { t, number, money } = useLocale();
  const navigator = useNavigator();
  const [fields, setFields] = useState(table.fields);
  const [choices, setChoices] = useState<Choices>({});
  const [isSaved, setSaved] = useState(false);
  const choose = (more: Choices) => setChoices((before) => ({ ...before, ...more }));

  const texts = useMemo(
    () => rowTextsOf(table, fields, destination.region),
    [table, fields, destination.region],
  );
  // Typing a price must not wait for thousands of rows to be read again.
  const settled = useDeferredValue(choices);
  const preview = useMemo(
    () => previewImport(texts, fields, settled, destination),
    [texts, fields, settled, destination],
  );
  const { clients } = preview;

  usePreventRemove(!isSaved && Boolean(choices.fixes ?? choices.meanings), async ({ data: { action } }) => {
    if (await confirm({ title: t('form.discardTitle'), label: t('form.discard'), destructive: true }))
      navigator.dispatch(action);
  });
  useEffect(() => {
    if (isSaved) navigator.navigate('Tabs', { screen: 'dashboard' }, { pop: true });
  }, [isSaved, navigator]);

  const form = useReviewedForm({ day: calendar(today).previous }, (typed) =>
    reviewed(typed, { day: (day) => parsePaidDay(day, today) }),
  );
  const save = form.submit(async (app, { day }) => {
    const latest = settled === choices ? preview : previewImport(texts, fields, choices, destination);
    const outcome = await saveImport(app, latest, day);
    if (outcome === 'needsPremium') navigator.navigate('Paywall');
    setSaved(outcome === 'saved');
  });

  const header = (
    <>
      <Block testID="import-summary">
        <Text variant="caption">{joined(file.name, t('counts.rows', { count: table.rows.length }))}</Text>
        <Counts
          counts={[
            { label: t('data.clients'), value: number(clients.length) },
            {
              label: t('importing.services'),
              value: number(clients.reduce((sum, { services }) => sum + services.length, 0)),
            },
            {
              label: t('importing.owed'),
              value: money(clients.reduce((sum, client) => sum + Math.max(0, owedBy(client)), 0)),
            },
          ]}
        />
      </Block>
      <FileQuestions
        {...{ file, table, fields, choices, preview, choose, onPage }}
        onFields={setFields}
        balances={form.bind('day')}
      />
    </>
  );
  return (
    <Screen
      holdsList
      title={t('importing.title')}
      footer={
        <Button
          testID="import-save"
          label={
            clients.length > 0 ? t('importing.save', { count: clients.length }) : t('importing.nobodyNew')
          }
          disabled={clients.length === 0}
          onPress={save}
        />
      }
    >
      <ImportRows
        header={header}
        preview={preview}
        onRow={async (row) => choose(await helpRow(row, preview, choices))}
      />
    </Screen>
  );
}
