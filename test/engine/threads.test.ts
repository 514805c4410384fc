// CI also runs this file under ThreadSanitizer.
import { createRequest, createVehicle } from './builders';
import { findViolations } from './checker/findViolations';
import { createDistinctCartons } from './longRequest';
import { runEngine } from './runEngine';

const TIME_LIMIT_MS = 1500;

test.each([1, 9])(
  'four threads give a valid plan with %i vehicles available',
  async (available) => {
    const request = createRequest({
      items: createDistinctCartons(150),
      vehicles: [createVehicle('van', [3000, 1800, 1800], { available })],
      options: { timeLimitMs: TIME_LIMIT_MS, threadCount: 4 },
    });
    expect(findViolations(request, await runEngine(request))).toEqual([]);
  },
);
