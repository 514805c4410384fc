import type { Catalog } from '../en';

export const importCargo: Catalog['importCargo'] = {
  title: 'Revisar importación',
  pageTitle: 'Importar carga',
  reading: 'Leyendo la tabla…',
  source: {
    paste: {
      title: 'Pegar una tabla',
      message: 'Copia las filas de tu lista de bultos, con su encabezado, y pégalas aquí.',
      action: 'Pegar del portapapeles',
      subtitle: 'Del portapapeles',
    },
    csv: {
      title: 'Importar un archivo CSV',
      message:
        'Elige una lista de bultos con una fila por artículo. La revisas antes de añadir nada.',
      action: 'Elegir un archivo',
    },
  },
  example: {
    title: 'Sirve una tabla como esta',
    hint: 'Las columnas pueden ir en cualquier orden, en español, inglés o alemán.',
    firstName: 'Cajas',
    secondName: 'Cajones',
  },
  failure: {
    emptyClipboard: {
      title: 'El portapapeles está vacío',
      message: 'Copia las filas de tu lista de bultos, con su encabezado, y vuelve para pegarlas.',
    },
    empty: {
      title: 'Este archivo está vacío',
      message: 'El archivo no tiene filas. Guárdalo de nuevo desde tu hoja de cálculo.',
    },
    noTable: {
      title: 'No hay ninguna tabla',
      message: 'El texto no tiene columnas. Sepáralas con tabuladores, comas o puntos y coma.',
    },
    binary: {
      title: 'No es un archivo CSV',
      message:
        'No se pueden importar libros de cálculo, PDF ni imágenes. Guarda la hoja como CSV, o copia sus filas y pégalas.',
    },
    tooLarge: {
      title: 'La tabla es demasiado grande',
      message: 'El límite es de {{maxSizeMb}} MB. Divide la lista e importa cada parte.',
    },
    tooManyRows: {
      title: 'La tabla es demasiado larga',
      message:
        'El límite es de {{maxRowCount, number}} filas. Divide la lista e importa cada parte.',
    },
    unreadable: {
      title: 'No se pudo leer',
      message:
        'Si el archivo está en la nube, descárgalo en este dispositivo y vuelve a intentarlo.',
    },
  },
  field: {
    name: 'Nombre',
    size: 'Medidas',
    length: 'Largo',
    width: 'Ancho',
    height: 'Alto',
    diameter: 'Diámetro',
    weight: 'Peso',
    qty: 'Cantidad',
    piecesPerUnit: 'Piezas por bulto',
    stop: 'Parada',
    stackable: 'Apilable',
    noTopLoad: 'Nada encima',
    maxStack: 'Máx. de capas',
    upright: 'Vertical',
  },
  columns: {
    title: 'Columnas',
    change: 'Cambiar',
    changeAll: 'Cambiar columnas y unidades',
    sheetTitle: 'Columnas y unidades',
    numbered: 'Columna {{number}}',
    none: 'Ninguna',
    lengthUnit: 'Medidas en',
    weightUnit: 'Pesos en',
    decimalSeparator: 'Los números se escriben así',
    missingTitle: 'Asigna las columnas',
    missingMessage: 'No hay columna para: {{fields}}.',
    noHeader: 'La tabla no tiene encabezado, así que las columnas se tomaron en orden.',
    noQuantity: 'No hay columna de cantidad, así que cada fila cuenta como un bulto.',
    weightPerRow: 'Los pesos son por fila',
    weightPerRowOn: 'Se dividen entre la cantidad',
    weightPerRowOff: 'Desactivado: son por bulto',
    stop: 'Entregar en',
    emptyStop: 'Filas sin parada',
    choose: 'Elegir',
  },
  question: {
    decimalSeparator: {
      title: '¿Qué significa «{{text}}»?',
      confirm: 'Confirmar el número',
      message: 'La fila {{row}} se puede leer de dos formas. Tu respuesta vale para toda la tabla.',
      thousands: 'Miles',
      decimals: 'Decimales',
    },
    units: {
      title: 'Revisa las unidades',
      confirm: 'Confirmar unidades',
      message: 'Las columnas no indican sus unidades.',
    },
    quantityColumn: {
      title: '¿Qué columna cuenta los bultos?',
      confirm: 'Confirmar la columna',
      message: 'Un bulto es lo que describen las medidas, como una caja o un palé.',
    },
    weightBasis: {
      title: '¿Por bulto o por fila?',
      confirm: 'Confirmar pesos',
      message: '«{{column}}» puede ser el peso de un bulto o el de toda la fila.',
      unit: 'Por bulto',
      row: 'Por fila',
    },
  },
  totals: {
    mismatchTitle: 'Los totales no coinciden',
    mismatchMessage:
      'La fila de totales de la tabla indica {{listed}}. Las filas listas suman {{actual}}.',
  },
  scanReminder: 'El escaneo puede leer mal algún dígito. Compara las cifras con el papel.',
  filter: {
    label: 'Filas que se muestran',
    all: 'Todas {{count, number}}',
    ready: 'Listas {{count, number}}',
    invalid: 'Por corregir {{count, number}}',
  },
  noRows: {
    title: 'No hay filas de carga',
    message: 'Ninguna fila tiene medidas, peso o cantidad en estas columnas.',
  },
  noValidRows: {
    title: 'Ninguna fila está lista',
    message: 'Revisa las columnas y las unidades, o toca una fila para corregirla.',
  },
  skipped: {
    count_one: '{{count, number}} fila omitida',
    count_other: '{{count, number}} filas omitidas',
    hint: 'Los títulos, las notas, los totales y las filas vacías no son carga.',
    empty: 'Vacía',
  },
  row: { title: 'Fila {{row}}', apply: 'Aplicar' },
  problem: {
    missing: '{{field}}: falta el dato',
    notNumber: '{{field}} «{{text}}» no es un número',
    notSize: '{{field}} «{{text}}» no son largo × ancho × alto',
    notFlag: '{{field}} «{{text}}» no es sí ni no',
    ambiguous: '{{field}} «{{text}}»: ¿miles o decimales?',
    outOfRange: '{{field}} «{{text}}»: se admite de {{min}} a {{max}}',
    notCount: '{{field}} «{{text}}» no es un número entero de {{min}} a {{max}}',
    tooLong: '{{field}} tiene más de {{max}} caracteres',
    extraCells: 'Hay más celdas que columnas y las cifras pueden estar desplazadas',
    otherHeader: 'Está bajo otro encabezado. Importa esa tabla por separado',
    tooManyStops: 'Una carpeta tiene como máximo {{maxStop}} paradas',
  },
  import_one: 'Importar {{count, number}} fila',
  import_other: 'Importar {{count, number}} filas',
  imported_one: '{{count, number}} fila importada',
  imported_other: '{{count, number}} filas importadas',
  leftOut_one: '{{count, number}} fila quedó fuera: la fila {{rows}}.',
  leftOut_other: '{{count, number}} filas quedaron fuera: las filas {{rows}}.',
};
