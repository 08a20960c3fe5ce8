export const formCollections = {};
