import type { Sample } from './samples';
import { createEngineItem } from '../../src/entities/cargo';
import { addPlan, createPlanDocument, type InputSnapshot } from '../../src/entities/plan';
import type { StoreThunk } from '../../src/store/createStore';

/** Saves the engine's plan for the sample on its own vehicles. Resolves to the plan's id. */
export function addSamplePlan({ folder, vehicles }: Required<Sample>): StoreThunk<string> {
  return async (dispatch, _getState, { packingEngine, crypto }) => {
    const inputSnapshot: InputSnapshot = {
      items: folder.items.map((draft) => ({ ...draft, id: crypto.createUuid(), folderId: null })),
      stopNames: folder.stopNames ?? {},
      mode: 'selected',
      category: 'trucks',
      vehicles,
    };
    const result = await packingEngine.calculate(
      { mode: 'selected', items: inputSnapshot.items.map(createEngineItem), vehicles },
      { signal: new AbortController().signal, onProgress: () => undefined },
    );
    if (result.status === 'cancelled') throw new Error('the engine cancelled without an abort');
    const document = createPlanDocument(
      {
        name: folder.name,
        inputHash: '',
        currency: 'EUR',
        inputSnapshot,
        allowedVehicles: vehicles,
      },
      result,
      crypto.createUuid,
    );
    await dispatch(addPlan(document, null));
    return document.plan.id;
  };
}
