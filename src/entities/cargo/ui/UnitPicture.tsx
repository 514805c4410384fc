import Svg, { Ellipse, Path, Polygon } from 'react-native-svg';

import type { ItemDimensions } from '../../../../modules/packing-engine/src/geometry';
import { shadeColor } from '../../../shared/theme';

const COS_30 = Math.sqrt(3) / 2;
/** No side is drawn shorter than this share of the longest, so flat items keep a body. */
const MIN_SIDE_RATIO = 0.12;

export type Sides = { length: number; width: number; height: number };

type ShapeProps = { sides: Sides; color: string };

/** Where the point (x, y, z) of a box, measured from its far bottom corner, is drawn. */
export function projectPoint({ length, width, height }: Sides, x: number, y: number, z: number) {
  return {
    x: (x - y - (length - width) / 2) * COS_30,
    y: (x + y - (length + width) / 2) / 2 - z + height / 2,
  };
}

/** The radii of the ellipse that a cylinder's end is drawn as. */
export function projectCircle(diameter: number) {
  return { radiusX: diameter * Math.SQRT1_2 * COS_30, radiusY: (diameter * Math.SQRT1_2) / 2 };
}

function BoxShape({ sides, color }: ShapeProps) {
  const { length, width, height } = sides;
  function project(x: number, y: number, z: number) {
    const point = projectPoint(sides, x, y, z);
    return `${point.x},${point.y}`;
  }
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

function CylinderShape({ sides: { length, height }, color }: ShapeProps) {
  const { radiusX, radiusY } = projectCircle(length);
  const side = `M${-radiusX} ${-height / 2} v${height} a${radiusX} ${radiusY} 0 0 0 ${2 * radiusX} 0 v${-height} z`;
  return (
    <>
      <Path d={side} fill={color} />
      <Ellipse cx={0} cy={-height / 2} rx={radiusX} ry={radiusY} fill={shadeColor(color, 0.45)} />
    </>
  );
}

/** The sides to draw so that the unit fills a frame of the given size. */
export function fitUnitSides(item: ItemDimensions, frameWidth: number, frameHeight: number): Sides {
  const sidesMm = [item.lengthMm, item.widthMm, item.heightMm];
  const [length, width, height] = sidesMm.map((sideMm) =>
    Math.max(sideMm / Math.max(...sidesMm), MIN_SIDE_RATIO),
  );
  const scale = Math.min(
    frameWidth / ((length + width) * COS_30),
    frameHeight / ((length + width) / 2 + height),
  );
  return { length: length * scale, width: width * scale, height: height * scale };
}

/** SVG elements around the origin. */
export function UnitShape({ shape, ...props }: ShapeProps & Pick<ItemDimensions, 'shape'>) {
  return shape === 'cylinder' ? <CylinderShape {...props} /> : <BoxShape {...props} />;
}

/** An isometric picture of one unit, in its proportions. */
export function UnitPicture(props: { item: ItemDimensions; color: string; size?: number }) {
  const { item, color, size = 40 } = props;
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <UnitShape shape={item.shape} sides={fitUnitSides(item, size, size)} color={color} />
    </Svg>
  );
}
