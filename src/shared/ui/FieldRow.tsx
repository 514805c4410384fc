import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Flex';

/** Room for five digits and a unit at the default text size. */
const MIN_FIELD_WIDTH = 104;

/** Fields side by side in equal widths. They wrap on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row gap="md" align="flex-start" isWrapping>
      {Children.map(children, (field) => field && <View style={fieldStyle}>{field}</View>)}
    </Row>
  );
}
