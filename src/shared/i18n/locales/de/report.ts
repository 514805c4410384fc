import type { Catalog } from '../en';

export const report: Catalog['report'] = {
  screen: {
    title: 'Exportieren',
    pdf: {
      title: 'PDF-Bericht',
      detail: '3D-Ansichten, Kennzahlen, Achslasten, Ladeschritte und die Fahrerliste.',
      pro: 'Pro',
      share: 'PDF-Bericht teilen',
    },
    costs: {
      title: 'Kosten anzeigen',
      detail: 'Für Kunden ausgeschaltet lassen.',
    },
    planFile: {
      title: 'Plandatei',
      detail:
        'Öffnet sich in Stowline auf jedem Handy oder Tablet, kostenlos und offline. Sie enthält die Kosten.',
      share: 'Plandatei teilen',
      failed: 'Plandatei konnte nicht geteilt werden',
    },
    drawing: '3D-Ansichten werden gezeichnet …',
    printing: 'PDF wird erstellt …',
    failed: {
      title: 'Bericht konnte nicht erstellt werden',
      message:
        'Prüfen Sie den freien Speicher, lassen Sie Stowline geöffnet und versuchen Sie es erneut.',
    },
  },
  title: 'Ladeplan',
  overview: 'Übersicht',
  vehicle: 'Fahrzeug',
  vehicles: 'Fahrzeuge',
  stop: 'Stopp',
  stops: 'Stopps',
  units: 'Packstücke',
  unitsLoaded: 'Packstücke geladen',
  weight: 'Gewicht',
  volume: 'Volumen',
  volumeFill: 'Volumen genutzt',
  weightFill: 'Nutzlast genutzt',
  cost: 'Kosten',
  estimatedCost: 'Geschätzte Kosten',
  notLoaded: 'Nicht geladen',
  reason: 'Grund',
  warnings: 'Hinweise',
  disclaimer:
    'Mit Stowline aus den eingegebenen Maßen, Gewichten und Grenzwerten geplant. Prüfen Sie Ladung und Sicherung vor der Abfahrt.',
  centerOfGravity: 'Schwerpunkt',
  aboveFloor: '{{distance}} hoch',
  diagram: {
    side: 'Linke Seite',
    top: 'Von oben',
  },
  axleLoads: 'Achslasten je Abschnitt',
  legWeights: 'Gewicht je Abschnitt',
  leg: 'Abschnitt',
  cargo: 'Ladung',
  offCenter: 'Außermittig',
  axleLegend:
    '{{warning}} Nahe am Grenzwert oder außermittig. {{danger}} Überladen oder zu leicht.',
  estimatedAxles: 'Die Achswerte dieses Fahrzeugs sind geschätzt.',
  manifest: {
    title: 'Ladeliste',
    hint: 'In dieser Reihenfolge laden. Links und rechts gelten von der Tür aus; Lage 1 steht auf dem Boden.',
  },
  unloading: {
    title: 'Entladeliste für den Fahrer',
    hint: 'Was an jedem Stopp entladen wird und wo es steht.',
  },
  step: 'Schritt',
  quantity: 'Menge',
  item: 'Position',
  position: 'Stellplatz',
  orientation: 'Ausrichtung',
  noTopLoad: 'nicht belasten',
};
