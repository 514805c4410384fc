export const planSetup = {};
