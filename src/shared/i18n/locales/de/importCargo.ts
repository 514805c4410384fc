import type { Catalog } from '../en';

export const importCargo: Catalog['importCargo'] = {
  title: 'Import prüfen',
  pageTitle: 'Ladung importieren',
  reading: 'Tabelle wird gelesen …',
  source: {
    paste: {
      title: 'Tabelle einfügen',
      message: 'Kopieren Sie die Zeilen Ihrer Packliste samt Kopfzeile und fügen Sie sie hier ein.',
      action: 'Tabelle einfügen',
      subtitle: 'Aus der Zwischenablage',
    },
    csv: {
      title: 'CSV-Datei importieren',
      message:
        'Wählen Sie eine Packliste mit einer Zeile je Position. Sie prüfen alles vor dem Import.',
      action: 'Datei wählen',
    },
  },
  example: {
    title: 'So kann die Tabelle aussehen',
    hint: 'Die Spalten dürfen in jeder Reihenfolge stehen, auf Deutsch, Englisch oder Spanisch.',
    firstName: 'Kartons',
    secondName: 'Kisten',
  },
  failure: {
    emptyClipboard: {
      title: 'Die Zwischenablage ist leer',
      message:
        'Kopieren Sie die Zeilen Ihrer Packliste samt Kopfzeile und fügen Sie sie dann hier ein.',
    },
    empty: {
      title: 'Diese Datei ist leer',
      message: 'Die Datei hat keine Zeilen. Speichern Sie die Tabelle noch einmal.',
    },
    noTable: {
      title: 'Keine Tabelle gefunden',
      message: 'Der Text hat keine Spalten. Trennen Sie sie mit Tabulator, Komma oder Semikolon.',
    },
    binary: {
      title: 'Das ist keine CSV-Datei',
      message:
        'Arbeitsmappen, PDFs und Bilder lassen sich nicht importieren. Speichern Sie das Blatt als CSV oder kopieren Sie die Zeilen und fügen Sie sie ein.',
    },
    tooLarge: {
      title: 'Diese Tabelle ist zu groß',
      message:
        'Die Grenze liegt bei {{maxSizeMb}} MB. Teilen Sie die Liste und importieren Sie jeden Teil.',
    },
    tooManyRows: {
      title: 'Diese Tabelle ist zu lang',
      message:
        'Die Grenze liegt bei {{maxRowCount, number}} Zeilen. Teilen Sie die Liste und importieren Sie jeden Teil.',
    },
    unreadable: {
      title: 'Lesen nicht möglich',
      message:
        'Liegt die Datei online, laden Sie sie auf dieses Gerät und versuchen Sie es erneut.',
    },
  },
  field: {
    name: 'Name',
    size: 'Maße',
    length: 'Länge',
    width: 'Breite',
    height: 'Höhe',
    diameter: 'Durchmesser',
    weight: 'Gewicht',
    qty: 'Anzahl',
    piecesPerUnit: 'Stück je Packstück',
    stop: 'Stopp',
    stackable: 'Stapelbar',
    noTopLoad: 'Nicht belasten',
    maxStack: 'Max. Lagen',
    upright: 'Aufrecht',
  },
  columns: {
    title: 'Spalten',
    change: 'Ändern',
    changeAll: 'Spalten und Einheiten ändern',
    sheetTitle: 'Spalten und Einheiten',
    numbered: 'Spalte {{number}}',
    none: 'Keine',
    lengthUnit: 'Maße in',
    weightUnit: 'Gewichte in',
    decimalSeparator: 'Schreibweise der Zahlen',
    missingTitle: 'Spalten zuordnen',
    missingMessage: 'Keine Spalte gefunden für: {{fields}}.',
    noHeader: 'Die Tabelle hat keine Kopfzeile. Die Spalten wurden der Reihe nach zugeordnet.',
    noQuantity: 'Es gibt keine Spalte für die Anzahl. Jede Zeile zählt als ein Packstück.',
    weightPerRow: 'Gewichte je Zeile',
    weightPerRowOn: 'Durch die Anzahl geteilt',
    weightPerRowOff: 'Aus: je Packstück',
    stop: 'Liefern an',
    emptyStop: 'Zeilen ohne Stopp',
    choose: 'Wählen',
  },
  question: {
    decimalSeparator: {
      title: 'Was bedeutet „{{text}}“?',
      confirm: 'Zahl bestätigen',
      message:
        'Zeile {{row}} lässt sich auf zwei Arten lesen. Ihre Antwort gilt für die ganze Tabelle.',
      thousands: 'Tausender',
      decimals: 'Dezimalstellen',
    },
    units: {
      title: 'Einheiten prüfen',
      confirm: 'Einheiten bestätigen',
      message: 'Die Spalten nennen ihre Einheiten nicht.',
    },
    quantityColumn: {
      title: 'Welche Spalte zählt die Packstücke?',
      confirm: 'Spalte bestätigen',
      message: 'Ein Packstück ist das, wofür die Maße gelten, etwa ein Karton oder eine Palette.',
    },
    weightBasis: {
      title: 'Je Packstück oder je Zeile?',
      confirm: 'Gewichte bestätigen',
      message: '„{{column}}“ kann das Gewicht eines Packstücks oder der ganzen Zeile sein.',
      unit: 'Je Packstück',
      row: 'Je Zeile',
    },
  },
  totals: {
    mismatchTitle: 'Die Summen weichen ab',
    mismatchMessage:
      'Die Summenzeile der Tabelle nennt {{listed}}. Die gültigen Zeilen ergeben {{actual}}.',
  },
  scanReminder: 'Ein Scan kann Ziffern falsch lesen. Vergleichen Sie die Zahlen mit dem Papier.',
  filter: {
    label: 'Angezeigte Zeilen',
    all: 'Alle {{count, number}}',
    ready: 'Gültig {{count, number}}',
    invalid: 'Fehler {{count, number}}',
  },
  noRows: {
    title: 'Keine Ladung gefunden',
    message: 'Keine Zeile hat in diesen Spalten Maße, Gewicht oder Anzahl.',
  },
  noValidRows: {
    title: 'Keine Zeile ist gültig',
    message:
      'Prüfen Sie Spalten und Einheiten oder tippen Sie auf eine Zeile, um sie zu korrigieren.',
  },
  skipped: {
    count_one: '{{count, number}} Zeile übersprungen',
    count_other: '{{count, number}} Zeilen übersprungen',
    hint: 'Titel, Notizen, Summen und leere Zeilen sind keine Ladung.',
    empty: 'Leer',
  },
  row: { title: 'Zeile {{row}}', apply: 'Übernehmen' },
  problem: {
    missing: '{{field}}: Angabe fehlt',
    notNumber: '{{field}} „{{text}}“ ist keine Zahl',
    notSize: '{{field}} „{{text}}“ sind nicht Länge × Breite × Höhe',
    notFlag: '{{field}} „{{text}}“ ist weder ja noch nein',
    ambiguous: '{{field}} „{{text}}“: Tausender oder Dezimalstellen?',
    outOfRange: '{{field}} „{{text}}“: Erlaubt sind {{min}} bis {{max}}',
    notCount: '{{field}} „{{text}}“ ist keine ganze Zahl von {{min}} bis {{max}}',
    tooLong: '{{field}} ist länger als {{max}} Zeichen',
    extraCells: 'Mehr Zellen als Spalten, die Zahlen können verrutscht sein',
    otherHeader: 'Steht unter einer anderen Kopfzeile. Importieren Sie diese Tabelle einzeln',
    tooManyStops: 'Ein Ordner hat höchstens {{maxStop}} Stopps',
  },
  import_one: '{{count, number}} Zeile importieren',
  import_other: '{{count, number}} Zeilen importieren',
  imported_one: '{{count, number}} Zeile importiert',
  imported_other: '{{count, number}} Zeilen importiert',
  leftOut_one: '{{count, number}} Zeile wurde ausgelassen: Zeile {{rows}}.',
  leftOut_other: '{{count, number}} Zeilen wurden ausgelassen: Zeilen {{rows}}.',
};
