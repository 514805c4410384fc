export * from './colors';
export * from './defineStyles';
export * from './ThemeScope';
