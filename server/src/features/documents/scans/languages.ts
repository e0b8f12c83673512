/** Tesseract's codes, the likeliest first. Each is a package `@tesseract.js-data/<code>`. */
export const SCAN_LANGUAGES = ['spa', 'eng'];

/** The recogniser takes one folder for all of them, so the build copies them there. */
export const LANGUAGES_FOLDER = 'dist/server/languages';
