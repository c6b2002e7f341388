export type SqlValue = string | number | null;

export interface SqliteConnection {
  /**
   * Runs one statement and returns each row as an array in column order.
   * Statements run in call order on a single connection.
   */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
}

export interface SqliteService {
  /** Opens the app's only database, creating its file when it is missing. */
  openDatabase(): Promise<SqliteConnection>;
}
