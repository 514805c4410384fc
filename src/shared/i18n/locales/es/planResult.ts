import type { Catalog } from '../en';

export const planResult: Catalog['planResult'] = {
  title: 'Resultado del plan',
  export: 'Exportar',
  viewIn3d: 'Ver en 3D',
  estimate: 'Estimación',
  summary: {
    totalCost: 'Coste total',
    estimatedCost: 'Coste estimado',
    allLoaded_one: '{{count, number}} bulto cargado',
    allLoaded_other: 'Los {{count, number}} bultos cargados',
    partlyLoaded: '{{loadedCount, number}} de {{totalCount, number}} cargados',
    imported: 'Importado · creado el {{date}}',
    overLimit_one: '{{count, number}} vehículo incumple sus límites de peso.',
    overLimit_other: '{{count, number}} vehículos incumplen sus límites de peso.',
  },
  save: {
    title: 'Guardar el plan',
    renameTitle: 'Renombrar el plan',
    saved: 'Guardado',
    confirmation: 'Guardado en Planes',
  },
  unloaded: {
    title: 'Sin cargar',
    nothingTitle: 'No se pudo cargar nada',
    shortStops: 'A las paradas {{stops}} les faltan {{unitCount, number}} bultos en total.',
    showAll: 'Mostrar los {{itemCount, number}} artículos',
    hint: 'Permite más vehículos o más grandes y recalcula, o envía esto en la próxima carga.',
    changeVehicles: 'Cambiar vehículos',
    copyAndReplan: 'Replanificar una copia',
  },
  vehicle: {
    position: 'Vehículo {{number}} de {{vehicleCount}}',
    origin: {
      own: 'Flota propia',
      market: 'Mercado',
    },
    open3d: 'Ver {{name}} en 3D',
    legs: 'Tramo de la ruta',
    onBoard_one: '{{count, number}} bulto a bordo',
    onBoard_other: '{{count, number}} bultos a bordo',
    estimatedAxles: 'Los datos de los ejes son estimados. Confírmalos en Flota.',
    peakAxle: 'Mayor carga por eje: {{axle}}, {{percent}} {{leg}}.',
  },
  gauge: {
    volume: 'Volumen',
    weight: 'Peso',
    offCenter: 'Descentrado',
  },
  profile: {
    title: 'Peso a lo largo',
    frontHalf: 'Delante {{percent}}',
    rearHalf: 'Detrás {{percent}}',
    centerOfGravity: 'Centro de gravedad a {{distance}} del frontal y {{height}} de altura',
  },
  driverList: {
    title: 'Lista del conductor',
    detail: 'Qué se descarga en cada parada',
    floorPlan:
      'Vista desde arriba, la carga de esta parada está entre {{start}} y {{end}} del frontal.',
    fromAbove: 'Vista superior',
  },
};
