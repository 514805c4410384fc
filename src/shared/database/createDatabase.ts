import type { Database, SqlConnection } from './database';
import { createTaskQueue } from '../async/createTaskQueue';

/** Opens the connection on first use and serializes access, so transactions never interleave. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createTaskQueue();
  let openedConnection: SqlConnection | undefined;

  function enqueueAccess<Result>(access: (connection: SqlConnection) => Promise<Result>) {
    return enqueueTask(async () => {
      if (!openedConnection) {
        const connection = await openConnection();
        await connection.execute('PRAGMA foreign_keys = ON');
        openedConnection = connection;
      }
      return access(openedConnection);
    });
  }

  return {
    run: (sql, parameters) => enqueueAccess((connection) => connection.run(sql, parameters)),
    query: (sql, parameters) => enqueueAccess((connection) => connection.query(sql, parameters)),
    transact: (callback) =>
      enqueueAccess(async (connection) => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await callback(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK fails where SQLite has already rolled back, as it does on a full disk.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
