import Svg, { Ellipse, Path, Polygon } from 'react-native-svg';

import type { ItemDimensions } from '../../../../modules/packing-engine/src/geometry';
import { shadeColor } from '../../../shared/theme';

const COS_30 = Math.sqrt(3) / 2;
/** No side is drawn shorter than this share of the longest, so flat items keep a body. */
const MIN_SIDE_RATIO = 0.12;

type ShapeProps = { length: number; width: number; height: number; color: string };

function BoxShape({ length, width, height, color }: ShapeProps) {
  const project = (x: number, y: number, z: number) =>
    `${(x - y - (length - width) / 2) * COS_30},${(x + y - (length + width) / 2) / 2 - z + height / 2}`;
  const nearTop = project(length, width, height);
  const nearBottom = project(length, width, 0);
  const leftTop = project(0, width, height);
  const rightTop = project(length, 0, height);
  return (
    <>
      <Polygon
        points={`${project(0, 0, height)} ${rightTop} ${nearTop} ${leftTop}`}
        fill={shadeColor(color, 0.45)}
      />
      <Polygon
        points={`${leftTop} ${nearTop} ${nearBottom} ${project(0, width, 0)}`}
        fill={color}
      />
      <Polygon
        points={`${nearTop} ${rightTop} ${project(length, 0, 0)} ${nearBottom}`}
        fill={shadeColor(color, -0.2)}
      />
    </>
  );
}

function CylinderShape({ length: diameter, height, color }: ShapeProps) {
  const radiusX = diameter * Math.SQRT1_2 * COS_30;
  const radiusY = (diameter * Math.SQRT1_2) / 2;
  const side = `M${-radiusX} ${-height / 2} v${height} a${radiusX} ${radiusY} 0 0 0 ${2 * radiusX} 0 v${-height} z`;
  return (
    <>
      <Path d={side} fill={color} />
      <Ellipse cx={0} cy={-height / 2} rx={radiusX} ry={radiusY} fill={shadeColor(color, 0.45)} />
    </>
  );
}

/** An isometric picture of one unit, in its proportions. */
export function UnitPicture(props: { item: ItemDimensions; color: string; size?: number }) {
  const { item, color, size = 40 } = props;
  const sidesMm = [item.lengthMm, item.widthMm, item.heightMm];
  const [length, width, height] = sidesMm.map(
    (sideMm) => 100 * Math.max(sideMm / Math.max(...sidesMm), MIN_SIDE_RATIO),
  );
  const extent = Math.max((length + width) * COS_30, (length + width) / 2 + height);
  const Shape = item.shape === 'cylinder' ? CylinderShape : BoxShape;
  return (
    <Svg width={size} height={size} viewBox={`${-extent / 2} ${-extent / 2} ${extent} ${extent}`}>
      <Shape length={length} width={width} height={height} color={color} />
    </Svg>
  );
}
