import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { StopRow } from './StopRow';
import { ZoneStrip } from './ZoneStrip';
import { getStopName, type CargoItem, type Folder, type StopCargo } from '../../../entities/cargo';
import { spacing } from '../../../shared/theme';
import { MenuSheet, Section, Text, useCardStyles, useWriteGuard } from '../../../shared/ui';
import { useStoreDispatch } from '../../../store/hooks';
import { moveStop } from '../model/moveStop';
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
  folder: Folder;
  /** At least two, in delivery order. */
  stops: StopCargo<CargoItem>[];
  /** Scrolls when a stop is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
};

export function StopOrderSection({ folder, stops, scrollViewRef }: Props) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const [menu, setMenu] = useState({ isOpen: false, index: 0, title: '' });
  // The grid keeps a dropped order by itself, so a failed write remounts it in the stored order.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const getName = (stop: number) => getStopName(folder.stopNames, stop, t);

  async function saveMove(fromIndex: number, toIndex: number) {
    const isSaved = await guardWrite(dispatch(moveStop(folder.id, fromIndex, toIndex)));
    if (!isSaved) return setFailedMoveCount((count) => count + 1);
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
          key={failedMoveCount}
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
          onDragEnd={({ fromIndex, toIndex }) => void saveMove(fromIndex, toIndex)}
          renderItem={({ item, index }) => (
            <StopRow
              stopCargo={item}
              name={getName(item.stop)}
              index={index}
              stopCount={stops.length}
              onPress={() => setMenu({ isOpen: true, index, title: getName(item.stop) })}
              onMove={(toIndex) => void saveMove(index, toIndex)}
            />
          )}
        />
      </View>
      <ZoneStrip stops={stops} />
      <MenuSheet
        title={menu.title}
        isOpen={menu.isOpen}
        onClose={() => setMenu({ ...menu, isOpen: false })}
        actions={listStopMoves(menu.index, stops.length).map(({ name, toIndex }) => ({
          icon: MOVE_ICONS[name],
          title: t(`planSetup.stops.move.${name}`),
          onPress: () => void saveMove(menu.index, toIndex),
        }))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingVertical: spacing.xs, overflow: 'visible' },
});
