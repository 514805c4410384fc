import type { Catalog } from '../en';

export const plans: Catalog['plans'] = {
  import: 'Importar',
  opening: 'Abriendo el plan…',
  goToPlans: 'Ir a Planes',
  empty: {
    title: 'Aún no hay planes guardados',
    message:
      'Calcula una carga y toca Guardar para tenerla aquí, o abre un archivo de plan que te hayan enviado.',
    action: 'Abrir un archivo de plan',
  },
  imported: 'Importado',
  fill: '{{percent}} lleno',
  leftOver_one: 'Sobra {{count, number}}',
  leftOver_other: 'Sobran {{count, number}}',
  overLimit: 'Revisar pesos',
  view: 'Ver en 3D',
  export: 'Exportar',
  restore: 'Restaurar en una carpeta',
  restoreHint: 'Edita la carga y los vehículos y vuelve a calcular',
  restored: 'Restaurado en una carpeta nueva',
  renameTitle: 'Cambiar el nombre del plan',
  copySuffix: '(copia)',
  duplicated: 'Plan duplicado',
  deleteTitle: '¿Eliminar «{{name}}»?',
  deleteMessage: 'El plan se elimina de este dispositivo. Tu carga y tus vehículos se conservan.',
  deleted: 'Plan eliminado',
  unreadable: {
    title: 'No se puede abrir este plan',
    message: 'No se pudieron leer sus datos. Los demás planes no se ven afectados.',
  },
  cannotOpen: {
    title: 'No se puede abrir este archivo de plan',
    corrupt: 'Está dañado, incompleto o no es un plan de Stowline. Pide que te lo envíen de nuevo.',
    'newer-version':
      'Procede de una versión más reciente de Stowline. Actualiza la app y vuelve a abrirlo.',
    oversize: 'Ocupa más de 20 MB, así que no es un plan de Stowline.',
    unreadable: 'No se pudo leer el archivo. Guárdalo en este dispositivo y vuelve a intentarlo.',
  },
};
