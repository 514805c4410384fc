import type { Catalog } from '../en';

export const importCargo: Catalog['importCargo'] = {};
