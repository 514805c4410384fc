import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../shared/database/database';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('stowline.db');
  return {
    execute: (script) => database.execAsync(script),
    async run(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
