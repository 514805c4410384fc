import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, sizes, spacing } from '../../shared/theme';
import { Icon, Text, Touchable } from '../../shared/ui';

const TABS = [
  { routeName: 'index', labelKey: 'cargo', icon: Package },
  { routeName: 'fleet', labelKey: 'fleet', icon: Truck },
  { routeName: 'plans', labelKey: 'plans', icon: Layers },
  { routeName: 'settings', labelKey: 'settings', icon: Settings },
] as const;

/** Tab labels grow less than body text, as the system's own do. */
const MAX_LABEL_FONT_SCALE = 1.3;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          const label = t(`common.tabs.${labelKey}`);
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon icon={icon} size={24} color={isSelected ? 'accent' : 'textSecondary'} />
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
