export * from './model/cargoLabels';
export * from './model/cargoRepository';
export * from './model/cargoRules';
export * from './model/cargoSchema';
export * from './model/cargoSlice';
export * from './model/cargoThunks';
export * from './model/cargoTotals';
export * from './model/stops';
