import { ActivityIndicator } from 'react-native';

import { useColors } from '../theme';
import { Column } from './Flex';
import { Text } from './Text';

/** Fills a screen's body while its content loads. */
export function LoadingState({ label }: { label: string }) {
  const colors = useColors();
  return (
    <Column isFlexible gap="lg" align="center" justify="center">
      <ActivityIndicator size="large" color={colors.accentFill} aria-hidden />
      <Text color="textSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}
