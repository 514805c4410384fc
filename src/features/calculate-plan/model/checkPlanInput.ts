import type { PlanInput } from './planInput';
import { findFitProblem } from '../../../../modules/packing-engine/src/fit';
import { createEngineItem, type CargoItem } from '../../../entities/cargo';
import { MAX_PLAN_UNIT_COUNT } from '../../../entities/plan';
import { sumBy } from '../../../shared/collections/collections';

/** An item of which no allowed vehicle can carry a single unit. */
type UnfitItem = { item: CargoItem; reason: 'too-large' | 'too-heavy' };

export type InputCheck = {
  /** Why the input cannot be calculated; null when it can. */
  blocker: 'no-cargo' | 'too-many-units' | 'no-vehicles' | 'nothing-fits' | null;
  unitCount: number;
  unfitItems: UnfitItem[];
};

export function checkPlanInput({ items, allowedVehicles }: PlanInput): InputCheck {
  const unitCount = sumBy(items, (item) => item.qty);
  const createBlockedCheck = (blocker: InputCheck['blocker']) => ({
    blocker,
    unitCount,
    unfitItems: [],
  });
  if (unitCount === 0) return createBlockedCheck('no-cargo');
  if (unitCount > MAX_PLAN_UNIT_COUNT) return createBlockedCheck('too-many-units');
  if (allowedVehicles.length === 0) return createBlockedCheck('no-vehicles');

  const unfitItems = items.flatMap((item) => {
    const reason = findFitProblem(createEngineItem(item), allowedVehicles);
    return reason ? [{ item, reason }] : [];
  });
  const blocker = unfitItems.length === items.length ? 'nothing-fits' : null;
  return { blocker, unitCount, unfitItems };
}
