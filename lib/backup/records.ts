import * as z from 'zod/mini';
import { eachPaced, type Pause } from '@/lib/pace';
import { chargeSchema, taxRateSchema } from '@/lib/rules/entities';
import type { Flaw, FlawedRecord, RecordKind } from '@/lib/rules/flaws';
import { isCollectionDay } from '@/lib/rules/inputs';
import { found, Refusal } from '@/lib/rules/refusal';
import { TEXT_LIMITS, tidyLine } from '@/lib/rules/text';
import {
  type BackupFile,
  type FileCharge,
  fileCharge,
  type FileClient,
  fileClient,
  fileHead,
  fileProfile,
  fileServiceType,
} from './format';
import { BILLING_FIELDS, STAND_IN_CLIENT, STAND_INS } from './standIns';

export interface Checking {
  /** Throwing refuses the file. Otherwise the record is mended, or left out where it cannot be. */
  onFlaw: (flaw: Flaw) => void;
  pause: Pause;
}

type Loose = Record<string, unknown>;
type Report = (problem: Flaw['problem'], field?: string) => void;

const loosely = (value: unknown): Loose => (typeof value === 'object' ? { ...value } : {});

export function isRepeat<Value>(seen: Set<Value>, value: Value): boolean {
  const { size } = seen;
  return seen.add(value).size === size;
}

function readRecord<Item>(kind: RecordKind, schema: z.ZodMiniType<Item>, raw: unknown, report: Report) {
  const parsed = schema.safeParse(raw);
  if (parsed.success) return parsed.data;
  const mended = loosely(raw);
  const { issues } = schema.safeParse(mended).error ?? parsed.error;
  const bad = issues.map(({ path }) => String(path[0]));
  report('badField', bad[0]);
  for (const field of bad) mended[field] = STAND_INS[kind][field];
  if (kind === 'client' && bad.some((field) => BILLING_FIELDS.includes(field))) mended.active = false;
  return schema.safeParse(mended).data;
}

const shortName = (name: unknown) =>
  typeof name === 'string'
    ? [...tidyLine(name.slice(0, 200))].slice(0, TEXT_LIMITS.label).join('')
    : undefined;

const idsOrNone = (items: readonly { id: string }[]) => new Set([null, ...items.map(({ id }) => id)]);

/** Checks all of a parsed file but its charges, and gives a way to check those. It empties each list as it goes. */
export async function checkRecords(json: Loose, { onFlaw, pause }: Checking) {
  const clients = new Map<unknown, FileClient>();
  const describe = (kind: RecordKind, { name, clientId, dueDate }: Loose): FlawedRecord => ({
    kind,
    name: shortName(kind === 'charge' ? clients.get(clientId)?.name : name),
    day: chargeSchema.shape.dueDate.safeParse(dueDate).data,
  });
  const reportOn =
    (kind: RecordKind, raw?: unknown, number?: number): Report =>
    (problem, field) =>
      onFlaw({ problem, field, record: { ...describe(kind, loosely(raw)), number } });

  /** Gives a function that reads a list, or the next part of it. */
  function listReader<Item extends { id: string }>(
    kind: RecordKind,
    schema: z.ZodMiniType<Item>,
    fits: (item: Item, report: Report) => boolean = () => true,
  ) {
    const ids = new Set<string>();
    let number = 0;
    return async (list: unknown): Promise<Item[]> => {
      if (!Array.isArray(list)) throw new Refusal('backupIncomplete');
      const items: Item[] = [];
      await eachPaced<unknown>(list, pause, (raw, index) => {
        // So that a large book is not in memory twice.
        list[index] = null;
        const report = reportOn(kind, raw, (number += 1));
        const item = readRecord(kind, schema, raw, report);
        if (item && isRepeat(ids, item.id)) report('twice');
        else if (item && fits(item, report)) items.push(item);
      });
      return items;
    };
  }

  if (json.unreadable) reportOn('file')('unreadable');
  const head = found(readRecord('file', fileHead, json, reportOn('file')));
  const profile = found(readRecord('business', fileProfile, json.businessProfile, reportOn('business')));
  const serviceTypes = await listReader('serviceType', fileServiceType)(json.serviceTypes);
  const taxRates = await listReader('taxRate', taxRateSchema)(json.taxRates);
  const [serviceTypeIds, taxRateIds] = [idsOrNone(serviceTypes), idsOrNone(taxRates)];
  if (!taxRateIds.has(profile.defaultTaxId)) {
    reportOn('business')('missingLink', 'defaultTaxId');
    profile.defaultTaxId = null;
  }

  await listReader('client', fileClient, (client, report) => {
    if (!serviceTypeIds.has(client.serviceTypeId)) {
      report('missingLink', 'serviceTypeId');
      client.serviceTypeId = null;
    }
    if (!taxRateIds.has(client.taxRateId)) {
      report('missingLink', 'taxRateId');
      Object.assign(client, { taxRateId: null, active: false });
    }
    if (!isCollectionDay(client)) {
      report('badField', 'collectionDay');
      Object.assign(client, { collectionDay: 1, active: false });
    }
    clients.set(client.id, client);
    return true;
  })(json.clients);

  const receiptNumbers = new Set<number>();
  function chargeFits(charge: FileCharge, report: Report): boolean {
    if (charge.subtotal + charge.taxAmount !== charge.total) {
      report('badTotal');
      return false;
    }
    if ((charge.status === 'collected') !== (charge.collectedAt !== null)) {
      report('badField', 'collectedAt');
      return false;
    }
    if (!clients.has(charge.clientId)) {
      report('missingLink', 'clientId');
      clients.set(charge.clientId, { ...STAND_IN_CLIENT, id: charge.clientId });
    }
    if (charge.receiptNumber !== null && isRepeat(receiptNumbers, charge.receiptNumber)) {
      report('receiptTwice');
      Object.assign(charge, { receiptNumber: null, receipt: null });
    }
    return true;
  }

  return {
    readCharges: listReader('charge', z.compile(fileCharge), chargeFits),
    /** Ask once the charges are read, as one of them can call for a stand-in client. */
    rest: (): Omit<BackupFile, 'charges'> => ({
      ...head,
      businessProfile: profile,
      serviceTypes,
      taxRates,
      clients: [...clients.values()],
    }),
  };
}
