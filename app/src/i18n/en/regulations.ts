export const regulations = {};
