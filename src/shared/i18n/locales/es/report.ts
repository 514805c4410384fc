import type { Catalog } from '../en';

export const report: Catalog['report'] = {};
