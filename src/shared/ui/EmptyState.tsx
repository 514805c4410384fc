import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '../theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

type Props = {
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
} & ({ illustration: IllustrationName } | { icon: LucideIcon; tone?: Tone });

/** An empty list, with an illustration, or an obstacle, with an icon. */
export function EmptyState(props: Props) {
  return (
    <View style={styles.container}>
      {'illustration' in props ? (
        <Illustration name={props.illustration} />
      ) : (
        <IconTile icon={props.icon} tone={props.tone} size={72} />
      )}
      <Column gap="sm">
        <Text variant="heading" role="heading" align="center">
          {props.title}
        </Text>
        <Text color="textSecondary" align="center">
          {props.message}
        </Text>
      </Column>
      {props.children && <View style={styles.actions}>{props.children}</View>}
    </View>
  );
}

/** An icon on a tinted rounded square. */
export function IconTile(props: { icon: LucideIcon; tone?: Tone; size?: number }) {
  const { icon, tone = 'accent', size = 48 } = props;
  const colors = useColors();
  const { text, surface } = TONES[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[surface] }]}>
      <Icon icon={icon} color={text} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.page,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
});
