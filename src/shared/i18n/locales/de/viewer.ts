import type { Catalog } from '../en';

export const viewer: Catalog['viewer'] = {};
