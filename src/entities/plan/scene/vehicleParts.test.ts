import { createVehicleParts, getPartBounds, getVehicleBounds } from './vehicleParts';
import { buildOwnCopy } from '../../../../test/builders';
import type { Vehicle } from '../../vehicle';

function findBounds(vehicle: Vehicle, material: string) {
  return createVehicleParts(vehicle)
    .filter((part) => part.material === material)
    .map(getPartBounds);
}

test('each axle has two wheels at its position', () => {
  const vehicle = buildOwnCopy('trailer');
  const centers = findBounds(vehicle, 'tire').map(({ min, max }) =>
    Math.round((min.x + max.x) / 2),
  );
  expect(centers).toEqual(vehicle.axles.flatMap(({ posMm }) => [posMm, posMm]));
});

test('a container has no cab and no wheels', () => {
  const vehicle = buildOwnCopy('container-20-ft');
  expect([...findBounds(vehicle, 'cab'), ...findBounds(vehicle, 'tire')]).toEqual([]);
});

test('the door frame surrounds the door opening', () => {
  const vehicle = buildOwnCopy('container-20-ft', { doorWMm: 2000, doorHMm: 2100 });
  const [leftPost, rightPost, beam] = findBounds(vehicle, 'door');
  expect([rightPost.min.y - leftPost.max.y, beam.min.z]).toEqual([2000, 2100]);
});

test('the upper deck of a step-deck has the length and height of its figures', () => {
  const decks = findBounds(buildOwnCopy('step-deck-53-ft'), 'deck');
  expect(decks.map(({ max }) => [max.x, max.z])).toContainEqual([3353, 1524 - 1067]);
});

test('the bounds of an open deck include its empty cargo space', () => {
  const vehicle = buildOwnCopy('flatbed-48-ft', { innerHMm: 4000 });
  expect(getVehicleBounds(vehicle).max.z).toBe(4000);
});
