export * from './model/settingsSchema';
export * from './model/settingsSlice';
