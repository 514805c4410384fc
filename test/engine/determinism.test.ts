import { runEngine } from './runEngine';
import { readScenario } from './scenarioFiles';

function renameIds(entries) {
  // The new ids sort in the opposite order.
  return entries.map((entry, index) => ({ ...entry, id: `${9999 - index}:${entry.id}` }));
}

describe.each(['scale/units-50', 'stops/full-trailer-8-stops'])('%s', (name) => {
  const { request } = readScenario(name);
  let expectedResult;

  beforeAll(async () => {
    expectedResult = await runEngine(request);
  });

  test.each([1, 3])('gives the same plan with threadCount=%i', async (threadCount) => {
    expect(await runEngine({ ...request, options: { threadCount } })).toEqual(expectedResult);
  });

  test('gives the same plan with items and vehicles in reverse order', async () => {
    const items = request.items.toReversed();
    const vehicles = request.vehicles.toReversed();
    expect(await runEngine({ ...request, items, vehicles })).toEqual(expectedResult);
  });

  test('gives the same plan with other ids', async () => {
    const items = renameIds(request.items);
    const vehicles = renameIds(request.vehicles);
    const result = await runEngine({ ...request, items, vehicles });
    const resultWithOriginalIds = JSON.parse(JSON.stringify(result).replace(/"\d{4}:/g, '"'));
    expect(resultWithOriginalIds).toEqual(expectedResult);
  });
});
