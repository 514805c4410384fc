import { useFocusEffect } from 'expo-router';
import { useCallback, type EffectCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Runs `effect` whenever the screen is focused and the app is in the foreground, and its cleanup
 * when either ends. Wrap `effect` in useCallback.
 */
export function useForegroundEffect(effect: EffectCallback): void {
  useFocusEffect(
    useCallback(() => {
      let activeRun: { cleanUp: ReturnType<EffectCallback> } | null = { cleanUp: effect() };
      function endRun() {
        activeRun?.cleanUp?.();
        activeRun = null;
      }
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') activeRun ??= { cleanUp: effect() };
        if (state === 'background') endRun();
      });
      return () => {
        subscription.remove();
        endRun();
      };
    }, [effect]),
  );
}
