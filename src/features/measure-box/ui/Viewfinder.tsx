import type { LucideIcon } from 'lucide-react-native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import BoxIcon from 'lucide-react-native/icons/box';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MeasureOverlay } from './MeasureOverlay';
import { useServices } from '../../../shared/services/ServicesContext';
import { spacing } from '../../../shared/theme';
import { Button, HintPill, type Tone } from '../../../shared/ui';
import type { Measurement, MeasureMode, MeasureStep } from '../model/measurement';

const HINTS: Record<MeasureStep['name'], { icon: LucideIcon; tone?: Tone }> = {
  findFloor: { icon: MoveHorizontal },
  trackingLost: { icon: TriangleAlert, tone: 'warning' },
  findBox: { icon: ScanSearch },
  boxFound: { icon: BoxIcon },
  markCorner: { icon: Crosshair },
  markTop: { icon: ArrowUpToLine },
  measured: { icon: CircleCheck, tone: 'success' },
};

type Props = {
  step: MeasureStep;
  measurement: Measurement;
  onChangeMode: (mode: MeasureMode) => void;
};

/** The camera image with the outline, the next step and the choice of mode. */
export function Viewfinder({ step, measurement: { mode, corners }, onChangeMode }: Props) {
  const { t } = useTranslation();
  const { CameraView } = useServices().arMeasure;
  const otherMode = mode === 'automatic' ? 'corners' : 'automatic';
  return (
    <View style={styles.viewfinder}>
      <CameraView />
      <MeasureOverlay step={step} corners={corners} />
      <HintPill
        {...HINTS[step.name]}
        message={t(`capture.measure.hints.${step.name}`, { cornerNumber: corners.length + 1 })}
      />
      {step.name !== 'measured' && (
        <Button
          variant="secondary"
          size="compact"
          icon={otherMode === 'corners' ? Crosshair : ScanSearch}
          label={t(`capture.measure.modes.${otherMode}`)}
          onPress={() => onChangeMode(otherMode)}
          style={styles.modeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'space-between', padding: spacing.md, overflow: 'hidden' },
  modeButton: { alignSelf: 'center' },
});
