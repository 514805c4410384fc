import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '../../entities/cargo';
import { MeasureScreen } from '../../features/measure-box/ui/MeasureScreen';
import { routes, type MeasuredSize } from '../../shared/navigation/routes';
import { useServices } from '../../shared/services/ServicesContext';
import { ThemeScope } from '../../shared/theme';
import { Button, EmptyState, Screen } from '../../shared/ui';
import { CameraGate } from '../../widgets/camera-gate/CameraGate';

export function MeasureBoxPage({ folder }: { folder: Folder }) {
  const { t } = useTranslation();
  const { arMeasure } = useServices();
  const [isSupported, setIsSupported] = useState<boolean | null>(null);

  useEffect(() => {
    arMeasure.isSupported().then(setIsSupported, () => setIsSupported(false));
  }, [arMeasure]);

  const openEditor = (size?: MeasuredSize) =>
    router.replace(routes.itemEditor({ folderId: folder.id, ...size }));
  const enterManually = () => openEditor();

  return (
    <ThemeScope scheme="dark">
      {isSupported ? (
        <CameraGate purpose="measure" onEnterManually={enterManually}>
          <MeasureScreen
            onUse={openEditor}
            onEnterManually={enterManually}
            onUnlockPro={() => router.navigate(routes.paywall('ar'))}
          />
        </CameraGate>
      ) : (
        <Screen title={t('capture.measure.title')} navigation="close">
          {isSupported === false && (
            <EmptyState
              icon={Ruler}
              tone="neutral"
              title={t('capture.measure.unsupported.title')}
              message={t('capture.measure.unsupported.message')}
            >
              <Button label={t('capture.enterManually')} onPress={enterManually} />
            </EmptyState>
          )}
        </Screen>
      )}
    </ThemeScope>
  );
}
