export const SEARCH_DEBOUNCE_MS = 200;
export const TOAST_MS = 4000;
