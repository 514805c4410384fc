import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { defineStyles, getStopColor, getTextColorOn, radii, sizes } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import type { AnimatedStore } from '../model/animatedStore';
import { playNextStep, seekPlayback, seekPreviousStep, type Playback } from '../model/playback';

const TRACK_HEIGHT = 20;
const THUMB = { width: 10, height: 32 };
/** Points. A narrower segment has no room for its stop number. */
const MIN_LABELED_WIDTH = 18;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { store: AnimatedStore<Playback>; playback: Playback; valueText: string };

const getPlayedRatio = ({ position, timeline }: Playback) => position / timeline.steps.length;

/** A track with a segment per stop. The thumb follows every frame without a React render. */
export function TimelineSlider({ store, playback, valueText }: Props) {
  const { steps, segments } = playback.timeline;
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const playedRatio = useSharedValue(getPlayedRatio(playback));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playedRatio.get() * width }],
  }));

  useEffect(
    () => store.subscribe(() => playedRatio.set(getPlayedRatio(store.getState()))),
    [store, playedRatio],
  );

  const seekTouch = ({ x }: { x: number }) =>
    store.update((state) => seekPlayback(state, (x / width) * steps.length));
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .enabled(width > 0)
    .minDistance(0)
    .hitSlop({ horizontal: THUMB.width })
    .onBegin(seekTouch)
    .onUpdate(seekTouch);

  return (
    <GestureDetector gesture={scrub}>
      <View
        accessible
        // iOS gives role="slider" no adjustable trait, which VoiceOver needs to move it.
        accessibilityRole="adjustable"
        aria-label={t('viewer.timeline')}
        aria-valuemin={0}
        aria-valuemax={steps.length}
        aria-valuenow={Math.round(playback.position)}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          store.update(nativeEvent.actionName === 'increment' ? playNextStep : seekPreviousStep)
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View aria-hidden style={styles.track}>
          {segments.map(({ stop, start, end }) => {
            const ratio = (end - start) / steps.length;
            const backgroundColor = getStopColor(stop);
            return (
              <View
                key={stop}
                style={[styles.segment, { width: `${100 * ratio}%`, backgroundColor }]}
              >
                {ratio * width >= MIN_LABELED_WIDTH && (
                  <Text
                    variant="caption"
                    weight="bold"
                    allowFontScaling={false}
                    style={{ color: getTextColorOn(backgroundColor) }}
                  >
                    {stop}
                  </Text>
                )}
              </View>
            );
          })}
          <Animated.View style={[styles.unplayed, offsetStyle]} />
        </View>
        <Animated.View style={[styles.thumb, offsetStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((colors) => ({
  slider: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    height: TRACK_HEIGHT,
    borderRadius: radii.tag,
    overflow: 'hidden',
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surface,
  },
  unplayed: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.surface,
    opacity: 0.4,
  },
  thumb: {
    ...THUMB,
    position: 'absolute',
    left: -THUMB.width / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
