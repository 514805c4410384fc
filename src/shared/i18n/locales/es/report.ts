import type { Catalog } from '../en';

export const report: Catalog['report'] = {
  screen: {
    title: 'Exportar',
    pdf: {
      title: 'Informe PDF',
      detail: 'Vistas 3D, estadísticas, cargas por eje, pasos de carga y la lista del conductor.',
      pro: 'Pro',
      share: 'Compartir informe PDF',
    },
    costs: {
      title: 'Incluir costes',
      detail: 'Déjalo desactivado para clientes.',
    },
    planFile: {
      title: 'Archivo del plan',
      detail:
        'Se abre en Stowline en cualquier móvil o tableta, gratis y sin conexión. Contiene los costes.',
      share: 'Compartir archivo del plan',
      failed: 'No se pudo compartir el archivo del plan',
    },
    drawing: 'Dibujando las vistas 3D…',
    printing: 'Creando el PDF…',
    failed: {
      title: 'No se pudo crear el informe',
      message: 'Comprueba que queda espacio libre, mantén Stowline abierto e inténtalo de nuevo.',
    },
  },
  title: 'Plan de carga',
  overview: 'Resumen',
  vehicle: 'Vehículo',
  vehicles: 'Vehículos',
  stop: 'Parada',
  stops: 'Paradas',
  units: 'Bultos',
  unitsLoaded: 'Bultos cargados',
  weight: 'Peso',
  volume: 'Volumen',
  volumeFill: 'Volumen usado',
  weightFill: 'Carga útil usada',
  cost: 'Coste',
  estimatedCost: 'Coste estimado',
  notLoaded: 'Sin cargar',
  reason: 'Motivo',
  warnings: 'Avisos',
  disclaimer:
    'Planificado con Stowline a partir de las medidas, pesos y límites introducidos. Revisa la carga y su sujeción antes de salir.',
  centerOfGravity: 'Centro de gravedad',
  aboveFloor: 'a {{distance}} de altura',
  diagram: {
    side: 'Lado izquierdo',
    top: 'Desde arriba',
  },
  axleLoads: 'Cargas por eje en cada tramo',
  legWeights: 'Peso en cada tramo',
  leg: 'Tramo',
  cargo: 'Carga',
  offCenter: 'Descentrado',
  axleLegend:
    '{{warning}} Cerca del límite o descentrado. {{danger}} Por encima del límite o con poco peso.',
  estimatedAxles: 'Los datos de los ejes de este vehículo son estimados.',
  manifest: {
    title: 'Lista de carga',
    hint: 'Carga en este orden. Izquierda y derecha se ven desde la puerta; la capa 1 va en el suelo.',
  },
  unloading: {
    title: 'Lista de descarga del conductor',
    hint: 'Qué se descarga en cada parada y dónde está.',
  },
  step: 'Paso',
  quantity: 'Cantidad',
  item: 'Artículo',
  position: 'Posición',
  orientation: 'Orientación',
  noTopLoad: 'nada encima',
};
