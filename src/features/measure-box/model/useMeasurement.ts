import { useCallback, useReducer, useState } from 'react';

import { createSceneReader, FINDING_FLOOR } from './arScene';
import { getMeasureStep, INITIAL_MEASUREMENT, reduceMeasurement } from './measurement';
import { useForegroundEffect } from '../../../shared/react/useForegroundEffect';
import { useServices } from '../../../shared/services/ServicesContext';

/** Runs an AR session while the screen is visible, and holds what the user measures in it. */
export function useMeasurement() {
  const { arMeasure } = useServices();
  const [scene, setScene] = useState(FINDING_FLOOR);
  const [measurement, updateMeasurement] = useReducer(reduceMeasurement, INITIAL_MEASUREMENT);
  const [hasFailed, setHasFailed] = useState(false);

  useForegroundEffect(
    useCallback(() => {
      if (hasFailed) return;
      const readScene = createSceneReader();
      const onFailure = () => setHasFailed(true);
      const unsubscribe = arMeasure.subscribe({
        onFrame: (frame) => setScene(readScene(frame)),
        onFailure,
      });
      arMeasure.start().catch(onFailure);
      return () => {
        unsubscribe();
        void arMeasure.stop();
        setScene(FINDING_FLOOR);
        updateMeasurement({ type: 'sessionEnded' });
      };
    }, [arMeasure, hasFailed]),
  );

  return {
    measurement,
    updateMeasurement,
    step: getMeasureStep(scene, measurement),
    hasFailed,
    retry: () => setHasFailed(false),
  };
}
