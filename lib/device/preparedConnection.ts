import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Connection, SqlValue } from '@/lib/db/database';

/**
 * Prepares each statement once. expo-sqlite's own helpers prepare and finalize on every call, and each of
 * those trips waits for the screen to finish drawing. Values are always bound, so the statements are few.
 */
export function preparedConnection(database: SQLiteDatabase): Connection {
  const prepared = new Map<string, SQLiteStatement>();

  async function getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      return await (await statement.executeAsync<Row>(params)).getAllAsync();
    } catch (error) {
      // A statement that failed reports its error again when it is finalized.
      prepared.delete(source);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return { getAllAsync, execAsync: (source) => database.execAsync(source) };
}
