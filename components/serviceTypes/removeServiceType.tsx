import { ReplaceSheet } from '@/components/sheets/ReplaceSheet';
import type { ServiceTypeRow } from '@/lib/db/queries/clientRows';
import { notices } from '@/lib/feedback/notices';
import { showSheet } from '@/lib/feedback/sheets';
import type { App } from '@/lib/services/app';
import { bringBackServiceType, deleteServiceType, hasOldCharges } from '@/lib/services/serviceTypes';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

const optionsBeside = (type: ServiceTypeRow, all: readonly ServiceTypeRow[]) =>
  all.filter(({ id }) => id !== type.id).map(({ id, name }) => ({ value: id, label: name }));

/** An unused type goes at once, with Undo. One in use first asks where its clients and charges go. */
export async function removeServiceType(
  app: App,
  type: ServiceTypeRow,
  all: readonly ServiceTypeRow[],
): Promise<boolean> {
  const { t } = useSession.getState().locale;
  const deleted = t('common.deleted', { name: type.name });
  if (type.clientCount === 0 && !(await hasOldCharges(app, type.id))) {
    await deleteServiceType(app, type.id, null);
    notices.done(deleted, () => attempt((current) => bringBackServiceType(current, type)));
    return true;
  }
  const removed = await showSheet<boolean>((close) => (
    <ReplaceSheet
      name={type.name}
      message={
        type.clientCount > 0 ? t('services.inUse', { count: type.clientCount }) : t('services.onOldCharges')
      }
      label={t('services.moveTo')}
      options={[{ value: null, label: t('services.none') }, ...optionsBeside(type, all)]}
      initial={null}
      remove={(current, replacementId) => deleteServiceType(current, type.id, replacementId)}
      close={close}
    />
  ));
  if (removed) notices.done(deleted);
  return removed === true;
}

export async function mergeServiceType(
  _: App,
  type: ServiceTypeRow,
  all: readonly ServiceTypeRow[],
): Promise<boolean> {
  const { t } = useSession.getState().locale;
  async function merge(app: App, intoId: string | null) {
    await deleteServiceType(app, type.id, intoId);
    notices.done(t('services.merged', { from: type.name, into: all.find(({ id }) => id === intoId)?.name }));
  }
  const merged = await showSheet<boolean>((close) => (
    <ReplaceSheet
      name={type.name}
      title={t('services.mergeWith')}
      message={t('services.mergeWithHint', { from: type.name })}
      label={t('services.mergeInto')}
      action={t('services.merge')}
      options={optionsBeside(type, all)}
      remove={merge}
      close={close}
    />
  ));
  return merged === true;
}
