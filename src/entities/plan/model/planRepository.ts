import { planDocumentSchema, type PlanDocument } from './planSchema';
import { planSummarySchema, type PlanSummary } from './planSummary';
import type { Database, SqlConnection } from '../../../shared/database/database';
import { parseJson } from '../../../shared/database/parseJson';

/** A plan is listed under Plans, or is the last result of a folder, or both. */
export type PlanEntry = PlanSummary & { isSaved: boolean; lastResultOfFolderId: string | null };

type EntryRow = { summary: string; is_saved: number; last_result_of_folder_id: string | null };

/** Oldest first. Unreadable rows are counted and stay in the table. */
export async function readPlanEntries(database: Database) {
  const rows = await database.query<EntryRow>(
    'SELECT summary, is_saved, last_result_of_folder_id FROM plans ORDER BY rowid',
  );
  const entries = rows.flatMap((row): PlanEntry[] => {
    const summary = parseJson(row.summary, planSummarySchema);
    const lastResultOfFolderId = row.last_result_of_folder_id;
    return summary ? [{ ...summary, isSaved: row.is_saved === 1, lastResultOfFolderId }] : [];
  });
  return { entries, unreadableCount: rows.length - entries.length };
}

/** Returns null when the plan is missing or unreadable. */
export async function readPlanDocument(database: Database, planId: string) {
  const rows = await database.query<{ document: string }>(
    'SELECT document FROM plans WHERE id = ?',
    [planId],
  );
  return rows.length > 0 ? parseJson(rows[0].document, planDocumentSchema) : null;
}

/** Takes over from the folder's previous last result, which a trigger deletes unless it is saved. */
export async function insertPlan(
  connection: SqlConnection,
  { isSaved, lastResultOfFolderId, ...summary }: PlanEntry,
  document: PlanDocument,
): Promise<void> {
  await connection.run(
    'UPDATE plans SET last_result_of_folder_id = NULL WHERE last_result_of_folder_id = ?',
    [lastResultOfFolderId],
  );
  await connection.run(
    `INSERT INTO plans (id, last_result_of_folder_id, is_saved, summary, document)
     VALUES (?, ?, ?, ?, ?)`,
    [
      summary.id,
      lastResultOfFolderId,
      Number(isSaved),
      JSON.stringify(summary),
      JSON.stringify(document),
    ],
  );
}

export function updateSavedPlanName(database: Database, planId: string, name: string) {
  return database.run(
    `UPDATE plans SET is_saved = 1, summary = json_set(summary, '$.name', ?),
       document = json_set(document, '$.plan.name', ?)
     WHERE id = ?`,
    [name, name, planId],
  );
}
