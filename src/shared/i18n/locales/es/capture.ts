import type { Catalog } from '../en';

export const capture: Catalog['capture'] = {};
