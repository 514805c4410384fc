import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { computeWeightProfile, type Load } from '../../entities/plan';
import { sumBy } from '../../shared/collections/collections';
import { defineStyles, getStopColor, radii } from '../../shared/theme';
import { Column, Row, Text } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

/** Even, so that the sections add up to a front and a rear half. */
const SECTION_COUNT = 24;
const BAR_WIDTH_RATIO = 0.84;
const CHART_HEIGHT = 56;
const MARKER_SIZE = 10;

/** Stacked bars with one path per stop, in sections along x and kilograms along -y. */
function stackStopBars({ vehicle, stops }: Load) {
  const totalsKg = new Array<number>(SECTION_COUNT).fill(0);
  const paths = [...stops].reverse().map(({ stop, units }) => {
    const weightsKg = computeWeightProfile(units, vehicle.innerLMm, SECTION_COUNT);
    const bars = weightsKg.map((weightKg, index) => {
      totalsKg[index] += weightKg;
      const left = index + (1 - BAR_WIDTH_RATIO) / 2;
      return `M${left} ${-totalsKg[index]}h${BAR_WIDTH_RATIO}v${weightKg}h${-BAR_WIDTH_RATIO}z`;
    });
    return { stop, outline: bars.join('') };
  });
  return { paths, totalsKg };
}

type Props = {
  load: Load;
  /** Sets the scale, so that the legs of a route can be compared. */
  departureLoad: Load;
};

/** Weight from the front wall to the door, colored by stop, with the center of gravity. */
export function WeightChart({ load, departureLoad }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatPercent } = useFormatter();
  const { innerLMm } = load.vehicle;
  const [{ centerOfGravity, weightKg }] = load.legs;
  const { paths, totalsKg } = useMemo(() => stackStopBars(load), [load]);
  const peakKg = useMemo(
    () => Math.max(...computeWeightProfile(departureLoad.units, innerLMm, SECTION_COUNT)),
    [departureLoad, innerLMm],
  );
  const frontPercent = Math.round(
    (100 * sumBy(totalsKg.slice(0, SECTION_COUNT / 2), Number)) / weightKg,
  );

  return (
    <Column accessible gap="sm">
      <Column>
        <Text variant="detail" weight="semibold">
          {t('planResult.profile.title')}
        </Text>
        <Row gap="xs">
          <View style={styles.markerDot} />
          <Text variant="caption" color="textSecondary">
            {t('planResult.profile.centerOfGravity', {
              distance: formatDistance(centerOfGravity.x),
              height: formatDistance(centerOfGravity.z),
            })}
          </Text>
        </Row>
      </Column>
      <View aria-hidden style={styles.chart}>
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 ${-peakKg} ${SECTION_COUNT} ${peakKg}`}
          preserveAspectRatio="none"
        >
          {paths.map(({ stop, outline }) => (
            <Path key={stop} d={outline} fill={getStopColor(stop)} />
          ))}
        </Svg>
        <View style={[styles.marker, { left: `${(100 * centerOfGravity.x) / innerLMm}%` }]}>
          <View style={styles.markerDot} />
          <View style={styles.markerLine} />
        </View>
      </View>
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          {t('planResult.profile.frontHalf', { percent: formatPercent(frontPercent / 100) })}
        </Text>
        <Text variant="caption" color="textSecondary" align="right">
          {t('planResult.profile.rearHalf', { percent: formatPercent(1 - frontPercent / 100) })}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  chart: { paddingTop: MARKER_SIZE, borderBottomWidth: 2, borderBottomColor: colors.outline },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    marginLeft: -MARKER_SIZE / 2,
  },
  markerDot: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.text,
  },
  markerLine: { flex: 1, width: 2, backgroundColor: colors.text },
}));
