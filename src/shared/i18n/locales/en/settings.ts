export const settings = {
  units: 'Units',
  length: 'Length',
  weight: 'Weight',
  planning: 'Planning',
  currency: 'Currency',
  currencyHint: 'Costs are not converted. Plans keep their currency.',
  bulge: 'Default bulge tolerance',
  bulgeHint: 'Added to each dimension of a new box, so that cartons that bulge still fit.',
  app: 'App',
  language: 'Language',
  deviceLanguage: 'Same as device',
  version: 'Version',
  privacy: 'Your data stays here',
  privacyStatement:
    'Stowline works offline. It has no account and no ads, and collects no data. Cargo, vehicles and plans leave this device only when you share them, or in your device’s own backup.',
};
