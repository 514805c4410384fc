import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { projectShapes } from './projectShapes';
import type { Shape } from './shapes';

/** The picture scales down in a narrower parent. */
const ASPECT_RATIO = 2.1;

/** A decorative picture of `shapes`, as wide as its parent. */
export const Drawing = memo(function Drawing(props: { shapes: Shape[]; height: number }) {
  const { shapes, height } = props;
  const width = height * ASPECT_RATIO;
  const paths = projectShapes(shapes, width, height);
  return (
    <View
      aria-hidden
      style={{
        width: '100%',
        maxWidth: width,
        // Yoga derives the height from the width before maxWidth applies.
        maxHeight: height,
        aspectRatio: ASPECT_RATIO,
        alignSelf: 'center',
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {shapes.map(({ fill = 'none', fillOpacity, stroke, strokeWidth }, index) => (
          <Path
            key={index}
            d={paths[index]}
            strokeLinejoin="round"
            {...{ fill, fillOpacity, stroke, strokeWidth }}
          />
        ))}
      </Svg>
    </View>
  );
});
