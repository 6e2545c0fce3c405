import { useState } from 'react';
import { useSession } from '@/stores/session';
import { useLocale } from './useLocale';

/** Undefined is every client, and null those with no type. A filter on a deleted type clears itself. */
export function useServiceFilter(initial?: string) {
  const { t } = useLocale();
  const types = useSession((session) => session.serviceTypes);
  const [chosen, choose] = useState<string | null | undefined>(initial);
  const isGone = chosen !== undefined && !types.some((type) => chosen === null || type.id === chosen);
  if (isGone) choose(undefined);

  const options = types.length
    ? [
        { value: undefined, id: 'all', label: t('services.all') },
        ...types.map((type) => ({ value: type.id, label: type.name })),
        { value: null, label: t('services.none') },
      ]
    : [];
  return { serviceTypeId: isGone ? undefined : chosen, choose, options };
}
