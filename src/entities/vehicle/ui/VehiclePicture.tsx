import { View } from 'react-native';
import Svg from 'react-native-svg';

import { getSideViewLayout, type DrawnVehicle } from './sideViewLayout';
import { VehicleShape, type Skyline } from './VehicleShape';
import { moveRearAxles } from '../model/axlePreset';

/** A vehicle of this overall length fills the width, and shorter ones share its scale. */
const FULL_WIDTH_LENGTH_MM = 11_000;
/** Length beyond this counts half: at its true length, a trailer would be a thin line. */
const MAX_TRUE_LENGTH_MM = 6000;
const MARGIN_MM = 120;

function shortenVehicle(vehicle: DrawnVehicle): DrawnVehicle {
  const innerLMm = Math.min(vehicle.innerLMm, (vehicle.innerLMm + MAX_TRUE_LENGTH_MM) / 2);
  const { deckUpperLMm } = vehicle;
  return {
    ...vehicle,
    innerLMm,
    deckUpperLMm: deckUpperLMm && (deckUpperLMm * innerLMm) / vehicle.innerLMm,
    axles: moveRearAxles(vehicle, innerLMm),
  };
}

type Props = { vehicle: DrawnVehicle; width: number; height: number; skyline?: Skyline };

/** A decorative side view drawn from the vehicle's figures, for a card's surface. */
export function VehiclePicture({ vehicle, width, height, skyline }: Props) {
  const drawnVehicle = shortenVehicle(vehicle);
  const { frontMm, rearMm, topMm } = getSideViewLayout(drawnVehicle);
  const lengthMm = rearMm - frontMm + 2 * MARGIN_MM;
  const viewWidthMm = Math.max(lengthMm, FULL_WIDTH_LENGTH_MM);
  const viewLeftMm = (frontMm + rearMm - viewWidthMm) / 2;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={height}
        viewBox={`${viewLeftMm} ${-topMm - MARGIN_MM} ${viewWidthMm} ${topMm + 2 * MARGIN_MM}`}
      >
        <VehicleShape vehicle={drawnVehicle} skyline={skyline} />
      </Svg>
    </View>
  );
}
