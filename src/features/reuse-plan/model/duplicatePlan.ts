import {
  addPlan,
  completePlanDocument,
  MAX_PLAN_NAME_LENGTH,
  type PlanDocument,
} from '../../../entities/plan';
import type { StoreThunk } from '../../../store/createStore';

/** The first half of a surrogate pair at the end of a text. */
const SPLIT_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Shortens `name` to make room for `suffix`. */
function createCopyName(name: string, suffix: string): string {
  const shortName = name.slice(0, MAX_PLAN_NAME_LENGTH - suffix.length - 1);
  return `${shortName.replace(SPLIT_SURROGATE_PATTERN, '')} ${suffix}`;
}

export function duplicatePlan(document: PlanDocument, nameSuffix: string): StoreThunk<void> {
  return (dispatch, _getState, { crypto }) => {
    const name = createCopyName(document.plan.name, nameSuffix);
    const createdAt = new Date().toISOString();
    const plan = { ...document.plan, id: crypto.createUuid(), name, createdAt };
    return dispatch(addPlan(completePlanDocument({ ...document, plan }), null));
  };
}
