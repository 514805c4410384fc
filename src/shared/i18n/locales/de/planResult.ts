import type { Catalog } from '../en';

export const planResult: Catalog['planResult'] = {
  title: 'Ergebnis',
  export: 'Exportieren',
  viewIn3d: '3D-Ansicht',
  estimate: 'Schätzung',
  summary: {
    totalCost: 'Gesamtkosten',
    estimatedCost: 'Geschätzte Kosten',
    allLoaded_one: '{{count, number}} Packstück geladen',
    allLoaded_other: 'Alle {{count, number}} Packstücke geladen',
    partlyLoaded: '{{loadedCount, number}} von {{totalCount, number}} geladen',
    imported: 'Importiert · geplant am {{date}}',
    overLimit_one: '{{count, number}} Fahrzeug hält seine Gewichtsgrenzen nicht ein.',
    overLimit_other: '{{count, number}} Fahrzeuge halten ihre Gewichtsgrenzen nicht ein.',
  },
  save: {
    title: 'Plan speichern',
    renameTitle: 'Plan umbenennen',
    saved: 'Gespeichert',
    confirmation: 'Unter Pläne gespeichert',
  },
  unloaded: {
    title: 'Nicht geladen',
    nothingTitle: 'Nichts konnte geladen werden',
    shortStops: 'Für die Stopps {{stops}} fehlen zusammen {{unitCount, number}} Packstücke.',
    showAll: 'Alle {{itemCount, number}} Positionen zeigen',
    hint: 'Erlauben Sie mehr oder größere Fahrzeuge und berechnen Sie neu, oder nehmen Sie dies in die nächste Ladung.',
    changeVehicles: 'Fahrzeuge ändern',
    copyAndReplan: 'Als Kopie neu planen',
  },
  vehicle: {
    position: 'Fahrzeug {{number}} von {{vehicleCount}}',
    origin: {
      own: 'Eigener Fuhrpark',
      market: 'Markt',
    },
    open3d: '{{name}} in 3D ansehen',
    legs: 'Abschnitt der Tour',
    onBoard_one: '{{count, number}} Packstück',
    onBoard_other: '{{count, number}} Packstücke',
    estimatedAxles: 'Die Achswerte sind geschätzt. Bestätigen Sie sie im Fuhrpark.',
    peakAxle: 'Höchste Achslast: {{axle}}, {{percent}} {{leg}}.',
  },
  gauge: {
    volume: 'Volumen',
    weight: 'Gewicht',
    offCenter: 'Außermittig',
  },
  profile: {
    title: 'Gewicht über die Länge',
    frontHalf: 'Vorne {{percent}}',
    rearHalf: 'Hinten {{percent}}',
    centerOfGravity: 'Schwerpunkt {{distance}} ab Stirnwand, {{height}} hoch',
  },
  driverList: {
    title: 'Fahrerliste',
    detail: 'Was an jedem Stopp entladen wird',
    floorPlan:
      'Von oben gesehen steht die Ladung dieses Stopps zwischen {{start}} und {{end}} ab Stirnwand.',
    fromAbove: 'Von oben',
  },
};
