import { useTranslation } from 'react-i18next';

import { VEHICLE_KINDS } from '../../../../modules/packing-engine/src/types';
import type { Vehicle } from '../../../entities/vehicle';
import { VehiclePicture } from '../../../entities/vehicle/ui/VehiclePicture';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Row, Text, Touchable } from '../../../shared/ui';
import { getTypicalVehicle } from '../model/vehiclePreview';

type Props = { kind: Vehicle['kind']; onChange: (kind: Vehicle['kind']) => void };

export function KindTiles({ kind: selectedKind, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('fleet.editor.kind')} align="stretch" isWrapping>
      {VEHICLE_KINDS.map((kind) => {
        const isSelected = kind === selectedKind;
        return (
          <Touchable
            key={kind}
            role="radio"
            label={t(`fleet.kinds.${kind}`)}
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <VehiclePicture vehicle={getTypicalVehicle(kind)} width={116} height={36} />
            <Text
              variant="detail"
              weight="semibold"
              align="center"
              color={isSelected ? 'accent' : 'text'}
            >
              {t(`fleet.kinds.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 132,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentFill, boxShadow: `0 0 0 1px ${colors.accentFill}` },
}));
