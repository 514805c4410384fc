/** Caps the time of one frame, so that a stall does not skip part of an animation. */
const MAX_FRAME_MS = 100;

type Animation<State> = {
  isAnimating: (state: State) => boolean;
  advance: (state: State, elapsedMs: number) => State;
};

export type AnimatedStore<State> = {
  getState: () => State;
  update: (change: (state: State) => State) => void;
  /** `isMidAnimation` is true for a frame that another one follows. */
  subscribe: (listener: (isMidAnimation: boolean) => void) => () => void;
};

/**
 * State that changes on every frame, kept outside React. It requests frames only while it
 * animates and has a listener.
 */
export function createAnimatedStore<State>(
  initialState: State,
  { isAnimating, advance }: Animation<State>,
): AnimatedStore<State> {
  const listeners = new Set<(isMidAnimation: boolean) => void>();
  let state = initialState;
  let isFrameRequested = false;

  function requestFrame(previousTimeMs?: number) {
    if (isFrameRequested || listeners.size === 0 || !isAnimating(state)) return;
    isFrameRequested = true;
    requestAnimationFrame((timeMs) => {
      isFrameRequested = false;
      if (!isAnimating(state)) return;
      state = advance(state, Math.min(timeMs - (previousTimeMs ?? timeMs), MAX_FRAME_MS));
      listeners.forEach((listener) => listener(isAnimating(state)));
      requestFrame(timeMs);
    });
  }

  return {
    getState: () => state,
    update(change) {
      const nextState = change(state);
      if (nextState === state) return;
      state = nextState;
      listeners.forEach((listener) => listener(false));
      requestFrame();
    },
    subscribe(listener) {
      listeners.add(listener);
      requestFrame();
      return () => void listeners.delete(listener);
    },
  };
}
