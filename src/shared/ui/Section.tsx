import type { ReactNode } from 'react';

import { Column, Row } from './Flex';
import { Text } from './Text';

type Props = { title: string; accessory?: ReactNode; children?: ReactNode };

/** A heading, with a hint or action at its right, above its content. */
export function Section({ title, accessory, children }: Props) {
  return (
    <Column gap="md">
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
