export const crashReports = {};
