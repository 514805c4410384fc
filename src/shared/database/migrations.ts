import type { Database } from './database';

/** Entry n upgrades version n to n + 1. A released entry never changes. */
const MIGRATIONS = [
  `CREATE TABLE folders (id TEXT PRIMARY KEY, document TEXT NOT NULL);
   CREATE TABLE cargo_items (
     id TEXT PRIMARY KEY,
     folder_id TEXT REFERENCES folders (id) ON DELETE CASCADE,
     document TEXT NOT NULL
   );
   CREATE INDEX cargo_items_by_folder ON cargo_items (folder_id);
   CREATE TABLE vehicles (id TEXT PRIMARY KEY, document TEXT NOT NULL);
   CREATE TABLE vehicle_choices (
     id TEXT PRIMARY KEY REFERENCES folders (id) ON DELETE CASCADE,
     document TEXT NOT NULL
   );
   CREATE TABLE plans (
     id TEXT PRIMARY KEY,
     last_result_of_folder_id TEXT UNIQUE REFERENCES folders (id) ON DELETE SET NULL,
     is_saved INTEGER NOT NULL,
     summary TEXT NOT NULL,
     document TEXT NOT NULL
   );
   CREATE TRIGGER delete_unreachable_plan AFTER UPDATE ON plans
   WHEN NEW.last_result_of_folder_id IS NULL AND NOT NEW.is_saved
   BEGIN DELETE FROM plans WHERE id = NEW.id; END;`,
];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`database version ${storedVersion} is above the supported ${MIGRATIONS.length}`);
  }
}

/** Brings the schema up to date. Throws NewerDatabaseError, without writing, for a newer one. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: storedVersion }] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError(storedVersion);
  if (storedVersion === MIGRATIONS.length) return;
  await database.transact(async (connection) => {
    for (const script of MIGRATIONS.slice(storedVersion)) await connection.execute(script);
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
