export * from './model/axleNames';
export * from './model/axlePreset';
export * from './model/fleet';
export * from './model/isEnclosed';
export * from './model/marketCatalog';
export * from './model/vehicleProblems';
export * from './model/vehicleSchema';
export * from './model/vehicleSlice';
