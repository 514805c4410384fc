import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FolderTotals, LastResultLink } from './FolderSummary';
import {
  describeCargoTotals,
  getStopName,
  groupCargoByStop,
  type CargoItem,
  type Folder,
  type StopCargo,
} from '../../entities/cargo';
import { CargoRow, describeCargoRow } from '../../entities/cargo/ui/CargoRow';
import { StopBadge } from '../../entities/cargo/ui/StopBadge';
import { UnitPicture } from '../../entities/cargo/ui/UnitPicture';
import type { CargoSelection } from '../../features/select-cargo/model/useCargoSelection';
import { routes } from '../../shared/navigation/routes';
import { getStopColor, sizes, spacing, useColors } from '../../shared/theme';
import {
  CardSegment,
  Column,
  Icon,
  Row,
  screenStyles,
  SelectionMark,
  Text,
  Touchable,
} from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

type StopEntry = { type: 'stop'; stopCargo: StopCargo<CargoItem> };
type ItemEntry = { type: 'item'; item: CargoItem; isFirst: boolean; isLast: boolean };

function createEntries(stops: StopCargo<CargoItem>[]): (StopEntry | ItemEntry)[] {
  return stops.flatMap((stopCargo) => [
    { type: 'stop' as const, stopCargo },
    ...stopCargo.items.map((item, index, items) => ({
      type: 'item' as const,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

type Props = {
  folder: Folder;
  items: CargoItem[];
  selection: CargoSelection;
  onRenameStop: (stop: number) => void;
};

/** Renames the stop, or selects all its items during multi-select. */
function StopHeading({ stopCargo, folder, selection, onRenameStop }: StopEntry & Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { stop, items } = stopCargo;
  const name = getStopName(folder.stopNames, stop, t);
  const totals = describeCargoTotals(stopCargo, formatter, t);
  const action = t(selection.isActive ? 'cargo.selection.selectStop' : 'cargo.stop.rename', {
    name,
  });
  return (
    <Touchable
      label={`${action}, ${totals}`}
      onPress={() => (selection.isActive ? selection.toggleItems(items) : onRenameStop(stop))}
      style={styles.stopHeading}
    >
      <StopBadge stop={stop} />
      <Row isFlexible isWrapping gap="none" justify="space-between" style={styles.stopText}>
        <Row style={styles.stopName}>
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          {!selection.isActive && <Icon icon={Pencil} color="textSecondary" size={14} />}
        </Row>
        <Text variant="detail" color="textSecondary">
          {totals}
        </Text>
      </Row>
    </Touchable>
  );
}

function ItemRow({ item, isFirst, isLast, selection }: ItemEntry & Pick<Props, 'selection'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const isSelected = selection.areAllSelected([item]);
  const toggleItem = () => selection.toggleItems([item]);
  const editItem = () => router.navigate(routes.itemEditor({ itemId: item.id }));
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={isSelected && { backgroundColor: colors.accentSurface }}
    >
      <Touchable
        role={selection.isActive ? 'checkbox' : 'button'}
        aria-checked={selection.isActive ? isSelected : undefined}
        label={describeCargoRow(item, formatter, t)}
        onPress={selection.isActive ? toggleItem : editItem}
        onLongPress={toggleItem}
      >
        <CargoRow
          item={item}
          leading={
            <Column align="center" style={styles.leading}>
              {selection.isActive ? (
                <SelectionMark isSelected={isSelected} />
              ) : (
                <UnitPicture item={item} color={getStopColor(item.stop)} />
              )}
            </Column>
          }
        />
      </Touchable>
    </CardSegment>
  );
}

/** A folder's totals and its items, grouped by stop in delivery order. */
export function CargoList(props: Props) {
  const stops = useMemo(() => groupCargoByStop(props.items), [props.items]);
  const entries = useMemo(() => createEntries(stops), [stops]);
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) =>
        entry.type === 'stop' ? `stop-${entry.stopCargo.stop}` : entry.item.id
      }
      getItemType={(entry) => entry.type}
      contentContainerStyle={screenStyles.listContent}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap="sm">
          <FolderTotals stops={stops} />
          <LastResultLink folderId={props.folder.id} />
        </Column>
      }
      renderItem={({ item: entry }) =>
        entry.type === 'stop' ? (
          <StopHeading {...entry} {...props} />
        ) : (
          <ItemRow {...entry} selection={props.selection} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  stopHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    paddingVertical: spacing.xs,
  },
  stopText: { columnGap: spacing.md },
  stopName: { maxWidth: '100%' },
  leading: { width: 40 },
});
