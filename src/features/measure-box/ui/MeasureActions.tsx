import { selectionAsync } from 'expo-haptics';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { canUseArInput, consumeArInput, selectEntitlement } from '../../../entities/entitlement';
import type { MeasuredSize } from '../../../shared/navigation/routes';
import { Button, Row, useWriteGuard } from '../../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { FLOOR_CORNER_COUNT } from '../model/cornerBox';
import type { Measurement, MeasurementAction, MeasureStep } from '../model/measurement';

type Props = {
  step: MeasureStep;
  measurement: Measurement;
  onUpdate: (action: MeasurementAction) => void;
  onUse: (size: MeasuredSize) => void;
};

export function MeasureActions({ step, measurement: { mode, corners }, onUpdate, onUse }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const canUse = canUseArInput(useStoreSelector(selectEntitlement));
  const { box, corner, size } = step;
  const isMeasured = step.name === 'measured';

  // Stays set after the write, because the screen can be pressed while it is being replaced.
  const isUsedRef = useRef(false);

  async function handleUse() {
    if (!size || isUsedRef.current) return;
    isUsedRef.current = true;
    if (await guardWrite(dispatch(consumeArInput()))) onUse(size);
    else isUsedRef.current = false;
  }

  function handleCapture() {
    void selectionAsync();
    if (corner) onUpdate({ type: 'cornerMarked', corner });
    else if (box) onUpdate({ type: 'measured', box });
  }

  const isMarkingFloor = mode === 'corners' && corners.length < FLOOR_CORNER_COUNT;
  // "Measure" keeps the left slot in every mode, so that a double tap on it never reaches "Use".
  return (
    <Row align="stretch">
      {isMeasured ? (
        <Button
          flex={1}
          variant="secondary"
          label={t('capture.measure.measureAgain')}
          onPress={() => onUpdate({ type: 'restarted', mode })}
        />
      ) : (
        <Button
          flex={1}
          label={t(isMarkingFloor ? 'capture.measure.markCorner' : 'capture.measure.measure')}
          isDisabled={!box && !corner}
          onPress={handleCapture}
        />
      )}
      {mode === 'corners' && !isMeasured ? (
        <Button
          flex={1}
          variant="secondary"
          label={t('capture.measure.undo')}
          isDisabled={corners.length === 0}
          onPress={() => onUpdate({ type: 'cornerRemoved' })}
        />
      ) : (
        <Button
          flex={1}
          variant={isMeasured && canUse ? 'primary' : 'secondary'}
          label={t('capture.measure.use')}
          isDisabled={!size || !canUse}
          onPress={handleUse}
        />
      )}
    </Row>
  );
}
