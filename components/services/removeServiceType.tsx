import { ReplaceSheet } from '@/components/sheets/ReplaceSheet';
import type { ServiceTypeRow } from '@/lib/db/queries/clientRows';
import { notices } from '@/lib/feedback/notices';
import { showSheet } from '@/lib/feedback/sheets';
import { bringBackServiceType, deleteServiceType } from '@/lib/services/serviceTypes';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

/** An unused type goes at once, with Undo. One in use first asks where its clients go. */
export async function removeServiceType(
  type: ServiceTypeRow,
  all: readonly ServiceTypeRow[],
): Promise<boolean> {
  const { t } = useSession.getState().locale;
  const unused = type.clientCount === 0;
  const others = all.filter(({ id }) => id !== type.id).map(({ id, name }) => ({ value: id, label: name }));
  const removed = unused
    ? await attempt((app) => deleteServiceType(app, type.id, null))
    : await showSheet<boolean>((close) => (
        <ReplaceSheet
          name={type.name}
          message={t('services.inUse', { count: type.clientCount })}
          label={t('services.moveTo')}
          options={[{ value: null, label: t('services.none') }, ...others]}
          remove={(app, replacementId) => deleteServiceType(app, type.id, replacementId)}
          close={close}
        />
      ));
  if (removed)
    notices.done(
      t('common.deleted', { name: type.name }),
      unused ? () => attempt((app) => bringBackServiceType(app, type)) : undefined,
    );
  return removed === true;
}
