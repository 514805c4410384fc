import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CargoItem, StopCargo } from '../../../entities/cargo';
import { sumBy } from '../../../shared/collections/collections';
import { getStopColor, getTextColorOn } from '../../../shared/theme';
import { Column, Row, Text } from '../../../shared/ui';

/** With more stops than this, two-digit numbers need a smaller font on a small phone. */
const MAX_REGULAR_STOP_COUNT = 14;

/** Previews each stop's zone from the cab to the door, sized by its volume. */
export function ZoneStrip({ stops }: { stops: StopCargo<CargoItem>[] }) {
  const { t } = useTranslation();
  const zones = [...stops].reverse();
  const totalVolumeMm3 = sumBy(stops, ({ volumeMm3 }) => volumeMm3);
  const isDense = stops.length > MAX_REGULAR_STOP_COUNT;
  return (
    <Column
      accessible
      role="img"
      aria-label={t('planSetup.stops.zones', { stops: zones.map(({ stop }) => stop).join(', ') })}
      gap="xs"
    >
      <Row style={isDense ? styles.denseStrip : styles.strip}>
        {zones.map(({ stop, volumeMm3 }) => {
          const backgroundColor = getStopColor(stop);
          const flexGrow = (100 * volumeMm3) / totalVolumeMm3;
          return (
            <View key={stop} style={[styles.zone, { backgroundColor, flexGrow }]}>
              <Text
                variant="caption"
                weight="bold"
                allowFontScaling={false}
                style={[isDense && styles.denseNumber, { color: getTextColorOn(backgroundColor) }]}
              >
                {stop}
              </Text>
            </View>
          );
        })}
      </Row>
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          {t('plan.ends.cab')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('plan.ends.door')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2 },
  denseStrip: { gap: 1 },
  zone: {
    flexBasis: 20,
    flexShrink: 1,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  denseNumber: { fontSize: 9 },
});
