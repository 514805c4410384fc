import type { Catalog } from '../en';

export const fleet: Catalog['fleet'] = {
  catalog: {
    'van-3-5-t': 'Furgón de 3,5 t',
    'truck-7-5-t': 'Camión de 7,5 t',
    'truck-12-t': 'Camión de 12 t',
    'truck-18-t': 'Camión de 18 t',
    trailer: 'Semirremolque de 13,6 m',
    'mega-trailer': 'Megatráiler de 13,6 m',
    'box-truck-26-ft': 'Camión caja de 26 ft',
    'dry-van-53-ft': 'Caja seca de 53 ft',
    'flatbed-48-ft': 'Plataforma de 48 ft',
    'step-deck-53-ft': 'Góndola de 53 ft',
    'container-20-ft': 'Contenedor de 20 ft',
    'container-40-ft': 'Contenedor de 40 ft',
    'high-cube-40-ft': 'High cube de 40 ft',
    'high-cube-45-ft': 'High cube de 45 ft',
  },
  axleNames: {
    front: 'Eje delantero',
    rear: 'Eje trasero',
    drive: 'Eje motriz',
    trailer: 'Eje del remolque',
  },
};
