import { useRef } from 'react';
import { Select } from '@/components/sheets/Picker';
import { LinkRow } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import type { ServiceType } from '@/lib/rules/entities';
import { editServiceType } from './ServiceTypeSheet';

interface ServiceSelectProps {
  types: readonly ServiceType[];
  value: string | null;
  onChange: (type: ServiceType | null) => void;
}

export function ServiceSelect({ types, value, onChange }: ServiceSelectProps) {
  const { t } = useLocale();
  // The open picker holds the list from before a new type was made.
  const created = useRef<ServiceType>(null);

  async function create(name: string, choose: (id: string) => void) {
    const type = await editServiceType({ name });
    if (!type) return;
    created.current = type;
    choose(type.id);
  }

  return (
    <Select
      testID="client-service"
      title={t('form.serviceType')}
      searchable
      options={[
        { value: null, label: t('services.none') },
        ...types.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value}
      onChange={(id) => onChange([created.current, ...types].find((type) => type?.id === id) ?? null)}
      extra={(search, choose) => (
        <LinkRow
          testID="service-add"
          icon="plus"
          title={t('services.new')}
          detail={search.trim()}
          onPress={() => create(search, choose)}
        />
      )}
    />
  );
}
