export const SEARCH_DEBOUNCE_MS = 200;
export const TOAST_MS = 4000;
export const DOUBLE_TAP_MS = 500;
