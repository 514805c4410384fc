import type { Catalog } from '../en';

export const planResult: Catalog['planResult'] = {};
