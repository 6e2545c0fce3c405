import type { Database } from './database';

const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

// expo-sqlite passes on SQLite's words on every platform, but not its codes.

export const saysDamaged = (error: unknown) =>
  /disk image is malformed|file is not a database|malformed database schema|unsupported file format/.test(
    messageOf(error),
  );

export const saysBusy = (error: unknown) => /database (?:table )?is locked/.test(messageOf(error));

export const saysFull = (error: unknown) => /disk is full|no space left|quota/i.test(messageOf(error));

/** Reads every page, so it runs only after something has failed, or before a migration. */
export function isDamaged(db: Database): Promise<boolean> {
  return db
    .read((sql) => sql.one<{ quick_check: string }>('PRAGMA quick_check(1)'))
    .then((result) => result.quick_check !== 'ok', saysDamaged);
}
