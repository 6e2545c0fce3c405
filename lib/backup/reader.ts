import { parseChunked } from '@discoveryjs/json-ext';
import * as z from 'zod/mini';
import { pacer } from '@/lib/pace';
import type { Flaw } from '@/lib/rules/flaws';
import { Refusal } from '@/lib/rules/refusal';
import { checkerFor, type Checking } from './checking';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './format';
import { joinParts, partsOf } from './lines';
import { reconciled } from './reconciling';
import { checkRecords } from './records';
import { parseVersion1 } from './version1/reader';

const label = z.looseObject({ format: z.literal(BACKUP_FORMAT) });

/** For a file of any layout. */
async function parseJson(text: AsyncIterable<string>): Promise<unknown> {
  const pause = pacer();
  async function* paced() {
    for await (const piece of text) {
      yield piece;
      await pause();
    }
  }
  let json: unknown;
  // Not the library's result, which holds the records so far when a file is cut off between two of them.
  await parseChunked(paced(), { onRootValue: (value) => void (json = value) }).catch((error) => {
    if (!(error instanceof SyntaxError)) throw error;
    json = undefined;
  });
  if (json === undefined) throw new Refusal('backupCutOff');
  return json;
}

function ofKnownVersion(json: unknown) {
  const { data } = label.safeParse(json);
  if (!data) throw new Refusal('backupForeign');
  if (typeof data.version === 'number' && data.version > BACKUP_VERSION) throw new Refusal('backupNewer');
  if (data.version !== BACKUP_VERSION && data.version !== 1) throw new Refusal('backupIncomplete');
  return data;
}

async function backupIn(parsed: unknown, onFlaw: Checking['onFlaw']): Promise<Backup> {
  const json = ofKnownVersion(parsed);
  const checker = checkerFor({ onFlaw, pause: pacer() });
  if (json.version === 1) return parseVersion1(json, checker);
  const { exportedAt, short, readers } = await checkRecords(json, checker);
  const long = {
    payments: await readers.payments(json.payments),
    receipts: await readers.receipts(json.receipts),
    charges: await readers.charges(json.charges),
  };
  return { exportedAt, book: await reconciled({ ...short, ...long }, checker) };
}

/** Checks all of a backup and turns it into a book, or refuses it with the cause and the record. */
export async function parseBackup(text: AsyncIterable<string>): Promise<Backup> {
  return backupIn(await parseJson(text), (flaw) => {
    throw new Refusal('backupFlawed', { flaw });
  });
}

export interface Salvage extends Backup {
  /** Empty when nothing had to be mended or left out. */
  flaws: Flaw[];
}

export async function salvageParsed(json: unknown): Promise<Salvage> {
  const flaws: Flaw[] = [];
  return { ...(await backupIn(json, (flaw) => flaws.push(flaw))), flaws };
}

/** Like `parseBackup`, but saves what it can. It is for the app's own text, which has no better original. */
export const salvageBackup = async (text: AsyncIterable<string>) =>
  salvageParsed(await joinParts(partsOf(text), pacer()));
