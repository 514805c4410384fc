export const planResult = {};
