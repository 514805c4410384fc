import stringify from 'safe-stable-stringify';

import { getIncomingUri } from './incomingFiles';
import { parsePlanFile, PLAN_FILE, serializePlanFile, type PlanFileProblem } from './planFile';
import {
  addPlan,
  completePlanDocument,
  loadPlanDocument,
  savePlanAs,
  selectPlanEntry,
  type PlanDocument,
} from '../../../entities/plan';
import { createFileName } from '../../../shared/files/createFileName';
import type { ExternalFile } from '../../../shared/services/services';
import type { StoreThunk } from '../../../store/createStore';

export type PlanImportProblem = PlanFileProblem | 'unreadable' | 'not-stored';

export type PlanImportResult =
  { status: 'imported'; planId: string } | { status: PlanImportProblem };

export function sharePlanFile(document: PlanDocument): StoreThunk<void> {
  return (_dispatch, _getState, { files }) =>
    files.shareText({
      fileName: createFileName(document.plan.name, PLAN_FILE.extension),
      mimeType: PLAN_FILE.mimeType,
      text: serializePlanFile(document),
    });
}

/** Everything but the name and the origin, which may differ between copies of one plan. */
function serializeContent({ plan, vehicles, placements }: PlanDocument): string {
  const content = { ...plan, name: '', imported: false };
  return stringify([content, vehicles.map(({ vehicleSnapshot }) => vehicleSnapshot), placements]);
}

/** The file's own id, unless that belongs to a stored plan with other content. */
function choosePlanId(document: PlanDocument): StoreThunk<string> {
  return async (dispatch, getState, { crypto }) => {
    const { id } = document.plan;
    if (!selectPlanEntry(getState(), id)) return id;
    const storedDocument = await dispatch(loadPlanDocument(id));
    const content = serializeContent(document);
    const isSamePlan = storedDocument !== null && serializeContent(storedDocument) === content;
    return isSamePlan ? id : crypto.computeSha256(content);
  };
}

/** Lists the plan under Plans, once however often its file is opened. Resolves to its id. */
function storeImportedPlan(document: PlanDocument): StoreThunk<string> {
  return async (dispatch, getState) => {
    const id = await dispatch(choosePlanId(document));
    const entry = selectPlanEntry(getState(), id);
    if (!entry) {
      const plan = { ...document.plan, id, imported: true };
      await dispatch(addPlan(completePlanDocument({ ...document, plan }), null));
    } else if (!entry.isSaved) {
      await dispatch(savePlanAs(id, entry.name));
    }
    return id;
  };
}

function importPlanFile(file: ExternalFile): StoreThunk<PlanImportResult> {
  return async (dispatch) => {
    if (file.sizeBytes > PLAN_FILE.maxSizeBytes) return { status: 'oversize' };
    const bytes = await file.readBytes().catch(() => null);
    if (bytes === null) return { status: 'unreadable' };
    const document = parsePlanFile(bytes);
    if (typeof document === 'string') return { status: document };
    return dispatch(storeImportedPlan(document)).then(
      (planId) => ({ status: 'imported', planId }),
      () => ({ status: 'not-stored' }),
    );
  };
}

/** Imports the file that the system handed to the app. */
export function importIncomingFile(fileIndex: number): StoreThunk<PlanImportResult> {
  return async (dispatch, _getState, { files }) => {
    const uri = getIncomingUri(fileIndex);
    const file = uri === undefined ? null : await files.openFile(uri).catch(() => null);
    return file ? dispatch(importPlanFile(file)) : { status: 'unreadable' };
  };
}

/** Imports the file that the user picks. Resolves to null when the user cancels. */
export function importPickedFile(): StoreThunk<PlanImportResult | null> {
  return (dispatch, _getState, { files }) =>
    files.pickFile().then(
      (file) => file && dispatch(importPlanFile(file)),
      () => ({ status: 'unreadable' }),
    );
}
