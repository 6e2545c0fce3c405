export interface Place {
  name: string;
  /** Undefined is expo-sqlite's own folder. */
  directory?: string;
}

export const BOOK_FILE = 'payments.db';
/** Where a book is built when the one in use will not open. */
export const INCOMING_FILE = 'incoming.db';

/** Oldest first. Release 1.0.0 left a file that it could not read in place, and began `payments-2.db` beside it. */
export function releasedAmong(names: readonly string[]): string[] {
  const generationOf = (name: string) => Number(/\d+/.exec(name)?.[0] ?? 1);
  return names
    .filter((name) => /^payments(-\d+)?\.db$/.test(name))
    .sort((a, b) => generationOf(a) - generationOf(b));
}
