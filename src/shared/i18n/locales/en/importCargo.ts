export const importCargo = {};
