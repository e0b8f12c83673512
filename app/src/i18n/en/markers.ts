export const markers = {};
