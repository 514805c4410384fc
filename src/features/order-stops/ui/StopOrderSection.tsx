import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { StopRow } from './StopRow';
import { ZoneStrip } from './ZoneStrip';
import {
  getStopName,
  type CargoItem,
  type StopCargo,
  type StopNames,
} from '../../../entities/cargo';
import { spacing } from '../../../shared/theme';
import { MenuSheet, Section, Text, useCardStyles, useSheetTarget } from '../../../shared/ui';
import { listStopMoves } from '../model/stopMoves';

const MOVE_ICONS = {
  first: ArrowUpToLine,
  earlier: ArrowUp,
  later: ArrowDown,
  last: ArrowDownToLine,
};

/** Unlike its number, a stop's first item stays the same when the stop moves. */
const getStopKey = (stopCargo: StopCargo<CargoItem>) => stopCargo.items[0].id;

type Props = {
  stopNames: StopNames;
  /** At least two, in delivery order. */
  stops: StopCargo<CargoItem>[];
  /** Scrolls when a stop is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onMove: (fromIndex: number, toIndex: number) => void;
};

export function StopOrderSection({ stopNames, stops, scrollViewRef, onMove }: Props) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const {
    target: menu,
    openSheet,
    sheetProps,
  } = useSheetTarget<{ index: number; title: string }>();
  const getName = (stop: number) => getStopName(stopNames, stop, t);

  function moveStop(fromIndex: number, toIndex: number) {
    onMove(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('planSetup.stops.moved', { stop: stops[toIndex].stop }),
    );
  }

  return (
    <Section
      title={t('planSetup.stops.title')}
      accessory={
        <Text variant="detail" color="textSecondary" align="right">
          {t('planSetup.stops.dragHint')}
        </Text>
      }
    >
      <View style={[cardStyles.card, styles.timeline]}>
        <Sortable.Grid
          customHandle
          data={stops}
          keyExtractor={getStopKey}
          scrollableRef={scrollViewRef}
          overDrag="vertical"
          // A touch on the handle is always a drag, however fast it starts.
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          activeItemScale={1.03}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          onDragEnd={({ fromIndex, toIndex }) => moveStop(fromIndex, toIndex)}
          renderItem={({ item, index }) => (
            <StopRow
              stopCargo={item}
              name={getName(item.stop)}
              index={index}
              stopCount={stops.length}
              onPress={() => openSheet({ index, title: getName(item.stop) })}
              onMove={(toIndex) => moveStop(index, toIndex)}
            />
          )}
        />
      </View>
      <ZoneStrip stops={stops} />
      {menu && (
        <MenuSheet
          {...sheetProps}
          title={menu.title}
          actions={listStopMoves(menu.index, stops.length).map(({ name, toIndex }) => ({
            icon: MOVE_ICONS[name],
            title: t(`planSetup.stops.move.${name}`),
            onPress: () => moveStop(menu.index, toIndex),
          }))}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingVertical: spacing.xs, overflow: 'visible' },
});
