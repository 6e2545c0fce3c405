import { useState } from 'react';
import { listServiceTypes } from '@/lib/services/serviceTypes';
import { useLocale } from './useLocale';
import { useRead } from './useRead';

/** Undefined is every client, and null those with no type. A filter on a deleted type clears itself. */
export function useServiceFilter(initial?: string) {
  const { t } = useLocale();
  const types = useRead(listServiceTypes);
  const [chosen, choose] = useState<string | null | undefined>(initial);
  const isGone =
    types !== undefined &&
    chosen !== undefined &&
    !types.some((type) => chosen === null || type.id === chosen);
  if (isGone) choose(undefined);

  const options = types?.length
    ? [
        { value: undefined, id: 'all', label: t('services.all') },
        ...types.map((type) => ({ value: type.id, label: type.name })),
        { value: null, label: t('services.none') },
      ]
    : [];
  return { serviceTypeId: isGone ? undefined : chosen, choose, options };
}
