export const chatKinds = {};
