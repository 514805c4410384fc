import type { Catalog } from '../en';

export const settings: Catalog['settings'] = {
  units: 'Einheiten',
  length: 'Länge',
  weight: 'Gewicht',
  planning: 'Planung',
  currency: 'Währung',
  currencyHint: 'Kosten werden nicht umgerechnet. Pläne behalten ihre Währung.',
  bulge: 'Standard-Ausbeulung',
  bulgeHint: 'Wird bei neuen Kartons zu jedem Maß addiert, damit sie auch ausgebeult passen.',
  app: 'App',
  language: 'Sprache',
  deviceLanguage: 'Wie das Gerät',
  version: 'Version',
  privacy: 'Ihre Daten bleiben hier',
  privacyStatement:
    'Stowline arbeitet offline, ohne Konto und ohne Werbung, und sammelt keine Daten. Ladung, Fahrzeuge und Pläne verlassen dieses Gerät nur, wenn Sie sie teilen, oder in der Sicherung Ihres Geräts.',
};
