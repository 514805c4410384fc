import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { cargoItemSchema } from '../../../entities/cargo';
import {
  fitUnitSides,
  projectCircle,
  projectPoint,
  UnitShape,
  type Sides,
} from '../../../entities/cargo/ui/UnitPicture';
import { opacities, spacing } from '../../../shared/theme';
import { Card, DimensionLine, Tag } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { isUprightOnly, type ItemFormValues } from '../model/itemForm';

const VIEW = { width: 276, height: 160 };
/** The part of the view that the unit fills; the rest is for labels. */
const FRAME = { width: 140, height: 124 };
const LINE_GAP = 9;

type LinesProps = { sides: Sides; labels: Record<keyof Sides, string> };

function BoxLines({ sides, labels }: LinesProps) {
  const { length, width, height } = sides;
  const project = (x: number, y: number, z: number) => projectPoint(sides, x, y, z);
  const heightLineX = length + LINE_GAP / 2;
  return (
    <G>
      <DimensionLine
        from={project(0, width + LINE_GAP, 0)}
        to={project(length, width + LINE_GAP, 0)}
        label={labels.length}
        labelPosition="belowLeft"
      />
      <DimensionLine
        from={project(length + LINE_GAP, 0, 0)}
        to={project(length + LINE_GAP, width, 0)}
        label={labels.width}
        labelPosition="belowRight"
      />
      <DimensionLine
        from={project(heightLineX, -LINE_GAP / 2, 0)}
        to={project(heightLineX, -LINE_GAP / 2, height)}
        label={labels.height}
        labelPosition="right"
      />
    </G>
  );
}

function CylinderLines({ sides: { length, height }, labels }: LinesProps) {
  const { radiusX, radiusY } = projectCircle(length);
  const x = radiusX + LINE_GAP;
  const y = height / 2 + radiusY + LINE_GAP / 2;
  return (
    <G>
      <DimensionLine
        from={{ x: -radiusX, y }}
        to={{ x: radiusX, y }}
        label={`Ø ${labels.length}`}
        labelPosition="below"
      />
      <DimensionLine
        from={{ x, y: -height / 2 }}
        to={{ x, y: height / 2 }}
        label={labels.height}
        labelPosition="right"
      />
    </G>
  );
}

const parseSide = (sideMm: number | null) => cargoItemSchema.shape.lengthMm.safeParse(sideMm).data;

/** The unit to scale. A side that is not entered yet is drawn as long as the longest one. */
export function UnitDiagram({ values, color }: { values: ItemFormValues; color: string }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const { shape } = values;
  const isCylinder = shape === 'cylinder';
  const sidesMm = [
    values.lengthMm,
    isCylinder ? values.lengthMm : values.widthMm,
    values.heightMm,
  ].map(parseSide);
  const fallbackMm = Math.max(...sidesMm.map((sideMm) => sideMm ?? 1));
  const [lengthMm, widthMm, heightMm] = sidesMm.map((sideMm) => sideMm ?? fallbackMm);
  const sides = fitUnitSides({ shape, lengthMm, widthMm, heightMm }, FRAME.width, FRAME.height);
  const fieldNames = [isCylinder ? 'diameter' : 'length', 'width', 'height'] as const;
  const [length, width, height] = sidesMm.map((sideMm, index) =>
    sideMm === undefined ? t(`cargo.editor.${fieldNames[index]}`) : formatLength(sideMm),
  );
  const Lines = isCylinder ? CylinderLines : BoxLines;
  return (
    <Card aria-hidden style={styles.card}>
      <Svg
        {...VIEW}
        viewBox={`${-VIEW.width / 2} ${-VIEW.height / 2 + LINE_GAP} ${VIEW.width} ${VIEW.height}`}
      >
        <G opacity={sidesMm.includes(undefined) ? opacities.disabled : 1}>
          <UnitShape shape={shape} sides={sides} color={color} />
        </G>
        <Lines sides={sides} labels={{ length, width, height }} />
      </Svg>
      {isUprightOnly(values) && (
        <View style={styles.tag}>
          <Tag icon={ArrowUp} tone="accent" label={t('cargo.tags.upright')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: spacing.xs },
  tag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
