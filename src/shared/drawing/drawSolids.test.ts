import { sortBackToFront } from './drawSolids';
import { createBounds } from './shapes';

const buildSolid = (color, corner, size) => ({ ...createBounds(corner, size), color });

test('paints a small box after the long one that carries it, although its center is farther', () => {
  const solids = [
    buildSolid('top', [0, 0, 100], [100, 100, 100]),
    buildSolid('base', [0, 0, 0], [5000, 100, 100]),
  ];
  expect(sortBackToFront(solids).map(({ color }) => color)).toEqual(['base', 'top']);
});

test('paints the box at the left wall after the one at the right wall', () => {
  const solids = [
    buildSolid('left', [0, 0, 0], [100, 100, 100]),
    buildSolid('right', [0, 100, 0], [5000, 100, 100]),
  ];
  expect(sortBackToFront(solids).map(({ color }) => color)).toEqual(['right', 'left']);
});
