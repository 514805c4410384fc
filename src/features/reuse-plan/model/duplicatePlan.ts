import { addPlan, completePlanDocument, type PlanDocument } from '../../../entities/plan';
import type { StoreThunk } from '../../../store/createStore';

export function duplicatePlan(document: PlanDocument, name: string): StoreThunk<void> {
  return (dispatch, _getState, { crypto }) => {
    const createdAt = new Date().toISOString();
    const plan = { ...document.plan, id: crypto.createUuid(), name, createdAt };
    return dispatch(addPlan(completePlanDocument({ ...document, plan }), null));
  };
}
