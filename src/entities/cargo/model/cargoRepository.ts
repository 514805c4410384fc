import type { CargoItem } from './cargoSchema';
import type { SqlConnection } from '../../../shared/database/database';

/** Inserts or updates all items in one statement; a statement per item takes seconds at 5,000. */
export function writeCargoItems(
  connection: Pick<SqlConnection, 'run'>,
  items: readonly CargoItem[],
): Promise<void> {
  return connection.run(
    `INSERT INTO cargo_items (id, folder_id, document)
     SELECT value ->> 'id', value ->> 'folderId', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET folder_id = excluded.folder_id, document = excluded.document`,
    [JSON.stringify(items)],
  );
}
