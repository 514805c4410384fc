import type { Catalog } from '../en';

export const plans: Catalog['plans'] = {
  import: 'Importieren',
  opening: 'Plan wird geöffnet …',
  goToPlans: 'Zu den Plänen',
  empty: {
    title: 'Noch keine Pläne gespeichert',
    message:
      'Berechnen Sie eine Ladung und tippen Sie auf „Speichern“, oder öffnen Sie eine erhaltene Plandatei.',
    action: 'Plandatei öffnen',
  },
  imported: 'Importiert',
  fill: '{{percent}} voll',
  leftOver_one: '{{count, number}} übrig',
  leftOver_other: '{{count, number}} übrig',
  overLimit: 'Gewichte prüfen',
  view: 'In 3D ansehen',
  export: 'Exportieren',
  restore: 'In Ordner wiederherstellen',
  restoreHint: 'Ladung und Fahrzeuge ändern und neu berechnen',
  restored: 'In neuem Ordner wiederhergestellt',
  renameTitle: 'Plan umbenennen',
  copySuffix: '(Kopie)',
  duplicated: 'Plan dupliziert',
  deleteTitle: '„{{name}}“ löschen?',
  deleteMessage: 'Der Plan wird von diesem Gerät entfernt. Ladung und Fahrzeuge bleiben erhalten.',
  deleted: 'Plan gelöscht',
  unreadable: {
    title: 'Plan lässt sich nicht öffnen',
    message: 'Die gespeicherten Daten sind nicht lesbar. Ihre anderen Pläne sind nicht betroffen.',
  },
  cannotOpen: {
    title: 'Diese Plandatei lässt sich nicht öffnen',
    corrupt:
      'Sie ist beschädigt, unvollständig oder kein Stowline-Plan. Bitten Sie den Absender, sie erneut zu teilen.',
    'newer-version':
      'Sie stammt aus einer neueren Version von Stowline. Aktualisieren Sie die App und öffnen Sie sie erneut.',
    oversize: 'Sie ist größer als 20 MB und damit kein Stowline-Plan.',
    unreadable:
      'Die Datei ließ sich nicht lesen. Speichern Sie sie auf diesem Gerät und versuchen Sie es erneut.',
  },
};
