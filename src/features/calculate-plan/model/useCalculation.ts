import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { calculatePlan, type FailureCause } from './calculatePlan';
import type { PlanInput } from './planInput';
import { useSingleFlight } from '../../../shared/ui';
import { useStoreDispatch } from '../../../store/hooks';

const FEEDBACK_TYPES = {
  done: NotificationFeedbackType.Success,
  partial: NotificationFeedbackType.Warning,
  failed: NotificationFeedbackType.Error,
};

type Handlers = { onFinished: (planId: string) => void; onQuotaExceeded: () => void };

/** Runs one calculation at a time. Leaving the screen cancels it. */
export function useCalculation(input: PlanInput, { onFinished, onQuotaExceeded }: Handlers) {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const controllerRef = useRef<AbortController>(null);
  const [progressRatio, setProgressRatio] = useState(0);
  const [failureCause, setFailureCause] = useState<FailureCause | null>(null);

  const cancelCalculation = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelCalculation, [cancelCalculation]));

  const [startCalculation, isCalculating] = useSingleFlight(async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgressRatio(0);
    setFailureCause(null);

    const outcome = await dispatch(calculatePlan(input, { signal, onProgress: setProgressRatio }));
    // A Cancel during the final write is too late: that result is stored and counted, so it is shown.
    if (outcome.status === 'cancelled' || !navigation.isFocused()) return;
    if (outcome.status === 'quota-exceeded') return onQuotaExceeded();

    void notificationAsync(FEEDBACK_TYPES[outcome.status]);
    if (outcome.status === 'failed') setFailureCause(outcome.cause);
    else onFinished(outcome.planId);
  });

  return { startCalculation, cancelCalculation, isCalculating, progressRatio, failureCause };
}
