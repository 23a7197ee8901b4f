export const accountExport = {};
