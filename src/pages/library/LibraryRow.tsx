import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CargoItem } from '../../entities/cargo';
import { CargoRow, describeCargoRow } from '../../entities/cargo/ui/CargoRow';
import { UnitPicture } from '../../entities/cargo/ui/UnitPicture';
import { spacing, useColors } from '../../shared/theme';
import { CardSegment, Icon, Touchable } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';
import { MenuButton } from '../../widgets/menu-card/MenuButton';

type Props = {
  item: CargoItem;
  isFirst: boolean;
  isLast: boolean;
  /** Shows that pressing the row adds the item to a folder. */
  isAddable: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
};

export function LibraryRow({ item, isFirst, isLast, isAddable, onPress, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.segment}>
      <Touchable
        label={describeCargoRow(item, formatter, t)}
        onPress={onPress}
        style={styles.content}
      >
        <CargoRow
          item={item}
          leading={<UnitPicture item={item} color={colors.accentFill} />}
          trailing={isAddable && <Icon icon={CirclePlus} color="accent" size={22} />}
        />
      </Touchable>
      {!isAddable && <MenuButton name={item.name} onPress={onOpenMenu} />}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1 },
});
