import type { InstancedBufferGeometry, Mesh } from 'three';

import { createLoadScene } from './loadScene';
import { createUnitGeometries } from './unitGeometries';
import { createUnitSlides } from './unitSlides';
import type { EnginePlacement } from '../../../../modules/packing-engine/src/types';
import { buildCargoItem, buildCylinderDraft } from '../../../../test/builders';
import { buildPlanDocument } from '../../../../test/buildPlanDocument';
import { palettes } from '../../../shared/theme/colors';
import { getLoads } from '../model/loads';

const ITEMS = [
  buildCargoItem({ id: 'box' }),
  buildCargoItem({ ...buildCylinderDraft({ diameterMm: 500, heightMm: 900 }), id: 'drum' }),
];

function buildLoad(placements: Partial<EnginePlacement>[]) {
  return getLoads(buildPlanDocument({ items: ITEMS, loads: [{ placements }] }))[0];
}

function readPlacement(geometry: InstancedBufferGeometry) {
  const { unitCenter, unitSize } = geometry.attributes;
  return { center: [...unitCenter.array], size: [...unitSize.array] };
}

test('a box is drawn at its planned position and rotation', () => {
  const [geometry] = createUnitGeometries(
    buildLoad([{ xMm: 1000, yMm: 200, zMm: 400, rotation: 'WLH' }]),
  );
  expect(readPlacement(geometry)).toEqual({
    center: [1202.5, 502.5, 602.5],
    size: [405, 605, 405],
  });
});

test.each([
  ['LWH', 'Z'],
  ['LHW', 'Y'],
  ['HLW', 'X'],
] as const)('a cylinder with rotation %s has its flat ends along %s', (rotation, axis) => {
  const [{ attributes }] = createUnitGeometries(buildLoad([{ itemId: 'drum', rotation }]));
  const flatVertexIndex = attributes.curvature.array.indexOf(0);
  expect(Math.abs(attributes.normal[`get${axis}`](flatVertexIndex))).toBeCloseTo(1);
});

test('5,000 units of every shape take at most 12 draw calls', () => {
  const rotations = ['LWH', 'LHW', 'HLW'] as const;
  const placements = Array.from({ length: 5000 }, (_, index) => ({
    itemId: ITEMS[index % 2].id,
    rotation: rotations[index % 3],
  }));
  const { root } = createLoadScene(buildLoad(placements), palettes.dark);
  expect(root.children.length).toBeLessThanOrEqual(12);
});

test('disposing the scene releases every geometry and material', () => {
  const scene = createLoadScene(buildLoad([{}, { itemId: 'drum' }]), palettes.dark);
  const meshes = scene.root.children as Mesh[];
  const resources = new Set(
    meshes.flatMap(({ geometry, material }) => [geometry, material].flat()),
  );
  for (const resource of resources) {
    resource.addEventListener('dispose', () => resources.delete(resource));
  }
  scene.dispose();
  expect(resources.size).toBe(0);
});

test('the units of a step start one after another and arrive within the step', () => {
  const slides = createUnitSlides(buildLoad([0, 405, 810].map((yMm) => ({ yMm, stepIndex: 0 }))));
  expect(slides.map(({ start, end }) => [start, end])).toEqual([
    [0, 0.6],
    [0.2, 0.8],
    [0.4, 1],
  ]);
});

test('a unit starts its slide outside the door', () => {
  const load = buildLoad([{ xMm: 1000 }]);
  expect(1000 + createUnitSlides(load)[0].lengthMm).toBeGreaterThan(load.vehicle.innerLMm);
});
