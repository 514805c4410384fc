import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { selectIsPro } from '../../entities/entitlement';
import { routes, type PaywallReason } from '../../shared/navigation/routes';
import { useStoreSelector } from '../../store/hooks';

/** Returns the function that opens the paywall. `onUnlocked` runs if the user comes back with Pro. */
export function useProGate(reason: PaywallReason, onUnlocked: () => void) {
  const isFocused = useIsFocused();
  const isPro = useStoreSelector(selectIsPro);
  const isAwaitingReturnRef = useRef(false);

  const handleFocus = useEffectEvent(() => {
    if (isAwaitingReturnRef.current && isPro) onUnlocked();
    isAwaitingReturnRef.current = false;
  });

  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  return function openPaywall() {
    isAwaitingReturnRef.current = true;
    router.navigate(routes.paywall(reason));
  };
}
