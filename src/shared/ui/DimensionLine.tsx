import { G, Path, Text as SvgText } from 'react-native-svg';

import { fontFamilies, typography, useColors, type ColorToken } from '../theme';

type Point = { x: number; y: number };

const TICK_RADIUS = 3;
const LABEL_GAP = 6;
const { fontSize } = typography.caption;

const LABEL_POSITIONS = {
  above: { dx: 0, dy: -LABEL_GAP, textAnchor: 'middle' },
  below: { dx: 0, dy: LABEL_GAP + fontSize, textAnchor: 'middle' },
  right: { dx: LABEL_GAP, dy: fontSize / 3, textAnchor: 'start' },
  belowLeft: { dx: -LABEL_GAP, dy: fontSize, textAnchor: 'end' },
  belowRight: { dx: LABEL_GAP, dy: fontSize, textAnchor: 'start' },
} as const;

type Props = {
  from: Point;
  to: Point;
  label: string;
  labelPosition: keyof typeof LABEL_POSITIONS;
  color?: ColorToken;
};

/** A labeled measuring line inside an SVG whose unit is one point. */
export function DimensionLine({ from, to, label, labelPosition, color = 'text' }: Props) {
  const colors = useColors();
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const tickX = Math.sin(angle) * TICK_RADIUS;
  const tickY = -Math.cos(angle) * TICK_RADIUS;
  const ticks = [from, to].map(
    ({ x, y }) => `M${x - tickX} ${y - tickY} L${x + tickX} ${y + tickY}`,
  );
  const { dx, dy, textAnchor } = LABEL_POSITIONS[labelPosition];
  return (
    <G>
      <Path
        d={`M${from.x} ${from.y} L${to.x} ${to.y} ${ticks.join(' ')}`}
        stroke={colors.textSecondary}
        strokeWidth={1}
      />
      <SvgText
        x={(from.x + to.x) / 2 + dx}
        y={(from.y + to.y) / 2 + dy}
        textAnchor={textAnchor}
        fill={colors[color]}
        fontSize={fontSize}
        fontFamily={fontFamilies.semibold}
      >
        {label}
      </SvgText>
    </G>
  );
}
