import type { Pause } from '@/lib/pace';
import { Refusal } from '@/lib/rules/refusal';
import type { Loose } from './checking';

// A backup that this app wrote has each piece of a long list on a line of its own, so it can be parsed a line at
// a time. That is several times faster than the parser that a file of any layout needs.

async function* linesOf(text: AsyncIterable<string>): AsyncGenerator<string> {
  let begun = '';
  for await (const piece of text) {
    const [first = '', ...others] = piece.split('\n');
    begun += first;
    for (const next of others) {
      yield begun;
      begun = next;
    }
  }
  yield begun;
}

function parsed<Value>(json: string): Value {
  try {
    return JSON.parse(json) as Value;
  } catch {
    throw new Refusal('backupCutOff');
  }
}

/** Some records of a long list, or else other fields of the file. */
export type Part = { list: string; records: unknown[] } | { fields: Loose };

const OPENS_LIST = /"(\w+)":\[$/;

/** The first part holds every short list. */
export async function* partsOf(text: AsyncIterable<string>): AsyncGenerator<Part> {
  let list: string | undefined;
  // What each line follows, so that it is parsed as strictly as it would be in the whole file.
  let before = '';
  for await (const line of linesOf(text)) {
    if (list && !line.startsWith(']')) {
      yield { list, records: parsed<unknown[]>(`[${before}${line}]`).slice(before.length) };
      before = '0';
      continue;
    }
    const opened = OPENS_LIST.exec(line.slice(-100))?.[1];
    yield { fields: parsed(`${list ? '{"":[' : before}${line}${opened ? ']}' : ''}`) };
    [list, before] = [opened, opened ? '' : '{}'];
  }
  if (list) throw new Refusal('backupCutOff');
}

export async function joinParts(parts: AsyncIterable<Part>, pause: Pause, json: Loose = {}): Promise<Loose> {
  for await (const part of parts) {
    if ('fields' in part) Object.assign(json, part.fields);
    else (json[part.list] as unknown[]).push(...part.records);
    await pause();
  }
  return json;
}
