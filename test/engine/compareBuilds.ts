// Usage: tsx test/engine/compareBuilds.ts ENGINE_DIRECTORY...
// Fails unless every build gives the same plans at every thread count, as two phones must.
import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { createRequestArbitrary } from './arbitraries';
import { runEngine } from './runEngine';
import { readScenario } from './scenarioFiles';

const THREAD_COUNTS = [1, 3];
const SCENARIO_NAMES = [
  'scale/units-50',
  'shapes/drums-honeycomb',
  'shapes/rolls-horizontal',
  'stops/axle-needs-center-lane',
  'stops/full-trailer-3-stops',
];
const REQUESTS = [
  ...SCENARIO_NAMES.map((name) => readScenario(name).request),
  ...fc.sample(createRequestArbitrary(), { seed: 1, numRuns: 5 }),
];

/** One short hash per request, so that a difference points to its request. */
async function hashPlans(engineDirectory: string, threadCount: number): Promise<string> {
  const hashes = [];
  for (const request of REQUESTS) {
    const result = await runEngine({ ...request, options: { threadCount } }, engineDirectory);
    hashes.push(createHash('sha256').update(JSON.stringify(result)).digest('hex').slice(0, 8));
  }
  return hashes.join(' ');
}

async function compareBuilds(engineDirectories: string[]) {
  const distinctHashes = new Set<string>();
  for (const engineDirectory of engineDirectories) {
    for (const threadCount of THREAD_COUNTS) {
      const hashes = await hashPlans(engineDirectory, threadCount);
      console.log(`${hashes}  ${engineDirectory} threadCount=${threadCount}`);
      distinctHashes.add(hashes);
    }
  }
  if (distinctHashes.size !== 1)
    throw new Error(`distinctHashCount=${distinctHashes.size}, expected 1`);
}

void compareBuilds(process.argv.slice(2));
