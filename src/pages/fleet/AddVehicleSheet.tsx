import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Vehicle } from '../../entities/vehicle';
import { VehiclePicture } from '../../entities/vehicle/ui/VehiclePicture';
import { spacing } from '../../shared/theme';
import { Divider, IconTile, ListRow, Sheet, Text, type SheetProps } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  marketVehicles: Vehicle[];
  /** Without `templateId`, the user enters every figure. */
  onAdd: (templateId?: string) => void;
};

export function AddVehicleSheet({ marketVehicles, onAdd, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const { formatDistance, formatWeight } = useFormatter();

  function addVehicle(templateId?: string) {
    sheetProps.onClose();
    onAdd(templateId);
  }

  return (
    <Sheet layout="rows" title={t('fleet.add.title')} {...sheetProps}>
      <ListRow
        hasChevron
        leading={<IconTile icon={PencilLine} size={44} />}
        title={t('fleet.add.blank')}
        subtitle={t('fleet.add.blankHint')}
        onPress={() => addVehicle()}
      />
      <Divider />
      <Text
        variant="detail"
        weight="semibold"
        color="textSecondary"
        role="heading"
        style={styles.heading}
      >
        {t('fleet.add.fromMarket')}
      </Text>
      {marketVehicles.map((vehicle) => (
        <ListRow
          key={vehicle.id}
          hasChevron
          leading={<VehiclePicture vehicle={vehicle} width={96} height={36} />}
          title={vehicle.name}
          subtitle={`${formatDistance(vehicle.innerLMm)} · ${formatWeight(vehicle.payloadKg)}`}
          onPress={() => addVehicle(vehicle.id)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
