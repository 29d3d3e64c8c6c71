export const alarm = {};
