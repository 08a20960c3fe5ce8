export const spreadsheetCollections = {};
