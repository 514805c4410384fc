import type { Catalog } from '../en';

export const plans: Catalog['plans'] = {
  unreadable: {
    title: 'No se puede abrir este plan',
    message: 'No se pudieron leer sus datos. Los demás planes no se ven afectados.',
  },
};
