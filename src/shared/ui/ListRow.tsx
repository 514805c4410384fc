import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { SwitchMark } from './SwitchMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ContentProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Shown instead of an icon. */
  leading?: ReactNode;
  isDestructive?: boolean;
};

function RowContent({ title, subtitle, icon, leading, isDestructive }: ContentProps) {
  return (
    <>
      {icon ? <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} /> : leading}
      <Column isFlexible>
        <Text weight="medium" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

type ListRowProps = ContentProps & {
  /** The current value, at the right. */
  value?: string;
  trailing?: ReactNode;
  /** Shows that the row opens something. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
};

export function ListRow({ value, trailing, hasChevron, onPress, ...props }: ListRowProps) {
  const content = (
    <>
      <RowContent {...props} />
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[props.title, props.subtitle, value].filter(Boolean).join(', ')}
      disabled={props.isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

type SwitchRowProps = ContentProps & { value: boolean; onChange: (value: boolean) => void };

/** The whole row toggles the switch. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={props.title}
      accessibilityHint={props.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...props} />
      <SwitchMark isOn={value} />
    </Touchable>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'accent' : 'textSecondary'}
      size={22}
    />
  );
}

type RadioRowProps = ContentProps & { isSelected: boolean; onPress: () => void };

export function RadioRow({ isSelected, onPress, ...props }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      label={[props.title, props.subtitle].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...props} />
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '50%' },
});
