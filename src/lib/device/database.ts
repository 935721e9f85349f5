export type SqlValue = string | number | null;

/** One SQLite connection. `parameters` bind to `?` or `?N` placeholders. */
export interface Database {
  /** Runs one or more statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
