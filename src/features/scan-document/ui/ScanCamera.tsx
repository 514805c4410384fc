import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { FramingGuide } from './FramingGuide';
import type { PhotoViewHandle } from '../../../shared/services/camera';
import { useServices } from '../../../shared/services/ServicesContext';
import { defineStyles, radii, sizes, spacing, useColors } from '../../../shared/theme';
import {
  HintPill,
  IconButton,
  Row,
  Screen,
  Text,
  Touchable,
  useSingleFlight,
} from '../../../shared/ui';
import { readPhoto } from '../model/readPhoto';

const SHUTTER_SIZE = 72;

export type ScanProblem = 'noTable' | 'failed';

type Props = { onTable: (table: string[][]) => void; onProblem: (problem: ScanProblem) => void };

function ReadingOverlay() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.scrim}>
      <View accessible role="status" aria-live="polite" style={styles.readingCard}>
        <ActivityIndicator size="large" color={useColors().accentFill} aria-hidden />
        <Text weight="semibold" align="center">
          {t('capture.scan.reading')}
        </Text>
      </View>
    </View>
  );
}

/** Takes one photo and reads its table. */
export function ScanCamera({ onTable, onProblem }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { PhotoView } = services.camera;
  const photoViewRef = useRef<PhotoViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);

  const [scanPage, isReading] = useSingleFlight(async () => {
    if (!photoViewRef.current) return;
    try {
      const table = await readPhoto(await photoViewRef.current.takePhoto(), services);
      if (table) onTable(table);
      else onProblem('noTable');
    } catch {
      onProblem('failed');
    }
  });

  return (
    <Screen
      title={t('capture.scan.title')}
      navigation="close"
      layout="fullscreen"
      footer={
        <>
          <Row justify="space-around">
            <IconButton
              variant="filled"
              icon={isTorchOn ? Flashlight : FlashlightOff}
              color={isTorchOn ? 'accent' : 'text'}
              label={t(isTorchOn ? 'capture.scan.turnLightOff' : 'capture.scan.turnLightOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
            <Touchable
              label={t('capture.scan.takePhoto')}
              disabled={!isReady || isReading}
              onPress={() => scanPage()}
              style={styles.shutter}
            >
              <View style={styles.shutterCore} />
            </Touchable>
            <View style={styles.spacer} />
          </Row>
          <Text variant="caption" color="textSecondary" align="center">
            {t('capture.scan.privacyNote')}
          </Text>
        </>
      }
    >
      <View style={styles.viewfinder}>
        <PhotoView
          ref={photoViewRef}
          isTorchOn={isTorchOn}
          onReady={handleReady}
          onFailure={() => onProblem('failed')}
        />
        {isReading ? (
          <ReadingOverlay />
        ) : (
          <>
            <HintPill icon={ScanText} message={t('capture.scan.framingHint')} />
            <FramingGuide />
          </>
        )}
      </View>
    </Screen>
  );
}

const useStyles = defineStyles((colors) => ({
  viewfinder: { flex: 1, gap: spacing.md, padding: spacing.md, overflow: 'hidden' },
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.page,
    backgroundColor: colors.scrim,
  },
  readingCard: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.summary,
    backgroundColor: colors.surface,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.text,
  },
  shutterCore: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accentFill },
  spacer: { width: sizes.touchTarget },
}));
