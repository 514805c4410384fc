import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { FRONT_ZONE_MM } from '../../../../modules/packing-engine/src/fit';
import { getUpperDeck } from '../../../../modules/packing-engine/src/geometry';
import type { EngineVehicle } from '../../../../modules/packing-engine/src/types';
import { isEnclosed } from '../../../entities/vehicle';
import { getSideViewLayout } from '../../../entities/vehicle/ui/sideViewLayout';
import { VehicleShape } from '../../../entities/vehicle/ui/VehicleShape';
import { radii, spacing, useColors, type ColorToken } from '../../../shared/theme';
import { Card, DimensionLine, Row, Text } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import type { VehicleFormValues } from '../model/vehicleForm';
import { createPreviewVehicle } from '../model/vehiclePreview';

const HEIGHT = 132;
/** Room above the vehicle for the length's line and label. */
const TOP_MARGIN = 28;
const MARGIN = 4;
const LINE_GAP = 8;

const MARK_COLORS = {
  door: 'accentFill',
  heightLimit: 'dangerFill',
  kingpin: 'secondaryFill',
} satisfies Record<string, ColorToken>;

/** Maps the cargo space's coordinates in millimeters to points, with the vehicle centered. */
function createProjection(vehicle: EngineVehicle, width: number) {
  const { frontMm, rearMm, topMm, floorMm } = getSideViewLayout(vehicle);
  const frameHeight = HEIGHT - TOP_MARGIN - MARGIN;
  const scale = Math.min((width - 2 * MARGIN) / (rearMm - frontMm), frameHeight / topMm);
  const originX = (width - (frontMm + rearMm) * scale) / 2;
  const roadY = TOP_MARGIN + (frameHeight + topMm * scale) / 2;
  return {
    transform: `translate(${originX} ${roadY}) scale(${scale})`,
    toX: (xMm: number) => originX + xMm * scale,
    toY: (zMm: number) => roadY - (floorMm + zMm) * scale,
  };
}

type LayerProps = { vehicle: EngineVehicle; projection: ReturnType<typeof createProjection> };

function Marks({ vehicle, projection: { toX, toY } }: LayerProps) {
  const colors = useColors();
  const { kind, innerLMm, innerHMm, doorHMm, sideHeightLimitMm, frontHeightLimitMm, kingpinPosMm } =
    vehicle;
  const [front, rear, roof] = [toX(0), toX(innerLMm), toY(innerHMm)];
  const frontFloor = toY(getUpperDeck(vehicle)?.heightMm ?? 0);
  const limitColor = colors[MARK_COLORS.heightLimit];
  return (
    <G fill="none">
      {!isEnclosed(kind) && (
        <Path
          d={`M${front} ${frontFloor} V${roof} H${rear} V${toY(0)}`}
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      )}
      {sideHeightLimitMm !== null && (
        <Path
          d={`M${front} ${toY(sideHeightLimitMm)} H${rear}`}
          stroke={limitColor}
          strokeWidth={1.5}
          strokeDasharray="5 3"
        />
      )}
      {frontHeightLimitMm !== null && (
        <Path
          d={`M${front} ${roof} H${toX(FRONT_ZONE_MM)} V${toY(frontHeightLimitMm)} H${front} Z`}
          fill={limitColor}
        />
      )}
      {doorHMm !== null && (
        <Path
          d={`M${rear} ${toY(0)} V${toY(doorHMm)}`}
          stroke={colors[MARK_COLORS.door]}
          strokeWidth={3.5}
        />
      )}
      {kingpinPosMm !== null && (
        <Circle
          cx={toX(kingpinPosMm)}
          cy={frontFloor}
          r={4}
          fill={colors[MARK_COLORS.kingpin]}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      )}
    </G>
  );
}

/** Labels only the lengths that the user has entered; the others are placeholders. */
function Dimensions({
  vehicle,
  projection: { toX, toY },
  values,
}: LayerProps & { values: VehicleFormValues }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const { innerLMm, innerHMm } = vehicle;
  const lengthY = toY(innerHMm) - LINE_GAP;
  const heightX = toX(
    Math.max(innerLMm * 0.3, (getUpperDeck(vehicle)?.lengthMm ?? 0) + FRONT_ZONE_MM),
  );
  return (
    <G>
      <DimensionLine
        from={{ x: toX(0), y: lengthY }}
        to={{ x: toX(innerLMm), y: lengthY }}
        label={values.innerLMm === innerLMm ? formatLength(innerLMm) : t('fleet.editor.length')}
        labelPosition="above"
      />
      <DimensionLine
        from={{ x: heightX, y: toY(0) - 2 }}
        to={{ x: heightX, y: toY(innerHMm) + 2 }}
        label={values.innerHMm === innerHMm ? formatLength(innerHMm) : t('fleet.editor.height')}
        labelPosition="right"
      />
    </G>
  );
}

function Legend({ vehicle }: { vehicle: EngineVehicle }) {
  const { t } = useTranslation();
  const colors = useColors();
  const marks = [
    vehicle.kingpinPosMm !== null && ('kingpin' as const),
    (vehicle.sideHeightLimitMm ?? vehicle.frontHeightLimitMm) !== null && ('heightLimit' as const),
    vehicle.doorHMm !== null && ('door' as const),
  ].filter((mark) => mark !== false);
  return (
    <Row gap="md" justify="center" isWrapping style={styles.legend}>
      {marks.map((mark) => (
        <Row key={mark} gap="xs">
          <View style={[styles.dot, { backgroundColor: colors[MARK_COLORS[mark]] }]} />
          <Text variant="caption" color="textSecondary">
            {t(`fleet.marks.${mark}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** The side view of what the form holds, with its decks, axles, kingpin, door and height limits. */
export function VehicleDiagram({ values }: { values: VehicleFormValues }) {
  const [width, setWidth] = useState(0);
  const vehicle = createPreviewVehicle(values);
  const projection = createProjection(vehicle, width);
  return (
    <Card aria-hidden style={styles.card}>
      <View style={styles.canvas} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <G transform={projection.transform}>
              <VehicleShape vehicle={vehicle} skyline={[]} />
            </G>
            <Marks vehicle={vehicle} projection={projection} />
            <Dimensions vehicle={vehicle} projection={projection} values={values} />
          </Svg>
        )}
      </View>
      <Legend vehicle={vehicle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md },
  canvas: { height: HEIGHT },
  // Keeps its height when empty, so that the fields below stay put while the user types.
  legend: { minHeight: spacing.lg },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
