import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { defineStyles, radii, sizes, spacing } from '../theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; value: string; leading?: ReactNode; onPress: () => void };

/** A form field that shows the current choice and opens a picker. */
export function SelectField({ label, value, leading, onPress }: Props) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="detail" weight="medium" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Touchable label={`${label}: ${value}`} onPress={onPress} style={styles.box}>
        {leading}
        <Text numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  value: { flex: 1 },
}));
