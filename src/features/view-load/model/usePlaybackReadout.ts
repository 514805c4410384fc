import { useEffect, useState } from 'react';

import type { AnimatedStore } from './animatedStore';
import type { Playback } from './playback';

/** Figures change at a rate that can be read, and React renders far less often than the scene. */
const READOUT_INTERVAL_MS = 160;

/** The playback for text and bars: throttled while it plays, and exact otherwise. */
export function usePlaybackReadout(store: AnimatedStore<Playback>): Playback {
  const [playback, setPlayback] = useState(store.getState);
  useEffect(() => {
    let lastReadoutMs = 0;
    return store.subscribe((isMidAnimation) => {
      const nowMs = performance.now();
      if (isMidAnimation && nowMs - lastReadoutMs < READOUT_INTERVAL_MS) return;
      lastReadoutMs = nowMs;
      setPlayback(store.getState());
    });
  }, [store]);
  return playback;
}
