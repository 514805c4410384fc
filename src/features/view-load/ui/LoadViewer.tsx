import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlaybackPanel } from './PlaybackPanel';
import { Stage } from './Stage';
import { StageToolbar } from './StageToolbar';
import { StepSheet } from './StepSheet';
import { UnitSheet } from './UnitSheet';
import type { StopNames } from '../../../entities/cargo';
import type { Load } from '../../../entities/plan';
import { sizes, spacing } from '../../../shared/theme';
import { Column, Row, SegmentedControl } from '../../../shared/ui';
import { pausePlayback } from '../model/playback';
import { PLAYBACK_MODES } from '../model/timeline';
import { useIsActive } from '../model/useIsActive';
import { useViewer } from '../model/useViewer';

type Props = {
  /** Must not change; give each load its own `key`. */
  load: Load;
  stopNames: StopNames;
  /** Beside the choice between loading and unloading. */
  accessory: ReactNode;
  /** Above the 3D view. */
  banner: ReactNode;
};

export function LoadViewer({ load, stopNames, accessory, banner }: Props) {
  const { t } = useTranslation();
  const isActive = useIsActive();
  const viewer = useViewer(load, isActive);
  const [isStepListOpen, setIsStepListOpen] = useState(false);

  function openStepList() {
    viewer.playbackStore.update(pausePlayback);
    viewer.clearSelection();
    setIsStepListOpen(true);
  }

  return (
    <>
      <Column gap="sm" style={styles.controls}>
        <Row>
          <Column isFlexible>
            <SegmentedControl
              label={t('viewer.mode.label')}
              options={PLAYBACK_MODES.map((mode) => ({
                value: mode,
                label: t(`viewer.mode.${mode}`),
              }))}
              value={viewer.timeline.mode}
              onChange={viewer.setMode}
            />
          </Column>
          {accessory}
        </Row>
        {banner}
      </Column>
      <Stage viewer={viewer} isActive={isActive} />
      <Column style={[styles.controls, viewer.selectedUnitIndex !== null && styles.covered]}>
        <StageToolbar viewer={viewer} stopNames={stopNames} />
      </Column>
      <PlaybackPanel viewer={viewer} stopNames={stopNames} onOpenSteps={openStepList} />
      {viewer.selectedUnitIndex !== null && (
        <UnitSheet
          load={load}
          unitIndex={viewer.selectedUnitIndex}
          stopNames={stopNames}
          onClose={viewer.clearSelection}
        />
      )}
      {isStepListOpen && (
        <StepSheet viewer={viewer} stopNames={stopNames} onClose={() => setIsStepListOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.page,
  },
  // Hidden without a change of layout, which would resize the stage.
  covered: { opacity: 0, pointerEvents: 'none' },
});
