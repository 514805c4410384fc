import type { Formatter } from './formatter';
import { createRequiredContext } from '../react/createRequiredContext';

export const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('Formatter');
