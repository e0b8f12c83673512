export const fieldReady = {};
