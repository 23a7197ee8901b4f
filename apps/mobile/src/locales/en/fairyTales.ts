export const fairyTales = {};
