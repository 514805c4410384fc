export const cargo = {};
