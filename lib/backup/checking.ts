import type * as z from 'zod/mini';
import { eachPaced, type Pause } from '@/lib/pace';
import { day } from '@/lib/rules/fields';
import type { Flaw, FlawedRecord, RecordKind } from '@/lib/rules/flaws';
import { found, Refusal } from '@/lib/rules/refusal';
import { taxRateSchema } from '@/lib/rules/schemas';
import { TEXT_LIMITS, tidyLine } from '@/lib/rules/text';
import { fileHead, fileProfile } from './format';
import { STAND_INS } from './standIns';

// How the records of a backup are checked, whatever its version.

export interface Checking {
  /** Throwing refuses the file. Otherwise the record is mended, or left out where it cannot be. */
  onFlaw: (flaw: Flaw) => void;
  pause: Pause;
}

export type Loose = Record<string, unknown>;
export type Report = (problem: Flaw['problem'], field?: string) => void;

export const loosely = (value: unknown): Loose => (typeof value === 'object' ? { ...value } : {});

export function isRepeat<Value>(seen: Set<Value>, value: Value): boolean {
  const { size } = seen;
  return seen.add(value).size === size;
}

export const idsOrNone = (items: readonly { id: string }[]) => new Set([null, ...items.map(({ id }) => id)]);

/** Gives the record, with stand-ins for the fields that it names as `mended`. */
function parseRecord<Item>(kind: RecordKind, schema: z.ZodMiniType<Item>, raw: unknown, report: Report) {
  const parsed = schema.safeParse(raw);
  if (parsed.success) return { item: parsed.data };
  const record = loosely(raw);
  const { issues } = schema.safeParse(record).error ?? parsed.error;
  const mended = issues.map(({ path }) => String(path[0]));
  report('badField', mended[0]);
  for (const field of mended) record[field] = STAND_INS[kind]?.[field];
  return { item: schema.safeParse(record).data, mended };
}

const shortName = (name: unknown) =>
  typeof name === 'string'
    ? [...tidyLine(name.slice(0, 200))].slice(0, TEXT_LIMITS.label).join('')
    : undefined;

export function checkerFor({ onFlaw, pause }: Checking) {
  /** So that a flaw can say whose record it is in. */
  const clientNames = new Map<unknown, string>();

  const describe = (kind: RecordKind, { name, clientId, dueDate, paidAt }: Loose): FlawedRecord => ({
    kind,
    name: shortName(clientId === undefined ? name : clientNames.get(clientId)),
    day: day.safeParse(dueDate ?? String(paidAt).slice(0, 10)).data,
  });

  const reportOn =
    (kind: RecordKind, raw?: unknown, number?: number): Report =>
    (problem, field) =>
      onFlaw({ problem, field, record: { ...describe(kind, loosely(raw)), number } });

  /** Gives a function that reads a list, or the next part of it, and empties it as it goes. */
  function listReader<Item extends { id: string }>(
    kind: RecordKind,
    schema: z.ZodMiniType<Item>,
    fits: (item: Item, report: Report, mended?: string[]) => boolean = () => true,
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
        const { item, mended } = parseRecord(kind, schema, raw, report);
        if (item && isRepeat(ids, item.id)) report('twice');
        else if (item && fits(item, report, mended)) items.push(item);
      });
      return items;
    };
  }

  /** The file's own fields, the business and its tax rates. */
  async function parseSettings(json: Loose) {
    if (json.unreadable) reportOn('file')('unreadable');
    const head = found(parseRecord('file', fileHead, json, reportOn('file')).item);
    const profile = found(
      parseRecord('business', fileProfile, json.businessProfile, reportOn('business')).item,
    );
    const taxRates = await listReader('taxRate', taxRateSchema)(json.taxRates);
    if (!idsOrNone(taxRates).has(profile.defaultTaxId)) {
      reportOn('business')('missingLink', 'defaultTaxId');
      profile.defaultTaxId = null;
    }
    const { exportedAt, logo, nextReceiptNumber = 1 } = head;
    return { exportedAt, settings: { profile, taxRates, logo: logo ?? null, nextReceiptNumber } };
  }

  return { clientNames, reportOn, listReader, parseSettings, pause };
}

export type Checker = ReturnType<typeof checkerFor>;
