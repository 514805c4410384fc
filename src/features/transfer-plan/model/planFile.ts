import { ensureString } from 'ensure-string';
import { z } from 'zod';

import { isConsistentPlan } from './isConsistentPlan';
import {
  completePlanDocument,
  planDocumentSchema,
  type PlanDocument,
} from '../../../entities/plan';
import { parseJson } from '../../../shared/database/parseJson';

export const PLAN_FILE = {
  extension: 'loadplan',
  mimeType: 'application/vnd.stowline.loadplan+json',
  maxSizeBytes: 20 * 1024 * 1024,
};

export type PlanFileProblem = 'corrupt' | 'newer-version' | 'oversize';

const newerFileSchema = z.object({ format: z.literal('loadplan'), version: z.int().min(2) });

export function serializePlanFile(document: PlanDocument): string {
  return JSON.stringify(document);
}

/** Trusts no derived figure of the file: they are recomputed from its placements. */
export function parsePlanFile(bytes: Uint8Array): PlanDocument | PlanFileProblem {
  const json = ensureString(bytes);
  const document = parseJson(json, planDocumentSchema);
  if (document === null) return parseJson(json, newerFileSchema) ? 'newer-version' : 'corrupt';
  return isConsistentPlan(document) ? completePlanDocument(document) : 'corrupt';
}
