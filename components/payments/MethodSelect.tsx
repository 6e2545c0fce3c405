import { Select } from '@/components/sheets/Picker';
import type { Option } from '@/components/ui/Chips';
import { LinkRow } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { suggestedMethods } from '@/lib/i18n/chargeText';
import type { Locale } from '@/lib/i18n/locale';
import { duplicateKey, tidyLine } from '@/lib/rules/text';
import { readMethods } from '@/lib/services/reads/charges';

/** The user's own words first, then suggestions for the region. Anything else that is typed can be chosen too. */
export function methodChoice(locale: Locale, inUse: readonly string[], value: string | undefined) {
  const { t } = locale;
  const names = new Map<string, string>();
  for (const name of [...inUse, ...suggestedMethods(locale), value ?? ''])
    if (name === value || !names.has(duplicateKey(name))) names.set(duplicateKey(name), name);
  names.delete('');
  const options: Option<string>[] = [...names.values()].map((name) => ({ value: name, label: name }));
  return {
    title: t('columns.method'),
    searchable: true,
    searchLabel: t('methods.typeOwn'),
    options: [...options, { value: '', id: 'none', label: t('methods.none') }],
    extra: (search: string, choose: (method: string) => void) =>
      tidyLine(search) !== '' &&
      !names.has(duplicateKey(search)) && (
        <LinkRow
          testID="method-add"
          icon="plus"
          title={t('methods.use', { name: tidyLine(search) })}
          onPress={() => choose(tidyLine(search))}
        />
      ),
  };
}

interface MethodSelectProps {
  label?: string;
  value: string;
  onChange: (method: string) => void;
  error?: string;
}

export function MethodSelect({ label, ...select }: MethodSelectProps) {
  const choice = methodChoice(useLocale(), useRead(readMethods) ?? [], select.value);
  return <Select testID="payment-method" {...choice} title={label ?? choice.title} {...select} />;
}
