export const essayCollections = {};
