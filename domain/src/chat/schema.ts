export const chatCollections = {};
