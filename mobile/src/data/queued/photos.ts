export const photoKinds = {};
