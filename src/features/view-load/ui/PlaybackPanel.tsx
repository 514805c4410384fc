import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaybackButtons } from './PlaybackButtons';
import { TimelineSlider } from './TimelineSlider';
import type { StopNames } from '../../../entities/cargo';
import { StopBadge } from '../../../entities/cargo/ui/StopBadge';
import type { LoadState } from '../../../entities/plan';
import { AxleBars } from '../../../entities/plan/ui/AxleBars';
import type { Vehicle } from '../../../entities/vehicle';
import { defineStyles, radii, sizes, spacing } from '../../../shared/theme';
import { Column, IconButton, ProgressBar, Row, Text } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { getLoadState, seekAdjacentStop } from '../model/playback';
import { describePlayback } from '../model/playbackLabels';
import { usePlaybackReadout } from '../model/usePlaybackReadout';
import type { Viewer } from '../model/useViewer';

/** For a vehicle without axles. */
function PayloadBar({ vehicle, state }: { vehicle: Vehicle; state: LoadState }) {
  const { t } = useTranslation();
  const { formatWeight, formatWeightValue } = useFormatter();
  const ratio = state.weightKg / vehicle.payloadKg;
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t('viewer.payload')}
        </Text>
        <Text isTabular variant="caption" weight="semibold" numberOfLines={1}>
          {formatWeightValue(state.weightKg)} / {formatWeight(vehicle.payloadKg)}
        </Text>
      </Row>
      <ProgressBar
        label={t('viewer.payload')}
        ratio={ratio}
        color={state.isOverPayload ? 'dangerFill' : 'successFill'}
      />
    </Column>
  );
}

type Props = { viewer: Viewer; stopNames: StopNames; onOpenSteps: () => void };

/** Its height does not change during playback, so neither does the stage's. */
export function PlaybackPanel({ viewer, stopNames, onOpenSteps }: Props) {
  const { playbackStore: store } = viewer;
  const { vehicle } = viewer.load;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const playback = usePlaybackReadout(store);
  const { position, timeline } = playback;
  const { stop, title, subtitle, detail } = describePlayback(playback, stopNames, { t, formatter });
  const state = getLoadState(playback);
  const hasSeveralStops = timeline.segments.length > 1;

  return (
    <ScrollView
      bounces={false}
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <Row gap="md">
        {stop !== null && <StopBadge stop={stop} size="large" />}
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
        <IconButton
          variant="filled"
          icon={ListOrdered}
          label={t('viewer.stepList')}
          onPress={onOpenSteps}
        />
      </Row>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.detail}>
        {detail}
      </Text>
      <Row gap="xs">
        {hasSeveralStops && (
          <IconButton
            icon={SkipBack}
            label={t('viewer.previousStop')}
            isDisabled={position === 0}
            onPress={() => store.update((current) => seekAdjacentStop(current, -1))}
          />
        )}
        <TimelineSlider store={store} playback={playback} valueText={`${title}. ${subtitle}`} />
        {hasSeveralStops && (
          <IconButton
            icon={SkipForward}
            label={t('viewer.nextStop')}
            isDisabled={position === timeline.steps.length}
            onPress={() => store.update((current) => seekAdjacentStop(current, 1))}
          />
        )}
      </Row>
      <PlaybackButtons store={store} playback={playback} />
      <Column style={styles.weights}>
        {vehicle.axles.length > 0 ? (
          <AxleBars vehicle={vehicle} state={state} layout="compact" />
        ) : (
          <PayloadBar vehicle={vehicle} state={state} />
        )}
      </Column>
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '46%',
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.summary,
    borderTopRightRadius: radii.summary,
  },
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.md },
  detail: { marginTop: spacing.xs },
  weights: { marginTop: spacing.md },
}));
