import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Connection, SqlValue } from '@/lib/db/connection';

/**
 * Prepares each statement once. expo-sqlite's own helpers prepare and finalize on every call, and each of
 * those trips waits for the screen to finish drawing. Values are always bound, so the statements are few.
 */
export function preparedConnection(database: SQLiteDatabase): Connection {
  // A statement that is in use is out of its list, since two queries that ran on it together would mix their rows.
  const prepared = new Map<string, SQLiteStatement[]>();

  async function getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    const idle = prepared.get(source) ?? [];
    prepared.set(source, idle);
    const statement = idle.pop() ?? (await database.prepareAsync(source));
    try {
      const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
      idle.push(statement);
      return rows;
    } catch (error) {
      // A statement that failed reports its error again when it is finalized.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return { getAllAsync, execAsync: (source) => database.execAsync(source) };
}
