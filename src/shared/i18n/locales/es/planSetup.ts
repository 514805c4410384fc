import type { Catalog } from '../en';

export const planSetup: Catalog['planSetup'] = {
  title: 'Preparar plan',
  calculate: 'Calcular',
  calculating: 'Calculando…',
  editCargo: 'Editar la carga',
  mode: {
    recommend: {
      title: 'Recomendar',
      detail: 'Lo más barato, con tu flota primero',
    },
    selected: {
      title: 'Elegir vehículos',
      detail: 'Elige los tipos y cuántos de cada uno',
    },
  },
  category: {
    label: 'Vehículos que se recomiendan',
    trucks: 'Camiones',
    containers: 'Contenedores',
  },
  vehicles: {
    title: 'Vehículos',
    addMarket: 'Añadir vehículos del mercado',
    addOwn: 'Añadir un vehículo propio',
    marketTitle: 'Vehículos del mercado',
    marketHint: 'Los que no hagan falta quedan fuera del plan.',
    estimatedCost: 'Aprox. {{cost}}',
    source: {
      own: 'tienes {{available}}',
      market: 'mercado',
      restored: 'del plan anterior',
    },
  },
  stops: {
    title: 'Orden de entrega',
    dragHint: 'Arrastra para ordenar',
    atDoor: 'En la puerta',
    loadedFirst: 'Se carga primero',
    zones: 'Paradas de la cabina a la puerta: {{stops}}',
    moved: 'Ahora es la parada {{stop}}',
    move: {
      first: 'Entregar primero',
      earlier: 'Entregar una parada antes',
      later: 'Entregar una parada después',
      last: 'Entregar al final',
    },
  },
  singleStop: {
    title: 'Carga',
    units: 'Bultos',
    weight: 'Peso',
    volume: 'Volumen',
    hint: 'Todo va a una parada. Asigna varias paradas y cada una se descargará sin mover el resto.',
  },
  charge: {
    trial_one: 'Usa tu última prueba. Repetirlo es gratis.',
    trial_other: 'Usa 1 de tus {{count}} pruebas. Repetirlo es gratis.',
    repeat: 'Gratis: ya has calculado esta carga.',
    quotaExceeded: 'No te quedan pruebas. Un cálculo nuevo requiere Pro.',
  },
  blocker: {
    'too-many-units': 'Demasiados bultos para un plan.',
    'no-vehicles': 'Añade al menos un vehículo para calcular.',
    'nothing-fits': 'Nada cabe en estos vehículos.',
  },
  noCargo: {
    title: 'Aún no hay nada que planificar',
    message: 'Añade primero carga a esta carpeta.',
    action: 'Añadir carga',
  },
  noVehicles: {
    trucks: 'No hay camiones que recomendar',
    containers: 'No hay contenedores que recomendar',
    message: 'Añade uno propio, elige vehículos arriba o activa los del mercado en Flota.',
  },
  tooManyUnits: {
    title: '{{unitCount, number}} bultos son demasiados',
    message:
      'Un plan admite hasta {{maxCount, number}}. Quita {{excessCount, number}} o introduce la mercancía pequeña como palés completos.',
  },
  unfit: {
    title_one: '{{count, number}} artículo no cabe en ninguno de estos vehículos',
    title_other: '{{count, number}} artículos no caben en ninguno de estos vehículos',
    someMessage:
      'Revisa los datos o elige un vehículo mayor. También puedes calcular ya y cargar el resto.',
    allMessage: 'Revisa los datos o elige un vehículo mayor.',
    leftOut_one: '{{count, number}} artículo se quedará fuera.',
    leftOut_other: '{{count, number}} artículos se quedarán fuera.',
    more_one: 'Y {{count, number}} artículo más',
    more_other: 'Y {{count, number}} artículos más',
  },
  progress: {
    title: 'Planificando la carga',
    message: 'Comprobando pilas, orden de paradas y ejes.',
  },
  longRun: {
    title: 'Está tardando más de lo normal',
    message: 'El cálculo sigue en marcha. Puedes seguir esperando o cancelar sin perder nada.',
    keepWaiting: 'Seguir esperando',
  },
  failed: {
    engine: {
      title: 'El cálculo ha fallado',
      message: 'No ha costado nada y tus datos siguen igual. Reinténtalo o prueba otros vehículos.',
    },
    storage: {
      title: 'No se pudo guardar el plan',
      message: 'No ha costado nada. Libera espacio en el dispositivo y vuelve a calcular.',
    },
  },
};
