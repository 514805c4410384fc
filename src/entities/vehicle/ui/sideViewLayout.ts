// The side view is drawn in millimeters: x from the front wall, heights above the road.
import type { CargoSpace } from '../../../../modules/packing-engine/src/geometry';
import type { Vehicle } from '../model/vehicleSchema';

export type DrawnVehicle = CargoSpace & Pick<Vehicle, 'payloadKg' | 'axles' | 'kingpinPosMm'>;

const MAX_VAN_PAYLOAD_KG = 2000;
const VAN = { wheelRadiusMm: 390, cabTopMm: 2300 };
const TRUCK = { wheelRadiusMm: 530, cabTopMm: 3050 };
const FLOOR_ABOVE_WHEEL_MM = 160;
const MIN_CAB_FRONT_MM = 2000;
/** A tractor needs more room than a rigid truck, because its trailer swings. */
const CAB_GAPS_MM = { rigid: 130, tractor: 520 };

/** Where a truck without axle figures gets its wheels. */
function getDefaultWheelPositions({ innerLMm }: DrawnVehicle): number[] {
  return [-1000, innerLMm * 0.7];
}

export function getSideViewLayout(vehicle: DrawnVehicle) {
  const { kind, axles, innerLMm, innerHMm } = vehicle;
  const { wheelRadiusMm, cabTopMm } = vehicle.payloadKg <= MAX_VAN_PAYLOAD_KG ? VAN : TRUCK;
  const wheelPositionsMm =
    axles.length > 0 ? axles.map((axle) => axle.posMm) : getDefaultWheelPositions(vehicle);
  const isContainer = kind === 'container';
  const truckFloorMm =
    (kind === 'stepdeck' ? vehicle.deckLowerHMm : null) ?? 2 * wheelRadiusMm + FLOOR_ABOVE_WHEEL_MM;
  const floorMm = isContainer ? 0 : truckFloorMm;
  const cabFrontMm = Math.min(Math.min(...wheelPositionsMm) - 2 * wheelRadiusMm, -MIN_CAB_FRONT_MM);
  const rearMm = Math.max(innerLMm, Math.max(...wheelPositionsMm) + wheelRadiusMm);
  return {
    floorMm,
    wheelRadiusMm,
    wheelPositionsMm,
    cabTopMm,
    cabFrontMm,
    cabRearMm: -CAB_GAPS_MM[vehicle.kingpinPosMm === null ? 'rigid' : 'tractor'],
    /** The bounds of the whole drawing. */
    frontMm: isContainer ? 0 : cabFrontMm,
    rearMm: isContainer ? innerLMm : rearMm,
    topMm: Math.max(floorMm + innerHMm, isContainer ? 0 : cabTopMm),
  };
}

export type SideViewLayout = ReturnType<typeof getSideViewLayout>;
