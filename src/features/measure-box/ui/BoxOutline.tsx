import { Circle, G, Polygon, Rect, Text as SvgText } from 'react-native-svg';

import { findMaxBy } from '../../../shared/collections/collections';
import type { MeasuredSize } from '../../../shared/navigation/routes';
import { fontFamilies, typography, useColors } from '../../../shared/theme';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { FACE_CORNER_INDEXES } from '../model/box';
import { formatSvgPoints, type ViewPoint } from '../model/projection';

const LABEL_HEIGHT = 24;
/** SVG cannot measure text, so the label's width is estimated from its characters. */
const LABEL_CHARACTER_WIDTH = 7.5;
/** A label farther left would be cut off by the edge of the view. */
const MIN_LABEL_X = 32;

/** The edges that may carry each label, as pairs of corner indexes. */
const LENGTH_EDGES = [
  [0, 1],
  [2, 3],
];
const WIDTH_EDGES = [
  [1, 2],
  [3, 0],
];
const HEIGHT_EDGES = [0, 1, 2, 3].map((index) => [index, index + 4]);

/** The view's y points down, so a counterclockwise face has a negative cross product. */
function isFacingCamera([first, second, third]: ViewPoint[]): boolean {
  return (second.x - first.x) * (third.y - first.y) < (second.y - first.y) * (third.x - first.x);
}

function EdgeLabel({ center, text }: { center: ViewPoint; text: string }) {
  const colors = useColors();
  const { fontSize } = typography.caption;
  const width = text.length * LABEL_CHARACTER_WIDTH + LABEL_HEIGHT / 2;
  return (
    <G transform={`translate(${center.x} ${center.y})`}>
      <Rect
        x={-width / 2}
        y={-LABEL_HEIGHT / 2}
        width={width}
        height={LABEL_HEIGHT}
        rx={LABEL_HEIGHT / 2}
        fill={colors.surfaceInverse}
      />
      <SvgText
        y={fontSize / 3}
        textAnchor="middle"
        fontSize={fontSize}
        fontFamily={fontFamilies.semibold}
        fill={colors.onInverse}
      >
        {text}
      </SvgText>
    </G>
  );
}

type Props = { corners: ViewPoint[]; size: MeasuredSize; isMeasured: boolean };

/** The edges of a box over the camera image, with its size on three of them. */
export function BoxOutline({ corners, size, isMeasured }: Props) {
  const colors = useColors();
  const { formatLength } = useFormatter();
  const color = isMeasured ? colors.successFill : colors.accentFill;
  const faces = FACE_CORNER_INDEXES.map((indexes) => indexes.map((index) => corners[index]));

  function renderLabel(
    lengthMm: number,
    edges: number[][],
    getScore: (point: ViewPoint) => number,
  ) {
    const centers = edges.map(([start, end]) => ({
      x: (corners[start].x + corners[end].x) / 2,
      y: (corners[start].y + corners[end].y) / 2,
    }));
    const center = findMaxBy(centers, getScore);
    return center && <EdgeLabel center={center} text={formatLength(lengthMm)} />;
  }

  return (
    <G>
      {faces.map((face, index) => (
        <Polygon
          key={index}
          points={formatSvgPoints(face)}
          stroke={color}
          strokeLinejoin="round"
          {...(isFacingCamera(face)
            ? { strokeWidth: 3, fill: color, fillOpacity: 0.08 }
            : { strokeWidth: 1, strokeOpacity: 0.45, fill: 'none' })}
        />
      ))}
      {faces
        .filter(isFacingCamera)
        .flat()
        .map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={4} fill={colors.text} />
        ))}
      {renderLabel(size.lengthMm, LENGTH_EDGES, ({ y }) => y)}
      {renderLabel(size.widthMm, WIDTH_EDGES, ({ y }) => y)}
      {renderLabel(size.heightMm, HEIGHT_EDGES, ({ x }) => (x < MIN_LABEL_X ? -Infinity : -x))}
    </G>
  );
}
