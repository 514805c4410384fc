export * from './model/axleNames';
export * from './model/fleet';
export * from './model/marketCatalog';
export * from './model/vehicleSchema';
export * from './model/vehicleSlice';
