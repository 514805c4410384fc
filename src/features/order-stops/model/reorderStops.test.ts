import { reorderStops } from './reorderStops';
import { buildCargoItem, buildFolder } from '../../../../test/builders';
import type { CargoItem } from '../../../entities/cargo';

function buildCargo(stops: number[], stopNames = {}) {
  const items = stops.map((stop, index) => buildCargoItem({ id: `item-${index}`, stop }));
  return { folder: buildFolder({ stopNames }), items };
}

const listStops = ({ items }: { items: CargoItem[] }) => items.map(({ stop }) => stop);

test('moving the last stop to the front shifts the others back', () => {
  expect(listStops(reorderStops(buildCargo([1, 2, 3, 3]), 2, 0))).toEqual([2, 3, 1, 1]);
});

test('gaps in the stop numbers stay', () => {
  expect(listStops(reorderStops(buildCargo([1, 4, 9]), 0, 2))).toEqual([9, 1, 4]);
});

test('names follow their stops, and a stop without cargo keeps its name', () => {
  const { folder } = reorderStops(buildCargo([1, 3], { 1: 'Harbor', 2: 'Depot' }), 0, 1);
  expect(folder.stopNames).toEqual({ 2: 'Depot', 3: 'Harbor' });
});

test('moving a stop back restores the original cargo', () => {
  const cargo = buildCargo([2, 5, 7], { 5: 'Depot' });
  expect(reorderStops(reorderStops(cargo, 0, 2), 2, 0)).toEqual(cargo);
});
