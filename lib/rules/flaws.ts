import type en from '@/locales/en.json';
import type { Day } from './days';

type Texts = (typeof en)['flaws'];

export type RecordKind = keyof Texts['records'];

/** A record as a user would look for it: its place in its list, counted from 1, and whose it is. */
export interface FlawedRecord {
  kind: RecordKind;
  number?: number;
  name?: string;
  day?: Day;
}

/** Something wrong with one record of a backup, or of the book that it was made from. */
export interface Flaw {
  problem: keyof Texts['problems'];
  record: FlawedRecord;
  field?: string;
}
