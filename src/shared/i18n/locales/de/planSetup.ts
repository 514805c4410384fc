import type { Catalog } from '../en';

export const planSetup: Catalog['planSetup'] = {};
