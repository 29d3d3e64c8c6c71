export const delay = {};
