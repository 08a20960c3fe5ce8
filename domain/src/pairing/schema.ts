export const pairingCollections = {};
