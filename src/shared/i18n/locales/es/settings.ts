import type { Catalog } from '../en';

export const settings: Catalog['settings'] = {
  units: 'Unidades',
  length: 'Longitud',
  weight: 'Peso',
  planning: 'Planificación',
  currency: 'Moneda',
  currencyHint: 'Los costes no se convierten. Los planes conservan su moneda.',
  bulge: 'Abombamiento por defecto',
  bulgeHint: 'Se suma a cada medida de una caja nueva, para que quepa aunque se abombe.',
  app: 'Aplicación',
  language: 'Idioma',
  deviceLanguage: 'La del dispositivo',
  version: 'Versión',
  privacy: 'Tus datos se quedan aquí',
  privacyStatement:
    'Stowline funciona sin conexión, sin cuenta y sin anuncios, y no recopila datos. La carga, los vehículos y los planes solo salen de este dispositivo cuando los compartes o en su propia copia de seguridad.',
};
