import { createLoadModels } from './loadModel';
import { checkCounts, checkFormat } from './resultRules';
import { SEQUENCE_RULES } from './sequenceRules';
import { STABILITY_RULES, checkReportedStackStates } from './stabilityRules';
import { VEHICLE_RULES } from './vehicleRules';
import type { Violation, Violations } from './violation';
import type { EngineRequest, EngineResult } from '../../../modules/packing-engine/src/types';

/** A broken plan can violate a rule once per pair of units. */
const MAX_VIOLATION_COUNT_PER_CHECK = 5;

const LOAD_CHECKS = [
  ...VEHICLE_RULES,
  ...STABILITY_RULES,
  ...SEQUENCE_RULES,
  checkReportedStackStates,
];

function takeFirstViolations(violations: Violations): Violation[] {
  const firstViolations = [];
  for (const violation of violations) {
    firstViolations.push(violation);
    if (firstViolations.length === MAX_VIOLATION_COUNT_PER_CHECK) break;
  }
  return firstViolations;
}

/** Checks a result against every rule of docs/load-rules.md. */
export function findViolations(request: EngineRequest, result: EngineResult): Violation[] {
  const formatViolations = takeFirstViolations(checkFormat(request, result));
  if (formatViolations.length > 0) return formatViolations;
  const loadViolations = createLoadModels(request, result).flatMap((load) =>
    LOAD_CHECKS.map((checkLoad) => checkLoad(load)),
  );
  return [checkCounts(request, result), ...loadViolations].flatMap(takeFirstViolations);
}
