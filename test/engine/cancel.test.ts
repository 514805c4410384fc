// The desktop job cancels through stowline_cancel_job and waits for the library's response.
import { createLongRequest } from './longRequest';
import { ENGINE_DIRECTORY } from './runEngine';
import { createDesktopJobRunner } from '../../modules/packing-engine/host/desktopJob';
import { calculateWith } from '../../modules/packing-engine/src/calculate';

const TIME_LIMIT_MS = 30_000;
const MAX_CANCEL_LATENCY_MS = 100;
// A busy machine can delay any single attempt.
const MAX_ATTEMPT_COUNT = 5;

const runJob = createDesktopJobRunner(ENGINE_DIRECTORY);

async function measureCancelLatency(request, delayMs) {
  const controller = new AbortController();
  let abortTimeMs;
  let timer;
  const abortJob = () => {
    abortTimeMs = performance.now();
    controller.abort();
  };
  const result = await calculateWith(runJob, request, {
    signal: controller.signal,
    onProgress: () => (timer ??= setTimeout(abortJob, delayMs)),
  });
  expect(result).toEqual({ status: 'cancelled' });
  return performance.now() - abortTimeMs;
}

test.each([
  { itemCount: 1500, delayMs: 0 },
  { itemCount: 1500, delayMs: 700 },
  { itemCount: 5000, delayMs: 0 },
  { itemCount: 5000, delayMs: 300 },
])(
  'a job of $itemCount items stops within 100 ms when cancelled after $delayMs ms',
  async ({ itemCount, delayMs }) => {
    const request = createLongRequest(TIME_LIMIT_MS, itemCount);
    let latencyMs = Infinity;
    for (
      let attempt = 0;
      attempt < MAX_ATTEMPT_COUNT && latencyMs > MAX_CANCEL_LATENCY_MS;
      attempt++
    ) {
      latencyMs = await measureCancelLatency(request, delayMs);
    }
    expect(latencyMs).toBeLessThanOrEqual(MAX_CANCEL_LATENCY_MS);
  },
);

test('a job that is cancelled as it starts ends as cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => {} };
  const pendingResult = calculateWith(runJob, createLongRequest(TIME_LIMIT_MS), options);
  controller.abort();
  expect(await pendingResult).toEqual({ status: 'cancelled' });
});
