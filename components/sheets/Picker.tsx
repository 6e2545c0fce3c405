import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Chip, type Option, optionId } from '@/components/ui/Chips';
import { FieldButton, Labelled, SearchField } from '@/components/ui/Field';
import { layout } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { joined } from '@/lib/i18n/phrases';
import { searchKey } from '@/lib/rules/text';
import { SheetBody } from './SheetBody';

interface Choice<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Short labels side by side, for days and hours. */
  grid?: boolean;
  searchable?: boolean;
  searchLabel?: string;
  /** Stands above the options, given what was searched for and a way to choose. */
  extra?: (search: string, choose: (value: Value) => void) => ReactNode;
}

const MOST_WITHOUT_SEARCH = 8;

function PickerSheet<Value>({
  title,
  options,
  value,
  grid,
  searchable,
  searchLabel,
  extra,
  close,
}: Choice<Value> & { close: Close<{ value: Value }> }) {
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const key = searchKey(search);
  const shown = options.filter(
    ({ label, detail, keywords }) => key === '' || searchKey(joined(label, detail, keywords)).includes(key),
  );
  const choose = (chosen: Value) => close({ value: chosen });
  return (
    <SheetBody title={title} onCancel={close}>
      {(searchable ?? (!grid && options.length > MOST_WITHOUT_SEARCH)) && (
        <SearchField label={searchLabel ?? t('common.search')} value={search} onChangeText={setSearch} />
      )}
      {extra?.(search, choose)}
      {shown.length === 0 && <Text variant="small">{t('common.noMatch')}</Text>}
      <View role="radiogroup" aria-label={title} style={grid && layout.wrap}>
        {shown.map((option) => {
          const id = optionId(option);
          const selected = option.value === value;
          const shared = {
            testID: `option-${id}`,
            role: 'radio' as const,
            onPress: () => choose(option.value),
          };
          return grid ? (
            <Chip key={id} {...shared} label={option.label} selected={selected} />
          ) : (
            <LinkRow
              key={id}
              {...shared}
              title={option.label}
              detail={option.detail}
              aria-checked={selected}
              endIcon={selected ? 'check' : null}
            />
          );
        })}
      </View>
    </SheetBody>
  );
}

export async function pick<Value>(choice: Choice<Value>, onChange: (value: Value) => unknown): Promise<void> {
  const chosen = await showSheet<{ value: Value }>((close) => <PickerSheet {...choice} close={close} />);
  if (chosen) await onChange(chosen.value);
}

interface SelectProps<Value> extends Choice<Value> {
  onChange: (value: Value) => void;
  /** With no caption above it. */
  bare?: boolean;
  error?: string;
  testID?: string;
}

export function Select<Value>({ onChange, bare, error, testID, ...choice }: SelectProps<Value>) {
  const { t } = useLocale();
  const text = choice.options.find((option) => option.value === choice.value)?.label ?? t('common.choose');
  const button = (
    <FieldButton
      testID={testID}
      label={choice.title}
      text={text}
      icon="chevron-down"
      onPress={() => pick(choice, onChange)}
    />
  );
  return bare ? (
    button
  ) : (
    <Labelled label={choice.title} error={error}>
      {button}
    </Labelled>
  );
}
