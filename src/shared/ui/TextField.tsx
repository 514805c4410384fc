import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { defineStyles, radii, sizes, spacing, typography, useColors, useScheme } from '../theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { IsInSheetContext } from './Sheet';
import { MAX_FONT_SCALE, Text } from './Text';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  ref?: (input: TextInput | null | undefined) => void;
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  unit?: string;
  hint?: string;
  error?: string;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
};

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, icon, unit, hint, error, isFlexible, ...inputProps } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves with the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const note = error ?? hint;
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      {!isLabelHidden && (
        <Text variant="detail" weight="medium" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          aria-label={unit ? `${label} (${unit})` : label}
          // iOS number pads have no return key. This label gives them a button in its place.
          inputAccessoryViewButtonLabel={t(
            props.returnKeyType === 'next' ? 'common.field.next' : 'common.done',
          )}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          style={styles.input}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {unit !== undefined && (
          <Text variant="detail" color="textSecondary" style={styles.unit} aria-hidden>
            {unit}
          </Text>
        )}
      </View>
      {note !== undefined && (
        <Text
          variant="caption"
          color={error === undefined ? 'textSecondary' : 'danger'}
          role={error === undefined ? undefined : 'alert'}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentFill, boxShadow: `0 0 0 1px ${colors.accentFill}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - spacing.xs,
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0 },
}));
