import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForegroundEffect } from '../../shared/react/useForegroundEffect';
import type { CameraPermission } from '../../shared/services/camera';
import { useServices } from '../../shared/services/ServicesContext';
import { Button, EmptyState, Screen, useSingleFlight } from '../../shared/ui';

type Props = { purpose: 'measure' | 'scan'; onEnterManually: () => void; children: ReactNode };

/** Renders `children` once the camera is allowed, and until then explains why it is needed. */
export function CameraGate({ purpose, onEnterManually, children }: Props) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const [requestPermission] = useSingleFlight(() => camera.requestPermission().then(setPermission));

  // The user may come back from the system settings with another choice.
  useForegroundEffect(
    useCallback(() => {
      void camera.getPermission().then(setPermission);
    }, [camera]),
  );

  if (permission === 'granted') return children;
  const reason = t(`capture.${purpose}.cameraReason`);
  const manualEntryButton = (
    <Button variant="secondary" label={t('capture.enterManually')} onPress={onEnterManually} />
  );
  return (
    <Screen title={t(`capture.${purpose}.title`)} navigation="close">
      {permission === 'undetermined' && (
        <EmptyState icon={CameraIcon} title={t('capture.permission.promptTitle')} message={reason}>
          <Button label={t('capture.permission.continue')} onPress={() => requestPermission()} />
          {manualEntryButton}
        </EmptyState>
      )}
      {permission === 'denied' && (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('capture.permission.deniedTitle')}
          message={`${reason} ${t('capture.permission.deniedMessage')}`}
        >
          <Button
            label={t('capture.permission.openSettings')}
            onPress={() => camera.openSettings()}
          />
          {manualEntryButton}
        </EmptyState>
      )}
    </Screen>
  );
}
