export const competitions = {};
