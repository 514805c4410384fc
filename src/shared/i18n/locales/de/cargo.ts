import type { Catalog } from '../en';

export const cargo: Catalog['cargo'] = {};
