import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection } from '../../src/shared/database/database';

const sqlJs = initSqlJs();

/** Real SQLite in memory, empty or loaded from the bytes of a database file. */
export async function openMemoryDatabase(fileBytes?: Uint8Array): Promise<Database> {
  return new (await sqlJs).Database(fileBytes);
}

export function createMemoryConnection(database: Database): SqlConnection {
  return {
    execute: async (script) => void database.exec(script),
    run: async (sql, parameters) => void database.run(sql, parameters),
    async query<Row>(sql: string, parameters = []) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
      return values.map(
        (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
      );
    },
  };
}
