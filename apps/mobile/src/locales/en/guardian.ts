export const guardian = {};
