import type { ContactInput } from '../clientInput';
import type { Client } from '../entities';
import { parseNote } from '../inputs';
import { orRefusal, Refusal } from '../refusal';
import { duplicateKey } from '../text';
import { type ImportedService, type ReadRow, type Reading, rowReader } from './reading';
import type { RowText } from './rowTexts';
import { clientIndex, indexOfClients } from './sameClient';

export interface ImportedClient {
  rows: ReadRow[];
  contact: ContactInput;
  services: ImportedService[];
  /** What they owe. Credit is negative. */
  balance: number;
}

/** What the user has done to a row, by its number. */
export type Fixes = Readonly<Record<number, { text?: RowText; isLeftOut?: boolean }>>;

const bare = (text: string) => duplicateKey(text).replace(/[\s,.()-]/g, '');

/** A later row fills what the first left empty. What it says otherwise is kept in the notes. */
function merged(contact: ContactInput, other: ContactInput): ContactInput {
  const result = { ...contact };
  const notes = [contact.notes];
  for (const field of ['notes', 'address', 'phone', 'email', 'taxNumber', 'method'] as const) {
    const isSaid = [contact[field], contact.notes].some((text) => bare(text).includes(bare(other[field])));
    if (contact[field] === '' && field !== 'notes') result[field] = other[field];
    else if (!isSaid) notes.push(other[field]);
  }
  return { ...result, notes: parseNote(notes.filter(Boolean).join('\n')) };
}

const jobOf = ({ service, contact }: ReadRow) =>
  JSON.stringify([
    { ...service, typeName: duplicateKey(service?.typeName ?? '') },
    duplicateKey(contact.address),
  ]);

/** Sorts every row into a client, or into those that need help, are left out or are in the book already. */
export function planImport(
  texts: readonly RowText[],
  fixes: Fixes,
  reading: Reading,
  book: readonly Pick<Client, 'name' | 'address' | 'phone'>[],
) {
  const [read, inBook, inFile] = [
    rowReader(reading),
    indexOfClients(book),
    clientIndex<ImportedClient & { jobs: Map<string, number> }>(),
  ];
  const plan = {
    clients: [] as ImportedClient[],
    needHelp: [] as ReadRow[],
    leftOut: [] as ReadRow[],
    alreadyHere: [] as ReadRow[],
    uses: { amount: 0, rhythm: 0, past: 0 },
  };

  function add(row: ReadRow, service: ImportedService): ReadRow['problems'] | null {
    const { contact, balance, text } = row;
    const isLookedAt = fixes[text.number]?.text !== undefined;
    if (text.overflows && !isLookedAt) return { notes: new Refusal('extraCells') };
    const client = inFile.find(contact);
    if (!client) {
      const made = { rows: [row], contact, services: [service], balance, jobs: new Map<string, number>() };
      inFile.add(contact, made);
      plan.clients.push(made);
      return null;
    }
    if (client.jobs.size === 0)
      for (const first of client.rows) client.jobs.set(jobOf(first), first.text.number);
    // A row that was pasted twice would bill twice. One that the user has looked at and kept is meant.
    const twin = client.jobs.get(jobOf(row));
    if (twin && !isLookedAt) return { label: new Refusal('repeatedRow', { name: String(twin) }) };
    const together = orRefusal(() => merged(client.contact, contact));
    if (together instanceof Refusal) return { notes: together };
    client.jobs.set(jobOf(row), text.number);
    client.rows.push(row);
    client.services.push(service);
    Object.assign(client, { contact: together, balance: client.balance + balance });
    return null;
  }

  for (const original of texts) {
    const { text = original, isLeftOut } = fixes[original.number] ?? {};
    const row = read(text);
    if (isLeftOut) plan.leftOut.push(row);
    else if (inBook.find(row.contact)) plan.alreadyHere.push(row);
    else {
      for (const use of ['amount', 'rhythm', 'past'] as const) plan.uses[use] += Number(row.uses[use]);
      const problems = row.service ? add(row, row.service) : row.problems;
      if (problems) plan.needHelp.push({ ...row, problems });
    }
  }
  return plan;
}

export type ImportPlan = ReturnType<typeof planImport>;

export const owedBy = ({ balance, services }: ImportedClient) =>
  services.reduce((sum, { pastTotal }) => sum + pastTotal, balance);
