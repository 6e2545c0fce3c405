import type { Sql } from '@/lib/db/database';
import { schedulesOf } from '@/lib/db/queries/scheduling';
import { serviceTypes } from '@/lib/db/tables';
import { serviceNamesIn } from '@/lib/i18n/termsText';

/** Gives a function that names the service of any of these clients' charges. */
export const serviceNamer = async (sql: Sql, clientIds: readonly string[]) =>
  serviceNamesIn({
    serviceTypes: await serviceTypes.list(sql),
    schedules: await schedulesOf(sql, clientIds),
  });
