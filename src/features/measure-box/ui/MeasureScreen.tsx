import CameraOff from 'lucide-react-native/icons/camera-off';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MeasureActions } from './MeasureActions';
import { MeasureTipsSheet } from './MeasureTipsSheet';
import { QuotaNote } from './QuotaNote';
import { SizeReadout } from './SizeReadout';
import { Viewfinder } from './Viewfinder';
import type { MeasuredSize } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services/ServicesContext';
import { Button, EmptyState, IconButton, Screen } from '../../../shared/ui';
import { useMeasurement } from '../model/useMeasurement';

type Props = {
  /** Called after the AR input is counted. */
  onUse: (size: MeasuredSize) => void;
  onEnterManually: () => void;
  onUnlockPro: () => void;
};

/** The AR scan. It needs AR support and the camera permission. */
export function MeasureScreen({ onUse, onEnterManually, onUnlockPro }: Props) {
  const { t } = useTranslation();
  const { provider } = useServices().arMeasure;
  const { step, measurement, updateMeasurement, hasFailed, retry } = useMeasurement();
  const [areTipsOpen, setAreTipsOpen] = useState(false);
  const title = t('capture.measure.title');

  if (hasFailed) {
    return (
      <Screen title={title} navigation="close">
        <EmptyState
          icon={CameraOff}
          tone="danger"
          title={t('capture.measure.failed.title')}
          message={t(`capture.measure.failed.${provider}`)}
        >
          <Button label={t('common.tryAgain')} onPress={retry} />
          <Button
            variant="secondary"
            label={t('capture.enterManually')}
            onPress={onEnterManually}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      navigation="close"
      layout="fullscreen"
      headerActions={
        <IconButton
          icon={Info}
          label={t('capture.measure.tips.title')}
          onPress={() => setAreTipsOpen(true)}
        />
      }
      footer={
        <>
          <SizeReadout size={step.size} />
          <MeasureActions
            step={step}
            measurement={measurement}
            onUpdate={updateMeasurement}
            onUse={onUse}
          />
          <QuotaNote onUnlockPro={onUnlockPro} />
        </>
      }
    >
      <Viewfinder
        step={step}
        measurement={measurement}
        onChangeMode={(mode) => updateMeasurement({ type: 'restarted', mode })}
      />
      <MeasureTipsSheet
        isOpen={areTipsOpen}
        onClose={() => setAreTipsOpen(false)}
        onEnterManually={onEnterManually}
      />
    </Screen>
  );
}
