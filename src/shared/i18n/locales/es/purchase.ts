import type { Catalog } from '../en';

export const purchase: Catalog['purchase'] = {
  freePlan: 'Plan gratuito',
  unlock: 'Desbloquear Pro',
  trialsLeft: 'Pruebas restantes',
  arInputs: 'Entradas AR',
  proTitle: 'Stowline Pro',
  proSummary: 'Cálculos, entradas AR e informes PDF sin límite',
  headline: 'Planifica cada carga.',
  subheadline: 'Paga una vez.',
  reason: {
    trials: 'Has usado tus 5 cálculos gratuitos.',
    report: 'Los informes PDF son parte de Pro.',
    ar: 'Has usado tus 20 entradas AR gratuitas.',
    upgrade: 'Sin suscripción y sin cuenta.',
  },
  benefits: {
    calculations: {
      title: 'Cálculos ilimitados',
      detail: 'Cualquier flota, hasta 5000 bultos por plan',
    },
    reports: {
      title: 'Informes PDF',
      detail: 'Vistas 3D y lista de carga paso a paso',
    },
    ar: {
      title: 'Entradas AR ilimitadas',
      detail: 'Mide una caja y añádela con un toque',
    },
  },
  buy: 'Comprar Pro · {{price}}',
  loadingPrice: 'Consultando el precio…',
  restore: 'Restaurar compra',
  purchased: 'Pro está desbloqueado. ¡Gracias!',
  restored: 'Tu compra se ha restaurado.',
  alreadyProHeadline: 'Ya tienes Pro.',
  alreadyPro: 'Todo está desbloqueado, para siempre.',
  problem: {
    cancelled: 'Cancelado. No se te ha cobrado.',
    failed: 'La tienda no pudo completarlo. No se ha cambiado nada. Inténtalo de nuevo.',
    pending: 'Tu pago está pendiente de aprobación. Pro se desbloqueará solo cuando se complete.',
    unavailable:
      'No se puede acceder a la tienda. Revisa tu conexión; todo lo demás funciona sin ella.',
    'not-owned': 'Esta cuenta de la tienda no tiene ninguna compra de Pro.',
    'not-stored':
      'Tu compra se completó, pero no se pudo guardar. Libera espacio y toca Restaurar compra.',
  },
};
