import type { CargoDraft, StopNames } from '../../src/entities/cargo';
import type { Vehicle } from '../../src/entities/vehicle';
import {
  buildCargoDraft,
  buildCylinderDraft,
  buildOwnCopy,
  buildVehicle,
} from '../../test/builders';

export type Sample = {
  folder?: { name: string; stopNames?: StopNames; items: CargoDraft[] };
  vehicles?: Vehicle[];
};

type Figures = [lengthMm: number, widthMm: number, heightMm: number, weightKg: number, qty: number];

function buildBoxes(name: string, figures: Figures, overrides: Partial<CargoDraft> = {}) {
  const [lengthMm, widthMm, heightMm, weightKg, qty] = figures;
  return buildCargoDraft({ name, lengthMm, widthMm, heightMm, weightKg, qty, ...overrides });
}

const fragile = { uprightOnly: true, noTopLoad: true };

export const SAMPLES = {
  'Five-stop route': {
    folder: {
      name: 'Tuesday north route',
      stopNames: {
        1: 'Harbour Street',
        2: 'Mill Road depot',
        3: 'Northgate store',
        4: 'Airport unit 7',
        5: 'Lakeside builders',
      },
      items: [
        buildBoxes('Kitchen cartons', [600, 400, 400, 14, 40], { stop: 1 }),
        buildBoxes('Glass cabinet', [900, 450, 1800, 38, 4], { stop: 1, ...fragile }),
        buildCylinderDraft({ name: 'Oil drums', qty: 12, stop: 2, maxStack: 2 }),
        buildBoxes('Flat-pack desks', [1200, 600, 200, 26, 30], { stop: 3 }),
        buildBoxes('Chair cartons', [600, 600, 500, 19, 40], { stop: 3 }),
        buildBoxes('Printer paper', [500, 400, 300, 24, 48], { stop: 4 }),
        buildBoxes('Tile crates', [800, 600, 600, 62, 18], { stop: 5, uprightOnly: true }),
        buildBoxes('Grout boxes', [400, 300, 300, 12, 36], { stop: 5 }),
      ],
    },
    vehicles: [buildVehicle({ id: 'sample-rigid' })],
  },
  'Container export': {
    folder: {
      name: 'Rotterdam export',
      items: [
        buildBoxes('Pump pallets', [1200, 1000, 1100, 640, 10], { uprightOnly: true }),
        buildBoxes('Valve cartons', [600, 400, 350, 22, 260]),
        buildBoxes('Hose reels', [750, 750, 380, 17, 48]),
        buildBoxes('Control cabinets', [800, 600, 2000, 145, 4], fragile),
      ],
    },
    vehicles: [buildOwnCopy('high-cube-40-ft')],
  },
  '5,000 units': {
    folder: {
      name: 'Parcel hub transfer',
      items: [1, 2, 3, 4, 5].flatMap((stop) => [
        buildBoxes(`Small parcels ${stop}`, [250, 200, 150, 2, 600], { stop }),
        buildBoxes(`Medium parcels ${stop}`, [350, 250, 200, 4, 400], { stop }),
      ]),
    },
    vehicles: [buildOwnCopy('trailer')],
  },
} satisfies Record<string, Sample>;
