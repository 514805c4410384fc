// The part of the theme without React Native imports, for logic and the report.
export * from './colorMath';
export * from './stopColors';
export * from './tokens';
