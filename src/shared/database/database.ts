export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlConnection {
  /** Runs a script of one or more statements without parameters. */
  execute(script: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends Pick<SqlConnection, 'run' | 'query'> {
  /** Commits all of the callback's statements or none. The callback must use its argument. */
  transact<Result>(callback: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}
