import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AXLE_LEVEL_TONES } from './statusTones';
import { Column, Icon, ProgressBar, Row, Text, TONES, useIsNarrow } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import type { Vehicle } from '../../vehicle';
import { getAxleGroupReadings, getAxleReadings, type AxleReading } from '../model/axleReadings';
import type { LoadState } from '../model/loadState';

function AxleBar({ reading, isCompact }: { reading: AxleReading; isCompact: boolean }) {
  const { name, loadKg, maxKg, ratio, level } = reading;
  const { t } = useTranslation();
  const { formatWeight, formatWeightValue } = useFormatter();
  const tone = TONES[AXLE_LEVEL_TONES[level]];
  const variant = isCompact ? 'caption' : 'detail';
  // Side by side, a narrow column would cut the name off.
  const isStacked = useIsNarrow() && isCompact;
  const loadAndLimit = `${formatWeightValue(loadKg)} / ${formatWeight(maxKg)}`;
  return (
    <Column
      accessible
      role="img"
      aria-label={`${name}, ${loadAndLimit}, ${t(`plan.axleLevel.${level}`)}`}
      gap="xs"
      style={isCompact && (isStacked ? styles.stackedBar : styles.compactBar)}
    >
      <Row gap="xs" isWrapping={isStacked}>
        <Text
          variant={variant}
          color="textSecondary"
          numberOfLines={isCompact ? 1 : undefined}
          style={[styles.name, isStacked && styles.stackedName]}
        >
          {name}
        </Text>
        {level !== 'ok' && (
          <Icon
            icon={level === 'near-limit' ? TriangleAlert : CircleAlert}
            color={tone.text}
            size={14}
          />
        )}
        <Text
          isTabular
          variant={variant}
          weight="semibold"
          align="right"
          color={level === 'ok' ? 'text' : tone.text}
          style={isCompact && styles.compactFigure}
        >
          {isCompact ? formatWeight(loadKg) : loadAndLimit}
        </Text>
      </Row>
      <Column aria-hidden>
        <ProgressBar label="" ratio={ratio} color={tone.fill} />
      </Column>
    </Column>
  );
}

type Props = {
  vehicle: Vehicle;
  state: LoadState;
  /** `list` has a bar per axle; `compact` has two columns with a bar per axle group. */
  layout: 'list' | 'compact';
};

/** Axle loads against their limits. Renders nothing for a container. */
export function AxleBars({ vehicle, state, layout }: Props) {
  const { t } = useTranslation();
  if (vehicle.axles.length === 0) return null;

  const isCompact = layout === 'compact';
  const readings = (isCompact ? getAxleGroupReadings : getAxleReadings)(vehicle, state, t);
  const bars = readings.map((reading, index) => (
    <AxleBar key={index} reading={reading} isCompact={isCompact} />
  ));
  return isCompact ? (
    <Row gap="md" align="flex-end" isWrapping>
      {bars}
    </Row>
  ) : (
    <Column gap="md">{bars}</Column>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  stackedName: { flexBasis: '100%' },
  stackedBar: { flex: 1 },
  compactBar: { flexGrow: 1, flexBasis: '40%' },
  compactFigure: { flexShrink: 0 },
});
