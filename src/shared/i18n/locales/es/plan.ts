import type { Catalog } from '../en';

export const plan: Catalog['plan'] = {
  leg: {
    departure: 'Salida',
    after: 'Tras {{stop}}',
    atDeparture: 'en la salida',
    afterStop: 'tras la parada {{stop}}',
  },
  axleGroup: {
    front: 'Ejes delanteros',
    rear: 'Ejes traseros',
    drive: 'Ejes motrices',
    trailer: 'Ejes del remolque',
  },
  axleLevel: {
    ok: 'Dentro del límite',
    'near-limit': 'Cerca del límite',
    overloaded: 'Supera el límite',
    'too-light': 'Poco peso',
  },
  ends: {
    front: 'Frontal',
    cab: 'Cabina',
    door: 'Puerta',
  },
  position: {
    atFront: 'Contra el frontal',
    fromFront: 'A {{distance}} del frontal',
    extent: 'De {{start}} a {{end}} del frontal',
    left: 'izquierda',
    center: 'centro',
    right: 'derecha',
    fullWidth: 'todo el ancho',
    layer: 'capa {{layer}}',
    layers: 'capas {{first}}–{{last}}',
  },
  orientation: {
    upright: 'De pie',
    onSide: 'De lado',
    onEnd: 'De punta',
    lengthwise: 'a lo largo',
    crosswise: 'a lo ancho',
    cylinder: {
      x: 'Tumbado, a lo largo',
      y: 'Tumbado, a lo ancho',
      z: 'De pie',
    },
  },
  unplaced: {
    'too-large': 'Demasiado grande para los vehículos o sus puertas',
    'too-heavy': 'Pesa más que cualquier carga útil',
    'no-space': 'No queda espacio ni carga útil',
  },
  warning: {
    overloaded: '{{axle}}: {{excess}} por encima del límite {{leg}} ({{load}} de {{limit}}).',
    'too-light':
      '{{axle}}: poco peso {{leg}}, {{load}}. Necesita {{limit}} para dirigir o traccionar.',
    'near-limit': '{{axle}}: llega al {{percent}} {{leg}} ({{load}} de {{limit}}).',
    payload: 'La carga supera la carga útil en {{excess}}.',
    offLeft: 'La carga queda descentrada un {{percent}} a la izquierda {{leg}}.',
    offRight: 'La carga queda descentrada un {{percent}} a la derecha {{leg}}.',
    offFront: 'La carga queda descentrada un {{percent}} hacia el frontal {{leg}}.',
    offRear: 'La carga queda descentrada un {{percent}} hacia la puerta {{leg}}.',
    frontGap: 'La carga empieza a {{length}} del frontal. Apuntala el hueco.',
    gap: 'Hay un hueco de {{length}} a {{start}} del frontal. Apuntálalo.',
    chocks: 'Los cilindros tumbados necesitan calzos.',
    splitStop: '{{stop}} se reparte entre los vehículos {{vehicles}}.',
    shortStop_one: 'A {{stop}} le falta {{count, number}} bulto.',
    shortStop_other: 'A {{stop}} le faltan {{count, number}} bultos.',
  },
};
