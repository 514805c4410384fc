import { View } from 'react-native';
import Svg from 'react-native-svg';

import { getSideViewLayout, type DrawnVehicle } from './sideViewLayout';
import { VehicleShape, type Skyline } from './VehicleShape';

/** A vehicle of this overall length fills the width. A shorter one is drawn somewhat smaller. */
const FULL_WIDTH_LENGTH_MM = 13_000;
const MARGIN_MM = 120;

type Props = { vehicle: DrawnVehicle; width: number; height: number; skyline?: Skyline };

/** A decorative side view drawn from the vehicle's figures, for a card's surface. */
export function VehiclePicture({ vehicle, width, height, skyline }: Props) {
  const { frontMm, rearMm, topMm } = getSideViewLayout(vehicle);
  const lengthMm = rearMm - frontMm + 2 * MARGIN_MM;
  const viewWidthMm = Math.max(lengthMm, Math.sqrt(lengthMm * FULL_WIDTH_LENGTH_MM));
  const viewLeftMm = (frontMm + rearMm - viewWidthMm) / 2;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={height}
        viewBox={`${viewLeftMm} ${-topMm - MARGIN_MM} ${viewWidthMm} ${topMm + 2 * MARGIN_MM}`}
      >
        <VehicleShape vehicle={vehicle} skyline={skyline} />
      </Svg>
    </View>
  );
}
