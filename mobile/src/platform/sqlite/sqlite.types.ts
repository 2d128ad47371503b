type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement, and returns each row as an array of column values. */
  executeSql(sql: string, parameters?: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Creates the file if it does not exist. */
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** Rejects if the database is open or does not exist. */
  deleteDatabase(fileName: string): Promise<void>;
}
