import type { Vehicle, VehicleCategory, VehicleChoice } from './vehicleSchema';
import { indexById } from '../../../shared/collections/collections';

export type Fleet = { ownVehicles: Vehicle[]; marketVehicles: Vehicle[] };

/** A stored market vehicle replaces its catalog entry, but keeps the entry's translated name. */
export function createFleet(storedVehicles: Vehicle[], catalogVehicles: Vehicle[]): Fleet {
  const storedById = indexById(storedVehicles);
  return {
    ownVehicles: storedVehicles.filter((vehicle) => vehicle.origin === 'own'),
    marketVehicles: catalogVehicles.map((entry) => ({
      ...(storedById.get(entry.id) ?? entry),
      name: entry.name,
    })),
  };
}

function getCategory(vehicle: Vehicle): VehicleCategory {
  return vehicle.kind === 'container' ? 'containers' : 'trucks';
}

/** A count that was chosen earlier never exceeds the vehicles that are available now. */
export function getChosenCount(vehicle: Vehicle, choice: VehicleChoice): number {
  return Math.min(choice.countsByVehicleId[vehicle.id] ?? 0, vehicle.available);
}

/** The vehicles that a calculation may use, each with `available` set to its allowed count. */
export function getAllowedVehicles(fleet: Fleet, choice: VehicleChoice): Vehicle[] {
  const fleetVehicles = [...fleet.ownVehicles, ...fleet.marketVehicles];
  const candidates =
    choice.mode === 'recommend'
      ? fleetVehicles.filter(
          (vehicle) => vehicle.isRecommendable && getCategory(vehicle) === choice.category,
        )
      : [...choice.restoredVehicles, ...fleetVehicles].map((vehicle) => ({
          ...vehicle,
          available: getChosenCount(vehicle, choice),
        }));
  return candidates.filter((vehicle) => vehicle.available > 0);
}
