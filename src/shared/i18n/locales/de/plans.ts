import type { Catalog } from '../en';

export const plans: Catalog['plans'] = {
  unreadable: {
    title: 'Plan lässt sich nicht öffnen',
    message: 'Die gespeicherten Daten sind nicht lesbar. Ihre anderen Pläne sind nicht betroffen.',
  },
};
