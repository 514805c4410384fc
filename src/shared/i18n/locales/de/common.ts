import type { Catalog } from '../en';

export const common: Catalog['common'] = {
  add: 'Hinzufügen',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  duplicate: 'Duplizieren',
  edit: 'Bearbeiten',
  ok: 'OK',
  rename: 'Umbenennen',
  save: 'Speichern',
  tryAgain: 'Erneut versuchen',
  name: 'Name',
  moreActions: 'Weitere Aktionen',
  moreActionsFor: 'Weitere Aktionen für {{name}}',
  increase: '{{label}} erhöhen',
  decrease: '{{label}} verringern',
  stopNumber: 'Stopp {{stop}}',
  unitCount_one: '{{count, number}} Packstück',
  unitCount_other: '{{count, number}} Packstücke',
  itemCount_one: '{{count, number}} Position',
  itemCount_other: '{{count, number}} Positionen',
  stopCount_one: '{{count, number}} Stopp',
  stopCount_other: '{{count, number}} Stopps',
  vehicleCount_one: '{{count, number}} Fahrzeug',
  vehicleCount_other: '{{count, number}} Fahrzeuge',
  tabs: {
    cargo: 'Ladung',
    fleet: 'Fuhrpark',
    plans: 'Pläne',
    settings: 'Optionen',
  },
  field: {
    nameRequired: 'Geben Sie einen Namen ein.',
    outOfRange: 'Erlaubt sind {{min}} bis {{max}}.',
    wholeNumber: 'Geben Sie eine ganze Zahl von {{min}} bis {{max}} ein.',
    ambiguousNumber: 'Bitte ohne Tausendertrennzeichen. Dezimalstellen mit „{{separator}}“.',
    next: 'Weiter',
  },
  unsaved: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Eingaben wurden noch nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  writeFailed: {
    title: 'Speichern fehlgeschlagen',
    message: 'Es wurde nichts geändert. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  },
  notFound: {
    title: 'Nicht mehr vorhanden',
    message: 'Es wurde möglicherweise gelöscht.',
    action: 'Zur Ladung',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Ihre gespeicherten Ladungen, Fahrzeuge und Pläne sind unverändert.',
  },
  storageFailed: {
    title: 'Daten lassen sich nicht öffnen',
    message: 'Es wurde nichts geändert. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  },
  newerDatabase: {
    title: 'Stowline aktualisieren',
    message:
      'Ihre Daten stammen aus einer neueren Version der App. Sie sind unverändert und lassen sich nach dem Update wieder öffnen.',
  },
  unreadableData: {
    title: 'Einige Daten sind nicht lesbar',
    message:
      'Stowline hat alles andere geöffnet und behält die unlesbaren Daten auf diesem Gerät. Prüfen Sie vor dem Planen Einstellungen, Ladung und Fuhrpark.',
  },
};
