import { createBox, createRequest, createVehicle } from './builders';
import type { EngineRequest } from '../../modules/packing-engine/src/types';

/** Cartons of different sizes for five stops. A 13.6 m trailer holds about 900 of them. */
export function createDistinctCartons(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) =>
    createBox(
      `carton-${index}`,
      [300 + ((index * 37) % 401), 250 + ((index * 53) % 307), 200 + ((index * 71) % 311)],
      {
        stop: (index % 5) + 1,
        weightKg: 5 + (index % 13),
      },
    ),
  );
}

/** More cargo than its vehicle holds, so that the search runs until timeLimitMs. */
export function createLongRequest(timeLimitMs: number, itemCount = 1500): EngineRequest {
  return createRequest({
    items: createDistinctCartons(itemCount),
    vehicles: [createVehicle('trailer', [13600, 2480, 2700])],
    options: { timeLimitMs, threadCount: 2 },
  });
}
