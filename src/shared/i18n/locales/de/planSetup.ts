import type { Catalog } from '../en';

export const planSetup: Catalog['planSetup'] = {
  title: 'Planung',
  calculate: 'Berechnen',
  calculating: 'Wird berechnet…',
  editCargo: 'Ladung bearbeiten',
  mode: {
    recommend: {
      title: 'Empfehlen',
      detail: 'Günstigster Mix, eigener Fuhrpark zuerst',
    },
    selected: {
      title: 'Fahrzeuge wählen',
      detail: 'Typen und Anzahl selbst festlegen',
    },
  },
  category: {
    label: 'Fahrzeuge für die Empfehlung',
    trucks: 'Lkw',
    containers: 'Container',
  },
  vehicles: {
    title: 'Fahrzeuge',
    addMarket: 'Marktfahrzeuge hinzufügen',
    addOwn: 'Eigenes Fahrzeug anlegen',
    marketTitle: 'Marktfahrzeuge',
    marketHint: 'Nicht benötigte Fahrzeuge bleiben aus dem Plan.',
    estimatedCost: 'ca. {{cost}}',
    source: {
      own: '{{available}} verfügbar',
      market: 'Markt',
      restored: 'aus dem früheren Plan',
    },
  },
  stops: {
    title: 'Reihenfolge',
    dragHint: 'Zum Ändern ziehen',
    atDoor: 'An der Tür',
    loadedFirst: 'Zuerst geladen',
    zones: 'Stopps vom Fahrerhaus zur Tür: {{stops}}',
    moved: 'Jetzt Stopp {{stop}}',
    move: {
      first: 'Zuerst liefern',
      earlier: 'Einen Stopp früher liefern',
      later: 'Einen Stopp später liefern',
      last: 'Zuletzt liefern',
    },
  },
  singleStop: {
    title: 'Ladung',
    units: 'Packstücke',
    weight: 'Gewicht',
    volume: 'Volumen',
    hint: 'Alles geht an einen Stopp. Mit mehreren Stopps wird so geladen, dass Sie nirgends umladen müssen.',
  },
  charge: {
    trial_one: 'Nutzt die letzte Gratis-Berechnung. Wiederholen ist kostenlos.',
    trial_other: 'Nutzt 1 von {{count}} Gratis-Berechnungen. Wiederholen ist kostenlos.',
    repeat: 'Kostenlos: Diese Ladung haben Sie schon berechnet.',
    quotaExceeded: 'Keine Gratis-Berechnung mehr. Für eine neue brauchen Sie Pro.',
  },
  blocker: {
    'too-many-units': 'Zu viele Packstücke für einen Plan.',
    'no-vehicles': 'Fügen Sie mindestens ein Fahrzeug hinzu.',
    'nothing-fits': 'Nichts passt in diese Fahrzeuge.',
  },
  noCargo: {
    title: 'Noch nichts zu planen',
    message: 'Fügen Sie diesem Ordner zuerst Ladung hinzu.',
    action: 'Ladung hinzufügen',
  },
  noVehicles: {
    trucks: 'Keine Lkw für die Empfehlung',
    containers: 'Keine Container für die Empfehlung',
    message:
      'Legen Sie ein eigenes Fahrzeug an, wählen Sie oben selbst oder aktivieren Sie im Fuhrpark Marktfahrzeuge.',
  },
  tooManyUnits: {
    title: '{{unitCount, number}} Packstücke sind zu viele',
    message:
      'Ein Plan fasst bis zu {{maxCount, number}}. Nehmen Sie {{excessCount, number}} heraus oder erfassen Sie Kleinteile als ganze Paletten.',
  },
  unfit: {
    title_one: '{{count, number}} Position passt in keines dieser Fahrzeuge',
    title_other: '{{count, number}} Positionen passen in keines dieser Fahrzeuge',
    someMessage:
      'Prüfen Sie die Angaben oder wählen Sie ein größeres Fahrzeug. Sie können auch jetzt nur den Rest planen.',
    allMessage: 'Prüfen Sie die Angaben oder wählen Sie ein größeres Fahrzeug.',
    leftOut_one: '{{count, number}} Position wird nicht geladen.',
    leftOut_other: '{{count, number}} Positionen werden nicht geladen.',
    more_one: 'Und {{count, number}} weitere Position',
    more_other: 'Und {{count, number}} weitere Positionen',
  },
  progress: {
    title: 'Ladung wird geplant',
    message: 'Stapel, Reihenfolge und Achslasten werden geprüft.',
  },
  longRun: {
    title: 'Das dauert länger als üblich',
    message:
      'Die Berechnung läuft noch. Sie können weiter warten oder abbrechen, ohne etwas zu verlieren.',
    keepWaiting: 'Weiter warten',
  },
  failed: {
    engine: {
      title: 'Die Berechnung ist fehlgeschlagen',
      message:
        'Sie war kostenlos, Ihre Eingaben bleiben. Versuchen Sie es erneut oder mit anderen Fahrzeugen.',
    },
    storage: {
      title: 'Der Plan wurde nicht gespeichert',
      message: 'Er war kostenlos. Geben Sie Speicherplatz frei und berechnen Sie erneut.',
    },
  },
};
