import type { Catalog } from '../en';

export const fleet: Catalog['fleet'] = {
  catalog: {
    'van-3-5-t': '3,5-t-Koffer',
    'truck-7-5-t': '7,5-t-Lkw',
    'truck-12-t': '12-t-Lkw',
    'truck-18-t': '18-t-Lkw',
    trailer: '13,6-m-Auflieger',
    'mega-trailer': '13,6-m-Megatrailer',
    'box-truck-26-ft': '26-ft-Koffer-Lkw',
    'dry-van-53-ft': '53-ft-Kofferauflieger',
    'flatbed-48-ft': '48-ft-Plateau',
    'step-deck-53-ft': '53-ft-Semitieflader',
    'container-20-ft': '20-ft-Container',
    'container-40-ft': '40-ft-Container',
    'high-cube-40-ft': '40-ft-High-Cube',
    'high-cube-45-ft': '45-ft-High-Cube',
  },
  axleNames: {
    front: 'Vorderachse',
    rear: 'Hinterachse',
    drive: 'Antriebsachse',
    trailer: 'Aufliegerachse',
  },
};
