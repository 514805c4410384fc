import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Load, LoadState } from '../../entities/plan';
import { clamp } from '../../shared/collections/collections';
import { spacing, useColors, type ColorToken } from '../../shared/theme';
import { Column, Row, Text, useIsNarrow } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

const DIAMETER = 34;
const RING_WIDTH = 4.5;
const RADIUS = (DIAMETER - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** The dot of the balance gauge reaches its ring at this lateral offset. */
const FULL_SCALE_OFFSET_RATIO = 0.15;
const DOT_RADIUS = 3.5;

function Gauge(props: { label: string; value: string; color?: ColorToken; children: ReactNode }) {
  const isNarrow = useIsNarrow();
  return (
    <Row
      accessible
      role="img"
      aria-label={`${props.label} ${props.value}`}
      style={[styles.gauge, isNarrow && styles.stackedGauge]}
    >
      <Svg
        width={DIAMETER}
        height={DIAMETER}
        viewBox={`${-DIAMETER / 2} ${-DIAMETER / 2} ${DIAMETER} ${DIAMETER}`}
      >
        {props.children}
      </Svg>
      <Column align={isNarrow ? 'center' : 'flex-start'}>
        <Text isTabular weight="semibold" color={props.color}>
          {props.value}
        </Text>
        <Text variant="caption" color="textSecondary">
          {props.label}
        </Text>
      </Column>
    </Row>
  );
}

function Ring({ ratio, color }: { ratio: number; color: ColorToken }) {
  const colors = useColors();
  return (
    <>
      <Circle r={RADIUS} fill="none" stroke={colors.border} strokeWidth={RING_WIDTH} />
      <Circle
        r={RADIUS}
        fill="none"
        stroke={colors[color]}
        strokeWidth={RING_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[CIRCUMFERENCE * clamp(ratio, 0, 1), CIRCUMFERENCE]}
        transform="rotate(-90)"
      />
    </>
  );
}

/** Seen from the door: the dot moves left or right with the center of gravity. */
function BalanceDial({ state }: { state: LoadState }) {
  const colors = useColors();
  const color = colors[state.isOffCenterLaterally ? 'warningFill' : 'successFill'];
  const deflection = clamp(state.lateralOffsetRatio / FULL_SCALE_OFFSET_RATIO, -1, 1);
  return (
    <>
      <Circle r={RADIUS} fill="none" stroke={color} strokeWidth={2} />
      <Path d={`M0 ${-RADIUS}v6 M0 ${RADIUS}v-6`} stroke={color} strokeWidth={2} />
      <Circle cx={deflection * (RADIUS - DOT_RADIUS)} r={DOT_RADIUS} fill={color} />
    </>
  );
}

/** Fill by volume and weight, and the lateral offset of the center of gravity. */
export function LoadGauges({ load }: { load: Load }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const [state] = load.legs;
  const { isOverPayload } = state;
  return (
    <Row isWrapping>
      <Gauge label={t('planResult.gauge.volume')} value={formatPercent(load.volumeFill)}>
        <Ring ratio={load.volumeFill} color="accentFill" />
      </Gauge>
      <Gauge
        label={t('planResult.gauge.weight')}
        value={formatPercent(load.weightFill)}
        color={isOverPayload ? 'danger' : 'text'}
      >
        <Ring ratio={load.weightFill} color={isOverPayload ? 'dangerFill' : 'vehicleCab'} />
      </Gauge>
      <Gauge
        label={t('planResult.gauge.offCenter')}
        value={formatPercent(Math.abs(state.lateralOffsetRatio), 1)}
        color={state.isOffCenterLaterally ? 'warning' : 'text'}
      >
        <BalanceDial state={state} />
      </Gauge>
    </Row>
  );
}

const styles = StyleSheet.create({
  gauge: { flexGrow: 1 },
  stackedGauge: { flexDirection: 'column', gap: spacing.xs },
});
