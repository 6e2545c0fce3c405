import type { Book } from '@/lib/rules/entities';
import { isCollectionDay } from '@/lib/rules/inputs';
import { occupies, periodKey } from '@/lib/rules/occupancy';
import { Refusal, type RefusalCode } from '@/lib/rules/refusal';
import type { BackupFile } from './backupFile';

/** `charges #12 (a1b2)`: the list as the file names it, the position counted from 1, and the id. */
export function recordName(section: string, index: number, record?: { id?: unknown } | null): string {
  const id = typeof record?.id === 'string' ? ` (${record.id.slice(0, 40)})` : '';
  return `${section} #${index + 1}${id}`;
}

type Fault = [code: RefusalCode, field?: string];

function checkEach<Item extends { id: string }>(
  section: string,
  items: readonly Item[],
  faultOf: (item: Item) => Fault | null,
) {
  items.forEach((item, index) => {
    const fault = faultOf(item);
    if (fault) throw new Refusal(fault[0], { record: recordName(section, index, item), field: fault[1] });
  });
}

function isRepeat<Value>(seen: Set<Value>, value: Value): boolean {
  const { size } = seen;
  return seen.add(value).size === size;
}

function uniqueIds(section: string, items: readonly { id: string }[]): Set<string | null> {
  const ids = new Set<string | null>([null]);
  checkEach(section, items, ({ id }) => (isRepeat(ids, id) ? ['backupDuplicate', 'id'] : null));
  return ids;
}

/** How the records of a file fit together. */
export function checkRecords(file: BackupFile): void {
  const serviceTypeIds = uniqueIds('serviceTypes', file.serviceTypes);
  const taxRateIds = uniqueIds('taxRates', file.taxRates);
  const clientIds = uniqueIds('clients', file.clients);
  uniqueIds('charges', file.charges);

  if (!taxRateIds.has(file.businessProfile.defaultTaxId)) {
    throw new Refusal('backupMissingLink', { record: 'businessProfile', field: 'defaultTaxId' });
  }
  checkEach('clients', file.clients, (client) => {
    if (!serviceTypeIds.has(client.serviceTypeId)) return ['backupMissingLink', 'serviceTypeId'];
    if (!taxRateIds.has(client.taxRateId)) return ['backupMissingLink', 'taxRateId'];
    return isCollectionDay(client) ? null : ['backupBadField', 'collectionDay'];
  });
  const receiptNumbers = new Set<number>();
  checkEach('charges', file.charges, (charge) => {
    if (!clientIds.has(charge.clientId)) return ['backupNoClient'];
    if (charge.subtotal + charge.taxAmount !== charge.total) return ['backupBadTotal'];
    if ((charge.status === 'collected') !== (charge.collectedAt !== null))
      return ['backupBadField', 'collectedAt'];
    const reused = charge.receiptNumber !== null && isRepeat(receiptNumbers, charge.receiptNumber);
    return reused ? ['backupDuplicate', 'receiptNumber'] : null;
  });
}

export function checkBook({ charges }: Book): void {
  const periods = new Set<string>();
  checkEach('charges', charges, (charge) =>
    occupies(charge) && isRepeat(periods, periodKey(charge)) ? ['backupBilledTwice'] : null,
  );
}
