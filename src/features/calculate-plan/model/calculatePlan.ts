import { computeInputHash, createEngineRequest, type PlanInput } from './planInput';
import type { CalculateOptions } from '../../../../modules/packing-engine/src/types';
import {
  consumeTrial,
  getCalculationCharge,
  selectEntitlement,
} from '../../../entities/entitlement';
import { addPlan, createPlanDocument, type PlanDocument } from '../../../entities/plan';
import { selectSettings } from '../../../entities/settings';
import type { StoreThunk } from '../../../store/createStore';

export type FailureCause = 'engine' | 'storage';

type CalculationOutcome =
  | { status: 'done' | 'partial'; planId: string }
  | { status: 'quota-exceeded' }
  | { status: 'cancelled' }
  | { status: 'failed'; cause: FailureCause };

/** Resolves to null when the calculation is cancelled. */
function runEngine(
  input: PlanInput,
  inputHash: string,
  options: CalculateOptions,
): StoreThunk<PlanDocument | null> {
  return async (_dispatch, getState, { packingEngine, crypto }) => {
    const result = await packingEngine.calculate(createEngineRequest(input), options);
    if (result.status === 'cancelled' || options.signal.aborted) return null;

    const { folder, items, mode, category, allowedVehicles } = input;
    const vehicles = mode === 'selected' ? allowedVehicles : [];
    return createPlanDocument(
      {
        name: folder.name,
        inputHash,
        currency: selectSettings(getState()).currency,
        inputSnapshot: { items, stopNames: folder.stopNames, mode, category, vehicles },
        allowedVehicles,
      },
      result,
      crypto.createUuid,
    );
  };
}

/** Stores the folder's last result, then counts the trial. A plan that loads nothing is free. */
function storeResult(document: PlanDocument, folderId: string): StoreThunk<CalculationOutcome> {
  return async (dispatch) => {
    try {
      await dispatch(addPlan(document, folderId));
    } catch {
      return { status: 'failed', cause: 'storage' };
    }
    if (document.placements.length > 0) {
      // The plan is stored, so a counter that cannot be written leaves this calculation free.
      await dispatch(consumeTrial(document.plan.inputHash)).catch(() => undefined);
    }
    return { status: document.plan.status, planId: document.plan.id };
  };
}

/** Checks the quota, runs the engine and stores the plan. Never rejects. */
export function calculatePlan(
  input: PlanInput,
  options: CalculateOptions,
): StoreThunk<CalculationOutcome> {
  return async (dispatch, getState, { crypto }) => {
    try {
      const inputHash = await computeInputHash(input, crypto);
      const charge = getCalculationCharge(selectEntitlement(getState()), inputHash);
      if (charge === 'quota-exceeded') return { status: 'quota-exceeded' };

      const document = await dispatch(runEngine(input, inputHash, options));
      if (document === null) return { status: 'cancelled' };
      return await dispatch(storeResult(document, input.folder.id));
    } catch {
      return { status: 'failed', cause: 'engine' };
    }
  };
}
