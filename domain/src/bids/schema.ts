export const bidCollections = {};
