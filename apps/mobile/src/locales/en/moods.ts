export const moods = {};
