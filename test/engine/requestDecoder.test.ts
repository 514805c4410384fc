// Sends the C++ library number arrays that the TypeScript validation would never produce.
import { STEP_DECK_FIGURES, createRequest, createVehicle } from './builders';
import { ENGINE_DIRECTORY } from './runEngine';
import { createDesktopJobRunner } from '../../modules/packing-engine/host/desktopJob';
import { decodeResponse } from '../../modules/packing-engine/src/decodeResponse';
import { encodeRequest } from '../../modules/packing-engine/src/encodeRequest';

const axles = [{ posMm: 3000, maxKg: 9000, emptyKg: 1000 }];
const request = createRequest({
  vehicles: [createVehicle('trailer', [6000, 2400, 2400], { ...STEP_DECK_FIGURES, axles })],
});
const validValues = encodeRequest(request);
const runJob = createDesktopJobRunner(ENGINE_DIRECTORY);

async function calculateEncoded(values) {
  const options = { signal: new AbortController().signal, onProgress: () => {} };
  return decodeResponse(await runJob(values, options), request);
}

test('the unchanged request is accepted', async () => {
  expect(await calculateEncoded(validValues)).toMatchObject({ status: 'done' });
});

test.each([NaN, Infinity, -1e18, 1e18])(
  'the value %d is rejected at every index',
  async (value) => {
    for (const index of validValues.keys()) {
      await expect(calculateEncoded(validValues.with(index, value))).rejects.toThrow(
        `at index=${index},`,
      );
    }
  },
);

test('a request is rejected when cut off at any index', async () => {
  for (const index of validValues.keys()) {
    await expect(calculateEncoded(validValues.slice(0, index))).rejects.toThrow(
      'request ends before',
    );
  }
});

test('trailing values are rejected', async () => {
  await expect(calculateEncoded([...validValues, 0])).rejects.toThrow(
    `expected ${validValues.length}`,
  );
});

test.each([
  [{ lengthMm: 600.5 }, 'length_mm=600.5'],
  [{ qty: 5001 }, 'quantity=5001'],
  [{ stop: 21 }, 'stop=21'],
  [{ rotations: [] }, 'rotation_mask=0'],
  [{ shape: 'cylinder' }, 'width_mm=400'],
])('an item with %j is rejected with %s', async (overrides, expectedMessage) => {
  const values = encodeRequest({ ...request, items: [{ ...request.items[0], ...overrides }] });
  await expect(calculateEncoded(values)).rejects.toThrow(expectedMessage);
});

test('a fitting rotation that exceeds the cargo space is rejected', async () => {
  const values = encodeRequest({ ...request, items: [{ ...request.items[0], lengthMm: 9000 }] });
  await expect(calculateEncoded(values.with(-1, 1))).rejects.toThrow('fitting_rotation_mask=1');
});
