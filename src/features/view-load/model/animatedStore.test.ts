import { createAnimatedStore } from './animatedStore';

let pendingFrames: FrameRequestCallback[] = [];

beforeEach(() => {
  pendingFrames = [];
  globalThis.requestAnimationFrame = (callback) => pendingFrames.push(callback);
});

function runFrames(...timesMs: number[]) {
  for (const timeMs of timesMs) pendingFrames.splice(0).forEach((callback) => callback(timeMs));
}

/** Its state is the remaining time in milliseconds. */
function startCountdown(durationMs: number) {
  const store = createAnimatedStore(0, {
    isAnimating: (remainingMs) => remainingMs > 0,
    advance: (remainingMs, elapsedMs) => remainingMs - elapsedMs,
  });
  const unsubscribe = store.subscribe(() => undefined);
  store.update(() => durationMs);
  return { store, unsubscribe };
}

test('a frame advances the state by the time since the previous one', () => {
  const { store } = startCountdown(100);
  runFrames(1000, 1016, 1032);
  expect(store.getState()).toBe(68);
});

test('no frame is requested once the animation has ended', () => {
  startCountdown(16);
  runFrames(1000, 1016);
  expect(pendingFrames).toEqual([]);
});

test('no frame is requested without a listener', () => {
  startCountdown(1000).unsubscribe();
  runFrames(1000);
  expect(pendingFrames).toEqual([]);
});

test('a stall advances the state by 100 ms at most', () => {
  const { store } = startCountdown(1000);
  runFrames(1000, 9000);
  expect(store.getState()).toBe(900);
});
