import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { CargoItem, StopCargo } from '../../../entities/cargo';
import { describeCargoTotals } from '../../../entities/cargo';
import { StopBadge } from '../../../entities/cargo/ui/StopBadge';
import { defineStyles, radii, sizes, spacing } from '../../../shared/theme';
import { Column, Icon, Row, Tag, Text, Touchable } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { listStopMoves } from '../model/stopMoves';

type Props = {
  stopCargo: StopCargo<CargoItem>;
  name: string;
  index: number;
  stopCount: number;
  onPress: () => void;
  onMove: (toIndex: number) => void;
};

/** One stop of the timeline. It moves by its handle, or by a screen reader's actions. */
export function StopRow({ stopCargo, name, index, stopCount, onPress, onMove }: Props) {
  const { stop } = stopCargo;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const totals = describeCargoTotals(stopCargo, formatter, t);
  const moves = listStopMoves(index, stopCount);
  const isFirst = index === 0;
  const isLast = index === stopCount - 1;

  function handleAction(actionName: string) {
    const move = moves.find((candidate) => candidate.name === actionName);
    if (move) onMove(move.toIndex);
  }

  return (
    <Row gap="none" align="stretch" style={styles.row}>
      <Touchable
        label={`${stop}. ${name}, ${totals}`}
        accessibilityActions={moves.map((move) => ({
          name: move.name,
          label: t(`planSetup.stops.move.${move.name}`),
        }))}
        onAccessibilityAction={(event) => handleAction(event.nativeEvent.actionName)}
        onPress={onPress}
        style={styles.content}
      >
        <Column align="center">
          <View style={[styles.connector, isFirst && styles.hidden]} />
          <StopBadge stop={stop} />
          <View style={[styles.connector, isLast && styles.hidden]} />
        </Column>
        <Row isFlexible isWrapping gap="xs" style={styles.texts}>
          <Column style={styles.description}>
            <Text weight="semibold" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="detail" color="textSecondary">
              {totals}
            </Text>
          </Column>
          {isFirst && <Tag label={t('planSetup.stops.atDoor')} />}
          {isLast && <Tag label={t('planSetup.stops.loadedFirst')} />}
        </Row>
      </Touchable>
      <Sortable.Handle>
        <View testID={`stop-handle-${stop}`} style={styles.handle}>
          <Icon icon={GripVertical} color="textSecondary" />
        </View>
      </Sortable.Handle>
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { backgroundColor: colors.surface, borderRadius: radii.card },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  texts: { alignContent: 'center', paddingVertical: spacing.sm },
  description: { flexGrow: 1, flexBasis: 130 },
  handle: {
    flexGrow: 1,
    width: sizes.control,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
