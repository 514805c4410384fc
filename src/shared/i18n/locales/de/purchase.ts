import type { Catalog } from '../en';

export const purchase: Catalog['purchase'] = {
  freePlan: 'Gratisversion',
  unlock: 'Pro freischalten',
  trialsLeft: 'Berechnungen',
  arInputs: 'AR-Eingaben',
  proTitle: 'Stowline Pro',
  proSummary: 'Unbegrenzt berechnen, mit AR erfassen und PDFs erstellen',
  headline: 'Jede Ladung planen.',
  subheadline: 'Einmal zahlen.',
  reason: {
    trials: 'Ihre 5 Gratis-Berechnungen sind aufgebraucht.',
    report: 'PDF-Berichte gehören zu Pro.',
    ar: 'Ihre 20 Gratis-AR-Eingaben sind aufgebraucht.',
    upgrade: 'Kein Abo und kein Konto.',
  },
  benefits: {
    calculations: {
      title: 'Unbegrenzte Berechnungen',
      detail: 'Jeder Fuhrpark, bis 5.000 Packstücke pro Plan',
    },
    reports: {
      title: 'PDF-Berichte',
      detail: '3D-Ansichten und Ladeliste Schritt für Schritt',
    },
    ar: {
      title: 'Unbegrenzte AR-Eingaben',
      detail: 'Karton messen und mit einem Tipp übernehmen',
    },
  },
  buy: 'Pro kaufen · {{price}}',
  loadingPrice: 'Preis wird geladen …',
  restore: 'Kauf wiederherstellen',
  purchased: 'Pro ist freigeschaltet. Danke!',
  restored: 'Ihr Kauf wurde wiederhergestellt.',
  alreadyProHeadline: 'Sie haben Pro.',
  alreadyPro: 'Alles ist dauerhaft freigeschaltet.',
  problem: {
    cancelled: 'Abgebrochen. Es wurde nichts berechnet.',
    failed:
      'Der Store konnte den Vorgang nicht abschließen. Es wurde nichts geändert. Bitte erneut versuchen.',
    pending: 'Ihre Zahlung wartet auf Bestätigung. Danach wird Pro automatisch freigeschaltet.',
    unavailable:
      'Der Store ist nicht erreichbar. Prüfen Sie die Verbindung; alles andere funktioniert offline.',
    'not-owned': 'Für dieses Store-Konto gibt es keinen Pro-Kauf.',
    'not-stored':
      'Ihr Kauf war erfolgreich, ließ sich aber nicht speichern. Geben Sie Speicher frei und tippen Sie auf „Kauf wiederherstellen“.',
  },
};
