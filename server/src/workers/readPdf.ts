import { readFile } from 'node:fs/promises';
import { editionOf, type Edition } from '../features/documents/edition';
import { readPdf } from '../features/documents/readPdf';
import { serveTask } from '../workerPool/serveTask';

serveTask<{ path: string }, Edition>(async ({ path }) => {
  const pdf = await readFile(path);
  return editionOf(pdf, await readPdf(new Uint8Array(pdf)));
});
