import type { Services } from './services';
import { createRequiredContext } from '../react/createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('Services');
