import { findViolations } from './checker/findViolations';
import { measurePlan } from './checker/measurePlan';
import { runEngine } from './runEngine';
import { findUnmetExpectations, listScenarioNames, readScenario } from './scenarioFiles';

for (const name of listScenarioNames()) {
  const scenario = readScenario(name);
  test(`${name}: ${scenario.description}`, async () => {
    const result = await runEngine(scenario.request);
    expect(findViolations(scenario.request, result)).toEqual([]);
    expect(findUnmetExpectations(scenario, measurePlan(scenario.request, result))).toEqual([]);
  });
}
