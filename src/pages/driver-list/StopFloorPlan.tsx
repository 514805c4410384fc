import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Load, LoadStop, PlacedUnit } from '../../entities/plan';
import { groupBy } from '../../shared/collections/collections';
import { useColors } from '../../shared/theme';
import { Column, Row, Text } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

/** A short vehicle is drawn narrower than the card instead of higher. */
const MIN_ASPECT_RATIO = 2.8;
/** Sizes as shares of the drawing's length. */
const WALL_RATIO = 0.008;
const SEAM_RATIO = 0.002;

/** With the front at the left and seen from above, the left wall is at the bottom: y is negated. */
function traceFootprint({ min, max, cylinderAxis }: PlacedUnit): string {
  const lengthMm = max.x - min.x;
  const widthMm = max.y - min.y;
  if (cylinderAxis !== 'z') return `M${min.x} ${-max.y}h${lengthMm}v${widthMm}h${-lengthMm}z`;
  const arc = `a${widthMm / 2} ${widthMm / 2} 0 0 1`;
  return `M${min.x} ${-(min.y + max.y) / 2}${arc} ${lengthMm} 0${arc} ${-lengthMm} 0z`;
}

/** One path for all units. Stacked units share a footprint, which is traced once. */
function traceFootprints(units: PlacedUnit[]): string {
  return [...new Set(units.map(traceFootprint))].join('');
}

/** One path per item color, with the color of the highest unit drawn last. */
function traceColoredFootprints(units: PlacedUnit[]) {
  const topDownUnits = [...units].sort((first, second) => second.max.z - first.max.z);
  return [...groupBy(topDownUnits, (unit) => unit.color)]
    .map(([color, colorUnits]) => ({ color, outline: traceFootprints(colorUnits) }))
    .reverse();
}

/** The vehicle from above on arrival: this stop's cargo in color, later stops in gray. */
export function StopFloorPlan({ load, loadStop }: { load: Load; loadStop: LoadStop }) {
  const { innerLMm, innerWMm } = load.vehicle;
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDistance } = useFormatter();
  const outlines = useMemo(
    () => ({
      laterStops: traceFootprints(load.units.slice(0, loadStop.firstUnitIndex)),
      thisStop: traceColoredFootprints(loadStop.units),
    }),
    [load, loadStop],
  );
  const wallMm = innerLMm * WALL_RATIO;
  const [viewLengthMm, viewWidthMm] = [innerLMm + 2 * wallMm, innerWMm + 2 * wallMm];
  const seamProps = { stroke: colors.surface, strokeWidth: innerLMm * SEAM_RATIO };

  return (
    <Column
      accessible
      role="img"
      aria-label={t('planResult.driverList.floorPlan', {
        start: formatDistance(loadStop.min.x),
        end: formatDistance(loadStop.max.x),
      })}
      gap="xs"
    >
      <View style={{ aspectRatio: Math.max(viewLengthMm / viewWidthMm, MIN_ASPECT_RATIO) }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-wallMm} ${-innerWMm - wallMm} ${viewLengthMm} ${viewWidthMm}`}
        >
          <Rect
            x={-wallMm / 2}
            y={-innerWMm - wallMm / 2}
            width={innerLMm + wallMm}
            height={innerWMm + wallMm}
            rx={wallMm}
            fill={colors.surfaceSubtle}
            stroke={colors.outline}
            strokeWidth={wallMm / 2}
          />
          <Path d={outlines.laterStops} fill={colors.outline} {...seamProps} />
          {outlines.thisStop.map(({ color, outline }) => (
            <Path key={color} d={outline} fill={color} {...seamProps} />
          ))}
          <Path
            d={`M${innerLMm + wallMm / 2} 0v${-innerWMm}`}
            stroke={colors.accentFill}
            strokeWidth={wallMm}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Row justify="space-between">
        {[t('plan.ends.front'), t('planResult.driverList.fromAbove'), t('plan.ends.door')].map(
          (label) => (
            <Text key={label} variant="caption" color="textSecondary">
              {label}
            </Text>
          ),
        )}
      </Row>
    </Column>
  );
}
