import type { Book, Entitlement, NotificationRecord } from '@/lib/rules/entities';
import { mapBatches } from './batches';

export const BACKUP_FORMAT = 'client-payment-manager';
export const BACKUP_VERSION = 1;

interface Extras {
  exportedAt: string;
  entitlement: Entitlement | null;
  notificationRecords: NotificationRecord[];
}

export async function writeBackup(
  { profile, charges, ...book }: Book,
  extras: Extras,
  onCharges?: (done: number) => void,
): Promise<string> {
  const head = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...extras,
    businessProfile: { ...profile, logoUri: book.logo && 'logo.png' },
    ...book,
  });
  const batches = await mapBatches(charges, (batch) => JSON.stringify(batch).slice(1, -1), onCharges);
  return `${head.slice(0, -1)},"charges":[${batches.join(',')}]}`;
}
