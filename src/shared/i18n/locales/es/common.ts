import type { Catalog } from '../en';

export const common: Catalog['common'] = {
  add: 'Añadir',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  duplicate: 'Duplicar',
  edit: 'Editar',
  ok: 'Aceptar',
  rename: 'Cambiar nombre',
  save: 'Guardar',
  tryAgain: 'Reintentar',
  name: 'Nombre',
  moreActions: 'Más acciones',
  moreActionsFor: 'Más acciones para {{name}}',
  increase: 'Aumentar {{label}}',
  decrease: 'Reducir {{label}}',
  stopNumber: 'Parada {{stop}}',
  unitCount_one: '{{count, number}} bulto',
  unitCount_other: '{{count, number}} bultos',
  itemCount_one: '{{count, number}} artículo',
  itemCount_other: '{{count, number}} artículos',
  stopCount_one: '{{count, number}} parada',
  stopCount_other: '{{count, number}} paradas',
  vehicleCount_one: '{{count, number}} vehículo',
  vehicleCount_other: '{{count, number}} vehículos',
  tabs: {
    cargo: 'Carga',
    fleet: 'Flota',
    plans: 'Planes',
    settings: 'Ajustes',
  },
  field: {
    nameRequired: 'Escribe un nombre.',
    outOfRange: 'Escribe de {{min}} a {{max}}.',
    wholeNumber: 'Escribe un número entero de {{min}} a {{max}}.',
    ambiguousNumber: 'Omite el separador de miles. Para decimales, usa «{{separator}}».',
    next: 'Siguiente',
  },
  unsaved: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito aún no se ha guardado.',
    discard: 'Descartar',
    keepEditing: 'Seguir editando',
  },
  writeFailed: {
    title: 'No se pudo guardar',
    message: 'No se ha cambiado nada. Libera espacio en el dispositivo y vuelve a intentarlo.',
  },
  notFound: {
    title: 'Esto ya no está aquí',
    message: 'Puede que se haya eliminado.',
    action: 'Ir a Carga',
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'Tu carga, tus vehículos y tus planes guardados siguen intactos.',
  },
  storageFailed: {
    title: 'No se pueden abrir tus datos',
    message: 'No se ha cambiado nada. Libera espacio en el dispositivo y vuelve a intentarlo.',
  },
  newerDatabase: {
    title: 'Actualiza Stowline',
    message:
      'Tus datos se guardaron con una versión más reciente. Siguen intactos y se abrirán tras actualizar.',
  },
  unreadableData: {
    title: 'Algunos datos no se pudieron leer',
    message:
      'Stowline abrió todo lo demás y conserva los datos ilegibles en este dispositivo. Revisa los ajustes, la carga y la flota antes de planificar.',
  },
};
