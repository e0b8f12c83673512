export const basemap = {};
