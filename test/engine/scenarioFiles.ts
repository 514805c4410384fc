import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { PlanMetrics } from './checker/measurePlan';
import type { EngineRequest } from '../../modules/packing-engine/src/types';

const SCENARIO_DIRECTORY = join(__dirname, 'scenarios');

type Bound = number | { min?: number; max?: number };
type Scenario = {
  description: string;
  request: EngineRequest;
  expected: Partial<Record<keyof PlanMetrics, Bound>>;
};

/** Names such as "stops/two-stops-get-zones". */
export function listScenarioNames(): string[] {
  return readdirSync(SCENARIO_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.json'))
    .map((path) => path.replace(/\.json$/, ''))
    .sort();
}

export function readScenario(name: string): Scenario {
  return JSON.parse(readFileSync(join(SCENARIO_DIRECTORY, `${name}.json`), 'utf8'));
}

export function findUnmetExpectations(
  { expected }: Scenario,
  metrics: Record<string, number>,
): string[] {
  return Object.entries(expected).flatMap(([name, bound]) => {
    const { min = -Infinity, max = Infinity } =
      typeof bound === 'number' ? { min: bound, max: bound } : bound;
    const isMet = metrics[name] >= min && metrics[name] <= max;
    return isMet ? [] : [`${name}=${metrics[name]}, expected ${JSON.stringify(bound)}`];
  });
}
