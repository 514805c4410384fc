import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useTranslation } from 'react-i18next';

import { defineStyles, radii, sizes } from '../../../shared/theme';
import { Icon, IconButton, Row, Text, Touchable } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import type { AnimatedStore } from '../model/animatedStore';
import {
  cycleSpeed,
  pausePlayback,
  playNextStep,
  restartPlayback,
  seekPreviousStep,
  startPlayback,
  type Playback,
} from '../model/playback';

const PLAY_BUTTON_SIZE = 56;

type Props = { store: AnimatedStore<Playback>; playback: Playback };

export function PlaybackButtons({ store, playback }: Props) {
  const { isPlaying, position, timeline } = playback;
  const { t } = useTranslation();
  const styles = useStyles();
  const speed = `${useFormatter().formatNumber(playback.speed, 1)}×`;
  return (
    <Row justify="space-between">
      <IconButton
        icon={RotateCcw}
        label={t('viewer.replay')}
        onPress={() => store.update(restartPlayback)}
      />
      <IconButton
        icon={StepBack}
        label={t('viewer.previousStep')}
        isDisabled={position === 0}
        onPress={() => store.update(seekPreviousStep)}
      />
      <Touchable
        label={t(isPlaying ? 'viewer.pause' : 'viewer.play')}
        onPress={() => store.update(isPlaying ? pausePlayback : startPlayback)}
        style={[styles.button, styles.play]}
      >
        <Icon icon={isPlaying ? Pause : Play} color="onAccent" size={26} />
      </Touchable>
      <IconButton
        icon={StepForward}
        label={t('viewer.nextStep')}
        isDisabled={position === timeline.steps.length}
        onPress={() => store.update(playNextStep)}
      />
      <Touchable
        label={t('viewer.speed', { speed })}
        onPress={() => store.update(cycleSpeed)}
        style={styles.button}
      >
        <Text weight="semibold" allowFontScaling={false}>
          {speed}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  play: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
}));
