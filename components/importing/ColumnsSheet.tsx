import { useState } from 'react';
import { pick } from '@/components/sheets/Picker';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Badge } from '@/components/ui/Badge';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import { showSheet } from '@/lib/feedback/sheets';
import { type Field, FIELDS } from '@/lib/rules/importing/columns';
import { filledColumns, type Table } from '@/lib/rules/importing/table';
import { inNameOrder } from '@/lib/rules/text';

type Fields = (Field | null)[];

interface ColumnsRequest {
  table: Table;
  initial: Fields;
  onChange: (fields: Fields) => void;
}

/** Any other field that the user gives to one column is taken from the rest. */
const ADD_UP: Fields = ['notes', 'phone', 'email', 'lastName', 'address2'];
const LONGEST_EXAMPLE = 60;

function ColumnsSheet({ table, initial, onChange, close }: ColumnsRequest & { close: () => void }) {
  const { t } = useLocale();
  const [fields, setFields] = useState(initial);
  const labelOf = (field: Field | null) => (field ? t(`fields.${field}`) : t('importing.notUsed'));
  const named = inNameOrder(FIELDS.map((field) => ({ field, name: labelOf(field) })));
  const options = [null, ...named.map(({ field }) => field)].map((value) => ({
    value,
    label: labelOf(value),
  }));

  function set(column: number, field: Field | null) {
    const next = fields.map((old, index) =>
      index === column ? field : old === field && !ADD_UP.includes(old) ? null : old,
    );
    setFields(next);
    onChange(next);
  }
  return (
    <SheetBody
      title={t('importing.columns')}
      message={t('importing.columnsHint')}
      cancelLabel={t('common.done')}
      onCancel={close}
    >
      <RowGroup>
        {filledColumns(table).map(({ index, header, example }) => {
          const [title, value] = [
            header || t('importing.column', { number: index + 1 }),
            fields[index] ?? null,
          ];
          return (
            <LinkRow
              key={index}
              testID="import-column"
              title={title}
              detail={example.slice(0, LONGEST_EXAMPLE)}
              badge={<Badge tone={value ? 'collected' : 'muted'} label={labelOf(value)} />}
              onPress={() => pick({ title, options, value }, (field) => set(index, field))}
            />
          );
        })}
      </RowGroup>
    </SheetBody>
  );
}

export const editColumns = (request: ColumnsRequest) =>
  showSheet((close) => <ColumnsSheet {...request} close={close} />);
