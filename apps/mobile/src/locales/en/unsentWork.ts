export const unsentWork = {};
