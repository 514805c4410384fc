import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { selectSettings } from '../../entities/settings';
import { saveVehicle, type Vehicle } from '../../entities/vehicle';
import { VehiclePicture } from '../../entities/vehicle/ui/VehiclePicture';
import { clamp } from '../../shared/collections/collections';
import { routes } from '../../shared/navigation/routes';
import { sizes, spacing } from '../../shared/theme';
import {
  Column,
  Divider,
  Row,
  SwitchRow,
  Tag,
  Text,
  Touchable,
  useCardStyles,
  useWriteGuard,
} from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { MenuButton } from '../../widgets/menu-card/MenuButton';

/** The picture takes what the text column leaves of the window's width, within these bounds. */
const PICTURE_WIDTH = { min: 64, max: 180 };
const TEXT_COLUMN_WIDTH = 272;
const PICTURE_HEIGHT = 60;

function getEstimateKey({ hasEstimatedAxles, hasEstimatedCost }: Vehicle) {
  if (hasEstimatedAxles) return hasEstimatedCost ? 'costAndAxles' : 'axles';
  return hasEstimatedCost ? 'cost' : null;
}

type Props = { vehicle: Vehicle; onOpenMenu: (vehicle: Vehicle) => void };

export function VehicleCard({ vehicle, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const { card } = useCardStyles();
  const { width, fontScale } = useWindowDimensions();
  const { currency } = useStoreSelector(selectSettings);
  const pictureWidth = clamp(
    width - TEXT_COLUMN_WIDTH * fontScale,
    PICTURE_WIDTH.min,
    PICTURE_WIDTH.max,
  );
  const size = formatter.formatDimensions(vehicle.innerLMm, vehicle.innerWMm, vehicle.innerHMm);
  const tags = [
    formatter.formatWeight(vehicle.payloadKg),
    formatter.formatMoney(vehicle.costPerTrip, currency),
    `×${vehicle.available}`,
  ];
  const estimateKey = getEstimateKey(vehicle);
  const estimateNote = estimateKey && t(`fleet.estimates.${estimateKey}`);

  return (
    <View role="group" aria-label={vehicle.name} style={[card, styles.card]}>
      <Touchable
        label={[vehicle.name, size, ...tags, estimateNote].filter(Boolean).join(', ')}
        onPress={() => router.navigate(routes.vehicleEditor({ vehicleId: vehicle.id }))}
        style={styles.content}
      >
        <VehiclePicture vehicle={vehicle} width={pictureWidth} height={PICTURE_HEIGHT} />
        <Column isFlexible gap="xs">
          <Column>
            <Text weight="semibold" numberOfLines={2} style={styles.name}>
              {vehicle.name}
            </Text>
            <Text variant="detail" color="textSecondary">
              {size}
            </Text>
          </Column>
          <Row gap="xs" isWrapping>
            {tags.map((label) => (
              <Tag key={label} label={label} />
            ))}
          </Row>
          {estimateNote && (
            <Text variant="caption" color="warning">
              {estimateNote}
            </Text>
          )}
        </Column>
      </Touchable>
      <View style={styles.menuButton}>
        <MenuButton name={vehicle.name} onPress={() => onOpenMenu(vehicle)} />
      </View>
      {vehicle.origin === 'market' && (
        <>
          <Divider />
          <SwitchRow
            title={t('fleet.useInRecommend')}
            value={vehicle.isRecommendable}
            onChange={(isRecommendable) =>
              guardWrite(dispatch(saveVehicle({ ...vehicle, isRecommendable })))
            }
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  name: { marginRight: sizes.touchTarget - spacing.md },
  menuButton: { position: 'absolute', top: 0, right: 0 },
});
