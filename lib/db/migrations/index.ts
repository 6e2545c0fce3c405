import type { Migration } from './runner';
import { VERSION_1 } from './version1';
import { version2 } from './version2';

/** Entry N takes a database from version N to N + 1. */
export const MIGRATIONS: readonly Migration[] = [VERSION_1, version2];
