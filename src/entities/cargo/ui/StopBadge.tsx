import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStopColor, getTextColorOn, radii } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

const DIAMETERS = { small: 22, medium: 28, large: 34 };

type Props = { stop: number; size?: keyof typeof DIAMETERS };

/** A stop's number on its color. */
export function StopBadge({ stop, size = 'medium' }: Props) {
  const { t } = useTranslation();
  const backgroundColor = getStopColor(stop);
  const diameter = DIAMETERS[size];
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stopNumber', { stop })}
      style={[styles.badge, { backgroundColor, width: diameter, height: diameter }]}
    >
      <Text
        variant={size === 'small' ? 'caption' : 'detail'}
        weight="bold"
        allowFontScaling={false}
        style={{ color: getTextColorOn(backgroundColor) }}
      >
        {stop}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
