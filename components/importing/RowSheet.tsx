import { useState } from 'react';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useLocale } from '@/hooks/useLocale';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { rowTitle } from '@/lib/i18n/importText';
import type { Fixes } from '@/lib/rules/importing/plan';
import { type ReadRow, type Reading, rowReader } from '@/lib/rules/importing/reading';
import { ROW_FIELDS, type RowField } from '@/lib/rules/importing/rowTexts';

type Fix = Fixes[number];

const ALWAYS_SHOWN: readonly RowField[] = ['name', 'price', 'frequency', 'next'];

function RowSheet({ row, reading, close }: { row: ReadRow; reading: Reading; close: Close<Fix> }) {
  const locale = useLocale();
  const { t, refusal } = locale;
  const [text, setText] = useState(row.text);
  const { problems, service } = rowReader(reading)(text);
  const shown = ROW_FIELDS.filter(
    (field) => row.text[field] !== '' || row.problems[field] || ALWAYS_SHOWN.includes(field),
  );
  return (
    <SheetBody title={rowTitle(locale, row)} onCancel={close}>
      {shown.map((field) => {
        const problem = problems[field] ?? (text === row.text ? row.problems[field] : undefined);
        return (
          <Field
            key={field}
            testID={`row-${field}`}
            label={t(`fields.${field}`)}
            multiline={field === 'notes'}
            autoCorrect={false}
            value={text[field]}
            onChangeText={(typed) => setText({ ...text, [field]: typed })}
            error={problem && refusal(problem)}
          />
        );
      })}
      <Button
        testID="confirm"
        label={t('importing.keepRow')}
        disabled={!service}
        onPress={() => close({ text })}
      />
      <Button
        testID="row-leave-out"
        kind="second"
        label={t('importing.leaveOut')}
        onPress={() => close({ text, isLeftOut: true })}
      />
    </SheetBody>
  );
}

export const editRow = (row: ReadRow, reading: Reading) =>
  showSheet<Fix>((close) => <RowSheet row={row} reading={reading} close={close} />, { holdsTyping: true });
