import { fileURLToPath } from 'node:url';

/** `server/src/` in a checkout, `dist/server/` once built: both are two folders deep. */
const codeFolder = new URL('./', import.meta.url);

export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../../${relative}`, codeFolder));
}
