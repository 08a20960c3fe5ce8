export const voteCollections = {};
