export type SqlValue = string | number | null;

/** What the app needs from SQLite. */
export interface Connection {
  execAsync(source: string): Promise<void>;

  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}
