import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StageSheet, StageSheetHeader } from './StageSheet';
import { getStopName, type StopNames } from '../../../entities/cargo';
import { StopBadge } from '../../../entities/cargo/ui/StopBadge';
import { UnitPicture } from '../../../entities/cargo/ui/UnitPicture';
import { describeOrientation, describePosition, type Step } from '../../../entities/plan';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Column, Row, Text, Touchable } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { getCurrentStep, seekStep } from '../model/playback';
import { getStepTitle } from '../model/playbackLabels';
import { getStepNumber, type Timeline } from '../model/timeline';
import type { Viewer } from '../model/useViewer';

const SNAP_POINTS = ['85%'];

type RowProps = { step: Step; timeline: Timeline; isCurrent: boolean; onPress: () => void };

function StepRow({ step, timeline, isCurrent, onPress }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = { t, formatter: useFormatter() };
  const number = getStepNumber(timeline, step);
  const title = getStepTitle(step, context);
  const position = describePosition(step.units, timeline.load.vehicle, context);
  const orientation = describeOrientation(step.units[0], t);
  return (
    <Touchable
      label={[t('viewer.stepNumber', { number }), title, position, orientation].join(', ')}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Text
        isTabular
        variant="detail"
        weight="semibold"
        color="textSecondary"
        align="center"
        style={styles.number}
      >
        {number}
      </Text>
      <Column isFlexible>
        <Text weight="medium">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {position}
        </Text>
        <Text variant="detail" color="textSecondary">
          {orientation}
        </Text>
      </Column>
      <UnitPicture item={step.item} color={step.units[0].color} size={34} />
    </Touchable>
  );
}

type Props = { viewer: Viewer; stopNames: StopNames; onClose: () => void };

/** The timeline's steps under their stops. Choosing one shows it in the 3D view. */
export function StepSheet({ viewer: { timeline, playbackStore }, stopNames, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [currentStep] = useState(() => getCurrentStep(playbackStore.getState()));
  const { steps, mode } = timeline;
  const title = t(`viewer.stepListTitle.${mode}`);

  function showStep(step: Step) {
    playbackStore.update((playback) => seekStep(playback, step));
    onClose();
  }

  function renderStep({ item: step, index }: { item: Step; index: number }) {
    const { stop } = step.item;
    return (
      <>
        {stop !== steps[index - 1]?.item.stop && (
          <Row style={styles.stopHeader}>
            <StopBadge stop={stop} size="small" />
            <Text variant="detail" weight="semibold" role="heading">
              {getStopName(stopNames, stop, t)}
            </Text>
          </Row>
        )}
        <StepRow
          step={step}
          timeline={timeline}
          isCurrent={step === currentStep}
          onPress={() => showStep(step)}
        />
      </>
    );
  }

  return (
    <StageSheet
      onClose={onClose}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
    >
      <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.content}>
        <StageSheetHeader
          title={title}
          subtitle={t('viewer.stepCount', { count: steps.length })}
          onClose={onClose}
        />
        <FlashList
          data={steps}
          keyExtractor={(step) => String(step.index)}
          renderItem={renderStep}
          initialScrollIndex={currentStep ? steps.indexOf(currentStep) : undefined}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        />
      </View>
    </StageSheet>
  );
}

const useStyles = defineStyles((colors) => ({
  content: { flex: 1 },
  stopHeader: {
    marginHorizontal: spacing.page,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  number: { minWidth: 22, flexShrink: 0 },
  currentRow: { backgroundColor: colors.surfaceSubtle },
}));
