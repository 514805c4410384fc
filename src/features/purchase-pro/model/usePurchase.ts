import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';

import { applyBillingResult, type PurchaseOutcome } from './purchaseThunks';
import type { ProductResult } from '../../../../modules/store-billing/src/types';
import { useServices } from '../../../shared/services/ServicesContext';
import { useSingleFlight } from '../../../shared/ui';
import { useStoreDispatch } from '../../../store/hooks';

export type PurchaseAction = 'buy' | 'restore';
export type PurchaseProblem = Exclude<PurchaseOutcome, 'owned'>;

/** The state of the paywall. `onUnlocked` runs when Buy or Restore has unlocked Pro. */
export function usePurchase(onUnlocked: (action: PurchaseAction) => void) {
  const { billing } = useServices();
  const dispatch = useStoreDispatch();
  const [price, setPrice] = useState<string | null>(null);
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);
  const [lastAction, setLastAction] = useState<PurchaseAction | null>(null);

  const loadPrice = useCallback(() => {
    async function applyProduct(product: ProductResult) {
      if (product.status === 'available') return setPrice(product.displayPrice);
      const outcome = await dispatch(applyBillingResult(product));
      if (outcome !== 'owned') setProblem(outcome);
    }
    void billing.getProduct().then(applyProduct);
  }, [billing, dispatch]);
  useEffect(loadPrice, [loadPrice]);

  const [runAction, isRunning] = useSingleFlight(async (action: PurchaseAction) => {
    setProblem(null);
    setLastAction(action);
    const outcome = await dispatch(applyBillingResult(await billing[action]()));
    if (outcome !== 'owned') return setProblem(outcome);
    void notificationAsync(NotificationFeedbackType.Success);
    onUnlocked(action);
  });

  function retryPrice() {
    setProblem(null);
    loadPrice();
  }

  return { price, problem, runningAction: isRunning ? lastAction : null, runAction, retryPrice };
}
