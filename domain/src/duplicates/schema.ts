export const duplicateCollections = {};
