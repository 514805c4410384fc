// Tables with an `id` and a JSON `document` column.
import type { ZodType } from 'zod';

import type { SqlConnection } from './database';
import { parseJson } from './parseJson';

type DocumentTable = 'folders' | 'cargo_items' | 'vehicles' | 'vehicle_choices';

/** Reads a table in insertion order. Unreadable rows are counted and stay in the table. */
export async function readDocuments<Document>(
  connection: Pick<SqlConnection, 'query'>,
  table: DocumentTable,
  schema: ZodType<Document>,
): Promise<{ documents: Document[]; unreadableCount: number }> {
  const rows = await connection.query<{ document: string }>(
    `SELECT document FROM ${table} ORDER BY rowid`,
  );
  const documents = rows
    .map((row) => parseJson(row.document, schema))
    .filter((document) => document !== null);
  return { documents, unreadableCount: rows.length - documents.length };
}

export function writeDocument(
  connection: Pick<SqlConnection, 'run'>,
  table: Exclude<DocumentTable, 'cargo_items'>,
  document: { id: string },
): Promise<void> {
  return connection.run(
    `INSERT INTO ${table} (id, document) VALUES (?, ?)
     ON CONFLICT (id) DO UPDATE SET document = excluded.document`,
    [document.id, JSON.stringify(document)],
  );
}

export function deleteDocuments(
  connection: Pick<SqlConnection, 'run'>,
  table: DocumentTable,
  ids: string[],
): Promise<void> {
  return connection.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}
