import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MenuButton } from './MenuButton';
import { sizes, spacing } from '../../shared/theme';
import { Column, Text, Touchable, useCardStyles } from '../../shared/ui';

type Props = {
  title: string;
  subtitle: string;
  /** What a screen reader says about `children`. */
  spokenDetails?: string[];
  onPress: () => void;
  onOpenMenu: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A card that opens on a press. Its menu button is a sibling, since controls must not nest. */
export function MenuCard(props: Props) {
  const { title, subtitle, spokenDetails = [], onPress, onOpenMenu, style, children } = props;
  const cardStyles = useCardStyles();
  return (
    <View style={[cardStyles.card, style]}>
      <Touchable
        label={[title, subtitle, ...spokenDetails].join(', ')}
        onPress={onPress}
        style={cardStyles.content}
      >
        <Column style={styles.heading}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        {children}
      </Touchable>
      <View style={styles.menuButton}>
        <MenuButton name={title} onPress={onOpenMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: sizes.touchTarget - spacing.sm },
  menuButton: { position: 'absolute', top: spacing.lg, right: spacing.xs },
});
